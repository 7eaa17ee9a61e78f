import type { Work } from '../../../../work';
import { emptyLists, filled, remove } from '../../lists';
import { NONE } from '../model';
import type { Party, Venue } from '../parties';
import type { Random } from '../../random';

/** The table of a party that waits. The app's bundler makes each use of an import a call, hence the copy. */
const WAITING = NONE;
const BARRED = 1 << 28;
/** Weight for each guest whom an ejection would take from their home table. */
const PER_MOVE = 3;
/** A long table of single guests has millions of subsets, and the first few hundred are enough. */
const MOST_COVERS = 200;
/** A cover is a set of bits, so at a longer table only the first parties are asked to make way. */
const MOST_BITS = 30;
/** Gains are halved whenever the parties have pushed in this many times each, on average. */
const PUSHES_TO_FADE = 30;

/**
 * Seats whole parties by ejection chains. A waiting party takes the table where those who must make way
 * for it weigh least, and they wait in turn. A party gains weight each time that it has to push in, so the
 * hard ones end up seated and the easy ones do the moving. This suits tight packing and dense separations.
 */
export class EjectionSearch {
  /** Each party's table, or WAITING. */
  private readonly tableOf: number[];
  private readonly sizes: number[];
  private readonly weights: number[];
  private readonly gained: number[];
  private pushes = 0;
  private readonly separated: number[][] = [];
  private readonly barred: number[][] = [];
  private readonly free: number[];
  private readonly sitting: number[][];
  private readonly waiting: number[] = [];
  /** What it costs to leave each party waiting, and the sum over those that are. */
  private readonly stakes: number[];
  private atStake = 0;

  // Scratch space for one step: by table, the weight and the seats of the parties separated from it.
  private readonly separatedWeight: number[];
  private readonly separatedSeats: number[];
  private readonly isSeparated: number[];
  private stamp = 0;
  private coverWeight = 0;
  private cover = 0;
  private coversTried = 0;

  constructor(
    private readonly venue: Venue,
    private readonly parties: readonly Party[],
    private readonly random: Random,
  ) {
    this.tableOf = filled(parties.length, WAITING);
    this.sizes = parties.map((party) => party.guests.length);
    this.weights = [...this.sizes];
    this.gained = filled(parties.length, 0);
    const { home, confirmed, nowhere } = venue.model;
    const stakeOf = (guest: number): number =>
      home[guest] !== nowhere ? 10_000 : confirmed[guest] ? 100 : 1;
    this.stakes = parties.map(({ guests }) => guests.reduce((total, guest) => total + stakeOf(guest), 0));
    this.free = [...venue.room];
    this.sitting = emptyLists(venue.room.length);
    this.separatedWeight = filled(venue.room.length, 0);
    this.separatedSeats = filled(venue.room.length, 0);
    this.isSeparated = filled(parties.length, 0);
  }

  /** Seats each party at its suggested table if it can sit there, and has the others wait. */
  *start(suggested: readonly number[]): Work {
    const { model, effort } = this.venue;
    const partyOf = filled(model.home.length, NONE);
    this.parties.forEach((party, index) => party.guests.forEach((guest) => (partyOf[guest] = index)));
    for (let party = 0; party < this.parties.length; party++) {
      const table = suggested[party];
      const separated: number[] = [];
      const barred: number[] = [];
      let isWelcome = table !== NONE && this.free[table] >= this.sizes[party];
      this.stamp++;
      for (const guest of this.parties[party].guests) {
        if (this.venue.barred[guest].length > 0) barred.push(...this.venue.barred[guest]);
        const others = model.separated[guest];
        for (let index = 0; index < others.length; index++) {
          const other = partyOf[others[index]];
          if (other === NONE || this.isSeparated[other] === this.stamp) continue;
          this.isSeparated[other] = this.stamp;
          separated.push(other);
          if (this.tableOf[other] === table) isWelcome = false;
        }
        effort.spent += 15 + 3 * others.length;
      }
      this.separated.push(separated);
      this.barred.push(barred);
      if (isWelcome && !barred.includes(table)) this.seat(party, table);
      else this.wait(party);
      if (effort.sliceIsOver) yield effort.pause();
    }
  }

  /**
   * Searches until nobody waits, `patience` steps pass without progress or the effort reaches `limit`.
   * Returns the tables that left least at stake.
   */
  *run(patience: number, limit: number): Work<number[]> {
    const { effort } = this.venue;
    let best = this.tableOf.slice();
    let least = this.atStake;
    let end = Math.min(limit, effort.spent + patience);
    while (this.waiting.length > 0 && effort.spent < end) {
      this.pushIn(this.random.pick(this.waiting));
      if (this.atStake < least) {
        least = this.atStake;
        best = this.tableOf.slice();
        end = Math.min(limit, effort.spent + patience);
      }
      if (effort.sliceIsOver) yield effort.pause();
    }
    return best;
  }

