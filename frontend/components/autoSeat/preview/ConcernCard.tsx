import { memo, type ReactElement, useCallback, useMemo } from 'react';

import { guestNames } from '@/domain/event/naming';
import { causeOfConcern, type Concern, remediesForConcern } from '@/domain/seating/preview/concerns';
import { changesOf, partyRows } from '@/domain/seating/preview/diff';
import type { Preview } from '@/domain/seating/preview/preview';
import { shortcutsFor } from '@/domain/seating/preview/shortcuts';
import { describeCause, type Remedy } from '@/domain/seating/remedies';
import { partiesIn } from '@/domain/seating/remedies/parties';
import { describeFinding } from '@/domain/seating/rules';
import { useT } from '@/hooks/useT';

import { FindingCard } from '../FindingCard';
import { FINDING_LOOKS } from '../findingLooks';
import type { OpenSheet } from '../sheets/types';

interface CardProps {
  preview: Preview;
  onRemedy: (remedy: Remedy) => void;
}

interface ConcernCardProps extends CardProps {
  concern: Concern;
  onOpen: (sheet: OpenSheet) => void;
}

export const ConcernCard = memo(function ConcernCard(props: ConcernCardProps): ReactElement {
  const { preview, concern, onRemedy, onOpen } = props;
  const t = useT();
  const { after } = preview;
  const { findings, guests, isShortage, isAdvice } = concern;
  const [finding] = findings;
  const cause = useMemo(() => causeOfConcern(preview, concern), [preview, concern]);
  const remedies = useCallback(() => remediesForConcern(preview, concern, t), [preview, concern, t]);
  const byHand = {
    label: t('autoSeat.concerns.chooseTable'),
    onPress: () => onOpen({ kind: 'party', row: partyRows(preview, partiesIn(after, guests)[0])[0] }),
  };
  const namesPeople = isShortage || finding.kind === 'thin' || guests.length > 3;
  return (
    <FindingCard
      {...FINDING_LOOKS[finding.kind]}
      title={
        isShortage
          ? t('autoSeat.concerns.unseated', { count: guests.length })
          : describeFinding(finding, after, t)
      }
      message={cause ? describeCause(cause, after, t) : undefined}
      detail={namesPeople && finding.kind !== 'split' ? guestNames(guests, t, 6) : undefined}
      remedies={remedies}
      onTake={onRemedy}
      actions={isAdvice ? [byHand] : []}
    />
  );
});

/** The cheap ways beside a plan that moves many guests. */
export const ShortcutsCard = memo(function ShortcutsCard({ preview, onRemedy }: CardProps): ReactElement {
  const t = useT();
  const remedies = useCallback(() => shortcutsFor(preview, t), [preview, t]);
  return (
    <FindingCard
      tone="action"
      icon="bulb-outline"
      title={t('autoSeat.changes.costly', { count: changesOf(preview).counts.moved })}
      remedies={remedies}
      onTake={onRemedy}
    />
  );
});
