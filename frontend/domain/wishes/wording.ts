import type { Translate } from '@/locales';

import { byId } from '../event/lookup';
import type { EventDocument, Separation, Table } from '../event/schema';
import { itemName } from '../floorPlan/items';
import { foldText, fullName } from '../guests/names';
import type { WishDraft } from './edits';
import type { PairWish } from './schema';
import type { WishSubject } from './subjects';

type Pair = Pick<Separation, 'guestAId' | 'guestBId'>;

function guestName(doc: EventDocument, guestId: string): string {
  const guest = byId(doc.guests).get(guestId);
  return guest ? fullName(guest) : '';
}

export function subjectName(doc: EventDocument, { guestId, groupId, circleId }: WishSubject): string {
  if (guestId) return guestName(doc, guestId);
  return (groupId ? byId(doc.groups).get(groupId) : byId(doc.circles).get(circleId ?? ''))?.name ?? '';
}

/** A place as it follows "near" or "far", with the article that its language wants. */
export function placeName(doc: EventDocument, placeId: string, t: Translate): string {
  const element = byId(doc.roomElements).get(placeId);
  if (element && !element.name) return t(`circles.place.${element.kind}`);
  const place = element ?? byId(doc.tables).get(placeId);
  return t('circles.place.named', { name: place ? itemName(place, t) : '' });
}

function describePair(
  doc: EventDocument,
  kind: PairWish['kind'] | 'apart',
  pair: Pair,
  t: Translate,
): string {
  const [who, whom] = [guestName(doc, pair.guestAId), guestName(doc, pair.guestBId)];
  const sentence = t(`circles.sentence.${kind}`, { who, whom });
  // French sentences end in "de" or "que" and the name, and drop that e before a vowel.
  const elides = t.language === 'fr' && /^[aeiou]/.test(foldText(whom));
  return elides ? `${sentence.slice(0, -`e ${whom}`.length)}’${whom}` : sentence;
}

/** "Ana beside Luis", "Grandparents far from the stage". */
export function describeWish(doc: EventDocument, wish: WishDraft, t: Translate): string {
  if ('placeId' in wish) {
    const place = placeName(doc, wish.placeId, t);
    return t(`circles.sentence.${wish.kind}`, { who: subjectName(doc, wish), place });
  }
  return describePair(doc, wish.kind, wish, t);
}

export const describeSeparation = (doc: EventDocument, pair: Pair, t: Translate): string =>
  describePair(doc, 'apart', pair, t);

export function describeReservation(doc: EventDocument, table: Table, t: Translate): string {
  const circle = subjectName(doc, { circleId: table.reservedFor });
  return circle === table.name
    ? t('circles.sentence.reservedForOwn', { table: table.name })
    : t('circles.sentence.reserved', { table: table.name, circle });
}
