/** Marsaglia's xorshift. It stays in 32-bit integers, so every engine draws the same numbers. */
export class Random {
  private state: number;

  constructor(seed: number) {
    // Scrambled, so that seeds 1 and 2 do not start alike.
    const mixed = Math.imul(seed ^ (seed >>> 15) ^ 0x2545f491, 0x2c1b3c6d);
    this.state = Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) | 1;
  }

  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number {
    let state = this.state;
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    this.state = state;
    return (state >>> 2) % limit;
  }

  oneIn(odds: number): boolean {
    return this.below(odds) === 0;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  /** Shuffles in place. */
  shuffle<Item>(items: Item[]): Item[] {
    for (let last = items.length - 1; last > 0; last--) {
      const other = this.below(last + 1);
      const item = items[last];
      items[last] = items[other];
      items[other] = item;
    }
    return items;
  }
}
