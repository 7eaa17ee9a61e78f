import { groupBy } from '../../../event/lookup';
import type { Floor } from '../bounds';
import { NONE } from '../model';
import { formParty, hasAnyTable, mayJoin, type Party, type Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { LARGEST_PARTY } from '../sizes/problem';
import type { Sliced } from '../types';

/** How much of the present plan a repack builds on: nothing, who is left out, or also the groups' parts. */
export type Reuse = 'nothing' | 'leftOut' | 'parts';

/** Picks who is to be seated, and cuts into parties the groups that cannot sit whole whatever the packing. */
export function* cutIntoParties(
  venue: Venue,
  plan: Plan,
  floor: Floor,
  reuse: Reuse,
  random: Random,
): Sliced<Party[]> {
  const { model, effort } = venue;
  const { home, rivals, nowhere } = model;
  const { tableOf } = plan;
  const keepsLeftOut = reuse !== 'nothing' && plan.unseated <= floor.tally.unseated;
  const leftOut = keepsLeftOut
    ? new Set(model.movable.filter((guest) => tableOf[guest] === nowhere))
    : chooseLeftOut(venue, random);
  const sitsInPeace = (guest: number): boolean =>
    tableOf[guest] !== nowhere &&
    plan.free[tableOf[guest]] >= 0 &&
    rivals[guest].every((rival) => tableOf[rival] !== tableOf[guest]);

  const parties: Party[] = [];
  for (let group = 0; group < model.movableMembers.length; group++) {
    if (effort.sliceIsOver) yield effort.pause();
    const members = model.movableMembers[group];
    const going = leftOut.size > 0 ? members.filter((guest) => !leftOut.has(guest)) : members;
    if (going.length === 0) continue;
    const anchors = venue.anchors[group];
    const harm = plan.harmOf(group);
    // A group that came split as well as it can be is left so, since a new cut would cost moves.
    const isSettled = harm <= floor.groupHarm[group] && going.some((guest) => home[guest] !== nowhere);
    const keepsParts =
      harm > 0 && !model.isInformal[group] && (reuse === 'parts' || (reuse === 'nothing' && isSettled));
    if (going.length > LARGEST_PARTY && model.isInformal[group]) {
      for (let first = 0; first < going.length; first += LARGEST_PARTY)
        parties.push(formParty(venue, going.slice(first, first + LARGEST_PARTY)));
    } else if (going.length > LARGEST_PARTY || (keepsParts && going.every(sitsInPeace))) {
      for (const [table, guests] of groupBy(going.filter(sitsInPeace), (guest) => tableOf[guest]))
        parties.push(formParty(venue, guests, anchors?.has(table) ? table : NONE));
      for (const guest of going) if (!sitsInPeace(guest)) parties.push(formParty(venue, [guest]));
    } else if (anchors || venue.hasFeud[group]) {
      parties.push(...cutAroundObstacles(venue, group, going, random));
    } else {
      // With ties between homes, the first member's wins: that of someone who is still there, if any.
      const first = going.find((guest) => home[guest] === tableOf[guest]) ?? random.pick(going);
      parties.push(formParty(venue, harm > 0 || plan.moves > 0 ? [...new Set([first, ...going])] : going));
    }
  }
  return parties;
}

/** When seats are short: pending guests first, as they do no harm, then whole groups of confirmed ones. */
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
    venue.hasFeud[groupOf[guest]] || movableMembers[groupOf[guest]].length > venue.mostRoom;
  const pending = random.shuffle(movable.filter((guest) => isWaiting(guest) && !confirmed[guest]));
  for (const guest of [...pending.filter(isAwkward), ...pending]) if (excess() > 0) leftOut.add(guest);

  const groups = random.shuffle(movableMembers.map((members) => members.filter(isWaiting)));
  const awkward = groups.filter((members) => members.some(isAwkward));
  const largestFirst = groups.slice(0, groups.length >> random.below(3)).sort((a, b) => b.length - a.length);
  for (const members of [...awkward, ...largestFirst, ...groups])
    if (members.length <= excess()) for (const guest of members) leftOut.add(guest);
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

/** Deals a group among its held relatives' tables and as few new parts as its feuds and its size allow. */
function cutAroundObstacles(venue: Venue, group: number, going: readonly number[], random: Random): Party[] {
  const { rivals, groupOf, home } = venue.model;
  const parts: Part[] = [...(venue.anchors[group] ?? [])]
    .filter(([table]) => venue.room[table] > 0)
    .map(([anchor, held]) => ({ anchor, room: venue.room[anchor], held, guests: [] }));
  const accepts = (part: Part, guest: number): boolean =>
    part.guests.length < part.room &&
    (part.anchor === NONE || mayJoin(venue, guest, part.anchor)) &&
    !rivals[guest].some((rival) => part.guests.includes(rival));
  const sizeOf = (part: Part): number => part.held + part.guests.length;
  const isFeuding = (guest: number): boolean => rivals[guest].some((rival) => groupOf[rival] === group);
  const isHomeOf = (part: Part, guest: number): boolean =>
    home[guest] !== venue.model.nowhere &&
    (part.anchor === home[guest] || part.guests.some((other) => home[other] === home[guest]));

  const order = random.shuffle([...going]);
  for (const guest of [...order.filter(isFeuding), ...order.filter((one) => !isFeuding(one))]) {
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
