import { useEffect, useEffectEvent } from 'react';

import { aim, middleOf, reveal } from '@/domain/floorPlan/camera';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import { type Box, centreOf } from '@/domain/floorPlan/geometry';

import type { Focus } from '../focus';
import type { PlanCamera } from './useCamera';

/** Enough for a handle above an item, or a name beside a chair. */
const REVEAL_PADDING = 52;
const FOUND_SCALE = DETAIL.names * 1.25;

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

  const follow = useEffectEvent(() => {
    const from = camera.heading();
    if (box && focus?.on === 'chair' && focus.found)
      camera.glideTo(aim(centreOf(box), middleOf(frame), Math.max(from.scale, FOUND_SCALE)));
    else if (box) camera.glideTo(reveal(from, box, frame, Math.min(REVEAL_PADDING, frame.height / 5)), true);
    else if (camera.showsAll()) camera.fit();
  });
  const place = box && `${box.minX} ${box.minY} ${box.maxX} ${box.maxY}`;
  useEffect(() => {
    if (isDrawn && hasFrame) follow();
  }, [isDrawn, hasFrame, frame, place, focus]);
}
