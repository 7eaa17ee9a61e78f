import { cachedBy } from '../../event/lookup';
import { type Facts, NONE } from './facts';

/** In a larger circle, people are not taken to know each other. */
export const MOST_ACQUAINTED = 40;

/** Sets of guests that share nobody. */
export interface Partition {
  /** Each guest's set, or NONE. */
  setOf: number[];
  sets: number[][];
}

function partition(facts: Facts, keyOf: (guest: number) => string | null): Partition {
  const indexes = new Map<string, number>();
  const sets: number[][] = [];
  const setOf = facts.guests.map((_, guest) => {
    const key = keyOf(guest);
    if (key === null) return NONE;
    const index = indexes.get(key) ?? sets.push([]) - 1;
    indexes.set(key, index);
    sets[index].push(guest);
    return index;
  });
  return { setOf, sets };
}

/** Every group, kept together or not. */
export const groupsOf = cachedBy((facts: Facts) => partition(facts, (guest) => facts.guests[guest].groupId));

/** The keep-together groups. */
export const householdsOf = cachedBy((facts: Facts): Partition => {
  const kept = new Set<string | null>();
  for (const group of facts.doc.groups) if (group.keepTogether) kept.add(group.id);
  const { guests } = facts;
  return partition(facts, (guest) => (kept.has(guests[guest].groupId) ? guests[guest].groupId : null));
});

const NO_CIRCLES: readonly string[] = [];

/** For each guest, their circles that have a reserved table. Guests with the same circles share one list. */
export const reservationsOf = cachedBy(({ guests, tables }: Facts): (readonly string[])[] => {
  const reserved = new Set(tables.flatMap((table) => table.reservedFor ?? []));
  const lists = new Map<string, readonly string[]>();
  const isReserved = (id: string): boolean => reserved.has(id);
  return guests.map(({ circleIds }) => {
    if (reserved.size === 0 || !circleIds.some(isReserved)) return NO_CIRCLES;
    const own = circleIds.filter(isReserved).sort();
    const list = lists.get(own.join('\n')) ?? own;
    lists.set(own.join('\n'), list);
    return list;
  });
});

/** Those who are to share a table: a household, but members with a reserved table are a party of their own. */
export const partiesOf = cachedBy((facts: Facts): Partition => {
  const households = householdsOf(facts);
  const reservations = reservationsOf(facts);
  if (reservations.every((circles) => circles.length === 0)) return households;
  return partition(facts, (guest) => {
    const household = households.setOf[guest];
    return household === NONE ? null : `${household}\n${reservations[guest].join('\n')}`;
  });
});

/** The attending members of each circle, by its id. */
export const circleMembersOf = cachedBy(({ doc, guests }: Facts): ReadonlyMap<string, number[]> => {
  const members = new Map(doc.circles.map(({ id }): [string, number[]] => [id, []]));
  guests.forEach(({ circleIds }, guest) => {
    for (let index = 0; index < circleIds.length; index++) members.get(circleIds[index])?.push(guest);
  });
  return members;
});

/** The circles of two or more. A group with keep-together off counts as a social one. */
export const circlesOf = cachedBy((facts: Facts): { social: number[][]; mixed: number[][] } => {
  const membersOf = (mix: boolean): number[][] =>
    facts.doc.circles
      .filter((circle) => circle.mix === mix)
      .map(({ id }) => circleMembersOf(facts).get(id) ?? []);
  const { setOf } = householdsOf(facts);
  const loose = facts.doc.groups.every((group) => group.keepTogether)
    ? []
    : groupsOf(facts).sets.filter(([guest]) => setOf[guest] === NONE);
  const hasPair = (members: number[]): boolean => members.length > 1;
  return { social: [...membersOf(false), ...loose].filter(hasPair), mixed: membersOf(true).filter(hasPair) };
});

/** For each guest, the sets of people whom they know: their household first, then their smaller circles. */
export const acquaintancesOf = cachedBy((facts: Facts): number[][][] => {
  const known = facts.guests.map((): number[][] => []);
  const small = circlesOf(facts).social.filter((members) => members.length <= MOST_ACQUAINTED);
  for (const members of [...householdsOf(facts).sets, ...small])
    if (members.length > 1) for (const guest of members) known[guest].push(members);
  return known;
});

export function shareASet<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  for (let index = 0; index < a.length; index++) if (b.includes(a[index])) return true;
  return false;
}
