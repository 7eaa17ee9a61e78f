import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, Sheet, Stack } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { lockConfirmedGuests, setGuestsLocked, unlockedConfirmedGuests } from '@/domain/seating/byHand';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

interface ByTableMenuProps {
  areAllOpen: boolean;
  onOpenAll: (open: boolean) => void;
  onChoose: () => void;
  onClose: () => void;
}

/** The actions on many tables at once. */
export function ByTableMenu({ areAllOpen, onOpenAll, onChoose, onClose }: ByTableMenuProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const lockable = unlockedConfirmedGuests(doc).length;
  const lockedIds = doc.guests.flatMap((guest) => (guest.locked ? guest.id : []));
  const lockLabel = t('seating.action.lockConfirmed');
  const unlockLabel = t('seating.action.unlockAll');
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Sheet title={t('seating.list.more')} onClose={onClose}>
      <Stack gap="none">
        <ListRow
          icon="lock-closed-outline"
          title={lockLabel}
          meta={t('common.seats', { count: lockable })}
          disabled={lockable === 0}
          onPress={closing(() =>
            edit(lockLabel, lockConfirmedGuests, t('seating.did.lockedSeats', { count: lockable })),
          )}
        />
        <ListRow
          icon="lock-open-outline"
          title={unlockLabel}
          meta={t('common.seats', { count: lockedIds.length })}
          disabled={lockedIds.length === 0}
          onPress={closing(() =>
            edit(
              unlockLabel,
              (now) => setGuestsLocked(now, lockedIds, false),
              t('seating.did.unlockedSeats', { count: lockedIds.length }),
            ),
          )}
        />
        <ListRow icon="checkbox-outline" title={t('seating.list.choose')} onPress={closing(onChoose)} />
        <ListRow
          icon="sparkles-outline"
          title={t('common.screen.autoSeat')}
          chevron
          onPress={closing(() => router.push(eventRoute(doc.event.id, 'auto-seat')))}
        />
        <ListRow
          icon={areAllOpen ? 'contract-outline' : 'expand-outline'}
          title={t(areAllOpen ? 'seating.list.collapseAll' : 'seating.list.expandAll')}
          onPress={closing(() => onOpenAll(!areAllOpen))}
        />
      </Stack>
    </Sheet>
  );
}
