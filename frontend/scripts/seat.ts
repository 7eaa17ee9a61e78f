// Prints the solver's proposal for each backup file's first event, as one line of JSON.
import { readFileSync } from 'node:fs';

import { readBackup } from '@/domain/event/backup';
import { Refusal } from '@/domain/event/refusal';
import { solve } from '@/domain/seating/solver';
import { translator } from '@/locales';

for (const file of process.argv.slice(2)) {
  try {
    const [doc] = readBackup(readFileSync(file));
    const start = performance.now();
    const proposal = solve(doc, { mode: 'fewestChanges', seed: 1 });
    const ms = Number((performance.now() - start).toFixed(1));
    const seats = Object.fromEntries(
      [...proposal.seats].map(([id, seat]) => [id, [seat.tableId, seat.seatIndex]]),
    );
    console.log(JSON.stringify({ file, ms, seats }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Refusal ? error.explain(translator('en')) : String(error)}`);
    process.exitCode = 1;
  }
}
