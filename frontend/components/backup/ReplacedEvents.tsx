import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { forgetReplaced, undoReplace, useImport } from '@/stores/backupImport';

/** Outlasts the toast, so that the planner can look through the event before she decides. */
export function ReplacedEvents(): ReactElement[] {
  const t = useT();
  return useImport((state) => state.replaced).map((entry, index) => (
    <AlertCard
      key={index}
      title={t('backup.replaced.title', { event: entry.before.doc.event.name })}
      message={t('backup.replaced.message')}
      actions={[
        { label: t('backup.replaced.undo'), onPress: () => undoReplace([entry]) },
        { label: t('backup.replaced.keep'), onPress: () => forgetReplaced([entry]) },
      ]}
    />
  ));
}
