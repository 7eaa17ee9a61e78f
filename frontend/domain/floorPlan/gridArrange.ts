import type { Language } from '@/constants/languages';

import type { EventDocument, Table } from '../event/schema';
import { sortedByName } from '../guests/names';
import { COMFORTABLE } from './clearance';
import { boxOf, centreOf, unite, wholeDegrees } from './geometry';
import { storedPose } from './itemEdits';
import { bodyOf, itemsOf } from './items';
import { findMisplaced } from './misplaced';
import { type Anchor, layRows, type Rows } from './rows';
import { headTables } from './tableOrder';

export interface Arrangement extends Omit<Rows, 'spots'> {
  doc: EventDocument;
}

/** A table with corners turns to the nearest right angle. */
const squaredUp = (table: Table): Table =>
  bodyOf(table).round ? table : { ...table, rotation: wholeDegrees(Math.round(table.rotation / 90) * 90) };

/** The pinned tables, and any head table that stands clear: a one-sided table among others faces them on purpose. */
function tablesThatStay(doc: EventDocument): Set<Table> {
  const candidates = doc.tables.filter((table) => table.pinned || headTables(doc.tables).has(table));
  const misplaced = findMisplaced({ ...doc, tables: candidates });
  return new Set(candidates.filter((table) => table.pinned || !misplaced.has(table)));
}

/** Puts tables in rows, by name, round the room elements and the tables that stay. */
export function arrangeInGrid(doc: EventDocument, language: Language): Arrangement {
  const staying = tablesThatStay(doc);
  const floor = { ...doc, tables: [...staying] };
  const loose = sortedByName(
    doc.tables.filter((table) => !staying.has(table)),
    language,
  ).map(squaredUp);
  if (loose.length === 0) return { doc, spacing: COMFORTABLE, outside: 0 };
  // With no walls, the rows start level with what stays put, or else where the tables are now.
  const landmarks = itemsOf(floor).length > 0 ? itemsOf(floor) : loose;
  const bounds = unite(landmarks.map((item) => boxOf(bodyOf(item))));
  const anchor: Anchor = { x: centreOf(bounds).x, y: bounds.minY, from: 'top' };
  const { spots, ...outcome } = layRows(floor, loose.map(bodyOf), anchor);
  const poses = new Map(
    loose.map(({ id, rotation }, index) => [id, storedPose({ ...spots[index], rotation })]),
  );
  const tables = doc.tables.map((table) =>
    poses.has(table.id) ? { ...table, ...poses.get(table.id) } : table,
  );
  return { doc: { ...doc, tables }, ...outcome };
}
