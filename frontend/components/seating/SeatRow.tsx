import { memo, type ReactElement } from 'react';

import { Icon, PersonRow, STATUS_LOOKS } from '@/components/ui';
import type { Guest, Table } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { hasNoChair } from '@/domain/seating/byHand';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';

/** "Chair 3", or that the guest has no chair or no table. */
export function chairName(guest: Guest, table: Table | null, t: Translate): string {
  if (!table) return t('common.unseated');
  return hasNoChair(guest, table)
    ? t('seating.noChair')
    : t('common.chair', { number: (guest.seatIndex ?? 0) + 1 });
}

interface SeatRowProps {
  guest: Guest;
  table: Table | null;
  groupName?: string;
  onPress?: (guest: Guest) => void;
}

/** A guest in a table's list, under the number of their chair. */
export const SeatRow = memo(function SeatRow({
  guest,
  table,
  groupName,
  onPress,
}: SeatRowProps): ReactElement {
  const t = useT();
  const title = fullName(guest);
  const isExtra = table !== null && hasNoChair(guest, table);
  const { icon, tone } = STATUS_LOOKS[guest.status];
  const details = [groupName, guest.meal !== 'standard' && t(`common.meal.${guest.meal}`)];
  const status = t(`common.status.${guest.status}`);
  const spoken = [title, chairName(guest, table, t), ...details, status, guest.locked && t('common.locked')];
  return (
    <PersonRow
      title={title}
      meta={[isExtra && t('seating.noChair'), ...details].filter(Boolean).join(' · ')}
      initial={isExtra ? '!' : table ? String((guest.seatIndex ?? 0) + 1) : undefined}
      tone={isExtra ? 'danger' : 'action'}
      spokenLabel={spoken.filter(Boolean).join(', ')}
      trailing={
        <>
          {guest.locked && <Icon name="lock-closed" size={18} tone="accent" />}
          <Icon name={icon} size={18} tone={tone} />
        </>
      }
      onPress={onPress && (() => onPress(guest))}
    />
  );
});
