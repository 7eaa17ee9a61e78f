import { guestsByTable } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { chairsAt } from '../chairs';
import type { Box } from '../geometry';
import { bodyOf, footprintOf } from '../items';
import { drawChairs } from './drawChairs';
import type { Sketch } from './sketch';
import { drawTableLabel } from './tableLabel';
import { lineWeight, type PlanView, showsChairs } from './view';

/** Returns the floor that the labels cover. */
export function drawTables(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  view: PlanView,
): Box[] {
  const { colours } = view;
  const taken = (table: Table): number => guestsByTable(guests).get(table.id)?.length ?? 0;
  const top = { fill: colours.tableTop, stroke: colours.tableEdge, strokeWidth: 1.25 * lineWeight(view) };

  if (showsChairs(view)) {
    for (const table of tables) sketch.shape(top, bodyOf(table), 10);
    const chairs = tables.flatMap((table) => chairsAt(table, guests));
    drawChairs(sketch, chairs, view);
  } else {
    // From afar a table and its chairs are one shape, tinted as it fills.
    const filling = { fill: colours.confirmed, fillOpacity: 0.12 };
    const full = { fill: colours.confirmed, fillOpacity: 0.2, stroke: colours.confirmed, strokeWidth: 1.25 };
    for (const table of tables) sketch.shape(top, footprintOf(table), 46);
    for (const table of tables)
      if (taken(table) > 0) sketch.shape(taken(table) < table.seats ? filling : full, footprintOf(table), 46);
  }
  return tables.flatMap((table) => drawTableLabel(sketch, table, taken(table), view) ?? []);
}
