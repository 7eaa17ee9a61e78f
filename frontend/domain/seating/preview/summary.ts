import { byId, guestsByTable, needsSeat } from '../../event/lookup';
import type { EventDocument, Table } from '../../event/schema';
import { isSplit } from './causes';
import { closureOf, type Constraints } from './constraints';

export interface Figure {
  before: number;
  after: number;
}

export interface Summary {
  seated: Figure;
  unseated: Figure;
  splitGroups: Figure;
  /** Of those who had a seat, how many change table and how many keep theirs. */
  moved: number;
  staying: number;
  /** Open tables that stay empty although everyone has a seat. */
  spareTables: Table[];
}

export function summarise(before: EventDocument, after: EventDocument, constraints: Constraints): Summary {
  const figure = (count: (doc: EventDocument) => number): Figure => ({
    before: count(before),
    after: count(after),
  });
  const proposed = byId(after.guests);
  let moved = 0;
  let staying = 0;
  for (const { id, tableId } of before.guests) {
    const next = proposed.get(id)?.tableId;
    if (!tableId || !next) continue;
    if (next === tableId) staying++;
    else moved++;
  }
  const unseated = figure((doc) => doc.guests.filter(needsSeat).length);
  const occupied = guestsByTable(after.guests);
  const isSpare = (table: Table): boolean => !occupied.has(table.id) && !closureOf(table, constraints);
  return {
    seated: figure((doc) => doc.guests.filter((guest) => guest.tableId !== null).length),
    unseated,
    splitGroups: figure((doc) => doc.groups.filter((group) => isSplit(doc, group)).length),
    moved,
    staying,
    spareTables: unseated.after === 0 ? after.tables.filter(isSpare) : [],
  };
}
