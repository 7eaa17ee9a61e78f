import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { isChange } from './diff';
import { isHeading, linesOf, withMatchesFirst } from './listing';
import { describeMotive, describeOutcome, rowMembers, rowTitle } from './rowWording';
import { arbitraryReview, areSeparated, guestIn, preview, rowsOf, sittingAt, t } from './testing/drive';

const listed = (review, view = {}) =>
  linesOf(review.sections, { filter: 'changes', tableId: null, query: '', ...view }).map((line) => {
    if (isHeading(line)) return line.table?.name;
    const motive = review.motives.get(line);
    return [rowTitle(line, t), describeOutcome(line, t), motive && describeMotive(motive, line, t)]
      .filter(Boolean)
      .join(' / ');
  });

test('the rows and the summary tell exactly what the proposal does', () => {
  fc.assert(
    fc.property(arbitraryReview, (review) => {
      const { before, after, summary } = review;
      const rows = rowsOf(review);
      const ids = (guests) => guests.map((guest) => guest.id).sort();
      expect(ids(rows.flatMap((row) => row.guests))).toEqual(
        ids(before.guests.filter((guest) => guest.status !== 'absent')),
      );
      for (const row of rows) {
        for (const { id, groupId } of row.guests) {
          const [was, now] = [guestIn(before, id), guestIn(after, id)];
          expect([row.from?.id ?? null, row.to?.id ?? null, row.group?.id ?? null]).toEqual([
            was.tableId,
            now.tableId,
            groupId,
          ]);
          expect(isChange(row)).toBe(was.tableId !== now.tableId || was.seatIndex !== now.seatIndex);
        }
      }
      const count = (...outcomes) =>
        rows.filter((row) => outcomes.includes(row.outcome)).flatMap((row) => row.guests).length;
      expect(summary.moved).toBe(count('moved'));
      expect(summary.seated).toEqual({
        before: count('moved', 'newChair', 'stays', 'lostSeat'),
        after: count('moved', 'newChair', 'stays', 'seated'),
      });
      expect(summary.unseated).toEqual({
        before: count('seated', 'stillUnseated'),
        after: count('lostSeat', 'stillUnseated'),
      });
      const chairs = (doc, table) => `${sittingAt(doc, table).map((guest) => [guest.id, guest.seatIndex])}`;
      for (const table of after.tables)
        expect(review.changedTableIds.has(table.id)).toBe(chairs(before, table) !== chairs(after, table));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('every motive is borne out by the two plans', () => {
  const kinds = new Set();
  fc.assert(
    fc.property(arbitraryReview, ({ before, after, motives }) => {
      for (const [row, motive] of motives) {
        const { guests, from, to, outcome } = row;
        kinds.add(motive.kind);
        const tablesOf = ({ id }) => [guestIn(before, id).tableId, guestIn(after, id).tableId];
        if (motive.kind === 'closesUp')
          expect(row).toMatchObject({ outcome: 'newChair', group: expect.anything() });
        if (motive.kind === 'wasOverfull') expect(sittingAt(before, from).length).toBeGreaterThan(from.seats);
        if (motive.kind === 'apartFrom') {
          for (const foe of motive.guests) {
            expect(guests.some((guest) => areSeparated(after, guest, foe))).toBe(true);
            expect(tablesOf(foe)).toContain(from.id);
            expect(tablesOf(foe)[1]).not.toBe(to?.id);
          }
        }
        if (motive.kind === 'joins') {
          for (const member of motive.guests)
            expect([member.groupId, tablesOf(member)[1]]).toEqual([guests[0].groupId, to.id]);
        }
        if (motive.kind !== 'makesRoom') continue;
        const oldChairs = guests.map(({ id }) => guestIn(before, id).seatIndex);
        for (const other of motive.rows) {
          expect(other.to.id).toBe(from.id);
          if (outcome === 'newChair')
            expect(other.guests.some((guest) => oldChairs.includes(guest.seatIndex))).toBe(true);
          else expect(other.from?.id).not.toBe(from.id);
        }
        if (outcome !== 'newChair')
          expect(sittingAt(after, from).length + guests.length).toBeGreaterThan(from.seats);
      }
    }),
    { seed: 6, numRuns: 400 },
  );
  expect(kinds.size).toBe(5);
});

describe('a late couple', () => {
  const review = preview(
    buildEvent({
      groups: [{ name: 'Ruiz family' }, { name: 'Chen family' }],
      tables: [{ seats: 2 }, { seats: 4 }],
      guests: [
        ...times(2, () => ({ groupId: 'f1' })),
        { firstName: 'Zoé', tableId: 't1', seatIndex: 0 },
        ...times(3, (seatIndex) => ({ groupId: 'f2', tableId: 't2', seatIndex })),
      ],
    }),
  );

  test('reads as one row, and the knock-on move names them', () => {
    expect(listed(review)).toEqual([
      'Table 1',
      'Ruiz family / Newly seated',
      'Table 2',
      'Zoé / Moves from Table 1 to Table 2 / Makes room for Ruiz family',
    ]);
  });

  test('a search ignores accents, and finds those who stay too', () => {
    expect(listed(review, { query: 'ZOE' })).toHaveLength(2);
    expect(listed(review, { query: 'chen' })).toEqual(['Table 2', 'Chen family / Stay at Table 2']);
  });
});

test('a table is called spare only when everyone has a seat', () => {
  const tables = [{ seats: 2 }, { seats: 1 }];
  const couple = { tables, groups: times(1), guests: times(2, () => ({ groupId: 'f1' })) };
  expect(preview(buildEvent(couple)).summary.spareTables.map((table) => table.name)).toEqual(['Table 2']);
  const crowd = buildEvent({ tables, guests: times(3) });
  expect(preview(crowd, { tableIds: ['t1'] }).summary.spareTables).toEqual([]);
});

test('part of a group says how large a part it is, and names whoever was searched for', () => {
  const guests = times(12, () => ({ groupId: 'f1' }));
  const [row] = rowsOf(preview(buildEvent({ guests, groups: times(1), tables: [{ seats: 10 }] }))).slice(-1);
  const { firstName } = row.guests[9];
  expect(rowTitle(row, t)).toBe('Group 1 (10 of 12)');
  expect(rowMembers(row, t)).not.toContain(firstName);
  expect(rowMembers(withMatchesFirst(row, firstName), t)).toContain(firstName);
});

test('a guest who closes a gap in their group is not said to make room for someone', () => {
  const family = [0, 1, 3].map((seatIndex) => ({ groupId: 'f1', tableId: 't1', seatIndex }));
  const review = preview(buildEvent({ guests: [...family, {}], groups: times(1), tables: [{ seats: 5 }] }));
  expect(listed(review).join()).toContain(
    'New chair at the same table / So that the group sits side by side',
  );
});
