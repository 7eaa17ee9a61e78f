import { byId } from '../../event/lookup';
import type { EventDocument, Group, Table } from '../../event/schema';
import { applySeats, compareScores, type Proposal, type SeatingRequest, solveInSlices } from '../solver';
import { isSplit, membersToJoin } from './causes';
import { foesAmong, seatsLacking } from './constraints';
import { type Brief, canPlace, fixedGuests } from './draft';
import { stretch, type Work } from './progress';

const TABLES_TO_TRY = 3;

/** Each part of every other split group becomes a group of its own, so that it is neither mended nor cut again. */
function withOtherSplitsSettled(doc: EventDocument, group: Group): EventDocument {
  const settled = byId(doc.groups.filter((other) => other !== group && isSplit(doc, other)));
  const parts = new Map<string, Group>();
  const guests = doc.guests.map((guest) => {
    const whole = settled.get(guest.groupId ?? '');
    if (!whole) return guest;
    const id = `${whole.id}\n${guest.tableId}`;
    parts.set(id, { ...whole, id });
    return { ...guest, groupId: id };
  });
  return { ...doc, guests, groups: [...doc.groups, ...parts.values()] };
}

/** The tables that could hold the group, those that ask for the fewest moves first. */
function hostsFor(brief: Brief, group: Group): Table[] {
  const { doc, constraints } = brief;
  const party = membersToJoin(doc, group);
  const moves = (table: Table): number =>
    party.filter((guest) => guest.tableId !== table.id).length + Math.max(0, seatsLacking(doc, table, party));
  return doc.tables
    .filter((table) => canPlace(brief, party, table.id))
    .filter(({ id }) =>
      party.every((guest) => !constraints.choices.has(guest.id) || constraints.choices.get(guest.id) === id),
    )
    .filter(({ id }) => foesAmong(doc, party, [...party, ...(fixedGuests(brief).get(id) ?? [])]).length === 0)
    .map((table) => ({ table, moves: moves(table) }))
    .sort((a, b) => a.moves - b.moves)
    .map(({ table }) => table);
}

/**
 * Brings one group together and seats or mends nothing else. The solver's own answer stands when it
 * does that. It will not split one group to mend another, so the group is then held at each of its
 * likeliest tables in turn, and the best plan in which nobody loses a seat is taken.
 */
export function* regroup(brief: Brief, group: Group, request: SeatingRequest): Work<Proposal> {
  const doc = withOtherSplitsSettled(brief.doc, group);
  const memberIds = membersToJoin(doc, group).map((guest) => guest.id);
  const narrowed = { ...request, joining: new Set(memberIds) };
  const unforced = yield* stretch(solveInSlices(doc, narrowed), 0, 0.5);
  if (!isSplit(applySeats(doc, unforced.seats), group)) return { ...unforced, proven: false };

  let best: Proposal | null = null;
  for (const [index, table] of hostsFor(brief, group).slice(0, TABLES_TO_TRY).entries()) {
    const choices = new Map([
      ...brief.constraints.choices,
      ...memberIds.map((id) => [id, table.id] as const),
    ]);
    const share = 0.5 / TABLES_TO_TRY;
    const start = 0.5 + index * share;
    const forced = yield* stretch(solveInSlices(doc, { ...narrowed, choices }), start, start + share);
    if (forced.score.evicted > unforced.score.evicted) continue;
    if (!best || compareScores(forced.score, best.score) < 0) best = forced;
  }
  return { ...(best ?? unforced), proven: false };
}
