import { BoxIndex } from './boxIndex';
import { boxOf, gapBetween, grow, type Shape } from './geometry';
import { bodyOf, isTable, type PlanItem } from './items';

/** Centimetres from a table's edge to another table, and to a wall or room element. */
export interface Spacing {
  tables: number;
  walls: number;
}

export const COMFORTABLE: Spacing = { tables: 150, walls: 120 };
/** Chairs stand back to back, and all but touch the walls. */
export const TIGHTEST: Spacing = { tables: 100, walls: 50 };

/** Positions are whole centimetres, so a gap can fall short by a rounding. */
const ROUNDING = 0.01;

/** Tracks what stands on the floor, to tell whether one more item has its space. */
export class Clearance {
  private readonly index = new BoxIndex<{ body: Shape; table: boolean }>(400);

  constructor(
    items: readonly PlanItem[],
    private readonly spacing: Spacing,
  ) {
    for (const item of items) this.take(bodyOf(item), isTable(item));
  }

  take(body: Shape, table: boolean): void {
    this.index.add(boxOf(body), { body, table });
  }

  allows(body: Shape, table: boolean): boolean {
    const { tables, walls } = this.spacing;
    return !this.index.some(
      grow(boxOf(body), tables),
      (other) => gapBetween(body, other.body) < (table && other.table ? tables : walls) - ROUNDING,
    );
  }
}
