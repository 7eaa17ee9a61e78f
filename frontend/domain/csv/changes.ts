// How a file differs from what the event has for a known guest.
import type { Translate } from '@/locales';

import { byId } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { isUnnamed } from '../guests/companions';
import { nameKey } from '../guests/duplicates';
import { foldText, fullName } from '../guests/names';
import { cleanText } from '../guests/splitName';
import { circleNamesOf } from './circles';
import type { ListedGuest } from './readRows';
import type { Seat } from './tables';
import { statusOf } from './vocabulary';

export type Field =
  'name' | 'group' | 'table' | 'status' | 'meal' | 'dish' | 'allergies' | 'notes' | 'circles';

export interface Change {
  field: Field;
  /** In words, for the preview. */
  from: string | null;
  to: string;
  isTicked: boolean;
  /** A lock keeps it from being ticked. */
  isLocked?: boolean;
}

/** What the file wants for a person, as far as that takes more than their own cells to tell. */
export interface Wanted {
  circles: string[];
  seat: Seat | null;
  /** Every dish that the file gives anyone. */
  menu: ReadonlySet<string | null>;
}

const plain = (text: string | null): string =>
  cleanText(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
export const isSameName = (a: string, b: string): boolean =>
  a === b || foldText(cleanText(a)) === foldText(cleanText(b));

function tableChange(doc: EventDocument, guest: Guest, { at, chair }: Seat, t: Translate): Change[] {
  const table = byId(doc.tables).get(guest.tableId ?? '');
  const present = (guest.seatIndex ?? 0) + 1;
  if (table && isSameName(table.name, at.name) && (chair === null || chair === present)) return [];
  const place = (name: string, number: number): string =>
    chair === null ? name : t('csvImport.place', { table: name, chair: number });
  const isLocked = Boolean(guest.locked || table?.locked || at.table?.locked);
  return [
    {
      field: 'table',
      from: table ? place(table.name, present) : null,
      to: place(at.name, chair ?? 0),
      isTicked: false,
      isLocked,
    },
  ];
}

/** The differences, each ticked or not as it first appears. The group's is added by `placeInGroups`. */
export function changesFor(
  doc: EventDocument,
  person: ListedGuest,
  guest: Guest,
  wanted: Wanted,
  t: Translate,
): Change[] {
  const changes: Change[] = [];
  const add = (field: Field, from: string | null, to: string, isTicked = true): unknown =>
    changes.push({ field, from, to, isTicked });

  if (
    nameKey(person) !== nameKey(guest) &&
    !isUnnamed(person) &&
    !isSameName(fullName(person), fullName(guest))
  )
    add('name', fullName(guest), fullName(person), isUnnamed(guest));
  const status = person.reply && statusOf(person.reply);
  // "Pending" is most often a sheet that has not heard the reply yet.
  if (status && status !== guest.status)
    add(
      'status',
      t(`common.status.${guest.status}`),
      t(`common.status.${status}`),
      person.reply !== 'pending',
    );
  // One column often holds either a dish or a meal type, so the new choice may end the old one.
  const meal = t(`common.meal.${guest.meal}`);
  if (person.meal && person.meal !== guest.meal) {
    add('meal', meal, t(`common.meal.${person.meal}`));
    if (guest.dish && !person.dish && person.meal !== 'standard')
      add('dish', guest.dish, t('csvImport.none'), wanted.menu.has(guest.dish));
  } else if (!person.meal && person.dish && !guest.dish && guest.meal !== 'standard')
    add('meal', meal, t('common.meal.standard'), false);
  for (const field of ['dish', 'allergies', 'notes'] as const) {
    const text = person[field];
    if (text && text !== guest[field] && plain(text) !== plain(guest[field])) add(field, guest[field], text);
  }
  const circles = circleNamesOf(doc, guest);
  if (circles.join('\n') !== wanted.circles.join('\n'))
    add('circles', circles.join(', ') || null, wanted.circles.join(', ') || t('csvImport.none'));
  return wanted.seat ? [...changes, ...tableChange(doc, guest, wanted.seat, t)] : changes;
}
