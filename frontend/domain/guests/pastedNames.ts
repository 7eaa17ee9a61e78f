import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { certainHeading, isNameHeading } from '../csv/headings';
import { columnsFor, guessMapping } from '../csv/mapping';
import { cannotBeName } from '../csv/sheet';
import { checkCount } from '../event/limits';
import { Refusal } from '../event/refusal';
import type { EventDocument } from '../event/schema';
import { addGuests } from './edits';
import { ensureGroups, type GroupChoice, groupNamed, inGroup } from './groups';
import { headCountOf, namesInColumns, namesInText, partyName } from './namesInText';
import { groupNamer, LARGEST_PARTY, membersOf, type NameChoices, NO_NAME_CHOICES } from './party';
import { cleanText, type Name, saysSomething } from './splitName';

const LINE_END = /\r\n|[\r\n\v\u2028\u2029]/;
const LIST_MARK = /^([-–—*] |[•◦▪·☐☑] ?|\d{1,4}[.)、] ?)/;

/** Whom one line becomes. */
export interface PastedLine {
  number: number;
  text: string;
  members: Name[];
  /** The group that they make, when there are several. */
  party: string | null;
  /** It may be one name or two, and the planner has not said. */
  isUnsure: boolean;
}

/** A line as a note or a message has it: perhaps with a bullet, a number, quotes or a last comma. */
const bare = (line: string): string =>
  line
    .replace(LIST_MARK, '')
    .replace(/[;；、]$/, '')
    .replace(/^"([^"]*)"$/, '$1');

const longLine = (line: string): Refusal =>
  new Refusal('guests.bulk.longLine', { line, limit: LIMITS.nameLength });
const tooMany = (): Refusal => new Refusal('guests.bulk.tooMany', { limit: LIMITS.importRows });

/** Each line's name, whole or in two cells. Lines copied from a spreadsheet give their name columns, less the header. */
function nameCellsIn(text: string): { number: number; first: string; last: string | null }[] {
  const lines = cleanText(text)
    .split(LINE_END)
    .map((line, index) => ({ number: index + 1, line }))
    .filter(({ line }) => saysSomething(line));
  if (lines.length > LIMITS.importRows + 1) throw tooMany();

  const rows = lines.map(({ number, line }) => ({
    number,
    cells: line.split('\t').map((cell) => cell.trim().replace(/\s+/g, ' ')),
  }));
  const wide = rows.filter(({ cells }) => cells.filter(saysSomething).length > 1);
  const hasHeader =
    wide.length > 0 && wide[0] === rows[0] && wide[0].cells.map(certainHeading).some(isNameHeading);
  if (rows.length - Number(hasHeader) > LIMITS.importRows) throw tooMany();
  const filled = wide.flatMap(({ cells }) => cells.flatMap((cell, column) => (cell ? [column] : [])));
  const columns = [...new Set(filled)].sort((a, b) => a - b);
  const mapping = guessMapping({ rows: wide, columns, headerIndex: 0, hasHeader });
  const [first, last, whole] = (['firstName', 'lastName', 'fullName'] as const).map(
    (target) => columnsFor(mapping, target)[0],
  );
  const isWide = new Set(wide);

  return rows.slice(Number(hasHeader)).map((row) => {
    const { number, cells } = row;
    if (isWide.has(row) && saysSomething(cells[first] ?? ''))
      return { number, first: cells[first], last: cells[last] ?? '' };
    const texts = cells.filter(saysSomething);
    return {
      number,
      first: bare(cells[whole] || (texts.find((part) => !cannotBeName(part)) ?? texts[0])),
      last: null,
    };
  });
}

/** One guest or party a line, in the forms that an import reads. */
export function readPastedNames(
  pasted: string,
  t: Translate,
  choices: NameChoices = NO_NAME_CHOICES,
): PastedLine[] {
  let total = 0;
  return nameCellsIn(pasted).flatMap(({ number, first, last }) => {
    const text = last ? `${first} ${last}` : first;
    const line = `${number}`;
    if (text.length > LIMITS.noteLength) throw longLine(line);
    const plurality = choices.pluralities.get(text);
    const people =
      last === null ? namesInText(text, t.language, { plurality }) : namesInColumns(first, last, plurality);
    if (!people.named[0]?.firstName) return [];
    if (
      people.named.some(
        ({ firstName, lastName }) => Math.max(firstName.length, lastName?.length ?? 0) > LIMITS.nameLength,
      )
    )
      throw longLine(line);
    const headCount = headCountOf(people);
    if (headCount > LARGEST_PARTY)
      throw new Refusal('csvImport.names.largeParty', { line, limit: LARGEST_PARTY });
    checkCount('guests', (total += headCount));
    const party = headCount > 1 ? partyName(people.named, headCount) : null;
    return { number, text, members: membersOf(people, choices, t), party, isUnsure: people.isUnsure };
  });
}

/** Adds everyone to the chosen group or, with none chosen, each line of several to a group of its own. */
export function addPasted(
  doc: EventDocument,
  lines: readonly PastedLine[],
  choice: GroupChoice,
): EventDocument {
  return inGroup(doc, choice, (chosen, chosenId) => {
    const freeName = groupNamer(chosen.groups.map(({ name }) => name));
    const names = lines.map(({ party }) => (party && chosenId === null ? freeName(party) : null));
    const grouped = ensureGroups(
      chosen,
      names.filter((name) => name !== null),
    );
    const newcomers = lines.flatMap(({ members }, index) => {
      const groupId = chosenId ?? (names[index] && groupNamed(grouped, names[index])?.id);
      return members.map((name) => ({ ...name, groupId }));
    });
    return addGuests(grouped, newcomers);
  });
}
