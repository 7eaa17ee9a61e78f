import type { Effort } from '../../effort';
import { filled } from '../../lists';
import type { TableKind } from './problem';
import { TOLERANCE } from './simplex';

const LEAST_GAIN = TOLERANCE / 100;

/** One way to fill a table. */
export interface Pattern {
  /** A bit for each resident that stays. */
  kept: number;
  /** The sizes of the parties that it takes in. */
  slots: number[];
}

/** Finds the most valuable way to fill a table, given a price for housing a party of each size. */
export class PatternFinder {
  /** By number of seats: the most that outsiders there can be worth, and the size of one of them. */
  private readonly worth: number[];
  private readonly firstSlot: number[];
  private prices: readonly number[] = [];
  /** The residents that stay in the pattern that `leastCost` last found, and the seats that they leave. */
  private kept = 0;
  private spare = 0;

  constructor(
    private readonly mostRoom: number,
    private readonly largestParty: number,
    private readonly effort: Effort,
  ) {
    this.worth = filled(mostRoom + 1, 0);
    this.firstSlot = filled(mostRoom + 1, 0);
  }

  setPrices(prices: readonly number[]): void {
    const { worth, firstSlot } = this;
    this.prices = prices;
    for (let seats = 1; seats <= this.mostRoom; seats++) {
      let best = worth[seats - 1];
      let slot = 0;
      for (let size = seats < this.largestParty ? seats : this.largestParty; size > 0; size--) {
        const value = prices[size] + worth[seats - size];
        if (value <= best + LEAST_GAIN) continue;
        best = value;
        slot = size;
      }
      worth[seats] = best;
      firstSlot[seats] = slot;
    }
    this.effort.spent += this.mostRoom * (3 + this.largestParty);
  }

  /** The least that a table can cost: moves and the price of those who go, less the price of those who come. */
  leastCost(kind: TableKind): number {
    const { room, hasSeparation } = kind;
    const { residents } = kind.tables[0];
    let ifAllGo = 0;
    for (let index = 0; index < residents.length; index++)
      ifAllGo += residents[index].atHome + this.prices[residents[index].guests.length];

    let best = -1;
    for (let banned = hasSeparation ? 0 : -1; banned < (hasSeparation ? 2 : 0); banned++) {
      // A knapsack over the residents, on top of the best filling by outsiders.
      const value = this.worth.slice(0, room + 1);
      const kept = filled(room + 1, 0);
      for (let index = 0; index < residents.length; index++) {
        if (index === banned) continue;
        const size = residents[index].guests.length;
        const saving = residents[index].atHome + this.prices[size];
        for (let seats = room; seats >= size; seats--) {
          if (value[seats - size] + saving < value[seats]) continue;
          value[seats] = value[seats - size] + saving;
          kept[seats] = kept[seats - size] | (1 << index);
        }
      }
      this.effort.spent += 15 + residents.length * (5 + room);
      if (value[room] <= best) continue;
      best = value[room];
      this.kept = kept[room];
    }
    this.spare = room;
    for (let index = 0; index < residents.length; index++)
      if (this.kept & (1 << index)) this.spare -= residents[index].guests.length;
    return ifAllGo - best;
  }

  /** The pattern behind the last `leastCost`. */
  lastPattern(): Pattern {
    const slots: number[] = [];
    for (let seats = this.spare; seats > 0; seats -= this.firstSlot[seats] || 1)
      if (this.firstSlot[seats] > 0) slots.push(this.firstSlot[seats]);
    return { kept: this.kept, slots };
  }
}
