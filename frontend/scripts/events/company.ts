// Events about who sits with whom: circles, wishes and reserved tables.
import type { Circle, Guest, Table } from '@/domain/event/schema';
import { applySeats, solve } from '@/domain/seating/solver';

import { type Draft, HOUSEHOLDS } from './draft';

const CIRCLE_SIZES = [4, 5, 6, 7, 8, 9, 10, 11, 13, 14, 15, 17, 19, 21, 24, 28];
const ADULT_PARTIES = [1, 1, 2, 2, 2, 2, 3];

/** Two sides, each of circles of households. Some households are in a second circle of their side. */
function addSides(draft: Draft, guests: number): Guest[][] {
  const { random } = draft;
  const sides = ['One side', 'The other side'].map((name) => ({
    side: draft.addCircle(name),
    own: [] as Circle[],
  }));
  const parties: Guest[][] = [];
  for (let left = guests; left > 0;) {
    const size = Math.min(left, random.pick(CIRCLE_SIZES));
    const { side, own } = random.pick(sides);
    const circle = draft.addCircle();
    for (const party of draft.addParties(size, HOUSEHOLDS.slice(2, -1))) {
      const second = own.length > 0 && random.oneIn(6) ? [random.pick(own)] : [];
      for (const joined of [side, circle, ...second]) draft.join(party, joined);
      parties.push(party);
    }
    own.push(circle);
    left -= size;
  }
  return random.shuffle(parties);
}

function reserve(draft: Draft, name: string, guests: Guest[], table: Table): void {
  const circle = draft.addCircle(name);
  draft.join(guests, circle);
  table.reservedFor = circle.id;
}

/** Takes parties off the list, so that nobody has two wishes and all of them can hold. */
function wishAboutPairs(
  draft: Draft,
  parties: Guest[][],
  kind: 'sameTable' | 'beside' | 'notBeside',
  count: number,
): void {
  for (let made = 0; made < count; made++) {
    const pair = parties.filter((party) => party.length <= 3).slice(0, 2);
    if (pair.length < 2) return;
    for (const party of pair) parties.splice(parties.indexOf(party), 1);
    draft.addWish({ kind, guestAId: pair[0][0].id, guestBId: pair[1][0].id });
  }
}

function wishAboutPlace(
  draft: Draft,
  parties: Guest[][],
  kind: 'near' | 'far',
  placeId: string,
  count: number,
): void {
  for (const [guest] of parties.splice(0, count))
    draft.addWish({ kind, placeId, guestId: guest.id, groupId: null, circleId: null });
}

/** Returns the parties that have no wish or separation. */
function plannedWedding(draft: Draft, guests: number): Guest[][] {
  const all = addSides(draft, guests);
  const honoured = all
    .filter((party) => party.length <= 2)
    .slice(0, 3)
    .flat();
  const children = all
    .flat()
    .filter((guest) => guest.meal === 'kids')
    .slice(0, 8);
  const head = Object.assign(draft.addTable(Math.max(1, honoured.length)), { shape: 'rect', sides: 'one' });
  reserve(draft, 'Wedding party', honoured, head);
  if (children.length > 0) reserve(draft, 'Children', children, draft.addTable(8));
  draft.addTables(Math.ceil(1.04 * (guests - honoured.length - children.length)), [8, 8, 10]);

  const parties = all.filter(
    (party) => !party.some((guest) => honoured.includes(guest) || children.includes(guest)),
  );
  const few = Math.ceil(guests / 80);
  for (const kind of ['sameTable', 'beside', 'notBeside'] as const) wishAboutPairs(draft, parties, kind, few);
  wishAboutPlace(draft, parties, 'far', draft.addElement('stage', 0).id, few);
  wishAboutPlace(draft, parties, 'near', draft.addElement('entrance', 1).id, few);
  wishAboutPlace(draft, parties, 'near', head.id, few);
  draft.separateAcross(parties.splice(0, 4 * few), 2 * few);
  return parties;
}

/** Two sides, overlapping circles, households, a head table, a children's table and every kind of wish. */
export function circles(draft: Draft, guests: number): void {
  plannedWedding(draft, guests);
}

