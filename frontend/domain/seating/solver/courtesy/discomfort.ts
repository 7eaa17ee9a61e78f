import { groupBy } from '../../../event/lookup';
import { foldText } from '../../../guests/names';
import { filled, sum } from '../lists';
import { NONE } from '../model';
import { Nearness } from '../nearness';
import type { Plan } from '../plan';

// What a host minds among plans of one score, the worst first.
const CHILD_WITHOUT_ADULT = 5000;
const NAME_SPLIT = 1000;
const FRIENDS_SPLIT = 150;
/** For each pair of namesakes or friends at one table: it rewards the steps toward ending a split. */
const PAIR_TOGETHER = -8;
const PER_CENTIMETRE_BETWEEN_PARTS = 0.2;
/** Times the empty seats squared over the seats, which is least when few tables are evenly filled. */
const EMPTY_SEATS = 20;
const RIVAL_NEXT_TABLE = 2;
/** By place in the list of tables, so that those not needed are the last ones. */
const LATE_TABLE = 0.001;

/** Rates what the score does not see. Lower is better. */
export class Discomfort {
  readonly nearness: Nearness;
  /** The members of each group whose keep-together is off. */
  readonly circles: number[][];
  readonly circleOf: number[];
  private readonly names: (string | undefined)[] = [];

  constructor(private readonly plan: Plan) {
    const { guests, tables, members, groupOf } = plan.model;
    this.nearness = new Nearness(tables);
    const singles = members.filter((group) => group.length === 1).flat();
    const circles = groupBy(singles, (guest) => guests[guest].groupId);
    this.circles = [...circles.values()].filter((circle) => circle.length > 1);
    this.circleOf = filled(groupOf.length, NONE);
    this.circles.forEach((circle, index) => circle.forEach((guest) => (this.circleOf[guest] = index)));
  }

  lastName(guest: number): string {
    return (this.names[guest] ??= foldText(this.plan.model.guests[guest].lastName ?? ''));
  }

  isChild(guest: number): boolean {
    return this.plan.model.guests[guest].meal === 'kids';
  }

  ofTable(table: number, free: number = this.plan.free[table]): number {
    const { seats } = this.plan.model.tables[table];
    return free === seats ? 0 : (EMPTY_SEATS * free * free) / seats + LATE_TABLE * table;
  }

  /** Everything but the tables' own share that moving these guests could change. */
  ofGuests(guests: readonly number[]): number {
    const { groupOf } = this.plan.model;
    const groups: number[] = [];
    const circles: number[] = [];
    let total = 0;
    for (const guest of guests) {
      const circle = this.circleOf[guest];
      total += RIVAL_NEXT_TABLE * this.rivalsNear(guest);
      if (circle !== NONE && !circles.includes(circle)) circles.push(circle);
      if (!groups.includes(groupOf[guest])) groups.push(groupOf[guest]);
    }
    for (const group of groups) total += this.ofGroup(group);
    for (const circle of circles) total += this.ofSpread(this.circles[circle], FRIENDS_SPLIT);
    this.plan.effort.spent += 10 + 8 * guests.length;
    return total;
  }

  rivalsNear(guest: number): number {
    const { tableOf, model, effort } = this.plan;
    const rivals = model.rivals[guest];
    if (tableOf[guest] === model.nowhere) return 0;
    let count = 0;
    for (let index = 0; index < rivals.length; index++) {
      const table = tableOf[rivals[index]];
      if (table !== model.nowhere && this.nearness.areNeighbours(table, tableOf[guest])) count++;
    }
    effort.spent += 5 * rivals.length;
    return count;
  }

  /** The seated guests by table. */
  partsOf(guests: readonly number[]): Map<number, number[]> {
    const { tableOf, model, effort } = this.plan;
    effort.spent += 10 + 5 * guests.length;
    return groupBy(guests, (guest) => (tableOf[guest] === model.nowhere ? null : tableOf[guest]));
  }

  isTogether(group: number): boolean {
    const { tableOf, model } = this.plan;
    const members = model.members[group];
    return members.every((guest) => tableOf[guest] === tableOf[members[0]]);
  }

  private ofGroup(group: number): number {
    if (this.isTogether(group)) return 0;
    const members = this.plan.model.members[group];
    const parts = this.partsOf(members);
    let total = PER_CENTIMETRE_BETWEEN_PARTS * this.span([...parts.keys()]);
    for (const part of parts.values())
      if (part.every((guest) => this.isChild(guest))) total += CHILD_WITHOUT_ADULT * part.length;
    for (const namesakes of groupBy(members, (guest) => this.lastName(guest) || null).values())
      total += this.ofSpread(namesakes, NAME_SPLIT);
    this.plan.effort.spent += 30 + 8 * members.length;
    return total;
  }

  private ofSpread(guests: readonly number[], perSplit: number): number {
    const sizes = [...this.partsOf(guests).values()].map((part) => part.length);
    const pairs = sum(sizes.map((size) => (size * (size - 1)) / 2));
    return perSplit * Math.max(0, sizes.length - 1) + PAIR_TOGETHER * pairs;
  }

  /** The length of the shortest tree that joins the tables, by Prim's method. */
  private span(tables: number[]): number {
    const gaps = filled(tables.length, Infinity);
    let total = 0;
    for (let joined = tables.pop(); joined !== undefined && tables.length > 0;) {
      let next = 0;
      for (let index = 0; index < tables.length; index++) {
        gaps[index] = Math.min(gaps[index], this.nearness.between(joined, tables[index]));
        if (gaps[index] < gaps[next]) next = index;
      }
      this.plan.effort.spent += 8 * tables.length;
      total += gaps.splice(next, 1)[0];
      [joined] = tables.splice(next, 1);
    }
    return total;
  }
}