  private seat(party: number, table: number): void {
    this.tableOf[party] = table;
    this.free[table] -= this.sizes[party];
    this.sitting[table].push(party);
    if (table === this.parties[party].home) this.weights[party] += PER_MOVE * this.parties[party].atHome;
  }

  private wait(party: number): void {
    this.waiting.push(party);
    this.atStake += this.stakes[party];
  }

  private eject(party: number): void {
    const table = this.tableOf[party];
    this.tableOf[party] = WAITING;
    this.free[table] += this.sizes[party];
    remove(this.sitting[table], party);
    if (table === this.parties[party].home) this.weights[party] -= PER_MOVE * this.parties[party].atHome;
    this.wait(party);
  }

  private pushIn(party: number): void {
    const { tableOf, weights, sizes, free, separatedWeight, separatedSeats, isSeparated } = this;
    const { room, model } = this.venue;
    const { anchor, home, atHome } = this.parties[party];
    const separated = this.separated[party];
    const size = sizes[party];
    const stamp = ++this.stamp;
    separatedWeight.fill(0);
    separatedSeats.fill(0);
    for (let index = 0; index < separated.length; index++) {
      const other = separated[index];
      const table = tableOf[other];
      if (table === WAITING) continue;
      isSeparated[other] = stamp;
      separatedWeight[table] += weights[other];
      separatedSeats[table] += sizes[other];
    }
    const barred = this.barred[party];
    for (let index = 0; index < barred.length; index++) separatedWeight[barred[index]] = BARRED;
    const homeBonus = PER_MOVE * atHome;

    const tables = anchor === NONE ? model.openTables : [anchor];
    let best = NONE;
    let bestCost = BARRED / 2;
    let bestCover = 0;
    let index = this.random.below(tables.length);
    for (let tried = 0; tried < tables.length; tried++) {
      if (++index === tables.length) index = 0;
      const table = tables[index];
      let cost = table === home ? separatedWeight[table] - homeBonus : separatedWeight[table];
      if (cost >= bestCost) continue;
      const short = size - free[table] - separatedSeats[table];
      this.cover = 0;
      if (short > 0) {
        if (cost + short >= bestCost || room[table] < size) continue;
        this.coverWeight = bestCost - cost;
        this.coversTried = 0;
        this.findCover(this.sitting[table], 0, short, 0, 0);
        if (this.cover === 0) continue;
        cost += this.coverWeight;
      }
      best = table;
      bestCost = cost;
      bestCover = this.cover;
    }
    this.venue.effort.spent += 60 + 2 * (separated.length + tables.length);

    remove(this.waiting, party);
    // With no table at all, the party is given up on, and still counts as waiting.
    if (best === NONE) return;
    this.atStake -= this.stakes[party];
    const sitting = this.sitting[best];
    for (let place = sitting.length - 1; place >= 0; place--)
      if ((place < MOST_BITS && bestCover & (1 << place)) || isSeparated[sitting[place]] === stamp)
        this.eject(sitting[place]);
    this.seat(party, best);
    if (bestCost > 0) this.gainWeight(party);
  }

  /** Old gains fade, or every party would end up heavy and a new gain would tell nothing. */
  private gainWeight(party: number): void {
    const { weights, gained, sizes } = this;
    weights[party] += sizes[party];
    gained[party] += sizes[party];
    if (++this.pushes % (PUSHES_TO_FADE * sizes.length) > 0) return;
    for (let other = 0; other < sizes.length; other++) {
      const lost = gained[other] >> 1;
      gained[other] -= lost;
      weights[other] -= lost;
    }
  }

  /** Looks for the lightest parties, separated ones aside, that free `short` seats; `cover` gets their places as bits. */
  private findCover(sitting: number[], from: number, short: number, weight: number, places: number): void {
    const { weights, sizes } = this;
    const end = sitting.length < MOST_BITS ? sitting.length : MOST_BITS;
    this.venue.effort.spent += 4 + 2 * (end - from);
    for (let place = from; place < end; place++) {
      const party = sitting[place];
      const total = weight + weights[party];
      if (total >= this.coverWeight || this.isSeparated[party] === this.stamp) continue;
      const left = short - sizes[party];
      if (left <= 0) {
        this.coverWeight = total;
        this.cover = places | (1 << place);
      } else if (total + left < this.coverWeight && ++this.coversTried < MOST_COVERS) {
        this.findCover(sitting, place + 1, left, total, places | (1 << place));
      }
    }
  }
}
