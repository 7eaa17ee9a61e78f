import type { Language } from '@/constants/languages';

import type { Guest } from '../event/schema';
import { isUnnamed } from './companions';
import { fullName, isChinese } from './names';
import {
  isInitial,
  isOnlyGivenName,
  isParticle,
  isSpanishSurname,
  isSpanishTitle,
  isSuffix,
  isTitle,
} from './nameWords';

export type Name = Pick<Guest, 'firstName' | 'lastName'>;

const HAN = /[\u3400-\u9fff]/;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Text without the invisible characters that come along with a paste, and with its accents composed. */
export const cleanText = (text: string): string => text.replace(INVISIBLE, '').normalize('NFC');

/** False for a blank, and for the dash or question mark that stands in for one. */
export const saysSomething = (text: string): boolean => /[^\s\-–—_.,;:?？*=/`"•]/.test(text);

interface NameParts {
  titles: string[];
  /** The names between, each with the particles before it: "Ana", "Núñez", "de la Vega". */
  names: string[];
  /** Suffixes and remarks, with what sets them off: ", Jr.", " (cousin)". */
  tail: string;
}

/** Takes apart a name that is written in speaking order. */
export function partsOf(text: string): NameParts {
  let head = text;
  let tail = '';
  for (let end; (end = /,? (\([^()]*\)|[^ ]+)$/.exec(head)); head = head.slice(0, end.index)) {
    if (!end[1].startsWith('(') && !isSuffix(end[1])) break;
    tail = end[0] + tail;
  }

  const words = head.split(' ');
  const titles: string[] = [];
  while (words.length > 1 && (isTitle(words[0]) || (titles.length > 0 && /^(&|and|et|y)$/.test(words[0]))))
    titles.push(words.shift() as string);

  const names: string[] = [];
  // A first word such as Al or Van is a first name, but for "Mme de Villiers" and "LE GALL Yves".
  const opensWithParticle = titles.length > 0 || (words.length > 2 && !/^[A-Z][a-z]/.test(words[0]));
  words.forEach((word, index) => {
    const before = index > 1 || opensWithParticle ? words[index - 1] : undefined;
    const isBound = before !== undefined && (isParticle(before) || before === 'y');
    if (isBound || (word === 'y' && index > 0)) names[names.length - 1] += ` ${word}`;
    else names.push(word);
  });
  return { titles, names, tail };
}

export const lastWord = (text: string): string => text.slice(text.lastIndexOf(' ') + 1);

/** How many of the names are first names. Spanish has two family names, and they give themselves away elsewhere. */
function givenCount({ titles, names }: NameParts, language: Language): number {
  const last = names.length - 1;
  // "The Okafor Family" is filed under O.
  if (last > 0 && /^family$/i.test(names[last])) return last - 1;
  if (last < 2) return last;
  const middle = lastWord(names[last - 1]);
  if (isOnlyGivenName(middle) || isInitial(middle) || /^["“(]/.test(middle)) return last;
  const hasTwo =
    language === 'es' ||
    titles.some(isSpanishTitle) ||
    names[last - 1].includes(' ') ||
    isSpanishSurname(middle) ||
    isSpanishSurname(lastWord(names[last]));
  return hasTwo ? last - 1 : last;
}

function splitAt({ titles, names, tail }: NameParts, given: number): Name {
  const firstName = [...titles, ...names.slice(0, given)].join(' ');
  const lastName = names.slice(given).join(' ');
  return firstName && lastName
    ? { firstName, lastName: lastName + tail }
    : { firstName: (firstName || lastName) + tail, lastName: null };
}

/** French lists write the family name in capitals, first or last: "DUPONT Jean Claude". */
function splitAtCapitals({ titles, names, tail }: NameParts): Name | null {
  const family = names.filter((name) => /^[\p{Lu}'’-]{3,}$/u.test(lastWord(name)));
  const given = names.filter((name) => !family.includes(name));
  if (family.length === 0 || !given.some((name) => /\p{Ll}/u.test(name))) return null;
  return splitAt({ titles, names: [...given, ...family], tail }, given.length);
}

/**
 * First and last name, by the customs of the language. Titles stay with the first name, particles and
 * suffixes with the last. "Petrov, Elena" is turned round, and a Chinese name stays whole.
 */
export function splitName(text: string, language: Language): Name {
  const parts = text
    .split(/[,，](?![^(]*\))/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

  const words = parts.join(' ');
  if (HAN.test(words) && isChinese(words.replace(/ /g, ''))) {
    // Lists pad a one-character family name with a space, so that names line up.
    return { firstName: words.replace(/^(.) /, '$1'), lastName: null };
  }
  const whole = { firstName: parts.join(', '), lastName: null };
  if (!words.includes(' ') || isUnnamed(whole)) return whole;

  let suffixes = '';
  while (parts.length > 1 && isSuffix(parts[parts.length - 1])) suffixes = `, ${parts.pop()}${suffixes}`;
  if (parts.length === 2) return { firstName: parts[1], lastName: parts[0] + suffixes };

  const name = partsOf(whole.firstName);
  return splitAtCapitals(name) ?? splitAt(name, givenCount(name, language));
}

/** The next way to split a name: the last name takes one more word, then none, then the last word alone. */
export function nextSplit(name: Name): Name {
  if (isChinese(fullName(name))) return name;
  const { titles, names, tail } = partsOf(fullName(name));
  const words = names.join(' ').split(' ');
  const given = name.lastName ? name.firstName.split(' ').length - titles.length : words.length;
  const fewest = words.length === 1 ? 0 : 1;
  return splitAt({ titles, names: words, tail }, given > fewest ? given - 1 : words.length);
}
