import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

import { readRequest } from './reference';

const rarely = (odds) => fc.nat(odds - 1).map((draw) => draw === odds - 1);
const sometimes = (odds, value) =>
  fc.tuple(rarely(odds), value).map(([has, drawn]) => (has ? drawn : undefined));

/** A random event and request. Guests arrive seated at random, so tables overflow and separated guests meet. */
export function arbitraryRuns(most) {
  const list = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
  const table = fc.nat(most.tables - 1);
  const guest = fc.record({
    group: fc.nat(most.groups),
    status: fc.constantFrom(
      'confirmed',
      'confirmed',
      'confirmed',
      'confirmed',
      'pending',
      'pending',
      'absent',
    ),
    meal: fc.constantFrom('standard', 'standard', 'kids'),
    lastName: fc.constantFrom('Ruiz', 'Chen', null),
    circleIds: fc.subarray(['c1', 'c2', 'c3'], { maxLength: 2 }),
    table,
    /** Seated if this is below the event's `seatedShare`. */
    lateness: fc.nat(9),
    skipsChair: rarely(5),
    locked: rarely(7),
    choice: sometimes(3, fc.option(table, { freq: 4 })),
    joins: fc.boolean(),
  });
  return fc
    .record({
      guests: list(guest, Math.ceil(most.guests / 2), most.guests),
      tables: list(
        fc.record({
          seats: fc.integer({ min: 1, max: most.seats }),
          locked: rarely(10),
          reservedFor: sometimes(6, fc.constantFrom('c1', 'c2')),
          shape: fc.constantFrom('round', 'rect', 'square'),
          sides: fc.constantFrom('both', 'one'),
        }),
        Math.ceil(most.tables / 2),
        most.tables,
      ),
      groups: list(fc.record({ keepTogether: rarely(5).map((loose) => !loose) }), most.groups, most.groups),
      pairs: list(fc.tuple(fc.nat(most.guests), fc.nat(most.guests)), 0, most.guests),
      wishes: list(
        fc.tuple(fc.constantFrom('sameTable', 'near', 'far'), fc.nat(most.guests), fc.nat(most.guests)),
        0,
        3,
      ),
      seatedShare: fc.constantFrom(0, 4, 8, 10),
      mode: fc.constantFrom('fewestChanges', 'fewestChanges', 'fewestChanges', 'fillEmpty', 'startOver'),
      scope: sometimes(4, list(table, 0, most.tables)),
      hasChoices: rarely(4),
      hasJoining: rarely(6),
      seed: fc.nat(1000),
    })
    .map(toRun);
}

function toRun({
  guests,
  tables,
  groups,
  pairs,
  wishes,
  seatedShare,
  mode,
  scope,
  hasChoices,
  hasJoining,
  seed,
}) {
  const tableId = (index) => `t${(index % tables.length) + 1}`;
  const guestId = (index) => `g${(index % guests.length) + 1}`;
  const nextChair = new Map();
  const seatOf = ({ table, lateness, skipsChair, locked }) => {
    if (lateness >= seatedShare) return {};
    const seatIndex = (nextChair.get(tableId(table)) ?? 0) + Number(skipsChair);
    nextChair.set(tableId(table), seatIndex + 1);
    return { tableId: tableId(table), seatIndex, locked };
  };
  const separations = pairs.map((pair) => pair.map(guestId).sort()).filter(([a, b]) => a !== b);
  const wishOf = ([kind, a, b]) => {
    if (kind !== 'sameTable') return { kind, guestId: guestId(a), placeId: 'e1' };
    return guestId(a) === guestId(b) ? [] : { kind, guestAId: guestId(a), guestBId: guestId(b) };
  };
  const doc = buildEvent({
    tables,
    groups,
    circles: [{}, {}, { mix: true }],
    roomElements: [{ x: 0 }],
    wishes: [
      ...new Map(
        wishes
          .flatMap(wishOf)
          .map((wish) => [wish.guestId ?? [wish.guestAId, wish.guestBId].sort().join(), wish]),
      ).values(),
    ],
    guests: guests.map(({ group, status, meal, lastName, circleIds, ...seating }) => ({
      circleIds,
      status,
      meal,
      lastName,
      groupId: group > 0 ? `f${group}` : null,
      ...seatOf(seating),
    })),
    separations: [...new Map(separations.map((pair) => [pair.join(), pair])).values()],
  });

  const request = { mode, seed, tableIds: scope?.map(tableId), choices: new Map() };
  if (hasJoining)
    request.joining = new Set(guests.flatMap(({ joins }, index) => (joins ? [guestId(index)] : [])));
  guests.forEach(({ choice }, index) => {
    if (!hasChoices || choice === undefined) return;
    request.choices.set(guestId(index), choice === null ? null : tableId(choice));
    if (overfillsByChoice(doc, request)) request.choices.delete(guestId(index));
  });
  return { doc, request };
}

function overfillsByChoice(doc, request) {
  const { held, home } = readRequest(doc, request);
  return doc.tables.some((table) => {
    const there = [...held.keys()].filter((id) => held.get(id) === table.id);
    return there.length > table.seats && there.some((id) => home.get(id) !== table.id);
  });
}
