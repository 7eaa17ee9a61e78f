import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { causeOfConcern, concernsOf } from '../preview/concerns';
import { arbitraryPreview, areSeparated, cardsOf, guestIn, sittingAt } from '../preview/testing/drive';
import { findIssues, knownAtTable } from '../rules';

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
    { seed: 3, numRuns: 150 },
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
