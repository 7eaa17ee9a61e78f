import { buildEvent, times } from '@/testing/buildEvent';

import { distance } from '../../floorPlan/geometry';
import { chairPositions } from '../../floorPlan/tableLayout';
import { family, forEachSeed, seatedAt, tablesSeating } from './testing/helpers';

const inGroup = (groupId) => (guest) => guest.groupId === groupId;

/** Whether the chairs form one run, which may pass from the last chair to the first if `wrapAt` is given. */
const isRun = (chairs, wrapAt = Infinity) =>
  chairs.filter((chair) => !chairs.includes((chair + 1) % wrapAt)).length <= 1;

describe('chairs', () => {
  it('seats each group on consecutive chairs', () => {
    const guests = times(20, (index) => ({ groupId: `f${(index % 6) + 1}` }));
    const doc = buildEvent({ groups: times(6), guests, tables: tablesSeating(10, 10) });
    forEachSeed(doc, {}, ({ chairOf }) => {
      for (const { id } of doc.groups)
        expect(
          isRun(
            doc.guests.filter(inGroup(id)).map((guest) => chairOf(guest.id)),
            10,
          ),
        ).toBe(true);
    });
  });

  it('leaves guests on their chairs when a run is free, even one that wraps', () => {
    const guests = [...seatedAt('t1', [null, {}, {}, null, {}, {}]), ...family('f1', 3)];
    forEachSeed(buildEvent({ groups: times(1), guests, tables: tablesSeating(8) }), {}, ({ chairOf }) => {
      expect(['g1', 'g2', 'g3', 'g4'].map(chairOf)).toEqual([1, 2, 4, 5]);
      expect(['g5', 'g6', 'g7'].map(chairOf).sort()).toEqual([0, 6, 7]);
    });
  });

  it('shifts as few guests as a group needs for its run, and never a locked one', () => {
    const guests = [
      ...seatedAt('t1', [{}, null, { locked: true }, null, {}, null, {}, {}]),
      ...family('f1', 3),
    ];
    forEachSeed(buildEvent({ groups: times(1), guests, tables: tablesSeating(8) }), {}, ({ chairOf }) => {
      expect(['g1', 'g2', 'g3', 'g4', 'g5'].map(chairOf)).toEqual([0, 2, 1, 6, 7]);
      expect(['g6', 'g7', 'g8'].map(chairOf).sort()).toEqual([3, 4, 5]);
    });
  });

  it('does not wrap a run round the ends of a one-sided table', () => {
    const guests = [...seatedAt('t1', [null, {}, {}]), ...family('f1', 2)];
    const doc = buildEvent({ groups: times(1), guests, tables: [{ shape: 'rect', sides: 'one', seats: 4 }] });
    forEachSeed(doc, {}, ({ chairOf }) => expect(isRun(['g3', 'g4'].map(chairOf))).toBe(true));
  });

  it('leaves the chairs of a table that nobody joins or leaves, but closes an empty one inside a group', () => {
    const [a, b] = [{ groupId: 'f1' }, { groupId: 'f2' }];
    const guests = [...seatedAt('t1', [a, {}, a, {}, {}, {}]), ...seatedAt('t2', [b, null, b, {}])];
    forEachSeed(buildEvent({ groups: times(2), guests, tables: tablesSeating(6, 6) }), {}, ({ chairOf }) => {
      expect(['g1', 'g2', 'g3', 'g4', 'g5', 'g6', 'g9'].map(chairOf)).toEqual([0, 1, 2, 3, 4, 5, 3]);
      expect(isRun(['g7', 'g8'].map(chairOf), 6)).toBe(true);
    });
  });

  it('changes the fewest of such chairs for a wish', () => {
    const wishes = [{ kind: 'beside', guestAId: 'g1', guestBId: 'g4' }];
    const doc = buildEvent({ wishes, guests: seatedAt('t1', times(8)), tables: times(1) });
    forEachSeed(doc, {}, ({ chairOf, score }) => {
      expect(score.unmet).toBe(0);
      expect(doc.guests.filter(({ id, seatIndex }) => chairOf(id) !== seatIndex)).toHaveLength(2);
    });
  });
});

