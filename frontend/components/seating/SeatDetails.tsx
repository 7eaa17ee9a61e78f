import { type ReactElement, type ReactNode, useState } from 'react';

import { CIRCLE_ICON } from '@/components/circles/looks';
import { Button, Pill, Row, Stack, STATUS_LOOKS, Text } from '@/components/ui';
import { closestCircle } from '@/domain/circles/closest';
import { seatedAt } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import { groupOf, partiesAt, partyAround } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { PartyPickerSheet, SwapPartySheet, SwapPickerSheet } from './PartyPickerSheet';
import { TablePickerSheet } from './TablePickerSheet';
import { useSeatingActions } from './useSeatingActions';

interface Handlers {
  /** Lets the caller have the table picked its own way, as on the plan. Otherwise a list opens. */
  onMove?: (guestIds: string[]) => void;
  onSwap?: (guestId: string) => void;
  /** The guest has left the chair. */
  onLeft?: () => void;
}

/** Who sits on a chair, with what can be done about it. An empty chair offers to seat someone. */
export function SeatDetails(props: Handlers & { table: Table; seatIndex: number }): ReactElement {
  const { table, seatIndex, ...handlers } = props;
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const guest = seatedAt(useEvent(), table.id).find((seated) => seated.seatIndex === seatIndex);
  return (
    <>
      {guest ? (
        <GuestSeating guest={guest} {...handlers} />
      ) : (
        <Button
          variant="action"
          icon="person-add-outline"
          label={t('seating.action.seatSomeone')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <PartyPickerSheet table={table} seatIndex={seatIndex} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

/** A guest's group, circle, reply and meal, and the actions on their seat. `children` are further actions. */
export function GuestSeating(props: Handlers & { guest: Guest; children?: ReactNode }): ReactElement {
  const { guest, onLeft, children } = props;
  const t = useT();
  const doc = useEvent();
  const actions = useSeatingActions();
  const [moving, setMoving] = useState<string[] | null>(null);
  const [swapping, setSwapping] = useState<'guest' | 'party' | null>(null);
  const { onMove = setMoving, onSwap = () => setSwapping('guest') } = props;

  const group = groupOf(doc, guest);
  const memberIds = partyAround(doc, guest).map((member) => member.id);
  const circle = closestCircle(doc, guest);
  const food = [(guest.meal !== 'standard' || !guest.dish) && t(`common.meal.${guest.meal}`), guest.dish];
  const isSeated = guest.tableId !== null;
  const party = partiesAt(doc, guest.tableId ?? '').find((at) => at.group && at.group === group);
  const unseat = async (): Promise<void> => {
    if (await actions.unseat([guest.id])) onLeft?.();
  };

  return (
    <Stack gap="sm">
      <Row wrap>
        {group && <Pill tone="accent" icon="people" label={group.name} />}
        {circle && <Pill tone="accent" icon={CIRCLE_ICON} label={circle.name} />}
        <Pill {...STATUS_LOOKS[guest.status]} label={t(`common.status.${guest.status}`)} />
        <Pill tone="quiet" icon="restaurant-outline" label={food.filter(Boolean).join(' · ')} />
        {guest.allergies !== null && <Pill tone="danger" icon="warning" label={guest.allergies} />}
        {guest.locked && <Pill tone="accent" icon="lock-closed" label={t('common.locked')} />}
      </Row>
      {guest.notes !== null && (
        <Text variant="small" tone="quiet" numberOfLines={2}>
          {guest.notes}
        </Text>
      )}
      <Row wrap>
        <Button
          compact
          grow
          variant="action"
          icon="arrow-forward"
          label={t(isSeated ? 'seating.action.move' : 'seating.action.seat')}
          onPress={() => onMove([guest.id])}
        />
        {memberIds.length > 1 && (
          <Button
            compact
            grow
            icon="people-outline"
            label={t(isSeated ? 'seating.action.moveGroup' : 'seating.action.seatGroup', {
              count: memberIds.length,
            })}
            onPress={() => onMove(memberIds)}
          />
        )}
        <Button
          compact
          grow
          icon="swap-horizontal"
          label={t('seating.action.swap')}
          onPress={() => onSwap(guest.id)}
        />
        {party && (
          <Button
            compact
            grow
            icon="swap-horizontal"
            label={t('seating.action.swapGroup', { count: party.guests.length })}
            onPress={() => setSwapping('party')}
          />
        )}
        {isSeated && (
          <>
            <Button
              compact
              grow
              icon="person-remove-outline"
              label={t('seating.action.unseat')}
              onPress={unseat}
            />
            <Button
              compact
              grow
              icon={guest.locked ? 'lock-open-outline' : 'lock-closed-outline'}
              label={t(guest.locked ? 'seating.action.unlockSeat' : 'seating.action.lockSeat')}
              onPress={() => actions.lockSeat(guest, !guest.locked)}
            />
          </>
        )}
        {children}
      </Row>
      {moving && <TablePickerSheet guestIds={moving} onSeated={onLeft} onClose={() => setMoving(null)} />}
      {swapping === 'guest' && (
        <SwapPickerSheet guest={guest} onSwapped={onLeft} onClose={() => setSwapping(null)} />
      )}
      {swapping === 'party' && party && (
        <SwapPartySheet party={party} onSwapped={onLeft} onClose={() => setSwapping(null)} />
      )}
    </Stack>
  );
}
