// Importing again, whatever has happened to the sheet and to the event in between.
import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { addToCircle, ensureCircles } from '@/domain/circles/edits';
import { findBrokenInvariant } from '@/domain/event/invariants';
import { byId } from '@/domain/event/lookup';
import { MEALS, STATUSES } from '@/domain/event/schema';
import { setGroup, updateGuest } from '@/domain/guests/edits';
import { inGroup, renameGroup } from '@/domain/guests/groups';
import { fullName } from '@/domain/guests/names';
import { seatParty, setGuestsLocked } from '@/domain/seating/byHand';
import { addWish } from '@/domain/wishes/edits';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { applyImport } from './apply';
import { withAllAnswered } from './plan';
import { importText, planText, t } from './testing/importText';
import { writeGuests } from './writeGuests';

const FIRST_NAMES = ['Ola', 'Per', 'Una', 'Eli', 'Ada', 'Kai'];
const LAST_NAMES = ['Berg', 'Dahlqvist', 'Falkenrath'];
const NAMES = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));

const cellsOfRow = {
  group: fc.constantFrom('', 'Work', 'Choir', 'Golf'),
  reply: fc.constantFrom('', 'No response', 'Yes', 'No'),
  allergies: fc.constantFrom('', 'None', 'Nuts', 'Soy'),
  notes: fc.constantFrom('', 'Late', 'Ramp'),
  side: fc.constantFrom('', 'Bride', 'Groom'),
  table: fc.constantFrom('', '1', '2', 'Oak'),
  companions: fc.nat(2),
};
const anyRow = fc.record(cellsOfRow);
const csvOf = (rows, hasGroups) =>
  [
    `Name,${hasGroups ? 'Group' : 'Ref'},RSVP,Allergies,Notes,Side,Table,Companions`,
    ...rows.map((row) =>
      [
        row.name,
        hasGroups ? row.group : 7,
        row.reply,
        row.allergies,
        row.notes,
        row.side,
        row.table,
        row.companions,
      ].join(),
    ),
  ].join('\n');

const IN_THE_APP = {
  rename: (doc, { id }, step) => updateGuest(doc, id, { firstName: `Renamed${step}`, lastName: null }),
  regroup: (doc, { id }, step) =>
    inGroup(doc, { name: `Own ${step % 2}` }, (next, groupId) => setGroup(next, [id], groupId)),
  ungroup: (doc, { id }) => setGroup(doc, [id], null),
  renameGroup: (doc, { groupId }, step) => (groupId ? renameGroup(doc, groupId, `Group ${step}`) : doc),
  fillIn: (doc, { id }) =>
    updateGuest(doc, id, { status: 'confirmed', meal: 'halal', allergies: 'Kiwi', notes: 'Mine' }),
  lock: (doc, { id, status }) =>
    status === 'absent'
      ? doc
      : setGuestsLocked(seatParty(doc, [id], { tableId: 't1', anyway: true }), [id], true),
  circle: (doc, { id }) => addToCircle(ensureCircles(doc, ['Hosts']), [id], 'c1'),
  wish: (doc, { id }) =>
    id === doc.guests[0].id
      ? doc
      : addWish(doc, { kind: 'sameTable', guestAId: id, guestBId: doc.guests[0].id }),
};

const story = fc.record({
  rows: fc.array(anyRow, { minLength: 1, maxLength: 10 }),
  hadGroups: fc.boolean(),
  appEdits: fc.array(fc.tuple(fc.constantFrom(...Object.keys(IN_THE_APP)), fc.nat()), { maxLength: 12 }),
  sheetEdits: fc.array(
    fc.record({
      cells: fc.record(cellsOfRow, { requiredKeys: [] }),
      fate: fc.constantFrom('kept', 'kept', 'capitals', 'titled', 'gone'),
    }),
    { minLength: 10, maxLength: 10 },
  ),
  newRows: fc.array(anyRow, { maxLength: 4 }),
  isReversed: fc.boolean(),
});

