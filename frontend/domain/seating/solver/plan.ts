import type { Effort } from './effort';
import { emptyLists, filled } from './lists';
import { type Model, NONE } from './model';
import type { Tally } from './score';
import type { Sliced } from './types';

const STEPS_PER_MOVE = 14;

/** Who sits at which table, with the score kept up to date move by move. Chairs are settled later. */
export class Plan implements Tally {
  evicted = 0;
  faults = 0;
  confirmedOut = 0;
  unseated = 0;
  harm = 0;
  moves = 0;
  scatter = 0;

  readonly tableOf: number[];
  /** Empty seats at each table; negative when it is overfull. */
  readonly free: number[];
  /** The movable guests at each table. */
  readonly sitting: number[][];
  /** How many tables each group is spread over, counting its unseated confirmed members as one. */
  readonly parts: number[];
  /** The width of a row in the two grids below: the tables, and nowhere. */
  readonly columns: number;
  /** At `guest * columns + table`: how many of the guest's rivals sit there. */
  readonly rivalsAt: Uint16Array;
  /** At `group * columns + table`: how many of the group sit there. */
  readonly membersAt: Uint16Array;

  private readonly alone: number[];
  private readonly newcomers: number[];
  /** Pairs of a guest and the table they left, since `begin`. */
  private journal: number[] | null = null;

  private constructor(
    readonly model: Model,
    readonly effort: Effort,
  ) {
    const { guests, tables, members, nowhere, confirmed, home, groupOf } = model;
    this.columns = nowhere + 1;
    this.tableOf = filled(guests.length, nowhere);
    this.free = tables.map((table) => table.seats);
    this.sitting = emptyLists(nowhere);
    this.newcomers = filled(nowhere, 0);
    this.parts = filled(members.length, 0);
    this.alone = filled(members.length, 0);
    this.rivalsAt = new Uint16Array(guests.length * this.columns);
    this.membersAt = new Uint16Array(members.length * this.columns);
    this.unseated = guests.length;
    for (let guest = 0; guest < guests.length; guest++) {
      if (home[guest] !== nowhere) this.evicted++;
      if (!confirmed[guest]) continue;
      const group = groupOf[guest];
      this.confirmedOut++;
      this.parts[group] = 1;
      this.alone[group] = ++this.membersAt[group * this.columns + nowhere] === 1 ? 1 : 0;
    }
  }

  /** A plan in which only the held guests are seated. */
  static *ofHeldGuests(model: Model, effort: Effort): Sliced<Plan> {
    const plan = new Plan(model, effort);
    yield* plan.adopt(model.heldAt.map((table) => (table === NONE ? model.nowhere : table)));
    return plan;
  }

  tally(): Tally {
    const { evicted, faults, confirmedOut, unseated, harm, moves, scatter } = this;
    return { evicted, faults, confirmedOut, unseated, harm, moves, scatter };
  }

  harmOf(group: number): number {
    return this.parts[group] > 1 ? this.parts[group] - 1 + this.alone[group] : 0;
  }

  /** Whether the guest can join the table without a fault. */
  admits(guest: number, table: number): boolean {
    return (
      this.model.isOpen[table] && this.free[table] > 0 && this.rivalsAt[guest * this.columns + table] === 0
    );
  }

  /** Puts back at their own tables those of the guests who are unseated and can go. */
  sendHome(guests: readonly number[]): void {
    const { home, nowhere } = this.model;
    for (const guest of guests)
      if (this.tableOf[guest] === nowhere && this.canGoHome(guest)) this.move(guest, home[guest]);
  }

  /** Whether going back makes no fault but those that the planner made. */
  private canGoHome(guest: number): boolean {
    const { home, rivals, heldAt, nowhere } = this.model;
    const table = home[guest];
    if (table === nowhere || (this.free[table] <= 0 && this.newcomers[table] > 0)) return false;
    return (
      this.rivalsAt[guest * this.columns + table] === 0 ||
      rivals[guest].every(
        (rival) => this.tableOf[rival] !== table || home[rival] === table || heldAt[rival] !== NONE,
      )
    );
  }

