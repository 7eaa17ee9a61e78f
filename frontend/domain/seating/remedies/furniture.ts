import { LIMITS } from '@/constants/limits';

import { groupBy, idsOf, seatedAt } from '../../event/lookup';
import { tableNames } from '../../event/naming';
import type { Edit, EventDocument, Guest, Table } from '../../event/schema';
import { findMisplaced } from '../../floorPlan/misplaced';
import { addTables, setSeatCount, type TableOrder } from '../../floorPlan/tableEdits';
import { shapeUnit } from '../../floorPlan/tableLayout';
import type { Work } from '../../work';
import { closureOf, type Constraints, holdsOn } from '../constraints';
import { seatShortage, waitingGuests } from './causes';
import { openTablesFor, seatedWell } from './moves';
import { isMended, mended } from './outcome';
import { membersOf, partiesIn, partiesToMove } from './parties';
import type { Attempt, Situation } from './types';

/** Past this many, a table of their own suits guests better than chairs squeezed in. */
const MOST_EXTRA_CHAIRS = 4;
const TABLES_TO_TRY = 4;
const FIRST_TABLE = { shape: 'round', seats: 8 } as const;

const addingChairs =
  (tableId: string, count: number): Edit =>
  (doc) => {
    const table = doc.tables.find(({ id }) => id === tableId);
    return table ? setSeatCount(doc, tableId, table.seats + count) : doc;
  };

function chairsAt({ plan, t }: Situation, table: Table, count: number, party: readonly Guest[]): Attempt {
  const edit = addingChairs(table.id, count);
  return {
    kind: 'addChairs',
    action: t('autoSeat.remedy.addChairs', { count, table: table.name }),
    edit,
    after: party.length > 0 ? seatedWell(edit(plan), party, table.id) : edit(plan),
  };
}

const canGrow = (table: Table, count: number): boolean =>
  count > 0 && table.seats + count <= shapeUnit(table).mostSeats;

/** The fewest chairs that let one party sit where it should, with nobody else moving. */
export function* byAddingChairs(situation: Situation): Work<Attempt | null> {
  const { plan, findings, constraints } = situation;
  const [finding] = findings;
  if (finding.kind === 'overfull') {
    // Up to the last place in use, since a locked guest cannot shift to an earlier chair.
    const count =
      Math.max(...finding.guests.map((guest) => (guest.seatIndex ?? 0) + 1)) - finding.table.seats;
    return canGrow(finding.table, count) ? chairsAt(situation, finding.table, count, []) : null;
  }
  yield 0;
  const parties =
    findings.length > 1 ? partiesIn(plan, waitingGuests(plan, constraints)) : partiesToMove(plan, finding);
  if (findings.length > 1 && parties.length > 1) return null;

  const arriving = (party: Guest[], table: Table): number =>
    party.filter((guest) => guest.tableId !== table.id).length;
  const options = parties
    .flatMap((party) => openTablesFor(situation, party).map((fit) => ({ party, ...fit })))
    .filter(({ table, missing }) => missing <= MOST_EXTRA_CHAIRS && canGrow(table, missing))
    .filter(({ table }) => seatedAt(plan, table.id).length <= table.seats)
    .filter(({ breaks }) => !breaks.some(({ kind }) => kind === 'separation' || kind === 'outsider'))
    .sort(
      (a, b) =>
        a.breaks.length - b.breaks.length ||
        arriving(a.party, a.table) - arriving(b.party, b.table) ||
        +(b.known.length > 0) - +(a.known.length > 0) ||
        a.missing - b.missing,
    );
  for (const { party, table, missing } of options.slice(0, TABLES_TO_TRY)) {
    yield 0;
    const attempt = chairsAt(situation, table, missing, party);
    if (yield* isMended(situation, attempt.after)) return attempt;
  }
  return null;
}

/** A table that is too large for its guests gets the size of their party. */
export function byRemovingChairs({ plan, findings: [finding], constraints, t }: Situation): Attempt | null {
  if (finding.kind !== 'thin' || closureOf(finding.table, constraints)) return null;
  const { table, guests } = finding;
  if (guests.length < 2 || guests.some((guest) => guest.locked)) return null;
  const edit: Edit = (doc) => setSeatCount(doc, table.id, guests.length);
  const action = t('autoSeat.remedy.removeChairs', { table: table.name, size: guests.length });
  return { kind: 'removeChairs', action, edit, after: edit(plan) };
}

function usualTable(doc: EventDocument): Pick<Table, 'shape' | 'seats'> {
  const kinds = [...groupBy(doc.tables, ({ shape, seats }) => `${shape} ${seats}`).values()];
  const { shape, seats } = kinds.sort((a, b) => b.length - a.length)[0]?.[0] ?? FIRST_TABLE;
  return { shape, seats };
}

/** Tables for all who lack a seat, one that holds a split group whole, or else one more of the usual kind. */
function orderFor(situation: Situation): TableOrder {
  const { plan, findings, constraints } = situation;
  const usual = usualTable(plan);
  if (findings.length > 1)
    return { ...usual, count: Math.ceil((seatShortage(plan, constraints)?.missing ?? 1) / usual.seats) };
  const size = findings[0].kind === 'split' ? membersOf(findings[0]).length : 0;
  return { ...usual, count: 1, seats: Math.max(usual.seats, size) };
}

export function* byAddingTables(situation: Situation): Work<Attempt | null> {
  const { plan, findings, constraints, t } = situation;
  const [finding] = findings;
  const order = orderFor(situation);
  if (plan.tables.length + order.count > LIMITS.tables) return null;
  if (order.seats > shapeUnit(order).mostSeats) return null;

  yield 0;
  const added = addTables(plan, order, t).tables.slice(plan.tables.length);
  const edit: Edit = (doc) => ({ ...doc, tables: [...doc.tables, ...added] });
  const constrain = ({ tableIds, ...rest }: Constraints): Constraints => ({
    ...rest,
    tableIds: tableIds && new Set([...tableIds, ...idsOf(added)]),
  });
  yield 0;
  const ownParty = finding.kind === 'split' && findings.length === 1 ? membersOf(finding) : null;
  if (ownParty && holdsOn(plan, ownParty, constraints).length > 0) return null;
  if (ownParty?.some(({ id }) => constraints.choices?.has(id))) return null;
  const after = ownParty
    ? seatedWell(edit(plan), ownParty, added[0].id)
    : yield* mended(situation, edit(plan), constrain(constraints));
  if (!after || added.some(({ id }) => seatedAt(after, id).length === 0)) return null;

  yield 0;
  const what =
    order.seats > usualTable(plan).seats
      ? t('autoSeat.remedy.ownTable', { size: order.seats })
      : t('autoSeat.remedy.addTables', { count: order.count });
  const misplaced = findMisplaced(after);
  const fits = added.every((table) => !misplaced.has(table));
  const title = t('autoSeat.choice.tables', { tables: tableNames(added, t), size: order.seats });
  const warned = (action: string): string => (fits ? action : t('autoSeat.remedy.outside', { action }));
  return { kind: 'addTables', action: warned(what), title: warned(title), edit, constrain, after };
}
