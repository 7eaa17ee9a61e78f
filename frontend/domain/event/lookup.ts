import type { EventDocument, Guest, Separation } from './schema';

/** Caches by the identity of the input. Edits never mutate, so an unchanged list keeps its result. */
export function cachedBy<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input) as Output;
  };
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const byId = cachedBy(
  (items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])),
) as <Item extends { id: string }>(items: readonly Item[]) => ReadonlyMap<string, Item>;

/** The guests of each occupied table, in chair order. */
export const guestsByTable = cachedBy((guests: readonly Guest[]): ReadonlyMap<string, readonly Guest[]> => {
  const tables = groupBy(guests, (guest) => guest.tableId);
  for (const seated of tables.values()) seated.sort((a, b) => (a.seatIndex ?? 0) - (b.seatIndex ?? 0));
  return tables;
});

export const seatedAt = (doc: EventDocument, tableId: string): readonly Guest[] =>
  guestsByTable(doc.guests).get(tableId) ?? [];

export const seatCount = (doc: EventDocument): number =>
  doc.tables.reduce((sum, table) => sum + table.seats, 0);

/** Confirmed and pending guests. */
export const attendingGuests = (doc: Pick<EventDocument, 'guests'>): Guest[] =>
  doc.guests.filter((guest) => guest.status !== 'absent');

/** The members of each group, absent ones included. */
export const guestsByGroup = cachedBy((guests: readonly Guest[]): ReadonlyMap<string, readonly Guest[]> =>
  groupBy(guests, (guest) => guest.groupId),
);

/** The members of each circle, absent ones included. */
export const guestsByCircle = cachedBy((guests: readonly Guest[]): ReadonlyMap<string, readonly Guest[]> => {
  const members = new Map<string, Guest[]>();
  for (const guest of guests)
    for (const id of guest.circleIds) if (!members.get(id)?.push(guest)) members.set(id, [guest]);
  return members;
});

/** For each guest in a separation, the ids of those they may not share a table with. */
export const separatedFrom = cachedBy(
  (separations: readonly Separation[]): ReadonlyMap<string, ReadonlySet<string>> => {
    const others = new Map<string, Set<string>>();
    for (const { guestAId, guestBId } of separations) {
      others.set(guestAId, (others.get(guestAId) ?? new Set<string>()).add(guestBId));
      others.set(guestBId, (others.get(guestBId) ?? new Set<string>()).add(guestAId));
    }
    return others;
  },
);

/** Absent guests count as neither seated nor unseated. */
export const needsSeat = (guest: Guest): boolean => guest.status !== 'absent' && guest.tableId === null;

/** The guest with no chair. Losing the seat clears the lock. */
export const withoutSeat = (guest: Guest): Guest => ({
  ...guest,
  tableId: null,
  seatIndex: null,
  locked: false,
});

export const idsOf = (items: readonly { id: string }[]): string[] => items.map(({ id }) => id);
