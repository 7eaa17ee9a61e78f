import { z } from 'zod';

export const LIST_LIMITS = {
  gifts: 300,
  titleLength: 120,
  noteLength: 1_000,
  urlLength: 2_000,
  price: 1_000_000_000,
  /** More than the app can store for a whole event, so any list that it holds can be sent. */
  bodyBytes: 2_000_000,
} as const;

const title = z.string().trim().min(1).max(LIST_LIMITS.titleLength);
const orNull = <Value>(value: Value | undefined): Value | null => value ?? null;

const sharedGiftSchema = z.object({
  remoteId: z.string().min(1).max(LIST_LIMITS.titleLength),
  title,
  note: z.string().max(LIST_LIMITS.noteLength).nullish().transform(orNull),
  price: z.number().min(0).max(LIST_LIMITS.price).nullish().transform(orNull),
  url: z.string().max(LIST_LIMITS.urlLength).nullish().transform(orNull),
  reserved: z.boolean().nullish().transform(Boolean),
});

/** What publish and update send, and what fetch, update and unshare answer. */
export const sharedListSchema = z.object({
  title,
  gifts: z
    .array(sharedGiftSchema)
    .max(LIST_LIMITS.gifts)
    .refine((gifts) => new Set(gifts.map((gift) => gift.remoteId)).size === gifts.length, {
      error: 'Each gift needs a remoteId of its own',
    }),
});

/** The list's id and secret follow from this key, so it must be random and at least 128 bits long. */
export const publishKeySchema = z.string().regex(/^[\w-]{32,128}$/);

export const publicationSchema = z.object({
  remoteListId: z.string().min(1),
  editSecret: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
});

export const reservationSchema = z.object({ reserved: z.literal(true) });

export type SharedGift = z.output<typeof sharedGiftSchema>;
export type SharedList = z.output<typeof sharedListSchema>;
export type Publication = z.output<typeof publicationSchema>;
export type Reservation = z.output<typeof reservationSchema>;
