import type { ReactElement } from 'react';

import { AlertCard } from '@/components/ui';
import type { Group } from '@/domain/event/schema';
import type { Remedy } from '@/domain/seating/preview/remedies';
import { describeRemedy } from '@/domain/seating/preview/remedyWording';
import { useT } from '@/hooks/useT';

interface AcceptAllCardProps {
  groups: Group[];
  onRemedy: (remedy: Remedy) => void;
}

/** One answer for all the splits that no seating avoids. */
export function AcceptAllCard({ groups, onRemedy }: AcceptAllCardProps): ReactElement {
  const t = useT();
  const remedy: Remedy = { kind: 'acceptSplit', groups };
  return (
    <AlertCard
      icon="git-branch"
      title={t('autoSeat.flaws.unavoidable', { count: groups.length })}
      message={t('autoSeat.flaws.unavoidableWhy')}
      actions={[{ label: describeRemedy(remedy, t), onPress: () => onRemedy(remedy) }]}
    />
  );
}
