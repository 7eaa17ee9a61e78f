import type { Work } from '../../../../work';
import { sum } from '../../lists';
import type { Venue } from '../parties';
import type { Plan } from '../plan';
import type { PackingScore } from '../score';
import { leastHarm, leastLeftOut } from './counting';

/**
 * A score that no plan can beat. Each figure holds for the plans that equal the figures before it, so a
 * plan that reaches the whole of it is the best there is.
 */
export interface LowerBound {
  score: PackingScore;
  /** The least harm of each group, taken by itself. */
  groupHarm: number[];
  /** A plan at the bound seats every movable guest. */
  seatsEveryone: boolean;
}

/** The lower bound that counting gives. `held` seats the held guests and nobody else. */
export function* boundByCount(venue: Venue, held: Plan): Work<LowerBound> {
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

  const score = {
    evicted: held.evicted - seated.length,
    broken: held.broken + overflow,
    confirmedOut: held.confirmedOut - movable.filter((guest) => confirmed[guest]).length + confirmedOut,
    unseated: held.unseated - movable.length + unseated,
    harm: sum(groupHarm),
    moves: held.moves,
  };
  return { score, groupHarm, seatsEveryone: unseated === 0 && overflow === 0 };
}
