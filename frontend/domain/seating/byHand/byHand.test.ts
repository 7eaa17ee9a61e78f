import * as fc from 'fast-check';

import { arbitraryEvent } from '@/domain/checks/testing/arbitraryEvent';
import { findBrokenInvariant } from '@/domain/event/invariants';
import { buildEvent, times } from '@/testing/buildEvent';

import { idsOf, seatedAt } from '../../event/lookup';
import {
  firstTableWithRoom,
  lockConfirmedGuests,
  bestSwapsAt,
  partiesToSwapAt,
  roomiestFor,
  seatParty,
  setGuestsLocked,
  setTableLocked,
  swapGuests,
  swapParties,
  swapTableGuests,
  tablesWithRoomFor,
  unseatGuests,
} from '.';
import { locksOverridden } from './overrides';

/**
 * An event from one picture a table: a letter is a guest, a capital a locked one, a dot a free chair,
 * and those after a bar have no chair. x, y and z wait for a seat.
 */
function sketch(pictures, { table = {}, kin = '', ...rest } = {}) {
  const guest = (id, seat) => ({ id, groupId: kin.includes(id) ? 'f1' : null, ...seat });
  const seated = pictures.flatMap((picture, index) =>
    [...picture.replace('|', '')].flatMap((id, seatIndex) =>
      id === '.' ? [] : guest(id, { tableId: `t${index + 1}`, seatIndex, locked: id < 'a' }),
    ),
  );
  return buildEvent({
    tables: pictures.map((picture) => ({ seats: picture.split('|')[0].length, ...table })),
    guests: [...seated, ...[...'xyz'].map((id) => guest(id))],
    groups: [{}],
    ...rest,
  });
}

const pictures = (doc) =>
  doc.tables.map((table) => {
    const chairs = times(table.seats, () => '.');
    for (const guest of seatedAt(doc, table.id)) chairs[guest.seatIndex] = guest.id;
    return [chairs.slice(0, table.seats).join(''), chairs.slice(table.seats).join('')]
      .filter(Boolean)
      .join('|');
  });
const seat = (doc, ids, target = {}) => pictures(seatParty(doc, [...ids], { tableId: 't1', ...target }));

