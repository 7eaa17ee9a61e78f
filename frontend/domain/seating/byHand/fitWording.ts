import type { Translate } from '@/locales';

import { byId } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { describeWish } from '../../wishes/wording';
import { guestNames } from '../../event/naming';
import type { Effect, TableFit } from '../rules';

/** Short phrases on what would be wrong at a table, and on what speaks for it. */
export function describeFit(
  doc: EventDocument,
  { table, breaks, meets, known }: TableFit,
  t: Translate,
): { against: string[]; inFavour: string[] } {
  const circle = byId(doc.circles).get(table.reservedFor ?? '')?.name ?? '';
  const valuesOf = ({ guests, wish }: Effect): Record<'names' | 'wish' | 'circle', string> => ({
    names: guestNames(guests, t),
    wish: wish ? describeWish(doc, wish, t) : '',
    circle,
  });
  const against = breaks.map((effect) => t(`seating.breaks.${effect.kind}`, valuesOf(effect)));
  const inFavour = meets.flatMap((effect) =>
    effect.kind === 'wish' || effect.kind === 'reservation'
      ? t(`seating.meets.${effect.kind}`, valuesOf(effect))
      : [],
  );
  if (known.length > 0) inFavour.push(t('seating.meets.known', { names: guestNames(known, t) }));
  return { against: [...new Set(against)], inFavour: [...new Set(inFavour)] };
}
