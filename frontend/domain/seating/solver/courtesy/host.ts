import { groupBy } from '../../../event/lookup';
import { seatAtBestTables } from '../construction';
import { sum } from '../lists';
import { NONE } from '../model';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { compareTallies } from '../score';
import { Discomfort } from './discomfort';

const SMALLEST_GAIN = 1e-6;

/** Tries changes to a plan, and keeps those that ease its discomfort and leave its score no worse. */
export class Host {
  readonly discomfort: Discomfort;
  /** How many changes have been kept. */
  changes = 0;
  /** The discomfort of each table as it stands. */
  private readonly rated: number[];

  constructor(
    readonly plan: Plan,
    readonly random: Random,
  ) {
    this.discomfort = new Discomfort(plan);
    this.rated = plan.model.isOpen.map((isOpen, table) => (isOpen ? this.discomfort.ofTable(table) : 0));
  }

  /** Whether the guest can change table without it counting as one more move. */
  isLoose = (guest: number): boolean => {
    const { heldAt, home } = this.plan.model;
    return heldAt[guest] === NONE && home[guest] !== this.plan.tableOf[guest];
  };

  /** The groups at a table that are free to leave it. */
  partiesAt(table: number): number[][] {
    const { sitting, model, effort } = this.plan;
    effort.spent += 10 + 7 * sitting[table].length;
    const parties = groupBy(sitting[table], (guest) => model.groupOf[guest]);
    return [...parties.values()].filter((party) => party.every(this.isLoose));
  }

  tablesInUse(): number[] {
    const { free, model, effort } = this.plan;
    effort.spent += 3 * model.openTables.length;
    return model.openTables.filter((table) => free[table] < model.tables[table].seats);
  }

  /**
   * Lifts the guests, lets `reseat` place them again, and keeps the result unless it fails or adds more
   * than `allowance` to the discomfort. Less scatter is worth any discomfort.
   */
  attempt(guests: readonly number[], reseat: () => boolean, allowance = -SMALLEST_GAIN): boolean {
    const { plan, discomfort } = this;
    const { nowhere } = plan.model;
    const tally = plan.tally();
    const from = guests.map((guest) => plan.tableOf[guest]);
    const placesBefore = discomfort.ofPlaces(guests);
    plan.begin();
    plan.moveAll(guests, nowhere);
    plan.effort.spent += 60 + 4 * guests.length;
    if (reseat() && compareTallies(plan, tally) <= 0) {
      const touched = new Set([...from, ...guests.map((guest) => plan.tableOf[guest])]);
      const tables = [...touched].filter((table) => table !== nowhere);
      const ratings = tables.map((table) => discomfort.ofTable(table));
      const change =
        discomfort.ofPlaces(guests) -
        placesBefore +
        sum(ratings) -
        sum(tables.map((table) => this.rated[table]));
      if (change <= allowance || plan.scatter < tally.scatter) {
        tables.forEach((table, index) => (this.rated[table] = ratings[index]));
        plan.commit();
        this.changes++;
        return true;
      }
    }
    plan.rollBack();
    return false;
  }

  /** Seats lifted guests at one table, or leaves them nowhere, and says whether all were admitted. */
  seatAll(guests: readonly number[], table: number): boolean {
    const { plan } = this;
    if (table === plan.model.nowhere) return true;
    return guests.every((guest) => plan.admits(guest, table) && (plan.move(guest, table), true));
  }

  /** Seats lifted parties wherever they fit best among the tables. */
  disperse(parties: readonly number[][], tables: readonly number[]): boolean {
    const { plan } = this;
    return [...parties]
      .sort((a, b) => b.length - a.length)
      .every((party) => {
        seatAtBestTables(plan, party, tables, this.random, 0);
        return party.every((guest) => plan.tableOf[guest] !== plan.model.nowhere);
      });
  }

  /** `going` and `coming` change places; `coming` may be nobody. */
  exchange(going: readonly number[], to: number, coming: readonly number[], allowance?: number): boolean {
    const from = this.plan.tableOf[going[0]];
    return this.attempt(
      [...going, ...coming],
      () => this.seatAll(going, to) && this.seatAll(coming, from),
      allowance,
    );
  }

  /**
   * Sends guests to a table. If it lacks room, some of the parties there make way: to the seats that the
   * guests leave where the sizes match, and otherwise to any table.
   */
  send(
    guests: readonly number[],
    to: number,
    mayLeave: number[][] = this.partiesAt(to),
    allowance?: number,
  ): boolean {
    const { free, tableOf, model } = this.plan;
    const going = guests.filter((guest) => tableOf[guest] !== to);
    if (going.length === 0 || going.length > model.tables[to].seats) return false;
    const from = tableOf[going[0]];
    const short = going.length - free[to];
    const candidates = this.random.shuffle(mayLeave.filter((party) => !guests.includes(party[0])));
    if (going.every((guest) => tableOf[guest] === from)) {
      const match = this.subsetOfSize(candidates, short, going.length + free[from]);
      if (match) return this.exchange(going, to, match.flat(), allowance);
    }
    const leaving =
      this.subsetOfSize(candidates, short, short) ?? this.subsetOfSize(candidates, short, Infinity);
    if (!leaving) return false;
    const reseat = (): boolean =>
      this.seatAll(going, to) &&
      this.disperse(
        leaving,
        model.openTables.filter((table) => table !== to),
      );
    return this.attempt([...going, ...leaving.flat()], reseat, allowance);
  }

  /** The first parties found that come to between `least` and `most` guests. */
  private subsetOfSize(parties: readonly number[][], least: number, most: number): number[][] | null {
    if (least <= 0) return [];
    const bySize: (number[][] | undefined)[] = [[]];
    for (const party of parties) {
      this.plan.effort.spent += 5 + 3 * least;
      for (let size = least - 1; size >= 0; size--) {
        const smaller = bySize[size];
        const total = size + party.length;
        if (!smaller || total > most || bySize[total]) continue;
        if (total >= least) return [...smaller, party];
        bySize[total] = [...smaller, party];
      }
    }
    return null;
  }
}
