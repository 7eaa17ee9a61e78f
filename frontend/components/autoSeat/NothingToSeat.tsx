import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AddTablesSheet } from '@/components/roomPlan/AddTablesSheet';
import { EmptyState, Screen } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import type { EventDocument } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

type Missing = 'guests' | 'tables';

export function whatIsMissing(doc: EventDocument): Missing | null {
  if (countGuests(doc).attending === 0) return 'guests';
  return doc.tables.length === 0 ? 'tables' : null;
}

export function NothingToSeat({ missing }: { missing: Missing }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen title={t('common.screen.autoSeat')} subtitle={doc.event.name}>
      {missing === 'guests' ? (
        <EmptyState
          icon="people-outline"
          title={t('autoSeat.noGuests.title')}
          message={t('autoSeat.noGuests.message')}
          action={{
            label: t('autoSeat.noGuests.action'),
            onPress: () => router.push(eventRoute(doc.event.id, 'guests')),
          }}
        />
      ) : (
        <EmptyState
          icon="apps-outline"
          title={t('autoSeat.noTables.title')}
          message={t('autoSeat.noTables.message', { count: countGuests(doc).attending })}
          action={{ label: t('autoSeat.noTables.action'), onPress: () => setAdding(true) }}
        />
      )}
      {isAdding && <AddTablesSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
