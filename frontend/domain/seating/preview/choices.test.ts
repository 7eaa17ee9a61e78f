import * as fc from 'fast-check';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { idsOf } from '../../event/lookup';
import { findBrokenInvariant } from '../../event/invariants';
import { editFor } from '../../wishes/requests';
import { finish } from '../../work';
import { holdingInPlace } from '../constraints';
import { movedGuests } from '../remedies/outcome';
import { findAdvice, findIssues, scoreEvent } from '../rules';
import { applySeats, solve } from '../solver';
import { takeBack } from './choices';
import { describeChoice, describeMoves, describeProspect } from './choiceWording';
import { concernsOf } from './concerns';
import { applyPreview, isSettledIn, isStale } from './preview';
import { prospectAt, prospectOfSwap, prospectOfTableSwap } from './prospects';
import { solverRequest } from './request';
import {
  arbitraryPreview,
  areSeparated,
  at,
  guestIn,
  make,
  place,
  previewOf,
  remediesOf,
  reseated,
  rowsOf,
  sittingAt,
  t,
  take,
} from './testing/drive';

const pick = (items, roll) => items[roll % items.length];
const tableIdsOf = (doc, guests) => guests.map(({ id }) => guestIn(doc, id).tableId);
const seen = new Set();

/** Each makes one choice, checks that it did what its label said, and gives the new preview. */
const ACTIONS = {
  place(shown, first, second) {
    const [party, table] = [pick(rowsOf(shown), first).guests, pick(shown.after.tables, second)];
    const { bar, leaving, separated } = prospectAt(shown, party, table);
    const next = place(shown, idsOf(party), table.id);
    if (bar) return expect(next).toBe(shown) ?? shown;
    const now = sittingAt(next.after, table);
    expect(idsOf(now)).toEqual(expect.arrayContaining(idsOf(party)));
    const left = sittingAt(shown.after, table).filter(({ id }) => !idsOf(now).includes(id));
    expect(idsOf(leaving)).toEqual(expect.arrayContaining(idsOf(left)));
    expect(left.length > 0).toBe(leaving.length > 0);
    const clashing = now.filter((guest) => party.some((member) => areSeparated(next.after, guest, member)));
    expect(idsOf(clashing).sort()).toEqual(idsOf(separated).sort());
    seen.add(leaving.length > 0 ? 'makes room' : 'free seat');
    return next;
  },

  leaveOut(shown, first) {
    const { guests } = pick(rowsOf(shown), first);
    const next = place(shown, idsOf(guests), null);
    if (next !== shown) expect(tableIdsOf(next.after, guests)).toEqual(guests.map(() => null));
    return next;
  },

  swapParties(shown, first, second) {
    const [a, b] = [first, second].map((roll) => pick(rowsOf(shown), roll).guests);
    if (a[0] === b[0] || (!a[0].tableId && !b[0].tableId)) return shown;
    const next = make(shown, { kind: 'swapParties', guestIds: idsOf(a), otherIds: idsOf(b) });
    if (prospectOfSwap(shown, a, b).bar) return expect(next).toBe(shown) ?? shown;
    expect(tableIdsOf(next.after, [...a, ...b])).toEqual([
      ...a.map(() => b[0].tableId),
      ...b.map(() => a[0].tableId),
    ]);
    expect(idsOf([...a, ...b])).toEqual(expect.arrayContaining(reseated(shown.after, next.after)));
    seen.add('swap parties');
    return next;
  },

  swapTables(shown, first, second) {
    const [a, b] = [first, second].map((roll) => pick(shown.after.tables, roll));
    if (a === b) return shown;
    const next = make(shown, { kind: 'swapTables', tableId: a.id, otherId: b.id });
    if (prospectOfTableSwap(shown, a, b).bar) return expect(next).toBe(shown) ?? shown;
    const [here, there] = [a, b].map((table) => idsOf(sittingAt(shown.after, table)));
    expect([b, a].map((table) => idsOf(sittingAt(next.after, table)))).toEqual([here, there]);
    expect(reseated(shown.after, next.after)).toHaveLength(here.length + there.length);
    seen.add('swap tables');
    return next;
  },

  remedy(shown, first, second) {
    const concern = pick(concernsOf(shown), first);
    const remedy = concern && pick(remediesOf(shown, concern), second);
    if (!remedy) return shown;
    const next = take(shown, remedy);
    const unseated = ({ after }) =>
      after.guests.filter((guest) => guest.status !== 'absent' && !guest.tableId);
    if (concern.findings[0].kind === 'unseated') {
      const seats = remedy.label.match(/seats (\d+) of them/)?.[1] ?? concern.guests.length;
      expect(unseated(shown).length - unseated(next).length).toBeGreaterThanOrEqual(Number(seats));
    } else {
      const left = [...findIssues(next.after), ...findAdvice(next.after)].find(
        ({ key }) => key === concern.key,
      );
      expect(idsOf(left?.guests ?? []).filter((id) => idsOf(concern.guests).includes(id))).toEqual([]);
    }
    const moves = movedGuests(shown.after, next.after).filter(isSettledIn(shown)).length;
    expect(moves).toBe(Number(remedy.label.match(/(\d+) guests? moves?/)?.[1] ?? 0));
    seen.add(remedy.kind);
    return next;
  },

  takeBack(shown, first) {
    const made = pick(shown.choices, first);
    if (!made) return shown;
    const next = finish(takeBack(shown, made));
    if (made === shown.choices.at(-1)) expect(next).toBe(made.earlier);
    expect(next.choices.map(({ choice }) => choice)).not.toContain(made.choice);
    return next;
  },
};

