import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { checkCount } from '../event/limits';
import { groupBy } from '../event/lookup';
import { Refusal } from '../event/refusal';
import { nameKey } from '../guests/duplicates';
import { fullName } from '../guests/names';
import { headCountOf, partyName } from '../guests/namesInText';
import { LARGEST_PARTY, membersOf, type NameChoices, NO_NAME_CHOICES } from '../guests/party';
import type { Name } from '../guests/splitName';
import type { Fault } from './faults';
import type { Food } from './food';
import type { Target } from './headings';
import { columnsFor, type Mapping, targetOf } from './mapping';
import type { Row } from './parse';
import { cellReader, type RowCells } from './rowCells';
import {
  circlesOf,
  foodOf,
  isChildBy,
  type Meanings,
  NO_MEANINGS,
  type OnUnknown,
  replyOf,
  tableOf,
} from './rowDetails';
import { peopleOn, type RowPeople } from './rowPeople';
import { cannotBeName, guestRowsOf, headerOf, mayBeTitle, type Sheet } from './sheet';
import { countIn, type Reply, wordKey } from './vocabulary';

/** Those who came together. They become one group if the file gives them none. */
export interface Party {
  name: string;
}

/** A guest as a file tells of them. Null is a cell left blank, which changes nothing for a known guest. */
export interface ListedGuest extends Name, Food {
  /** The row's number and the place on it. */
  key: string;
  row: number;
  /** The first person on the row, for those after them. */
  host: ListedGuest | null;
  party: Party | null;
  /** The app made up this name, or else may have split it wrongly. */
  naming: 'given' | 'split' | 'unnamed';
  group: string | null;
  /** For each circle column. */
  circles: readonly (readonly string[])[];
  isChild: boolean | null;
  reply: Reply | null;
  notes: string | null;
  table: string | null;
  chair: number | null;
}

/** A row, and whom it becomes. It can be imported when it has no faults. */
export interface ReadRow extends Row {
  people: ListedGuest[];
  faults: Fault[];
  /** The text that the planner may read the other way, as one guest or several. */
  question: string | null;
}

export interface Choices extends NameChoices {
  meanings: Meanings;
}

export const NO_CHOICES: Choices = { ...NO_NAME_CHOICES, meanings: NO_MEANINGS };

/** The words of a status or meal column that the app does not know, by word key, as first written. */
export type UnknownWords = Record<keyof Meanings, Map<string, string>>;

export interface Reading {
  rows: ReadRow[];
  unknownWords: UnknownWords;
}

interface Context {
  choices: Choices;
  t: Translate;
  onUnknown: OnUnknown;
  /** With no column of replies, the head count that says how many are coming. */
  comingColumn: number | undefined;
  asksIfChild: boolean;
}

function listPeople(row: Row, cells: RowCells, people: RowPeople, context: Context): ListedGuest[] {
  const { choices, t, onUnknown } = context;
  const members = membersOf(people, choices, t);
  const { hostCount, named } = people;
  const coming =
    context.comingColumn === undefined ? undefined : countIn(row.cells[context.comingColumn] ?? '');
  const counted = coming === 0 ? 'absent' : 'confirmed';
  const reply = coming === undefined ? replyOf(cells.one('status'), choices.meanings, onUnknown) : counted;
  const companionReply = replyOf(cells.one('companionStatus'), choices.meanings, onUnknown) ?? reply;

  const { circles, age } = circlesOf(cells);
  const isChild = age ? isChildBy(age, context.asksIfChild) : null;

  const party =
    members.length > 1 ? { name: partyName(members.slice(0, named.length), members.length) } : null;
  const [group, table, notes] = [
    cells.one('group') || null,
    tableOf(cells),
    cells.all('notes', 'text').join('\n') || null,
  ];
  const listed: ListedGuest[] = [];
  members.forEach(({ firstName, lastName }, index) => {
    const isAChild = index >= members.length - people.children || people.namedChildren.includes(named[index]);
    const food = foodOf(cells, { index, hostCount, headCount: members.length }, choices.meanings, onUnknown);
    listed.push({
      key: `${row.number}.${index}`,
      row: row.number,
      firstName,
      lastName,
      host: listed[0] ?? null,
      party,
      naming: index >= named.length ? 'unnamed' : people.presplit.includes(named[index]) ? 'given' : 'split',
      group,
      circles,
      isChild: isAChild || (index < hostCount ? isChild : null),
      reply: index < hostCount || isAChild ? reply : companionReply,
      meal: food.meal,
      dish: food.dish,
      allergies: food.allergies,
      notes: index === 0 ? notes : null,
      table,
      chair: (index === 0 && countIn(cells.one('chair'))) || null,
    });
  });
  return listed;
}

const isLongName = (text: string | null): boolean => text !== null && text.length > LIMITS.nameLength;
const isLongNote = (text: string | null): boolean => text !== null && text.length > LIMITS.noteLength;

