import { LANGUAGES } from '@/constants/languages';
import { type Translate, translator } from '@/locales';

import type { EventDocument, Table } from '../event/schema';
import { itemBounds } from './items';

export const numberedName = (number: number, t: Translate): string =>
  t('roomPlan.tableName', { number: String(number) });

const NUMBERED_FORMS = new Set(
  LANGUAGES.map((language) => translator(language)('roomPlan.tableName', { number: '#' })),
);

/** The 7 of "Table 7", in any of the app's languages; null for any other name, "Table 007" included. */
export function tableNumber(name: string): number | null {
  const digits = /[1-9]\d{0,3}/.exec(name)?.[0];
  return digits && NUMBERED_FORMS.has(name.replace(digits, '#')) ? Number(digits) : null;
}

/** The number that the app gave a table; null where the planner typed its name. */
export const numberOf = ({ name, nameTyped }: Table): number | null => (nameTyped ? null : tableNumber(name));

/** Names for new tables, taking the lowest numbers not in use. */
export function nextTableNames(tables: readonly Table[], count: number, t: Translate): string[] {
  const used = new Set(tables.map((table) => tableNumber(table.name)));
  const names: string[] = [];
  for (let number = 1; names.length < count; number++)
    if (!used.has(number)) names.push(numberedName(number, t));
  return names;
}

/** Row by row from the top, each from the left. A table is in a row when its centre is level with the row's first. */
function inReadingOrder(tables: readonly Table[]): Table[] {
  const rows: Table[][] = [];
  for (const table of [...tables].sort((a, b) => a.y - b.y)) {
    const row = rows[rows.length - 1];
    if (row && table.y < itemBounds(row[0]).maxY) row.push(table);
    else rows.push([table]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.x - b.x));
}

/** Numbers the tables in reading order. Names in words stay. */
export function renumberTables(doc: EventDocument, t: Translate): EventDocument {
  const numbered = inReadingOrder(doc.tables.filter((table) => tableNumber(table.name) !== null));
  const names = new Map(numbered.map((table, index) => [table, numberedName(index + 1, t)]));
  const tables = doc.tables.map((table) => {
    const name = names.get(table) ?? table.name;
    return name === table.name ? table : { ...table, name, nameTyped: false };
  });
  return { ...doc, tables };
}
