import { useEffect, useEffectEvent } from 'react';

import { aim, middleOf, reveal, type ScreenPoint } from '@/domain/floorPlan/camera';
import { DETAIL } from '@/domain/floorPlan/drawing/view';
import { type Box, centreOf, type Size } from '@/domain/floorPlan/geometry';

import type { Focus } from '../focus';
import type { PlanCamera } from './useCamera';

/** Points kept free round an item for its outline and handles, and round a chair for its name. */
const MARGINS = { item: { side: 12, top: 100, foot: 28 }, chair: { side: 70, top: 90, foot: 45 } };
const FOUND_SCALE = DETAIL.names * 1.25;

function clearPart({ width, height }: Size, isChair: boolean): ScreenPoint & Size {
  const { side, top, foot } = isChair ? MARGINS.chair : MARGINS.item;
  // Over a keyboard or an enlarged sheet, the margins give way.
  const share = Math.min(1, (0.45 * height) / (top + foot));
  return { left: side, top: top * share, width: width - 2 * side, height: height - (top + foot) * share };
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

  const follow = useEffectEvent(() => {
    const from = camera.heading();
    if (box && focus?.on === 'chair' && focus.found)
      camera.glideTo(aim(centreOf(box), middleOf(frame), Math.max(from.scale, FOUND_SCALE)));
    else if (box) camera.glideTo(reveal(from, box, clearPart(frame, focus?.on === 'chair')), true);
    else if (camera.showsAll()) camera.fit();
  });
  const place = box && `${box.minX} ${box.minY} ${box.maxX} ${box.maxY}`;
  useEffect(() => {
    if (isDrawn && hasFrame) follow();
  }, [isDrawn, hasFrame, frame, place, focus]);
}
