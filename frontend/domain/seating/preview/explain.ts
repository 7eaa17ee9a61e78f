import { byId, needsSeat, seatedAt } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import { hasNoChair } from '../byHand';
import {
  type Cause,
  isSplit,
  seatShortage,
  whyNeverWhole,
  whyNoneLeaves,
  whyNoTable,
  whySplit,
} from './causes';
import { type Constraints, tableOf } from './constraints';

export type Flaw =
  | { kind: 'unseated'; guests: Guest[] }
  | { kind: 'split'; group: Group }
  | { kind: 'overfull'; table: Table; extra: number }
  | { kind: 'sharing'; pair: [Guest, Guest]; table: Table };

export interface Explanation {
  key: string;
  flaw: Flaw;
  cause: Cause;
}

/** One explanation for a shortage of seats, and one for each guest whom the free seats do not suit. */
function explainUnseated(doc: EventDocument, guests: Guest[], constraints: Constraints = {}): Explanation[] {
  const shortage = seatShortage(doc, guests.length, constraints);
  const all: Explanation[] = shortage
    ? [{ key: 'shortage', flaw: { kind: 'unseated', guests }, cause: shortage }]
    : [];
  const noSeatIsFree = seatShortage(doc, 1, constraints) !== null;
  if (noSeatIsFree) return all;

  for (const guest of guests) {
    const cause = whyNoTable(doc, [guest], constraints);
    if (cause.kind === 'hasRoom') continue;
    all.push({ key: `unseated ${guest.id}`, flaw: { kind: 'unseated', guests: [guest] }, cause });
  }
  return all;
}

const explainSplit = (doc: EventDocument, group: Group, constraints: Constraints): Explanation => ({
  key: `split ${group.id}`,
  flaw: { kind: 'split', group },
  cause: whySplit(doc, group, constraints),
});

function explainOverfull(doc: EventDocument, constraints: Constraints): Explanation[] {
  return doc.tables.flatMap((table): Explanation[] => {
    const guests = seatedAt(doc, table.id);
    const standing = guests.filter((guest) => hasNoChair(guest, table));
    const extra = standing.length;
    if (extra === 0) return [];
    // With a chair free at the table, only what holds the standing guests is in the way.
    const cause = whyNoneLeaves(doc, guests.length > table.seats ? guests : standing, constraints);
    return [{ key: `overfull ${table.id}`, flaw: { kind: 'overfull', table, extra }, cause }];
  });
}

function explainSharing(doc: EventDocument, constraints: Constraints): Explanation[] {
  const guests = byId(doc.guests);
  return doc.separations.flatMap(({ id, guestAId, guestBId }): Explanation[] => {
    const pair = [guests.get(guestAId), guests.get(guestBId)] as [Guest, Guest];
    const table = pair[0].tableId === pair[1].tableId && tableOf(doc, pair[0]);
    if (!table) return [];
    const cause = whyNoneLeaves(doc, pair, constraints);
    return [{ key: `sharing ${id}`, flaw: { kind: 'sharing', pair, table }, cause }];
  });
}

/** The split groups that could never be whole, when there are several to accept at once; otherwise none. */
export function splitsToAcceptAtOnce(doc: EventDocument, flaws: readonly Flaw[]): Group[] {
  const groups = flaws.flatMap((flaw) =>
    flaw.kind === 'split' && whyNeverWhole(doc, flaw.group) ? flaw.group : [],
  );
  return groups.length > 1 ? groups : [];
}

/** Everything that is imperfect in a plan, the gravest first. A guest left out by choice is no flaw. */
export function explainPlan(doc: EventDocument, constraints: Constraints): Explanation[] {
  const waiting = doc.guests.filter((guest) => needsSeat(guest) && !constraints.choices?.has(guest.id));
  return [
    ...explainUnseated(doc, waiting, constraints),
    ...explainOverfull(doc, constraints),
    ...explainSharing(doc, constraints),
    ...doc.groups
      .filter((group) => isSplit(doc, group))
      .map((group) => explainSplit(doc, group, constraints)),
  ];
}
