import { formatPrice, isWebLink, LIST_LIMITS } from '@seating-planner/contract';

import type { Language } from '@/constants/languages';

import { optionalName, optionalNote } from '../event/limits';
import { Refusal } from '../event/refusal';
import { readPrice } from './price';
import type { Gift } from './schema';

export type GiftDetails = Pick<Gift, 'title' | 'note' | 'price' | 'url'>;
export type GiftForm = Record<keyof GiftDetails, string>;
export type GiftFormErrors = Partial<Record<keyof GiftDetails, Refusal>>;

const BARE_ADDRESS = /^[^\s/:@]+\.[^\s/:@.]{2,}(:\d+)?([/?#]|$)/;

function readTitle(typed: string): string {
  const title = optionalName(typed);
  if (title === null) throw new Refusal('gifts.error.title');
  return title;
}

function readUrl(typed: string): string | null {
  const text = typed.trim();
  if (text === '') return null;
  const url = BARE_ADDRESS.test(text) ? `https://${text}` : text;
  const limit = LIST_LIMITS.urlLength;
  if (url.length > limit) throw new Refusal('gifts.error.urlLong', { limit });
  if (!isWebLink(url)) throw new Refusal('gifts.error.url');
  return url;
}

export const toGiftForm = (gift: GiftDetails | null, language: Language): GiftForm => ({
  title: gift?.title ?? '',
  note: gift?.note ?? '',
  price: gift?.price == null ? '' : formatPrice(gift.price, language, { useGrouping: false }),
  url: gift?.url ?? '',
});

/** The gift that a form describes, or the error of each field that is wrong. */
export function readGiftForm(form: GiftForm): { details: GiftDetails | null; errors: GiftFormErrors } {
  const errors: GiftFormErrors = {};
  function read<Value>(field: keyof GiftForm, reader: (typed: string) => Value): Value | null {
    try {
      return reader(form[field]);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors[field] = error;
      return null;
    }
  }
  const title = read('title', readTitle);
  const rest = {
    note: read('note', optionalNote),
    price: read('price', readPrice),
    url: read('url', readUrl),
  };
  return { details: title === null || Object.keys(errors).length > 0 ? null : { title, ...rest }, errors };
}
