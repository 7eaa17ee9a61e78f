import * as fc from 'fast-check';

import { LIMITS } from '@/constants/limits';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { addGift, deleteGift, freeGift } from '../gifts/edits';
import { addGuests } from '../guests/edits';
import { finish } from '../work';
import {
  openBackup,
  readBackup,
  readStoredEvent,
  writeBackup,
  writeBackupFiles,
  writeStoredEvent,
} from './backup';
import { setEventDetails } from './create';
import { describeRepair } from './repair';

const STAMP = '2027-01-01T00:00:00.000Z';
const AWKWARD = [
  '{"event":{',
  ',{"event":{"id":',
  ']}',
  '\\',
  '"',
  '\ud83d',
  '\u2028',
  '\ufeff',
  '\0',
  '字',
  '🎉',
  ' ',
];

const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 6,
});
const name = text.map((typed) => `a${typed}`);

const arbitraryEvent = fc
  .record({
    title: name,
    guests: fc.array(fc.record({ firstName: name, lastName: text, notes: text, dish: text })),
    gifts: fc.array(
      fc.record({
        title: name.map((typed) => typed.trim()),
        note: fc.option(text),
        price: fc.option(fc.nat(999)),
        url: fc.option(text),
      }),
    ),
    crowd: fc.constantFrom(0, 1, 450),
    flag: fc.boolean(),
  })
  .map(({ title, guests, gifts, crowd, flag }) => (id) => {
    const start = buildEvent({
      event: { id },
      groups: [{ keepTogether: flag }],
      circles: [{ mix: flag, nameTyped: flag }],
      tables: [{ locked: flag, pinned: !flag, reservedFor: 'c1' }],
      guests: [
        { tableId: 't1', seatIndex: 0, locked: flag, circleIds: ['c1'] },
        ...times(crowd, () => ({ notes: '字🎉'.repeat(60) })),
      ],
      wishes: [{ kind: 'near', placeId: 't1', groupId: 'f1' }],
      gifts: [{ reserved: true }, { reserved: flag }],
      giftShare: flag
        ? { eventId: id, remoteListId: 'l', editSecret: 's', publishedAt: STAMP, lastSyncedAt: STAMP }
        : null,
    });
    const edited = deleteGift(freeGift(start, 'gift1', start.gifts[0]), 'gift2', start.gifts[1]);
    return gifts.reduce(addGift, addGuests(setEventDetails(edited, title, null), guests));
  });

test('every backup that the app writes, and every stored event, reads back the same', () => {
  const events = fc.array(arbitraryEvent, { minLength: 1, maxLength: 6 });
  const property = fc.property(events, fc.integer({ min: 400_000, max: 900_000 }), (makers, mostBytes) => {
    const docs = makers.map((make, index) => make(`event${index}`));
    const files = finish(writeBackupFiles(docs, mostBytes)).map((file) => Buffer.from(file));
    expect(Math.max(...files.map((file) => file.length))).toBeLessThanOrEqual(mostBytes);
    expect(files.flatMap((file) => readBackup(file))).toEqual(docs);
    expect(docs.map(writeStoredEvent).map(readStoredEvent)).toEqual(docs);
  });
  fc.assert(property, { seed: 2027, numRuns: 60 });
});

test('more than an import takes is written as files that it does take', () => {
  const large = buildEvent({ guests: times(550, () => ({ notes: '字'.repeat(1000) })) });
  const sizes = finish(writeBackupFiles(Array(30).fill(large))).map((file) => Buffer.byteLength(file));
  expect(sizes[0] + sizes[1]).toBeGreaterThan(LIMITS.backupBytes);
  expect(sizes.filter((size) => size <= LIMITS.backupBytes)).toHaveLength(2);
});

test('a fault far down a long list is named by its place in the file', () => {
  const doc = buildEvent({ guests: times(500) });
  const guests = doc.guests.map((guest, index) => (index === 432 ? { ...guest, status: 'maybe' } : guest));
  expect.assertions(1);
  try {
    readBackup(Buffer.from(writeBackup([buildEvent({ event: { id: 'other' } }), { ...doc, guests }])));
  } catch (refusal) {
    expect(refusal.explain(translator('en'))).toContain('events[1].guests[432].status');
  }
});

describe('a repair', () => {
  const whole = buildEvent({
    groups: [{}],
    circles: times(2),
    tables: [{ reservedFor: 'c1' }, {}],
    guests: [{ groupId: 'f1', circleIds: ['c1', 'c2'], tableId: 't2', seatIndex: 0, locked: true }, {}],
    separations: [['g1', 'g2']],
    wishes: [
      { kind: 'near', placeId: 't2', guestId: 'g1' },
      { kind: 'far', placeId: 't1', circleId: 'c1' },
      { kind: 'near', placeId: 't1', circleId: 'c2' },
    ],
  });
  const open = (doc) => finish(openBackup(Buffer.from(writeBackup([doc]))))[0];

  test('drops only what refers to nothing, and says what', () => {
    const [guest] = whole.guests;
    const { doc, dropped } = open({
      ...whole,
      groups: [],
      circles: [whole.circles[1]],
      tables: [whole.tables[0]],
      guests: [guest],
    });
    expect(doc).toMatchObject({
      guests: [{ ...guest, groupId: null, circleIds: ['c2'], tableId: null, seatIndex: null, locked: false }],
      tables: [{ reservedFor: null }],
      separations: [],
      wishes: [whole.wishes[2]],
    });
    expect(describeRepair(dropped, translator('en'))).toContain(
      '1 guest’s seat, 1 place in a group, 1 place in a circle, 1 separation, 1 table reservation and 2 wishes',
    );
  });

  test('is not offered for a sound event, or for one with another fault too', () => {
    expect(open(whole).dropped).toBeNull();
    expect(() => open({ ...whole, groups: [], guests: [whole.guests[0], whole.guests[0]] })).toThrow(
      'repeatedId',
    );
  });
});
