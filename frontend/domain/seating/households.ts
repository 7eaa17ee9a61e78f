import type { Translate } from '@/locales';

import { groupBy, seatedAt } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { fullName, isChinese } from '../guests/names';
import { groupOf } from './byHand';

/** The guests by keep-together group, each other guest alone, in the order of their first members. */
export function householdsAmong(doc: EventDocument, guests: readonly Guest[]): Guest[][] {
  return [
    ...groupBy(guests, (guest) => (groupOf(doc, guest)?.keepTogether ? guest.groupId : guest)).values(),
  ];
}

/** A table's households in chair order. One that sits across the first chair is read from its own first. */
export function householdsAt(doc: EventDocument, tableId: string): Guest[][] {
  const seated = seatedAt(doc, tableId);
  const [first, ...others] = householdsAmong(doc, seated);
  if (!first) return [];
  const lastOutsider = seated.map((guest) => first.includes(guest)).lastIndexOf(false);
  const wrapped = lastOutsider < 0 ? [] : seated.slice(lastOutsider + 1);
  return [[...wrapped, ...first.filter((guest) => !wrapped.includes(guest))], ...others];
}

/** Each member's name, with a last name left to the last of those in a row who share it: Ana, Luis Ruiz. */
export function shortNames(household: readonly Guest[]): string[] {
  return household.map((guest, index) => {
    const { firstName, lastName } = guest;
    const isShared = lastName && !isChinese(lastName) && household[index + 1]?.lastName === lastName;
    return isShared ? firstName : fullName(guest);
  });
}

const MOST_IN_A_PARTY = 3;

/** "Ana and Luis Ruiz", or for more than a few, their group's name where all of it is there. */
function householdName(doc: EventDocument, party: readonly Guest[], t: Translate): string {
  const group = groupOf(doc, party[0]);
  if (party.length <= MOST_IN_A_PARTY || !group) return t.list(shortNames(party));
  return t('autoSeat.list.party', { group: group.name, size: party.length });
}

/** Guests by household, the first `most` households named and the other guests counted. */
export function partyNames(doc: EventDocument, guests: readonly Guest[], t: Translate, most = 3): string {
  const parties = householdsAmong(doc, guests);
  const named = parties.slice(0, parties.length > most + 1 ? most : undefined);
  const count = guests.length - named.flat().length;
  const names = named.map((party) => householdName(doc, party, t));
  const all = count > 0 ? [...names, t('common.list.others', { count })] : names;
  return named.every((party) => party.length === 1) ? t.list(all) : all.join(t('common.list.comma'));
}
