import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { exportUnreadable } from '@/stores/backup';
import { deleteUnreadable, repairUnreadable } from '@/stores/eventActions';
import { useLibrary } from '@/stores/library';

export function UnreadableEvents(): ReactElement[] {
  const t = useT();
  return [...useLibrary((state) => state.unreadable)].map(([id, reason]) => (
    <AlertCard
      key={id}
      tone="danger"
      title={t('events.unreadable.title')}
      message={t('events.unreadable.message', { reason: reason.explain(t) })}
      actions={[
        ...(reason.key === 'backup.refused.danglingId'
          ? [{ label: t('backup.repair.action'), onPress: () => repairUnreadable(id) }]
          : []),
        { label: t('events.unreadable.export'), onPress: () => exportUnreadable(id) },
        { label: t('common.delete'), onPress: () => deleteUnreadable(id) },
      ]}
    />
  ));
}
