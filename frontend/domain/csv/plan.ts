// What an import would do, person by person. Nothing changes until `applyImport`.
import type { Translate } from '@/locales';

import { circleNamed } from '../circles/edits';
import { checkCount } from '../event/limits';
import { byId, groupBy, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Status, Table } from '../event/schema';
import { foldText, remembered, textOrder } from '../guests/names';
import { type Change, changesFor, type Field, isSameName } from './changes';
import { circleMerger } from './circles';
import { type GroupRef, placeInGroups } from './groups';
import { type Answers, matchGuests } from './match';
import type { ListedGuest, ReadRow } from './readRows';
import { type Arrivals, type Seat, tableCalled } from './tables';
import { statusOf } from './vocabulary';

/** What the planner has decided in the preview. */
export interface Decisions {
  answers: Answers;
  /** Row numbers. */
  skipped: ReadonlySet<number>;
  /** By `tickKey`, the changes that she has ticked or unticked. */
  ticks: ReadonlyMap<string, boolean>;
  /** The ids of those not in the file whom she marks absent. */
  absent: ReadonlySet<string>;
}

export const NO_DECISIONS: Decisions = {
  answers: new Map(),
  skipped: new Set(),
  ticks: new Map(),
  absent: new Set(),
};

export const tickKey = ({ key }: ListedGuest, field: Field): string => `${key} ${field}`;

export type Outcome = 'added' | 'updated' | 'unchanged' | 'unsure';

/** One person on a row that is imported. */
export interface Entry {
  listed: ListedGuest;
  /** The guest whom they are, if the event has them. */
  guest: Guest | null;
  /** Whom they may be, where the planner is asked. */
  candidates: readonly Guest[];
  outcome: Outcome;
  changes: Change[];
  status: Status;
  group: GroupRef | null;
  circles: string[];
  /** Where the import seats them. */
  seat: Seat | null;
}

export interface ImportPlan {
  entries: ReadonlyMap<ListedGuest, Entry>;
  counts: Record<Outcome, number>;
  /** The guests who are not in the file and not yet absent, and those of them to be marked so. */
  missing: Guest[];
  markedAbsent: Guest[];
  /** The seated guests who become absent. */
  losingSeats: Guest[];
  newTables: Arrivals[];
  overfull: Table[];
  /** The locked tables that the file would have seated newcomers at. */
  closed: Table[];
}

export const takes = ({ changes }: Entry, field: Field): boolean =>
  changes.some((change) => change.field === field && change.isTicked);

const keyOf = remembered(foldText);

/** Keeps only the seats that will be taken. A new companion does not go ahead of a host who stays elsewhere. */
function settleSeats(doc: EventDocument, entries: ReadonlyMap<ListedGuest, Entry>): Table[] {
  const closed = new Set<Table>();
  for (const entry of entries.values()) {
    const { seat, guest, listed } = entry;
    if (!seat) continue;
    const host = listed.host && entries.get(listed.host);
    const hostsTable = host?.guest && !host.seat && byId(doc.tables).get(host.guest.tableId ?? '');
    const isApart = hostsTable && !isSameName(hostsTable.name, seat.at.name);
    if (entry.status === 'absent' || (guest ? !takes(entry, 'table') : isApart)) entry.seat = null;
    else if (seat.at.table?.locked) {
      closed.add(seat.at.table);
      entry.seat = null;
    }
  }
  return [...closed];
}

function planTables(
  doc: EventDocument,
  entries: readonly Entry[],
  leaving: ReadonlySet<Guest>,
  t: Translate,
): Pick<ImportPlan, 'newTables' | 'overfull'> {
  const seats = entries.flatMap(({ seat }) => seat ?? []);
  const arrivals = [...groupBy(seats, ({ at }) => keyOf(at.name)).values()].map((same) => ({
    at: same[0].at,
    chairs: same.map(({ chair }) => chair),
  }));
  const order = textOrder(t.language);
  return {
    newTables: arrivals.filter(({ at }) => !at.table).sort((a, b) => order(a.at.name, b.at.name)),
    overfull: arrivals.flatMap(({ at: { table }, chairs }) => {
      const staying = table ? seatedAt(doc, table.id).filter((guest) => !leaving.has(guest)) : [];
      return table && staying.length + chairs.length > table.seats ? table : [];
    }),
  };
}

