import type { LowerBound } from '../bounds';
import { seatAtBestTables } from '../construction';
import { filled } from '../../lists';
import type { Plan } from '../plan';
import type { Random } from '../../random';
import { comparePackings, type PackingScore } from '../score';

const ROUNDS_PER_SURVEY = 25;
const MOST_TABLES = 9;
/** Bounds a round's work at a table that was crammed far past its seats. */
const MOST_AT_TABLE = 40;
const NOISES = [1, 30, 30, 150, 400, 4000];
/** One worse plan in this many is kept, if it is worse by a single point of harm or a few moves. */
const SETBACK_ODDS = 30;

/**
 * Ruin and recreate: lifts the guests of a few tables round someone who has a cost, and seats them again
 * with some noise. It knows nothing of an event's structure, so it can mend whatever the other parts miss.
 */
export class Rebuilder {
  private troubled: number[] = [];
  private unseated: number[] = [];
  /** More guests lack a seat, or break a rule, than the bound says must. */
  private needsRoom = false;
  private round = 0;
  /** The last round in which each group was lifted. */
  private readonly liftedIn: number[];

  constructor(
    private readonly plan: Plan,
    private readonly bound: LowerBound,
    private readonly random: Random,
  ) {
    this.liftedIn = filled(plan.model.members.length, 0);
  }

  /** One round, which is taken back if it makes the plan worse, bar a rare small setback from `best`. */
  tryOnce(best: PackingScore): void {
    const { plan, random } = this;
    if (this.round++ % ROUNDS_PER_SURVEY === 0) this.survey();
    const before = plan.score();
    const focus = random.pick(
      this.troubled.length > 0 && !random.oneIn(8) ? this.troubled : plan.model.movable,
    );
    const tables = this.chooseTables(focus);
    plan.begin();
    this.recreate(this.ruin(focus, tables), tables, before.unseated > 0 || before.broken > 0);
    if (comparePackings(plan, before) <= 0 || (random.oneIn(SETBACK_ODDS) && isNear(plan, best)))
      plan.commit();
    else plan.rollBack();
    plan.effort.spent += 150;
  }

  private survey(): void {
    const { plan, bound } = this;
    const { tableOf, free, barsAt, columns } = plan;
    const { movable, home, groupOf, nowhere } = plan.model;
    this.unseated = movable.filter((guest) => tableOf[guest] === nowhere);
    const needsSeats = plan.unseated > bound.score.unseated || plan.confirmedOut > bound.score.confirmedOut;
    const needsMending = plan.broken > bound.score.broken;
    this.needsRoom = needsSeats || needsMending;
    const needsRegrouping = plan.harm > bound.score.harm;
    this.troubled = movable.filter((guest) => {
      const table = tableOf[guest];
      if (needsRegrouping && plan.harmOf(groupOf[guest]) > bound.groupHarm[groupOf[guest]]) return true;
      if (table === nowhere) return needsSeats;
      if (needsMending && (free[table] < 0 || barsAt[guest * columns + table] > 0)) return true;
      return table !== home[guest] && (home[guest] !== nowhere || (!needsRegrouping && plan.moves > 0));
    });
    plan.effort.spent += 8 * movable.length;
  }

  /** The tables of the focus's group, those that moved guests came from, some with free seats, and any. */
  private chooseTables(focus: number): number[] {
    const { plan, random } = this;
    const { members, groupOf, home, openTables, isOpen, nowhere } = plan.model;
    const tables: number[] = [];
    const add = (table: number): void => {
      if (table !== nowhere && tables.length < MOST_TABLES && !tables.includes(table) && isOpen[table])
        tables.push(table);
    };
    add(plan.tableOf[focus]);
    for (const guest of members[groupOf[focus]].slice(0, MOST_AT_TABLE)) {
      add(plan.tableOf[guest]);
      add(home[guest]);
    }
    const roomy = openTables.filter((table) => plan.free[table] > 0);
    for (let count = random.below(4); count > 0 && roomy.length > 0; count--) add(random.pick(roomy));
    if (this.troubled.length > 0 && random.oneIn(2)) add(plan.tableOf[random.pick(this.troubled)]);
    for (let count = 1 + random.below(2); count > 0; count--) add(random.pick(openTables));
    if (plan.moves > 0 && random.oneIn(2))
      for (const table of tables)
        for (const guest of plan.sitting[table]) if (home[guest] !== table) add(home[guest]);
    plan.effort.spent += 100 + 3 * openTables.length;
    return tables;
  }

