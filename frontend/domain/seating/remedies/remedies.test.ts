import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { arbitraryEvent } from '../../checks/testing/arbitraryEvent';
import { findBrokenInvariant } from '../../event/invariants';
import { finish } from '../../work';
import { causeOfConcern, concernsOf } from '../preview/concerns';
import { changesOf } from '../preview/diff';
import { describeOutcome } from '../preview/rowWording';
import {
  at,
  cardsOf,
  guestIn,
  previewOf,
  remediesOf,
  reseated,
  sittingAt,
  t,
  take,
} from '../preview/testing/drive';
import { compareAbove, describeFinding, findAdvice, findIssues, issuesCaused, scoreEvent } from '../rules';
import { remediesInEvent } from '.';

const WAIVERS = ['acceptSplit', 'makeCircle', 'dropWish', 'dropSeparation', 'joinCircle', 'releaseTable'];

const family = (groupId, size, more) => times(size, () => ({ groupId, ...more }));

test('a remedy for the saved event ends its finding, and its label tells all that it costs', () => {
  fc.assert(
    fc.property(arbitraryEvent, fc.nat(), (doc, roll) => {
      const findings = [...findIssues(doc), ...findAdvice(doc)];
      fc.pre(findings.length > 0);
      const finding = findings[roll % findings.length];
      for (const { kind, label, after } of finish(remediesInEvent(doc, finding, t))) {
        expect(findBrokenInvariant(after)).toBeNull();
        expect([...findIssues(after), ...findAdvice(after)].map(({ key }) => key)).not.toContain(finding.key);
        const moved = reseated(doc, after).filter((id) => guestIn(doc, id).tableId);
        expect(moved.filter((id) => !guestIn(after, id).tableId)).toEqual([]);
        expect(moved).toHaveLength(Number(label.match(/(\d+) guests? moves?/)?.[1] ?? 0));
        const [caused] = issuesCaused(doc, after);
        if (caused && kind !== 'seatAnyway') {
          expect(label).toContain(describeFinding(caused, after, t));
          if (!WAIVERS.includes(kind))
            expect(compareAbove('moves', scoreEvent(doc, after), scoreEvent(doc))).toBeLessThan(0);
        }
        const unlocked = [...doc.guests, ...doc.tables].filter(
          ({ id, locked }) =>
            locked && ![...after.guests, ...after.tables].find((item) => item.id === id).locked,
        );
        expect(unlocked.length > 0).toBe(kind === 'lift');
      }
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('a family larger than any table counts its pending members, and gets the chairs that it lacks', () => {
  const guests = [...family('f1', 9), ...family('f1', 3, { status: 'pending' })];
  const preview = previewOf(
    buildEvent({ groups: [{ name: 'Ruiz family' }], guests, tables: [{ seats: 10 }] }),
  );
  expect(cardsOf(preview)).toEqual([
    [
      '“Ruiz family” is split',
      '“Ruiz family” has 12 people, and the largest table seats 10.',
      'Add 2 chairs to Table 1',
      'Add a table for 12',
    ].concat(expect.any(String), expect.any(String)),
  ]);
  const { after } = take(preview, remediesOf(preview)[0]);
  expect([findIssues(after), sittingAt(after, after.tables[0]).length]).toEqual([[], 12]);
});

test('an event with all the circles it can hold is not offered another', () => {
  const doc = buildEvent({
    groups: times(1),
    guests: family('f1', 9),
    tables: times(2),
    circles: times(500),
  });
  expect(remediesOf(previewOf(doc)).map(({ kind }) => kind)).toEqual([
    'addChairs',
    'addTables',
    'acceptSplit',
  ]);
});

test('a shortage is counted, and Add a table ends it', () => {
  const preview = previewOf(buildEvent({ guests: times(14), tables: times(1) }));
  expect(cardsOf(preview)).toEqual([['6 out', '6 more seats are needed.', 'Add a table']]);
  expect(findIssues(take(preview, remediesOf(preview)[0]).after)).toEqual([]);
});

test('a table for which the room has no space says so', () => {
  const doc = buildEvent({
    guests: times(14),
    tables: [{ x: 170, y: 170 }],
    room: { width: 340, depth: 340 },
  });
  expect(cardsOf(previewOf(doc))[0].slice(2)).toEqual(['Add a table, outside the room for lack of space']);
});

test('one missing seat unlocks one table', () => {
  const tables = [{ seats: 1 }, ...times(3, () => ({ seats: 2, locked: true }))];
  const preview = previewOf(buildEvent({ guests: times(2), tables }));
  const [unlock] = remediesOf(preview);
  expect(unlock.label).toMatch(/^Unlock Table \d$/);
  expect(take(preview, unlock).after.tables.filter((table) => table.locked)).toHaveLength(2);
});

test('Unlock and Use all tables are not offered where they cannot help', () => {
  const doc = buildEvent({
    groups: times(1),
    tables: [{ seats: 2 }, { seats: 2 }, { seats: 1, locked: true }],
    guests: [...at('t1', family('f1', 2, { locked: true })), ...at('t2', family('f1', 1))],
  });
  expect(remediesOf(previewOf(doc, { tableIds: ['t1'] })).map(({ kind }) => kind)).not.toContain('lift');
});

test('a guest squeezed in at a locked table gets the empty chair when it is unlocked', () => {
  const guests = [0, 2].map((seatIndex) => ({ tableId: 't1', seatIndex }));
  const preview = previewOf(buildEvent({ guests, tables: [{ seats: 2, locked: true }] }));
  const [unlock] = remediesOf(preview);
  expect(unlock.label).toBe('Unlock Table 1');
  expect(take(preview, unlock).after.guests.map((guest) => guest.seatIndex)).toEqual([0, 1]);
});

test('an added chair moves nobody at a long table, and a locked guest’s new number has a row', () => {
  const seated = at(
    't1',
    times(10, (index) => ({ locked: index === 9 })),
  );
  const preview = previewOf(
    buildEvent({ guests: [...seated, {}], tables: [{ shape: 'rect', sides: 'ends', seats: 10 }] }),
  );
  expect(cardsOf(preview)[0].slice(2)).toEqual(['Add a chair to Table 1', 'Add a table']);
  expect(changesOf(take(preview, remediesOf(preview)[0])).rows.map((row) => describeOutcome(row, t))).toEqual(
    ['Sits at Table 1', 'Same place at Table 1, now chair 11'],
  );
});

test('an old split that takes many moves to mend is left, and the mend is offered with its price', () => {
  const doc = buildEvent({
    groups: [{ name: 'Ruiz' }],
    tables: times(2),
    guests: [...at('t1', family('f1', 4)), ...at('t2', family('f1', 4))],
  });
  const preview = previewOf(doc);
  const [together] = remediesOf(preview);
  expect([reseated(doc, preview.after), together.label]).toEqual([[], 'Bring them together: 4 guests move']);
  expect(findIssues(take(preview, together).after)).toEqual([]);
});

test('Seat anyway takes the chair farthest from the other guest', () => {
  const guests = [{ firstName: 'Ana' }, { firstName: 'Luis', tableId: 't1', seatIndex: 1 }];
  const preview = previewOf(buildEvent({ guests, tables: times(1), separations: [['g1', 'g2']] }));
  expect(cardsOf(preview)).toEqual([
    [
      'Ana has no seat',
      'Ana is separated from someone at every table with room.',
      'Seat anyway',
      'Add a table',
    ],
  ]);
  const seated = take(preview, remediesOf(preview)[0]);
  expect(seated.after.guests.map((guest) => guest.seatIndex)).toEqual([5, 1]);
  expect(cardsOf(seated)[0].slice(0, 2)).toEqual([
    'Ana and Luis share Table 1 despite their separation',
    'You chose Table 1 for Ana and Luis.',
  ]);
});

test('a guest who knows nobody is told where their people are, and offered a chair there', () => {
  const friend = { circleIds: ['c1'] };
  const guests = [
    ...at(
      't1',
      times(2, () => friend),
    ),
    ...at('t2', [{ ...friend, firstName: 'Ida' }, {}, {}]),
  ];
  const preview = previewOf(buildEvent({ guests, circles: times(1), tables: [{ seats: 2 }, { seats: 4 }] }));
  const [concern] = concernsOf(preview);
  expect(causeOfConcern(preview, concern)).toMatchObject({
    kind: 'knowsOthers',
    because: { kind: 'noRoom' },
  });
  expect(remediesOf(preview).map(({ label }) => label)).toContain('Add a chair to Table 1: 1 guest moves');
});
