import * as fc from 'fast-check';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import * as circles from '../circles/edits';
import { arrangeInGrid } from '../floorPlan/gridArrange';
import * as items from '../floorPlan/itemEdits';
import { setRoom } from '../floorPlan/room';
import { TABLE_SHAPES } from '../floorPlan/shapes';
import { SEATING_SIDES } from '../floorPlan/shapes/unit';
import * as tables from '../floorPlan/tableEdits';
import { renumberTables } from '../floorPlan/tableNames';
import * as guests from '../guests/edits';
import * as groups from '../guests/groups';
import { setSeparations } from '../guests/separations';
import * as hand from '../seating/byHand';
import { applySeats, solve } from '../seating/solver';
import { addWish } from '../wishes/edits';
import { readStoredEvent, writeStoredEvent } from './backup';
import { advance, EMPTY_HISTORY, stepBack, stepForward } from './history';
import { findBrokenInvariant } from './invariants';
import { Refusal } from './refusal';
import { ELEMENT_KINDS, MEALS, STATUSES } from './schema';

const t = translator('en');

const START = buildEvent({
  groups: times(3),
  circles: times(2),
  wishes: [
    { kind: 'beside', guestAId: 'g3', guestBId: 'g4' },
    { kind: 'near', placeId: 'e1', groupId: 'f1' },
    { kind: 'far', placeId: 't2', circleId: 'c1' },
  ],
  tables: times(3, () => ({ seats: 4 })),
  roomElements: times(1),
  guests: times(12, (n) => ({
    groupId: n < 9 ? `f${(n % 3) + 1}` : null,
    ...(n < 7 && { tableId: `t${(n % 3) + 1}`, seatIndex: n % 4 }),
  })),
  separations: [['g1', 'g2']],
});

/** Every edit, with its arguments drawn from the event by three random numbers. */
function editsOf(doc, [a, b, c]) {
  const pick = (list, n) => list[n % list.length];
  const idOf = (list, n) => pick(list, n)?.id ?? 'gone';
  const [guest, other, table, group] = [
    idOf(doc.guests, a),
    idOf(doc.guests, b),
    idOf(doc.tables, c),
    idOf(doc.groups, c),
  ];
  const item = b % 3 ? { kind: 'table', id: table } : { kind: 'element', id: idOf(doc.roomElements, c) };
  const mode = pick(['fewestChanges', 'fillEmpty', 'startOver'], a);
  return [
    () => guests.addGuests(doc, [{ firstName: `New ${a}`, status: pick(STATUSES, b) }]),
    () =>
      guests.updateGuest(doc, guest, {
        meal: pick(MEALS, b),
        status: pick(STATUSES, c),
        locked: b % 2 === 0,
      }),
    () => guests.setStatus(doc, [guest, other], pick(STATUSES, c)),
    () => guests.setGroup(doc, [guest, other], group),
    () => guests.deleteGuests(doc, [guest]),
    () => groups.ensureGroups(doc, [`Group ${a % 6}`]),
    () => groups.setKeepTogether(doc, group, a % 2 === 0),
    () => groups.deleteGroup(doc, group),
    () => setSeparations(doc, guest, [other, idOf(doc.guests, c)]),
    () => circles.addToCircle(doc, [guest, other], idOf(doc.circles, c)),
    () => circles.reserveTable(doc, table, idOf(doc.circles, a)),
    () => circles.deleteCircle(doc, idOf(doc.circles, a)),
    () => addWish(doc, { kind: 'sameTable', guestAId: guest, guestBId: other }),
    () => addWish(doc, { kind: 'near', guestId: guest, placeId: item.id }),
    () => hand.swapTableGuests(doc, table, idOf(doc.tables, a)),
    () => hand.swapParties(doc, [guest], [other, idOf(doc.guests, c)]),
    () => tables.swapTableNames(doc, table, idOf(doc.tables, a)),
    () => tables.addTables(doc, { count: 1 + (a % 2), shape: pick(TABLE_SHAPES, b), seats: 1 + (c % 8) }, t),
    () => tables.setSeatCount(doc, table, a % 9),
    () => tables.setTableShape(doc, table, pick(TABLE_SHAPES, a)),
    () => tables.setTableSides(doc, table, pick(SEATING_SIDES, a)),
    () => renumberTables(doc, t),
    () => arrangeInGrid(doc, 'en').doc,
    () => items.addElement(doc, pick(ELEMENT_KINDS, a)),
    () => items.placeItem(doc, item, { x: a - 500, y: b - 500, rotation: c - 500 }),
    () => items.resizeItem(doc, item, { width: a, height: c }),
    () => items.setPinned(doc, item, a % 2 === 0),
    () => items.duplicateItem(doc, item, t),
    () => items.deleteItem(doc, item),
    () => setRoom(doc, a % 4 ? { width: b * 5, depth: c * 5 } : null),
    () => hand.seatParty(doc, [guest, other], { tableId: table, anyway: a % 2 === 0 }),
    () => hand.seatParty(doc, [guest], { tableId: table, seatIndex: b % 4 }),
    () => hand.swapGuests(doc, guest, other),
    () => hand.unseatGuests(doc, [guest]),
    () => hand.setGuestsLocked(doc, [guest, other], c % 2 === 0),
    () => hand.setTableLocked(doc, table, a % 2 === 0),
    () => hand.lockConfirmedGuests(doc),
    () => applySeats(doc, solve(doc, { mode, seed: b }).seats),
  ];
}

function take(timeline, step) {
  if (step === 'undo') return stepBack(timeline);
  if (step === 'redo') return stepForward(timeline);
  const edits = editsOf(timeline.doc, step.numbers);
  try {
    return advance(timeline, edits[step.edit % edits.length](), 'Edit');
  } catch (error) {
    if (error instanceof Refusal) return timeline;
    throw error;
  }
}

const number = fc.noBias(fc.nat(999));
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ edit: number, numbers: fc.tuple(number, number, number) }) },
  fc.constant('undo'),
  fc.constant('redo'),
);

test('random edits, undos and redos keep the event valid, and undoing everything restores the start', () => {
  const startText = writeStoredEvent(START);
  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }), (steps) => {
    let timeline = { doc: START, history: EMPTY_HISTORY };
    for (const next of steps) {
      timeline = take(timeline, next);
      expect(findBrokenInvariant(timeline.doc)).toBeNull();
    }
    const end = timeline.doc;
    expect(readStoredEvent(writeStoredEvent(end))).toEqual(end);

    const count = timeline.history.past.length;
    times(count, () => (timeline = stepBack(timeline)));
    expect(writeStoredEvent(timeline.doc)).toBe(startText);
    times(count, () => (timeline = stepForward(timeline)));
    expect(timeline.doc).toEqual(end);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('undo leaves the gifts and the name as they are now', () => {
  const edited = advance(
    { doc: START, history: EMPTY_HISTORY },
    guests.deleteGuests(START, ['g1']),
    'Delete',
  );
  const { gifts, event } = buildEvent({ gifts: [{ reserved: true }], event: { name: 'Renamed' } });
  const later = advance(edited, { ...edited.doc, gifts, event }, 'Refresh');
  expect(stepBack(later).doc).toEqual({ ...START, gifts, event });
});
