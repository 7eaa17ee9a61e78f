import { byId, cachedBy, groupBy, guestsByGroup } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import { chairAfterChange } from '../../floorPlan/seatChange';
import { groupOf } from '../byHand';
import { type HoldReason, holdsOn, tableOf } from '../constraints';
import { isFirstSeating, type Preview } from './preview';

/** In the order in which changes are listed. */
const OUTCOMES = ['lostSeat', 'seated', 'moved', 'newChair', 'newNumber', 'stays', 'stillUnseated'] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** A guest, or members of one household to whom the same thing happens. */
export interface PartyRow {
  /** The first guest's id. */
  key: string;
  outcome: Outcome;
  /** As they are in the preview. */
  guests: Guest[];
  group: Group | null;
  /** How many of the group attend. */
  groupSize: number;
  from: Table | null;
  to: Table | null;
  hold: HoldReason | null;
}

type Plans = Pick<Preview, 'before' | 'after'>;

/** The number that a guest's chair has afterwards. Chairs added to a table with corners renumber the others. */
export function chairAfterwards({ before, after }: Plans, was: Guest): number | null {
  const [table, later] = [tableOf(before, was), tableOf(after, was)];
  if (!table || !later || table.seats === later.seats || was.seatIndex === null) return was.seatIndex;
  return chairAfterChange(table, later.seats, was.seatIndex) ?? was.seatIndex;
}

function outcomeOf(plans: Plans, now: Guest): Outcome {
  const was = byId(plans.before.guests).get(now.id) as Guest;
  if (now.tableId === null) return was.tableId === null ? 'stillUnseated' : 'lostSeat';
  if (was.tableId === null) return 'seated';
  if (was.tableId !== now.tableId) return 'moved';
  if (chairAfterwards(plans, was) !== now.seatIndex) return 'newChair';
  // A lock promises the chair, so even a new number for it is shown.
  return was.locked && was.seatIndex !== now.seatIndex ? 'newNumber' : 'stays';
}

const isChange = (outcome: Outcome): boolean => outcome !== 'stays' && outcome !== 'stillUnseated';

const attends = (guest: Guest): boolean => guest.status !== 'absent';

/** The rows of these guests of the preview, in the order of their first members. */
export function partyRows(preview: Preview, guests: readonly Guest[]): PartyRow[] {
  const { before, after, request } = preview;
  const { constraints } = request;
  const holds = new Map(holdsOn(after, guests, constraints).map((hold) => [hold.guest, hold.reason]));
  const single = guests.filter(attends).map((guest) => ({
    guest,
    group: groupOf(after, guest),
    was: byId(before.guests).get(guest.id) as Guest,
    hold: holds.get(guest) ?? (constraints.choices?.has(guest.id) ? 'choice' : null),
    outcome: outcomeOf(preview, guest),
  }));
  const parties = groupBy(single, ({ guest, group, was, hold, outcome }) =>
    group?.keepTogether ? [group.id, was.tableId, guest.tableId, outcome, hold].join('\n') : guest,
  );

  return [...parties.values()].map((party) => {
    const { guest, group, was, hold, outcome } = party[0];
    return {
      key: guest.id,
      outcome,
      guests: party.map((member) => member.guest),
      group,
      groupSize: (guestsByGroup(after.guests).get(group?.id ?? '') ?? []).filter(attends).length,
      from: tableOf(after, was),
      to: tableOf(after, guest),
      hold,
    };
  });
}

export interface Changes {
  /** Those who get a seat, lose one, or change table or chair. */
  guests: ReadonlySet<Guest>;
  /** How many of them have each outcome. */
  counts: Record<Outcome, number>;
  /** Their rows, the gravest first. A first seating is all new, so it has none. */
  rows: readonly PartyRow[];
  /** The tables that gain a guest, lose one or change chairs, and those that are new or larger. */
  tableIds: ReadonlySet<string>;
}

function resizedTables(before: EventDocument, after: EventDocument): string[] {
  return after.tables.flatMap(({ id, seats }) => (byId(before.tables).get(id)?.seats === seats ? [] : id));
}

export const changesOf = cachedBy((preview: Preview): Changes => {
  const { before, after } = preview;
  const guests = after.guests.filter((guest) => isChange(outcomeOf(preview, guest)));
  const had = ({ id }: Guest): string | null => byId(before.guests).get(id)?.tableId ?? null;
  const counts = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0])) as Changes['counts'];
  for (const guest of guests) counts[outcomeOf(preview, guest)]++;
  const listed = isFirstSeating(preview) ? guests.filter(had) : guests;
  const touched = guests.flatMap((guest) => [had(guest) ?? [], guest.tableId ?? []].flat());
  return {
    guests: new Set(guests),
    counts,
    rows: partyRows(preview, listed).sort(
      (a, b) => OUTCOMES.indexOf(a.outcome) - OUTCOMES.indexOf(b.outcome),
    ),
    tableIds: new Set([...resizedTables(before, after), ...touched]),
  };
});
