import { clamp, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { bodyOf, footprintOf, isTable, type PlanItem } from '../items';
import type { IconName } from './icons';
import type { PlanColours } from './primitives';
import type { Sketch } from './sketch';
import { DETAIL, type PlanView } from './view';

export type Badge = Extract<IconName, 'issue' | 'misplaced' | 'lock' | 'pin'>;

const BADGE_COLOURS = { issue: 'warning', misplaced: 'danger', lock: 'locked', pin: 'quietText' } as const;

export const inflate = (shape: Shape, by: number): Shape => ({
  ...shape,
  width: shape.width + 2 * by,
  height: shape.height + 2 * by,
});

/** Draws round badges, `size` points wide, whose icons tell them apart. */
export function badgePainter(
  sketch: Sketch,
  colours: PlanColours,
  size: number,
): (badge: Badge, at: RoomPoint) => void {
  const paints = new Map<Badge, { fill: string }>();
  return (badge, at) => {
    const paint = paints.get(badge) ?? { fill: colours[BADGE_COLOURS[badge]] };
    paints.set(badge, paint);
    sketch.circle(paint, at, sketch.span(size / 2));
    sketch.icon(badge, at, size * 0.82, colours.floor, 2.8);
  };
}

/** The upper right of a shape, however it is turned. */
function shoulderOf(shape: Shape): RoomPoint {
  if (shape.round) return fromFrame({ ...shape, rotation: 45 }, { x: 0, y: -shape.width / 2 });
  const corners = [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => fromFrame(shape, { x: x * shape.width, y: y * shape.height })),
  );
  return corners.reduce((best, corner) => (corner.x - corner.y > best.x - best.y ? corner : best));
}

/** What the planner should notice about each item. Paper carries none of it. */
export function drawMarks(sketch: Sketch, items: readonly PlanItem[], view: PlanView): void {
  const { colours, camera } = view;
  const astray = {
    fill: colours.danger,
    fillOpacity: 0.12,
    stroke: colours.danger,
    strokeWidth: 1.5,
    strokeDasharray: '4 4',
  };
  for (const item of items) if (view.misplaced?.has(item)) sketch.shape(astray, footprintOf(item), 20);

  const size = clamp(camera.scale * 90, 9, 18);
  const drawBadge = badgePainter(sketch, colours, size);
  for (const item of items) {
    const badges: Badge[] = [];
    if (isTable(item) && view.issueTableIds?.has(item.id)) badges.push('issue');
    if (view.misplaced?.has(item)) badges.push('misplaced');
    if (isTable(item) && item.locked) badges.push('lock');
    if (item.pinned) badges.push('pin');
    if (badges.length === 0) continue;
    // Up close there is space on the top itself, where no name is written.
    const onTop = isTable(item) && view.names;
    const inset = camera.scale >= DETAIL.names || !bodyOf(item).round ? sketch.span(size * 0.7) : 0;
    const { x, y } = shoulderOf(onTop ? inflate(bodyOf(item), -inset) : footprintOf(item));
    badges.forEach((badge, index) => drawBadge(badge, { x: x - sketch.span(index * (size + 1)), y }));
  }
}
