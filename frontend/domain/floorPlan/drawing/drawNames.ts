import type { Guest, Table } from '../../event/schema';
import { chairsAt } from '../chairs';
import { type Box, distanceToShape, fromFrame, shapeOf } from '../geometry';
import { takeTable } from './closeUp';
import { nameSize, type NameTag, placeTag, rowAt, spellingsOf } from './nameTags';
import { Obstacles } from './obstacles';
import type { Sketch } from './sketch';
import { LINE_HEIGHT } from './textWidth';
import { floorInView, type PlanView } from './view';

/** In a row, a chair narrower than this has no space for an upright name. */
const NARROWEST_UPRIGHT_EMS = 3.6;
/** About how far from its chair a name ends. */
const NAME_REACH_EMS = 4;

/** With `onPatches`, each name hides what lies under it. */
export function drawNameTags(
  sketch: Sketch,
  tags: readonly NameTag[],
  view: PlanView,
  onPatches: boolean,
): void {
  const { colours, camera } = view;
  const size = nameSize(camera.scale);
  const em = sketch.span(size);
  const patch = { fill: colours.floor, fillOpacity: 0.9 };
  const line = { stroke: colours.emptyChair, strokeWidth: 1 };
  if (onPatches) for (const { shape, isOnTop } of tags) if (!isOnTop) sketch.shape(patch, shape, em / 3);
  for (const { lines, shape, leader } of tags) {
    if (leader) sketch.line(line, ...leader);
    lines.forEach((text, index) => {
      const at = fromFrame(shape, { x: 0, y: (index + 0.5 - lines.length / 2) * LINE_HEIGHT * em });
      sketch.text(text, at, { size, bold: false, fill: colours.text }, shape.rotation);
    });
  }
}

/** Writes each guest's name by their chair, as fully as is clear of chairs, tables, labels and other names. `close` are those of the close-up. */
export function drawNames(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  labels: readonly Box[],
  close: readonly NameTag[],
  view: PlanView,
): void {
  const { closeUp, camera } = view;
  drawNameTags(sketch, close, view, true);
  if (!view.names) return;

  const taken = new Obstacles();
  const seating = tables.map((table) => ({ table, chairs: chairsAt(table, guests) }));
  for (const label of labels) taken.add(shapeOf(label));
  for (const { shape } of close) taken.add(shape, closeUp?.table);
  for (const { table, chairs } of seating) takeTable(taken, table, chairs);
  const narrowest = sketch.span(NARROWEST_UPRIGHT_EMS * nameSize(camera.scale));
  // Close in, most chairs of a table at the picture's edge are off it.
  const inView = shapeOf(floorInView(view));
  const reach = sketch.span(NAME_REACH_EMS * nameSize(camera.scale));
  const tags = seating
    .filter(({ table }) => table !== closeUp?.table && (view.litTableIds?.has(table.id) ?? true))
    .flatMap(({ table, chairs }) =>
      chairs.flatMap((chair, index) => {
        const { guest } = chair;
        if (!guest || distanceToShape(inView, chair) > reach) return [];
        const row = rowAt(chairs, index);
        const place = (isSlanted: boolean): NameTag | null =>
          placeTag({ table, chair, row, isSlanted, spellings: spellingsOf(guest) }, taken, camera.scale);
        return (row?.isLevel && row.pitch < narrowest ? place(true) : null) ?? place(false) ?? [];
      }),
    );
  drawNameTags(sketch, tags, view, false);
}