/** Such a wedding seated, then cancellations, newcomers and new wishes. */
export function lateCircles(draft: Draft, guests: number): void {
  const { random, doc } = draft;
  const changes = Math.ceil(3 + guests / 60);
  const parties = plannedWedding(draft, guests - changes);
  const arranged = draft.arranged();
  const seated = applySeats(arranged, solve(arranged, { mode: 'fewestChanges', seed: 1, effort: 0.3 }).seats);
  seated.guests.forEach((guest, index) => Object.assign(doc.guests[index], guest));
  for (const [guest] of parties.splice(0, changes))
    Object.assign(guest, { status: 'absent', tableId: null, seatIndex: null });
  for (const party of draft.addParties(changes, [1, 2, 2]))
    for (const guest of party) guest.circleIds = [...(random.pick(parties) ?? party)[0].circleIds];
  wishAboutPairs(draft, parties, 'beside', 1);
  wishAboutPlace(draft, parties, 'far', doc.roomElements[0].id, 2);
}

/** Reserved tables, some of whose seats stay empty, among ordinary guests. */
export function sponsors(draft: Draft, guests: number): void {
  let left = guests;
  while (left > 0.65 * guests) {
    const size = Math.min(left, draft.random.pick([7, 8, 9, 10, 10, 17, 20]));
    const circle = draft.addCircle();
    draft.join(draft.addParties(size, [1, 2]).flat(), circle);
    for (let seats = 0; seats < size; seats += 10) draft.addTable(10).reservedFor = circle.id;
    left -= size;
  }
  draft.separateAcross(addSides(draft, left), guests / 50);
  draft.addTables(Math.ceil(1.03 * left), [10]);
}

/** Departments, offices and managers, all to be spread. */
export function mix(draft: Draft, guests: number): void {
  const { random } = draft;
  const [departments, offices, [managers]] = [7, 5, 1].map((count) =>
    Array.from({ length: count }, () => Object.assign(draft.addCircle(), { mix: true })),
  );
  const oneOf = (some: Circle[]): Circle =>
    some[Math.min(random.below(some.length), random.below(2 * some.length))];
  const staff = draft.addParties(guests, [1]);
  for (const person of staff)
    for (const circle of [oneOf(departments), oneOf(offices), ...(random.oneIn(9) ? [managers] : [])])
      draft.join(person, circle);
  draft.separateAcross(staff, guests / 30);
  draft.addTables(guests, [8, 10]);
}

/** Tables of 24 and 30, where the chair is everything. */
export function longTables(draft: Draft, guests: number): void {
  const parties = addSides(draft, guests);
  for (const table of draft.addTables(guests, guests < 80 ? [24] : [30])) table.shape = 'rect';
  wishAboutPairs(draft, parties, 'beside', Math.ceil(guests / 25));
  wishAboutPairs(draft, parties, 'notBeside', Math.ceil(guests / 15));
}

/** One U of up to a hundred seats, and rounds for the rest. */
export function horseshoe(draft: Draft, guests: number): void {
  const parties = addSides(draft, guests);
  const seats = Math.min(100, Math.max(16, guests + 2));
  draft.addTable(seats).shape = 'U';
  draft.addTables(Math.ceil(1.04 * (guests - seats)), [8, 10]);
  wishAboutPairs(draft, parties, 'beside', Math.ceil(guests / 40));
}

/** Single guests in circles of every size, nested and overlapping, as in people's own lists of friends. */
export function friends(draft: Draft, guests: number): void {
  const { random } = draft;
  const everyone = draft.addParties(guests, [1]).flat();
  for (let first = 0; first < guests;) {
    const size = random.oneIn(5)
      ? 40 + random.below(Math.ceil(guests / 3))
      : random.pick(ADULT_PARTIES) + random.pick(CIRCLE_SIZES);
    const from = Math.max(0, first - random.below(size));
    const members = everyone
      .slice(from, first + size)
      .filter((_, index) => from + index >= first || random.oneIn(3));
    draft.join(members, draft.addCircle());
    if (members.length > 15)
      draft.join(
        members.filter(() => random.oneIn(3)),
        draft.addCircle(),
      );
    first += size;
  }
  draft.addTables(Math.ceil(1.05 * guests), [8, 8, 10]);
}
