import { byId } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { type Chair, chairsAt } from '../chairs';
import { clamp, disc, distance, type RoomPoint } from '../geometry';
import { footprintOf } from '../items';
import type { Suitability } from '../people/suitability';
import type { Tie } from '../people/ties';
import { CHAIR } from '../tableLayout';
import { badgePainter, badgeSize, drawOutlines, shoulderOf } from './drawMarks';
import { drawNameTags } from './drawNames';
import { placeTag, wholeSpelling } from './nameTags';
import { Obstacles } from './obstacles';
import type { Paint, PlanColours, Primitive } from './primitives';
import { Sketch } from './sketch';
import { itemsInView, type PlanView } from './view';

/** What is marked above the plan. It changes with each tap, so it is drawn apart from the rest. */
export interface PeopleMarks {
  /** The chair in focus. */
  chair?: { table: Table; seatIndex: number };
  /** Those of the guest on that chair. */
  ties?: readonly Tie[];
  /** Whom Find or the legend has lit up. */
  matches?: readonly Guest[];
  /** How each table suits the guests in hand, by its id. */
  suitability?: ReadonlyMap<string, Suitability>;
}

/** More names than this, written from afar, would hide the plan. */
const MOST_MATCHES_NAMED = 8;

type Seated = { table: Table; chair: Chair };

function chairOf(doc: EventDocument, guest: Guest): Seated | null {
  const table = byId(doc.tables).get(guest.tableId ?? '');
  const chair = table && chairsAt(table, doc.guests).find((other) => other.guest === guest);
  return chair ? { table, chair } : null;
}

/** Large enough to be seen from afar. */
const ringRadius = (sketch: Sketch): number => Math.max(CHAIR / 2, sketch.span(4)) + sketch.span(1);

function drawMatches(sketch: Sketch, doc: EventDocument, matches: readonly Guest[], view: PlanView): void {
  const wanted = new Set(matches);
  const tableIds = new Set(matches.map((guest) => guest.tableId));
  const seated = itemsInView(doc.tables, view)
    .filter((table) => tableIds.has(table.id))
    .flatMap((table) => chairsAt(table, doc.guests).map((chair) => ({ table, chair })))
    .filter(({ chair }) => chair.guest && wanted.has(chair.guest));
  const ring = { stroke: view.colours.text, strokeWidth: clamp(view.camera.scale * 8, 1.5, 2.5) };
  for (const { chair } of seated) sketch.circle(ring, chair, ringRadius(sketch));
  if (matches.length > MOST_MATCHES_NAMED || view.names || view.closeUp) return;
  const taken = new Obstacles();
  for (const { chair } of seated) taken.add(disc(chair, CHAIR));
  const tags = seated.flatMap(({ table, chair }) => {
    const spellings = chair.guest ? wholeSpelling(chair.guest) : [];
    return placeTag({ table, chair, spellings }, taken, view.camera.scale) ?? [];
  });
  drawNameTags(sketch, tags, view, true);
}

const TIE_INKS = { party: 'action', together: 'confirmed', apart: 'danger' } as const;

/** A ring and a badge on each, and a line to those at other tables, which shows the way when they are out of view. */
function drawTies(
  sketch: Sketch,
  doc: EventDocument,
  from: Seated,
  ties: readonly Tie[],
  view: PlanView,
): void {
  const radius = ringRadius(sketch);
  const ways = new Set<string>();
  const badges: [Tie['kind'], RoomPoint][] = [];
  for (const { kind, guest, place } of ties) {
    const stroke = view.colours[TIE_INKS[kind]];
    const to = guest && chairOf(doc, guest);
    const spot = to?.chair ?? (place && footprintOf(place));
    if (!spot) continue;
    const length = distance(from.chair, spot);
    const along = (away: number): RoomPoint => ({
      x: from.chair.x + ((spot.x - from.chair.x) * away) / length,
      y: from.chair.y + ((spot.y - from.chair.y) * away) / length,
    });
    const way = `${kind} ${(to?.table ?? place)?.id}`;
    if ((to?.table ?? place) !== from.table && length > 2 * radius && !ways.has(way)) {
      ways.add(way);
      const line = {
        stroke,
        strokeWidth: 1.5,
        strokeOpacity: 0.75,
        ...(kind === 'apart' && { strokeDasharray: '2 5' }),
      };
      sketch.line(line, along(radius), along(length - radius));
    }
    if (place) drawOutlines(sketch, [place], { stroke, strokeWidth: 2 }, 3);
    else sketch.circle({ stroke, strokeWidth: 2 }, spot, radius);
    badges.push([kind, shoulderOf(place ? footprintOf(place) : disc(spot, 2 * radius))]);
  }
  const drawBadge = badgePainter(sketch, view.colours, clamp(badgeSize(view), 11, 15));
  for (const [kind, at] of badges) drawBadge(kind, at);
}

function verdictPaints(colours: PlanColours, strokeWidth: number): Record<Suitability['verdict'], Paint> {
  return {
    suits: { stroke: colours.confirmed, strokeWidth, fill: colours.confirmed, fillOpacity: 0.14 },
    possible: { stroke: colours.action, strokeWidth },
    poor: { stroke: colours.warning, strokeWidth: strokeWidth * 0.6, strokeDasharray: '3 5' },
    clash: { stroke: colours.danger, strokeWidth, fill: colours.danger, fillOpacity: 0.14 },
  };
}

function drawSuitability(
  sketch: Sketch,
  doc: EventDocument,
  suitability: ReadonlyMap<string, Suitability>,
  view: PlanView,
): void {
  const { colours, camera } = view;
  const tables = itemsInView(doc.tables, view).flatMap((table) => suitability.get(table.id) ?? []);
  const full = tables.filter(({ hasRoom }) => !hasRoom).map(({ table }) => table);
  drawOutlines(sketch, full, { fill: colours.floor, fillOpacity: 0.5 }, 1);
  const paints = verdictPaints(colours, clamp(camera.scale * 10, 1.25, 2.5));
  // A full table can still take a guest by a swap, so what speaks strongly for or against it shows all the same.
  const isStrong = ({ verdict }: Suitability): boolean => verdict === 'suits' || verdict === 'clash';
  for (const one of tables)
    if (one.hasRoom || isStrong(one))
      drawOutlines(sketch, [one.table], paints[one.verdict], clamp(camera.scale * 25, 1.5, 4));
  const drawBadge = badgePainter(sketch, colours, clamp(badgeSize(view) * 1.4, 11, 20));
  for (const { verdict, table } of tables)
    if (verdict === 'suits' || verdict === 'clash') drawBadge(verdict, shoulderOf(footprintOf(table), -1));
}

export function drawPeople(doc: EventDocument, marks: PeopleMarks, view: PlanView): Primitive[] {
  const sketch = new Sketch(view.camera);
  if (marks.suitability) drawSuitability(sketch, doc, marks.suitability, view);
  if (marks.matches) drawMatches(sketch, doc, marks.matches, view);
  if (!marks.chair) return sketch.primitives;

  const { table, seatIndex } = marks.chair;
  const chair = chairsAt(table, doc.guests).find((other) => other.seatIndex === seatIndex);
  if (!chair) return sketch.primitives;
  drawTies(sketch, doc, { table, chair }, marks.ties ?? [], view);
  const { action } = view.colours;
  sketch.circle(
    { stroke: action, strokeOpacity: 0.3, strokeWidth: 7 },
    chair,
    ringRadius(sketch) + sketch.span(1),
  );
  sketch.circle({ stroke: view.colours.text, strokeWidth: 3 }, chair, ringRadius(sketch));
  return sketch.primitives;
}
