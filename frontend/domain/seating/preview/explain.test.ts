import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { findIssues } from '../../checks/issues';
import { describeCause, describeFlaw } from './causeWording';
import { remediesFor } from './remedies';
import { describeRemedy } from './remedyWording';
import { arbitraryReview, areSeparated, guestIn, preview, sittingAt, t, take } from './testing/drive';

const remediesOf = (review, explanation = review.explanations[0]) =>
  remediesFor(review.after, explanation, review.constraints);

const cardsOf = (review, translate = t) =>
  review.explanations.map((explanation) => [
    describeFlaw(explanation.flaw, translate),
    describeCause(explanation.cause, translate),
    ...remediesOf(review, explanation).map((remedy) => describeRemedy(remedy, translate)),
  ]);

/** Checks a cause from scratch against the proposed event, with none of the code that stated it. */
function expectTrue({ after: doc, before, draft }, { flaw, cause }) {
  const { mode, tableIds } = draft.options;
  const isClosedBy = {
    tableLock: (table) => table.locked,
    scope: (table) => tableIds !== null && !tableIds.includes(table.id),
  };
  const isOpen = (table) => !isClosedBy.tableLock(table) && !isClosedBy.scope(table);
  const free = (table) => Math.max(0, table.seats - sittingAt(doc, table).length);
  const fits = (party, table) => new Set([...sittingAt(doc, table), ...party]).size <= table.seats;
  const clashes = (party, table) =>
    sittingAt(doc, table).some((a) => party.some((b) => areSeparated(doc, a, b)));
  const others = doc.tables.filter((table) => table !== flaw.table);
  const members = doc.guests.filter(
    (guest) =>
      flaw.group && guest.groupId === flaw.group.id && (guest.tableId || guest.status === 'confirmed'),
  );
  const people = flaw.guests ?? flaw.pair ?? (flaw.table ? sittingAt(doc, flaw.table) : members);
  const parties = flaw.group ? [members] : people.map((guest) => [guest]);
  const expectHeld = ({ guest, table, reason }) => {
    expect(people).toContain(guest);
    expect(guest.tableId).toBe(table.id);
    if (reason === 'guestLock') expect(guest.locked).toBe(true);
    else if (reason === 'mode')
      expect([mode, guestIn(before, guest.id).tableId]).toEqual(['fillEmpty', table.id]);
    else expect(isClosedBy[reason](table)).toBe(true);
  };

  const checks = {
    shortOfSeats() {
      const waiting = doc.guests.filter((guest) => guest.status !== 'absent' && !guest.tableId);
      const room = doc.tables.filter(isOpen).reduce((sum, table) => sum + free(table), 0);
      expect(cause.missing).toBe(waiting.length - room);
      const closed = cause.closed?.tables ?? [];
      expect(closed.every((table) => free(table) > 0 && isClosedBy[cause.closed.closure](table))).toBe(true);
      expect(closed.length > 0).toBe(doc.tables.some((table) => !isOpen(table) && free(table) > 0));
    },
    hasRoom: () =>
      expect(
        isOpen(cause.table) && fits(cause.party, cause.table) && !clashes(cause.party, cause.table),
      ).toBe(true),
    roomClosed() {
      for (const table of cause.tables) {
        expect(isClosedBy[cause.closure](table)).toBe(true);
        expect(parties.some((party) => fits(party, table) && !clashes(party, table))).toBe(true);
      }
    },
    separated() {
      const withRoom = others.filter((table) => fits(cause.party, table));
      expect(withRoom.length).toBeGreaterThan(0);
      expect(withRoom.every((table) => clashes(cause.party, table))).toBe(true);
    },
    noRoom() {
      expect(cause.size).toBe(parties[0].length);
      expect(others.filter((table) => fits(parties[0], table))).toEqual([]);
    },
    feud: () =>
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
    held() {
      cause.holds.forEach(expectHeld);
      if (flaw.group) expect(new Set(cause.holds.map((hold) => hold.table)).size).toBeGreaterThan(1);
      else if (flaw.pair || people.length > flaw.table.seats) expect(cause.holds).toHaveLength(people.length);
    },
    anchored() {
      cause.holds.forEach(expectHeld);
      const { table } = cause.holds[0];
      expect(isOpen(table) && fits(members, table) && !clashes(members, table)).toBe(false);
    },
  };
  checks[cause.kind]();
}

