import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { family, seatedAt, tablesSeating } from '../solver/testing/helpers';
import {
  compareScores,
  describeFinding,
  findAdvice,
  findIssues,
  issuesCaused,
  knownAtTable,
  rankTables,
  scoreEvent,
  tablesMeeting,
  wishStatus,
} from '.';

const titles = (doc, findings) => findings.map((finding) => describeFinding(finding, doc, translator('en')));
const ids = (guests) => guests.map(({ id }) => id);
const pair = (kind, guestAId, guestBId) => ({ kind, guestAId, guestBId });
const [friend, sponsor, kin] = [{ circleIds: ['c1'] }, { circleIds: ['c2'] }, { groupId: 'f1' }];

const troubled = buildEvent({
  groups: times(1),
  circles: times(2),
  roomElements: [{ name: 'Piano', x: 0, y: 300 }],
  tables: [{ seats: 2 }, { seats: 4, reservedFor: 'c2' }, { seats: 8 }],
  guests: [
    ...seatedAt('t1', [friend, kin, sponsor]),
    ...seatedAt('t2', [friend, sponsor]),
    ...seatedAt('t3', [{ ...kin, meal: 'kids' }]),
    {},
  ],
  separations: [
    ['g1', 'g2'],
    ['g1', 'g4'],
    ['g1', 'g7'],
  ],
  wishes: [
    pair('sameTable', 'g1', 'g6'),
    pair('beside', 'g4', 'g5'),
    pair('beside', 'g1', 'g7'),
    { kind: 'far', placeId: 'e1', guestId: 'g1' },
  ],
});

describe('findings', () => {
  it('tells every kind of issue, the gravest first', () => {
    expect(titles(troubled, findIssues(troubled))).toEqual([
      'Table 1 has 1 guest too many',
      'Guest 1 and Guest 2 share Table 1 despite their separation',
      'Guest 4 sits at Table 2, which is reserved for “Circle 2”',
      'Guest 7 has no seat',
      '“Group 1” is split',
      'Guest 1 and Guest 6 are not at the same table',
      'Guest 1 sits too close to Piano',
      'Guest 3 is not at a table reserved for “Circle 2”',
    ]);
  });

  it('keeps advice apart', () => {
    const advice = titles(troubled, findAdvice(troubled));
    expect(advice[0]).toBe('Guest 6 has no adult from their group at Table 3');
    expect(advice).toContain('Guest 1 knows nobody at Table 1');
    expect(advice).toContain('Table 3 has only 1 guest for 8 seats');
  });

  it.each(LANGUAGES)('has a whole sentence for each in %s', (language) => {
    for (const finding of [...findIssues(troubled), ...findAdvice(troubled)])
      expect(describeFinding(finding, troubled, translator(language))).not.toMatch(/undefined|missing|%\{/);
  });

  it('says how each wish and separation stands', () => {
    expect(Object.fromEntries(wishStatus(troubled))).toEqual({
      ...{ s1: 'unmet', s2: 'met', s3: 'waiting' },
      ...{ w1: 'unmet', w2: 'met', w3: 'waiting', w4: 'unmet' },
    });
  });

  it('counts pending members once one of them has a seat', () => {
    const pending = { ...kin, status: 'pending' };
    const eventWith = (seated) =>
      buildEvent({ groups: times(1), tables: times(1), guests: [...seatedAt('t1', seated), pending] });
    const [before, after] = [eventWith([kin, kin]), eventWith([kin, pending])];
    expect([before, after].map((doc) => scoreEvent(doc).harm)).toEqual([0, 2]);
    expect(issuesCaused(before, after).map(({ waiting }) => ids(waiting))).toEqual([['g3']]);
  });

  it('sees no split in a child at the children’s table', () => {
    const doc = buildEvent({
      groups: times(1),
      circles: times(1),
      tables: [{ seats: 4 }, { reservedFor: 'c1' }],
      guests: [...seatedAt('t1', [kin, kin]), ...seatedAt('t2', [{ ...kin, ...friend, meal: 'kids' }])],
    });
    expect(findIssues(doc)).toEqual([]);
    expect(scoreEvent(doc)).toMatchObject({ harm: 0, care: 0 });
  });

  it('takes near and far to be a third of the tables, and near a table to include it', () => {
    const doc = buildEvent({ tables: times(7) });
    expect([...tablesMeeting(doc, { kind: 'near', placeId: 't1' })]).toEqual(['t1', 't2', 't3']);
    expect([...tablesMeeting(doc, { kind: 'far', placeId: 't1' })]).toEqual(['t6', 't7']);
  });
});

describe('the score', () => {
  it('counts every figure', () => {
    expect(scoreEvent(troubled)).toEqual({
      ...{ evicted: 0, broken: 3, confirmedOut: 1, unseated: 1, harm: 3, unmet: 4, moves: 0, care: 1 },
      comfort: -30 * 6 - 30 * 3,
    });
  });

  it('takes companions and clusters from the chairs at a long table', () => {
    const comfortOf = (row) =>
      scoreEvent(
        buildEvent({
          groups: times(1),
          circles: times(1),
          tables: [{ shape: 'rect', seats: 14, locked: true }],
          guests: seatedAt('t1', row),
        }),
      ).comfort;
    expect(comfortOf([friend, null, friend])).toBe(4);
    expect(comfortOf([friend, null, null, friend])).toBe(-60);
    expect(comfortOf([kin, null, kin])).toBe(-50);
    expect(comfortOf([kin, ...times(12, () => null), kin])).toBe(0);
  });

  it('puts any wish before moves, and moves before comfort', () => {
    const base = scoreEvent(buildEvent());
    const scores = [{ unmet: 1 }, { moves: 9, comfort: 500 }, { comfort: 1 }, { comfort: 2 }].map((part) => ({
      ...base,
      ...part,
    }));
    expect([...scores].sort(compareScores)).toEqual([...scores].reverse());
  });
});

describe('tables for some guests', () => {
  const doc = buildEvent({
    groups: times(1),
    circles: times(2),
    tables: [...tablesSeating(4, 4, 4, 4, 2), { seats: 4, reservedFor: 'c2' }],
    guests: [
      { ...kin, ...friend },
      ...seatedAt('t1', [{}, {}]),
      ...seatedAt('t2', [{}, {}]),
      ...seatedAt('t3', [friend, friend]),
      ...seatedAt('t4', [friend, ...family('f1', 1)]),
      ...seatedAt('t5', [friend, friend]),
    ],
    separations: [['g1', 'g2']],
    wishes: [pair('sameTable', 'g1', 'g8')],
  });
  const fits = rankTables(doc, ['g1']);
  const fitAt = (id) => fits.find(({ table }) => table.id === id);

  it('ranks them by the score, and those without room last', () => {
    expect(fits.map(({ table }) => table.id).slice(0, 3)).toEqual(['t4', 't3', 't2']);
    expect(fits[5]).toMatchObject({ table: { id: 't5' }, missing: 1 });
  });

  it('says what each would meet or break, and who is known there', () => {
    const kinds = (effects) => effects.map(({ kind }) => kind);
    expect([kinds(fitAt('t4').meets), fitAt('t4').breaks]).toEqual([['split', 'wish'], []]);
    expect(ids(fitAt('t4').known)).toEqual(['g9', 'g8']);
    expect(kinds(fitAt('t1').breaks)).toEqual(['separation', 'split', 'wish']);
    expect(ids(fitAt('t1').breaks[0].guests)).toEqual(['g2']);
    expect(kinds(fitAt('t6').breaks)).toContain('outsider');
    expect(ids(knownAtTable(doc, 'g6'))).toEqual(['g7']);
  });
});
