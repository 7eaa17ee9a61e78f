import { seatParty } from '@/domain/seating/byHand';
import { describeFinding, findIssues, tablesWithIssues } from '@/domain/seating/rules';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { describeFix, describeHarm, describeMoves, explainIssue } from './wording';

const t = translator('en');
const at = (table, seatIndex, rest) => ({ tableId: `t${table}`, seatIndex, ...rest });
const told = (doc) =>
  findIssues(doc).map((issue) => `${describeFinding(issue, doc, t)} | ${explainIssue(doc, issue, t)}`);
const kinds = (parts) =>
  findIssues(buildEvent({ tables: times(2), groups: [{}], ...parts })).map(({ kind }) => kind);

test('each kind of issue is explained by name', () => {
  const doc = buildEvent({
    tables: [{ seats: 1 }, {}, {}],
    groups: [{ name: 'Ruiz' }],
    separations: [['g1', 'g2']],
    guests: [
      at(1, 0, { firstName: 'Ana', groupId: 'f1' }),
      at(1, 1, { firstName: 'Luis' }),
      at(2, 0, { firstName: 'Eva', groupId: 'f1' }),
      { firstName: 'Mei', status: 'pending' },
      { status: 'absent' },
    ],
  });
  expect(told(doc)).toEqual([
    'Table 1 has 1 guest too many | It has 2 guests and 1 seat. Luis has no chair.',
    expect.stringMatching(/^Ana and Luis share Table 1/),
    'Mei has no seat | Mei has not replied yet and may need a table.',
    '“Ruiz” is split | Ana sits at Table 1. Eva sits at Table 2.',
  ]);
  expect([...tablesWithIssues(doc)]).toEqual(['t1', 't2']);
});

test('a confirmed member with no seat splits a group, and is reported once', () => {
  const member = { groupId: 'f1' };
  expect(kinds({ guests: [at(1, 0, member), member] })).toEqual(['split']);
  expect(kinds({ guests: [at(1, 0, member), { ...member, status: 'pending' }] })).toEqual(['unseated']);
  expect(kinds({ guests: [member, member] })).toEqual(['unseated', 'unseated']);
  expect(kinds({ guests: [at(1, 0, member), at(2, 0, member)], groups: [{ keepTogether: false }] })).toEqual(
    [],
  );
});

test('a guest past the last chair is reported even when another chair has come free', () => {
  expect(told(buildEvent({ tables: [{}], guests: [at(1, 8)] }))[0]).toMatch(
    /^1 guest at Table 1 has no chair/,
  );
});

test('an edit is told with what it broke, and not with what was broken before', () => {
  const doc = buildEvent({
    tables: times(3),
    groups: [{ name: 'Ruiz' }],
    separations: [['g1', 'g3']],
    guests: [at(1, 0, { groupId: 'f1' }), at(1, 1, { groupId: 'f1' }), at(2, 0)],
  });
  const moved = seatParty(doc, ['g1'], { tableId: 't2' });
  expect(describeMoves(doc, moved, t)).toBe('Guest 1 moved to Table 2.');
  expect(describeHarm(doc, moved, t)).toMatch(/^Guest 1 and Guest 3 share Table 2.* “Ruiz” is split\.$/);
  expect(describeHarm(moved, seatParty(moved, ['g1'], { tableId: 't3' }), t)).toBeNull();
});

test('an unmet wish says where its guests sit', () => {
  const doc = buildEvent({
    tables: times(2),
    guests: [at(1, 0, { firstName: 'Ana' }), at(2, 0, { firstName: 'Luis' })],
    wishes: [{ kind: 'beside', guestAId: 'g1', guestBId: 'g2' }],
  });
  expect(told(doc)).toEqual(['Ana is not beside Luis | Ana sits at Table 1. Luis sits at Table 2.']);
});

test('a fix says beforehand whom it would leave knowing nobody', () => {
  const friend = { circleIds: ['c1'] };
  const doc = buildEvent({
    tables: [{ seats: 2 }, {}],
    circles: [{}],
    guests: [at(1, 0, friend), at(1, 1, friend), at(1, 2, friend), at(2, 0)],
  });
  expect(describeFix(doc, { after: seatParty(doc, ['g3'], { tableId: 't2' }) }, t)).toBe(
    'Guest 3 will move to Table 2. The price: Guest 3 knows nobody at Table 2.',
  );
});
