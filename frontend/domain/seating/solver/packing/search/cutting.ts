import { groupBy } from '../../../../event/lookup';
import type { Work } from '../../../../work';
import type { LowerBound } from '../bounds';
import { NONE } from '../model';
import { formParty, hasAnyTable, mayJoin, type Party, type Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../../random';
import { LARGEST_PARTY } from '../sizes/problem';

/** How much of the present plan a repack builds on: nothing, who is left out, or also the groups' parts. */
export type Reuse = 'nothing' | 'leftOut' | 'parts';

/** Picks who is to be seated, and cuts into parties the groups that cannot sit whole whatever the packing. */
export function* cutIntoParties(
  venue: Venue,
  plan: Plan,
  bound: LowerBound,
  reuse: Reuse,
  random: Random,
): Work<Party[]> {
  const { model, effort } = venue;
  const { home, nowhere } = model;
  const { tableOf } = plan;
  const keepsLeftOut = reuse !== 'nothing' && plan.unseated <= bound.score.unseated;
  const leftOut = keepsLeftOut
    ? new Set(model.movable.filter((guest) => tableOf[guest] === nowhere))
    : chooseLeftOut(venue, random);
  const sitsInPeace = (guest: number): boolean =>
    tableOf[guest] !== nowhere &&
    plan.free[tableOf[guest]] >= 0 &&
    plan.barsAt[guest * plan.columns + tableOf[guest]] === 0;

  const parties: Party[] = [];
  for (let group = 0; group < model.movableMembers.length; group++) {
    if (effort.sliceIsOver) yield effort.pause();
    const members = model.movableMembers[group];
    const going = leftOut.size > 0 ? members.filter((guest) => !leftOut.has(guest)) : members;
    if (going.length === 0) continue;
    const anchors = venue.anchors[group];
    const harm = plan.harmOf(group);
    // A group that came split as well as it can be is left so, since a new cut would cost moves.
    const isSettled = harm <= bound.groupHarm[group] && going.some((guest) => home[guest] !== nowhere);
    const keepsParts = harm > 0 && (reuse === 'parts' || (reuse === 'nothing' && isSettled));
    if (going.length > LARGEST_PARTY || (keepsParts && going.every(sitsInPeace))) {
      for (const [table, guests] of groupBy(going.filter(sitsInPeace), (guest) => tableOf[guest]))
        parties.push(formParty(venue, guests, anchors?.has(table) ? table : NONE));
      for (const guest of going) if (!sitsInPeace(guest)) parties.push(formParty(venue, [guest]));
    } else if (anchors || venue.hasSeparation[group]) {
      parties.push(...cutAroundObstacles(venue, group, going, random));
    } else {
      // With ties between homes, the first member's wins: that of someone who is still there, if any.
      const first = going.find((guest) => home[guest] === tableOf[guest]) ?? random.pick(going);
      parties.push(formParty(venue, harm > 0 || plan.moves > 0 ? [...new Set([first, ...going])] : going));
    }
  }
  return parties;
}

/** When seats are short: first each group's pending guests as one, which does no harm, then whole groups of confirmed ones. */
function chooseLeftOut(venue: Venue, random: Random): Set<number> {
  const { movable, movableMembers, confirmed, home, nowhere, groupOf } = venue.model;
  const leftOut = new Set(
    movable.filter((guest) => venue.barred[guest].length > 0 && !hasAnyTable(venue, guest)),
  );
  const excess = (): number => movable.length - leftOut.size - venue.totalRoom;
  venue.effort.spent += 3 * movable.length;
  if (excess() <= 0) return leftOut;

  const isWaiting = (guest: number): boolean => home[guest] === nowhere && !leftOut.has(guest);
  const isAwkward = (guest: number): boolean =>
    venue.hasSeparation[groupOf[guest]] || movableMembers[groupOf[guest]].length > venue.mostRoom;
  const leaveOut = (sets: number[][]): void => {
    const awkward = sets.filter((members) => members.some(isAwkward));
    const largestFirst = sets.slice(0, sets.length >> random.below(3)).sort((a, b) => b.length - a.length);
    for (const members of [...awkward, ...largestFirst, ...sets])
      if (members.length <= excess()) for (const guest of members) leftOut.add(guest);
  };

  const pending = random.shuffle(
    movableMembers
      .map((members) => members.filter((guest) => !confirmed[guest]))
      .filter((set) => set.length > 0),
  );
  leaveOut(pending.filter((members) => members.every(isWaiting)));
  for (const guest of pending.flat()) if (excess() > 0 && isWaiting(guest)) leftOut.add(guest);
  const groups = random.shuffle(movableMembers.map((members) => members.filter(isWaiting)));
  leaveOut(groups);
  for (const guest of [...groups.flat(), ...movable]) if (excess() > 0) leftOut.add(guest);
  venue.effort.spent += 30 * movable.length;
  return leftOut;
}

interface Part {
  anchor: number;
  room: number;
  /** Held relatives who are there already. */
  held: number;
  guests: number[];
}

/** Deals a group among its held relatives' tables and as few new parts as its separations and its size allow. */
function cutAroundObstacles(venue: Venue, group: number, going: readonly number[], random: Random): Party[] {
  const { separated, groupOf, home } = venue.model;
  const parts: Part[] = [...(venue.anchors[group] ?? [])]
    .filter(([table]) => venue.room[table] > 0)
    .map(([anchor, held]) => ({ anchor, room: venue.room[anchor], held, guests: [] }));
  const accepts = (part: Part, guest: number): boolean =>
    part.guests.length < part.room &&
    (part.anchor === NONE || mayJoin(venue, guest, part.anchor)) &&
    !separated[guest].some((other) => part.guests.includes(other));
  const sizeOf = (part: Part): number => part.held + part.guests.length;
  const isSeparated = (guest: number): boolean => separated[guest].some((other) => groupOf[other] === group);
  const isHomeOf = (part: Part, guest: number): boolean =>
    home[guest] !== venue.model.nowhere &&
    (part.anchor === home[guest] || part.guests.some((other) => home[other] === home[guest]));

  const order = random.shuffle([...going]);
  for (const guest of [...order.filter(isSeparated), ...order.filter((one) => !isSeparated(one))]) {
    const open = parts.filter((part) => accepts(part, guest));
    const part = open.find((one) => sizeOf(one) === 1) ?? open.find((one) => isHomeOf(one, guest));
    if (open.length > 0) (part ?? random.pick(open)).guests.push(guest);
    else parts.push({ anchor: NONE, room: venue.mostRoom, held: 0, guests: [guest] });
    venue.effort.spent += 25 + 3 * parts.length;
  }
  for (const lonely of parts.filter((part) => sizeOf(part) === 1)) {
    const canSpare = (guest: number): boolean => accepts(lonely, guest);
    const giver = parts.find((part) => sizeOf(part) > 2 && part.guests.some(canSpare));
    if (giver) lonely.guests.push(...giver.guests.splice(giver.guests.findIndex(canSpare), 1));
  }
  return parts
    .filter((part) => part.guests.length > 0)
    .map((part) => formParty(venue, part.guests, part.anchor));
}