describe('seatParty', () => {
  test.each([
    ['takes the first run of free chairs', 'a.b...', 'xyz', {}, 'a.bxyz'],
    ['wraps round the table', '.abc..', 'xyz', {}, 'zabcxy'],
    ['starts at the tapped chair', '......', 'xy', { seatIndex: 3 }, '...xy.'],
    ['backs up from the tapped chair sooner than shift anyone', '....a.', 'xy', { seatIndex: 3 }, '..xya.'],
    ['shifts the fewest guests along when free chairs are scattered', '.a.bcd', 'xy', {}, 'xyabcd'],
    ['shifts a guest off the tapped chair', 'ab..', 'x', { seatIndex: 1 }, 'axb.'],
    ['never shifts a locked guest', '.A.B.c', 'xyz', {}, 'zAcBxy'],
    ['scatters when locks leave no run', '.A.B', 'xy', {}, 'xAyB'],
    ['overfills on request', 'abc.', 'xyz', { anyway: true }, 'abcx|yz'],
    ['moves a guest to another chair of the table', 'Ab..', 'A', { seatIndex: 3 }, '.b.A'],
    ['leaves a locked member in place when the others join', '..A...', 'Ax', {}, 'x.A...'],
  ])('%s', (_, before, ids, target, after) => {
    expect(seat(sketch([before]), ids, target)).toEqual([after]);
  });

  test('does not wrap at a head table', () => {
    const doc = sketch(['.abc.'], { table: { shape: 'rect', sides: 'one' } });
    expect(seat(doc, 'xy')).toEqual(['xyabc']);
  });

  test('sits beside its own group, and not in the middle of another', () => {
    expect(seat(sketch(['...a..'], { kin: 'ax' }), 'x')).toEqual(['..xa..']);
    expect(seat(sketch(['.ab.cde'], { kin: 'ab' }), 'xy')).toEqual(['xyabcde']);
  });

  test('shifts nobody at a locked table', () => {
    expect(seat(sketch(['.a.b'], { table: { locked: true } }), 'xy')).toEqual(['xayb']);
  });

  test('refuses a table that is too small, and absent guests', () => {
    expect(() => seat(sketch(['abc.']), 'xy')).toThrow('seating.refusal.tooSmall');
    const doc = buildEvent({ tables: [{}], guests: [{ status: 'absent' }, {}] });
    expect(() => seat(doc, ['g1'])).toThrow('seating.refusal.absent');
    expect(seat(doc, ['g1', 'g2'])).toEqual(['g2.......']);
  });

  test('gives a chair that comes free to a guest who had none', () => {
    expect(seat(sketch(['..', 'ab|cd']), 'a')).toEqual(['a.', 'cb|d']);
  });

  test('changes nothing when the party already sits there', () => {
    const doc = sketch(['..ab..']);
    expect(seatParty(doc, ['b', 'a'], { tableId: 't1' })).toBe(doc);
  });

  test('keeps every event valid and disturbs no other table or lock', () => {
    fc.assert(
      fc.property(arbitraryEvent, fc.array(fc.nat(), { minLength: 1 }), fc.nat(), (doc, picks, chair) => {
        const attending = doc.guests.filter((guest) => guest.status !== 'absent');
        fc.pre(attending.length > 0);
        const ids = picks.map((pick) => attending[pick % attending.length].id);
        const seatIndex = chair % 2 ? chair % doc.tables[0].seats : undefined;
        const after = seatParty(doc, ids, { tableId: 't1', seatIndex, anyway: true });

        expect(findBrokenInvariant(after)).toBeNull();
        doc.guests.forEach((guest, index) => {
          const moves = ids.includes(guest.id) && guest.status !== 'absent';
          expect(after.guests[index].tableId).toBe(moves ? 't1' : guest.tableId);
          if (!moves && guest.locked) expect(after.guests[index]).toBe(guest);
        });
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});

describe('choosing a table', () => {
  const first = (doc, ids) => firstTableWithRoom(doc, [...ids])?.id;

  test('consecutive chairs come before scattered ones', () => {
    expect(first(sketch(['.a.b', 'c..d']), 'xy')).toBe('t2');
    expect(first(sketch(['ef.', '.a.b']), 'xy')).toBe('t2');
  });

  test('Table 2 comes before Table 10', () => {
    const doc = buildEvent({ tables: [{ name: 'Table 10' }, { name: 'Table 2' }], guests: [{}] });
    expect(first(doc, ['g1'])).toBe('t2');
  });

  test('a guest joins their group and avoids a separation or a locked table', () => {
    expect(first(sketch(['..', 'a.'], { kin: 'ax' }), 'x')).toBe('t2');
    expect(first(sketch(['a.', '..'], { separations: [['a', 'x']] }), 'x')).toBe('t2');
    expect(first(setTableLocked(sketch(['..', '..']), 't1', true), 'x')).toBe('t2');
  });

  test('with no room, the seats missing are known', () => {
    const doc = sketch(['ab.', 'c..']);
    expect(firstTableWithRoom(doc, [...'xyz'])).toBeNull();
    expect(roomiestFor(doc, [...'xyz'])).toMatchObject({ table: { id: 't2' }, missing: 1 });
    expect([...tablesWithRoomFor(doc, [...'xy'])]).toEqual(['t2']);
  });
});

test('a swap exchanges chairs, or a chair for none', () => {
  const doc = sketch(['A.', '.b']);
  expect(pictures(swapGuests(doc, 'A', 'b'))).toEqual(['b.', '.A']);
  const replaced = swapGuests(doc, 'x', 'A');
  expect(pictures(replaced)).toEqual(['x.', '.b']);
  expect(replaced.guests.filter((guest) => guest.locked)).toEqual([]);
});

test('unseating clears the lock and frees the chair', () => {
  const doc = unseatGuests(sketch(['Ab|c']), ['A']);
  expect(pictures(doc)).toEqual(['cb']);
  expect(doc.guests[0]).toMatchObject({ tableId: null, seatIndex: null, locked: false });
});

test('only seated guests are locked', () => {
  const doc = buildEvent({
    tables: [{}],
    guests: [{ tableId: 't1', seatIndex: 0 }, { tableId: 't1', seatIndex: 1, status: 'pending' }, {}],
  });
  const locks = (edited) => edited.guests.map((guest) => guest.locked);
  expect(locks(lockConfirmedGuests(doc))).toEqual([true, false, false]);
  expect(locks(setGuestsLocked(doc, ['g2', 'g3'], true))).toEqual([false, true, false]);
});

test('the locks that an edit overrides are known', () => {
  const doc = setTableLocked(sketch(['Ab', 'c.', '..']), 't2', true);
  const overridden = (after) =>
    locksOverridden(doc, after).map((hold) => (hold.reason === 'guestLock' ? hold.guest : hold.table).id);
  expect(overridden(seatParty(doc, ['A'], { tableId: 't2' }))).toEqual(['A', 't2']);
  expect(overridden(unseatGuests(doc, ['c']))).toEqual(['t2']);
  expect(overridden(seatParty(doc, ['b'], { tableId: 't3' }))).toEqual([]);
});

describe('swaps', () => {
  const at = (doc, tableId) =>
    seatedAt(doc, tableId)
      .map(({ id }) => id)
      .join('');

  test('parties of different sizes change tables and stay side by side', () => {
    const doc = swapParties(sketch(['abcd', 'e.fg']), ['b', 'c'], ['f']);
    expect([at(doc, 't1'), at(doc, 't2')]).toEqual(['afd', 'ebcg']);
    expect(findBrokenInvariant(doc)).toBeNull();
  });

  test('a swap that would leave someone without a chair is refused, and is not offered', () => {
    const doc = sketch(['abcd', 'efgh'], { kin: 'gh' });
    expect(() => swapParties(doc, ['b', 'c'], ['f'])).toThrow('seating.refusal.tooSmall');
    expect(partiesToSwapAt(doc, ['b', 'c'], doc.tables[1]).map(({ guests }) => guests.length)).toEqual([2]);
  });

  test('a party is offered several smaller ones where none is large enough', () => {
    const doc = sketch(['abcd', 'efgh'], { kin: 'gh' });
    const offered = bestSwapsAt(doc, ['a', 'b', 'c'], doc.tables[1]);
    expect(offered.map((guests) => idsOf(guests).sort().join('')).sort()).toEqual(['egh', 'fgh']);
  });

  test('two tables change guests in their order, if both have the seats', () => {
    const doc = swapTableGuests(sketch(['a...b', 'cd.']), 't1', 't2');
    expect([at(doc, 't1'), at(doc, 't2')]).toEqual(['cd', 'ab']);
    expect(() => swapTableGuests(sketch(['abc', 'd.']), 't1', 't2')).toThrow('seating.refusal.tooSmall');
  });
});

test('unlocking gives a guest who was squeezed in the chair that has come free', () => {
  const chairOf = (doc, id) => doc.guests.find((guest) => guest.id === id).seatIndex;
  expect(chairOf(setTableLocked(sketch(['a.|b'], { table: { locked: true } }), 't1', false), 'b')).toBe(1);
  expect(chairOf(setGuestsLocked(sketch(['a.|B']), ['B'], false), 'B')).toBe(1);
});