  /** Moves a guest to a table or to nowhere. The caller checks that the move is allowed. */
  move(guest: number, to: number): void {
    const from = this.tableOf[guest];
    if (from === to) return;
    const { model, columns, rivalsAt } = this;
    const { nowhere } = model;
    const home = model.home[guest];
    const isConfirmed = model.confirmed[guest];
    const rivals = model.rivals[guest];
    this.tableOf[guest] = to;
    if (this.journal !== null) this.journal.push(guest, from);
    this.effort.spent += STEPS_PER_MOVE + 2 * rivals.length;

    if (from === nowhere || to === nowhere) {
      const change = to === nowhere ? 1 : -1;
      this.unseated += change;
      if (isConfirmed) this.confirmedOut += change;
      if (home !== nowhere) this.evicted += change;
    }
    if (from !== nowhere) {
      const sitting = this.sitting[from];
      sitting[sitting.indexOf(guest)] = sitting[sitting.length - 1];
      sitting.pop();
      if (this.free[from]++ < 0) this.faults--;
      if (from !== home) this.newcomers[from]--;
      if (from !== home && home !== nowhere) this.moves--;
      this.faults -= rivalsAt[guest * columns + from];
      for (let index = 0; index < rivals.length; index++) rivalsAt[rivals[index] * columns + from]--;
    }
    if (to !== nowhere) {
      if (model.heldAt[guest] === NONE) this.sitting[to].push(guest);
      if (--this.free[to] < 0) this.faults++;
      if (to !== home) this.newcomers[to]++;
      if (to !== home && home !== nowhere) this.moves++;
      this.faults += rivalsAt[guest * columns + to];
      for (let index = 0; index < rivals.length; index++) rivalsAt[rivals[index] * columns + to]++;
    }

    const group = model.groupOf[guest];
    let parts = this.parts[group];
    let alone = this.alone[group];
    let harm = parts > 1 ? 1 - parts - alone : 0;
    if (from !== nowhere || isConfirmed) {
      const left = --this.membersAt[group * columns + from];
      if (left === 0) parts--;
      if (left < 2) alone += left === 0 ? -1 : 1;
    }
    if (to !== nowhere || isConfirmed) {
      const found = this.membersAt[group * columns + to]++;
      if (found === 0) parts++;
      if (found < 2) alone += found === 0 ? 1 : -1;
    }
    if (parts > 1) harm += parts - 1 + alone;
    if (model.isInformal[group]) this.scatter += harm;
    else this.harm += harm;
    this.parts[group] = parts;
    this.alone[group] = alone;
  }

  moveAll(guests: readonly number[], to: number): void {
    for (let index = 0; index < guests.length; index++) this.move(guests[index], to);
  }

  /** Puts everyone where `tableOf` says. */
  *adopt(tableOf: readonly number[]): Sliced {
    for (let guest = 0; guest < tableOf.length; guest++) {
      if (this.tableOf[guest] === tableOf[guest]) continue;
      this.move(guest, tableOf[guest]);
      if (this.effort.sliceIsOver) yield this.effort.pause();
    }
    this.effort.spent += tableOf.length;
  }

  /** Starts a trial, which `rollBack` takes back and `commit` keeps. */
  begin(): void {
    this.journal = [];
  }

  commit(): void {
    this.journal = null;
  }

  rollBack(): void {
    const journal = this.journal ?? [];
    this.journal = null;
    // Each guest goes straight to the first table that they left.
    const restored = new Set<number>();
    for (let index = 0; index < journal.length; index += 2) {
      if (restored.has(journal[index])) continue;
      restored.add(journal[index]);
      this.move(journal[index], journal[index + 1]);
    }
    this.effort.spent += 2 * journal.length;
  }
}
