import { byId, withoutSeat } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import type { Proposal } from '../solver';
import { closureOf, foesAmong, holdsOn } from './constraints';
import { type Brief, fixedGuests } from './draft';

/**
 * The event as if the shown plan had been applied, so that a fewest-changes run stays close to that
 * plan. A proposed seat that the brief no longer allows is given up first; otherwise the solver would
 * take it for the planner's own doing and might let it stand.
 */
export function anchoredAt(brief: Brief, shown: Proposal['seats']): EventDocument {
  const { doc, mode, constraints } = brief;
  const tables = byId(doc.tables);
  const fixed = fixedGuests(brief);
  const held = byId(holdsOn(doc, doc.guests, constraints).map((hold) => hold.guest));
  const isFree = ({ id }: Guest): boolean => !held.has(id) && !constraints.choices.has(id);
  const staysHome = (guest: Guest): boolean =>
    mode !== 'startOver' && guest.tableId !== null && shown.get(guest.id)?.tableId === guest.tableId;

  const present = new Map([...fixed].map(([tableId, guests]) => [tableId, [...guests]]));
  const free = doc.guests.filter(isFree);
  for (const guest of free.filter(staysHome)) present.get(guest.tableId as string)?.push(guest);
  for (const guest of free.filter((other) => !staysHome(other))) {
    const table = tables.get(shown.get(guest.id)?.tableId ?? '');
    const others = present.get(table?.id ?? '');
    if (!table || !others || closureOf(table, constraints)) continue;
    // Whom a chosen guest displaces is the solver's to decide, so their chair is not counted here.
    const taken = others.filter(
      ({ id }) => (shown.get(id)?.tableId ?? null) === table.id || !constraints.choices.has(id),
    );
    if (taken.length < table.seats && foesAmong(doc, [guest], others).length === 0) others.push(guest);
  }

  const anchored = new Map<string, Guest>();
  for (const [tableId, guests] of present) {
    guests
      .filter(({ id }) => !constraints.choices.has(id) || shown.get(id)?.tableId === tableId)
      .forEach((guest, seatIndex) =>
        anchored.set(guest.id, { ...guest, tableId, seatIndex, locked: !isFree(guest) }),
      );
  }
  return { ...doc, guests: doc.guests.map((guest) => anchored.get(guest.id) ?? withoutSeat(guest)) };
}

/** The planner's choices, and as if they were choices too, every change of the shown plan that is far from the mending. */
export function settledPart(
  { doc, constraints }: Brief,
  shown: Proposal['seats'],
  mended: Proposal['seats'],
): Map<string, string | null> {
  const disturbed = new Set<string | null | undefined>();
  for (const { id, tableId } of doc.guests) {
    const [was, now] = [shown.get(id)?.tableId, mended.get(id)?.tableId];
    if (was !== now) disturbed.add(tableId).add(was).add(now);
  }
  disturbed.delete(null);
  const choices = new Map(constraints.choices);
  for (const { id, tableId } of doc.guests) {
    const now = mended.get(id)?.tableId;
    if (now && now !== tableId && !disturbed.has(now) && !disturbed.has(tableId)) choices.set(id, now);
  }
  return choices;
}
