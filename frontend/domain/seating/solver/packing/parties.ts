import { groupBy } from '../../../event/lookup';
import type { Effort } from '../effort';
import { sum } from '../lists';
import { type Model, NONE } from './model';
import type { Plan } from './plan';

/** What the held guests leave to the others. */
export interface Venue {
  model: Model;
  effort: Effort;
  /** The seats that movable guests can have at each table. */
  room: number[];
  totalRoom: number;
  mostRoom: number;
  /** For each guest, the tables that are reserved for others, or where a held guest separated from them sits. */
  barred: number[][];
  /** For each group, where its held members are and how many; nowhere counts only the confirmed. */
  anchors: (Map<number, number> | undefined)[];
  /** For each group, whether two of its movable members are separated. */
  hasSeparation: boolean[];
}

/** Members of one group who are to share a table. */
export interface Party {
  guests: number[];
  /** The table of held relatives that they must join, or NONE. */
  anchor: number;
  /** The table where most of them sit now, if they may stay there, or NONE. */
  home: number;
  /** How many of them sit there. */
  atHome: number;
  /** The most of them at any other table where they may stay. */
  atSecondHome: number;
}

/** `plan` seats the held guests and nobody else. */
export function surveyVenue(plan: Plan): Venue {
  const { model, effort } = plan;
  const { heldAt, separated, groupOf, confirmed, nowhere } = model;
  const room = model.tables.map(() => 0);
  for (const table of model.openTables) room[table] = Math.max(0, plan.free[table]);
  const barred = model.barredFrom.map((tables) => tables.slice());
  const anchors: Venue['anchors'] = model.members.map(() => undefined);
  const hasSeparation = model.members.map(() => false);
  for (let guest = 0; guest < heldAt.length; guest++) {
    const table = heldAt[guest];
    const group = groupOf[guest];
    if (table === NONE) {
      if (model.members[group].length > 1)
        hasSeparation[group] ||= separated[guest].some(
          (other) => groupOf[other] === group && heldAt[other] === NONE,
        );
    } else if (table !== nowhere || confirmed[guest]) {
      const counts = (anchors[group] ??= new Map());
      counts.set(table, (counts.get(table) ?? 0) + 1);
      if (table !== nowhere) for (const other of separated[guest]) barred[other].push(table);
    }
  }
  effort.spent += 12 * heldAt.length;
  const totalRoom = limitReservedRoom(model, room);
  return { model, effort, room, totalRoom, mostRoom: Math.max(0, ...room), barred, anchors, hasSeparation };
}

/** A reserved table has no more room than its circle has movable members. Returns the room at all tables. */
function limitReservedRoom({ tables, openTables, movable, barredFrom }: Model, room: number[]): number {
  const alike = [...groupBy(movable, (guest) => barredFrom[guest])];
  let total = 0;
  for (const [circleId, own] of groupBy(openTables, (table) => tables[table].reservedFor ?? '')) {
    const members = circleId
      ? sum(alike.map(([barred, guests]) => (barred.includes(own[0]) ? 0 : guests.length)))
      : Infinity;
    for (const table of own) room[table] = Math.min(room[table], members);
    total += Math.min(members, sum(own.map((table) => room[table])));
  }
  return total;
}

export const mayJoin = (venue: Venue, guest: number, table: number): boolean =>
  venue.room[table] > 0 && !venue.barred[guest].includes(table);

/** Whether separations and reservations leave the guest any table at all. */
export const hasAnyTable = (venue: Venue, guest: number): boolean =>
  venue.model.openTables.some((table) => mayJoin(venue, guest, table));

export function formParty(venue: Venue, guests: number[], anchor: number = NONE): Party {
  const { home, nowhere } = venue.model;
  venue.effort.spent += 8 + 2 * guests.length;
  const seated = guests.filter((guest) => home[guest] !== nowhere);
  if (seated.length === 0) return { guests, anchor, home: NONE, atHome: 0, atSecondHome: 0 };

  const homes = new Map<number, number>();
  for (const guest of seated) homes.set(home[guest], (homes.get(home[guest]) ?? 0) + 1);
  let first = NONE;
  let most = 0;
  let second = 0;
  homes.forEach((count, table) => {
    if (anchor !== NONE && table !== anchor) return;
    if (venue.room[table] === 0 || guests.some((guest) => venue.barred[guest].includes(table))) return;
    second = Math.max(second, Math.min(most, count));
    if (count > most) [first, most] = [table, count];
  });
  venue.effort.spent += 25 + 6 * guests.length;
  return { guests, anchor, home: first, atHome: most, atSecondHome: second };
}