test('nobody is doubled and nothing is lost', () => {
  fc.assert(
    fc.property(story, ({ rows, hadGroups, appEdits, sheetEdits, newRows, isReversed }) => {
      const first = rows.map((row, index) => ({ ...row, name: NAMES[index] }));
      let before = importText(
        buildEvent({ tables: [{}], circles: [{ name: 'Hosts' }] }),
        csvOf(first, hadGroups),
      );
      const idOf = new Map(before.guests.map((guest) => [fullName(guest), guest.id]));
      appEdits.forEach(([edit, pick], step) => {
        before = IN_THE_APP[edit](before, before.guests[pick % before.guests.length], step);
      });

      const kept = first.flatMap((row, index) => {
        const { cells, fate } = sheetEdits[index];
        const name = { capitals: row.name.toUpperCase(), titled: `Dr. ${row.name}` }[fate] ?? row.name;
        return fate === 'gone' ? [] : { ...row, ...cells, name, was: row };
      });
      const added = newRows.map((row, index) => ({
        ...row,
        name: `${['Noor', 'Ivo', 'Bea', 'Sam'][index]} Aziz`,
      }));
      const second = isReversed ? [...added, ...kept].reverse() : [...kept, ...added];
      fc.pre(second.length > 0);
      const text = csvOf(second, true);
      // The planner says yes to "Dr. Ola Berg", and no to anyone whom a new plus-one might be.
      let answers = new Map();
      for (const { listed, candidates } of planText(before, text).entries.values())
        if (candidates.length > 0 && !listed.host) answers.set(listed.key, candidates[0].id);
      answers = withAllAnswered(planText(before, text, { answers }), answers, false);
      const after = applyImport(before, planText(before, text, { answers }), t);

      const newcomers = second.reduce(
        (sum, { was, companions }) => sum + (was ? Math.max(0, companions - was.companions) : 1 + companions),
        0,
      );
      expect(after.guests).toHaveLength(before.guests.length + newcomers);
      expect(findBrokenInvariant(after)).toBeNull();
      expect(after.wishes).toEqual(before.wishes);
      for (const old of before.guests) {
        const now = byId(after.guests).get(old.id);
        expect([fullName(now), now.meal]).toEqual([fullName(old), old.meal]);
        if (old.groupId) expect(now.groupId).toBe(old.groupId);
        if (old.circleIds.includes('c1')) expect(now.circleIds).toContain('c1');
        if (now.status !== 'absent') expect([now.tableId, now.locked]).toEqual([old.tableId, old.locked]);
        const hadChair = old.seatIndex < byId(before.tables).get(old.tableId)?.seats;
        if (now.status !== 'absent' && hadChair) expect(now.seatIndex).toBe(old.seatIndex);
      }
      for (const { was, reply, allergies, notes } of kept) {
        const [old, now] = [before, after].map(({ guests }) => byId(guests).get(idOf.get(was.name)));
        expect(now).toMatchObject({
          status: { Yes: 'confirmed', No: 'absent' }[reply] ?? old.status,
          allergies: (allergies !== 'None' && allergies) || old.allergies,
          notes: notes || old.notes,
        });
      }
      expect(planText(after, text).counts).toMatchObject({ added: 0, updated: 0, unsure: 0 });
    }),
    { seed: 13, numRuns: 200 },
  );
});

