import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { readBackup, readStoredEvent, writeBackup, writeStoredEvent } from './backup';

const fixture = (name) => readFileSync(join(__dirname, 'fixtures', name));
const bytes = (text) => new TextEncoder().encode(text);
const reasonFor = (input) => {
  try {
    readBackup(typeof input === 'string' ? bytes(input) : input);
  } catch (refusal) {
    return refusal.explain(translator('en'));
  }
  return 'accepted';
};

const seated = buildEvent({
  tables: times(1),
  guests: times(2, (seatIndex) => ({ tableId: 't1', seatIndex })),
  separations: [['g1', 'g2']],
});
const withSecondGuest = (change) =>
  writeBackup([{ ...seated, guests: [seated.guests[0], { ...seated.guests[1], ...change }] }]);

const withWish = (wish) => writeBackup([{ ...seated, wishes: [{ id: 'w1', eventId: 'event', ...wish }] }]);

describe.each([1, 2])('what version %i stored opens whole', (version) => {
  test('a backup', () => {
    const file = fixture(`backup-v${version}.json`);
    expect(readBackup(file)).toMatchObject(JSON.parse(`${file}`).events);
  });

  test('a stored document', () => {
    const text = `${fixture(`stored-event-v${version}.json`)}`;
    const { schemaVersion, ...stored } = JSON.parse(text);
    expect(schemaVersion).toBe(version);
    expect(readStoredEvent(text)).toMatchObject(stored);
  });
});

test('writing and reading give the same event', () => {
  expect(readStoredEvent(writeStoredEvent(seated))).toEqual(seated);
  expect(readBackup(bytes(writeBackup([seated])))).toEqual([seated]);
});

test('optional fields may be null or left out', () => {
  const leftOut = JSON.stringify(JSON.parse(writeBackup([seated])), (_, value) => value ?? undefined);
  expect(readBackup(bytes(leftOut))).toEqual([seated]);
});

test('a backup that an editor saved again, indented and with a byte-order mark, still opens', () => {
  const text = JSON.stringify(JSON.parse(writeBackup([seated])), null, 2).replaceAll('\n', '\r\n');
  expect(readBackup(bytes(`\ufeff${text}`))).toEqual([seated]);
});

test('an absent guest loses the seat, and a lock without a seat is cleared', () => {
  const free = { tableId: null, seatIndex: null, locked: false };
  expect(readBackup(bytes(withSecondGuest({ status: 'absent', locked: true })))[0].guests[1]).toMatchObject(
    free,
  );
  expect(readBackup(bytes(withSecondGuest({ ...free, locked: true })))[0].guests[1]).toMatchObject(free);
});

test.each([
  ['an empty file', '', 'not a backup'],
  ['a guest list', 'First name,Last name\nAna,Ruiz', 'not a backup'],
  ['other JSON', '{"name":"x"}', 'not a backup'],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff), 'not UTF-8'],
  ['a cut-off file', writeBackup([seated]).slice(0, -40), 'cut off'],
  ['a newer version', '{"schemaVersion":3,"events":{}}', 'newer version'],
  ['no events', writeBackup([]), 'no events'],
  ['one event twice', writeBackup([seated, seated]), 'used twice'],
  ['an unknown status', withSecondGuest({ status: 'maybe' }), 'events[0].guests[1].status'],
  ['a long name', withSecondGuest({ firstName: 'x'.repeat(121) }), 'limit of 120'],
  ['a repeated id', withSecondGuest({ id: 'g1' }), 'g1 is used twice'],
  ['a missing table', withSecondGuest({ tableId: 't9' }), 'g2 refers to something'],
  ['a missing circle', withSecondGuest({ circleIds: ['c9'] }), 'g2 refers to something'],
  ['31 circles for one guest', withSecondGuest({ circleIds: times(31, (n) => `c${n}`) }), 'limit of 30'],
  [
    'a wish about oneself',
    withWish({ kind: 'beside', guestAId: 'g1', guestBId: 'g1' }),
    'w1 names one guest twice',
  ],
  ['a wish that is nobody’s', withWish({ kind: 'near', placeId: 't1' }), 'does not say whose'],
  [
    'a wish about a missing place',
    withWish({ kind: 'far', guestId: 'g1', placeId: 'e9' }),
    'w1 refers to something',
  ],
  ['half a seat', withSecondGuest({ seatIndex: null }), 'incomplete seat'],
  ['two on a chair', withSecondGuest({ seatIndex: 0 }), 'shares a chair'],
  [
    'a day that does not exist',
    writeBackup([{ ...seated, event: { ...seated.event, date: '2027-02-30' } }]),
    'event.date',
  ],
  [
    'a repeated separation',
    writeBackup([
      {
        ...seated,
        separations: [
          ...seated.separations,
          { ...seated.separations[0], id: 's2', guestAId: 'g2', guestBId: 'g1' },
        ],
      },
    ]),
    's2 is repeated',
  ],
  [
    'too many guests',
    writeBackup([{ ...seated, guests: times(3001, (n) => ({ ...seated.guests[0], id: `g${n}` })) }]),
    'limit of 3,000',
  ],
  [
    'an event too large to store',
    writeBackup([buildEvent({ guests: times(700, () => ({ notes: '字'.repeat(1000) })) })]),
    '1.8 MB',
  ],
])('%s is refused with the reason', (_, input, reason) => {
  expect(reasonFor(input)).toContain(reason);
});
