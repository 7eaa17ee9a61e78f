import { type Box, boxesMeet } from './geometry';

const MOST_CELLS = 256;

interface Entry<Value> {
  box: Box;
  value: Value;
}

/** Finds what lies near a box without looking at everything else. */
export class BoxIndex<Value> {
  private readonly cells = new Map<number, Entry<Value>[]>();
  private readonly all: Entry<Value>[] = [];
  private readonly oversized: Entry<Value>[] = [];

  constructor(private readonly cellSize: number) {}

  add(box: Box, value: Value): void {
    const entry = { box, value };
    const keys = this.keysUnder(box);
    this.all.push(entry);
    if (!keys) this.oversized.push(entry);
    for (const key of keys ?? []) {
      const cell = this.cells.get(key);
      if (cell) cell.push(entry);
      else this.cells.set(key, [entry]);
    }
  }

  /** Whether any value whose box meets `box` passes the test, which may see a value more than once. */
  some(box: Box, test: (value: Value) => boolean): boolean {
    const passes = (entry: Entry<Value>): boolean => boxesMeet(box, entry.box) && test(entry.value);
    const keys = this.keysUnder(box);
    if (!keys) return this.all.some(passes);
    return this.oversized.some(passes) || keys.some((key) => this.cells.get(key)?.some(passes));
  }

  private keysUnder(box: Box): number[] | null {
    const left = Math.floor(box.minX / this.cellSize);
    const right = Math.floor(box.maxX / this.cellSize);
    const top = Math.floor(box.minY / this.cellSize);
    const bottom = Math.floor(box.maxY / this.cellSize);
    if ((right - left + 1) * (bottom - top + 1) > MOST_CELLS) return null;
    const keys: number[] = [];
    for (let row = top; row <= bottom; row++)
      for (let column = left; column <= right; column++) keys.push(row * 65_536 + column);
    return keys;
  }
}
