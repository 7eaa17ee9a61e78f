import type { Guest, Table } from '../../event/schema';
import { chairNeighbours } from '../../floorPlan/neighbours';

/** Who sits on each of the real chairs. */
type Chairs = (Guest | null)[];

/** A locked guest, or anyone at a locked table, is never shifted along. */
export const keepsChair = (guest: Guest, table: Table): boolean => guest.locked || table.locked;

export const hasNoChair = (guest: Guest, table: Table): boolean => (guest.seatIndex ?? 0) >= table.seats;

/** Whether two chairs are side by side or face each other. */
function areNeighbours(table: Table, a: number, b: number): boolean {
  const { beside, facing } = chairNeighbours(table);
  return beside[a].includes(b) || facing[a].includes(b);
}

/** Whether the last chair leads on to the first. */
const isRing = (table: Table): boolean => areNeighbours(table, 0, table.seats - 1);

/** The table's chairs, after guests who had none have taken any that are free. */
export function settledChairs(table: Table, seated: readonly Guest[]): Map<number, Guest> {
  const waiting = new Set(seated.filter((guest) => hasNoChair(guest, table) && !keepsChair(guest, table)));
  const chairs = new Map<number, Guest>();
  for (const guest of seated) if (!waiting.has(guest)) chairs.set(guest.seatIndex ?? 0, guest);
  return onFreeChairs(chairs, [...waiting]);
}

function onFreeChairs(chairs: ReadonlyMap<number, Guest>, guests: readonly Guest[]): Map<number, Guest> {
  const filled = new Map(chairs);
  let index = 0;
  for (const guest of guests) {
    while (filled.has(index)) index++;
    filled.set(index, guest);
  }
  return filled;
}

/**
 * The table's chairs once the party has joined those who stay: side by side where locks allow, around
 * the tapped chair if there is one. Members beyond the free chairs get the places past the last.
 */
export function chairsWithParty(
  table: Table,
  staying: readonly Guest[],
  party: readonly Guest[],
  tapped?: number,
): Map<number, Guest> {
  const chairs = settledChairs(table, staying);
  const present: Chairs = Array.from({ length: table.seats }, (_, index) => chairs.get(index) ?? null);
  const fitting = party.slice(0, present.filter((guest) => guest === null).length);

  const layout = bestRun(table, present, fitting, tapped) ?? scatter(present, fitting, tapped ?? 0);
  layout.forEach((guest, index) => (guest ? chairs.set(index, guest) : chairs.delete(index)));
  return onFreeChairs(chairs, party.slice(fitting.length));
}

/** The longest stretch of free chairs side by side. */
export function longestFreeRun(table: Table, staying: readonly Guest[]): number {
  const taken = settledChairs(table, staying);
  let longest = 0;
  let run = 0;
  for (let step = 0; step < 2 * table.seats; step++) {
    const chair = step % table.seats;
    const isUnbroken = step > 0 && areNeighbours(table, chair, (step - 1) % table.seats);
    run = taken.has(chair) ? 0 : isUnbroken ? run + 1 : 1;
    longest = Math.max(longest, run);
  }
  return Math.min(longest, table.seats);
}

/** When locked guests leave no run long enough, the party takes the free chairs from `from` onwards. */
function scatter(present: Chairs, party: readonly Guest[], from: number): Chairs {
  const layout = [...present];
  const free = indexesFrom(from, present.length).filter((index) => present[index] === null);
  party.forEach((guest, place) => (layout[free[place]] = guest));
  return layout;
}

const indexesFrom = (first: number, count: number): number[] =>
  Array.from({ length: count }, (_, step) => (first + step) % count);

/** Each set of `count` neighbouring free chairs, with the table's chairs in a line that holds them in order. */
function* gapsToClose(table: Table, present: Chairs, count: number): Generator<[number[], number[]]> {
  const chairs = indexesFrom(0, table.seats);
  const free = chairs.filter((index) => !present[index]);
  for (let first = 0; first < free.length; first++) {
    const gaps = [...free, ...free].slice(first, first + count);
    if (isRing(table)) {
      // Cutting the ring before the gaps lets guests shift one way, and after them the other.
      yield [gaps, indexesFrom(gaps[0], table.seats)];
      yield [gaps, indexesFrom(gaps[count - 1] + 1, table.seats)];
    } else if (first + count <= free.length) {
      yield [gaps, chairs];
    }
  }
}

/** Every way to close up gaps and open one run for the party in their stead. Those who shift keep their order. */
function* runLayouts(table: Table, present: Chairs, party: readonly Guest[]): Generator<[Chairs, number[]]> {
  const isFixed = present.map((guest) => guest !== null && keepsChair(guest, table));
  for (const [gaps, line] of gapsToClose(table, present, party.length)) {
    const movable = line.filter((index) => !isFixed[index]);
    const others = movable.filter((index) => !gaps.includes(index)).map((index) => present[index]);
    for (let start = 0; start + party.length <= line.length; start++) {
      const run = line.slice(start, start + party.length);
      if (run.some((index) => isFixed[index])) continue;
      const before = movable.indexOf(run[0]);
      const layout = [...present];
      [...others.slice(0, before), ...party, ...others.slice(before)].forEach(
        (guest, place) => (layout[movable[place]] = guest),
      );
      yield [layout, run];
    }
  }
}

/** The runs that are free as they stand. */
function* freeRuns(table: Table, present: Chairs, party: readonly Guest[]): Generator<[Chairs, number[]]> {
  const starts = isRing(table) ? table.seats : table.seats - party.length + 1;
  for (let start = 0; start < starts; start++) {
    const run = indexesFrom(start, table.seats).slice(0, party.length);
    if (run.some((index) => present[index])) continue;
    const layout = [...present];
    run.forEach((index, place) => (layout[index] = party[place]));
    yield [layout, run];
  }
}

function bestRun(table: Table, present: Chairs, party: readonly Guest[], tapped?: number): Chairs | null {
  if (party.length === 0) return present;
  // Shifting others along has many more ways, which at a table of 100 are worth sparing.
  const free = [...freeRuns(table, present, party)].filter(
    ([, run]) => tapped === undefined || run.includes(tapped),
  );
  let best: { layout: Chairs; cost: number[] } | null = null;
  for (const [layout, run] of free.length > 0 ? free : runLayouts(table, present, party)) {
    const shifted = present.filter((guest, index) => guest && layout[index] !== guest).length;
    const kept = party.filter((guest, place) => guest.tableId === table.id && guest.seatIndex === run[place]);
    // Compared in order, lower first.
    const cost = [
      Number(tapped !== undefined && !run.includes(tapped)),
      -kinSideBySide(table, layout),
      shifted,
      tapped === undefined ? -kept.length : run.indexOf(tapped),
    ];
    if (!best || compareInOrder(cost, best.cost) < 0) best = { layout, cost };
  }
  return best?.layout ?? null;
}

/** Compares two lists of costs by their first difference. */
export const compareInOrder = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((gap, value, place) => gap || value - b[place], 0);

/** How many pairs of neighbours belong to one group. */
function kinSideBySide(table: Table, layout: Chairs): number {
  let pairs = 0;
  layout.forEach((guest, chair) => {
    const next = (chair + 1) % layout.length;
    if (guest?.groupId && guest.groupId === layout[next]?.groupId && areNeighbours(table, chair, next))
      pairs++;
  });
  return pairs;
}
