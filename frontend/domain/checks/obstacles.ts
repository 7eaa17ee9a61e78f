import { seatedAt } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import { countGuests } from '../guests/counts';
import { keepsChair } from '../seating/byHand';
import { type Cause, seatShortage, whyNoneLeaves, whyNoTable, whySplit } from '../seating/preview/causes';
import { holdsOn } from '../seating/preview/constraints';
import { chairsForEveryoneAt, type Remedy, remediesFor } from '../seating/preview/remedies';
import { exchangeFor } from './exchange';
import { flawOf, type Issue, type SplitIssue } from './issues';

/** Why the issue's fix cannot be made, or null when it can. It runs no solver, so every card can ask. */
export function obstacleTo(doc: EventDocument, issue: Issue): Cause | null {
  switch (issue.kind) {
    case 'unseated':
      return seatShortage(doc, 1)
        ? seatShortage(doc, countGuests(doc).unseated)
        : unlessRoom(whyNoTable(doc, [issue.guest]));
    case 'overfull': {
      const holds = holdsOn(doc, issue.extras, {});
      return holds.length > 0 ? { kind: 'held', holds } : null;
    }
    case 'separation': {
      const cause = unlessRoom(whyNoneLeaves(doc, issue.pair));
      return cause && exchangeFor(doc, issue) ? null : cause;
    }
    case 'split':
      return obstacleToRegrouping(doc, issue);
  }
}

const unlessRoom = (cause: Cause): Cause | null => (cause.kind === 'hasRoom' ? null : cause);

/** Only what no moving of other guests can overcome; the rest is for the solver. */
function obstacleToRegrouping(doc: EventDocument, { group, parts, waiting }: SplitIssue): Cause | null {
  const cause = whySplit(doc, group);
  if (cause.kind === 'hasRoom') return null;
  if (cause.kind === 'feud' || cause.kind === 'tooLarge' || cause.kind === 'held') return cause;

  const size = parts.reduce((sum, part) => sum + part.guests.length, waiting.length);
  const tables = cause.kind === 'anchored' ? [cause.holds[0].table] : doc.tables;
  const canBeCleared = tables.some((table) => {
    const fixed = seatedAt(doc, table.id).filter(
      (guest) => guest.groupId !== group.id && keepsChair(guest, table),
    );
    return !table.locked && fixed.length + size <= table.seats;
  });
  return canBeCleared ? seatShortage(doc, waiting.length) : cause;
}

/** What the planner might prefer to the fix. */
export function alternativesTo(doc: EventDocument, issue: Issue): Remedy[] {
  if (issue.kind === 'overfull') return chairsForEveryoneAt(doc, issue.table);
  return issue.kind === 'split' ? [{ kind: 'acceptSplit', groups: [issue.group] }] : [];
}

/** What would help where there is no fix. */
export function helpFor(doc: EventDocument, issue: Issue, cause: Cause): Remedy[] {
  if (issue.kind !== 'split' || cause.kind !== 'shortOfSeats')
    return remediesFor(doc, { flaw: flawOf(issue), cause });
  // The group is split for want of seats, so what helps its unseated members comes first.
  const [moreSeats] = remediesFor(doc, { flaw: { kind: 'unseated', guests: [...issue.waiting] }, cause });
  return [moreSeats, ...alternativesTo(doc, issue)];
}
