import type { Table } from '../../event/schema';
import { BoxIndex } from '../boxIndex';
import { boxOf, gapBetween, grow, type Shape } from '../geometry';

/** The floor that is taken, so that a label or a name can look for a clear place. */
export class Obstacles {
  private readonly index = new BoxIndex<{ shape: Shape; owner?: Table }>(200);

  add(shape: Shape, owner?: Table): void {
    this.index.add(boxOf(shape), { shape, owner });
  }

  /** Whether a shape touches nothing but the `allowed`, and keeps `distance` from all of any table but its `owner`. */
  isClear(shape: Shape, owner?: Table, distance = 0, allowed: readonly Shape[] = []): boolean {
    return !this.index.some(
      grow(boxOf(shape), distance),
      (other) =>
        !allowed.includes(other.shape) &&
        gapBetween(shape, other.shape) < (other.owner && other.owner !== owner ? distance : 0),
    );
  }
}
