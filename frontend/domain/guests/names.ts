import type { Language } from '@/constants/languages';

import { cachedBy } from '../event/lookup';
import type { Guest } from '../event/schema';
import { pinyinInitial, pinyinOrder } from './pinyin';

const CHINESE = /^[\p{Script=Han}·]+$/u;
const ALREADY_PLAIN = /^[!-~]+(?: [!-~]+)*$/;
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, and the apostrophes that phones type. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};

export const isChinese = (text: string): boolean => CHINESE.test(text);

/** A name as it is shown. In Chinese the family name comes first, with no space. */
export function fullName({ firstName, lastName }: Pick<Guest, 'firstName' | 'lastName'>): string {
  if (!lastName) return firstName;
  return isChinese(firstName) && isChinese(lastName) ? lastName + firstName : `${firstName} ${lastName}`;
}

/** Text with case, accents and stray spaces taken out, for searching and matching. */
export function foldText(text: string): string {
  if (ALREADY_PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/[øłđßæœı’‘ʼ]/g, (letter) => PLAIN_FORMS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

const MOST_REMEMBERED = 20_000;

/** Folding is slow on a phone, and the words of a guest list come again and again. */
export function remembered<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (results.size > MOST_REMEMBERED) results.clear();
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}

export const foldedName = cachedBy((named: Guest | { name: string }): string =>
  foldText('name' in named ? named.name : fullName(named)),
);

/** Finds a word through any apostrophe, hyphen or full stop and, from the start of a word, through spaces. */
function wordPattern(word: string): RegExp {
  const letters = [...word].map((letter) => letter.replace(/[\\^$*+?()[\]{}|]/, '\\$&'));
  return new RegExp(`${letters.join("['.-]?")}|(?:^| )${letters.join("[ '.-]?")}`);
}

/** A test for folded text: true when it holds every word of the query, in any order and however punctuated. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = foldText(query)
    .replace(/['.]/g, '')
    .split(/[ ,;、-]/);
  const patterns = words.filter(Boolean).map(wordPattern);
  return (foldedText) => patterns.every((pattern) => pattern.test(foldedText));
}

const collators = new Map<Language, Intl.Collator>();

/**
 * The language's own order, with "Table 2" before "Table 10". Chinese goes by pinyin in every
 * language, after the other texts of its letter.
 */
export function textOrder(language: Language): (a: string, b: string) => number {
  const collator = collators.get(language) ?? new Intl.Collator(language, { numeric: true });
  collators.set(language, collator);
  return (a, b) => {
    if (a < '\u3400' && b < '\u3400') return collator.compare(a, b);
    const initialA = pinyinInitial(a);
    const initialB = pinyinInitial(b);
    if (initialA && initialB) return pinyinOrder(a, b);
    return collator.compare(initialA ? `${initialA}zzzz` : a, initialB ? `${initialB}zzzz` : b);
  };
}

export function sortedByName<Item extends { name: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const order = textOrder(language);
  return [...items].sort((a, b) => order(a.name, b.name));
}
