import type { Work } from '../../../work';
import type { Plan } from './plan';
import type { Random } from '../random';

/** A vast group is seated in batches, to keep each slice of work short. */
const MOST_AT_ONCE = 60;

/**
 * The first plan, by five steps: locks stay (1) and only tables in scope are used (5), both of which the
 * model has seen to; groups go largest first to the table that they fit best (2), then single guests,
 * clear of separations (3); and a group that fits at no one table is split (4). Guests begin at their
 * own tables or, as far as the rules allow, at those in `start`.
 */
export function* construct(plan: Plan, random: Random, start?: readonly number[]): Work {
  const { effort, model } = plan;
  const { movable, movableMembers, openTables, home, confirmed, wished, circleOf, nowhere } = model;
  const isWaiting = (guest: number): boolean => plan.tableOf[guest] === nowhere;
  const isDue = (guest: number): boolean => isWaiting(guest) && (confirmed[guest] || home[guest] !== nowhere);
  if (start) {
    plan.sendHome(movable.filter((guest) => start[guest] === home[guest]));
    for (const hasTurn of [isDue, isWaiting]) {
      yield effort.pause();
      for (const guest of movable)
        if (hasTurn(guest) && plan.admits(guest, start[guest])) plan.move(guest, start[guest]);
    }
  }
  for (const members of movableMembers) {
    plan.sendHome(members);
    if (effort.sliceIsOver) yield effort.pause();
  }

  const seats = openTables.reduce((total, table) => total + Math.max(0, plan.free[table]), 0);
  // When seats are short, pending guests wait until the others have theirs.
  const turns = movable.filter(isWaiting).length > seats ? [isDue, isWaiting] : [isWaiting];
  for (const hasTurn of turns) {
    const parties = movableMembers.map((group) => group.filter(hasTurn)).filter((party) => party.length > 0);
    yield effort.pause();
    // Those with the fewest tables to their liking choose first, and a circle's parties come in a row.
    const choices = ([guest]: number[]): number => wished[guest]?.size ?? nowhere + 1;
    for (const party of random
      .shuffle(parties)
      .sort((a, b) => choices(a) - choices(b) || circleOf[a[0]] - circleOf[b[0]] || b.length - a.length)) {
      const liked = [...(wished[party[0]]?.keys() ?? [])].filter(
        (table) => model.isOpen[table] && plan.free[table] >= party.length && plan.admits(party[0], table),
      );
      effort.spent += 30 + 4 * liked.length;
      for (let first = 0; first < party.length; first += MOST_AT_ONCE) {
        const batch = party.slice(first, first + MOST_AT_ONCE);
        seatAtBestTables(plan, batch, liked.length > 0 ? liked : openTables, random, 0);
        if (liked.length > 0 && batch.some(isWaiting))
          seatAtBestTables(plan, batch.filter(isWaiting), openTables, random, 0);
        if (effort.sliceIsOver) yield effort.pause();
      }
    }
  }
}

// What makes a table appeal to a party.
const PER_GUEST_SEATED = 1000;
const WITH_OWN_GROUP = 2500;
const LEAVING_ONE_ALONE = 1500;
const PER_GUEST_AT_HOME = 100;
const EXACT_FIT = 40;
const PER_SPARE_SEAT = 4;

/**
 * Seats unseated members of one group, at one of the tables if they fit and otherwise in as few parts as
 * it can. Whoever fits nowhere stays unseated. `noise` blurs the choice between tables.
 */
export function seatAtBestTables(
  plan: Plan,
  party: readonly number[],
  tables: readonly number[],
  random: Random,
  noise: number,
): void {
  const { free, barsAt, membersAt, columns, model } = plan;
  const { home, groupOf } = model;
  const groupRow = groupOf[party[0]] * columns;
  let waiting = party;
  while (waiting.length > 0) {
    const size = waiting.length;
    let best = -1;
    let bestAppeal = -PER_GUEST_SEATED * 1000;
    let bestCount = 0;
    let steps = 10 + tables.length;
    for (let index = 0; index < tables.length; index++) {
      const table = tables[index];
      const room = free[table];
      if (room <= 0) continue;
      const relatives = membersAt[groupRow + table];
      if (room < bestCount && relatives === 0) continue;
      let count = 0;
      let atHome = 0;
      for (let member = 0; member < size; member++) {
        const guest = waiting[member];
        if (barsAt[guest * columns + table] > 0) continue;
        count++;
        if (home[guest] === table) atHome++;
      }
      steps += 3 + 2 * size;
      if (count === 0) continue;
      if (count > room) count = room;
      // Leaving two behind does less harm than leaving one.
      if (count > 2 && count === size - 1) count--;
      let appeal = count * PER_GUEST_SEATED + atHome * PER_GUEST_AT_HOME - (room - count) * PER_SPARE_SEAT;
      if (room === count) appeal += EXACT_FIT;
      if (relatives > 0) appeal += WITH_OWN_GROUP;
      else if (count < size && (count === 1 || count === size - 1)) appeal -= LEAVING_ONE_ALONE;
      if (noise > 0) appeal += random.below(noise);
      if (appeal <= bestAppeal) continue;
      best = table;
      bestAppeal = appeal;
      bestCount = count;
    }
    plan.effort.spent += steps;
    if (best < 0) return;
    waiting = seatSome(plan, waiting, best, bestCount);
  }
}

/** Seats up to `count` guests at a table, those who sat there before first, and returns the others. */
function seatSome(plan: Plan, guests: readonly number[], table: number, count: number): number[] {
  const { home } = plan.model;
  const others: number[] = [];
  let left = count;
  for (let index = 0; index < guests.length && left > 0; index++) {
    if (home[guests[index]] !== table || !plan.admits(guests[index], table)) continue;
    plan.move(guests[index], table);
    left--;
  }
  for (let index = 0; index < guests.length; index++) {
    const guest = guests[index];
    if (plan.tableOf[guest] === table) continue;
    if (left > 0 && plan.admits(guest, table)) {
      plan.move(guest, table);
      left--;
    } else others.push(guest);
  }
  plan.effort.spent += 6 * guests.length;
  return others;
}
