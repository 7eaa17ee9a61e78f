import type { Translate } from '@/locales';

import type { Circle, EventDocument, Guest, Table } from '../event/schema';
import { COMFORTABLE } from '../floorPlan/clearance';
import type { RoomPoint } from '../floorPlan/geometry';
import { planBounds } from '../floorPlan/items';
import { addTables, tableNamed } from '../floorPlan/tableEdits';
import { tableSize } from '../floorPlan/tableLayout';
import { closeUpTables, withGuests } from '../seating/byHand/edits';
import { partyOf } from '../seating/byHand/room';
import { attendingOf } from '../wishes/subjects';
import { childrenCircles, isChild } from './children';
import { addToCircle, circleNamed, ensureCircles, removeFromCircle } from './edits';
import { reservedTables } from './reservations';

/** The tables that come with a circle of their own. */
export type OwnTableKind = 'head' | 'children';

export interface OwnTableOrder {
  kind: OwnTableKind;
  guestIds: readonly string[];
  /** Those of the guests who take the middle of a head table. */
  hostIds: readonly string[];
  seats: number;
}

const NAMES = {
  head: { table: 'circles.given.headTable', circle: 'circles.given.headTable' },
  children: { table: 'circles.given.childrensTable', circle: 'circles.given.children' },
} as const;

/** Centimetres from a wall, or from the edge of the plan, to the middle of the new table. */
const SET_BACK = 200;

function circleFor(doc: EventDocument, kind: OwnTableKind, t: Translate): Circle | undefined {
  const children = kind === 'children' && doc.circles.find(({ id }) => childrenCircles(doc.circles).has(id));
  return children || circleNamed(doc, t(NAMES[kind].circle));
}

/** Who belongs there as far as the event can tell. Once the circle has a table, it is as the planner wants it. */
export function likelyGuests(doc: EventDocument, kind: OwnTableKind, t: Translate): Guest[] {
  const circle = circleFor(doc, kind, t);
  if (kind === 'children' && !reservedTables(doc.tables).has(circle?.id ?? ''))
    return doc.guests.filter((guest) => guest.status !== 'absent' && isChild(doc, guest));
  return circle ? attendingOf(doc, { circleId: circle.id }) : [];
}

/** How many of the guests lack a seat at the tables that their circle has already. */
export function seatsWanted(doc: EventDocument, kind: OwnTableKind, guests: number, t: Translate): number {
  const tables = reservedTables(doc.tables).get(circleFor(doc, kind, t)?.id ?? '') ?? [];
  return Math.max(0, guests - tables.reduce((sum, { seats }) => sum + seats, 0));
}

/** One head table, or as many children's tables as it takes. */
export function ownTableCount(doc: EventDocument, order: OwnTableOrder, t: Translate): number {
  const wanted = seatsWanted(doc, order.kind, order.guestIds.length, t);
  return order.kind === 'head' ? 1 : Math.max(1, Math.ceil(wanted / order.seats));
}

/** By their play area, or else at the back, which leaves the places near the head table to others. */
function childrensSpot(doc: EventDocument): RoomPoint {
  const kidsArea = doc.roomElements.find((element) => element.kind === 'kidsArea');
  if (kidsArea) return kidsArea;
  if (doc.room) return { x: 0, y: doc.room.depth };
  const { minX, maxY } = planBounds(doc);
  return { x: minX + SET_BACK, y: maxY + SET_BACK };
}

/** A head table faces the room from its far end. */
function spotFor(doc: EventDocument, kind: OwnTableKind): RoomPoint {
  if (kind === 'children') return childrensSpot(doc);
  if (doc.room) return { x: doc.room.width / 2, y: SET_BACK };
  const { minX, maxX, minY } = planBounds(doc);
  return { x: (minX + maxX) / 2, y: minY - SET_BACK };
}

/** "Children’s table", then "Children’s table 2". */
function freeName(doc: EventDocument, name: string): string {
  let free = name;
  for (let number = 2; tableNamed(doc, free); number++) free = `${name} ${number}`;
  return free;
}

/** Seats the hosts side by side in the middle of an empty table, and locks them there. */
export function seatHosts(doc: EventDocument, table: Table, hostIds: readonly string[]): EventDocument {
  const hosts = partyOf(doc, hostIds).slice(0, table.seats);
  const first = Math.floor((table.seats - hosts.length) / 2);
  const seated = hosts.map((host, index) => ({
    ...host,
    tableId: table.id,
    seatIndex: first + index,
    locked: true,
  }));
  return closeUpTables(withGuests(doc, seated), new Set(hosts.map(({ tableId }) => tableId)));
}

/** Makes the table, last of the event's, and its circle of exactly these guests. Auto-seat seats all but the hosts. */
export function addOwnTable(doc: EventDocument, order: OwnTableOrder, t: Translate): EventDocument {
  const { kind, guestIds, hostIds, seats } = order;
  const named = circleFor(doc, kind, t)
    ? doc
    : ensureCircles(doc, [t(NAMES[kind].circle)], { nameTyped: false });
  const circleId = (circleFor(named, kind, t) as Circle).id;
  const leaving = attendingOf(doc, { circleId }).flatMap(({ id }) => (guestIds.includes(id) ? [] : id));
  const filled = addToCircle(removeFromCircle(named, leaving, circleId), guestIds, circleId);

  const form = kind === 'head' ? ({ shape: 'rect', sides: 'one' } as const) : ({ shape: 'round' } as const);
  let next = filled;
  let spot = spotFor(doc, kind);
  for (let left = ownTableCount(doc, order, t); left > 0; left--) {
    const { tables } = addTables(next, { ...form, seats, count: 1 }, t, spot);
    const added = { ...tables[tables.length - 1], name: freeName(next, t(NAMES[kind].table)) };
    next = { ...next, tables: [...next.tables, { ...added, reservedFor: circleId }] };
    spot = { x: added.x + tableSize(added).width + COMFORTABLE.tables, y: added.y };
  }
  return seatHosts(next, next.tables[doc.tables.length], hostIds);
}
