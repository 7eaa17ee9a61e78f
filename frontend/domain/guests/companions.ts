import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { fullName } from './names';
import type { Name } from './splitName';

/** The app's own forms in every language, and those that planners type. */
const UNNAMED =
  /^(?:guest|plus[ -]one|invitée?|accompagnante?|acompañante|invitad[oa])(?: \d+)? (?:of |de |d['’])(.+)$|^(.+)(?:的同伴 ?\d*|['’]s (?:guest|plus[ -]one))$/i;
/** Leaves room for the words around it. */
const LONGEST_HOST = LIMITS.nameLength - 20;

/** The host as the names of their unnamed companions have it. */
export const hostLabel = (hostName: string): string => hostName.slice(0, LONGEST_HOST).trim();

/** "Guest of Kim Park", then "Guest 2 of Kim Park". The name is all that marks a companion as unnamed. */
export function unnamedCompanion(host: Name, number: number, t: Translate): Name {
  const values = { host: hostLabel(fullName(host)), number };
  const name = t(number === 1 ? 'csvImport.unnamed.first' : 'csvImport.unnamed.further', values);
  const elided = t.language === 'fr' ? name.replace(/^(\S+(?: \d+)?) de (?=[aeiouéè])/i, '$1 d’') : name;
  return { firstName: elided, lastName: null };
}

/** The "Kim Park" of "Guest of Kim Park", or null for a name of one's own. */
export function hostNameIn(name: string): string | null {
  const found = UNNAMED.exec(name);
  return found && (found[1] ?? found[2]);
}

export const isUnnamed = (guest: Name): boolean => hostNameIn(fullName(guest)) !== null;
