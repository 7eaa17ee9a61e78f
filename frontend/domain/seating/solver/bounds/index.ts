import { sum } from '../lists';
import { NONE } from '../model';
import { formParty, type Party, type Venue } from '../parties';
import type { Plan } from '../plan';
import { Random } from '../random';
import type { Tally } from '../score';
import { describeBySize, LARGEST_PARTY } from '../sizes/problem';
import { Relaxation } from '../sizes/relaxation';
import type { Sliced } from '../types';
import { leastHarm, leastLeftOut } from './counting';

/**
 * A tally that no plan can beat. Each figure holds for the plans that equal the figures before it, so a
 * plan that reaches the whole of it is the best there is.
 */
export interface Floor {
  tally: Tally;
  /** The least harm of each group, taken by itself. */
  groupHarm: number[];
  /** A plan at the floor seats every movable guest. */
  seatsEveryone: boolean;
}

/** The floor that counting gives. `held` seats the held guests and nobody else. */
export function* countFloor(venue: Venue, held: Plan): Sliced<Floor> {
  const { model, effort, totalRoom } = venue;
  const { movable, movableMembers, confirmed, home, nowhere } = model;
  const isSeated = (guest: number): boolean => home[guest] !== nowhere;
  const seated = movable.filter(isSeated);
  const waiting = movable.filter((guest) => !isSeated(guest));
  const waitingConfirmed = waiting.filter((guest) => confirmed[guest]);
  const spare = Math.max(0, totalRoom - seated.length);
  const confirmedOut = Math.max(
    waitingConfirmed.length - spare,
    yield* leastLeftOut(venue, waitingConfirmed),
  );
  const unseated = Math.max(waiting.length - spare, confirmedOut, yield* leastLeftOut(venue, waiting));
  const overflow = Math.max(0, seated.length - totalRoom);
  effort.spent += 10 * movable.length;

  const groupHarm: number[] = [];
  for (let group = 0; group < movableMembers.length; group++) {
    const members = movableMembers[group];
    const due = unseated > 0 ? members.filter((guest) => confirmed[guest] || isSeated(guest)) : members;
    // Members with no seat, or past a table's last, escape the limits that `leastHarm` counts on.
    const escapes = members.length > 0 && (confirmedOut > 0 || overflow > 0);
    groupHarm.push(escapes ? (venue.anchors[group]?.size ?? 1) - 1 : leastHarm(venue, group, due));
    effort.spent += 8;
    if (effort.sliceIsOver) yield effort.pause();
  }

  const tally = {
    evicted: held.evicted - seated.length,
    faults: held.faults + overflow,
    confirmedOut: held.confirmedOut - movable.filter((guest) => confirmed[guest]).length + confirmedOut,
    unseated: held.unseated - movable.length + unseated,
    harm: sum(groupHarm),
    moves: held.moves,
  };
  return { tally, groupHarm, seatsEveryone: unseated === 0 && overflow === 0 };
}

/** Raises the harm and the moves to what the sizes of the groups and the tables force. */
export function* raiseFloor(venue: Venue, floor: Floor, limit: number): Sliced<Floor> {
  if (!floor.seatsEveryone) return floor;
  const { model, effort, anchors } = venue;

  /** The chosen groups whole. The others become single guests, which can only be easier to seat. */
  function* leastCost(isWhole: (group: number) => boolean, harmCost: number | null): Sliced<number> {
    const parties: Party[] = [];
    for (const [group, members] of model.movableMembers.entries()) {
      if (members.length > 0 && members.length <= LARGEST_PARTY && isWhole(group))
        parties.push(formParty(venue, members, [...(anchors[group]?.keys() ?? [NONE])][0]));
      else for (const guest of members) parties.push(formParty(venue, [guest]));
      if (effort.sliceIsOver) yield effort.pause();
    }
    const counted = harmCost === null ? parties : parties.map((party) => ({ ...party, home: NONE }));
    const relaxation = new Relaxation(describeBySize(venue, counted, harmCost), effort);
    const { prices } = yield* relaxation.solve(relaxation.targets, new Random(0), limit);
    return (
      relaxation.boundAt(prices) + (harmCost === null ? sum(parties.map((party) => party.sureMoves)) : 0)
    );
  }

  const isPlain = (group: number): boolean =>
    !anchors[group] && !venue.hasFeud[group] && model.movableMembers[group].length <= LARGEST_PARTY;
  const otherHarm = sum(floor.groupHarm.filter((_, group) => !isPlain(group)));
  const harm = Math.max(floor.tally.harm, otherHarm + (yield* leastCost(isPlain, 1)));

  // When the groups' own floors add up to all of the harm, each one with a floor of 0 must be whole.
  const staysWhole = (group: number): boolean => harm === floor.tally.harm && floor.groupHarm[group] === 0;
  const anyoneSeated = model.movable.some((guest) => model.home[guest] !== model.nowhere);
  const moves = floor.tally.moves + (anyoneSeated ? yield* leastCost(staysWhole, null) : 0);
  return { ...floor, tally: { ...floor.tally, harm, moves } };
}