function limitFaults(listed: readonly ListedGuest[], cells: RowCells): Fault[] {
  const circles = listed[0]?.circles.flat() ?? [];
  const hasLongName = ({ firstName, lastName, group, table }: ListedGuest): boolean =>
    [firstName, lastName, group, table].some(isLongName);
  if (listed.some(hasLongName) || circles.some(isLongName)) return [{ kind: 'longName' }];
  if (
    cells.isClipped() ||
    listed.some(({ notes, dish, allergies }) => [notes, dish, allergies].some(isLongNote))
  )
    return [{ kind: 'longNote' }];
  return circles.length > LIMITS.circlesOfGuest ? [{ kind: 'manyCircles' }] : [];
}

/** A plus-one who has a row of their own comes once, and the two rows make one party. */
function joinOwnRows(rows: readonly ReadRow[], companions: ReadonlySet<ListedGuest>): void {
  if (companions.size === 0) return;
  const owners = groupBy(rows, ({ people, faults }) =>
    people[0] && faults.length === 0 ? nameKey(people[0]) : null,
  );
  for (const row of rows) {
    row.people = row.people.filter((person) => {
      const isFullName = person.lastName !== null || !/[a-z]/i.test(person.firstName);
      const own = companions.has(person) && isFullName ? owners.get(nameKey(person)) : undefined;
      if (own?.length !== 1) return true;
      for (const member of own[0].people) member.party = row.people[0].party;
      return false;
    });
  }
}

/** Reads every row through the mapping, or refuses a sheet that has no names, no rows or too many. */
export function readRows(
  sheet: Sheet,
  mapping: Mapping,
  t: Translate,
  choices: Choices = NO_CHOICES,
): Reading {
  const body = guestRowsOf(sheet);
  if (!Object.values(mapping).some((target) => target === 'firstName' || target === 'fullName'))
    throw new Refusal('csvImport.refused.noNameColumn');
  const titlesOf = (target: Target): string =>
    columnsFor(mapping, target)
      .map((column) => headerOf(sheet)?.cells[column] ?? '')
      .join(' ');

  const top = sheet.rows.slice(0, sheet.headerIndex + 1);
  const width = sheet.hasHeader ? Math.max(...top.map(({ cells }) => cells.length)) : Infinity;
  // Text past the header's end is most often a row shifted by an unquoted delimiter.
  const strayColumns = sheet.columns.filter(
    (column) => column >= width && targetOf(mapping, column) === 'ignore',
  );
  // Names are split by the customs of the file's language, where its headings tell.
  const nameTitle = titlesOf('fullName');
  const language = /nombre|invitad/i.test(nameTitle)
    ? 'es'
    : /\b(name|guest|nom)s?\b/i.test(nameTitle)
      ? 'en'
      : t.language;
  const cellsOf = cellReader(sheet, mapping);
  const unknownWords: UnknownWords = { status: new Map(), meal: new Map() };
  const companions = new Set<ListedGuest>();
  let faults: Fault[] = [];
  let total = 0;

  const context: Context = {
    choices,
    t,
    comingColumn:
      columnsFor(mapping, 'status').length > 0
        ? undefined
        : columnsFor(mapping, 'headCount').find((column) =>
            /attending|coming|confirm|présent|asist(en|ir)\b|出席|参加/i.test(
              headerOf(sheet)?.cells[column] ?? '',
            ),
          ),
    asksIfChild: !/\b(age|edad)\b|âge|年龄/i.test(titlesOf('age')),
    onUnknown: (word, isExplained) => {
      const words = unknownWords[word.kind];
      if (!words.has(wordKey(word.value))) words.set(wordKey(word.value), word.value);
      if (!isExplained && !faults.some(({ kind }) => kind === word.kind)) faults.push(word);
    },
  };

  const rows = body.map((row): ReadRow => {
    faults = [];
    const cells = cellsOf(row);
    const found = peopleOn(cells, language, choices);
    const host = found.hostCount > 0 && found.named[0].firstName ? found.named[0] : null;
    const isTooLarge = headCountOf(found) > LARGEST_PARTY;
    const number = found.named.slice(0, found.hostCount).map(fullName).find(cannotBeName);
    if (!host) faults.push({ kind: 'noFirstName' });
    else if (number && !cells.isExport) faults.push({ kind: 'notAName', value: number });
    if (isTooLarge) faults.push({ kind: 'largeParty' });
    if (found.badCount) faults.push({ kind: 'count', value: found.badCount });

    const kept = isTooLarge ? { ...found, named: found.named.slice(0, 1), adults: 0, children: 0 } : found;
    const people = host ? listPeople(row, cells, kept, context) : [];
    checkCount('guests', (total += people.length));
    for (const person of people.slice(found.hostCount, found.named.length)) companions.add(person);

    faults.push(...limitFaults(people, cells));
    if (strayColumns.some((column) => row.cells[column])) faults.push({ kind: 'extraCells' });
    if (mayBeTitle(sheet, row)) faults.push({ kind: 'title' });
    if (found.isUnsure && faults.length === 0) faults.push({ kind: 'unsure', value: found.question ?? '' });
    return { number: row.number, cells: row.cells, people, faults, question: found.question };
  });
  joinOwnRows(rows, companions);
  return { rows, unknownWords };
}
