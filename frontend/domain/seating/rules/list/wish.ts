import { byId, cachedBy } from '../../../event/lookup';
import { guestNames } from '../../../event/naming';
import type { EventDocument, PairWish, PlaceWish, RoomElement, Table, Wish } from '../../../event/schema';
import { distance } from '../../../floorPlan/geometry';
import { fullName } from '../../../guests/names';
import { isPairWish } from '../../../wishes/schema';
import { placeName } from '../../../wishes/wording';
import { neighboursOf } from '../chairs';
import { type Facts, guestsAmong, NONE, type Seating, seatingOf, tablesOf } from '../facts';
import { circleMembersOf, groupsOf } from '../people';
import type { Found, Term, ToldRule } from '../rule';

/** Its guests are the pair, or those who sit in the wrong part of the room. */
interface Unmet extends Found {
  kind: 'wish';
  wish: Wish;
}

type Room = Pick<EventDocument, 'tables' | 'roomElements'>;
type Aim = Pick<PlaceWish, 'kind' | 'placeId'>;

export const placeOf = (room: Room, placeId: string): Table | RoomElement =>
  byId(room.tables).get(placeId) ?? (byId(room.roomElements).get(placeId) as RoomElement);

const membersByGroup = cachedBy(
  (facts: Facts) => new Map(groupsOf(facts).sets.map((set) => [facts.guests[set[0]].groupId, set])),
);

/** The guests whom a wish is about and who are coming. A wish about two is void when one is not. */
export function guestsOfWish(facts: Facts, wish: Wish): readonly number[] {
  if (isPairWish(wish)) {
    const pair = [wish.guestAId, wish.guestBId].flatMap((id) => facts.guestIndex.get(id) ?? []);
    return pair.length === 2 ? pair : [];
  }
  if (wish.guestId !== null) return [facts.guestIndex.get(wish.guestId) ?? []].flat();
  if (wish.circleId !== null) return circleMembersOf(facts).get(wish.circleId) ?? [];
  return membersByGroup(facts).get(wish.groupId) ?? [];
}

const thirdsOf = cachedBy((_: readonly Table[]) =>
  cachedBy((_place: Table | RoomElement) => new Map<Aim['kind'], ReadonlyMap<number, number>>()),
);

/** The nearest or farthest third of the tables, each at no cost. Near a table includes that table. */
function tablesFor(room: Room, { kind, placeId }: Aim): ReadonlyMap<number, number> {
  const place = placeOf(room, placeId);
  const known = thirdsOf(room.tables)(place);
  let third = known.get(kind);
  if (third) return third;
  const away = room.tables.map((table) => (kind === 'near' ? 1 : -1) * distance(table, place));
  const others = away.filter((_, table) => room.tables[table] !== place).sort((a, b) => a - b);
  const edge = others[Math.ceil(others.length / 3) - 1];
  const meets = (table: number): boolean =>
    room.tables[table] === place ? kind === 'near' : away[table] <= edge;
  third = new Map([...away.keys()].filter(meets).map((table) => [table, 0]));
  known.set(kind, third);
  return third;
}

/** The ids of the tables that meet a wish about a place. */
export const tablesMeeting = (room: Room, aim: Aim): ReadonlySet<string> =>
  new Set([...tablesFor(room, aim).keys()].map((table) => room.tables[table].id));

function isMet(facts: Facts, kind: PairWish['kind'], a: number, b: number, seating: Seating): boolean {
  const table = seating.tableOf[a];
  if (table !== seating.tableOf[b] || table === facts.nowhere) return kind === 'notBeside';
  const chair = seating.chairOf[a];
  const other = seating.chairOf[b];
  if (kind === 'sameTable' || chair === NONE || other === NONE) return true;
  const { beside, facing, companions, isLong } = neighboursOf(facts.tables)[table];
  if (chair >= beside.length) return kind === 'notBeside';
  if (kind === 'beside') return beside[chair].includes(other);
  return !(
    beside[chair].includes(other) ||
    facing[chair].includes(other) ||
    (isLong && companions[chair].includes(other))
  );
}

/** The planner's wishes, about two guests or about a place. */
export const wish: ToldRule<Unmet> = {
  kind: 'wish',
  isAdvice: false,
  remedies: ['move', 'dropWish'],

  terms: ({ facts }) =>
    facts.doc.wishes.flatMap((one): Term | [] => {
      const guests = guestsOfWish(facts, one);
      if (guests.length === 0) return [];
      const subject = { kind: 'wish', wish: one } as const;
      if (!isPairWish(one))
        return {
          shape: 'place',
          level: 'unmet',
          subject,
          guests,
          at: tablesFor(facts.doc, one),
          elsewhere: 1,
        };
      return {
        shape: 'custom',
        level: 'unmet',
        subject,
        guests,
        reads: one.kind === 'sameTable' ? 'tables' : 'both',
        gathers: one.kind !== 'notBeside',
        cost: (seating) => (isMet(facts, one.kind, guests[0], guests[1], seating) ? 0 : 1),
      };
    }),

  // A guest with no seat is an issue already, so their wishes wait.
  find(facts) {
    const seating = seatingOf(facts);
    const { tableOf } = seating;
    return facts.doc.wishes.flatMap((one): Unmet | [] => {
      const seated = guestsOfWish(facts, one).filter((guest) => tableOf[guest] !== facts.nowhere);
      let failing = seated;
      if (!isPairWish(one)) {
        const good = tablesFor(facts.doc, one);
        failing = seated.filter((guest) => !good.has(tableOf[guest]));
      } else if (seated.length < 2 || isMet(facts, one.kind, seated[0], seated[1], seating)) return [];
      if (failing.length === 0) return [];
      return {
        kind: 'wish',
        key: `wish:${one.id}`,
        wish: one,
        guests: guestsAmong(facts, failing),
        tables: tablesOf(facts, failing),
        extent: failing.length,
      };
    });
  },

  describe({ wish: one, guests }, doc, t) {
    if (isPairWish(one)) return t(`rules.${one.kind}`, { a: fullName(guests[0]), b: fullName(guests[1]) });
    return t(`rules.${one.kind}`, {
      names: guestNames(guests, t),
      count: guests.length,
      place: placeName(doc, one.placeId, t),
    });
  },
};