  /** Unseats all or some of the groups at the tables, and returns each one's unseated members. */
  private ruin(focus: number, tables: readonly number[]): number[][] {
    const { plan, random, liftedIn, round } = this;
    const { movableMembers, groupOf, nowhere } = plan.model;
    const parties: number[][] = [];
    const lift = (guest: number, spareOdds: number): void => {
      const group = groupOf[guest];
      if (liftedIn[group] === round) return;
      liftedIn[group] = round;
      if (spareOdds > 0 && random.oneIn(spareOdds)) return;
      const party = movableMembers[group].filter(
        (member) => plan.tableOf[member] === nowhere || tables.includes(plan.tableOf[member]),
      );
      plan.moveAll(party, nowhere);
      plan.effort.spent += 20 + 5 * movableMembers[group].length;
      if (party.length > 0) parties.push(party);
    };
    lift(focus, 0);
    const spareOdds = random.pick([0, 0, 2, 3]);
    for (const table of tables)
      for (const guest of plan.sitting[table].slice(0, MOST_AT_TABLE)) lift(guest, spareOdds);
    for (let count = Math.min(4, this.unseated.length); count > 0; count--)
      lift(random.pick(this.unseated), 0);
    return parties;
  }

  private recreate(lifted: number[][], tables: readonly number[], isCrowded: boolean): void {
    const { plan, random } = this;
    const { home, confirmed, nowhere } = plan.model;
    const noise = random.pick(NOISES);
    const blur = 1 + random.below(40);
    let parties = random.oneIn(4) ? this.breakUpOne(lifted) : lifted;
    // A seat or a mended rule is worth any number of splits, and single guests find them most easily.
    if (this.needsRoom && random.oneIn(3)) parties = parties.flat().map((guest) => [guest]);
    const inOrder = parties
      .map((guests) => ({ guests, rank: 4 * guests.length + random.below(blur) }))
      .sort((a, b) => b.rank - a.rank);

    if (random.oneIn(3)) for (const { guests } of inOrder) if (!random.oneIn(6)) this.returnIfWelcome(guests);

    // When someone may end with no seat, those who had one go first, then the confirmed.
    const turns: ((guest: number) => boolean)[] = [() => true];
    if (isCrowded) {
      if (!random.oneIn(3)) turns.unshift((guest) => home[guest] !== nowhere || confirmed[guest]);
      if (random.oneIn(2)) turns.unshift((guest) => home[guest] !== nowhere);
    }
    for (const hasTurn of turns) {
      // Parties that fit at one table go before those that must split to use what is left.
      for (const maySplit of random.oneIn(3) ? [true] : [false, true]) {
        for (const { guests } of inOrder) {
          const party = guests.filter((guest) => plan.tableOf[guest] === nowhere && hasTurn(guest));
          plan.effort.spent += 8 + 3 * guests.length;
          if (party.length === 0) continue;
          if (!maySplit && !tables.some((table) => plan.free[table] >= party.length)) continue;
          seatAtBestTables(plan, party, tables, random, noise);
          plan.sendHome(party);
        }
      }
    }
  }

  /** Best fit would hand a party's own seats to a larger one, so some rounds let most go home first. */
  private returnIfWelcome(party: readonly number[]): void {
    const { plan } = this;
    const { home, nowhere } = plan.model;
    const table = home[party[0]];
    if (table === nowhere || plan.free[table] < party.length) return;
    if (party.every((guest) => home[guest] === table && plan.admits(guest, table)))
      seatAtBestTables(plan, party, [table], this.random, 0);
  }

  /** Cuts one party in two at random, which reaches the splits that the greedy seating never makes. */
  private breakUpOne(parties: number[][]): number[][] {
    const party = this.random.pick(parties);
    if (party.length < 2) return parties;
    return [...parties, this.random.shuffle(party).splice(1 + this.random.below(party.length - 1))];
  }
}

function isNear(plan: PackingScore, best: PackingScore): boolean {
  const slack = best.moves > 0 ? { ...best, moves: best.moves + 2 } : { ...best, harm: best.harm + 1 };
  return comparePackings(plan, slack) <= 0;
}
