import type { Translate } from '@/locales';

import { circleNamed, ensureCircles } from '../circles/edits';
import { newId } from '../event/ids';
import type { Circle, EventDocument } from '../event/schema';
import { isUnnamed } from '../guests/companions';
import { nameKey } from '../guests/duplicates';
import { addGuests, alsoKnownAs, type GuestChanges, type NewGuest, updateGuests } from '../guests/edits';
import { ensureGroups, groupNamed } from '../guests/groups';
import { fullName, remembered } from '../guests/names';
import { closeUpTables, withGuests } from '../seating/byHand/edits';
import type { Field } from './changes';
import { type Entry, type ImportPlan, takes } from './plan';
import { type Seat, seatAll, withNewTables } from './tables';

/** A newcomer takes everything, and a known guest what is ticked. */
const gets = (entry: Entry, field: Field): boolean => !entry.guest || takes(entry, field);

function withGroupsAndCircles(doc: EventDocument, entries: readonly Entry[], t: Translate): EventDocument {
  const groups = entries.flatMap(({ group }) => (group && !group.id ? group.name : []));
  const circles = entries.flatMap((entry) => (gets(entry, 'circles') ? entry.circles : []));
  const given = circles.includes(t('circles.given.children')) ? [t('circles.given.children')] : [];
  return ensureCircles(ensureCircles(ensureGroups(doc, groups), given, { nameTyped: false }), circles);
}

/** Those whom the file calls otherwise are known by that name too, so that the planner is asked only once. */
function withListedNames(doc: EventDocument, entries: readonly Entry[]): EventDocument {
  const renamed = entries.flatMap(({ guest, listed, outcome }) => {
    if (
      !guest ||
      outcome === 'unsure' ||
      nameKey(guest) === nameKey(listed) ||
      (isUnnamed(guest) && isUnnamed(listed))
    )
      return [];
    const known = alsoKnownAs(guest, fullName(listed));
    return known === guest ? [] : known;
  });
  return withGuests(doc, renamed);
}

/** Carries out a plan that was made for this event. Wishes, separations and locks are left as they are. */
export function applyImport(doc: EventDocument, plan: ImportPlan, t: Translate): EventDocument {
  const all = [...plan.entries.values()];
  const entries = all.filter(({ outcome }) => outcome === 'added' || outcome === 'updated');
  const asked = all.filter((entry) => entry.candidates.length > 0 && !takes(entry, 'name'));
  const ready = withNewTables(
    withGroupsAndCircles(withListedNames(doc, asked), entries, t),
    plan.newTables,
    t,
  );
  const circleId = remembered((name) => (circleNamed(ready, name) as Circle).id);

  const updates = new Map<string, GuestChanges>(
    plan.markedAbsent.map(({ id }) => [id, { status: 'absent' }]),
  );
  const newcomers: NewGuest[] = [];
  const seats = new Map<string, Seat>();
  for (const entry of entries) {
    const { listed, guest, group, seat } = entry;
    const changes: GuestChanges = { status: entry.status };
    if (gets(entry, 'name'))
      Object.assign(changes, { firstName: listed.firstName, lastName: listed.lastName });
    if (gets(entry, 'group')) changes.groupId = group && (group.id ?? groupNamed(ready, group.name)?.id);
    if (gets(entry, 'circles')) changes.circleIds = entry.circles.map(circleId);
    if (gets(entry, 'meal')) changes.meal = listed.meal ?? 'standard';
    for (const field of ['dish', 'allergies', 'notes'] as const)
      if (gets(entry, field)) changes[field] = listed[field];

    const id = guest?.id ?? newId();
    if (guest) updates.set(id, changes);
    else newcomers.push({ ...changes, id, firstName: listed.firstName });
    if (seat) seats.set(id, seat);
  }
  if (updates.size + newcomers.length === 0) return ready;
  const merged = seatAll(addGuests(updateGuests(ready, updates), newcomers), seats);
  return closeUpTables(merged, new Set(plan.losingSeats.map(({ tableId }) => tableId)));
}
