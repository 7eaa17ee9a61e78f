import { planBounds, type PlanItem } from '../../floorPlan/items';
import { sizeOf, type Size } from '../../floorPlan/geometry';
import type { PrintJob } from '../job';

/** The room is turned only where that gains this much, since the planner knows it the way she drew it. */
export const WORTH_TURNING = 1.05;

/** The job with its room a quarter turn clockwise. Text is set afterwards, so it stays upright. */
export function turned(job: PrintJob): PrintJob {
  const { room, tables, roomElements } = job.doc;
  const turn = <Item extends PlanItem>(item: Item): Item => ({
    ...item,
    x: (room?.depth ?? 0) - item.y,
    y: item.x,
    rotation: (item.rotation + 90) % 360,
  });
  const doc = {
    ...job.doc,
    room: room && { width: room.depth, depth: room.width },
    tables: tables.map(turn),
    roomElements: roomElements.map(turn),
  };
  return { ...job, doc };
}

/** The job with its room the way round in which it fills a frame best. */
export function turnedToFill(job: PrintJob, frame: Size): PrintJob {
  const { width, height } = sizeOf(planBounds(job.doc));
  const scale = (across: number, down: number): number => Math.min(frame.width / across, frame.height / down);
  return scale(height, width) > scale(width, height) * WORTH_TURNING ? turned(job) : job;
}
