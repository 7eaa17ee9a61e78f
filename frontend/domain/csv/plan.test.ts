import { findBrokenInvariant } from '@/domain/event/invariants';
import { updateGuest } from '@/domain/guests/edits';
import { fullName } from '@/domain/guests/names';
import { buildEvent, times } from '@/testing/buildEvent';

import { describeGuests, importText, planText } from './testing/importText';

const entries = (doc, text, decisions) => [...planText(doc, text, decisions).entries.values()];
const outcomes = (doc, text) => entries(doc, text).map(({ outcome }) => outcome);
const changes = (doc, text) =>
  entries(doc, text).flatMap((entry) =>
    entry.changes.map(({ from, to, isTicked }) => `[${isTicked ? 'x' : ' '}] ${from} → ${to}`),
  );
const ticked = (...keys) => ({ ticks: new Map(keys.map((key) => [key, true])) });
const started = (text) => importText(buildEvent(), text);

const doc = buildEvent({
  tables: [{ seats: 2 }, {}],
  groups: [{ name: 'Équipe' }],
  guests: [
    {
      firstName: 'Zoé',
      groupId: 'f1',
      meal: 'vegan',
      notes: 'Ramp',
      tableId: 't1',
      seatIndex: 0,
      locked: true,
    },
    { firstName: '芳', lastName: '王' },
    { firstName: 'Tom', lastName: 'Baker', tableId: 't1', seatIndex: 1 },
  ],
});

describe('who is who', () => {
  test('the name decides, whatever the case, accents, split or group', () => {
    expect(outcomes(doc, 'Name,Group\nZOE,Work\n王芳,\n"Baker, Tom",Work')).toEqual(
      Array(3).fill('unchanged'),
    );
  });

  test('the group tells namesakes apart, and where it cannot the planner is asked', () => {
    const two = started('Name,Group\nTom,Work\nTom,Choir');
    expect(describeGuests(importText(two, 'Name,Group,RSVP\nTom,Choir,no\nTom,Golf,yes'))).toEqual([
      'Tom | in Work | confirmed',
      'Tom | in Choir | absent',
    ]);
    expect(entries(two, 'Name\nTom')).toMatchObject([{ outcome: 'unsure', candidates: two.guests }]);
    expect(outcomes(two, 'Name,RSVP\nTom,yes\nTom,no')).toEqual(['unsure', 'unsure']);
    expect(outcomes(two, 'Name,RSVP\nTom,yes\nTom,yes')).toEqual(['updated', 'updated']);
  });

  test.each(['Tom', 'Thomas Baker', 'Tom Bakr', 'Baker Tom', 'Dr. Tom Baker', 'Tom J. Baker', 'T. Baker'])(
    '%s may be Tom Baker',
    (name) => {
      const plan = planText(doc, `Name\n${name}`);
      expect([...plan.entries.values()]).toMatchObject([{ outcome: 'unsure', candidates: [{ id: 'g3' }] }]);
      expect(plan.missing.map(fullName)).toEqual(['Zoé', '王芳']);
    },
  );

  test('a relative is nobody else', () => {
    expect(outcomes(doc, 'Name\nRuth Baker\nTom Lee\n王小明')).toEqual(Array(3).fill('added'));
  });

  test('an answer holds for the next import', () => {
    const answer = (id) => importText(doc, 'Name,RSVP\nTom,no', { answers: new Map([['2.0', id]]) });
    expect(answer(null).guests).toHaveLength(4);
    expect(describeGuests(answer('g3'))[2]).toBe('Tom Baker | absent');
    expect(outcomes(answer('g3'), 'Name\nTom')).toEqual(['unchanged']);
  });

  test('a guest of the same name may be said to be someone else', () => {
    expect(importText(doc, 'Name\nZoé', { answers: new Map([['2.0', null]]) }).guests).toHaveLength(4);
  });

  test('a guest who was renamed in the app is known, and offered the old name', () => {
    const renamed = updateGuest(doc, 'g3', { firstName: 'Ruth', lastName: 'Oak' });
    expect(changes(renamed, 'Name\nTom Baker')).toEqual(['[ ] Ruth Oak → Tom Baker']);
  });

  test('a companion is named in the app or in the file, and comes once', () => {
    const first = started('Name\nKim Park +1');
    const named = updateGuest(first, first.guests[1].id, { firstName: 'Lee' });
    expect(importText(named, 'Name\nKim Park +1')).toBe(named);
    expect(importText(first, 'Name\nKim Park & Max Lund +1').guests.map(fullName)).toEqual([
      'Kim Park',
      'Max Lund',
      'Guest of Kim Park',
    ]);
    expect(outcomes(named, 'Name\nKim Park & Max Lund')).toEqual(['unchanged', 'unsure']);
  });
});

