import { memo, type ReactElement, type ReactNode } from 'react';

import { Icon, type IconName, PersonRow, Text } from '@/components/ui';
import type { Outcome, PartyRow } from '@/domain/seating/preview/diff';
import { motiveOf } from '@/domain/seating/preview/motives';
import { isFirstSeating, type Preview } from '@/domain/seating/preview/preview';
import { describeMotive, describeOutcome, rowMembers, rowTitle } from '@/domain/seating/preview/rowWording';
import { useT } from '@/hooks/useT';
import type { Tone } from '@/theme';

import { describeMarks } from './marks';

const LOOKS: Record<Outcome, { icon: IconName; tone: Tone }> = {
  seated: { icon: 'add-circle-outline', tone: 'success' },
  moved: { icon: 'arrow-forward-circle-outline', tone: 'action' },
  newChair: { icon: 'sync-circle-outline', tone: 'accent' },
  newNumber: { icon: 'sync-circle-outline', tone: 'accent' },
  lostSeat: { icon: 'remove-circle-outline', tone: 'danger' },
  stays: { icon: 'checkmark-circle-outline', tone: 'quiet' },
  stillUnseated: { icon: 'alert-circle-outline', tone: 'warning' },
};

interface PartyLineProps {
  preview: Preview;
  row: PartyRow;
  /** Under its table's name, where a row says who its people are, and of their seats only what is news. */
  isAtTable?: boolean;
  actions?: ReactNode;
  onPress: (row: PartyRow) => void;
}

/** A party at full size: who, what happens to them, and why. */
export const PartyLine = memo(function PartyLine(props: PartyLineProps): ReactElement {
  const { preview, row, isAtTable, actions, onPress } = props;
  const t = useT();
  const { guests, hold, outcome } = row;
  const isLocked = hold === 'guestLock' || hold === 'tableLock';
  const isChosen = hold === 'choice';
  const isNews =
    outcome !== 'stays' && outcome !== 'stillUnseated' && !(outcome === 'seated' && isFirstSeating(preview));
  const change = [
    (isNews || !isAtTable) && describeOutcome(row, t),
    isLocked && t('common.locked'),
    isChosen && t('autoSeat.list.chosen'),
  ]
    .filter(Boolean)
    .join(' · ');
  const motive = motiveOf(preview, row);
  const reason = motive && describeMotive(motive, row, preview.after, t);
  const marks = isAtTable && describeMarks(guests, t);
  const [title, members] = [rowTitle(row, t), rowMembers(row, t)];
  const { icon, tone } = LOOKS[outcome];
  const ink = isChosen ? 'action' : isNews || outcome === 'stillUnseated' ? tone : 'quiet';
  const mark = isLocked ? 'lock-closed' : isChosen ? 'bookmark' : isNews && !isAtTable && icon;
  return (
    <PersonRow
      title={title}
      meta={members}
      spokenLabel={[title, members, marks, change, reason].filter(Boolean).join(', ')}
      lines={3}
      tone={ink === 'quiet' && isAtTable ? 'action' : ink}
      initial={guests.length > 1 ? t.number(guests.length) : undefined}
      trailing={mark && <Icon name={mark} size={20} tone={ink} />}
      actions={actions}
      onPress={() => onPress(row)}
    >
      {Boolean(marks) && (
        <Text variant="meta" tone="quiet">
          {marks}
        </Text>
      )}
      {change !== '' && (
        <Text variant="meta" tone={ink} bold={ink !== 'quiet'}>
          {change}
        </Text>
      )}
      {Boolean(reason) && <Text variant="meta">{reason}</Text>}
    </PersonRow>
  );
});
