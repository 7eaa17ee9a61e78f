// Prints the solver's proposal for each backup file's first event, as one line of JSON.
import { readFileSync } from 'node:fs';

import { readBackup } from '@/domain/event/backup';
import { solve } from '@/domain/seating/solver';

for (const file of process.argv.slice(2)) {
  try {
    const [doc] = readBackup(readFileSync(file, 'utf8'));
    const start = performance.now();
    const proposal = solve(doc, { mode: 'fewestChanges', seed: 1 });
    const ms = Number((performance.now() - start).toFixed(1));
    const seats = Object.fromEntries([...proposal.seats].map(([id, seat]) => [id, [seat.tableId, seat.seatIndex]]));
    console.log(JSON.stringify({ file, ms, seats }));
  } catch (error) {
    console.error(`${file}: ${String(error)}`);
    process.exitCode = 1;
  }
}
