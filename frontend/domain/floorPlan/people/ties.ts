import { byId, guestsByGroup } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import { isPairWish, type PlaceWish, type Wish } from '../../wishes/schema';
import type { PlanItem } from '../items';

/** Someone or somewhere that bears on where a guest sits. */
export interface Tie {
  key: string;
  kind: 'party' | 'together' | 'apart';
  guest?: Guest;
  place?: PlanItem;
  /** What asks for it, unless it is a party. */
  source?: Wish | EventDocument['separations'][number];
}

const concerns = ({ guestId, groupId, circleId }: PlaceWish, guest: Guest): boolean =>
  guestId === guest.id ||
  (groupId !== null && groupId === guest.groupId) ||
  (circleId !== null && guest.circleIds.includes(circleId));

/** A guest's separations, wishes and party, among those who are coming. */
export function tiesOf(doc: EventDocument, guest: Guest): Tie[] {
  const toOther = (
    kind: Tie['kind'],
    source: NonNullable<Tie['source']> & { guestAId: string; guestBId: string },
  ): Tie[] => {
    const { id, guestAId, guestBId } = source;
    const other = byId(doc.guests).get(
      guestAId === guest.id ? guestBId : guestBId === guest.id ? guestAId : '',
    );
    return other && other.status !== 'absent' ? [{ key: `${kind} ${id}`, kind, guest: other, source }] : [];
  };
  const wishes = doc.wishes.flatMap((wish): Tie[] => {
    const kind = wish.kind === 'notBeside' || wish.kind === 'far' ? 'apart' : 'together';
    if (isPairWish(wish)) return toOther(kind, wish);
    const place = byId(doc.tables).get(wish.placeId) ?? byId(doc.roomElements).get(wish.placeId);
    return concerns(wish, guest) ? [{ key: `${kind} ${wish.id}`, kind, place, source: wish }] : [];
  });
  const asked = [...doc.separations.flatMap((separation) => toOther('apart', separation)), ...wishes];
  const isParty = byId(doc.groups).get(guest.groupId ?? '')?.keepTogether;
  const party = (isParty ? (guestsByGroup(doc.guests).get(guest.groupId ?? '') ?? []) : [])
    .filter(
      (other) => other !== guest && other.status !== 'absent' && !asked.some((tie) => tie.guest === other),
    )
    .map((other): Tie => ({ key: other.id, kind: 'party', guest: other }));
  return [...asked, ...party];
}
