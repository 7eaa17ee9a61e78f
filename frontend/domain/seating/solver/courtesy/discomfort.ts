import { groupBy } from '../../../event/lookup';
import { foldText } from '../../../guests/names';
import { emptyLists, filled } from '../lists';
import { NONE } from '../model';
import { Nearness } from '../nearness';
import type { Plan } from '../plan';

// What a host minds among plans of one score, the worst first.
const CHILD_WITHOUT_ADULT = 5000;
const STRANGER_AT_HEAD_TABLE = 2000;
const PER_TABLE_OF_NAMESAKES = 1000;
/** For each pair of namesakes at one table: it rewards the steps toward ending a split. */
const PAIR_TOGETHER = -8;
const PER_CENTIMETRE_BETWEEN_PARTS = 0.2;
/** Times the empty seats squared over the seats, which is least when few tables are evenly filled. */
const EMPTY_SEATS = 20;
const RIVAL_NEXT_TABLE = 2;
/** By place in the list of tables, so that those not needed are the last ones. */
const LATE_TABLE = 0.001;

/** A group spread over more tables than this fills a whole side of the room, wherever they stand. */
export const MOST_PARTS_TO_JOIN = 16;

/** Rates what the score does not see. Lower is better. */
export class Discomfort {
  readonly nearness: Nearness;
  /** The people of one last name in a split group. */
  readonly circles: number[][] = [];
  readonly circleOf: number[];
  readonly isChild: boolean[];
  /** The groups that are not all in one place. */
  readonly splitGroups: number[] = [];
  private readonly held: number[][];

  constructor(private readonly plan: Plan) {
    const { guests, tables, members, heldAt, nowhere } = plan.model;
    this.nearness = new Nearness(tables);
    this.isChild = guests.map((guest) => guest.meal === 'kids');
    this.held = emptyLists(nowhere + 1);
    heldAt.forEach((table, guest) => table !== NONE && this.held[table].push(guest));
    this.circleOf = filled(guests.length, NONE);

    members.forEach((group, index) => {
      if (group.every((guest) => plan.tableOf[guest] === plan.tableOf[group[0]])) return;
      this.splitGroups.push(index);
      const spellings = groupBy(group, (guest) => guests[guest].lastName || null);
      const names = groupBy(spellings.keys(), foldText);
      for (const name of names.values())
        this.addCircle(
          name.flatMap((spelling) => spellings.get(spelling) ?? []),
          group.length,
        );
    });
    plan.effort.spent += 15 * guests.length;
  }

  /** A name that the whole group shares has nothing to say about how it is split. */
  private addCircle(guests: number[], groupSize: number): void {
    if (guests.length < 2 || guests.length === groupSize) return;
    for (const guest of guests) this.circleOf[guest] = this.circles.length;
    this.circles.push(guests);
  }

  ofEmptySeats(table: number, free: number): number {
    const { seats } = this.plan.model.tables[table];
    return free === seats ? 0 : (EMPTY_SEATS * free * free) / seats + LATE_TABLE * table;
  }

  /** A table's empty seats, its circles, its children, and newcomers if it is a head table. */
  ofTable(table: number): number {
    const { free, effort, model } = this.plan;
    const seated = this.plan.sitting[table].concat(this.held[table]);
    const circles: number[] = [];
    const counts: number[] = [];
    let total = this.ofEmptySeats(table, free[table]);
    if (model.isHead[table]) total += this.ofHeadTable(table, seated);
    for (let index = 0; index < seated.length; index++) {
      const guest = seated[index];
      if (this.isChild[guest] && this.isStranded(guest)) total += CHILD_WITHOUT_ADULT;
      const circle = this.circleOf[guest];
      if (circle === NONE) continue;
      const place = circles.indexOf(circle);
      if (place !== NONE) {
        total += PAIR_TOGETHER * counts[place]++;
        continue;
      }
      total += PER_TABLE_OF_NAMESAKES;
      circles.push(circle);
      counts.push(1);
    }
    effort.spent += 15 + 4 * seated.length;
    return total;
  }

  /** One that has no guests of its own counts once, or somebody would be left to sit there alone. */
  private ofHeadTable(table: number, seated: readonly number[]): number {
    const { home, heldAt } = this.plan.model;
    const strangers = seated.filter((guest) => home[guest] !== table && heldAt[guest] === NONE).length;
    return STRANGER_AT_HEAD_TABLE * (strangers < seated.length ? strangers : Math.min(1, strangers));
  }

  /** Whether a seated child of a group has no adult of it at their table. */
  isStranded(child: number): boolean {
    const { tableOf, sitting, model, effort } = this.plan;
    const { groupId } = model.guests[child];
    const isOwnAdult = (guest: number): boolean =>
      !this.isChild[guest] && model.guests[guest].groupId === groupId;
    effort.spent += 15;
    return (
      groupId !== null &&
      !sitting[tableOf[child]].some(isOwnAdult) &&
      !this.held[tableOf[child]].some(isOwnAdult)
    );
  }

  /** What depends on where these guests' tables stand: their rivals, and the other parts of their groups. */
  ofPlaces(guests: readonly number[]): number {
    const { parts, model } = this.plan;
    const groups: number[] = [];
    let total = 0;
    for (let index = 0; index < guests.length; index++) {
      const group = model.groupOf[guests[index]];
      total += RIVAL_NEXT_TABLE * this.rivalsNear(guests[index]);
      if (parts[group] < 2 || parts[group] > MOST_PARTS_TO_JOIN || groups.includes(group)) continue;
      groups.push(group);
      total += PER_CENTIMETRE_BETWEEN_PARTS * this.span([...this.partsOf(model.members[group]).keys()]);
    }
    this.plan.effort.spent += 10 + 6 * guests.length;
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