describe('split groups', () => {
  it('puts the parts at neighbouring tables, by the floor plan and not the list', () => {
    const xs = [0, 2000, 800, 2800, 1600, 400, 2400, 1200];
    const guests = [...family('f1', 12), ...times(52, (index) => ({ groupId: `f${2 + (index >> 2)}` }))];
    const doc = buildEvent({ groups: times(14), guests, tables: xs.map((x) => ({ x })) });
    forEachSeed(doc, {}, ({ tablesOf, score }) => {
      const used = tablesOf(inGroup('f1'));
      const [a, b] = doc.tables.filter(({ id }) => used.has(id));
      expect(score.harm).toBe(1);
      expect(distance(a, b)).toBe(400);
    });
  });

  it('keeps people of one last name in one part, however it is accented', () => {
    const names = ['Muñoz', 'Chen', 'Okafor', 'munoz', 'Chen', 'Okafor'];
    const guests = [...times(12, (index) => ({ groupId: 'f1', lastName: names[index % 6] })), ...times(4)];
    forEachSeed(buildEvent({ groups: times(1), guests, tables: tablesSeating(8, 8) }), {}, ({ tablesOf }) => {
      for (const name of [/mu.oz/i, /Chen/, /Okafor/])
        expect(tablesOf(({ lastName }) => name.test(lastName)).size).toBe(1);
    });
  });

  it('keeps an adult of the group with the children', () => {
    const guests = [...family('f1', 2), ...family('f1', 7, { meal: 'kids' })];
    forEachSeed(buildEvent({ groups: times(1), guests, tables: tablesSeating(5, 4) }), {}, ({ tableOf }) => {
      expect(tableOf('g1')).not.toBe(tableOf('g2'));
    });
  });

  it('chooses who leaves an overfull table by family too', () => {
    const [ruiz, chen] = ['Ruiz', 'Chen'].map((lastName) => ({ groupId: 'f1', lastName }));
    const guests = seatedAt('t1', [ruiz, chen, ruiz, ruiz, chen, ruiz]);
    forEachSeed(buildEvent({ groups: times(1), guests, tables: tablesSeating(4, 4) }), {}, ({ guestsAt }) => {
      expect(guestsAt('t2').map(({ id }) => id)).toEqual(['g2', 'g5']);
    });
  });
});

describe('groups with keep-together off', () => {
  const groups = times(8, (index) => ({ keepTogether: index >= 3 }));

  it('share a table where that costs nothing', () => {
    const loose = times(12, (index) => ({ groupId: `f${(index % 3) + 1}` }));
    const guests = [...loose, ...[4, 4, 4, 6, 2].flatMap((size, index) => family(`f${index + 4}`, size))];
    forEachSeed(buildEvent({ groups, guests, tables: times(4) }), {}, ({ tablesOf, score }) => {
      expect(score.harm).toBe(0);
      for (const id of ['f1', 'f2', 'f3']) expect(tablesOf(inGroup(id)).size).toBe(1);
    });
  });

  it('take neighbouring tables when they need several, with namesakes and children looked after', () => {
    const xs = [0, 2000, 800, 2800, 1600, 400, 2400, 1200];
    const sponsor = times(16, (index) => ({
      groupId: 'f1',
      lastName: ['Ruiz', 'Chen', 'Okafor', 'Sato'][index % 4],
      meal: index < 4 ? 'standard' : 'kids',
    }));
    const guests = [...sponsor, ...times(48)];
    forEachSeed(buildEvent({ groups, guests, tables: xs.map((x) => ({ x })) }), {}, ({ tablesOf }) => {
      const [a, b, ...more] = [...tablesOf(inGroup('f1'))].map((id) => xs[id.slice(1) - 1]);
      expect([Math.abs(a - b), more]).toEqual([400, []]);
      for (const name of ['Ruiz', 'Chen', 'Okafor', 'Sato'])
        expect(tablesOf(({ lastName }) => lastName === name).size).toBe(1);
    });
  });

  it('fill whole tables, however large they are', () => {
    const guests = [...family('f1', 96), ...family('f2', 56), ...times(8)];
    forEachSeed(buildEvent({ groups, guests, tables: times(20) }), {}, ({ tablesOf }) =>
      expect(['f1', 'f2'].map((id) => tablesOf(inGroup(id)).size)).toEqual([12, 7]),
    );
  });

  it('are joined by a newcomer, and give way to a keep-together group', () => {
    const joined = [...seatedAt('t1', times(3)), ...seatedAt('t2', family('f1', 2)), { groupId: 'f1' }];
    forEachSeed(buildEvent({ groups, guests: joined, tables: tablesSeating(4, 4) }), {}, ({ tableOf }) =>
      expect(tableOf('g6')).toBe('t2'),
    );
    const guests = [...family('f1', 2), ...family('f4', 3), ...family('f5', 3)];
    forEachSeed(buildEvent({ groups, guests, tables: tablesSeating(4, 4) }), {}, ({ tablesOf }) =>
      expect(tablesOf(inGroup('f1')).size).toBe(2),
    );
  });
});

