import { groupBy } from '../../../event/lookup';
import type { Table } from '../../../event/schema';
import type { Work } from '../../../work';
import { NONE } from '../../rules/facts';
import { separatedPairs } from '../../rules/list/separation';
import { partiesOf } from '../../rules/people';
import type { PlaceTerm } from '../../rules/rule';
import type { Effort } from '../effort';
import { emptyLists, filled, range } from '../lists';
import type { Situation } from '../situation';

export { NONE };

/** What packing sees of a situation: seats, groups, separations and reserved tables. */
export interface Model {
  tables: readonly Table[];
  /** The index past the last table, where the unseated are. */
  nowhere: number;
  openTables: number[];
  isOpen: boolean[];

  confirmed: boolean[];
  /** A guest's table before the run, or nowhere. */
  home: readonly number[];
  heldAt: number[];
  /** The guests who are not held. */
  movable: number[];
  /** Those from whom a guest is separated. */
  separated: number[][];
  /** The tables that are reserved for others. Guests with the same ones share a list. */
  barredFrom: (readonly number[])[];
  /** The tables that meet a guest's first wish about a place, or are reserved for them. */
  wished: (PlaceTerm['at'] | undefined)[];
  /** A number that guests share with their closest circle, higher for a closer one; 0 with no circle. */
  circleOf: number[];

  /** Anyone without a party is a group of one, and so is each part of an old split that may stay. */
  groupOf: number[];
  members: number[][];
  movableMembers: number[][];
  /** Harm and moves are then not quite those of the rules, and their bounds prove nothing. */
  hasOldSplits: boolean;
}

export function* buildModel(situation: Situation, effort: Effort): Work<Model> {
  const { facts, home, heldAt, openTables, isOpen, terms } = situation;
  const { guests, tables, nowhere } = facts;
  const separated = emptyLists(guests.length);
  for (const { guests: pair } of separatedPairs(facts)) {
    separated[pair[0]].push(pair[1]);
    separated[pair[1]].push(pair[0]);
  }
  const barredFrom = new Array<readonly number[]>(guests.length).fill([]);
  const wished: Model['wished'] = guests.map(() => undefined);
  for (const term of terms) {
    if (term.shape !== 'place') continue;
    const barred = term.level === 'broken' && [...term.at.keys()];
    if (barred) for (const guest of term.guests) barredFrom[guest] = barred;
    // A reservation comes after the wishes, and so takes their place.
    if (term.level === 'unmet') for (const guest of term.guests) wished[guest] = term.at;
  }
  const circleOf = filled(guests.length, 0);
  const circles = terms.flatMap((term) => (term.shape === 'pairs' && term.weight < 0 ? term : []));
  circles
    .sort((a, b) => b.weight - a.weight)
    .forEach((circle, index) => circle.guests.forEach((guest) => (circleOf[guest] = index + 1)));
  yield effort.pause();

  const { members, hasOldSplits } = findGroups(situation);
  const groupOf = filled(guests.length, NONE);
  members.forEach((group, index) => group.forEach((guest) => (groupOf[guest] = index)));
  for (let guest = 0; guest < guests.length; guest++)
    if (groupOf[guest] === NONE) groupOf[guest] = members.push([guest]) - 1;
  const isMovable = (guest: number): boolean => heldAt[guest] === NONE;
  return {
    ...{ tables, nowhere, openTables, isOpen, home, heldAt, separated, barredFrom, wished, circleOf },
    ...{ groupOf, members, hasOldSplits },
    confirmed: guests.map((guest) => guest.status === 'confirmed'),
    movable: range(guests.length).filter(isMovable),
    movableMembers: members.map((group) => group.filter(isMovable)),
  };
}

function findGroups({ facts, home, heldAt, keepsSplit }: Situation): Pick<Model, 'members' | 'hasOldSplits'> {
  const { nowhere, guests, tables } = facts;
  const free = tables.map((table) => table.seats);
  for (const table of home) if (table !== nowhere) free[table]--;
  const members: number[][] = [];
  let hasOldSplits = false;
  for (const party of partiesOf(facts).sets) {
    const first = party.find((guest) => home[guest] !== nowhere);
    const isSplit = party.some((guest) => home[guest] !== nowhere && home[guest] !== home[first as number]);
    if (!isSplit || !keepsSplit?.(guests[party[0]].groupId as string)) {
      members.push(party);
      continue;
    }
    hasOldSplits = true;
    const placeOf = (guest: number): number => (heldAt[guest] === NONE ? home[guest] : heldAt[guest]);
    const parts = groupBy(party, (guest) => (placeOf(guest) === nowhere ? null : placeOf(guest)));
    // Newcomers go with the part whose table has room for them, or else with the one that is easiest to move.
    const newcomers = party.filter((guest) => placeOf(guest) === nowhere);
    const hasRoom = (table: number): number => Number(free[table] >= newcomers.length);
    const [best] = [...parts].sort(
      ([a, one], [b, other]) => hasRoom(b) - hasRoom(a) || one.length - other.length,
    );
    best?.[1].push(...newcomers);
    members.push(...parts.values());
  }
  return { members, hasOldSplits };
}
