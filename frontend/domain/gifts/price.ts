import { LIST_LIMITS } from '@seating-planner/contract';

import { Refusal } from '../event/refusal';

/** 1,200 is a thousand and more in English, and one and a fifth in French. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
/** Thousands parted by one mark throughout, then any decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

/** The price that was typed, with a comma or a point before its decimals. Null when left blank. */
export function readPrice(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  const digitsOf = (part: string): string => part.replace(/\D/g, '');
  if (AMBIGUOUS.test(text)) throw new Refusal('gifts.error.priceAmbiguous', { text, whole: digitsOf(text) });

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  const [whole, decimals = ''] = plain ? [plain[1], plain[2]] : [grouped?.[1] ?? '', grouped?.[3]];
  if (whole + decimals === '') throw new Refusal('gifts.error.price');

  const price = Number(`${digitsOf(whole)}.${decimals}`);
  if (price > LIST_LIMITS.price) throw new Refusal('gifts.error.priceHigh', { limit: LIST_LIMITS.price });
  return price;
}
