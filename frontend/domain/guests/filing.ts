import type { Language } from '@/constants/languages';

import { groupBy } from '../event/lookup';
import { hostNameIn } from './companions';
import { foldText, fullName, isChinese, textOrder } from './names';
import { isTitle } from './nameWords';
import { pinyinInitial } from './pinyin';
import { type Name, partsOf, splitName } from './splitName';

const OTHER = '#';
const HEADINGS = [...'ABCDEFGHIJKLMNÑOPQRSTUVWXYZ', OTHER];

/** The particles that a language passes over: "de la Vega" is under V in Spanish, L in French and D in English. */
const UNFILED: Partial<Record<Language, RegExp>> = {
  fr: /^(de |d['’])/,
  es: /^(del|de la|de las|de los|de) /,
};

/** A guest whose first name is only a title has the rest in the last name: "Dr." and "Alan Grant". */
const resplit = (name: Name, language: Language): Name =>
  name.lastName && isTitle(name.firstName) ? splitName(fullName(name), language) : name;

/** "King, Dr. Martin Luther, Jr.", as an index files a name. Chinese names already start with the family name. */
export function filedName(guest: Name, language: Language): string {
  const { firstName, lastName } = resplit(guest, language);
  if (!lastName || isChinese(firstName + lastName) || hostNameIn(fullName(guest))) return fullName(guest);
  const { tail } = partsOf(lastName);
  const family = lastName.slice(0, lastName.length - tail.length);
  return `${family}, ${firstName}${tail.replace(/^ (?!\()/, ', ')}`;
}

/** What a name sorts by: without titles, unfiled particles, or an opening quote or bracket. */
function sortKey(guest: Name, language: Language): string {
  const { firstName, lastName } = resplit(guest, language);
  const untitled = { firstName: partsOf(firstName).names.join(' '), lastName };
  const key = filedName(isTitle(firstName) ? guest : untitled, language);
  return key.replace(UNFILED[language] ?? '', '').replace(/^[^\p{L}\p{N}]+/u, '');
}

function initial(key: string, language: Language): string {
  const first = key.normalize().charAt(0);
  if (language === 'es' && first.toUpperCase() === 'Ñ') return 'Ñ';
  const letter = pinyinInitial(first) ?? foldText(first).charAt(0).toUpperCase();
  return /[A-Z]/.test(letter) ? letter : OTHER;
}

/**
 * Guests under their initials, in the language's own order and Chinese by pinyin. An unnamed
 * companion follows their host. Other scripts and digits come last.
 */
export function byInitial<Person extends Name>(
  guests: readonly Person[],
  language: Language,
): { letter: string; guests: Person[] }[] {
  const order = textOrder(language);
  const byName = new Map<string, Name>(guests.map((guest) => [fullName(guest), guest]));
  const keyed = guests.map((guest) => {
    const host = hostNameIn(fullName(guest));
    const filedAs = host === null ? guest : (byName.get(host) ?? splitName(host, language));
    return { guest, key: sortKey(filedAs, language), place: host === null ? 0 : 1 };
  });
  const letters = groupBy(keyed, ({ key }) => initial(key, language));
  return HEADINGS.flatMap((letter) => {
    const filed = letters.get(letter)?.sort((a, b) => order(a.key, b.key) || a.place - b.place);
    return filed ? [{ letter, guests: filed.map(({ guest }) => guest) }] : [];
  });
}

export const alphabetically = <Person extends Name>(
  guests: readonly Person[],
  language: Language,
): Person[] => byInitial(guests, language).flatMap((section) => section.guests);
