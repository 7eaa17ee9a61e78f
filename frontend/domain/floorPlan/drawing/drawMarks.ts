import { clamp, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { footprintOf, footprintsOf, isTable, type PlanItem, topsOf } from '../items';
import type { Paint, PlanColours } from './primitives';
import type { Sketch } from './sketch';
import type { PlanView } from './view';

const BADGE_COLOURS = {
  issue: 'warning',
  misplaced: 'danger',
  lock: 'locked',
  pin: 'quietText',
  suits: 'confirmed',
  clash: 'danger',
  party: 'action',
  together: 'confirmed',
  apart: 'danger',
} as const;

export type Badge = keyof typeof BADGE_COLOURS;

/** In points. */
export const badgeSize = (view: PlanView): number => clamp(view.camera.scale * 70, 7, 18);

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

/** The floor that items take with their chairs, and `gap` points more. */
export function drawOutlines(sketch: Sketch, items: readonly PlanItem[], paint: Paint, gap: number): void {
  const by = sketch.span(gap);
  // The pieces of a joined table make one wash, but their edges would cross.
  const shapes = paint.stroke ? items.map(footprintOf) : items.flatMap(footprintsOf);
  for (const shape of shapes) sketch.shape(paint, inflate(shape, by), 20 + by);
}

/** The upper right of a shape, however it is turned, or with a `side` of -1 its upper left. */
export function shoulderOf(shape: Shape, side: 1 | -1 = 1): RoomPoint {
  if (shape.round) return fromFrame({ ...shape, rotation: 45 * side }, { x: 0, y: -shape.width / 2 });
  const corners = [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => fromFrame(shape, { x: x * shape.width, y: y * shape.height })),
  );
  return corners.reduce((best, corner) =>
    side * corner.x - corner.y > side * best.x - best.y ? corner : best,
  );
}

/** What the planner should notice about each item. */
export function drawMarks(sketch: Sketch, items: readonly PlanItem[], view: PlanView): void {
  const { colours } = view;
  const astray = items.filter((item) => view.misplaced?.has(item));
  drawOutlines(sketch, astray, { fill: colours.danger, fillOpacity: 0.12 }, 0);
  drawOutlines(sketch, astray, { stroke: colours.danger, strokeWidth: 1.5, strokeDasharray: '4 4' }, 0);

  sketch.newLayer();
  const size = badgeSize(view);
  const drawBadge = badgePainter(sketch, colours, size);
  for (const item of items) {
    const badges: Badge[] = [];
    if (isTable(item) && view.issueTableIds?.has(item.id)) badges.push('issue');
    if (view.misplaced?.has(item)) badges.push('misplaced');
    if (isTable(item) && item.locked) badges.push('lock');
    // Pillars are pinned as a rule, and smaller than the badge.
    if (item.pinned && (isTable(item) || item.kind !== 'pillar')) badges.push('pin');
    if (badges.length === 0) continue;
    // Names stand round the chairs, so among them the badges move onto the top.
    const onTop = isTable(item) && (view.names || item === view.closeUp?.table);
    const { x, y } = shoulderOf(
      onTop ? inflate(topsOf(item)[0], -sketch.span(size * 0.7)) : footprintOf(item),
    );
    badges.forEach((badge, index) => drawBadge(badge, { x: x - sketch.span(index * (size + 1)), y }));
  }
}