test('every flaw of a proposal is explained, with a true cause and a remedy', () => {
  const causes = new Set();
  fc.assert(
    fc.property(arbitraryReview, (review) => {
      const flaws = review.explanations.map(({ flaw }) => flaw);
      const count = (items, kind) => items.filter((item) => item.kind === kind).length;
      const issues = findIssues(review.after);
      expect(count(flaws, 'split')).toBe(count(issues, 'split'));
      expect(count(flaws, 'sharing')).toBe(count(issues, 'separation'));
      expect(count(flaws, 'overfull')).toBe(count(issues, 'overfull'));
      expect(new Set(flaws.flatMap((flaw) => flaw.guests ?? [])).size).toBe(review.summary.unseated.after);
      for (const explanation of review.explanations) {
        causes.add(explanation.cause.kind);
        expectTrue(review, explanation);
        expect(remediesOf(review, explanation).length).toBeGreaterThan(0);
      }
      for (const language of LANGUAGES)
        expect(`${cardsOf(review, translator(language))}`).not.toMatch(/undefined|missing|%\{/);
    }),
    { seed: 3, numRuns: 400 },
  );
  expect([...causes]).toEqual(
    expect.arrayContaining([
      'shortOfSeats',
      'roomClosed',
      'separated',
      'noRoom',
      'feud',
      'tooLarge',
      'held',
      'anchored',
    ]),
  );
});

test('no remedy leaves the preview as it was', () => {
  fc.assert(
    fc.property(arbitraryReview, fc.nat(), (review, pick) => {
      const remedies = review.explanations.flatMap((explanation) => remediesOf(review, explanation));
      fc.pre(remedies.length > 0);
      expect(cardsOf(take(review, remedies[pick % remedies.length]))).not.toEqual(cardsOf(review));
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('a family larger than any table gets the chairs that it lacks', () => {
  const review = preview(
    buildEvent({
      groups: [{ name: 'Ruiz family' }],
      guests: times(12, () => ({ groupId: 'f1' })),
      tables: [{ seats: 10 }, { seats: 2 }],
    }),
  );
  expect(cardsOf(review)).toEqual([
    [
      '“Ruiz family” is split',
      '“Ruiz family” is 12 and the largest table seats 10.',
      'Add 2 chairs to Table 1',
      'Accept the split',
    ],
  ]);
  const { after, explanations } = take(review, remediesOf(review)[0]);
  expect(explanations).toEqual([]);
  expect(sittingAt(after, after.tables[0])).toHaveLength(12);
});

test('a shortage is counted, and Add a table ends it', () => {
  const review = preview(buildEvent({ guests: times(14), tables: times(1) }));
  expect(cardsOf(review)).toEqual([['6 guests have no seat', '6 more seats are needed.', 'Add a table']]);
  expect(take(review, remediesOf(review)[0]).summary.unseated.after).toBe(0);
});

test('one guest too many gets a chair, and nobody at a long table reads as changing theirs', () => {
  const seated = times(10, (seatIndex) => ({ tableId: 't1', seatIndex }));
  const tables = [{ shape: 'rect', sides: 'ends', seats: 10 }];
  const review = preview(buildEvent({ guests: [...seated, {}], tables }));
  expect(cardsOf(review)[0].slice(2)).toEqual(['Add a chair to Table 1', 'Add a table']);
  const { after, changedGuests } = take(review, remediesOf(review)[0]);
  expect(after.guests.slice(0, 10)).not.toEqual(review.before.guests.slice(0, 10));
  expect([changedGuests, after.guests[10].tableId]).toEqual([1, 't1']);
});

test('Seat anyway takes the chair farthest from the other guest, and can be taken back', () => {
  const review = preview(
    buildEvent({
      guests: [{ firstName: 'Ana' }, { firstName: 'Luis', tableId: 't1', seatIndex: 1 }],
      tables: times(1),
      separations: [['g1', 'g2']],
    }),
  );
  expect(cardsOf(review)).toEqual([
    [
      'Ana has no seat',
      'Ana is separated from someone at every table with room.',
      'Seat anyway',
      'Add a table',
    ],
  ]);
  const seated = take(review, remediesOf(review)[0]);
  expect(seated.after.guests.map((guest) => guest.seatIndex)).toEqual([5, 1]);
  expect(cardsOf(seated)).toEqual([
    [
      'Ana and Luis share Table 1 despite their separation',
      'You chose Table 1 for Ana and Luis.',
      'Take back my choice',
    ],
  ]);
  expect(take(seated, remediesOf(seated)[0]).after.guests).toEqual(review.after.guests);
});
