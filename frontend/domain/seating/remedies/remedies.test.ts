import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { arbitraryEvent } from '../../checks/testing/arbitraryEvent';
import { findBrokenInvariant } from '../../event/invariants';
import { finish } from '../../work';
import { causeOfConcern, concernsOf } from '../preview/concerns';
import { changesOf } from '../preview/diff';
import { describeOutcome } from '../preview/rowWording';
import {
  arbitraryPreview,
  areSeparated,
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
import {
  compareAbove,
  describeFinding,
  findAdvice,
  findIssues,
  issuesCaused,
  knownAtTable,
  scoreEvent,
} from '../rules';
import { remediesInEvent } from '.';

const WAIVERS = ['acceptSplit', 'makeCircle', 'dropWish', 'dropSeparation', 'joinCircle', 'releaseTable'];

const family = (groupId, size, more) => times(size, () => ({ groupId, ...more }));

/** Checks a cause from scratch against the proposed event, with none of the code that stated it. */
function expectTrue({ after: doc, before, request }, [finding], cause) {
  const { mode, tableIds } = request.options;
  const isClosedBy = {
    tableLock: (table) => table.locked,
    scope: (table) => tableIds !== null && !tableIds.includes(table.id),
    reserved: (table) => table.reservedFor !== null,
  };
  const free = (table) => Math.max(0, table.seats - sittingAt(doc, table).length);
  const others = (party) => doc.tables.filter((table) => party.some((guest) => guest.tableId !== table.id));
  const fits = (party, table) => new Set([...sittingAt(doc, table), ...party]).size <= table.seats;
  const clashes = (party, table) =>
    sittingAt(doc, table).some((a) => party.some((b) => areSeparated(doc, a, b)));
  const members = finding.parts && [...finding.parts.flatMap((part) => part.guests), ...finding.waiting];
  const expectHeld = ({ guest, table, reason }) => {
    expect(guest.tableId).toBe(table.id);
    if (reason === 'guestLock') expect(guest.locked).toBe(true);
    else if (reason === 'mode')
      expect([mode, guestIn(before, guest.id).tableId]).toEqual(['fillEmpty', table.id]);
    else expect(isClosedBy[reason](table)).toBe(true);
  };
  const expectClosed = ({ closure, tables }) => expect(tables.every(isClosedBy[closure])).toBe(true);

  const checks = {
    shortOfSeats() {
      const waiting = doc.guests.filter((guest) => guest.status !== 'absent' && !guest.tableId);
      const room = (isOpen) => doc.tables.filter(isOpen).reduce((sum, table) => sum + free(table), 0);
      const isOpen = (table) => !table.locked && !isClosedBy.scope(table);
      const entitled = waiting.filter((guest) => guest.circleIds.length > 0).length;
      const reserved = Math.min(
        entitled,
        room((table) => isOpen(table) && table.reservedFor),
      );
      expect(cause.missing).toBe(
        waiting.length - reserved - room((table) => isOpen(table) && !table.reservedFor),
      );
      if (cause.closed) expectClosed(cause.closed);
      expect(cause.closed?.tables.every(free) ?? true).toBe(true);
    },
    roomClosed: () => expectClosed(cause),
    separated() {
      const withRoom = (cause.tables ?? others(cause.party)).filter((table) => fits(cause.party, table));
      expect(withRoom.length > 0 && withRoom.every((table) => clashes(cause.party, table))).toBe(true);
    },
    noRoom() {
      if (members)
        expect([cause.size, doc.tables.filter((table) => fits(members, table))]).toEqual([
          members.length,
          [],
        ]);
      const elsewhere = (cause.tables ?? doc.tables).filter(
        (table) => !finding.guests.some((guest) => guest.tableId === table.id),
      );
      expect(elsewhere.filter((table) => free(table) >= cause.size)).toEqual([]);
    },
    separatedMembers: () =>
      expect(areSeparated(doc, ...cause.pair) && cause.pair.every((guest) => members.includes(guest))).toBe(
        true,
      ),
    tooLarge() {
      expect([cause.size, cause.largest]).toEqual([
        members.length,
        Math.max(...doc.tables.map(({ seats }) => seats)),
      ]);
      expect(cause.size).toBeGreaterThan(cause.largest);
    },
    held: () => expect(cause.holds.map(expectHeld).length).toBeGreaterThan(0),
    heldWithoutRoom: () => cause.holds.forEach(expectHeld),
    otherWishes: () => expect(cause.wishes.length > 0 && !cause.wishes.includes(finding.wish)).toBe(true),
    obstacle: () => expect(['wish', 'reservation']).toContain(finding.kind),
    knowsOthers() {
      expect(cause.guests.every((guest) => guest.tableId === cause.table.id)).toBe(true);
      if (!cause.because) expect(free(cause.table)).toBeGreaterThan(0);
    },
    knownUnseated: () => expect(knownAtTable(doc, finding.guest.id)).toEqual([]),
  };
  checks[cause.kind]();
}

test('every issue of a preview has a card, with a true cause and a remedy', () => {
  const causes = new Set();
  fc.assert(
    fc.property(arbitraryPreview, (preview) => {
      const concerns = concernsOf(preview);
      expect(concerns.flatMap(({ findings }) => findings)).toEqual(
        expect.arrayContaining([...findIssues(preview.after)]),
      );
      for (const concern of concerns) {
        const cause = causeOfConcern(preview, concern);
        causes.add(cause?.kind);
        if (cause) expectTrue(preview, concern.findings, cause);
      }
      for (const card of cardsOf(preview, translator(LANGUAGES[concerns.length % LANGUAGES.length]))) {
        expect(card[2]).toBeDefined();
        expect(`${card}`).not.toMatch(/undefined|missing|%\{/);
      }
    }),
    { seed: 3, numRuns: 200 },
  );
  expect([...causes]).toEqual(
    expect.arrayContaining([
      'shortOfSeats',
      'roomClosed',
      'separated',
      'noRoom',
      'separatedMembers',
      'tooLarge',
      'held',
      'obstacle',
    ]),
  );
});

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
