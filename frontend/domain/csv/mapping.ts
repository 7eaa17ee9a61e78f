import { groupBy } from '../event/lookup';
import type { Circle } from '../event/schema';
import { foldText, isChinese } from '../guests/names';
import { type Column, columnsOf, mostly, shareOf } from './columns';
import { exportLanguageOf, EXPORTED } from './exportFormat';
import { type Heading, isNameHeading, type Target } from './headings';
import { circlesIn } from './rowDetails';
import { bodyOf, cannotBeName, headerOf, type Sheet } from './sheet';
import { countIn, replyIn, yesOrNo } from './vocabulary';

/** What each column feeds, by its index. A column that feeds nothing is left out. */
export type Mapping = Readonly<Record<number, Target>>;

/** Any number of columns feed the other targets. */
const FED_BY_ONE: readonly Target[] = ['fullName', 'firstName', 'group', 'status', 'meal', 'table', 'chair'];

const FAMILY_LABEL = /^(the|les|los) |\b(family|famille|familia|household)\b|一家|家庭/;
const MAIN_EVENT =
  /^(?!.*(rehearsal|welcome|brunch)).*(reception|dinner|wedding|banquet|repas|diner|cena|宴)/;

export const targetOf = (mapping: Mapping, column: number): Target => mapping[column] ?? 'ignore';

export const columnsFor = (mapping: Mapping, target: Target): number[] =>
  Object.keys(mapping)
    .map(Number)
    .filter((column) => mapping[column] === target);

/** Points a column at a target. If only one column can feed that, the one that did is then left out. */
export function mapColumn(mapping: Mapping, column: number, target: Target): Mapping {
  const next = { ...mapping, [column]: target };
  if (FED_BY_ONE.includes(target))
    for (const other of columnsFor(mapping, target)) if (other !== column) delete next[other];
  if (target === 'ignore') delete next[column];
  return next;
}

type Guess = Map<Column, Target>;

/** Those with one of these headings, the most certain first. */
const headed = (columns: readonly Column[], ...headings: Heading[]): Column[] =>
  columns
    .filter(({ heading }) => heading && headings.includes(heading))
    .sort((a, b) => b.certainty - a.certainty);

/** With no heading for names, the columns of words are read as names, then group. */
function guessNamesByValues(columns: readonly Column[], guess: Guess, hasHeadings: boolean): void {
  const [first, second, third] = columns.filter(
    (column) => !column.heading && column.sample.length > 0 && !mostly(column, cannotBeName),
  );
  if (!first) return;
  const isFamilyName = mostly(first, (cell) => cell.length === 1 && isChinese(cell));
  const isWhole =
    !second || (!isFamilyName && mostly(first, (cell) => cell.includes(' ') || isChinese(cell)));
  if (isWhole) guess.set(first, 'fullName');
  else
    guess
      .set(first, isFamilyName ? 'lastName' : 'firstName')
      .set(second, isFamilyName ? 'firstName' : 'lastName');
  const group = isWhole ? second : third;
  if (group && !hasHeadings) guess.set(group, 'group');
}

function guessNames(sheet: Sheet, columns: readonly Column[], guess: Guess): void {
  let wholes = [...headed(columns, 'fullName'), ...headed(columns, 'name'), ...headed(columns, 'guest')];
  const labels = wholes.filter((column) => mostly(column, (cell) => FAMILY_LABEL.test(foldText(cell))));
  if (labels.length === 1 && wholes.length > 1) {
    guess.set(labels[0], 'group');
    wholes = wholes.filter((column) => column !== labels[0]);
  }

  const [name] = headed(wholes, 'name');
  const [firsts, lasts] = [headed(columns, 'firstName'), headed(columns, 'lastName')];
  const first = firsts[0] ?? (lasts[0] && name);
  const last = lasts[0] ?? (firsts[0] && name);
  const main = first && last ? first : (wholes[0] ?? firsts[0]);
  if (main) guess.set(main, first && last ? 'firstName' : 'fullName');
  if (last && (first || !main)) guess.set(last, 'lastName');

  // A further column of names repeats the guest's, or else names who comes with them.
  const top = bodyOf(sheet).slice(0, 50);
  const repeatsGuest = ({ index }: Column): boolean =>
    top.some(({ cells }) => cells[main?.index] && cells[index]?.includes(cells[main.index]));
  for (const column of [...firsts, ...lasts, ...wholes].filter((other) => !guess.has(other))) {
    const isOfGuest = /guest|invit/i.test(column.title);
    if (column.heading === 'lastName') {
      if (/apellido/i.test(column.title) && !isOfGuest) guess.set(column, 'lastName');
    } else if (main && isOfGuest && column.heading !== 'firstName') {
      if (guess.get(main) === 'fullName' || !repeatsGuest(column)) guess.set(column, 'companions');
    }
  }
}

