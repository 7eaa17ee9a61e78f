import { z } from 'zod';

import { idField, ownedFields, withDefault } from '../event/fields';

const PAIR_KINDS = ['sameTable', 'beside', 'notBeside'] as const;
export const PLACE_KINDS = ['near', 'far'] as const;

const pairWishSchema = z.object({
  ...ownedFields,
  kind: z.enum(PAIR_KINDS),
  guestAId: idField,
  guestBId: idField,
});

/** The place is a table or a room element. One of the three other ids says whose wish it is. */
const placeWishSchema = z.object({
  ...ownedFields,
  kind: z.enum(PLACE_KINDS),
  placeId: idField,
  guestId: withDefault(idField, null),
  groupId: withDefault(idField, null),
  circleId: withDefault(idField, null),
});

export const wishSchema = z.discriminatedUnion('kind', [pairWishSchema, placeWishSchema]);

export type PairWish = z.output<typeof pairWishSchema>;
export type PlaceWish = z.output<typeof placeWishSchema>;
export type Wish = PairWish | PlaceWish;

export const isPairWish = (wish: Wish): wish is PairWish => 'guestAId' in wish;

/** The ids of all that a wish names. */
export const idsIn = (wish: Wish): string[] =>
  isPairWish(wish)
    ? [wish.guestAId, wish.guestBId]
    : [wish.guestId, wish.groupId, wish.circleId, wish.placeId].filter((id) => id !== null);
