import * as fc from 'fast-check';

import { findBrokenInvariant } from '@/domain/event/invariants';
import { locksOverridden } from '@/domain/seating/byHand/overrides';
import { causeOf, describeCause, remediesInEvent } from '@/domain/seating/remedies';
import { compareAbove, findIssues, issuesCaused, scoreEvent } from '@/domain/seating/rules';
import { finish } from '@/domain/work';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { adviceCards, issueCards } from './cards';
import { fixInSlices, seatAllInSlices } from './fixes';
import { arbitraryEvent } from './testing/arbitraryEvent';
import { describeFix, describeRemedyTaken } from './wording';

const t = translator('en');
const at = (table, seatIndex, rest) => ({ tableId: `t${table}`, seatIndex, ...rest });
const sitting = (table, count, rest) => times(count, (index) => at(table, index, rest));
const kin = { groupId: 'f1' };
const fixFirst = (doc) => finish(fixInSlices(doc, findIssues(doc)[0]));
const tablesOf = (doc) => doc.guests.map((guest) => guest.tableId?.slice(1) ?? '-').join('');

const whyNot = (doc) => describeCause(causeOf(doc, findIssues(doc)[0]), doc, t);

describe('on any event', () => {
  test('a fix ends its issue and leaves the score better, and only an overfull table costs a seat', () => {
    const fixedKinds = new Set();
    fc.assert(
      fc.property(arbitraryEvent, (doc) => {
        for (const issue of findIssues(doc)) {
          const fix = finish(fixInSlices(doc, issue));
          if (!fix) continue;
          const { after, losing } = fix;
          fixedKinds.add(issue.kind);
          expect(findBrokenInvariant(after)).toBeNull();
          expect(findIssues(after).map(({ key }) => key)).not.toContain(issue.key);
          expect(describeFix(doc, fix, t)).not.toBe('');
          expect(locksOverridden(doc, after)).toEqual([]);
          const grave = issuesCaused(doc, after).filter(({ kind }) =>
            ['overfull', 'separation', 'outsider'].includes(kind),
          );
          expect(grave).toEqual([]);
          expect(scoreEvent(doc, after).evicted).toBe(losing.length);
          if (losing.length > 0)
            expect([issue.kind, describeFix(doc, fix, t)]).toEqual([
              'overfull',
              expect.stringContaining('will lose'),
            ]);
          else expect(compareAbove('moves', scoreEvent(doc, after), scoreEvent(doc))).toBeLessThan(0);
        }
      }),
      { seed: 8, numRuns: 200 },
    );
    expect(fixedKinds.size).toBe(7);
  });

  test('an issue with no fix has a remedy, which says what it did', () => {
    fc.assert(
      fc.property(arbitraryEvent, (doc) => {
        for (const issue of findIssues(doc)) {
          if (finish(fixInSlices(doc, issue))) continue;
          const remedies = finish(remediesInEvent(doc, issue, t));
          expect([issue.kind, remedies.length > 0]).toEqual([issue.kind, true]);
          for (const remedy of remedies) expect(describeRemedyTaken(doc, remedy, t)).not.toBe('');
        }
      }),
      { seed: 9, numRuns: 80 },
    );
  });
});

describe('with an empty table free, a family moves whole', () => {
  const event = (guests, rest) =>
    buildEvent({ tables: times(2, () => ({ seats: 4 })), groups: times(2), guests, ...rest });
  const other = { groupId: 'f2' };

  test.each([
    ['from an overfull table', event([...sitting(1, 3, kin), at(1, 3, other), at(1, 4, other)]), '11122'],
    [
      'from someone it is separated from',
      event([...sitting(1, 2, { ...kin, locked: true }), at(1, 2, other), at(1, 3, other)], {
        separations: [['g1', 'g3']],
      }),
      '1122',
    ],
    ['when it has no seats yet', event([...sitting(1, 3, kin), other, other]), '11122'],
  ])('%s', (_, doc, tables) => {
    expect(tablesOf(fixFirst(doc).after)).toBe(tables);
  });
});

test('three families of 5 at two tables of 8 are not split by turns', () => {
  const family = (group, seats) => seats.map(([table, chair]) => at(table, chair, { groupId: `f${group}` }));
  const doc = buildEvent({
    tables: times(2),
    groups: times(3),
    guests: [
      ...family(
        1,
        times(5, (chair) => [1, chair]),
      ),
      ...family(
        2,
        times(5, (chair) => [2, chair]),
      ),
      ...family(3, [
        [1, 5],
        [1, 6],
        [1, 7],
        [2, 5],
        [2, 6],
      ]),
    ],
  });
  expect(fixFirst(doc)).toBeNull();
  expect(whyNot(doc)).toMatch(/5/);
});

