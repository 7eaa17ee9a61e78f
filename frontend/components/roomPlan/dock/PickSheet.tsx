import { type ReactElement, useState } from 'react';

import { TablePickerSheet, useSeatingActions } from '@/components/seating';
import { SwapPickerSheet } from '@/components/seating/PartyPickerSheet';
import { Button, Row, SheetSurface } from '@/components/ui';
import type { Guest } from '@/domain/event/schema';
import { partyFrom, partyName } from '@/domain/seating/byHand/parties';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

/** The ways to seat guests in hand without tapping the plan. */
export function TableChoices({
  guests,
  onSeated,
}: {
  guests: readonly Guest[];
  onSeated: () => void;
}): ReactElement {
  const t = useT();
  const { seat } = useSeatingActions();
  const [isListOpen, setListOpen] = useState(false);
  const guestIds = guests.map((guest) => guest.id);
  return (
    <Row>
      {guests[0].tableId === null && (
        <Button
          compact
          grow
          variant="action"
          label={t('seating.picker.first')}
          onPress={async () => (await seat(guestIds)) && onSeated()}
        />
      )}
      <Button
        compact
        grow
        icon="list-outline"
        label={t('roomPlan.pick.fromList')}
        onPress={() => setListOpen(true)}
      />
      {isListOpen && (
        <TablePickerSheet guestIds={guestIds} onSeated={onSeated} onClose={() => setListOpen(false)} />
      )}
    </Row>
  );
}

interface PickSheetProps {
  purpose: 'move' | 'swap';
  guests: readonly Guest[];
  hasRoom: boolean;
  onDone: () => void;
  onClose: () => void;
}

/** Waits for the tap on the plan that says where seated guests move, or with whom one swaps. */
export function PickSheet({ purpose, guests, hasRoom, onDone, onClose }: PickSheetProps): ReactElement {
  const t = useT();
  const name = partyName(partyFrom(useEvent(), guests));
  const [isListOpen, setListOpen] = useState(false);
  if (purpose === 'move') {
    const subtitle = t(hasRoom ? 'roomPlan.pick.table' : 'roomPlan.pick.noRoom');
    return (
      <SheetSurface title={t('roomPlan.step.move', { name })} subtitle={subtitle} onClose={onClose}>
        <TableChoices guests={guests} onSeated={onDone} />
      </SheetSurface>
    );
  }
  return (
    <SheetSurface
      title={t('seating.picker.swapWith', { name })}
      subtitle={t('roomPlan.pick.partner')}
      onClose={onClose}
    >
      <Button
        compact
        icon="list-outline"
        label={t('roomPlan.pick.fromList')}
        onPress={() => setListOpen(true)}
      />
      {isListOpen && (
        <SwapPickerSheet guest={guests[0]} onSwapped={onDone} onClose={() => setListOpen(false)} />
      )}
    </SheetSurface>
  );
}
