// `npm run -s read-guests -- FILE` prints a CSV file as the app imports it into an empty event, with the pre-filled mapping.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { applyImport } from '@/domain/csv/apply';
import { circleNamesOf } from '@/domain/csv/circles';
import { explainFaults } from '@/domain/csv/faults';
import { guessMapping } from '@/domain/csv/mapping';
import { NO_DECISIONS, planImport } from '@/domain/csv/plan';
import { readRows } from '@/domain/csv/readRows';
import { openSheet } from '@/domain/csv/sheet';
import { createEvent } from '@/domain/event/create';
import { byId } from '@/domain/event/lookup';
import { Refusal } from '@/domain/event/refusal';
import { translator } from '@/locales';

const t = translator('en');

function report(path: string): object {
  // npm runs scripts from the project's root, wherever it was called.
  const sheet = openSheet(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  const { rows } = readRows(sheet, guessMapping(sheet), t);
  const empty = createEvent('Guests');
  const doc = applyImport(empty, planImport(empty, rows, NO_DECISIONS, t), t);
  return {
    guests: doc.guests.map((guest) => ({
      firstName: guest.firstName,
      lastName: guest.lastName,
      group: byId(doc.groups).get(guest.groupId ?? '')?.name ?? null,
      status: guest.status,
      meal: guest.meal,
      circles: circleNamesOf(doc, guest).sort(),
      dish: guest.dish,
      allergies: guest.allergies,
      table: byId(doc.tables).get(guest.tableId ?? '')?.name ?? null,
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
