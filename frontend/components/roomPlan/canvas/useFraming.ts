import { useEffect, useEffectEvent, useRef } from 'react';

import {
  type Camera,
  type CameraLimits,
  carry,
  centred,
  fitCamera,
  middleOf,
  reveal,
  type ScreenPoint,
  visibleBox,
} from '@/domain/floorPlan/camera';
import type { CloseUp } from '@/domain/floorPlan/drawing/closeUp';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import { boxHolds, centreOf, type Size } from '@/domain/floorPlan/geometry';
import { space } from '@/theme';

import type { PlanState } from '../usePlanState';
import { CONTROLS_HEIGHT, type PlanCamera } from './useCamera';
import { closeUpPart } from './useCloseUp';

/** Points kept free round an item for its outline and handles, and round a chair for its name. */
const MARGINS = {
  item: { side: 44, top: 100, foot: 44 },
  chair: { side: 70, top: 90, foot: 45 },
};
/** Far enough to see other tables, and close enough to tap their chairs. */
const MOVING_SCALE = DETAIL.fingerWide * 1.05;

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

/** Where the planner was before a close-up, and the scale that it took her to. */
interface Detour {
  from: Camera | 'whole';
  scale: number;
}

/**
 * Keeps what is being edited in view as it moves and as sheets take space, and goes to a close-up and back. With
 * nothing in focus, a plan that was shown whole stays whole. Each change of `refits` shows the whole plan.
 */
export function useFraming(
  camera: PlanCamera,
  state: PlanState,
  closeUp: CloseUp | null,
  refits: number,
): void {
  const { focus, subject } = state;
  const box = subject?.box ?? null;
  const { frame } = camera.limits;
  const hasFrame = frame.width > 0 && frame.height > 0;
  const isDrawn = camera.drawn !== null;
  const lastFrame = useRef(frame);
  const detour = useRef<Detour | null>(null);

  const refit = useEffectEvent(() => camera.fit());
  useEffect(() => {
    if (!isDrawn && hasFrame) refit();
  }, [isDrawn, hasFrame]);
  useEffect(() => {
    if (refits > 0) refit();
  }, [refits]);

  /** A planner who has zoomed since has chosen a new view, and stays in it. */
  function leaveCloseUp({ from, scale }: Detour): void {
    detour.current = null;
    if (Math.abs(camera.heading().scale / scale - 1) > 0.01) return;
    if (from === 'whole') camera.fit();
    else camera.glideTo(from);
  }

  const follow = useEffectEvent(() => {
    const before = lastFrame.current;
    lastFrame.current = frame;
    if (closeUp && box) {
      const from = detour.current?.from ?? (camera.showsAll() ? 'whole' : camera.heading());
      detour.current = { from, scale: closeUp.scale };
      camera.glideTo(centred(closeUp.box, closeUp.scale, closeUpPart(frame), centreOf(box)));
      return;
    }
    if (detour.current) leaveCloseUp(detour.current);

    const from = camera.heading();
    const hasShrunk = frame.height < before.height;
    const movingScale = Math.max(MOVING_SCALE, fitCamera(camera.limits.plan, frame).scale);
    if (focus?.on === 'move' && !camera.showsAll() && from.scale > movingScale) {
      const middle = middleOf(frame);
      camera.glideTo(carry(from, middle, middle, movingScale / from.scale, camera.limits));
    } else if (box) {
      const part = clearPart(frame, focus?.on === 'chair' ? 'chair' : 'item');
      camera.glideTo(reveal(hasShrunk ? slidUp(from, camera.limits) : from, box, part), true);
    } else {
      const wasWhole = hasShrunk && boxHolds(visibleBox(from, before), camera.limits.plan);
      // Matches light up all over the room.
      if (wasWhole || camera.showsAll() || focus?.on === 'find') camera.fit();
    }
  });
  const place = [box, closeUp?.box].map((one) => one && Object.values(one).join()).join();
  useEffect(() => {
    if (isDrawn && hasFrame) follow();
  }, [isDrawn, hasFrame, frame, place, focus]);
}