/** Refuses an import that would take the event past a limit. */
export function planImport(
  doc: EventDocument,
  rows: readonly ReadRow[],
  decisions: Decisions,
  t: Translate,
): ImportPlan {
  // Rows that are left out still say who is in the file.
  const everyone = rows.flatMap(({ people }) => people);
  const matching = matchGuests(doc, everyone, decisions.answers);
  const circlesFor = circleMerger(doc, everyone, matching, t);
  const menu = new Set(everyone.map(({ dish }) => dish));
  const tableFor = remembered((text) => tableCalled(doc, text, t));
  const isTicked = (listed: ListedGuest, field: Field, byDefault: boolean): boolean =>
    decisions.ticks.get(tickKey(listed, field)) ?? byDefault;

  const imported = rows.filter(({ number, faults }) => faults.length === 0 && !decisions.skipped.has(number));
  const all = imported
    .flatMap(({ people }) => people)
    .map((listed): Entry => {
      const guest = matching.matches.get(listed) ?? null;
      const candidates = matching.doubts.get(listed) ?? [];
      const isUnsure = !guest && candidates.length > 0 && decisions.answers.get(listed.key) !== null;
      const circles = circlesFor(listed, guest);
      const seat = listed.table && !isUnsure ? { at: tableFor(listed.table), chair: listed.chair } : null;
      const changes = guest ? changesFor(doc, listed, guest, { circles, seat, menu }, t) : [];
      for (const change of changes)
        change.isTicked = !change.isLocked && isTicked(listed, change.field, change.isTicked);
      const keepsStatus = guest && !changes.some((change) => change.field === 'status' && change.isTicked);
      const status = keepsStatus ? guest.status : statusOf(listed.reply ?? 'pending');
      return {
        listed,
        guest,
        candidates,
        outcome: isUnsure ? 'unsure' : guest ? 'unchanged' : 'added',
        changes: status === 'absent' ? changes.filter(({ field }) => field !== 'table') : changes,
        status,
        group: null,
        circles,
        seat,
      };
    });

  const sure = all.filter(({ outcome }) => outcome !== 'unsure');
  const placings = placeInGroups(doc, sure, ({ listed }, byDefault) => isTicked(listed, 'group', byDefault));
  const counts = { added: 0, updated: 0, unchanged: 0, unsure: 0 };
  for (const entry of all) {
    const { group = null, change } = placings.get(entry) ?? {};
    entry.group = group;
    if (change) entry.changes.push(change);
    if (entry.changes.some((one) => one.isTicked)) entry.outcome = 'updated';
    counts[entry.outcome] += 1;
  }
  const entries = new Map(all.map((entry) => [entry.listed, entry]));
  const closed = settleSeats(doc, entries);

  const isUndecided = (listed: ListedGuest): boolean =>
    !matching.matches.has(listed) && decisions.answers.get(listed.key) !== null;
  const inFile = new Set([
    ...matching.matches.values(),
    ...[...matching.doubts].flatMap(([listed, candidates]) => (isUndecided(listed) ? candidates : [])),
  ]);
  const missing = doc.guests.filter((guest) => !inFile.has(guest) && guest.status !== 'absent');
  const markedAbsent = missing.filter(({ id }) => decisions.absent.has(id));
  const losingSeats = [
    ...sure.flatMap(({ guest, status }) => (guest && status === 'absent' ? guest : [])),
    ...markedAbsent,
  ].filter(({ tableId }) => tableId !== null);
  const movers = sure.flatMap(({ guest, seat }) => (guest && seat ? guest : []));
  const tables = planTables(doc, sure, new Set([...losingSeats, ...movers]), t);

  const circles = new Set(
    sure.flatMap((entry) => (!entry.guest || takes(entry, 'circles') ? entry.circles.map(keyOf) : [])),
  );
  checkCount('guests', doc.guests.length + counts.added);
  checkCount('tables', doc.tables.length + tables.newTables.length);
  checkCount('circles', doc.circles.length + [...circles].filter((name) => !circleNamed(doc, name)).length);
  return { entries, counts, missing, markedAbsent, losingSeats, closed, ...tables };
}

/** The answers with every open question answered: by the closest guest that is still free, or as someone new. */
export function withAllAnswered(plan: ImportPlan, answers: Answers, areSame: boolean): Answers {
  const entries = [...plan.entries.values()];
  const taken = new Set(entries.map(({ guest }) => guest));
  const next = new Map(answers);
  for (const { listed, candidates } of entries.filter(({ outcome }) => outcome === 'unsure')) {
    const guest = (areSame && candidates.find((candidate) => !taken.has(candidate))) || null;
    taken.add(guest);
    next.set(listed.key, guest?.id ?? null);
  }
  return next;
}
