// Who comes on one row: those in its name cells, their companions and children, and the rest of a head count.
import type { Language } from '@/constants/languages';

import { isUnnamed } from '../guests/companions';
import { nameKey } from '../guests/duplicates';
import { fullName } from '../guests/names';
import { headCountOf, namesInColumns, namesInText, type People } from '../guests/namesInText';
import type { NameChoices } from '../guests/party';
import { type Name, splitName } from '../guests/splitName';
import { childrenIn, companionsIn, NOBODY, withoutAges } from './companionCells';
import type { Target } from './headings';
import type { RowCells } from './rowCells';
import { countIn, isReplyWord, replyIn, saysNothing } from './vocabulary';

export interface RowPeople extends People {
  /** How many of the named stand in the name cells. What the row says of food is about them. */
  hostCount: number;
  namedChildren: readonly Name[];
  /** Those whose first and last names the file gives apart. */
  presplit: readonly Name[];
  /** The text that the planner may read the other way, as one guest or several. */
  question: string | null;
  badCount: string | null;
}

const ABOUT_OTHERS: readonly Target[] = [
  'headCount',
  'adults',
  'children',
  'companions',
  'companionFirstName',
  'companionStatus',
];
/** A count that went wrong, which is no companion's name: "1-2", "about 1", "#DIV/0!". */
const NOT_A_NAME = /[\d#@]|^(NaN|-?inf)$/;

/** Those in the name cells. */
function hostsOn(cells: RowCells, language: Language, choices: NameChoices): RowPeople {
  const whole = cells.all('fullName', 'text').join('\n');
  const [first, last] = [cells.one('firstName'), cells.all('lastName').join(' ')];
  const text = first ? `${first} ${last}`.trim() : whole;
  const plurality = cells.isExport ? 'one' : choices.pluralities.get(text);
  const hosts = first
    ? namesInColumns(first, last || (whole && splitName(whole, language).lastName) || '', plurality)
    : last && whole
      ? namesInColumns(splitName(whole, language).firstName, last, 'one')
      : namesInText(whole, language, { plurality });
  const { named, adults, children, isUnsure } = hosts;
  const isOpen = isUnsure || (!cells.isExport && (plurality !== undefined || headCountOf(hosts) > 1));
  return {
    named,
    adults,
    children,
    isUnsure,
    hostCount: named.length,
    namedChildren: [],
    presplit: first || last ? named : [],
    question: isOpen ? text : null,
    badCount: null,
  };
}

export function peopleOn(cells: RowCells, language: Language, choices: NameChoices): RowPeople {
  const hosts = hostsOn(cells, language, choices);
  if (!cells.isMapped(ABOUT_OTHERS)) return hosts;

  const lastNames = cells.each('companionLastName');
  const partners = cells.each('companionFirstName').map((firstName, index) => {
    if (!firstName || saysNothing(firstName)) return NOBODY;
    const people = companionsIn(firstName, language, choices);
    return people.named.length > 0 && lastNames[index] ? namesInColumns(firstName, lastNames[index]) : people;
  });
  const companions = cells
    .all('companions')
    .map((cell) => ({ ...companionsIn(cell, language, choices), cell }));
  const childLastNames = cells.each('childLastName');
  const children = cells.each('children').map((cell, index) => {
    const people = childrenIn(cell, language, choices);
    const lastName = childLastNames[index];
    return {
      ...(lastName && people.named.length > 0 ? namesInColumns(withoutAges(cell), lastName) : people),
      cell,
    };
  });

  // A list of the party's names often begins with the guest's own.
  const known = new Set(hosts.named.map(nameKey));
  const isNew = (name: Name): boolean => !known.has(nameKey(name)) && Boolean(known.add(nameKey(name)));
  const namedIn = (lists: readonly People[]): Name[] => lists.flatMap(({ named }) => named).filter(isNew);
  const [namedPartners, namedAdults] = [partners, companions].map(namedIn);
  // A child may be named after a parent.
  for (const host of hosts.named) known.delete(nameKey(host));
  const namedChildren = namedIn(children);

  // "Plus one: yes" beside "Plus one's name: Max" is one person.
  const others = [...partners, ...companions];
  const listed = others.filter(({ named }) => named.length > 0);
  const namedCount = namedPartners.length + namedAdults.length;
  const isImplied = replyIn(cells.one('companionStatus')) === 'confirmed';
  const adults = Math.max(
    hosts.adults - namedCount,
    listed.reduce((sum, people) => sum + people.adults, 0),
    ...others.map((people) => people.adults - namedCount),
    Number(isImplied) - namedCount,
    (countIn(cells.one('adults')) ?? 0) - hosts.named.length - namedCount,
  );
  const unnamedChildren = Math.max(
    0,
    ...[hosts, ...others].map((people) => people.children - namedChildren.length),
    ...children.map((people) => headCountOf(people) - namedChildren.length),
  );

  const named = [...hosts.named, ...namedPartners, ...namedAdults, ...namedChildren];
  // Of "Invited" and "Attending", the smaller is the later word.
  const counts = cells.all('headCount').flatMap((cell) => countIn(cell) || []);
  const rest = counts.length > 0 ? Math.min(...counts) - named.length - unnamedChildren : 0;
  const unsure = [...companions, ...children].find(({ isUnsure }) => isUnsure);
  return {
    named,
    adults: Math.max(adults, rest),
    children: unnamedChildren,
    isUnsure: hosts.isUnsure || unsure !== undefined,
    hostCount: hosts.named.length,
    namedChildren,
    presplit: [...hosts.presplit, ...(lastNames.some(Boolean) ? namedPartners : [])],
    question: unsure && !hosts.isUnsure ? unsure.cell : hosts.question,
    badCount:
      [...cells.all('headCount'), ...cells.all('adults')].find(
        (cell) => countIn(cell) === undefined && !saysNothing(cell) && !isReplyWord(cell),
      ) ??
      [...companions, ...children].find((people) =>
        people.named.some((name) => NOT_A_NAME.test(fullName(name)) && !isUnnamed(name)),
      )?.cell ??
      null,
  };
}
