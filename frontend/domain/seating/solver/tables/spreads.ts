import type { Table } from '../../../event/schema';
import type { Effort } from '../effort';
import { filled } from '../lists';

/** Positions are whole decimetres, so that the sums are exact. */
const CENTIMETRES = 10;
const PER_SQUARE_METRE = 100;

/** The spread terms. The squared distances between all pairs of a set follow from four running sums. */
export class Spreads {
  private readonly xs: number[];
  private readonly ys: number[];
  /** By spread: its seated guests, and the sums of their x, their y and their squares. */
  private readonly counts: number[];
  private readonly sumsX: number[];
  private readonly sumsY: number[];
  private readonly squares: number[];
  private readonly costs: number[];
  private readonly net: number[];
  private readonly seen: number[] = [];

  constructor(
    private readonly weights: readonly number[],
    tables: readonly Table[],
  ) {
    this.xs = tables.map(({ x }) => Math.round(x / CENTIMETRES));
    this.ys = tables.map(({ y }) => Math.round(y / CENTIMETRES));
    const zeros = (): number[] => filled(weights.length, 0);
    [this.counts, this.sumsX, this.sumsY] = [zeros(), zeros(), zeros()];
    [this.squares, this.costs, this.net] = [zeros(), zeros(), zeros()];
  }

  /** Moves a unit, given as pairs of a spread and its guests in it, and returns the change in cost. */
  move(spreads: readonly number[], from: number, to: number): number {
    const { xs, ys, counts, sumsX, sumsY, squares, costs } = this;
    const seated = Number(to < xs.length) - Number(from < xs.length);
    const fromX = xs[from] ?? 0;
    const fromY = ys[from] ?? 0;
    const toX = xs[to] ?? 0;
    const toY = ys[to] ?? 0;
    const square = toX * toX + toY * toY - fromX * fromX - fromY * fromY;
    let change = 0;
    for (let index = 0; index < spreads.length; index += 2) {
      const spread = spreads[index];
      const guests = spreads[index + 1];
      const x = (sumsX[spread] += guests * (toX - fromX));
      const y = (sumsY[spread] += guests * (toY - fromY));
      const pairs =
        (counts[spread] += guests * seated) * (squares[spread] += guests * square) - x * x - y * y;
      const cost = Math.round((this.weights[spread] * pairs) / PER_SQUARE_METRE);
      change += cost - costs[spread];
      costs[spread] = cost;
    }
    return change;
  }

  /** What a move between tables `a` and `b` would change, without making it. */
  priceExchange(
    spreadsOf: readonly number[][],
    moving: readonly number[],
    targets: readonly number[],
    count: number,
    a: number,
    b: number,
    effort: Effort,
  ): number {
    const { xs, ys, net, seen } = this;
    let size = 0;
    for (let index = 0; index < count; index++) {
      const spreads = spreadsOf[moving[index]];
      for (let entry = 0; entry < spreads.length; entry += 2) {
        if (net[spreads[entry]] === 0) seen[size++] = spreads[entry];
        net[spreads[entry]] += targets[index] === b ? spreads[entry + 1] : -spreads[entry + 1];
      }
    }
    const across = xs[b] - xs[a];
    const down = ys[b] - ys[a];
    const square = xs[b] * xs[b] + ys[b] * ys[b] - xs[a] * xs[a] - ys[a] * ys[a];
    let change = 0;
    for (let index = 0; index < size; index++) {
      const spread = seen[index];
      const guests = net[spread];
      net[spread] = 0;
      const drift = 2 * (this.sumsX[spread] * across + this.sumsY[spread] * down);
      const pairs =
        guests * (this.counts[spread] * square - drift - guests * (across * across + down * down));
      change += this.weights[spread] * pairs;
    }
    effort.spent += 8 + 5 * count + 5 * size;
    return change / PER_SQUARE_METRE;
  }
}
