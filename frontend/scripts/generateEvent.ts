import type { EventDocument, Guest } from '@/domain/event/schema';

import { circles, friends, horseshoe, lateCircles, longTables, mix, sponsors } from './events/company';
import { Draft, HOUSEHOLDS } from './events/draft';

const FAMILIES = [2, 3, 3, 4, 4, 5, 5, 6, 7];
const LARGE_GROUPS = [2, 3, 4, 4, 5, 5, 6, 6, 6, 7, 7, 7, 7, 8, 8, 8, 9, 9, 11, 12, 13, 15, 17, 23];

/** Adds tables with parties that fill them, `total` guests in all, and returns each table's guests. */
function plant(draft: Draft, total: number, tableSizes: number[], partySizes: number[]): Guest[][] {
  let left = total;
  return draft.addTables(total, tableSizes).map(({ seats }) => {
    const guests = draft.addParties(Math.min(seats, left), partySizes).flat();
    left -= seats;
    return guests;
  });
}

/** One more member, with no seat, for the group of a guest. */
const addRelative = (draft: Draft, { groupId, lastName }: Guest): Guest =>
  Object.assign(draft.addParty(1)[0], { groupId, lastName });

/** Households, a locked head table, locked guests, a few very large families and separations inside some. */
function wedding(draft: Draft, guests: number): void {
  const { random } = draft;
  const head = Object.assign(draft.addTable(6), { name: 'Head table', shape: 'rect', locked: true });
  const honoured = Math.min(6, guests);
  draft.seat(draft.addParties(honoured, [2]).flat(), head);
  const clans = Array.from({ length: Math.floor(guests / 110) }, () => draft.addParty(7 + random.below(6)));
  const households = draft.addParties(guests - honoured - clans.flat().length, HOUSEHOLDS);
  const tables = draft.addTables(guests - honoured + 2, [8, 8, 10]);
  for (let index = 0; index < Math.min(guests / 60, households.length); index++) {
    const [elder] = households[index];
    draft.seat([elder], tables[index]);
    elder.locked = true;
  }
  const divided = households.filter((party) => party.length > 3 && !party[0].locked);
  for (const [a, b] of divided.slice(0, Math.ceil(guests / 200))) draft.separate(a, b);
  draft.separateAcross([...households, ...clans], guests / 10);
}

/** No spare seat, no single guests and many separations. A perfect plan is planted. */
function fullHouse(draft: Draft, guests: number): void {
  const planted = plant(draft, guests, [8, 10, 10, 12], FAMILIES);
  draft.doc.tables.forEach((table, index) => (table.seats = planted[index].length));
  draft.separateAcross(planted, Math.min(1.7 * guests, guests ** 2 / 190));
}

/** Large groups at tables of 10, so that splits are forced. */
function banquet(draft: Draft, guests: number): void {
  draft.addTables(guests, [10]);
  draft.separateAcross(draft.addParties(guests, LARGE_GROUPS), guests / 25);
}

/** A finished plan, then cancellations, as many newcomers or fewer (some join a seated group), and new separations. */
function lateChange(draft: Draft, guests: number): void {
  const { random, doc } = draft;
  const cancelled = Math.ceil(guests / 18);
  const joining = Math.min(cancelled, Math.ceil(7 + guests / 50));
  const planted = plant(draft, guests - joining, [8, 10, 10], HOUSEHOLDS);
  planted.forEach((table, index) => draft.seat(table, doc.tables[index]));
  draft.separateAcross(planted, guests / 10);
  for (const guest of random.shuffle([...doc.guests]).slice(0, cancelled))
    Object.assign(guest, { status: 'absent', tableId: null, seatIndex: null });
  for (const table of random.shuffle(planted).slice(0, Math.ceil(guests / 300) + random.below(2))) {
    const [a, ...others] = table.filter((guest) => guest.tableId !== null);
    const b = others.find((other) => other.groupId !== a.groupId);
    if (b) draft.separate(a, b);
  }
  const plusOnes = Math.min(joining, random.below(3));
  for (const guest of random.shuffle([...doc.guests]).slice(0, plusOnes)) addRelative(draft, guest);
  draft.addParties(joining - plusOnes, [2, 3, 4, 5, 5]);
}

/** More guests than seats. Every seat can be filled, with all the confirmed seated and no group split. */
function overbooked(draft: Draft, guests: number): void {
  const { random, doc } = draft;
  const planted = plant(draft, Math.ceil(guests * 0.9), [8, 10, 10], FAMILIES);
  doc.tables.forEach((table, index) => (table.seats = planted[index].length));
  draft.separateAcross(planted, guests / 10);
  for (const guest of doc.guests) if (!random.oneIn(3)) guest.status = 'confirmed';
  while (doc.guests.length < guests) addRelative(draft, random.pick(doc.guests)).status = 'pending';
}

/** Colleagues are kept apart, as are those who have met. A perfect plan is planted. */
function networking(draft: Draft, guests: number): void {
  const { random } = draft;
  const planted = plant(draft, guests, [8], [1]);
  const largest = Math.min(planted.length, Math.floor(16_000 / guests));
  for (let place = 0; place < 8; place++) {
    const line = random.shuffle(planted.flatMap((table) => table[place] ?? []));
    while (line.length > 0) {
      const company = line.splice(0, random.oneIn(2) ? largest : 1 + random.below(largest));
      company.forEach((a, index) => company.slice(index + 1).forEach((b) => draft.separate(a, b)));
    }
  }
  draft.separateAcross(planted, 2 * guests);
}

/** Single guests with dense separations, in cliques, as in graph colouring. A perfect plan is planted. */
function graph(draft: Draft, guests: number): void {
  const { random, doc } = draft;
  const planted = plant(draft, guests, [guests < 200 ? 10 : 18], [1]);
  const wanted = Math.min(9000, 0.7 * guests * planted.length);
  for (let tries = 0; tries < wanted && doc.separations.length < wanted; tries++) {
    const size = tries < 3 ? Math.min(30, planted.length) : 2 + random.below(6);
    const clique = random
      .shuffle(planted)
      .slice(0, size)
      .map((table) => random.pick(table));
    clique.forEach((a, index) => clique.slice(index + 1).forEach((b) => draft.separate(a, b)));
  }
}

const KINDS = {
  wedding,
  'full-house': fullHouse,
  banquet,
  'late-change': lateChange,
  overbooked,
  networking,
  graph,
  circles,
  'late-circles': lateCircles,
  sponsors,
  mix,
  'long-tables': longTables,
  horseshoe,
  friends,
};

export type EventKind = keyof typeof KINDS;

/** A made-up event with this many guests. The same arguments give the same event. */
export function generateEvent({
  kind,
  guests,
  seed,
}: {
  kind: EventKind;
  guests: number;
  seed: number;
}): EventDocument {
  const draft = new Draft(`${kind}-${guests}`, seed);
  KINDS[kind](draft, guests);
  return draft.finish();
}
