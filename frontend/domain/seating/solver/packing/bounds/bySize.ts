import type { Work } from '../../../../work';
import { sum } from '../../lists';
import { NONE } from '../model';
import { formParty, type Party, type Venue } from '../parties';
import { Random } from '../../random';
import { describeBySize, LARGEST_PARTY } from '../sizes/problem';
import { Relaxation } from '../sizes/relaxation';
import type { LowerBound } from './byCount';

/** Raises the harm and the moves to what the sizes of the groups and the tables force. */
export function* boundBySize(venue: Venue, bound: LowerBound, limit: number): Work<LowerBound> {
  if (!bound.seatsEveryone) return bound;
  const { score, groupHarm } = bound;
  const harm = Math.max(score.harm, yield* leastHarmBySize(venue, groupHarm, limit));
  // When the groups' own bounds add up to all of the harm, each one with a bound of 0 must be whole.
  const staysWhole = (group: number): boolean => harm === score.harm && groupHarm[group] === 0;
  const moves = score.moves + (yield* leastMovesBySize(venue, staysWhole, limit));
  return { ...bound, score: { ...score, harm, moves } };
}

function* leastHarmBySize(venue: Venue, groupHarm: readonly number[], limit: number): Work<number> {
  const isPlain = (group: number): boolean =>
    !venue.anchors[group] &&
    !venue.hasSeparation[group] &&
    venue.model.members[group].length <= LARGEST_PARTY;
  const parties = yield* partiesKeeping(venue, isPlain);
  const homeless = parties.map((party) => (party.home === NONE ? party : { ...party, home: NONE }));
  return sum(groupHarm.filter((_, group) => !isPlain(group))) + (yield* boundOf(venue, homeless, 1, limit));
}

function* leastMovesBySize(
  venue: Venue,
  staysWhole: (group: number) => boolean,
  limit: number,
): Work<number> {
  const { movable, home, nowhere } = venue.model;
  const seated = movable.filter((guest) => home[guest] !== nowhere).length;
  if (seated === 0) return 0;
  const parties = yield* partiesKeeping(venue, staysWhole);
  // Those who are not at their party's home move anyway, unless it goes to its second home instead.
  const awayFromHome = seated - sum(parties.map((party) => party.atHome));
  for (const party of parties) party.atHome -= party.atSecondHome;
  return awayFromHome + (yield* boundOf(venue, parties, null, limit));
}

/** The chosen groups whole. The others become single guests, which can only be easier to seat. */
function* partiesKeeping(venue: Venue, isWhole: (group: number) => boolean): Work<Party[]> {
  const { model, effort, anchors } = venue;
  const parties: Party[] = [];
  for (let group = 0; group < model.movableMembers.length; group++) {
    const members = model.movableMembers[group];
    if (members.length > 0 && members.length <= LARGEST_PARTY && isWhole(group))
      parties.push(formParty(venue, members, anchors[group]?.keys().next().value ?? NONE));
    else for (const guest of members) parties.push(formParty(venue, [guest]));
    if (effort.sliceIsOver) yield effort.pause();
  }
  return parties;
}

function* boundOf(venue: Venue, parties: Party[], harmCost: number | null, limit: number): Work<number> {
  const problem = describeBySize(venue, parties, harmCost);
  const relaxation = new Relaxation(problem, venue.effort);
  const { prices } = yield* relaxation.solve(relaxation.targets, new Random(0), limit);
  return relaxation.boundAt(prices);
}
