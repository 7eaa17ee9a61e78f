import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import type { Remedy } from '@/domain/seating/remedies';
import { useT } from '@/hooks/useT';

interface AcceptAllCardProps {
  remedy: Remedy;
  onTake: (remedy: Remedy) => void;
}

/** One answer for all the splits that no seating avoids. */
export function AcceptAllCard({ remedy, onTake }: AcceptAllCardProps): ReactElement {
  const t = useT();
  return (
    <AlertCard
      icon="git-branch"
      title={t('autoSeat.concerns.unavoidable', { count: remedy.findings.length })}
      message={t('autoSeat.concerns.unavoidableWhy')}
      actions={[{ label: remedy.label, onPress: () => onTake(remedy) }]}
    />
  );
}
