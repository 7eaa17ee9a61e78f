import { idsOf, needsSeat, seatedAt } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { headTables } from '../floorPlan/tableOrder';
import { closeUpTables, groupOf, hasNoChair, keepsChair, seatParty, unseatGuests } from '../seating/byHand';
import { locksOverridden } from '../seating/byHand/overrides';
import { membersOf, partiesIn } from '../seating/remedies/parties';
import {
  compareAbove,
  compareScores,
  type Finding,
  type FindingOf,
  findIssues,
  issuesCaused,
  rankTables,
  scoreEvent,
} from '../seating/rules';
import { applySeats, mendInSlices, solveInSlices } from '../seating/solver';
import type { Work } from '../work';

/** What one tap would do about an issue. */
export interface Fix {
  after: EventDocument;
  /** Those who lose their seat, which happens only at an overfull table with nowhere to send them. */
  losing: readonly Guest[];
}

/** Seats as many of the unseated guests as the free chairs and the rules allow. Nobody else moves. */
export function* seatAllInSlices(doc: EventDocument): Work<EventDocument> {
  // Full tables could take nobody, and leaving them out of scope spares the solver most of a large room.
  const tableIds = doc.tables.flatMap(({ id, seats }) => (seatedAt(doc, id).length < seats ? id : []));
  return applySeats(doc, (yield* solveInSlices(doc, { mode: 'fillEmpty', seed: 1, tableIds })).seats);
}

const isBetter = (doc: EventDocument, after: EventDocument): boolean =>
  compareAbove('moves', scoreEvent(doc, after), scoreEvent(doc)) < 0;

/**
 * The group at the table with the most free seats, counting its own, of those where that breaks no rule.
 * Between equals it goes where more of it sits. A head table is the last resort.
 */
function regrouped(doc: EventDocument, split: FindingOf<'split'>): EventDocument | null {
  const members = membersOf(split);
  const [roomiest] = rankTables(doc, idsOf(members))
    .filter(({ table, missing, breaks }) => !table.locked && missing === 0 && breaks.length === 0)
    .filter(({ table }) =>
      split.parts.every(
        (part) => part.table === table || !part.guests.some((guest) => keepsChair(guest, part.table)),
      ),
    )
    .map(({ table }) => {
      const present = members.filter(({ tableId }) => tableId === table.id).length;
      const free = table.seats - seatedAt(doc, table.id).length + present;
      return { tableId: table.id, isHead: headTables(doc.tables).has(table), free, present };
    })
    .sort((a, b) => +a.isHead - +b.isHead || b.free - a.free || b.present - a.present);
  const after = roomiest && seatParty(doc, idsOf(members), roomiest);
  const isSound =
    after &&
    isBetter(doc, after) &&
    issuesCaused(doc, after).length + locksOverridden(doc, after).length === 0;
  return isSound ? after : null;
}

/** Enough for the guests concerned to move, and for two households to change tables on the way. */
function smallNumberOfMoves(doc: EventDocument, issue: Finding): number {
  const concerned = issue.kind === 'overfull' ? seatedAt(doc, issue.table.id) : issue.guests;
  const largestParty = Math.max(...partiesIn(doc, concerned).map((party) => party.length));
  return issue.guests.length + 2 * largestParty + 2;
}

/** An unseated guest is seated with the rest of their household, or the fix would split it. */
function withHousehold(doc: EventDocument, issue: Finding): Finding[] {
  if (issue.kind !== 'unseated' || !groupOf(doc, issue.guest)?.keepTogether) return [issue];
  const { groupId } = issue.guest;
  return findIssues(doc).filter((other) => other.kind === 'unseated' && other.guest.groupId === groupId);
}

/** The event after a few moves that end the issue, while the `staying` keep their table; null if there are none. */
function* smallMend(
  doc: EventDocument,
  issue: Finding,
  staying: readonly Guest[] = [],
): Work<EventDocument | null> {
  const mend = yield* mendInSlices(doc, withHousehold(doc, issue), {
    mostMoves: smallNumberOfMoves(doc, issue),
    choices: new Map(staying.map(({ id, tableId }) => [id, tableId])),
  });
  return mend && !findIssues(mend.doc).some(({ key }) => key === issue.key) ? mend.doc : null;
}

/** The same end by moving only those with no chair, unless that is worse than `other` in more than comfort. */
function* byMovingExtras(
  doc: EventDocument,
  issue: FindingOf<'overfull'>,
  other: EventDocument,
): Work<EventDocument | null> {
  const chaired = seatedAt(doc, issue.table.id).filter((guest) => !hasNoChair(guest, issue.table));
  const after = yield* smallMend(doc, issue, chaired);
  return after && compareAbove('comfort', scoreEvent(doc, after), scoreEvent(doc, other)) <= 0 ? after : null;
}

/** Unseats those with no chair, or single guests in their stead where that keeps a household whole. */
function cleared(doc: EventDocument, { table }: FindingOf<'overfull'>): EventDocument | null {
  const settled = closeUpTables(doc, new Set([table.id]));
  const seated = seatedAt(settled, table.id);
  const standing = seated.filter((guest) => hasNoChair(guest, table));
  if (standing.some((guest) => keepsChair(guest, table))) return null;
  const singles = partiesIn(settled, seated).flatMap((party) =>
    party.length === 1 && !party[0].locked ? party : [],
  );
  const [plain, sparing] = [standing, singles.slice(-standing.length)].map((guests) =>
    unseatGuests(settled, guests.length === standing.length ? idsOf(guests) : idsOf(standing)),
  );
  const [plainScore, sparingScore] = [plain, sparing].map((after) => scoreEvent(settled, after));
  return sparingScore.harm < plainScore.harm && compareScores(sparingScore, plainScore) < 0 ? sparing : plain;
}

/**
 * The one-tap fix: a few moves that end the issue and leave the whole score better, or null where there
 * are none. It moves no locked guest, and breaks no separation or capacity.
 */
export function* fixInSlices(doc: EventDocument, issue: Finding): Work<Fix | null> {
  const whole = issue.kind === 'split' ? regrouped(doc, issue) : null;
  if (whole) return { after: whole, losing: [] };

  const mended = yield* smallMend(doc, issue);
  if (mended && issue.kind === 'overfull')
    return { after: (yield* byMovingExtras(doc, issue, mended)) ?? mended, losing: [] };
  if (mended) return { after: mended, losing: [] };
  if (issue.kind !== 'overfull') return null;

  // Any number of moves is better than a lost seat.
  const eased = (yield* mendInSlices(doc, issue))?.doc ?? doc;
  const after = cleared(eased, issue);
  return (
    after && {
      after,
      losing: after.guests.filter((guest, index) => needsSeat(guest) && !needsSeat(doc.guests[index])),
    }
  );
}
