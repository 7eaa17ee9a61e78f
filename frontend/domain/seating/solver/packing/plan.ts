import type { Work } from '../../../work';
import type { Effort } from '../effort';
import { emptyLists, filled } from '../lists';
import { type Model, NONE } from './model';
import type { PackingScore } from './score';

const STEPS_PER_MOVE = 14;

/** Who sits at which table, with the score kept up to date move by move. Chairs are settled later. */
export class Plan implements PackingScore {
  evicted = 0;
  broken = 0;
  confirmedOut = 0;
  unseated = 0;
  harm = 0;
  moves = 0;

  readonly tableOf: number[];
  /** Empty seats at each table; negative when it is overfull. */
  readonly free: number[];
  /** The movable guests at each table. */
  readonly sitting: number[][];
  /** How many tables each group is spread over. */
  private readonly parts: number[];
  /** The width of a row in the two grids below: the tables, and nowhere. */
  readonly columns: number;
  /** At `guest * columns + table`: how many separated from the guest sit there, and 1 if it is not for them. */
  readonly barsAt: Uint16Array;
  /** At `group * columns + table`: how many of the group sit there. */
  readonly membersAt: Uint16Array;

  private readonly alone: number[];
  /** By group: its confirmed members with no seat, and its pending members with and without one. */
  private readonly confirmedWaiting: number[];
  private readonly pendingSeated: number[];
  private readonly pendingWaiting: number[];
  private readonly harms: number[];
  private readonly newcomers: number[];
  /** Pairs of a guest and the table they left, since `begin`. */
  private journal: number[] | null = null;

  private constructor(
    readonly model: Model,
    readonly effort: Effort,
  ) {
    const { tables, members, nowhere, confirmed, home, groupOf, barredFrom } = model;
    this.columns = nowhere + 1;
    this.tableOf = filled(home.length, nowhere);
    this.free = tables.map((table) => table.seats);
    this.sitting = emptyLists(nowhere);
    this.newcomers = filled(nowhere, 0);
    this.parts = filled(members.length, 0);
    this.alone = filled(members.length, 0);
    this.barsAt = new Uint16Array(home.length * this.columns);
    this.membersAt = new Uint16Array(members.length * this.columns);
    this.confirmedWaiting = filled(members.length, 0);
    this.pendingSeated = filled(members.length, 0);
    this.pendingWaiting = filled(members.length, 0);
    this.harms = filled(members.length, 0);
    this.unseated = home.length;
    for (let guest = 0; guest < home.length; guest++) {
      if (home[guest] !== nowhere) this.evicted++;
      if (confirmed[guest]) this.confirmedOut++;
      (confirmed[guest] ? this.confirmedWaiting : this.pendingWaiting)[groupOf[guest]]++;
      const barred = barredFrom[guest];
      for (let index = 0; index < barred.length; index++)
        this.barsAt[guest * this.columns + barred[index]] = 1;
    }
  }

  /** A plan in which only the held guests are seated. */
  static *ofHeldGuests(model: Model, effort: Effort): Work<Plan> {
    const plan = new Plan(model, effort);
    yield* plan.adopt(model.heldAt.map((table) => (table === NONE ? model.nowhere : table)));
    return plan;
  }

  score(): PackingScore {
    const { evicted, broken, confirmedOut, unseated, harm, moves } = this;
    return { evicted, broken, confirmedOut, unseated, harm, moves };
  }

  harmOf(group: number): number {
    return this.harms[group];
  }

  /** Whether the guest can join the table without breaking a rule. */
  admits(guest: number, table: number): boolean {
    return (
      this.model.isOpen[table] && this.free[table] > 0 && this.barsAt[guest * this.columns + table] === 0
    );
  }

  /** Puts back at their own tables those of the guests who are unseated and can go. */
  sendHome(guests: readonly number[]): void {
    const { home, nowhere } = this.model;
    for (const guest of guests)
      if (this.tableOf[guest] === nowhere && this.canGoHome(guest)) this.move(guest, home[guest]);
  }

  /** Whether going back breaks no rule but those that the planner broke. */
  private canGoHome(guest: number): boolean {
    const { home, separated, heldAt, nowhere } = this.model;
    const table = home[guest];
    if (table === nowhere || (this.free[table] <= 0 && this.newcomers[table] > 0)) return false;
    return (
      this.barsAt[guest * this.columns + table] === 0 ||
      separated[guest].every(
        (other) => this.tableOf[other] !== table || home[other] === table || heldAt[other] !== NONE,
      )
    );
  }

  /** Moves a guest to a table or to nowhere. The caller checks that the move is allowed. */
  move(guest: number, to: number): void {
    const from = this.tableOf[guest];
    if (from === to) return;
    const { model, columns, barsAt } = this;
    const { nowhere } = model;
    const home = model.home[guest];
    const isConfirmed = model.confirmed[guest];
    const separated = model.separated[guest];
    this.tableOf[guest] = to;
    if (this.journal !== null) this.journal.push(guest, from);
    this.effort.spent += STEPS_PER_MOVE + 2 * separated.length;

    if (from === nowhere || to === nowhere) {
      const change = to === nowhere ? 1 : -1;
      this.unseated += change;
      const own = model.groupOf[guest];
      if (isConfirmed) {
        this.confirmedOut += change;
        this.confirmedWaiting[own] += change;
      } else {
        this.pendingWaiting[own] += change;
        this.pendingSeated[own] -= change;
      }
      if (home !== nowhere) this.evicted += change;
    }
    if (from !== nowhere) {
      const sitting = this.sitting[from];
      sitting[sitting.indexOf(guest)] = sitting[sitting.length - 1];
      sitting.pop();
      if (this.free[from]++ < 0) this.broken--;
      if (from !== home) this.newcomers[from]--;
      if (from !== home && home !== nowhere) this.moves--;
      this.broken -= barsAt[guest * columns + from];
      for (let index = 0; index < separated.length; index++) barsAt[separated[index] * columns + from]--;
    }
    if (to !== nowhere) {
      if (model.heldAt[guest] === NONE) this.sitting[to].push(guest);
      if (--this.free[to] < 0) this.broken++;
      if (to !== home) this.newcomers[to]++;
      if (to !== home && home !== nowhere) this.moves++;
      this.broken += barsAt[guest * columns + to];
      for (let index = 0; index < separated.length; index++) barsAt[separated[index] * columns + to]++;
    }

    const group = model.groupOf[guest];
    let parts = this.parts[group];
    let alone = this.alone[group];
    if (from !== nowhere) {
      const left = --this.membersAt[group * columns + from];
      if (left === 0) parts--;
      if (left < 2) alone += left === 0 ? -1 : 1;
    }
    if (to !== nowhere) {
      const found = this.membersAt[group * columns + to]++;
      if (found === 0) parts++;
      if (found < 2) alone += found === 0 ? 1 : -1;
    }
    this.parts[group] = parts;
    this.alone[group] = alone;
    const waiting =
      this.confirmedWaiting[group] + (this.pendingSeated[group] > 0 ? this.pendingWaiting[group] : 0);
    if (waiting > 0) parts++;
    if (waiting === 1) alone++;
    const harm = parts > 1 ? parts - 1 + alone : 0;
    this.harm += harm - this.harms[group];
    this.harms[group] = harm;
  }

  moveAll(guests: readonly number[], to: number): void {
    for (let index = 0; index < guests.length; index++) this.move(guests[index], to);
  }

  /** Puts everyone where `tableOf` says. */
  *adopt(tableOf: readonly number[]): Work {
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
