import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { AlertCard } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { firstUnmetNeed, guestsLeftOff, type Need } from '@/domain/documents';
import type { ExportSettings } from '@/domain/documents/settings';
import { findMisplaced } from '@/domain/floorPlan/misplaced';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

const NEXT_STEPS: Record<Need, (eventId: string) => string> = {
  guests: (eventId) => eventRoute(eventId, 'guests'),
  tables: (eventId) => eventRoute(eventId, 'plan', { add: 'tables' }),
  seats: (eventId) => eventRoute(eventId, 'auto-seat'),
};

/** Says why a document cannot be printed yet, or whom it would leave off, with the step that mends it. */
export function Readiness({ settings }: { settings: ExportSettings }): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  const kind = settings.document;
  const step = (need: Need) => [
    { label: t(`documents.next.${need}`), onPress: () => router.push(NEXT_STEPS[need](doc.event.id)) },
  ];

  const need = firstUnmetNeed(doc, kind);
  if (need)
    return (
      <AlertCard
        title={t('documents.missing.title')}
        message={t(`documents.missing.${need}`)}
        actions={step(need)}
      />
    );

  const count = guestsLeftOff(doc, settings);
  return (
    <>
      {count > 0 && (
        <AlertCard
          tone="warning"
          title={t('documents.leftOut.title', { count })}
          message={t('documents.leftOut.message')}
          actions={step('seats')}
        />
      )}
      {kind === 'floorPlan' && <MisplacedItems />}
    </>
  );
}

function MisplacedItems(): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  const count = useMemo(() => findMisplaced(doc).size, [doc]);
  if (count === 0) return null;
  const openPlan = (): void => router.push(eventRoute(doc.event.id, 'plan'));
  return (
    <AlertCard
      tone="warning"
      title={t('documents.misplaced.title', { count })}
      actions={[{ label: t('documents.misplaced.open'), onPress: openPlan }]}
    />
  );
}
