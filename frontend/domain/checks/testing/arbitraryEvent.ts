import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

const seldom = fc.nat(6).map((roll) => roll === 6);
const table = fc.record({
  seats: fc.integer({ min: 1, max: 8 }),
  locked: seldom,
  shape: fc.constantFrom('round', 'rect'),
  sides: fc.constantFrom('both', 'one'),
});
const guest = fc.record({
  status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'pending', 'absent'),
  group: fc.nat(6),
  table: fc.nat(5),
  skipsChair: seldom,
  locked: seldom,
});

/** Small events as careless hands leave them: overfull tables, broken separations, split groups and locks. */
export const arbitraryEvent = fc
  .record({
    tables: fc.array(table, { minLength: 1, maxLength: 5 }),
    guests: fc.array(guest, { minLength: 2, maxLength: 22, size: 'max' }),
    groups: fc.array(fc.record({ keepTogether: seldom.map((off) => !off) }), { maxLength: 4 }),
    pairs: fc.array(fc.tuple(fc.nat(21), fc.nat(21)), { maxLength: 10 }),
  })
  .map(({ tables, guests, groups, pairs }) => {
    const nextChair = tables.map(() => 0);
    const seat = ({ table, skipsChair, locked }) => {
      nextChair[table] += skipsChair ? 2 : 1;
      return { tableId: `t${table + 1}`, seatIndex: nextChair[table] - 1, locked };
    };
    const separations = pairs
      .map((pair) => pair.map((pick) => `g${(pick % guests.length) + 1}`).sort())
      .filter(([a, b]) => a !== b);
    return buildEvent({
      tables,
      groups,
      separations: [...new Map(separations.map((pair) => [pair.join(), pair])).values()],
      guests: guests.map((draft) => ({
        status: draft.status,
        groupId: draft.group < groups.length ? `f${draft.group + 1}` : null,
        ...(draft.status !== 'absent' && draft.table < tables.length ? seat(draft) : {}),
      })),
    });
  });
