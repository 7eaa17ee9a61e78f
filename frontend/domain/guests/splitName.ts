import type { Guest } from '../event/schema';
import { isChinese } from './names';

export type Name = Pick<Guest, 'firstName' | 'lastName'>;

const SUFFIX = /^(jr|sr|jnr|snr|ii|iii|iv|ph\.?d|m\.?d|dds|cpa|esq|fils|père|hijo|padre)\.?$/i;
const HAN = /[\u3400-\u9fff]/;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Text without the invisible characters that come along with a paste, and with its accents composed. */
export const cleanText = (text: string): string => text.replace(INVISIBLE, '').normalize('NFC');

/** False for a blank, and for the dash or question mark that stands in for one. */
export const saysSomething = (text: string): boolean => /[^\s\-–—_.,;:?？*=/`"•]/.test(text);

/**
 * The first word is the first name and the rest the last name. "Petrov, Elena" is turned round,
 * "John Smith, Jr." is not, and a Chinese name stays whole.
 */
export function splitName(text: string): Name {
  const parts = text
    .split(/[,，]/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

  const words = parts.join(' ');
  if (HAN.test(words) && isChinese(words.replace(/ /g, ''))) {
    // Lists pad a one-character family name with a space, so that names line up.
    return { firstName: words.replace(/^(.) /, '$1'), lastName: null };
  }

  let suffixes = '';
  while (parts.length > 1 && SUFFIX.test(parts[parts.length - 1])) suffixes = `, ${parts.pop()}${suffixes}`;
  if (parts.length === 2) return { firstName: parts[1], lastName: parts[0] + suffixes };

  const [firstName, ...rest] = parts.join(', ').split(' ');
  if (rest.length === 0) return { firstName: firstName + suffixes, lastName: null };
  return { firstName, lastName: rest.join(' ') + suffixes };
}
