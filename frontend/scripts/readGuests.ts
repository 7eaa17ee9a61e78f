// `npm run -s read-guests -- FILE` prints a CSV file as the app's import reads it, with the pre-filled mapping.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { guessMapping } from '@/domain/csv/mapping';
import { explainFaults, readRows, validGuests } from '@/domain/csv/readRows';
import { openSheet } from '@/domain/csv/sheet';
import { Refusal } from '@/domain/event/refusal';
import { translator } from '@/locales';

const t = translator('en');

function report(path: string): object {
  // npm runs scripts from the project's root, wherever it was called.
  const sheet = openSheet(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  const { rows } = readRows(sheet, guessMapping(sheet));
  return {
    guests: validGuests(rows).map(({ firstName, lastName, group, status, meal }) => ({
      firstName,
      lastName,
      group,
      status: status ?? 'pending',
      meal: meal ?? 'standard',
    })),
    errors: rows
      .filter(({ faults }) => faults.length > 0)
      .map(({ number, faults }) => ({ row: number, reason: explainFaults(faults, t) })),
  };
}

try {
  const paths = process.argv.slice(2);
  if (paths.length !== 1) throw new Error('Usage: npm run -s read-guests -- FILE');
  console.log(JSON.stringify(report(paths[0]), null, 2));
} catch (error) {
  console.error(error instanceof Refusal ? error.explain(t) : (error as Error).message);
  process.exitCode = 1;
}
