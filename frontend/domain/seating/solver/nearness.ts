import type { Table } from '../../event/schema';
import { distance } from '../../floorPlan/geometry';
import { CHAIR, tableSize } from '../../floorPlan/tableLayout';

/** Centimetres between chairs at two tables, below which their guests sit back to back or nearly. */
export const EARSHOT = 200;

/** How the tables stand to one another on the floor plan. */
export class Nearness {
  /** From each table's centre to its farthest chair. */
  private readonly radii: number[];

  constructor(private readonly tables: readonly Table[]) {
    this.radii = tables.map((table) => {
      const { width, height } = tableSize(table);
      return ((table.shape === 'round' ? width : Math.hypot(width, height)) + CHAIR) / 2;
    });
  }

  between(a: number, b: number): number {
    return distance(this.tables[a], this.tables[b]);
  }

  /** Whether some chairs of the two tables may be within earshot. */
  areNeighbours(a: number, b: number): boolean {
    const across = this.tables[a].x - this.tables[b].x;
    const down = this.tables[a].y - this.tables[b].y;
    const reach = this.radii[a] + this.radii[b] + EARSHOT;
    return across * across + down * down <= reach * reach;
  }

  /** The `count` candidates that stand closest to a table, closest first. */
  closestTo(table: number, candidates: readonly number[], count: number): number[] {
    const { x, y } = this.tables[table];
    const closest: number[] = [];
    const squares: number[] = [];
    for (let index = 0; index < candidates.length; index++) {
      const other = this.tables[candidates[index]];
      const square = (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y);
      if (candidates[index] === table || square >= squares[count - 1]) continue;
      let place = Math.min(closest.length, count - 1);
      for (; place > 0 && squares[place - 1] > square; place--) {
        squares[place] = squares[place - 1];
        closest[place] = closest[place - 1];
      }
      squares[place] = square;
      closest[place] = candidates[index];
    }
    return closest;
  }
}
