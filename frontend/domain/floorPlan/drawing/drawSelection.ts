import type { Guest } from '../../event/schema';
import type { Camera } from '../camera';
import { chairsAt } from '../chairs';
import { fromFrame, type RoomPoint } from '../geometry';
import { footprintOf, isTable, type PlanItem } from '../items';
import { CHAIR } from '../tableLayout';
import { HANDLE, resizeHandleAt, targetOf, turnHandleAt } from '../touch/targets';
import { inflate } from './drawMarks';
import type { PlanColours, Primitive } from './primitives';
import { Sketch } from './sketch';

const OUTLINE_GAP = 4;

/** The outline of the item being edited, with its handles unless it is pinned. */
export function drawSelection(
  item: PlanItem,
  camera: Camera,
  colours: PlanColours,
  withHandles = false,
): Primitive[] {
  const sketch = new Sketch(camera);
  const target = targetOf(item);
  const outline = inflate(target.footprint, sketch.span(OUTLINE_GAP));
  const line = { stroke: colours.action, strokeWidth: 2 };
  sketch.shape(line, outline, 20 + sketch.span(OUTLINE_GAP));
  if (!withHandles || item.pinned) return sketch.primitives;

  const drawHandle = (icon: 'turn' | 'resize', at: RoomPoint): void => {
    sketch.circle({ fill: colours.action }, at, sketch.span(HANDLE.radius));
    sketch.icon(icon, at, HANDLE.radius * 1.5, colours.floor, 2.4);
  };
  const turnHandle = turnHandleAt(target, item.rotation, camera.scale);
  sketch.line(
    line,
    fromFrame({ ...outline, rotation: item.rotation }, { x: 0, y: -outline.height / 2 }),
    turnHandle,
  );
  drawHandle('turn', turnHandle);
  if (target.resizable) drawHandle('resize', resizeHandleAt(target, camera.scale));
  return sketch.primitives;
}

/** A ring round one chair, large enough to be seen from afar. */
export function drawChairMark(
  item: PlanItem,
  seatIndex: number,
  guests: readonly Guest[],
  camera: Camera,
  colours: PlanColours,
): Primitive[] {
  const chair = isTable(item) && chairsAt(item, guests).find((other) => other.seatIndex === seatIndex);
  if (!chair) return [];
  const sketch = new Sketch(camera);
  const radius = Math.max(CHAIR / 2, sketch.span(7));
  sketch.circle(
    { stroke: colours.action, strokeOpacity: 0.25, strokeWidth: 9 },
    chair,
    radius + sketch.span(3),
  );
  sketch.circle({ stroke: colours.action, strokeWidth: 3 }, chair, radius);
  return sketch.primitives;
}

/** Fades an item that has been picked up, leaving a trace of where it stood. */
export function drawTrace(item: PlanItem, camera: Camera, colours: PlanColours): Primitive[] {
  const sketch = new Sketch(camera);
  sketch.shape({ fill: colours.floor, fillOpacity: 0.85 }, inflate(footprintOf(item), sketch.span(2)), 20);
  return sketch.primitives;
}
