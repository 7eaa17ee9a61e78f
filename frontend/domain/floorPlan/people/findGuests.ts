import type { Translate } from '@/locales';

import { byId } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import { foldedName, foldText, fullName, searchFor, sortedByName } from '../../guests/names';

/**
 * A search of every guest, absent ones too, in order of name. Those found by name come first, and then those
 * found by their group, circles, meal, dish, allergies or reply.
 */
export function guestFinder(doc: EventDocument, t: Translate): (query: string) => Guest[] {
  const folded = new Map<string, string>();
  const fold = (text: string): string => folded.get(text) ?? folded.set(text, foldText(text)).get(text) ?? '';
  const named = doc.guests.map((guest) => ({ guest, name: fullName(guest) }));
  const entries = sortedByName(named, t.language).map(({ guest }) => {
    const details = [
      byId(doc.groups).get(guest.groupId ?? '')?.name,
      ...guest.circleIds.map((id) => byId(doc.circles).get(id)?.name),
      guest.meal !== 'standard' && t(`common.meal.${guest.meal}`),
      guest.status !== 'confirmed' && t(`common.status.${guest.status}`),
      guest.dish,
      guest.allergies,
    ];
    const own = foldedName(guest);
    return { guest, own, all: [own, ...details.flatMap((text) => (text ? fold(text) : []))].join(' ') };
  });

  return (query) => {
    const matches = searchFor(query);
    const found = entries.filter(({ all }) => matches(all));
    return [...found.filter(({ own }) => matches(own)), ...found.filter(({ own }) => !matches(own))].map(
      ({ guest }) => guest,
    );
  };
}
