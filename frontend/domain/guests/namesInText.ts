// Whom one line or cell names: "Tom and Amy Reed", "Kim Park +1", "John Smith, Jane Smith".
import type { Language } from '@/constants/languages';

import { foldText, fullName, isChinese } from './names';
import {
  isDoubleSurname,
  isGivenName,
  isInitial,
  isOnlyGivenName,
  isParticle,
  isSpanishSurname,
  isSuffix,
  isTitle,
} from './nameWords';
import { lastWord, type Name, partsOf, saysSomething, splitName } from './splitName';
import { type StandIns, standInsOf, withCountsSpelledOut, withoutRelation } from './standIns';

/** The planner's word on whether a text names one guest or several. */
export type Plurality = 'one' | 'several';

export interface People extends StandIns {
  named: Name[];
  /** The text reads as well as one name as it does as two. It is read as one until the planner says. */
  isUnsure: boolean;
}

const OUTSIDE_BRACKETS = '(?![^(]*\\))';
const SEPARATORS = '[;；、\\n]| / ';
const CONJUNCTIONS =
  '[+＋＆]|(?<![A-Z])&|& | (?:[Aa]nd|AND|[Ee]t|ET|[Pp]lus|with|avec|con|y|e(?= H?[Ii])) |(?<=[^a-z]{3}) Y (?=[^a-z]{3})';
/** Most names have none of these, and need no closer look. */
const MAY_JOIN = /[;；、\n/+＋＆&,，(（\d\u3400-\u9fff]|\s(and|et|plus|with|avec|con|y|e)\s/i;
const JOINER = new RegExp(`(?:${SEPARATORS}|${CONJUNCTIONS})${OUTSIDE_BRACKETS}`);
const SEPARATOR = new RegExp(SEPARATORS);
const COMMA = new RegExp(`[,，]${OUTSIDE_BRACKETS}`);
const CHINESE_JOINER =
  /([\u3400-\u9fff]{2,})(?:[和与及]|[ \u3000]+(?!先生|女士|小姐|老师))(?=[\u3400-\u9fff]{2})/;

function withChineseJoined(text: string): string {
  const found = CHINESE_JOINER.exec(text);
  if (!found || isDoubleSurname(found[1])) return text;
  const before = withChineseJoined(text.slice(0, found.index) + found[1]);
  return `${before}、${withChineseJoined(text.slice(found.index + found[0].length))}`;
}

const tidy = (texts: readonly string[]): string[] => texts.map((text) => text.trim()).filter(saysSomething);

/** The text between its conjunctions and separators. Commas are left, since one may turn a name round. */
const piecesOf = (text: string): string[] =>
  tidy(withChineseJoined(withCountsSpelledOut(text)).split(JOINER));

function commaPartsOf(piece: string): string[] {
  const parts: string[] = [];
  for (const part of tidy(piece.split(COMMA))) {
    if (parts.length > 0 && isSuffix(part)) parts[parts.length - 1] += `, ${part}`;
    else parts.push(part);
  }
  return parts;
}

/** Whether "left, right" is two people. It is "Last, First" unless both sides are plainly full names. */
function pluralityOf(left: string, right: string): Plurality | 'unsure' {
  if (standInsOf(right)) return 'several';
  if (isChinese(left + right))
    return left.length > 1 && right.length > 1 && !isDoubleSurname(left) ? 'several' : 'one';
  const [before, after] = [partsOf(left), partsOf(right)];
  if (before.titles.length > 0 && after.titles.length > 0) return 'several';
  const [first, last] = [before.names[0], lastWord(after.names[after.names.length - 1])];
  if (!`${left}${right}`.includes(' ') && isOnlyGivenName(left) && isGivenName(right)) return 'unsure';
  if (before.names.length < 2 || after.names.length < 2 || isParticle(first)) return 'one';
  if (foldText(last) === foldText(lastWord(left))) return 'several';

  const endsOnFirstName = isGivenName(last) || isInitial(last);
  if (isOnlyGivenName(first) || before.titles.length > 0) return isOnlyGivenName(last) ? 'unsure' : 'several';
  if (isGivenName(first)) return endsOnFirstName ? 'unsure' : 'several';
  return endsOnFirstName || isSpanishSurname(first) ? 'one' : 'unsure';
}

/** "José Ortega y Gasset" is one man, and "José Ortega y Ana" a couple. */
function pluralityOfY(text: string, pieces: readonly string[]): Plurality | 'unsure' {
  const [left, right] = pieces;
  if (pieces.length === 2 && /^[^ ,]+ y [^ ,]+,/.test(text) && !isGivenName(left)) return 'one';
  if (pieces.length !== 2 || !/^[^,]+ \S+ y \S+$/.test(text)) return 'several';
  if (isGivenName(right) || standInsOf(right) || isGivenName(lastWord(left))) return 'several';
  return isSpanishSurname(right) ? 'one' : 'unsure';
}

/** True for "Tom", "Mary Ann" and "Mr.", which take their last name from whoever stands beside them. */
function lacksLastName(text: string): boolean {
  const { names } = partsOf(text);
  return !isChinese(text) && !COMMA.test(text) && names.slice(1).every(isOnlyGivenName);
}

/** The texts as names. In "Tom and Amy Reed" and "Reed, Tom and Amy", all share the one last name. */
function withSharedLastName(texts: readonly string[], language: Language): Name[] {
  const names = texts.map((text) => splitName(text, language));
  const giver = COMMA.test(texts[0] ?? '') ? 0 : texts.length - 1;
  const given = names[giver]?.lastName;
  const takes = (text: string, index: number): boolean =>
    index === giver || (lacksLastName(text) && !(isTitle(text.split(' ')[0]) && text.includes(' ')));
  if (!given || !texts.every(takes)) return names;
  if (
    giver > 0 &&
    !isTitle(texts[0]) &&
    lacksLastName(texts[giver]) &&
    partsOf(texts[giver]).names.length > 1
  )
    return names;

  const lastName = partsOf(given).names.join(' ');
  const [title, ...firstNames] = names[giver].firstName.split(' ');
  if (texts.length === 2 && isTitle(texts[0]) && isTitle(title)) {
    // The John of "Mr. and Mrs. John Smith" is his.
    return [
      { firstName: [texts[0], ...firstNames].join(' '), lastName: given },
      { firstName: title, lastName },
    ];
  }
  return texts.map((firstName, index) => (index === giver ? names[giver] : { firstName, lastName }));
}

/** Sets apart the texts that only stand in for somebody. Those before `from` are names whatever they say. */
function sorted(texts: readonly string[], from: number): StandIns & { texts: string[] } {
  const result = { texts: texts.slice(0, from), adults: 0, children: 0 };
  for (const text of texts.slice(from)) {
    const standIns = standInsOf(text);
    if (!standIns) result.texts.push(withoutRelation(text));
    result.adults += standIns?.adults ?? 0;
    result.children += standIns?.children ?? 0;
  }
  return result;
}

const alone = (name: Name, isUnsure = false): People => ({ named: [name], adults: 0, children: 0, isUnsure });

/** Whom a text names. In one about companions, the first may be unnamed too ("wife and 2 kids"). */
export function namesInText(
  written: string,
  language: Language,
  { plurality, isAboutCompanions }: { plurality?: Plurality; isAboutCompanions?: boolean } = {},
): People {
  if (!isAboutCompanions && !MAY_JOIN.test(written)) return alone(splitName(written, language));
  // A line break before a lone last name only wraps the cell.
  const text = written
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^([^\n]+)\n(\S+)$/, (whole, first: string, last: string) =>
      isGivenName(last) || isChinese(last) ? whole : `${first} ${last}`,
    );
  const pieces = piecesOf(text);
  const byY = plurality ?? pluralityOfY(text, pieces);
  if (byY !== 'several') return alone(splitName(text, language), byY === 'unsure');

  let isUnsure = false;
  const listed = pieces.flatMap((piece, index) => {
    const parts = commaPartsOf(piece);
    if (parts.length !== 2) return parts;
    const next = pieces[index + 1];
    const opensList =
      next !== undefined &&
      !COMMA.test(next) &&
      !standInsOf(next) &&
      (isOnlyGivenName(parts[0].split(' ')[0]) || (!lacksLastName(next) && !SEPARATOR.test(text)));
    // Companions often go by their first names alone: "John Brooke, Daisy" and "Tom, Amy".
    const followsFullName =
      isAboutCompanions && parts[0].includes(' ') && isOnlyGivenName(parts[0].split(' ')[0]);
    const reading = opensList || followsFullName ? 'several' : pluralityOf(parts[0], parts[1]);
    const isSeveral = plurality === 'several' || (isAboutCompanions && !parts[0].includes(' '));
    isUnsure ||= reading === 'unsure' && !isSeveral;
    return reading === 'several' || (reading === 'unsure' && isSeveral) ? parts : [piece];
  });

  const { texts, adults, children } = sorted(listed, isAboutCompanions ? 0 : 1);
  const named =
    texts.length < 2 || SEPARATOR.test(text)
      ? texts.map((one) => splitName(one, language))
      : withSharedLastName(texts, language);
  return { named, adults, children, isUnsure };
}

