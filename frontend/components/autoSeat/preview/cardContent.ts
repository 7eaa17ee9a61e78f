import { byId, cachedBy } from '@/domain/event/lookup';
import type { EventDocument, Guest, Table } from '@/domain/event/schema';
import { householdsAt, shortNames } from '@/domain/seating/households';
import { changesOf } from '@/domain/seating/preview/diff';
import { isFirstSeating, type Preview } from '@/domain/seating/preview/preview';
import { findAdvice } from '@/domain/seating/rules';

import { type MarkKind, marksOf } from './marks';

export interface CardName {
  guest: Guest;
  name: string;
  marks: MarkKind[];
  isNews: boolean;
}

/** All that a table's card shows, as plain data, so that a card which a choice leaves alone is not drawn again. */
export interface CardContent {
  table: Table;
  isNew: boolean;
  reservedFor: string | null;
  households: CardName[][];
}

const strandedIn = cachedBy(
  (doc: EventDocument) =>
    new Set(findAdvice(doc).flatMap((advice) => (advice.kind === 'stranded' ? advice.guest : []))),
);

/** The names to pick out: whom the run changes, or where that is everyone, whom the last choice moved. */
const newsIn = cachedBy((preview: Preview): ReadonlySet<string> => {
  const isAllNew = isFirstSeating(preview) || preview.request.options.mode === 'startOver';
  const news = isAllNew ? (preview.choices.at(-1)?.moved ?? []) : [...changesOf(preview).guests];
  return new Set(news.map((guest) => guest.id));
});

export function cardContent(preview: Preview, table: Table, side: 'before' | 'after' = 'after'): CardContent {
  const doc = preview[side];
  return {
    table,
    isNew: !byId(preview.before.tables).has(table.id),
    reservedFor: byId(doc.circles).get(table.reservedFor ?? '')?.name ?? null,
    households: householdsAt(doc, table.id).map((household) =>
      shortNames(household).map((name, index) => {
        const guest = household[index];
        return {
          guest,
          name,
          marks: marksOf(guest, strandedIn(doc).has(guest)),
          isNews: newsIn(preview).has(guest.id),
        };
      }),
    ),
  };
}
