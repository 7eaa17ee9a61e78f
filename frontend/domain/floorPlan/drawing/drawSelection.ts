import type { Camera } from '../camera';
import { fromFrame, type RoomPoint } from '../geometry';
import type { PlanItem } from '../items';
import { HANDLE, resizeHandleAt, targetOf, turnHandleAt } from '../touch/targets';
import { drawOutlines, inflate } from './drawMarks';
import type { PlanColours, Primitive } from './primitives';
import { Sketch } from './sketch';

const OUTLINE_GAP = 4;

/** The outline of the item being edited. With `handles` it has those too, unless it is pinned. */
export function drawSelection(
  item: PlanItem,
  camera: Camera,
  colours: PlanColours,
  handles?: { turnBearing: number | null },
): Primitive[] {
  const sketch = new Sketch(camera);
  const target = targetOf(item);
  const line = { stroke: colours.action, strokeWidth: 2 };
  sketch.shape(line, inflate(target.footprint, sketch.span(OUTLINE_GAP)), 20 + sketch.span(OUTLINE_GAP));
  if (!handles || item.pinned) return sketch.primitives;

  const drawHandle = (icon: 'turn' | 'resize', at: RoomPoint): void => {
    sketch.circle({ fill: colours.action }, at, sketch.span(HANDLE.radius));
    sketch.icon(icon, at, HANDLE.radius * 1.5, colours.floor, 2.4);
  };
  if (handles.turnBearing !== null) {
    const at = turnHandleAt(target, handles.turnBearing, camera.scale);
    const stem = { ...at, rotation: item.rotation + handles.turnBearing };
    sketch.line(line, at, fromFrame(stem, { x: 0, y: sketch.span(HANDLE.stem - OUTLINE_GAP) }));
    drawHandle('turn', at);
  }
  if (target.resizable) drawHandle('resize', resizeHandleAt(target, camera.scale));
  return sketch.primitives;
}

/** Fades an item that has been picked up, leaving a trace of where it stood. */
export function drawTrace(item: PlanItem, camera: Camera, colours: PlanColours): Primitive[] {
  const sketch = new Sketch(camera);
  drawOutlines(sketch, [item], { fill: colours.floor, fillOpacity: 0.85 }, 2);
  return sketch.primitives;
}