/** Whom a first-name and a last-name cell name together: "Tom & Amy" and "Reed", or "Kay & Bell". */
export function namesInColumns(first: string, last: string, plurality?: Plurality): People {
  const whole = { firstName: first, lastName: last || null };
  if (plurality === 'one' || !(MAY_JOIN.test(first) || MAY_JOIN.test(last))) return alone(whole);
  const firsts = sorted(piecesOf(first).flatMap(commaPartsOf), 1);
  const lasts = sorted(piecesOf(last), 1);
  const [adults, children] = [firsts.adults + lasts.adults, firsts.children + lasts.children];
  if (firsts.texts.length < 2 && adults + children === 0) return alone(whole);

  const isPaired = lasts.texts.length === firsts.texts.length;
  const shared = lasts.adults + lasts.children > 0 ? lasts.texts[0] : whole.lastName;
  const named = firsts.texts.map((firstName, index) => ({
    firstName,
    lastName: isPaired ? lasts.texts[index] : shared,
  }));
  return { named, adults, children, isUnsure: false };
}

export const headCountOf = ({ named, adults, children }: People): number => named.length + adults + children;

/** A name for the group of those who came on one line: "Tom & Amy Reed", "Rosa Vidal +2". */
export function partyName(named: readonly Name[], headCount: number): string {
  const [first, second] = named;
  if (headCount !== 2 || !second) return `${fullName(first)} +${headCount - 1}`;
  const isShared = first.lastName === second.lastName && !isChinese(first.firstName);
  return `${isShared ? first.firstName : fullName(first)} & ${fullName(second)}`;
}
