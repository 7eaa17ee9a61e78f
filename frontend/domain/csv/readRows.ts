import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { Refusal } from '../event/refusal';
import type { Meal, Status } from '../event/schema';
import { type Name, saysSomething, splitName } from '../guests/splitName';
import { type Mapping, targetOf } from './mapping';
import type { Row } from './parse';
import { guestRowsOf, mayBeTitle, type Sheet } from './sheet';
import { MEAL_WORDS, STATUS_WORDS, wordKey } from './vocabulary';

/** A guest as a file tells of them. Null is a cell left blank, which changes nothing for a known guest. */
export interface ListedGuest extends Name {
  group: string | null;
  status: Status | null;
  meal: Meal | null;
  notes: string | null;
}

export type Fault =
  | { kind: 'noFirstName' | 'longName' | 'longNote' | 'extraCells' | 'title' }
  | { kind: 'status' | 'meal'; value: string };

/** A row, and its guest. It can be imported when it has no faults. */
export interface ReadRow extends Row {
  guest: ListedGuest;
  faults: Fault[];
}

/** What the planner says that a file's own words mean ("Beef" is the standard meal), by word key. */
export interface Meanings {
  status: ReadonlyMap<string, Status>;
  meal: ReadonlyMap<string, Meal>;
}

export const NO_MEANINGS: Meanings = { status: new Map(), meal: new Map() };

/** The words of a status or meal column that the app does not know, by word key, as first written. */
export type UnknownWords = Record<keyof Meanings, Map<string, string>>;

const NOT_GIVEN = /^(|[-–—]+|n\/?a)$/i;

function nameIn(cell: (target: keyof Mapping) => string): Name {
  const whole = splitName(cell('fullName'), 'en');
  return { firstName: cell('firstName') || whole.firstName, lastName: cell('lastName') || whole.lastName };
}

/** Reads every row through the mapping, or refuses a sheet that has no names, no rows or too many. */
export function readRows(
  sheet: Sheet,
  mapping: Mapping,
  meanings: Meanings = NO_MEANINGS,
): { rows: ReadRow[]; unknownWords: UnknownWords } {
  const body = guestRowsOf(sheet);
  if ((mapping.firstName ?? mapping.fullName) === undefined)
    throw new Refusal('csvImport.refused.noNameColumn');

  const top = sheet.rows.slice(0, sheet.headerIndex + 1);
  const width = sheet.hasHeader ? Math.max(...top.map(({ cells }) => cells.length)) : Infinity;
  // Text past the header's end is most often a row shifted by an unquoted delimiter.
  const strayColumns = sheet.columns.filter(
    (column) => column >= width && targetOf(mapping, column) === 'ignore',
  );
  const unknownWords: UnknownWords = { status: new Map(), meal: new Map() };
  const keys = new Map<string, string>();

  const rows = body.map((row): ReadRow => {
    const faults: Fault[] = [];
    const text = (target: keyof Mapping): string => row.cells[mapping[target] ?? -1] ?? '';
    const cell = (target: keyof Mapping): string =>
      saysSomething(text(target)) ? text(target).replace(/\s+/g, ' ') : '';

    function meaningOf<Value>(
      kind: keyof Meanings,
      known: Map<string, Value>,
      taught: ReadonlyMap<string, Value>,
    ): Value | null {
      const value = text(kind);
      if (NOT_GIVEN.test(value)) return null;
      const key = keys.get(value) ?? wordKey(value);
      keys.set(value, key);
      if (!known.has(key) && !unknownWords[kind].has(key)) unknownWords[kind].set(key, value);
      const meaning = known.get(key) ?? taught.get(key) ?? null;
      if (meaning === null) faults.push({ kind, value });
      return meaning;
    }

    const name = nameIn(cell);
    if (!name.firstName) faults.push({ kind: 'noFirstName' });
    const guest = {
      ...name,
      group: cell('group') || null,
      status: meaningOf('status', STATUS_WORDS, meanings.status),
      meal: meaningOf('meal', MEAL_WORDS, meanings.meal),
      notes: text('notes') || null,
    };
    if (
      [guest.firstName, guest.lastName, guest.group].some((part) => part && part.length > LIMITS.nameLength)
    ) {
      faults.push({ kind: 'longName' });
    }
    if (text('notes').length > LIMITS.noteLength) faults.push({ kind: 'longNote' });
    if (strayColumns.some((column) => row.cells[column])) faults.push({ kind: 'extraCells' });
    if (mayBeTitle(sheet, row)) faults.push({ kind: 'title' });
    return { ...row, guest, faults };
  });
  return { rows, unknownWords };
}

export const validGuests = (rows: readonly ReadRow[]): ListedGuest[] =>
  rows.filter(({ faults }) => faults.length === 0).map(({ guest }) => guest);

function explainFault(fault: Fault, t: Translate): string {
  switch (fault.kind) {
    case 'status':
    case 'meal':
      return t(`csvImport.fault.${fault.kind}`, { value: fault.value.slice(0, LIMITS.nameLength) });
    case 'longName':
      return t('common.limit.name', { limit: LIMITS.nameLength });
    case 'longNote':
      return t('common.limit.note', { limit: LIMITS.noteLength });
    default:
      return t(`csvImport.fault.${fault.kind}`);
  }
}

export const explainFaults = (faults: readonly Fault[], t: Translate): string =>
  faults.map((fault) => explainFault(fault, t)).join(' ');
