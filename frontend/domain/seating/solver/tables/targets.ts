import { NONE } from '../../rules/facts';
import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Situation } from '../situation';
import { ONE_MOVE } from '../weights';
import type { Costs } from './costs';
import type { Evaluator } from './evaluator';
import type { Units } from './units';

/** The next tables are those within this many times the squared distance to the nearest. */
const NEXT_TABLES = 3;

/** Tables that are worth sending a unit to. Each method gives a table, or NONE. */
export class Targets {
  /** By unit, the table from which it is a cost to leave, or NONE. */
  readonly anchors: number[];
  private roomy: number[] = [];
  private readonly wished: (number[] | undefined)[] = [];
  private readonly next: (number[] | undefined)[] = [];

  constructor(
    private readonly situation: Situation,
    units: Units,
    private readonly costs: Costs,
    private readonly evaluator: Evaluator,
    private readonly random: Random,
    private readonly effort: Effort,
  ) {
    const { home, near, facts } = situation;
    const before = near?.tableOf ?? home;
    this.anchors = units.members.map((guests) => {
      const seated = guests.find((guest) => before[guest] !== facts.nowhere);
      return seated === undefined ? NONE : before[seated];
    });
    this.survey();
  }

  survey(): void {
    const { free } = this.evaluator;
    this.roomy = this.situation.openTables.filter((table) => free[table] > 0);
    this.effort.spent += 3 * free.length;
  }

  /** Notes a table that may have gained an empty seat since the survey. */
  note(table: number): void {
    if (this.evaluator.free[table] > 0 && this.situation.isOpen[table] && !this.roomy.includes(table))
      this.roomy.push(table);
  }

  /** One that has, or lately had, an empty seat. */
  withRoom(): number {
    const { roomy, random } = this;
    while (roomy.length > 0) {
      const place = random.below(roomy.length);
      if (this.evaluator.free[roomy[place]] > 0) return roomy[place];
      roomy[place] = roomy[roomy.length - 1];
      roomy.pop();
    }
    return NONE;
  }

  wishedBy(unit: number): number {
    return this.random.pick(this.allWishedBy(unit));
  }

  /** The tables where the unit's own rank is least, moves aside. */
  allWishedBy(unit: number): number[] {
    let tables = this.wished[unit];
    if (!tables) {
      const { openTables } = this.situation;
      const ranks = this.costs.rankAt[unit];
      const least = openTables.reduce((rank, table) => Math.min(rank, ranks[table]), Infinity);
      const most = least + ONE_MOVE * this.evaluator.sizes[unit];
      tables = this.wished[unit] = openTables.filter((table) => ranks[table] <= most);
      this.effort.spent += 5 * openTables.length;
    }
    return tables;
  }

  /** That of another unit in one of this one's links. */
  linkedTo(unit: number): number {
    const links = this.costs.linksOf[unit];
    if (links.length === 0) return NONE;
    return this.evaluator.tableOf[this.random.pick(this.costs.links[this.random.pick(links)].units)];
  }

  /** One that stands next to this table. */
  nextTo(table: number): number {
    const { facts, openTables } = this.situation;
    if (table === facts.nowhere) return NONE;
    let tables = this.next[table];
    if (!tables) {
      const { x, y } = facts.tables[table];
      const squares = openTables.map((other) => {
        const { x: otherX, y: otherY } = facts.tables[other];
        return other === table ? Infinity : (otherX - x) * (otherX - x) + (otherY - y) * (otherY - y);
      });
      const reach = NEXT_TABLES * Math.min(...squares);
      tables = this.next[table] = openTables.filter((_, index) => squares[index] <= reach);
      this.effort.spent += 6 * openTables.length;
    }
    return this.random.pick(tables);
  }
}
