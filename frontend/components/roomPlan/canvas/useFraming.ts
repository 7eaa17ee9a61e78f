import { useEffect, useEffectEvent, useRef } from 'react';

import {
  aim,
  type Camera,
  type CameraLimits,
  carry,
  fitCamera,
  middleOf,
  reveal,
  type ScreenPoint,
  visibleBox,
} from '@/domain/floorPlan/camera';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import { type Box, boxHolds, centreOf, type Size } from '@/domain/floorPlan/geometry';
import { space } from '@/theme';

import type { Focus } from '../focus';
import { CONTROLS_HEIGHT, type PlanCamera } from './useCamera';

/** Points kept free round an item for its outline and handles, and round a chair for its name. */
const MARGINS = {
  table: { side: 12, top: 100, foot: 28 },
  element: { side: 34, top: 100, foot: 34 },
  chair: { side: 70, top: 90, foot: 45 },
};
/** Far enough to see other tables, and close enough to tap their chairs. */
const MOVING_SCALE = DETAIL.tappableDots * 1.05;
const FOUND_SCALE = DETAIL.names * 1.5;

function clearPart({ width, height }: Size, around: keyof typeof MARGINS): ScreenPoint & Size {
  const { side, top, foot } = MARGINS[around];
  // Over a keyboard or an enlarged sheet, the margins give way.
  const share = Math.min(1, (0.45 * height) / (top + foot));
  return { left: side, top: top * share, width: width - 2 * side, height: height - (top + foot) * share };
}

/** Trades blank canvas above the plan for the part of it that a sheet has just cut off. */
function slidUp(camera: Camera, { plan, frame }: CameraLimits): Camera {
  const blank = camera.top + plan.minY * camera.scale - CONTROLS_HEIGHT - space.md;
  const cutOff = camera.top + plan.maxY * camera.scale - frame.height + space.sm;
  return { ...camera, top: camera.top - Math.max(0, Math.min(blank, cutOff)) };
}

/**
 * Keeps what is being edited in view as it moves and as sheets take space. With nothing in focus, a
 * plan that was shown whole stays whole. Each change of `refits` shows the whole plan.
 */
export function useFraming(camera: PlanCamera, focus: Focus | null, box: Box | null, refits: number): void {
  const { frame } = camera.limits;
  const hasFrame = frame.width > 0 && frame.height > 0;
  const isDrawn = camera.drawn !== null;

  const refit = useEffectEvent(() => camera.fit());
  useEffect(() => {
    if (hasFrame) refit();
  }, [hasFrame, refits]);

  const lastFrame = useRef(frame);
  const follow = useEffectEvent(() => {
    const from = camera.heading();
    const before = lastFrame.current;
    lastFrame.current = frame;
    const hasShrunk = frame.height < before.height;
    const movingScale = Math.max(MOVING_SCALE, fitCamera(camera.limits.plan, frame).scale);
    if (focus?.on === 'move' && !camera.showsAll() && from.scale > movingScale) {
      const middle = middleOf(frame);
      camera.glideTo(carry(from, middle, middle, movingScale / from.scale, camera.limits));
    } else if (!box || !focus || !('ref' in focus)) {
      const wasWhole = hasShrunk && boxHolds(visibleBox(from, before), camera.limits.plan);
      if (wasWhole || camera.showsAll()) camera.fit();
    } else if (focus.on === 'chair' && focus.found) {
      const scale = focus.keepsZoom ? from.scale : Math.max(from.scale, FOUND_SCALE);
      camera.glideTo(aim(centreOf(box), middleOf(frame), scale), focus.keepsZoom);
    } else {
      const part = clearPart(frame, focus.on === 'chair' ? 'chair' : focus.ref.kind);
      camera.glideTo(reveal(hasShrunk ? slidUp(from, camera.limits) : from, box, part), true);
    }
  });
  const place = box && `${box.minX} ${box.minY} ${box.maxX} ${box.maxY}`;
  useEffect(() => {
    if (isDrawn && hasFrame) follow();
  }, [isDrawn, hasFrame, frame, place, focus]);
}
