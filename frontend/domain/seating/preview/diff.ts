import { byId, groupBy, guestsByGroup } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import { chairAfterChange } from '../../floorPlan/seatChange';
import { type Constraints, type HoldReason, holdsOn, tableOf } from './constraints';

export type Outcome = 'seated' | 'moved' | 'newChair' | 'lostSeat' | 'stays' | 'stillUnseated';

/** A guest, or members of one group to whom the same thing happens. */
export interface PartyRow {
  /** The first guest's id. */
  key: string;
  outcome: Outcome;
  /** As they are in the proposal. */
  guests: Guest[];
  group: Group | null;
  /** How many of the group attend. */
  groupSize: number;
  from: Table | null;
  to: Table | null;
  hold: HoldReason | null;
}

/** A guest's row and the reason for it are worked out from the plan before and the plan after. */
export interface Comparison {
  before: EventDocument;
  after: EventDocument;
  constraints: Constraints;
}

export const isChange = ({ outcome }: PartyRow): boolean =>
  outcome !== 'stays' && outcome !== 'stillUnseated';

/** The number that a guest's chair has afterwards. Chairs added to a table with corners renumber the others. */
export function chairAfterwards(
  { before, after }: Pick<Comparison, 'before' | 'after'>,
  was: Guest,
): number | null {
  const [table, later] = [tableOf(before, was), tableOf(after, was)];
  if (!table || !later || table.seats === later.seats || was.seatIndex === null) return was.seatIndex;
  return chairAfterChange(table, later.seats, was.seatIndex) ?? was.seatIndex;
}

function outcomeOf(plans: Comparison, was: Guest, now: Guest): Outcome {
  if (now.tableId === null) return was.tableId === null ? 'stillUnseated' : 'lostSeat';
  if (was.tableId === null) return 'seated';
  if (was.tableId !== now.tableId) return 'moved';
  return chairAfterwards(plans, was) === now.seatIndex ? 'stays' : 'newChair';
}

/** Every attending guest, in exactly one row. */
export function partyRows(plans: Comparison): PartyRow[] {
  const { before, after, constraints } = plans;
  const earlier = byId(before.guests);
  const attends = (guest: Guest): boolean => guest.status !== 'absent';
  const holds = new Map(holdsOn(after, after.guests, constraints).map((hold) => [hold.guest, hold.reason]));
  const single = after.guests.filter(attends).map((guest) => {
    const was = earlier.get(guest.id) as Guest;
    const hold = holds.get(guest) ?? (constraints.choices?.has(guest.id) ? 'choice' : null);
    return { guest, was, hold, outcome: outcomeOf(plans, was, guest) };
  });
  const parties = groupBy(single, ({ guest, was, hold, outcome }) =>
    guest.groupId === null ? guest : [guest.groupId, was.tableId, guest.tableId, outcome, hold].join('\n'),
  );

  return [...parties.values()].map((party) => {
    const { guest, was, hold, outcome } = party[0];
    const group = byId(after.groups).get(guest.groupId ?? '') ?? null;
    const members = group ? (guestsByGroup(after.guests).get(group.id) ?? []) : [];
    return {
      key: guest.id,
      outcome,
      guests: party.map((member) => member.guest),
      group,
      groupSize: members.filter(attends).length,
      from: tableOf(after, was),
      to: tableOf(after, guest),
      hold,
    };
  });
}

/** The tables that gain a guest, lose one or change chairs, and those that are new or larger. */
export function changedTableIds({ before, after }: Comparison, rows: readonly PartyRow[]): Set<string> {
  const earlier = byId(before.tables);
  const resized = after.tables.filter((table) => earlier.get(table.id)?.seats !== table.seats);
  const touched = rows.filter(isChange).flatMap((row) => [row.from ?? [], row.to ?? []].flat());
  return new Set([...resized, ...touched].map((table) => table.id));
}

/** How many guests have another table, or gain or lose one, from one proposal to the next. */
export function countReseated(earlier: EventDocument, later: EventDocument): number {
  const was = byId(earlier.guests);
  return later.guests.filter((guest) => guest.tableId !== was.get(guest.id)?.tableId).length;
}
