import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { inCalendarOrder, localDay, localNoon } from './calendar';
import { copyName, createEvent, duplicateEvent } from './create';
import { findBrokenInvariant } from './invariants';
import { nextStep } from './nextStep';

const STAMP = '2027-01-01T00:00:00.000Z';

test('a duplicate has the plan but not the share, the remote ids or the reservations', () => {
  const original = buildEvent({
    tables: times(1),
    guests: [{ tableId: 't1', seatIndex: 3 }],
    gifts: [{ remoteId: 'r1', reserved: true }],
    giftShare: {
      eventId: 'event',
      remoteListId: 'list',
      editSecret: 'secret',
      publishedAt: STAMP,
      lastSyncedAt: STAMP,
    },
  });
  const copy = duplicateEvent(original, 'Copy');
  expect(copy.event.id).not.toBe('event');
  expect(findBrokenInvariant(copy)).toBeNull();
  expect(copy.guests[0]).toMatchObject({ tableId: 't1', seatIndex: 3 });
  expect(copy.gifts[0]).toMatchObject({ title: 'Gift 1', remoteId: null, reserved: false });
  expect(JSON.stringify(copy)).not.toContain('secret');
});

test.each(LANGUAGES)('the longest name can still be duplicated in %s', (language) => {
  const doc = createEvent('💐'.repeat(60));
  const { name } = duplicateEvent(doc, copyName(doc, [], translator(language))).event;
  expect(name).toMatch(/^(💐)+ ?[(（]\p{L}+[)）]$/u);
});

test('copies can be told apart', () => {
  const events = ['Gala', 'Gala (copy)', 'Gala (copy 2)'].map((name) => createEvent(name));
  expect(copyName(events[0], events, translator('en'))).toBe('Gala (copy 3)');
});

test('a day survives the trip through the date picker', () => {
  for (const day of ['2027-01-01', '2027-03-28', '2028-02-29']) expect(localDay(localNoon(day))).toBe(day);
});

test('coming events lead, then undated ones, then the past', () => {
  const days = ['2026-01-01', null, '2027-09-01', '2026-12-01', '2027-01-06'];
  const ordered = inCalendarOrder(
    days.map((day) => createEvent('Event', day)),
    '2027-01-06',
  );
  expect(ordered.map(({ event }) => event.date)).toEqual([
    '2027-01-06',
    '2027-09-01',
    null,
    '2026-12-01',
    '2026-01-01',
  ]);
});

test('the next step follows the state of the plan', () => {
  const seated = times(2, (seatIndex) => ({ tableId: 't1', seatIndex }));
  const stages = [
    { guests: [{ status: 'absent' }] },
    { guests: times(9), tables: times(1) },
    { guests: times(8), tables: times(1) },
    { guests: seated, tables: times(1), separations: [['g1', 'g2']] },
    { guests: seated, tables: times(1) },
  ];
  expect(stages.map((parts) => nextStep(buildEvent(parts)))).toEqual([
    'addGuests',
    'addTables',
    'autoSeat',
    'check',
    'print',
  ]);
});
