import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { householdsAt, partyNames, shortNames } from '../households';
import { findIssues } from '../rules';
import { changesOf } from './diff';
import { rowsMatching } from './listing';
import { motiveOf } from './motives';
import { isFirstSeating } from './preview';
import { describeMotive, describeOutcome, rowTitle } from './rowWording';
import {
  arbitraryPreview,
  areSeparated,
  at,
  guestIn,
  previewOf,
  rowsOf,
  sittingAt,
  t,
} from './testing/drive';

const listed = (preview, rows = changesOf(preview).rows) =>
  rows.map((row) => {
    const motive = motiveOf(preview, row);
    return [
      rowTitle(row, t),
      describeOutcome(row, t),
      motive && describeMotive(motive, row, preview.after, t),
    ]
      .filter(Boolean)
      .join(' / ');
  });

test('the rows and the changes tell exactly what the preview does', () => {
  const ids = (guests) => guests.map((guest) => guest.id).sort();
  fc.assert(
    fc.property(arbitraryPreview, (preview) => {
      const { before, after } = preview;
      const rows = rowsOf(preview);
      expect(ids(rows.flatMap((row) => row.guests))).toEqual(
        ids(before.guests.filter(({ status }) => status !== 'absent')),
      );
      for (const row of rows) {
        for (const { id, groupId } of row.guests) {
          expect([row.from?.id ?? null, row.to?.id ?? null, row.group?.id ?? null]).toEqual([
            guestIn(before, id).tableId,
            guestIn(after, id).tableId,
            groupId,
          ]);
        }
      }
      const changes = changesOf(preview);
      const changed = before.guests.filter((was) => {
        const now = guestIn(after, was.id);
        return was.tableId !== now.tableId || was.seatIndex !== now.seatIndex;
      });
      expect(ids([...changes.guests])).toEqual(ids(changed));
      if (!isFirstSeating(preview))
        expect(ids(changes.rows.flatMap((row) => row.guests))).toEqual(ids(changed));
      expect(changes.counts.moved).toBe(
        rows.filter((row) => row.outcome === 'moved').flatMap((row) => row.guests).length,
      );
      const chairs = (doc, table) => `${sittingAt(doc, table).map((guest) => [guest.id, guest.seatIndex])}`;
      for (const table of after.tables) {
        expect(changes.tableIds.has(table.id)).toBe(chairs(before, table) !== chairs(after, table));
        expect(ids(householdsAt(after, table.id).flat())).toEqual(ids(sittingAt(after, table)));
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('every motive is borne out by the two plans', () => {
  const kinds = new Set();
  fc.assert(
    fc.property(arbitraryPreview, (preview) => {
      const { before, after } = preview;
      for (const row of changesOf(preview).rows) {
        const motive = motiveOf(preview, row);
        if (!motive) continue;
        const { guests, from, to, outcome } = row;
        kinds.add(motive.kind);
        const tablesOf = ({ id }) => [guestIn(before, id).tableId, guestIn(after, id).tableId];
        if (motive.kind === 'closesUp')
          expect(row).toMatchObject({ outcome: 'newChair', group: expect.anything() });
        if (motive.kind === 'wasOverfull') expect(sittingAt(before, from).length).toBeGreaterThan(from.seats);
        if (motive.kind === 'apartFrom') {
          for (const other of motive.guests) {
            expect(guests.some((guest) => areSeparated(after, guest, other))).toBe(true);
            expect(tablesOf(other)).toContain(from.id);
            expect(tablesOf(other)[1]).not.toBe(to?.id);
          }
        }
        if (motive.kind === 'joins') {
          for (const member of motive.guests)
            expect([member.groupId, tablesOf(member)[1]]).toEqual([guests[0].groupId, to.id]);
        }
        if (motive.kind === 'mends') {
          expect(findIssues(before)).toContain(motive.finding);
          expect(motive.finding.guests.some(({ id }) => guests.some((guest) => guest.id === id))).toBe(true);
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
  expect(kinds.size).toBe(6);
});

describe('a late couple', () => {
  const preview = previewOf(
    buildEvent({
      groups: [{ name: 'Ruiz family' }, { name: 'Chen family' }],
      tables: [{ seats: 2 }, { seats: 4 }],
      guests: [
        ...times(2, () => ({ groupId: 'f1' })),
        ...at('t1', [{ firstName: 'Zoé' }]),
        ...at(
          't2',
          times(3, () => ({ groupId: 'f2' })),
        ),
      ],
    }),
  );

  test('reads as one row, and the knock-on move names them', () => {
    expect(listed(preview)).toEqual([
      'Ruiz family / Sit at Table 1',
      'Zoé / Moves from Table 1 to Table 2 / Makes room for Ruiz family',
    ]);
  });

  test('a search ignores accents, and finds those who stay too', () => {
    expect(rowsMatching(preview, 'ZOE')).toHaveLength(1);
    expect(listed(preview, rowsMatching(preview, 'chen'))).toEqual(['Chen family / Stay at Table 2']);
  });
});

test('a first seating lists no changes, though its hosts are locked already', () => {
  const guests = [
    ...at(
      't1',
      times(2, () => ({ locked: true })),
    ),
    ...times(10),
  ];
  expect(listed(previewOf(buildEvent({ guests, tables: times(2) })))).toEqual([]);
});

test('a move for a wish says so', () => {
  const guests = [
    ...at('t1', [{ firstName: 'Ana', locked: true }, {}]),
    ...at('t2', [{ firstName: 'Luis' }, {}]),
  ];
  const wishes = [{ kind: 'sameTable', guestAId: 'g1', guestBId: 'g3' }];
  expect(listed(previewOf(buildEvent({ guests, wishes, tables: times(2) })))).toEqual([
    'Luis / Moves from Table 2 to Table 1 / For the wish “Ana at the same table as Luis”',
  ]);
});

test('part of a group says how large a part it is', () => {
  const guests = times(12, () => ({ groupId: 'f1' }));
  const preview = previewOf(buildEvent({ guests, groups: times(1), tables: [{ seats: 10 }] }));
  expect(rowsOf(preview).map((row) => rowTitle(row, t))).toContain('Group 1 (10 of 12)');
});

test('a guest who closes a gap in their group is not said to make room for someone', () => {
  const family = [0, 1, 3].map((seatIndex) => ({ groupId: 'f1', tableId: 't1', seatIndex }));
  const preview = previewOf(
    buildEvent({ guests: [...family, {}], groups: times(1), tables: [{ seats: 5 }] }),
  );
  expect(listed(preview).join()).toContain(
    'Takes another chair at Table 1 / So that the group sits side by side',
  );
});

test('a table reads in chair order by household, with a shared last name said once', () => {
  const ruiz = (firstName) => ({ firstName, lastName: 'Ruiz', groupId: 'f1' });
  const guests = at('t1', [ruiz('Luis'), { firstName: 'Mei', lastName: 'Chen' }, ruiz('Ana')]);
  const doc = buildEvent({ guests, groups: times(1), tables: [{ seats: 3 }] });
  expect(householdsAt(doc, 't1').map(shortNames)).toEqual([['Ana', 'Luis Ruiz'], ['Mei Chen']]);
  expect(partyNames(doc, doc.guests, t)).toBe('Luis and Ana Ruiz, Mei Chen');
});
