// The circles that a guest has once a file has had its say.
import type { Translate } from '@/locales';

import { childrenCircles } from '../circles/children';
import { circleNamed } from '../circles/edits';
import { byId, groupBy, guestsByCircle } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { foldText, remembered } from '../guests/names';
import type { Matching } from './match';
import type { ListedGuest } from './readRows';

/** The share of members in common from which a circle is one of the file's, renamed in the app. */
const SAME_MEMBERS = 0.8;

const keyOf = remembered(foldText);

/** The event's name for each of the file's circles that the planner has since renamed, by folded name. */
function renamedCircles(
  doc: EventDocument,
  listed: readonly ListedGuest[],
  { matches }: Matching,
): Map<string, string> {
  const memberships = listed.flatMap((person) =>
    person.circles.flat().map((name) => ({ name, guest: matches.get(person) })),
  );
  const inFile = groupBy(memberships, ({ name }) => keyOf(name));
  const renamed = new Map<string, string>();
  for (const [key, members] of inFile) {
    const known = members.flatMap(({ guest }) => guest ?? []);
    if (known.length < 2 || circleNamed(doc, key)) continue;
    for (const [id, { length }] of groupBy(
      known.flatMap(({ circleIds }) => circleIds),
      (circleId) => circleId,
    )) {
      const name = byId(doc.circles).get(id)?.name ?? '';
      const size = Math.max(known.length, guestsByCircle(doc.guests).get(id)?.length ?? 0);
      if (length >= SAME_MEMBERS * size && !inFile.has(keyOf(name))) renamed.set(key, name);
    }
  }
  return renamed;
}

export const circleNamesOf = (doc: EventDocument, guest: Guest | null): string[] =>
  guest?.circleIds.map((id) => byId(doc.circles).get(id)?.name ?? '') ?? [];

/**
 * A filled cell replaces the other values of its column, so that Groom replaces Bride. Circles that
 * the file knows nothing of, and those under a blank, stay.
 */
export function circleMerger(
  doc: EventDocument,
  listed: readonly ListedGuest[],
  matching: Matching,
  t: Translate,
): (person: ListedGuest, guest: Guest | null) => string[] {
  const renamed = renamedCircles(doc, listed, matching);
  const inEvent = (name: string): string => renamed.get(keyOf(name)) ?? name;
  const valuesByColumn = (listed[0]?.circles ?? []).map(
    (_, column) =>
      new Set(listed.flatMap(({ circles }) => circles[column].map((name) => keyOf(inEvent(name))))),
  );
  const childrensNames = [...childrenCircles(doc.circles)].map((id) => byId(doc.circles).get(id)?.name ?? '');

  return (person, guest) => {
    const present = circleNamesOf(doc, guest);
    const children =
      present.find((name) => childrensNames.includes(name)) ??
      childrensNames[0] ??
      t('circles.given.children');
    const stated = [...person.circles.flat().map(inEvent), ...(person.isChild ? [children] : [])];
    const isReplaced = (name: string): boolean =>
      (person.isChild === false && name === children) ||
      person.circles.some((names, column) => names.length > 0 && valuesByColumn[column].has(keyOf(name)));
    const wanted = new Map(stated.map((name) => [keyOf(name), name]));
    const kept = present.filter((name) => wanted.has(keyOf(name)) || !isReplaced(name));
    for (const name of kept) wanted.delete(keyOf(name));
    return [...kept, ...wanted.values()];
  };
}
