import type { Translate } from '@/locales';

import type { Table } from '../../event/schema';
import { type Camera, type ScreenPoint, visibleBox } from '../camera';
import type { Colouring } from '../colouring';
import type { Box, Size } from '../geometry';
import type { PlanItem } from '../items';
import type { Misplacement } from '../misplaced';
import { chairsWrap } from '../tableLayout';
import type { Units } from '../units';
import type { PlanColours } from './primitives';

/** The scales, in points a centimetre, from which the screen shows more. */
export const DETAIL = { dots: 0.17, tappableDots: 0.28, names: 0.6 };

/** A dinner's few tables have bare floor round them, so their names show from further off. */
export const namesFromScale = (tableCount: number): number => (tableCount <= 3 ? 0.25 : DETAIL.names);

/** The smallest label of a table or element, in points. */
export const SMALLEST_LABEL = { screen: 10, paper: 6 };

export interface PlanView {
  camera: Camera;
  /** The size of the drawing, in points. What lies beyond it is skipped. */
  frame: Size;
  /** The frame's top left corner, where that is not 0, 0. Moving it, not the camera, keeps coordinates as they were. */
  corner?: ScreenPoint;
  /** On paper, chairs always show and are only taken or empty, nothing is marked and no name is shortened. */
  medium: 'screen' | 'paper';
  colours: PlanColours;
  t: Translate;
  /** The grid's squares are round lengths in these units. Without them there is no grid. */
  units?: Units;
  /** Writes guests' names at their chairs, `size` points high, for the given tables or else for all. */
  names?: { size: number; tableIds?: ReadonlySet<string> };
  /** Without it, dots show replies. */
  colouring?: Colouring;
  issueTableIds?: ReadonlySet<string>;
  misplaced?: ReadonlyMap<PlanItem, Misplacement>;
  /** These tables light up, and all else dims. */
  litTableIds?: ReadonlySet<string>;
}

/** A head table shows its chairs from further off, since they tell which way it faces. */
export const showsChairs = (table: Table, { medium, camera }: PlanView): boolean =>
  medium === 'paper' || camera.scale >= (chairsWrap(table) ? DETAIL.dots : DETAIL.dots / 2);

/** Hairlines suit paper; a screen needs more. */
export const lineWeight = (view: PlanView): number => (view.medium === 'paper' ? 0.6 : 1);

export function floorInView({ camera, frame, corner = { left: 0, top: 0 } }: PlanView): Box {
  return visibleBox(
    { scale: camera.scale, left: camera.left - corner.left, top: camera.top - corner.top },
    frame,
  );
}