/** Beside "Prénom du conjoint", "Nom du conjoint" is a last name; beside "Apellidos…", "Nombre…" is a first name. */
function pairCompanionNames(columns: readonly Column[], guess: Guess): void {
  const [firsts, lasts] = [headed(columns, 'companionFirstName'), headed(columns, 'companionLastName')];
  const name = headed(columns, 'companions').find(({ title }) => /\b(name|nom|nombre)\b/i.test(title));
  if (name && firsts.length !== lasts.length)
    guess.set(name, firsts.length > lasts.length ? 'companionLastName' : 'companionFirstName');
}

/** A ticket site has several columns called Status. The reply is the one that reads most like one. */
function replyColumn(columns: readonly Column[]): Column | undefined {
  const score = (column: Column): number =>
    4 * Number(mostly(column, replyIn) || (/rsvp/i.test(column.title) && column.certainty === 2)) +
    column.certainty +
    shareOf(column, (cell) => replyIn(cell) && yesOrNo(cell) === undefined) / 2 +
    Number(MAIN_EVENT.test(foldText(column.title))) * 0.75;
  const candidates = headed(columns, 'status');
  return candidates
    .filter((column) => column.certainty === 2 || column.sample.length === 0 || column.sample.some(replyIn))
    .sort((a, b) => score(b) - score(a))[0];
}

/** Where each member of a party has a row, and each row gives the party's size, nobody is left to add. */
function countsWholeGroups(sheet: Sheet, count: Column, group: Column): boolean {
  const parties = [...groupBy(bodyOf(sheet), ({ cells }) => cells[group.index] || null).values()];
  const several = parties.filter((rows) => rows.length > 1);
  const counted = several.filter((rows) => {
    const sizes = rows.flatMap(({ cells }) => countIn(cells[count.index] ?? '') ?? []);
    return sizes.length > 0 && sizes.every((size) => size === rows.length);
  });
  return counted.length * 2 > several.length;
}

/** The mapping that the import starts from. Under any heading, the event's own circles are circles. */
export function guessMapping(sheet: Sheet, circles: readonly Pick<Circle, 'name'>[] = []): Mapping {
  const columns = columnsOf(sheet);
  const guess: Guess = new Map();
  if (columns.some(({ heading }) => isNameHeading(heading))) guessNames(sheet, columns, guess);
  else
    guessNamesByValues(
      columns,
      guess,
      columns.some(({ certainty }) => certainty > 0),
    );

  const groups = [...headed(columns, 'household'), ...headed(columns, 'group')];
  const group = [...guess].find(([, target]) => target === 'group')?.[0] ?? groups[0];
  for (const column of groups) {
    if (column === group) guess.set(column, 'group');
    else if (column.heading === 'group' && !mostly(column, cannotBeName)) guess.set(column, 'circles');
  }
  const reply = replyColumn(columns);
  if (reply) guess.set(reply, 'status');
  headed(columns, 'meal').forEach((column, place) => guess.set(column, place === 0 ? 'meal' : 'dish'));
  const [[table], [chair]] = [headed(columns, 'table'), headed(columns, 'chair')];
  if (table) guess.set(table, 'table');
  if (table && chair) guess.set(chair, 'chair');
  for (const column of headed(columns, 'headCount'))
    if (!group || !countsWholeGroups(sheet, column, group)) guess.set(column, 'headCount');

  for (const column of columns) {
    const { heading } = column;
    if (heading && /^(circles|dish|allergies|notes|age|adults|child.*|companion.*)$/.test(heading))
      guess.set(column, heading as Target);
  }
  const circleNames = new Set(circles.map(({ name }) => foldText(name)));
  const namesCircle = (cell: string): boolean =>
    !cannotBeName(cell) && circlesIn(cell).names.some((name) => circleNames.has(foldText(name)));
  for (const column of columns)
    if (!guess.has(column) && mostly(column, namesCircle)) guess.set(column, 'circles');
  pairCompanionNames(columns, guess);
  return {
    ...Object.fromEntries([...guess].map(([{ index }, target]) => [index, target])),
    ...exportedColumns(sheet),
  };
}

/** The app's own file needs no guessing. */
function exportedColumns(sheet: Sheet): Mapping {
  const t = exportLanguageOf(sheet);
  const titles = headerOf(sheet)?.cells ?? [];
  return t
    ? Object.fromEntries(EXPORTED.map((field) => [titles.indexOf(t(`csvImport.target.${field}`)), field]))
    : {};
}
