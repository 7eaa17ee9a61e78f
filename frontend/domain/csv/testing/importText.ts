import { byId } from '@/domain/event/lookup';
import { fullName } from '@/domain/guests/names';
import { translator } from '@/locales';
import { buildEvent } from '@/testing/buildEvent';

import { applyImport } from '../apply';
import { circleNamesOf } from '../circles';
import { guessMapping } from '../mapping';
import { NO_DECISIONS, planImport } from '../plan';
import { NO_CHOICES, readRows } from '../readRows';
import { openSheet } from '../sheet';

export const t = translator('en');

export function read(content, choices = {}, circles = []) {
  const sheet = openSheet(typeof content === 'string' ? Buffer.from(content) : content);
  return readRows(sheet, guessMapping(sheet, circles), t, { ...NO_CHOICES, ...choices });
}

export const planText = (doc, text, decisions = {}) =>
  planImport(doc, read(text, {}, doc.circles).rows, { ...NO_DECISIONS, ...decisions }, t);

export const importText = (doc, text, decisions) => applyImport(doc, planText(doc, text, decisions), t);

/** Each guest on a line: the name, then whatever is not the default. */
export const describeGuests = (doc) =>
  doc.guests.map((guest) =>
    [
      fullName(guest),
      guest.groupId && `in ${byId(doc.groups).get(guest.groupId).name}`,
      guest.status !== 'pending' && guest.status,
      guest.meal !== 'standard' && guest.meal,
      guest.dish && `eats ${guest.dish}`,
      guest.allergies && `avoids ${guest.allergies}`,
      guest.circleIds.length > 0 && `with ${circleNamesOf(doc, guest).join('+')}`,
      guest.tableId && `at ${byId(doc.tables).get(guest.tableId).name}`,
    ]
      .filter(Boolean)
      .join(' | '),
  );

/** The guests that these lines give in an empty event, then the rows that are left out. */
export function imported(...lines) {
  const text = lines.join('\n');
  const faults = read(text).rows.flatMap((row) => row.faults.map(({ kind }) => `row ${row.number}: ${kind}`));
  return [...describeGuests(importText(buildEvent(), text)), ...faults];
}