function expectLawful({ after, request: { doc, constraints } }) {
  expect(findBrokenInvariant(after)).toBeNull();
  for (const [guestId, tableId] of constraints.choices ?? [])
    expect(guestIn(after, guestId).tableId).toBe(tableId);
  for (const guest of doc.guests.filter(({ locked }) => locked))
    expect(guestIn(after, guest.id)).toEqual(guest);
  for (const table of doc.tables) {
    if (table.locked || constraints.tableIds?.has(table.id) === false)
      expect(idsOf(sittingAt(after, table))).toEqual(idsOf(sittingAt(doc, table)));
    expect(sittingAt(after, table).length).toBeLessThanOrEqual(
      Math.max(table.seats, sittingAt(doc, table).length),
    );
  }
}

test('every choice and remedy does what its label says, and leaves a lawful plan', () => {
  const action = fc.constantFrom(...Object.keys(ACTIONS), 'remedy', 'remedy', 'place');
  const steps = fc.array(fc.tuple(action, fc.nat(99), fc.nat(99)), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(arbitraryPreview, steps, (first, actions) => {
      fc.pre(rowsOf(first).length > 0);
      let preview = first;
      for (const [name, ...rolls] of actions) {
        preview = ACTIONS[name](preview, ...rolls);
        expectLawful(preview);
      }
      for (const translate of LANGUAGES.map(translator)) {
        const lines = preview.choices.map(
          (made) => describeChoice(made, translate) + describeMoves(made, preview.after, translate),
        );
        expect(`${lines}`).not.toMatch(/undefined|missing|%\{/);
      }
    }),
    { seed: 7, numRuns: 400 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(
      'makes room,free seat,swap parties,swap tables,lift,addChairs,addTables,acceptSplit,dropWish'.split(
        ',',
      ),
    ),
  );
});

test('someone said to make room for a separation leaves, even with no other seat to go to', () => {
  const shown = previewOf(
    buildEvent({
      tables: [{ seats: 3 }, { seats: 1, locked: true }],
      guests: [...at('t1', [{ firstName: 'Ben' }, {}]), ...at('t2', [{}]), { firstName: 'Quin' }],
      separations: [['g1', 'g4']],
    }),
  );
  const [party, table] = [[shown.after.guests[3]], shown.after.tables[0]];
  expect(describeProspect(shown, party, table, prospectAt(shown, party, table), t)).toBe(
    'Ben makes room, and may be left without a seat',
  );
  const next = place(shown, ['g4'], 't1');
  expect(tableIdsOf(next.after, shown.after.guests)).toEqual([null, 't1', 't2', 't1']);
  expect(describeMoves(next.choices[0], next.after, t)).toBe('No seat: Ben.');
});

/** Circles of six to twelve, and some couples, at tables of ten with few chairs to spare. */
function weddingOf(size, seed) {
  const guests = [];
  let circles = 0;
  while (guests.length < size) {
    const members = Math.min(size - guests.length, 6 + ((seed + 5 * circles) % 7));
    circles++;
    guests.push(
      ...times(members, (index) => ({
        circleIds: [`c${circles}`],
        groupId: index < 2 ? `f${circles}` : null,
      })),
    );
  }
  const tables = times(Math.ceil((1.06 * size) / 10), () => ({ seats: 10 }));
  return buildEvent({ guests, tables, circles: times(circles), groups: times(circles) });
}

test('three choices reseat few guests, and leave nearly the comfort of a new run with the same chosen tables', () => {
  const totals = { kept: 0, fresh: 0 };
  for (const seed of [1, 2, 3]) {
    let shown = previewOf(weddingOf(150, seed));
    for (const step of [1, 2, 3]) {
      const { guests, to } = pick(rowsOf(shown), 37 * step + seed);
      const table = pick(
        shown.after.tables.filter((other) => other !== to),
        5 * step + seed,
      );
      const next = place(shown, idsOf(guests), table.id);
      expect(reseated(shown.after, next.after).length).toBeLessThanOrEqual(15);
      shown = next;
    }
    const { before, after, request } = shown;
    totals.kept += scoreEvent(before, after).comfort;
    const company = shown.choices.flatMap(({ choice }) => sittingAt(after, { id: choice.tableId }));
    const { choices } = holdingInPlace(request.constraints, company);
    const { seats } = solve(before, { ...solverRequest(request), choices });
    totals.fresh += scoreEvent(before, applySeats(before, seats)).comfort;
  }
  expect(totals.kept).toBeGreaterThan(0.95 * totals.fresh);
});

test('taking back an earlier choice keeps the later ones, but not a seat at a table that it added', () => {
  const first = previewOf(buildEvent({ guests: times(14), tables: times(1) }));
  const roomy = take(first, remediesOf(first)[0]);
  const placed = place(place(roomy, ['g1'], roomy.after.tables[1].id), ['g2'], null);
  const back = finish(takeBack(placed, placed.choices[0]));
  expect(back.choices.map((made) => describeChoice(made, t))).toEqual(['No seat for Guest 2']);
  expect(back.after.tables).toHaveLength(1);
});

test('a swap of two saved tables outlasts a later choice, and still makes room for it', () => {
  const tables = times(2, () => ({ seats: 2 }));
  const shown = previewOf(buildEvent({ tables, guests: [...at('t1', times(2)), ...at('t2', times(2))] }));
  const next = place(make(shown, { kind: 'swapTables', tableId: 't1', otherId: 't2' }), ['g1'], 't1');
  expect(tableIdsOf(next.after, shown.after.guests.slice(0, 2))).toEqual(['t1', 't2']);
  expect(tableIdsOf(next.after, shown.after.guests.slice(2)).sort()).toEqual(['t1', 't2']);
});

test('a wish is met in the preview, and saved only with it, and never into an event that has changed', () => {
  const doc = buildEvent({ guests: [...at('t1', times(4)), ...at('t2', times(4))], tables: times(2) });
  const edit = editFor({ kind: 'beside', guestAId: 'g1', guestBId: 'g5' });
  const preview = make(previewOf(doc), { kind: 'wish', edit, sentence: 'A wish' });
  expect([findIssues(preview.after), reseated(doc, preview.after).length]).toEqual([[], 1]);

  const renamed = { ...doc, event: { ...doc.event, name: 'Renamed' } };
  expect(applyPreview(renamed, preview)).toEqual({ ...preview.after, event: renamed.event });
  expect(preview.after.wishes).toHaveLength(1);
  expect(isStale(preview, edit(doc))).toBe(true);
  expect(() => applyPreview(edit(doc), preview)).toThrow('autoSeat.stale.title');
});
