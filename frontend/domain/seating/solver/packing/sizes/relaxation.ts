import type { Work } from '../../../../work';
import type { Effort } from '../../effort';
import { range } from '../../lists';
import type { Random } from '../../random';
import { type Pattern, PatternFinder } from './patterns';
import type { SizeProblem } from './problem';
import { type Column, Simplex, TOLERANCE } from './simplex';

/** A party of `size` becomes one of `part` and one of the rest. */
export interface Cut {
  size: number;
  part: number;
}

/** A table filled by a pattern, or a cut. With neither, it is a column that only keeps the books. */
export interface Decision extends Column {
  filling?: Pattern & { kind: number };
  cut?: Cut;
}

/** The price of a guest for whom the sizes leave no seat: more than any way of finding one. */
const NO_SEAT = 10_000;
const MOST_ROUNDS = 40;

/**
 * A size problem as a linear programme, solved by column generation. Row `size` says that every party of
 * that size is housed or cut; the next rows, that every table of a kind follows some pattern.
 */
export class Relaxation {
  /** What each row asks for before any decision is taken. */
  readonly targets: readonly number[];
  private readonly sizes: number;
  private readonly cuts: Decision[] = [];
  private readonly known: Decision[] = [];
  private readonly finder: PatternFinder;

  /** `blur` gives each cut some harm of its own, to steer toward other solutions; a bound must do without. */
  constructor(
    private readonly problem: SizeProblem,
    private readonly effort: Effort,
    blur: () => number = () => 0,
  ) {
    const { homeless, kinds, harmCost } = problem;
    this.sizes = homeless.length;
    this.targets = [...homeless.map((parties) => parties.length), ...kinds.map((kind) => kind.tables.length)];
    const mostRoom = Math.max(0, ...kinds.map((kind) => kind.room));
    this.finder = new PatternFinder(mostRoom, this.sizes - 1, effort);
    for (let size = 2; harmCost !== null && size < this.sizes; size++) {
      for (let part = 1; part <= Math.min(size / 2, mostRoom); part++) {
        const cost = harmCost * (1 + Number(part === 1) + Number(size - part === 1) + blur());
        const rows = [size, part, size - part];
        this.cuts.push({ cost, rows, amounts: [1, -1, -1], cut: { size, part } });
      }
    }
    effort.spent += 10 * this.cuts.length;
  }

  /** The cheapest fractional way to meet the targets, as far as `limit` steps of effort allow. */
  *solve(targets: readonly number[], random: Random, limit: number): Work<Simplex<Decision>> {
    const { effort, finder, sizes } = this;
    const unhoused = range(sizes).map((size) => ({ cost: NO_SEAT * size, rows: [size], amounts: [1] }));
    const unused = range(sizes).map((size) => ({ cost: 0, rows: [size], amounts: [-1] }));
    const untouched = this.problem.kinds.map(({ tables, room, hasSeparation }, kind) => {
      const seated = tables[0].residents.reduce((total, party) => total + party.guests.length, 0);
      return {
        cost: hasSeparation || seated > room ? NO_SEAT * 2 * seated : 0,
        rows: [sizes + kind],
        amounts: [1],
      };
    });
    const start = [
      ...range(sizes).map((size) => (targets[size] < 0 ? unused : unhoused)[size]),
      ...untouched,
    ];
    const simplex = new Simplex<Decision>(targets, start, effort);
    const standing = [...unused, ...unhoused, ...untouched, ...random.shuffle(this.cuts)];
    const kinds = random.shuffle(range(untouched.length).filter((kind) => targets[sizes + kind] > 0));

    for (let round = 0; round < MOST_ROUNDS && effort.spent < limit;) {
      let improved = false;
      // Columns already found cost far less to try than new ones.
      for (const columns of [this.known, standing]) {
        for (let index = columns.length - 1; index >= 0; index--) {
          if (!simplex.offer(columns[index])) continue;
          improved = true;
          if (effort.sliceIsOver) yield effort.pause();
        }
      }
      if (improved) continue;
      round++;
      finder.setPrices(simplex.prices);
      for (const kind of kinds) {
        if (effort.sliceIsOver) yield effort.pause();
        if (finder.leastCost(this.problem.kinds[kind]) > simplex.prices[sizes + kind] - TOLERANCE) continue;
        const column = this.columnOf(kind, finder.lastPattern());
        if (!simplex.offer(column)) continue;
        improved = true;
        this.known.push(column);
        finder.setPrices(simplex.prices);
      }
      if (!improved) break;
    }
    return simplex;
  }

  private columnOf(kind: number, pattern: Pattern): Decision {
    const column: Decision = {
      cost: 0,
      rows: [this.sizes + kind, ...pattern.slots],
      amounts: [1, ...pattern.slots.map(() => 1)],
      filling: { kind, ...pattern },
    };
    this.problem.kinds[kind].tables[0].residents.forEach((party, index) => {
      if (pattern.kept & (1 << index)) return;
      column.cost += party.atHome;
      column.rows.push(party.guests.length);
      column.amounts.push(-1);
    });
    this.effort.spent += 40;
    return column;
  }

  /**
   * A cost that no plan can go below. This is the Lagrangian bound, which holds for any prices that are
   * not negative and that no cut undercuts, so neither rounding nor a solve cut short can make it wrong.
   */
  boundAt(rowPrices: readonly number[]): number {
    const { finder, problem } = this;
    const prices = rowPrices.slice(0, this.sizes).map((price) => Math.max(0, price));
    for (const { cost, rows } of [...this.cuts].sort((a, b) => a.rows[0] - b.rows[0]))
      prices[rows[0]] = Math.min(prices[rows[0]], cost + prices[rows[1]] + prices[rows[2]]);
    finder.setPrices(prices);
    let bound = 0;
    problem.homeless.forEach((parties, size) => (bound += parties.length * prices[size]));
    for (const kind of problem.kinds) bound += kind.tables.length * finder.leastCost(kind);
    return Math.max(0, Math.ceil(bound - 1e-3));
  }
}
