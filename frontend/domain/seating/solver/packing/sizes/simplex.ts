import type { Effort } from '../../effort';
import { filled } from '../../lists';

/** A variable of a linear programme: its cost, and what one unit of it adds to a few rows. */
export interface Column {
  cost: number;
  rows: number[];
  amounts: number[];
}

export const TOLERANCE = 1e-6;

/** The revised simplex method, for a caller that finds the columns to bring in. It minimises. */
export class Simplex<Variable extends Column> {
  /** The value of each variable in the basis. */
  readonly values: number[];
  /** The dual value of each row. */
  readonly prices: number[];
  /** The inverse of the basis, a column at a time. */
  private readonly inverse: Float64Array[];

  /** `basis` starts with one column a row, which has 1 or -1 there, matching the sign of the target. */
  constructor(
    targets: readonly number[],
    readonly basis: Variable[],
    private readonly effort: Effort,
  ) {
    // A different nudge to each row keeps ties, and with them endless cycling, away.
    this.values = targets.map((target, row) => Math.abs(target) + 1e-7 * (1 + ((row * 0.618034) % 1)));
    this.prices = basis.map((column) => column.cost * column.amounts[0]);
    this.inverse = basis.map((column, row) => {
      const entries = new Float64Array(targets.length);
      entries[row] = column.amounts[0];
      return entries;
    });
    effort.spent += 30 * targets.length;
  }

  /** Brings the column into the basis if that lowers the cost, and says whether it did. */
  offer(column: Variable): boolean {
    const { rows, amounts } = column;
    let gain = -column.cost;
    for (let index = 0; index < rows.length; index++) gain += this.prices[rows[index]] * amounts[index];
    this.effort.spent += 3 + rows.length;
    return gain > TOLERANCE && this.pivot(column, gain);
  }

  private pivot(column: Variable, gain: number): boolean {
    const { inverse, values, prices } = this;
    const size = values.length;
    const direction = filled(size, 0);
    for (let index = 0; index < column.rows.length; index++) {
      const entries = inverse[column.rows[index]];
      const amount = column.amounts[index];
      for (let row = 0; row < size; row++) if (entries[row] !== 0) direction[row] += entries[row] * amount;
    }

    const touched: number[] = [];
    let leaving = -1;
    let step = Infinity;
    for (let row = 0; row < size; row++) {
      const rate = direction[row];
      if (rate === 0 || (rate < 1e-9 && rate > -1e-9)) continue;
      touched.push(row);
      if (rate < TOLERANCE || values[row] / rate >= step) continue;
      step = values[row] / rate;
      leaving = row;
    }
    if (leaving < 0) return false;

    let steps = size * (3 + column.rows.length);
    for (let row = 0; row < size; row++) {
      const entries = inverse[row];
      if (entries[leaving] === 0) continue;
      const scaled = entries[leaving] / direction[leaving];
      for (let index = 0; index < touched.length; index++) {
        const entry = entries[touched[index]] - direction[touched[index]] * scaled;
        entries[touched[index]] = entry < 1e-11 && entry > -1e-11 ? 0 : entry;
      }
      entries[leaving] = scaled;
      prices[row] -= gain * scaled;
      steps += 3 + 3 * touched.length;
    }
    for (const row of touched) values[row] -= direction[row] * step;
    values[leaving] = step;
    this.basis[leaving] = column;
    this.effort.spent += steps;
    return true;
  }
}
