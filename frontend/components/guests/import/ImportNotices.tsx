import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import type { ImportPlan } from '@/domain/csv/plan';
import type { EventDocument } from '@/domain/event/schema';
import { countNamesakes } from '@/domain/guests/duplicates';
import { fullName } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';

const MOST_NAMED = 6;

/** What an import does besides adding and updating guests. */
export function ImportNotices({ doc, plan }: { doc: EventDocument; plan: ImportPlan }): ReactElement {
  const t = useT();
  const { newTables, overfull, closed, losingSeats } = plan;
  const added = [...plan.entries.values()].flatMap(({ outcome, listed }) =>
    outcome === 'added' ? listed : [],
  );
  const namesakes = countNamesakes(doc.guests, added);
  const list = (items: readonly { name: string }[]): string =>
    t.list(
      items.map(({ name }) => name),
      MOST_NAMED,
    );
  return (
    <>
      {newTables.length > 0 && (
        <AlertCard
          title={t('csvImport.tables.made', { count: newTables.length })}
          message={list(newTables.map(({ at }) => at))}
        />
      )}
      {overfull.length > 0 && (
        <AlertCard
          tone="warning"
          title={t('csvImport.tables.overfull', { names: list(overfull) })}
          message={t('csvImport.tables.overfullHint')}
        />
      )}
      {closed.length > 0 && (
        <AlertCard
          tone="warning"
          title={t('csvImport.tables.closed', { names: list(closed) })}
          message={t('csvImport.tables.closedHint')}
        />
      )}
      {namesakes > 0 && (
        <AlertCard
          tone="warning"
          title={t('guests.namesakes.title', { count: namesakes })}
          message={t('guests.namesakes.message')}
        />
      )}
      {losingSeats.length > 0 && (
        <AlertCard
          tone="warning"
          title={t('csvImport.nowAbsent', { names: t.list(losingSeats.map(fullName), MOST_NAMED) })}
          message={t('guests.absentHint')}
        />
      )}
    </>
  );
}
