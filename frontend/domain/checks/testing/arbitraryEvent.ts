import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

const seldom = fc.nat(6).map((roll) => roll === 6);
const table = fc.record({
  seats: fc.integer({ min: 1, max: 8 }),
  locked: seldom,
  shape: fc.constantFrom('round', 'rect'),
  isReserved: seldom,
  sides: fc.constantFrom('both', 'one'),
});
const guest = fc.record({
  status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'pending', 'absent'),
  group: fc.nat(6),
  table: fc.nat(5),
  skipsChair: seldom,
  isInCircle: fc.boolean(),
  locked: seldom,
});

/** Small events as careless hands leave them: overfull tables, broken separations, split groups, unmet wishes and locks. */
export const arbitraryEvent = fc
  .record({
    tables: fc.array(table, { minLength: 1, maxLength: 5 }),
    guests: fc.array(guest, { minLength: 2, maxLength: 22, size: 'max' }),
    groups: fc.array(fc.record({ keepTogether: seldom.map((off) => !off) }), { maxLength: 4 }),
    pairs: fc.array(fc.tuple(fc.nat(21), fc.nat(21)), { maxLength: 10 }),
    wishes: fc.array(
      fc.tuple(fc.constantFrom('sameTable', 'beside', 'notBeside', 'near', 'far'), fc.nat(21), fc.nat(21)),
      { maxLength: 3 },
    ),
  })
  .map(({ tables, guests, groups, pairs, wishes }) => {
    const nextChair = tables.map(() => 0);
    const seat = ({ table, skipsChair, locked }) => {
      nextChair[table] += skipsChair ? 2 : 1;
      return { tableId: `t${table + 1}`, seatIndex: nextChair[table] - 1, locked };
    };
    const guestId = (pick) => `g${(pick % guests.length) + 1}`;
    const separations = pairs.map((pair) => pair.map(guestId).sort()).filter(([a, b]) => a !== b);
    return buildEvent({
      tables: tables.map(({ isReserved, ...fields }) => ({
        ...fields,
        reservedFor: isReserved ? 'c1' : null,
      })),
      groups,
      circles: [{}],
      roomElements: [{}],
      wishes: wishes.flatMap(([kind, a, b]) => {
        if (kind === 'near' || kind === 'far') return { kind, guestId: guestId(a), placeId: 'e1' };
        return guestId(a) === guestId(b) ? [] : { kind, guestAId: guestId(a), guestBId: guestId(b) };
      }),
      separations: [...new Map(separations.map((pair) => [pair.join(), pair])).values()],
      guests: guests.map((draft) => ({
        status: draft.status,
        circleIds: draft.isInCircle ? ['c1'] : [],
        groupId: draft.group < groups.length ? `f${draft.group + 1}` : null,
        ...(draft.status !== 'absent' && draft.table < tables.length ? seat(draft) : {}),
      })),
    });
  });
