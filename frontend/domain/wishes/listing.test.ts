import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent } from '@/testing/buildEvent';

import { listWishes } from './listing';

const doc = buildEvent({
  tables: [{}, {}, { reservedFor: 'c1' }],
  roomElements: [{ kind: 'bar', x: 0, y: 300 }],
  circles: [{ name: 'Sponsors' }],
  guests: [
    { firstName: 'Ana', tableId: 't1', seatIndex: 0 },
    { firstName: 'Luis', tableId: 't1', seatIndex: 3 },
    { firstName: 'Ida', tableId: 't2', seatIndex: 0, circleIds: ['c1'] },
    { firstName: 'Mei' },
    { firstName: 'Tom', status: 'absent' },
  ],
  separations: [['g1', 'g3']],
  wishes: [
    { kind: 'near', guestId: 'g1', placeId: 'e1' },
    { kind: 'sameTable', guestAId: 'g4', guestBId: 'g2' },
    { kind: 'notBeside', guestAId: 'g5', guestBId: 'g1' },
    { kind: 'beside', guestAId: 'g1', guestBId: 'g2' },
  ],
});

test('one list has wishes, separations and reserved tables, the unmet first', () => {
  expect(listWishes(doc).map(({ describe, state }) => `${describe(translator('en'))}: ${state}`)).toEqual([
    'Ana beside Luis: unmet',
    'Table 3 reserved for Sponsors: unmet',
    'Ana near the bar: met',
    'Mei at the same table as Luis: waiting',
    'Tom not beside Ana: absent',
    'Ana not at the same table as Ida: met',
  ]);
});

test('each entry drops itself and no other', () => {
  const keys = (event) => listWishes(event).map(({ key }) => key);
  for (const { key, remove } of listWishes(doc))
    expect(keys(remove(doc))).toEqual(keys(doc).filter((other) => other !== key));
});

test('a place takes the article of its language', () => {
  expect(LANGUAGES.map((language) => listWishes(doc)[2].describe(translator(language)))).toEqual([
    'Ana near the bar',
    'Ana près du bar',
    'Ana cerca de la barra',
    'Ana靠近吧台',
  ]);
});

test('French elides before a vowel', () => {
  const sentences = listWishes(doc).map(({ describe }) => describe(translator('fr')));
  expect(sentences).toEqual(
    expect.arrayContaining(['Ana à côté de Luis', 'Tom pas à côté d’Ana', 'Ana pas à la même table qu’Ida']),
  );
});
