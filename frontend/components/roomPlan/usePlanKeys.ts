import { useEffect, useEffectEvent } from 'react';

import type { EventDocument } from '@/domain/event/schema';
import { keepInView } from '@/domain/floorPlan/camera';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import type { PlanItem } from '@/domain/floorPlan/items';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { type KeyPress, onKeyPress } from '@/services/canvasPlatform';
import { redo, undo } from '@/stores/editing';

import { ZOOM_STEP } from './canvas/CanvasControls';
import type { PlanCamera } from './canvas/useCamera';
import { nudge, removeItem } from './itemActions';

const ARROWS: Partial<Record<string, RoomPoint>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowRight: { x: 1, y: 0 },
};
const SHIFT_FACTOR = 5;
const PAN_POINTS = 60;

/** Arrows nudge the selected item or else pan; Delete, Ctrl/Cmd+Z, + and - do what they do elsewhere. */
export function usePlanKeys(doc: EventDocument, selected: PlanItem | null, camera: PlanCamera): void {
  function step({ x, y }: RoomPoint, times: number): void {
    const { scale, left, top } = camera.heading();
    const panned = { scale, left: left - x * times * PAN_POINTS, top: top - y * times * PAN_POINTS };
    if (selected) nudge(selected, { x: x * times, y: y * times }, scale);
    else camera.glideTo(keepInView(panned, camera.limits));
  }

  const handle = useEffectEvent(({ key, command, shift }: KeyPress): boolean => {
    const arrow = ARROWS[key];
    const letter = key.toLowerCase();
    if (command && (letter === 'z' || letter === 'y')) (shift || letter === 'y' ? redo : undo)(doc.event.id);
    else if (command) return false;
    else if (arrow) step(arrow, shift ? SHIFT_FACTOR : 1);
    else if (selected && (key === 'Delete' || key === 'Backspace')) void removeItem(doc, selected);
    else if (key === '+' || key === '=') camera.zoom(ZOOM_STEP);
    else if (key === '-') camera.zoom(1 / ZOOM_STEP);
    else return false;
    return true;
  });
  const isFocused = useScreenFocus();
  useEffect(() => (isFocused ? onKeyPress((press) => handle(press)) : undefined), [isFocused]);
}