describe('an exported list', () => {
  const AWKWARD = [
    'Tom and Amy',
    'Kim +1',
    '=1+1',
    "'=x",
    '@home',
    '-',
    '42',
    'None',
    'Vegan',
    'Coeliac',
    'Yes',
    'Total',
    'a;b',
    'x, "y"',
    'Guest of Ola',
    '王',
    'Child',
    'Zoe\u0301',
  ];
  const word = fc.constantFrom(...AWKWARD);
  const text = fc.option(fc.oneof(word, fc.constant('two\r\nlines')));
  const anyGuest = fc.record({
    firstName: word,
    lastName: fc.option(word),
    groupId: fc.constantFrom(null, 'f1', 'f2'),
    circleIds: fc.shuffledSubarray(['c1', 'c2', 'c3']),
    status: fc.constantFrom(...STATUSES),
    meal: fc.constantFrom(...MEALS),
    dish: text,
    allergies: text,
    notes: text,
    tableId: fc.constantFrom(null, 't1', 't2'),
  });
  const named = (count) => fc.tuple(...times(count, () => fc.record({ name: word })));
  const anyEvent = fc
    .record({
      guests: fc.array(anyGuest, { minLength: 1, maxLength: 25, size: 'max' }),
      groups: named(2),
      circles: named(3),
      tables: named(2),
    })
    .map(({ guests, ...rest }) =>
      buildEvent({
        ...rest,
        guests: guests.map((guest, seatIndex) =>
          guest.tableId && guest.status !== 'absent' ? { ...guest, seatIndex } : { ...guest, tableId: null },
        ),
      }),
    );

  test('changes nothing when it is imported into the same event', () => {
    fc.assert(
      fc.property(
        anyEvent,
        fc.constantFrom(...LANGUAGES),
        fc.constantFrom(',', ';'),
        (doc, language, separator) => {
          const plan = planText(doc, writeGuests(doc, translator(language), separator));
          expect([...plan.entries.values()].flatMap(({ changes }) => changes)).toEqual([]);
          expect([plan.counts.unchanged, plan.missing]).toEqual([doc.guests.length, []]);
          expect(applyImport(doc, plan, t)).toBe(doc);
        },
      ),
      { seed: 13, numRuns: 200 },
    );
  });

  test('opens in Excel with its accents, and with no formula', () => {
    const doc = buildEvent({
      tables: [{}],
      circles: [{ name: 'Work' }, { name: 'a;b' }],
      guests: [
        {
          firstName: '=Zoé',
          lastName: '-Roux',
          circleIds: ['c1', 'c2'],
          dish: '+1',
          allergies: '@nuts',
          notes: 'Says "hi"',
          tableId: 't1',
          seatIndex: 2,
        },
      ],
    });
    expect(writeGuests(doc, t, ',')).toBe(
      '\ufeffFirst name,Last name,Group,Circles,Status,Meal,Dish,Allergies,Notes,Table,Seat\r\n' +
        `'=Zoé,'-Roux,,"Work; ""a;b""",Confirmed,Standard,'+1,'@nuts,"Says ""hi""",Table 1,3\r\n`,
    );
  });
});

describe('a column of both dishes and meal types', () => {
  const sheet = (ola, per) => `Name,Main course\nOla Berg,${ola}\nPer Dahl,${per}\nUna Falk,Beef`;
  const doc = importText(buildEvent(), sheet('Beef', 'Vegan'));

  test('whoever turns vegan is no longer served beef', () =>
    expect(importText(doc, sheet('Vegan', 'Vegan')).guests[0]).toMatchObject({ meal: 'vegan', dish: null }));

  test('a dish that the planner entered stays', () => {
    const edited = updateGuest(doc, doc.guests[0].id, { dish: 'Risotto' });
    expect(importText(edited, sheet('Vegan', 'Vegan')).guests[0].dish).toBe('Risotto');
  });

  test('a vegan who turns to beef is offered the standard meal', () => {
    const text = sheet('Beef', 'Beef');
    expect(importText(doc, text).guests[1]).toMatchObject({ meal: 'vegan', dish: 'Beef' });
    const ticks = new Map([['3.0 meal', true]]);
    expect(importText(doc, text, { ticks }).guests[1]).toMatchObject({ meal: 'standard', dish: 'Beef' });
  });
});

test('a column that was set to Circles by hand is known the next time by its values', () => {
  const doc = importText(buildEvent(), 'Name,Circle\nOla Berg,Oslo\nPer Dahl,Bergen');
  const { guests, circles } = importText(doc, 'Name,Office\nOla Berg,Oslo\nPer Dahl,Oslo');
  expect(guests[1].circleIds).toEqual(expect.arrayContaining([circles[0].id]));
});
