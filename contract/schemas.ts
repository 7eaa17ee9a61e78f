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
const count = z.int().min(0);
const orNull = <Value>(value: Value | undefined): Value | null => value ?? null;

const sharedGiftSchema = z.object({
  remoteId: z.string().min(1).max(LIST_LIMITS.titleLength),
  title,
  note: z.string().max(LIST_LIMITS.noteLength).nullish().transform(orNull),
  price: z.number().min(0).max(LIST_LIMITS.price).nullish().transform(orNull),
  url: z.string().max(LIST_LIMITS.urlLength).nullish().transform(orNull),
  reserved: z.boolean().nullish().transform(Boolean),
  /** How many of its reservations were taken back, which tells the present one from an earlier one. */
  timesFreed: count
    .max(1e9)
    .nullish()
    .transform((times) => times ?? 0),
});

/** What a planner shares. */
export const sharedListSchema = z.object({
  title,
  gifts: z
    .array(sharedGiftSchema)
    .max(LIST_LIMITS.gifts)
    .refine((gifts) => new Set(gifts.map((gift) => gift.remoteId)).size === gifts.length, {
      error: 'Each gift needs a remoteId of its own',
    }),
});

/** Whoever has such a key has the list or the reservation, so it must be random and at least 128 bits long. */
export const keySchema = z.string().regex(/^[\w-]{32,128}$/);

export const publishBodySchema = sharedListSchema.extend({
  /** A repeat changes nothing, so one that arrives late cannot bring back an old or an unshared list. */
  once: z.boolean().optional(),
});

export const updateBodySchema = sharedListSchema.extend({
  /** The `versionOf` the list that the update was made from. It is refused if the list has moved on. */
  ifVersion: z.string().optional(),
  /** Chosen by the sender, who can tell by it that an update whose answer was lost has arrived. */
  updateId: z
    .string()
    .regex(/^[\w-]{1,32}$/)
    .optional(),
});

export const GIFT_FIELDS = ['title', 'note', 'price', 'url'] as const;

/** A list as the server has it. Each `…At` is a revision. */
export const listStateSchema = z.object({
  title,
  gifts: z.array(sharedGiftSchema.extend({ changedAt: z.record(z.enum(GIFT_FIELDS), count) })),
  /** Rises by one with each update. */
  revision: count,
  titleChangedAt: count,
  /** Gifts that were taken off the list. One that is put back has the reservation that it had. */
  removed: z.array(
    sharedGiftSchema.pick({ remoteId: true, reserved: true, timesFreed: true }).extend({ removedAt: count }),
  ),
  updateIds: z.array(z.string()),
});

export const publicationSchema = z.object({
  remoteListId: z.string().min(1),
  editSecret: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
  list: listStateSchema,
});

export const reservationSchema = z.object({ reserved: z.literal(true) });

export const healthSchema = z.object({ ok: z.literal(true) });

export type GiftField = (typeof GIFT_FIELDS)[number];
export type SharedGift = z.output<typeof sharedGiftSchema>;
export type SharedList = z.output<typeof sharedListSchema>;
export type PublishBody = z.output<typeof publishBodySchema>;
export type UpdateBody = z.output<typeof updateBodySchema>;
export type ListState = z.output<typeof listStateSchema>;
export type ListedGift = ListState['gifts'][number];
export type Publication = z.output<typeof publicationSchema>;
export type Reservation = z.output<typeof reservationSchema>;
export type Health = z.output<typeof healthSchema>;
