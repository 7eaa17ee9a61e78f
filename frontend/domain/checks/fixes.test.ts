import * as fc from 'fast-check';

import { findBrokenInvariant } from '@/domain/event/invariants';
import { needsSeat } from '@/domain/event/lookup';
import { locksOverridden } from '@/domain/seating/byHand/overrides';
import { isSplit, whySplit } from '@/domain/seating/preview/causes';
import { describeCause } from '@/domain/seating/preview/causeWording';
import { startDraft } from '@/domain/seating/preview/draft';
import { propose } from '@/domain/seating/preview/propose';
import { applySeats } from '@/domain/seating/solver';
import { finish } from '@/domain/seating/solver/solve';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { findIssues, issuesCaused } from '.';
import { fixInSlices, remedyInSlices, seatInSlices } from './fixes';
import { helpFor } from './obstacles';
import { arbitraryEvent } from './testing/arbitraryEvent';
import { describeMoves, describeRemedyTaken } from './wording';

const t = translator('en');
const at = (table, seatIndex, rest) => ({ tableId: `t${table}`, seatIndex, ...rest });
const sitting = (table, count, rest) => times(count, (index) => at(table, index, rest));
const kin = { groupId: 'f1' };
const fixFirst = (doc) => finish(fixInSlices(doc, findIssues(doc)[0]));
const tablesOf = (doc) => doc.guests.map((guest) => guest.tableId?.slice(1) ?? '-').join('');

describe('on any event', () => {
  test('every fix removes its issue or explains why it cannot', () => {
    const seen = new Set();
    fc.assert(
      fc.property(arbitraryEvent, (doc) => {
        for (const issue of findIssues(doc)) {
          const outcome = finish(fixInSlices(doc, issue));
          seen.add(`${issue.kind} ${outcome.kind}`);
          if (outcome.kind === 'blocked') {
            expect(outcome.cause.kind).not.toBe('hasRoom');
            expect(describeCause(outcome.cause, t)).toMatch(/\w.*\.$/);
            expect(helpFor(doc, issue, outcome.cause)).not.toEqual([]);
          } else if (outcome.kind === 'preview') {
            const options = { mode: 'fewestChanges', tableIds: null, regroupId: outcome.groupId } as const;
            const after = applySeats(doc, finish(propose(startDraft(doc, options))).seats);
            expect(locksOverridden(doc, after)).toEqual([]);
            // A group that stays split is explained by the preview, and never while a table could take it.
            if (isSplit(after, issue.group)) expect(whySplit(after, issue.group).kind).not.toBe('hasRoom');
          } else {
            const after = outcome.doc;
            expect(findBrokenInvariant(after)).toBeNull();
            expect(findIssues(after).map(({ key }) => key)).not.toContain(issue.key);
            expect(describeMoves(doc, after, t)).not.toBe('');
            expect(locksOverridden(doc, after)).toEqual([]);
            expect(issuesCaused(doc, after).filter(({ kind }) => kind !== 'split')).toEqual([]);
            const evicted = doc.guests.filter(
              (guest, index) => guest.tableId && !after.guests[index].tableId,
            );
            expect(issue.extras ?? []).toEqual(expect.arrayContaining(evicted));
          }
        }
      }),
      { seed: 8, numRuns: 400 },
    );
    expect(seen.size).toBe(9);
  });

  test('what is offered in place of a fix can be taken, and says what it did', () => {
    fc.assert(
      fc.property(arbitraryEvent, (doc) => {
        for (const issue of findIssues(doc)) {
          const { cause } = finish(fixInSlices(doc, issue));
          for (const remedy of cause ? helpFor(doc, issue, cause) : []) {
            const after = finish(remedyInSlices(doc, remedy, t));
            expect(after).not.toEqual(doc);
            expect(findBrokenInvariant(after)).toBeNull();
            expect(describeRemedyTaken(remedy, doc, after, t)).not.toBe('');
            if (remedy.party?.length)
              expect(findIssues(after).map(({ key }) => key)).not.toContain(issue.key);
          }
        }
      }),
      { seed: 9, numRuns: 150 },
    );
  });
});

test('extra guests go to free seats, and lose theirs when there are none', () => {
  const { doc } = fixFirst(buildEvent({ tables: [{ seats: 2 }, { seats: 1 }], guests: sitting(1, 4) }));
  expect(tablesOf(doc)).toMatch(/^11(2-|-2)$/);
});

test('a locked extra guest stays, and the lock is named', () => {
  const doc = buildEvent({ tables: [{ seats: 1 }, {}], guests: [at(1, 0), at(1, 1, { locked: true })] });
  expect(describeCause(fixFirst(doc).cause, t)).toBe('Guest 2 is locked at Table 1.');
});

test('of a separated pair, the one who leaves no group behind is moved', () => {
  const guests = [at(1, 0, kin), at(1, 1, kin), at(1, 2)];
  const doc = buildEvent({ tables: times(2), groups: [{}], guests, separations: [['g1', 'g3']] });
  expect(tablesOf(fixFirst(doc).doc)).toBe('112');
});

test('in a full house, one of the pair changes places with a guest who has no group', () => {
  const doc = buildEvent({
    tables: times(3, () => ({ seats: 2 })),
    groups: [{}],
    guests: [at(1, 0, { locked: true }), at(1, 1), ...sitting(2, 2, kin), ...sitting(3, 2)],
    separations: [['g1', 'g2']],
  });
  expect(tablesOf(fixFirst(doc).doc)).toBe('132213');
});

describe('a split group', () => {
  const split = (tables, others = []) =>
    buildEvent({
      tables: tables.map((seats) => ({ seats })),
      groups: [{ name: 'Ruiz' }],
      guests: [at(1, 0, kin), at(2, 0, kin), at(2, 1, kin), ...others],
    });

  test('goes to the table with the most free seats, or between equals to the one where most of it sits', () => {
    expect(tablesOf(fixFirst(split([4, 4, 6])).doc)).toBe('333');
    expect(tablesOf(fixFirst(split([4, 4, 4])).doc)).toBe('222');
  });

  test('goes through the preview when others must make way', () => {
    expect(fixFirst(split([3, 3], [at(1, 1), at(2, 2)]))).toEqual({ kind: 'preview', groupId: 'f1' });
  });

  test('that no table can hold is explained, and can be accepted', () => {
    const doc = split([2, 2]);
    const { cause } = fixFirst(doc);
    expect(describeCause(cause, t)).toMatch(/3 and the largest table seats 2/);
    const accept = helpFor(doc, findIssues(doc)[0], cause).at(-1);
    expect(findIssues(finish(remedyInSlices(doc, accept, t)))).toEqual([]);
  });
});

test('Seat all fills the free chairs, confirmed guests first, and moves nobody', () => {
  const doc = buildEvent({ tables: [{ seats: 3 }], guests: [at(1, 1), { status: 'pending' }, {}, {}] });
  const after = finish(seatInSlices(doc, doc.guests.filter(needsSeat)));
  expect(tablesOf(after)).toBe('1-11');
  expect(after.guests[0]).toBe(doc.guests[0]);
});
