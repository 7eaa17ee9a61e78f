import { times } from '@/testing/buildEvent';

import { solve } from '..';

/** A behaviour must hold whatever the seed, so each test runs with several. */
export function forEachSeed(doc, request, check) {
  for (let seed = 1; seed <= 8; seed++) {
    const proposal = solve(doc, { mode: 'fewestChanges', seed, ...request });
    const tableOf = (id) => proposal.seats.get(id)?.tableId ?? null;
    const chairOf = (id) => proposal.seats.get(id)?.seatIndex;
    const guestsAt = (tableId) => doc.guests.filter(({ id }) => tableOf(id) === tableId);
    const tablesOf = (test) => new Set(doc.guests.filter(test).map(({ id }) => tableOf(id)));
    check({ ...proposal, tableOf, chairOf, guestsAt, tablesOf });
  }
}

export const family = (groupId, size, fields = {}) => times(size, () => ({ groupId, ...fields }));

/** The guests on a table's chairs in order, from chair 0; null leaves a chair empty. */
export const seatedAt = (tableId, guests) =>
  guests.flatMap((guest, seatIndex) => (guest ? [{ ...guest, tableId, seatIndex }] : []));

export const tablesSeating = (...sizes) => sizes.map((seats) => ({ seats }));
