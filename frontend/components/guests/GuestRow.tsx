import { memo, type ReactElement } from 'react';

import { Icon, PersonRow, Pill, STATUS_LOOKS } from '@/components/ui';
import type { ListEntry } from '@/domain/guests/listing';
import { useT } from '@/hooks/useT';

interface GuestRowProps {
  entry: ListEntry;
  /** Given while guests are being chosen. */
  checked?: boolean;
  /** In a picker, where the tick of a confirmed guest would read as chosen. */
  hidesReply?: boolean;
  onPress: (guestId: string) => void;
  onLongPress?: (guestId: string) => void;
}

export const GuestRow = memo(function GuestRow(props: GuestRowProps): ReactElement {
  const { entry, checked, hidesReply = checked !== undefined, onPress, onLongPress } = props;
  const { guest, name, groupName, circleName, tableName, seat, duplicate } = entry;
  const t = useT();
  const isAbsent = guest.status === 'absent';
  const look = STATUS_LOOKS[guest.status];
  const status = t(`common.status.${guest.status}`);
  const details = [
    !isAbsent && (tableName ?? t('common.unseated')),
    seat === 'noChair' && t('seating.noChair'),
    // The line is cut short on a phone, and an allergy must not be the part that goes.
    guest.allergies && t('guests.allergic', { allergies: guest.allergies }),
    groupName ?? circleName,
    guest.meal !== 'standard' && t(`common.meal.${guest.meal}`),
    guest.dish,
  ];
  const marks = [guest.locked && t('common.locked'), duplicate && t('guests.duplicate')];
  return (
    <PersonRow
      title={name}
      meta={[guest.status !== 'confirmed' && status, ...details].filter(Boolean).join(' · ')}
      spokenLabel={[name, status, ...details, ...marks].filter(Boolean).join(', ')}
      tone={isAbsent ? 'quiet' : 'action'}
      checked={checked}
      onPress={() => onPress(guest.id)}
      onLongPress={onLongPress && (() => onLongPress(guest.id))}
      trailing={
        <>
          {duplicate && <Pill tone="warning" label={t('guests.duplicate')} />}
          {guest.locked && <Icon name="lock-closed" size={16} tone="quiet" />}
          {!hidesReply && <Icon name={look.icon} tone={look.tone} />}
        </>
      }
    />
  );
});
