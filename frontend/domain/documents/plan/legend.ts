import { PAPER, PAPER_PLAN } from '@/theme/paper';

import { fitCamera, toScreen, type Camera } from '../../floorPlan/camera';
import { drawChairSample } from '../../floorPlan/drawing/drawLegend';
import { type Box as FloorBox, sizeOf } from '../../floorPlan/geometry';
import { planBounds } from '../../floorPlan/items';
import { roomLength, scaleBar, type Units } from '../../floorPlan/units';
import type { PrintJob } from '../job';
import type { Box } from '../page/paper';
import { element, placed, rect, stroke, text } from '../page/svg';
import { textWidth } from '../type/measure';
import { primitivesToSvg } from './primitives';

export const LEGEND_HEIGHT = 32;
const SIZE = 8.5;
const LABEL = { face: 'sans', color: PAPER.ink } as const;

export function onPage(camera: Camera, box: FloorBox): Box {
  const { left, top } = toScreen(camera, { x: box.minX, y: box.minY });
  const { width, height } = sizeOf(box);
  return { x: left, y: top, width: width * camera.scale, height: height * camera.scale };
}

/** The venue may not measure as the planner's phone does, so an English plan gives feet as well. */
const unitsOf = ({ t }: PrintJob): Units[] => (t.language === 'en' ? ['metric', 'imperial'] : ['metric']);

/** The room's size, where the planner gave one. */
export function roomSize(job: PrintJob): string[] {
  const { doc, t } = job;
  const { room } = doc;
  if (!room) return [];
  return unitsOf(job).map(
    (units) => `${roomLength(room.width, units, t)} × ${roomLength(room.depth, units, t)}`,
  );
}

/** Drawn from the origin, `width` wide: the chairs' key at the left and the scale bar at the right. */
export function legend(job: PrintJob, scale: number, width: number): string {
  const { t } = job;
  const baseline = LEGEND_HEIGHT - 8;
  let x = 0;
  const keys = (['confirmed', 'empty'] as const).map((state) => {
    const label = t(state === 'empty' ? 'documents.paper.empty' : 'documents.paper.taken');
    const key =
      placed(primitivesToSvg(drawChairSample(state, 8, PAPER_PLAN)), x, baseline - 7) +
      text(label, x + 12, baseline, SIZE, LABEL);
    x += textWidth(label, 'sans', SIZE) + 28;
    return key;
  });
  const bars = unitsOf(job).map((units, index) => {
    const bar = scaleBar(scale, 120, units, t);
    const y = baseline - index * 11;
    const d = `M${width - bar.width} ${y - 5}v4h${bar.width}v-4`;
    return (
      element('path', { d, ...stroke(PAPER.ink, 0.7) }) +
      text(bar.label, width - bar.width - 5, y, SIZE, { ...LABEL, anchor: 'end' })
    );
  });
  return [...keys, ...bars].join('');
}

/** A thumbnail of the room with one area blacked in, for the middle of a detail page's legend. */
export function locator({ doc }: PrintJob, area: FloorBox, width: number): string {
  const room = planBounds(doc);
  const frame = { width: 60, height: LEGEND_HEIGHT - 6 };
  const camera = fitCamera(room, frame);
  const thumbnail =
    rect(onPage(camera, area), { fill: PAPER_PLAN.confirmed }) +
    rect(onPage(camera, room), stroke(PAPER.ink, 0.5));
  return placed(thumbnail, (width - frame.width) / 2, 6);
}