describe('tables', () => {
  it('leaves nobody at a nearly empty table, fills evenly, and leaves the last tables unused', () => {
    const doc = buildEvent({ guests: times(26), tables: times(7) });
    forEachSeed(doc, {}, ({ guestsAt }) => {
      const counts = doc.tables.map(({ id }) => guestsAt(id).length);
      expect(counts.slice(0, 4).sort()).toEqual([6, 6, 7, 7]);
    });
  });

  it('evens tables out by exchanging whole groups', () => {
    const guests = [4, 4, 3, 3].flatMap((size, index) => family(`f${index + 1}`, size));
    forEachSeed(buildEvent({ groups: times(4), guests, tables: times(2) }), {}, ({ guestsAt, score }) => {
      expect(score.harm).toBe(0);
      expect(guestsAt('t1')).toHaveLength(7);
    });
  });

  it('seats a newcomer in company rather than at an empty table that fits better', () => {
    const doc = buildEvent({ guests: [...seatedAt('t2', times(4)), {}], tables: tablesSeating(2, 8) });
    forEachSeed(doc, {}, ({ tableOf }) => expect(tableOf('g5')).toBe('t2'));
  });
});

describe('a head table', () => {
  const tables = [{ shape: 'rect', sides: 'one', seats: 4 }, ...tablesSeating(4, 6)];
  const couple = seatedAt('t1', [null, {}, {}]);

  it('takes newcomers only when no other table has room', () => {
    const atHead = (newcomers, count) =>
      forEachSeed(
        buildEvent({ tables, guests: [...couple, ...seatedAt('t2', times(2)), ...times(newcomers)] }),
        {},
        ({ guestsAt }) => expect(guestsAt('t1')).toHaveLength(count),
      );
    atHead(2, 2);
    atHead(8, 2);
    atHead(9, 3);
  });

  it('stays empty if it can, and is otherwise filled like any other', () => {
    for (const [guests, count] of [
      [10, 0],
      [11, 3],
    ])
      forEachSeed(buildEvent({ tables, guests: times(guests) }), {}, ({ guestsAt }) =>
        expect(guestsAt('t1')).toHaveLength(count),
      );
  });

  it('keeps its guests on their chairs through Start over, unless a group needs it', () => {
    const doc = buildEvent({
      groups: times(2),
      tables,
      guests: [...couple, ...family('f1', 4), ...times(3)],
    });
    forEachSeed(doc, { mode: 'startOver' }, ({ guestsAt, chairOf }) =>
      expect(guestsAt('t1').map(({ id }) => [id, chairOf(id)])).toEqual([
        ['g1', 1],
        ['g2', 2],
      ]),
    );
    const guests = [...couple, ...['f1', 'f2', 'f3'].flatMap((id) => family(id, 4))];
    forEachSeed(buildEvent({ groups: times(3), tables, guests }), { mode: 'startOver' }, ({ score }) =>
      expect(score).toMatchObject({ unseated: 0, harm: 0, moves: 2 }),
    );
  });
});

