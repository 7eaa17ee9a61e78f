import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { arbitraryEvent } from '../../checks/testing/arbitraryEvent';
import { finish } from '../../work';
import { findIssues, issuesCaused } from '../rules';
import { concernsOf } from './concerns';
import { changesOf } from './diff';
import { anotherPreview } from './runs';
import { isCostly, shortcutsFor } from './shortcuts';
import { at, previewOf, reseated, sittingAt, t, take } from './testing/drive';
import { verdictOf } from './verdict';

const companies = ({ after }) =>
  after.tables.map((table) => `${sittingAt(after, table).map(({ id }) => id)}`).sort();
const splits = (doc) => findIssues(doc).flatMap((issue) => issue.group?.id ?? []);

describe('Try another', () => {
  test('gives other companions than every plan seen, or nothing', () => {
    const seen = [previewOf(buildEvent({ guests: times(12), tables: times(2) }))];
    for (const tries of [0, 1, 2]) seen.push(finish(anotherPreview(seen.at(-1), seen, tries)));
    expect(new Set(seen.map((preview) => `${companies(preview)}`)).size).toBe(4);

    const families = times(8, (index) => ({ groupId: index < 4 ? 'f1' : 'f2' }));
    const only = previewOf(
      buildEvent({ guests: families, groups: times(2), tables: times(2, () => ({ seats: 4 })) }),
    );
    expect(finish(anotherPreview(only, [only], 0))).toBeNull();
  });

  test('starts over where there is nothing to change', () => {
    const guests = [...at('t1', times(6)), ...at('t2', times(6))];
    const shown = previewOf(buildEvent({ guests, tables: times(2) }));
    expect(verdictOf(shown, t).headline).toBe('Nothing to change');
    expect(companies(finish(anotherPreview(shown, [shown], 0)))).not.toEqual(companies(shown));
  });
});

test('beside a costly move stand the cheap ways, each with its price', () => {
  const family = (groupId, size) => times(size, () => ({ groupId }));
  const doc = buildEvent({
    groups: [{ name: 'Ruiz' }, {}],
    tables: [{ seats: 4 }, { seats: 5 }],
    guests: [...at('t1', family('f1', 4)), ...at('t2', family('f2', 4)), ...family('f1', 1)],
  });
  const shown = previewOf(doc);
  expect([changesOf(shown).counts.moved, isCostly(shown)]).toEqual([8, true]);
  const ways = finish(shortcutsFor(shown, t));
  expect(ways.map(({ label }) => label)).toEqual([
    'Add a chair to Table 1: nobody moves',
    'Move nobody: “Ruiz” is split',
  ]);
  const results = ways.map((way) => take(shown, way).after);
  expect(results.map((after) => [reseated(doc, after), splits(after)])).toEqual([
    [['g9'], []],
    [['g9'], ['f1']],
  ]);
});

describe('the verdict', () => {
  const friends = (circleId, count) => times(count, () => ({ circleIds: [circleId] }));
  const tables = times(2, () => ({ seats: 4 }));

  test('speaks of company and wishes', () => {
    const wishes = [
      { kind: 'beside', guestAId: 'g1', guestBId: 'g2' },
      { kind: 'notBeside', guestAId: 'g1', guestBId: 'g2' },
    ];
    const doc = buildEvent({
      guests: [...friends('c1', 4), ...friends('c2', 4)],
      circles: times(2),
      tables,
      wishes,
    });
    expect(verdictOf(previewOf(doc), t).summary).toBe(
      'Everyone knows someone at their table. 1 of 2 wishes met.',
    );
  });

  test('leaves out a wish about someone who is not coming', () => {
    const wishes = ['g2', 'g3'].map((guestBId) => ({ kind: 'sameTable', guestAId: 'g1', guestBId }));
    const doc = buildEvent({ guests: [{}, {}, { status: 'absent' }], tables: tables.slice(1), wishes });
    expect(verdictOf(previewOf(doc), t).summary).toBe('Your wish is met.');
  });

  test('does not say that everyone knows someone when a guest knows nobody at all', () => {
    const doc = buildEvent({ guests: [...friends('c1', 4), ...times(3)], circles: times(1), tables });
    expect(verdictOf(previewOf(doc), t).summary).toBe(
      'Everyone with friends or family here sits with some of them.',
    );
  });

  test('does not count a guest with no chair as seated', () => {
    const doc = buildEvent({ guests: [...at('t1', times(2)), {}], tables: [{ seats: 1, locked: true }, {}] });
    expect(verdictOf(previewOf(doc), t).headline).toBe('2 of 3 guests have a seat');
  });

  test('calls a table spare only when everyone has a seat', () => {
    const sizes = [{ seats: 2 }, { seats: 1 }];
    const couple = { tables: sizes, groups: times(1), guests: times(2, () => ({ groupId: 'f1' })) };
    expect(verdictOf(previewOf(buildEvent(couple)), t).summary).toBe(
      'Every group sits together. Table 2 is not needed.',
    );
    const crowd = previewOf(buildEvent({ tables: sizes, guests: times(3) }), { tableIds: ['t1'] });
    expect(verdictOf(crowd, t).summary).toBe('');
  });

  test('claims only what is proved of the whole room', () => {
    const crowd = buildEvent({ guests: times(9), tables });
    expect(verdictOf(previewOf(crowd), t).proof).toBe('No plan seats more guests.');
    expect(verdictOf(previewOf(crowd, { tableIds: ['t1'] }), t).proof).toBeNull();

    const scattered = ['t1', 't2'].flatMap((id) => at(id, [...friends('c1', 2), ...friends('c2', 2)]));
    expect(
      verdictOf(previewOf(buildEvent({ guests: scattered, circles: times(2), tables })), t).proof,
    ).toBeNull();
  });
});

describe('regrouping', () => {
  test('moves the fewest guests, and leaves other splits and unseated guests alone', () => {
    const of = (...groupIds) => groupIds.map((groupId) => ({ groupId }));
    const doc = buildEvent({
      groups: times(2),
      tables: times(4, () => ({ seats: 3 })),
      guests: [
        ...at('t1', of('f1', 'f1', null)),
        ...at('t2', of('f1', null, null)),
        ...at('t3', of('f2')),
        ...at('t4', of('f2')),
        {},
      ],
    });
    const preview = previewOf(doc, { regroupId: 'f1' });
    expect([splits(preview.after), reseated(doc, preview.after).length, concernsOf(preview)]).toEqual([
      ['f2'],
      2,
      [],
    ]);
  });

  test('brings the group together or says that it has not, and costs nobody a seat', () => {
    fc.assert(
      fc.property(arbitraryEvent, (doc) => {
        const [regroupId] = splits(doc);
        fc.pre(regroupId !== undefined);
        const preview = previewOf(doc, { regroupId });
        const told = concernsOf(preview).map(({ findings }) => findings[0]);
        expect(told.some(({ group }) => group?.id === regroupId)).toBe(
          splits(preview.after).includes(regroupId),
        );
        expect(told).toEqual(expect.arrayContaining(issuesCaused(doc, preview.after)));
        expect(changesOf(preview).rows.filter((row) => row.outcome === 'lostSeat')).toEqual([]);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});
