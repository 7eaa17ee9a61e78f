import { byId, cachedBy, groupBy, guestsByGroup, needsSeat, seatedAt } from '../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../event/schema';
import { hasNoChair } from '../seating/byHand';
import type { Flaw } from '../seating/preview/explain';

export interface UnseatedIssue {
  kind: 'unseated';
  key: string;
  guest: Guest;
}

export interface OverfullIssue {
  kind: 'overfull';
  key: string;
  table: Table;
  /** Those past the table's last chair. */
  extras: readonly Guest[];
}

export interface SeparationIssue {
  kind: 'separation';
  key: string;
  table: Table;
  pair: readonly [Guest, Guest];
}

export interface SplitIssue {
  kind: 'split';
  key: string;
  group: Group;
  /** The members at each table, largest part first. */
  parts: readonly { table: Table; guests: readonly Guest[] }[];
  /** Confirmed members with no seat, who count as one more part. */
  waiting: readonly Guest[];
}

/** An issue keeps its `key` for as long as it lasts. */
export type Issue = UnseatedIssue | OverfullIssue | SeparationIssue | SplitIssue;

function overfullTables(doc: EventDocument): OverfullIssue[] {
  return doc.tables.flatMap((table) => {
    const extras = seatedAt(doc, table.id).filter((guest) => hasNoChair(guest, table));
    return extras.length > 0 ? { kind: 'overfull', key: `overfull:${table.id}`, table, extras } : [];
  });
}

function brokenSeparations(doc: EventDocument): SeparationIssue[] {
  const guests = byId(doc.guests);
  const issues: SeparationIssue[] = [];
  for (const { id, guestAId, guestBId } of doc.separations) {
    const a = guests.get(guestAId);
    const b = guests.get(guestBId);
    if (!a?.tableId || a.tableId !== b?.tableId) continue;
    const table = byId(doc.tables).get(a.tableId) as Table;
    issues.push({ kind: 'separation', key: `separation:${id}`, table, pair: [a, b] });
  }
  return issues;
}

function splitGroups(doc: EventDocument): SplitIssue[] {
  const tables = byId(doc.tables);
  const issues: SplitIssue[] = [];
  for (const group of doc.groups) {
    if (!group.keepTogether) continue;
    const members = guestsByGroup(doc.guests).get(group.id) ?? [];
    if (members.every((guest) => guest.tableId === members[0].tableId)) continue;
    const seated = groupBy(members, (guest) => guest.tableId);
    const waiting = members.filter((guest) => guest.status === 'confirmed' && guest.tableId === null);
    if (seated.size + Math.min(1, waiting.length) < 2) continue;
    const parts = [...seated]
      .map(([tableId, guests]) => ({ table: tables.get(tableId) as Table, guests }))
      .sort((a, b) => b.guests.length - a.guests.length);
    issues.push({ kind: 'split', key: `split:${group.id}`, group, parts, waiting });
  }
  return issues;
}

/**
 * Everything wrong with the seating, gravest kind first. A guest whose want of a seat is part of a
 * group's split is named there and not again as unseated.
 */
export const findIssues = cachedBy((doc: EventDocument): readonly Issue[] => {
  const splits = splitGroups(doc);
  const named = new Set(splits.flatMap((split) => split.waiting));
  const unseated = doc.guests
    .filter((guest) => needsSeat(guest) && !named.has(guest))
    .map((guest): UnseatedIssue => ({ kind: 'unseated', key: `unseated:${guest.id}`, guest }));
  return [...overfullTables(doc), ...brokenSeparations(doc), ...unseated, ...splits];
});

/** The issue as the preview knows it, for the same title and remedies. */
export function flawOf(issue: Issue): Flaw {
  switch (issue.kind) {
    case 'unseated':
      return { kind: 'unseated', guests: [issue.guest] };
    case 'overfull':
      return { kind: 'overfull', table: issue.table, extra: issue.extras.length };
    case 'separation':
      return { kind: 'sharing', pair: [...issue.pair], table: issue.table };
    case 'split':
      return { kind: 'split', group: issue.group };
  }
}

function tablesOf(issue: Issue): Table[] {
  if (issue.kind === 'unseated') return [];
  return issue.kind === 'split' ? issue.parts.map((part) => part.table) : [issue.table];
}

/** The ids of the tables that carry a mark. */
export const tablesWithIssues = cachedBy(
  (doc: EventDocument): Set<string> =>
    new Set(
      findIssues(doc)
        .flatMap(tablesOf)
        .map((table) => table.id),
    ),
);

/** The issues that an edit brought about or made worse, other than guests it left with no seat. */
export function issuesCaused(before: EventDocument, after: EventDocument): Exclude<Issue, UnseatedIssue>[] {
  const earlier = new Map(findIssues(before).map((issue) => [issue.key, extentOf(issue)]));
  return findIssues(after)
    .filter((issue) => issue.kind !== 'unseated')
    .filter((issue) => extentOf(issue) > (earlier.get(issue.key) ?? 0));
}

function extentOf(issue: Issue): number {
  if (issue.kind === 'overfull') return issue.extras.length;
  // Seating a waiting member away from the others is as much a new split as moving one.
  return issue.kind === 'split' ? 2 * issue.parts.length + Math.min(1, issue.waiting.length) : 1;
}