describe('separated people', () => {
  const gap = (doc, { tableOf, chairOf }, ...ids) => {
    const [a, b] = ids.map(
      (id) => chairPositions(doc.tables.find((table) => table.id === tableOf(id)))[chairOf(id)],
    );
    return distance(a, b);
  };

  it('are not back to back at neighbouring tables', () => {
    const separations = [
      ['g1', 'g2'],
      ['g3', 'g4'],
    ];
    const doc = buildEvent({
      guests: times(16),
      separations,
      tables: [
        { x: 0, y: 0 },
        { x: 0, y: 270 },
      ],
    });
    forEachSeed(doc, {}, (result) => {
      for (const pair of separations) expect(gap(doc, result, ...pair)).toBeGreaterThan(190);
    });
  });

  it('take a farther table when the only chair nearby is behind the other', () => {
    const guests = [
      ...seatedAt('t1', [{}, {}, {}, {}]),
      ...seatedAt('t2', [null, {}, {}, {}]),
      ...seatedAt('t3', [null, {}, {}, {}]),
      {},
    ];
    const tables = [0, 220, 1500].map((y) => ({ x: 0, y, seats: 4 }));
    forEachSeed(buildEvent({ guests, tables, separations: [['g3', 'g11']] }), {}, ({ tableOf }) =>
      expect(tableOf('g11')).toBe('t3'),
    );
  });

  it('sit as far apart as the table allows when the planner seats them together', () => {
    const doc = buildEvent({
      guests: [...seatedAt('t1', [null, {}]), {}],
      separations: [['g1', 'g2']],
      tables: times(1),
    });
    forEachSeed(doc, { choices: new Map([['g2', 't1']]) }, ({ chairOf }) => {
      expect(['g1', 'g2'].map(chairOf)).toEqual([1, 5]);
    });
  });
});

describe('the room', () => {
  const xs = [0, 2000, 800, 2800, 1600, 400, 2400, 1200, 3200];
  const tables = xs.map((x) => ({ x, seats: 4 }));
  const xOf = (tableId) => xs[tableId.slice(1) - 1];

  it('puts near as near, and far as far, as can be', () => {
    const wishes = [
      { kind: 'near', guestId: 'g1', placeId: 'e1' },
      { kind: 'far', guestId: 'g2', placeId: 'e1' },
    ];
    forEachSeed(
      buildEvent({ tables, wishes, roomElements: [{ x: 0 }], guests: times(30) }),
      {},
      ({ tableOf }) => expect(['g1', 'g2'].map(tableOf).map(xOf)).toEqual([0, 3200]),
    );
  });

  it('has the tables of a circle stand together', () => {
    const guests = times(36, (index) => ({ circleIds: [`c${(index % 3) + 1}`] }));
    forEachSeed(buildEvent({ tables, guests, circles: times(3) }), {}, ({ tablesOf }) => {
      for (const id of ['c1', 'c2', 'c3']) {
        const own = [...tablesOf(({ circleIds }) => circleIds.includes(id))].map(xOf);
        expect(Math.max(...own) - Math.min(...own)).toBe(800);
      }
    });
  });

  it('parts separated people by the whole room, even if that leaves earlier tables empty', () => {
    const doc = buildEvent({ tables, guests: times(8), separations: [['g1', 'g2']] });
    forEachSeed(doc, {}, ({ tableOf }) =>
      expect(Math.abs(xOf(tableOf('g1')) - xOf(tableOf('g2')))).toBe(3200),
    );
  });
});