test('a couple is not regrouped at the table of someone that either is separated from', () => {
  const doc = buildEvent({
    tables: [{ seats: 2 }, { seats: 2 }, { seats: 8 }],
    groups: [{}],
    guests: [at(1, 0, kin), at(2, 0, kin), at(3, 0, { locked: true })],
    separations: [['g2', 'g3']],
  });
  expect(tablesOf(fixFirst(doc).after)).toMatch(/^(11|22)3$/);
});

test('with no seat anywhere, a single guest leaves an overfull table rather than half a couple', () => {
  const doc = buildEvent({
    tables: [{ seats: 2 }],
    groups: [{}],
    guests: [at(1, 0), at(1, 1, kin), at(1, 2, kin)],
  });
  expect(describeFix(doc, fixFirst(doc), t)).toBe('Guest 1 will lose their seat.');
});

test('wishes and outsiders are issues; lonely guests and misplaced tables are only advice', () => {
  const doc = buildEvent({
    circles: times(2),
    tables: [{ seats: 2, reservedFor: 'c2' }, { seats: 2 }, { seats: 2, x: 800 }],
    guests: [at(1, 0), at(2, 0, { circleIds: ['c1'] }), at(3, 0, { circleIds: ['c1'] })],
    wishes: [{ kind: 'sameTable', guestAId: 'g1', guestBId: 'g2' }],
  });
  const kinds = (cards) => cards.map((card) => card.finding?.kind ?? card.misplacement);
  expect(kinds(issueCards(doc, false, t))).toEqual(['outsider', 'wish']);
  expect(kinds(adviceCards(doc))).toEqual(['overlap', 'stranded', 'stranded']);
});

test('extra guests go to free seats, and lose theirs when there are none', () => {
  const { after } = fixFirst(buildEvent({ tables: [{ seats: 2 }, { seats: 1 }], guests: sitting(1, 4) }));
  expect([...tablesOf(after)].sort().join('')).toBe('-112');
});

test('those with no chair are the ones who move, where that is as good', () => {
  expect(tablesOf(fixFirst(buildEvent({ tables: times(2), guests: sitting(1, 10) })).after)).toBe(
    '1111111122',
  );
});

test('a locked extra guest stays, and the lock is named', () => {
  const doc = buildEvent({ tables: [{ seats: 2 }, {}], guests: [at(1, 0), at(1, 2, { locked: true })] });
  expect(fixFirst(doc)).toBeNull();
  expect(whyNot(doc)).toBe('Guest 2 is locked at Table 1.');
});

test('of a separated pair, the one who leaves no group behind is moved', () => {
  const guests = [at(1, 0, kin), at(1, 1, kin), at(1, 2)];
  const doc = buildEvent({ tables: times(2), groups: [{}], guests, separations: [['g1', 'g3']] });
  expect(tablesOf(fixFirst(doc).after)).toBe('112');
});

test('in a full house, one of the pair changes places with a guest who has no group', () => {
  const doc = buildEvent({
    tables: times(3, () => ({ seats: 2 })),
    groups: [{}],
    guests: [at(1, 0, { locked: true }), at(1, 1), ...sitting(2, 2, kin), ...sitting(3, 2)],
    separations: [['g1', 'g2']],
  });
  expect(tablesOf(fixFirst(doc).after)).toMatch(/^1322(13|31)$/);
});

describe('a split group', () => {
  const split = (tables, others = []) =>
    buildEvent({
      tables: tables.map((seats) => ({ seats })),
      groups: [{ name: 'Ruiz' }],
      guests: [at(1, 0, kin), at(2, 0, kin), at(2, 1, kin), ...others],
    });

  test('goes to the table with the most free seats, or between equals to the one where most of it sits', () => {
    expect(tablesOf(fixFirst(split([4, 4, 6])).after)).toBe('333');
    expect(tablesOf(fixFirst(split([4, 4, 4])).after)).toBe('222');
  });

  test('changes places with another guest where no table has room', () => {
    expect(tablesOf(fixFirst(split([3, 3], [at(1, 1), at(2, 2)])).after)).toBe('22211');
  });

  test('that no table can hold is explained, and can be accepted', () => {
    const doc = split([2, 2]);
    expect(fixFirst(doc)).toBeNull();
    expect(whyNot(doc)).toMatch(/3.*2/);
    const accept = finish(remediesInEvent(doc, findIssues(doc)[0], t)).find(
      ({ kind }) => kind === 'acceptSplit',
    );
    expect(findIssues(accept.after)).toEqual([]);
  });
});

test('Seat all fills the free chairs, confirmed guests first, and moves nobody', () => {
  const doc = buildEvent({ tables: [{ seats: 3 }], guests: [at(1, 1), { status: 'pending' }, {}, {}] });
  const after = finish(seatAllInSlices(doc));
  expect(tablesOf(after)).toBe('1-11');
  expect(after.guests[0]).toBe(doc.guests[0]);
});
