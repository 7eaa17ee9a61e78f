import type { Translate } from '@/locales';

import { breadthOf } from '../circles/closest';
import { byId, groupBy, guestsByGroup, guestsByTable } from '../event/lookup';
import { type EventDocument, type Guest, MEALS } from '../event/schema';
import { type Look, nthLook, PLAIN_LOOK, replyLook } from './drawing/looks';

export const COLOUR_BY = ['reply', 'circle', 'group', 'meal'] as const;
export type ColourBy = (typeof COLOUR_BY)[number];

/** One line of the legend. */
export interface Category {
  /** The id of a circle or group, or the name of a meal or reply. */
  key: string;
  label: string;
  look: Look;
  guests: readonly Guest[];
}

export interface Colouring {
  /** Only those that have guests. */
  categories: Category[];
  /** Undefined for an absent guest. */
  categoryOf: (guest: Guest) => Category | undefined;
}

interface Scheme {
  kinds: Omit<Category, 'guests'>[];
  keyOf: (guest: Guest) => string;
}

const NONE = 'none';

const namedKinds = (named: readonly { id: string; name: string }[], rest: string): Scheme['kinds'] => [
  ...named.map(({ id, name }, index) => ({ key: id, label: name, look: nthLook(index) })),
  { key: NONE, label: rest, look: PLAIN_LOOK },
];

/** The smallest circle says most about a guest, and one to be mixed says least. A loose group is a circle too. */
function byCircle(doc: EventDocument, t: Translate): Scheme {
  const loose = doc.groups.filter((group) => !group.keepTogether);
  const ranks = new Map([
    ...doc.circles.map((circle): [string, number] => [circle.id, breadthOf(doc, circle)]),
    ...loose.map(({ id }): [string, number] => [id, guestsByGroup(doc.guests).get(id)?.length ?? 0]),
  ]);
  const rankOf = (key: string): number => ranks.get(key) ?? Infinity;
  return {
    kinds: namedKinds([...doc.circles, ...loose], t('roomPlan.colour.noCircle')),
    keyOf: ({ circleIds, groupId }) =>
      [...circleIds, groupId ?? NONE].reduce((best, key) => (rankOf(key) < rankOf(best) ? key : best), NONE),
  };
}

/** There are more groups than looks, so they take them table by table, and those who sit together differ. */
function byGroup(doc: EventDocument, t: Translate): Scheme {
  const seated = doc.tables.flatMap((table) => guestsByTable(doc.guests).get(table.id) ?? []);
  const ids = new Set([...seated, ...doc.guests].map((guest) => guest.groupId ?? NONE));
  const groups = [...ids].flatMap((id) => byId(doc.groups).get(id) ?? []);
  return { kinds: namedKinds(groups, t('roomPlan.colour.noGroup')), keyOf: (guest) => guest.groupId ?? NONE };
}

const SCHEMES: Record<ColourBy, (doc: EventDocument, t: Translate) => Scheme> = {
  circle: byCircle,
  group: byGroup,
  meal: (_, t) => ({
    kinds: MEALS.map((meal, index) => ({
      key: meal,
      label: t(`common.meal.${meal}`),
      look: meal === 'standard' ? PLAIN_LOOK : nthLook(index - 1),
    })),
    keyOf: (guest) => guest.meal,
  }),
  reply: (_, t) => ({
    kinds: (['confirmed', 'pending'] as const).map((status) => ({
      key: status,
      label: t(`common.status.${status}`),
      look: replyLook(status),
    })),
    keyOf: (guest) => guest.status,
  }),
};

export function colouringBy(doc: EventDocument, by: ColourBy, t: Translate): Colouring {
  const { kinds, keyOf } = SCHEMES[by](doc, t);
  const members = groupBy(doc.guests, (guest) => (guest.status === 'absent' ? null : keyOf(guest)));
  const categories = kinds.flatMap((kind) => {
    const guests = members.get(kind.key);
    return guests ? [{ ...kind, guests }] : [];
  });
  const ofGuest = new Map<string, Category>();
  for (const category of categories) for (const { id } of category.guests) ofGuest.set(id, category);
  return { categories, categoryOf: (guest) => ofGuest.get(guest.id) };
}

/** What some guests are made of, most first. */
export function categoriesAmong(
  colouring: Colouring,
  guests: readonly Guest[],
): { category: Category; count: number }[] {
  return [...groupBy(guests, (guest) => colouring.categoryOf(guest) ?? null)]
    .map(([category, members]) => ({ category, count: members.length }))
    .sort((a, b) => b.count - a.count);
}
