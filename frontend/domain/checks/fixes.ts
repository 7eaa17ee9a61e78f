import type { Translate } from '@/locales';

import { seatedAt } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { isHeadTable } from '../floorPlan/tableOrder';
import {
  closeUpTables,
  keepsChair,
  seatParty,
  swapGuests,
  unseatGuests,
  hasNoChair,
} from '../seating/byHand';
import type { Cause } from '../seating/preview/causes';
import { amend, briefOf, startDraft } from '../seating/preview/draft';
import type { Remedy } from '../seating/preview/remedies';
import { rankTables } from '../seating/rules';
import { applySeats, compareScores, type Proposal, solveInSlices } from '../seating/solver';
import type { Sliced } from '../seating/solver/types';
import { exchangeFor } from './exchange';
import type { Issue, OverfullIssue, SeparationIssue, SplitIssue } from './issues';
import { obstacleTo } from './obstacles';

export type FixOutcome =
  | { kind: 'fixed'; doc: EventDocument }
  /** Other guests must make way, which the planner sees in the preview first. */
  | { kind: 'preview'; groupId: string }
  | { kind: 'blocked'; cause: Cause };

const idsOf = (guests: readonly Guest[]): string[] => guests.map((guest) => guest.id);

function proposeSeats(doc: EventDocument, guests: readonly Guest[]): Sliced<Proposal> {
  // Full tables could take nobody, and leaving them out of scope spares the solver most of a large room.
  const tableIds = doc.tables.flatMap(({ id, seats }) => (seatedAt(doc, id).length < seats ? id : []));
  return solveInSlices(doc, { mode: 'fillEmpty', seed: 1, tableIds, joining: new Set(idsOf(guests)) });
}

/** Seats as many of these unseated guests as the free chairs and separations allow. Nobody else moves. */
export function* seatInSlices(doc: EventDocument, guests: readonly Guest[]): Sliced<EventDocument> {
  if (guests.length === 0) return doc;
  return applySeats(doc, (yield* proposeSeats(doc, guests)).seats);
}

/** Extra guests take any free chair at their own table, then elsewhere, and otherwise lose their seat. */
function* relieve(doc: EventDocument, { table }: OverfullIssue): Sliced<EventDocument> {
  const settled = closeUpTables(doc, new Set([table.id]));
  const extras = seatedAt(settled, table.id).filter((guest) => hasNoChair(guest, table));
  return yield* seatInSlices(unseatGuests(settled, idsOf(extras)), extras);
}

/** Moves whichever of the pair leaves the better plan. */
function* part(doc: EventDocument, issue: SeparationIssue): Sliced<EventDocument> {
  let best: { lifted: EventDocument; proposal: Proposal } | null = null;
  for (const guest of issue.pair.filter((one) => !keepsChair(one, issue.table))) {
    const lifted = unseatGuests(doc, [guest.id]);
    const proposal = yield* proposeSeats(lifted, [guest]);
    if (!proposal.seats.has(guest.id)) continue;
    if (!best || compareScores(proposal.score, best.proposal.score) < 0) best = { lifted, proposal };
  }
  if (best) return applySeats(best.lifted, best.proposal.seats);
  const exchange = exchangeFor(doc, issue);
  return exchange ? swapGuests(doc, exchange[0].id, exchange[1].id) : doc;
}

/**
 * At the table with the most free seats, counting the group's own; between equals, the one where more of it
 * sits. A head table is the last resort.
 */
function regroup(doc: EventDocument, { group, parts, waiting }: SplitIssue): FixOutcome {
  const members = idsOf([...parts.flatMap(({ guests }) => guests), ...waiting]);
  const anchor = parts.find(({ table, guests }) => guests.some((guest) => keepsChair(guest, table)));
  const [roomiest] = (anchor ? [anchor.table] : doc.tables)
    .filter((table) => !table.locked)
    .flatMap((table) => rankTables(doc, members).find((fit) => fit.table === table) ?? [])
    .filter(({ missing, breaks }) => missing === 0 && !breaks.some(({ kind }) => kind === 'separation'))
    .map(({ table }) => ({
      table,
      others: seatedAt(doc, table.id).filter(({ id }) => !members.includes(id)),
    }))
    .map(({ table, others }) => ({
      tableId: table.id,
      isHead: isHeadTable(table),
      free: table.seats - others.length,
      present: seatedAt(doc, table.id).length - others.length,
    }))
    .sort((a, b) => +a.isHead - +b.isHead || b.free - a.free || b.present - a.present);
  if (!roomiest) return { kind: 'preview', groupId: group.id };
  return { kind: 'fixed', doc: seatParty(doc, members, { tableId: roomiest.tableId }) };
}

/** The one-tap fix. It moves no locked guest, and breaks no separation or capacity. */
export function* fixInSlices(doc: EventDocument, issue: Issue): Sliced<FixOutcome> {
  const cause = obstacleTo(doc, issue);
  if (cause) return { kind: 'blocked', cause };
  switch (issue.kind) {
    case 'unseated':
      return { kind: 'fixed', doc: yield* seatInSlices(doc, [issue.guest]) };
    case 'overfull':
      return { kind: 'fixed', doc: yield* relieve(doc, issue) };
    case 'separation':
      return { kind: 'fixed', doc: yield* part(doc, issue) };
    case 'split':
      return regroup(doc, issue);
  }
}

/** Takes a remedy as the preview would, except that nobody moves but those whom it names. */
export function* remedyInSlices(doc: EventDocument, remedy: Remedy, t: Translate): Sliced<EventDocument> {
  const draft = startDraft(doc, { mode: 'fillEmpty', tableIds: null, regroupId: null });
  const { doc: amended, mode, constraints } = briefOf(amend(draft, remedy, t));
  const { choices } = constraints;
  if (choices.size === 0) return amended;
  const { seats } = yield* solveInSlices(amended, {
    mode,
    seed: draft.seed,
    choices,
    joining: new Set(choices.keys()),
  });
  return applySeats(amended, seats);
}