describe('what changes', () => {
  test('every field does, but name, group and table only when ticked', () => {
    const text =
      'Name,Group,Table,RSVP,Entrée,Allergies,Notes,Side\nTom Baker,Work,2,maybe,Lamb,Nuts,Late,Groom';
    expect(changes(doc, text)).toEqual([
      '[x] Confirmed → Pending',
      '[x] null → Lamb',
      '[x] null → Nuts',
      '[x] null → Late',
      '[x] null → Groom',
      '[ ] Table 1 → Table 2',
      '[ ] null → Work',
    ]);
    expect(describeGuests(importText(doc, text))[2]).toBe(
      'Tom Baker | eats Lamb | avoids Nuts | with Groom | at Table 1',
    );
    expect(importText(doc, text).guests[2].notes).toBe('Late');
    expect(describeGuests(importText(doc, text, ticked('2.0 group', '2.0 table')))[2]).toMatch(
      /in Work.*at Table 2/,
    );
  });

  test.each(['', 'No response', 'Pending', 'n/a'])('%j erases nothing', (reply) => {
    expect(importText(doc, `Name,RSVP,Meal,Allergies,Notes,Table\nZoé,${reply},,None,,`)).toBe(doc);
  });

  test('a side replaces the other side, and circles that the file lacks or has renamed stay', () => {
    const circles = [{ name: 'Bride' }, { name: 'Hosts' }, { name: 'Colleagues' }];
    const guests = [
      { firstName: 'Ola', circleIds: ['c1', 'c2', 'c3'] },
      { firstName: 'Per', circleIds: ['c1', 'c3'] },
    ];
    const text = 'Name,Side,Circle\nOla,Groom,Work\nPer,Bride,Work';
    expect(changes(buildEvent({ circles, guests }), text)).toEqual([
      '[x] Bride, Hosts, Colleagues → Hosts, Colleagues, Groom',
    ]);
  });

  test('newcomers join a group that was renamed in the app, and a new plus-one joins their host', () => {
    const renamed = buildEvent({
      groups: [{ name: 'The Bakers' }],
      guests: [{ firstName: 'Tom', groupId: 'f1' }, { firstName: 'Kim' }],
    });
    const after = importText(renamed, 'Name,Group\nTom,baker family\nDaisy,baker family\nKim +1,');
    expect(describeGuests(after).map((line) => line.split(' | ')[1])).toEqual([
      'in The Bakers',
      'in Kim +1',
      'in The Bakers',
      'in Kim +1',
    ]);
  });

  test('a skipped row changes nothing, and nor is its guest missing', () => {
    const plan = planText(doc, 'Name,RSVP\nZoé,no\nUna,yes\n王芳,purple', { skipped: new Set([2, 3]) });
    expect([plan.entries.size, plan.missing.map(fullName)]).toEqual([0, ['Tom Baker']]);
  });

  test('a regret frees the seat, as does marking absent a guest who is not in the file', () => {
    const [text, decisions] = ['Name,RSVP\nZoé,no', { absent: new Set(['g3']) }];
    expect(planText(doc, text, decisions).losingSeats.map(fullName)).toEqual(['Zoé', 'Tom Baker']);
    expect(describeGuests(importText(doc, text, decisions))).toEqual([
      'Zoé | in Équipe | absent | vegan',
      '王芳 | confirmed',
      'Tom Baker | absent',
    ]);
  });

  test('an import past the guest limit is refused whole', () => {
    expect(() => planText(buildEvent({ guests: times(2999) }), 'Name\nTom\nAl')).toThrow(
      'common.limit.guests',
    );
  });
});

describe('seats', () => {
  test('a locked guest is never moved, an absent one never seated, and a locked table takes nobody', () => {
    const text = 'Name,Table,RSVP\nZoé,2,\n王芳,Oak,no\nUna,Oak,no';
    const after = importText(doc, text, ticked('2.0 table', '3.0 table'));
    expect([after.guests.map(({ tableId }) => tableId), after.tables]).toEqual([
      ['t1', null, 't1', null],
      doc.tables,
    ]);
    const locked = buildEvent({ tables: [{ locked: true }] });
    expect(planText(locked, 'Name,Table\nUna,1').closed).toEqual(locked.tables);
    expect(importText(locked, 'Name,Table\nUna,1').guests[0].tableId).toBeNull();
  });

  test('missing tables are made large enough, and an overfull one is announced', () => {
    const text = 'Name,Table,Seat\nOla +13,Oak,\nPer,10,9\nUna,3,2\nEli,3,2\nAda,Mesa 1,';
    const plan = planText(doc, text);
    expect([plan.newTables.map(({ at }) => at.name), plan.overfull]).toEqual([
      ['Oak', 'Table 3', 'Table 10'],
      [doc.tables[0]],
    ]);
    const after = importText(doc, text);
    expect(after.tables.slice(2).map(({ name, seats }) => `${name} ${seats}`)).toEqual([
      'Oak 14',
      'Table 3 8',
      'Table 10 9',
    ]);
    expect(after.guests.slice(-4).map(({ seatIndex }) => seatIndex)).toEqual([8, 1, 0, 2]);
    expect(findBrokenInvariant(after)).toBeNull();
  });
});
