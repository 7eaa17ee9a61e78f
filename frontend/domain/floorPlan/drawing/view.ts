import type { Translate } from '@/locales';

import { cachedBy } from '../../event/lookup';
import type { Table } from '../../event/schema';
import { type Camera, type ScreenPoint, visibleBox } from '../camera';
import type { Colouring } from '../colouring';
import { type Box, boxesMeet, grow, type Shape, type Size } from '../geometry';
import { footprintOf, itemBounds, type PlanItem, topsOf } from '../items';
import type { Misplacement } from '../misplaced';
import { edgesOf } from '../tableLayout';
import type { Units } from '../units';
import type { CloseUp } from './closeUp';
import type { PlanColours } from './primitives';

/** The scales, in points a centimetre, from which the screen shows more. From `fingerWide`, a chair is hard to miss. */
export const DETAIL = { dots: 0.145, fingerWide: 0.28, names: 0.6 };

/** A dinner's few tables have bare floor round them, so their names show from further off. */
export const namesFromScale = (tableCount: number): number => (tableCount <= 3 ? 0.25 : DETAIL.names);

/** The smallest label of a table or element, in points. */
export const SMALLEST_LABEL = { screen: 10, paper: 6 };

/** Labels, badges and squeezed-in chairs reach this many points past an item's bounds. */
const OVERHANG = 60;

export interface PlanView {
  camera: Camera;
  /** The size of the drawing, in points. What lies beyond it is skipped. */
  frame: Size;
  /** The frame's top left corner, where that is not 0, 0. Moving it, not the camera, keeps coordinates as they were. */
  corner?: ScreenPoint;
  /** Paper shares the floor, the elements and the tables' tops, in finer lines. */
  medium: 'screen' | 'paper';
  colours: PlanColours;
  t: Translate;
  /** The grid's squares are round lengths in these units. Without them there is no grid. */
  units?: Units;
  /** Writes guests' names at their chairs, where there is space. */
  names?: boolean;
  /** This table's names are written whole, over its neighbours if need be. */
  closeUp?: Pick<CloseUp, 'table' | 'isSlanted'>;
  /** Without it, dots show replies. */
  colouring?: Colouring;
  issueTableIds?: ReadonlySet<string>;
  misplaced?: ReadonlyMap<PlanItem, Misplacement>;
  /** These tables stand out, and all else dims. */
  litTableIds?: ReadonlySet<string>;
}

/** One row of chairs tells which way a head table faces, and a joined table stands out, so both show from further off. */
const dotsFromScale = cachedBy((table: Table): number => {
  const edges = edgesOf(table);
  const isOneRow = edges.length === 1 && !edges[0].joinsNext;
  return isOneRow || topsOf(table).length > 1 ? 0.6 * DETAIL.dots : DETAIL.dots;
});

/** What is drawn can be tapped, so the drawing and the hit test both ask this. */
export const showsChairs = (table: Table, scale: number): boolean => scale >= dotsFromScale(table);

/** Where a table's label stands: its top, or from afar the one shape that it makes with its chairs. */
export const surfaceOf = (table: Table, scale: number): Shape =>
  showsChairs(table, scale) || topsOf(table).length > 1 ? topsOf(table)[0] : footprintOf(table);

/** Hairlines suit paper; a screen needs more. */
export const lineWeight = (view: PlanView): number => (view.medium === 'paper' ? 0.6 : 1);

export function floorInView({ camera, frame, corner = { left: 0, top: 0 } }: PlanView): Box {
  return visibleBox(
    { scale: camera.scale, left: camera.left - corner.left, top: camera.top - corner.top },
    frame,
  );
}

export function itemsInView<Item extends PlanItem>(items: readonly Item[], view: PlanView): Item[] {
  const visible = grow(floorInView(view), OVERHANG / view.camera.scale);
  return items.filter((item) => boxesMeet(visible, itemBounds(item)));
}
