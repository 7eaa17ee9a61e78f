import { type ReactElement, useState } from 'react';

import { Button, PersonRow, Sheet, Stack, Text } from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import { partedBy, planSeatChange } from '@/domain/floorPlan/seatChange';
import { setSeatCount } from '@/domain/floorPlan/tableEdits';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import { fullName } from '@/domain/guests/names';
import { groupOf } from '@/domain/seating/byHand';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { NumberField } from './NumberField';

interface FewerSeatsSheetProps {
  table: Table;
  /** The count that was asked for, which can still be changed here. */
  wanted: number;
  onClose: () => void;
}

/** Asks once about a change of seats that disturbs guests, and lets the planner choose who leaves. */
export function FewerSeatsSheet({ table, wanted, onClose }: FewerSeatsSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const [seats, setSeats] = useState(wanted);
  /** The planner's own choice, latest first. The highest seats make up the number. */
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const seated = seatedAt(doc, table.id);
  const excess = seats < table.seats ? Math.max(0, seated.length - seats) : 0;
  const leavingIds = chosenIds.slice(0, excess);
  const change = planSeatChange(doc, table, seats, leavingIds);
  const { losing, shifted, crossing } = change;
  const namesOf = (guests: readonly Guest[]): string => t.list(guests.map(fullName));
  const locked = [...losing, ...shifted].filter((guest) => guest.locked);
  const losses = t('seating.will.unseated', { count: losing.length, names: namesOf(losing) });
  const warnings = [
    ...partedBy(doc, change).map(({ leaving, staying }) =>
      t('room.fewerSeats.parts', { leaving: namesOf(leaving), staying: namesOf(staying) }),
    ),
    crossing.length > 0 &&
      t('room.fewerSeats.crossing', { count: crossing.length, names: namesOf(crossing) }),
    table.locked
      ? t('roomPlan.lockedTable')
      : locked.length > 0 && t('roomPlan.lockedGuests', { names: namesOf(locked) }),
  ].filter((warning) => warning !== false);

  function toggle(guest: Guest): void {
    const others = losing.filter((other) => other !== guest).map(({ id }) => id);
    const stayers = seated.filter((other) => !losing.includes(other));
    // The number who leave is fixed, so keeping one guest hands their turn to the highest chair that stayed.
    const next = losing.includes(guest) ? stayers[stayers.length - 1] : guest;
    setChosenIds([
      next.id,
      ...leavingIds.filter((id) => id !== guest.id),
      ...others.filter((id) => !leavingIds.includes(id)).reverse(),
    ]);
  }

  function apply(): void {
    const label = t('roomPlan.step.change', { name: table.name });
    const told =
      losing.length > 0
        ? t('seating.did.unseated', { count: losing.length, names: namesOf(losing) })
        : undefined;
    if (edit(label, (now) => setSeatCount(now, table.id, seats, leavingIds), told) !== 'refused') onClose();
  }

  return (
    <Sheet
      title={t('room.fewerSeats.title', { name: table.name, seats: t('common.seats', { count: seats }) })}
      onClose={onClose}
      footer={
        <>
          <Stack gap="xs" aria-live="polite">
            {losing.length > 0 && (
              <Text variant="small" numberOfLines={3}>
                {losses}
              </Text>
            )}
            {warnings.map((warning) => (
              <Text key={warning} variant="small" tone="warning" numberOfLines={3}>
                {warning}
              </Text>
            ))}
          </Stack>
          <Button variant="primary" label={t('room.fewerSeats.confirm')} onPress={apply} />
        </>
      }
    >
      <NumberField
        isLive
        label={t('roomPlan.seats')}
        value={seats}
        min={1}
        max={shapeUnit(table).mostSeats}
        onChange={setSeats}
      />
      {excess > 0 && (
        <Stack gap="none">
          <Text variant="small" tone="quiet">
            {t('room.fewerSeats.choose')}
          </Text>
          {[...seated].reverse().map((guest) => (
            <PersonRow
              key={guest.id}
              title={fullName(guest)}
              meta={groupOf(doc, guest)?.name}
              initial={String((guest.seatIndex ?? 0) + 1)}
              checked={losing.includes(guest)}
              onPress={() => toggle(guest)}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
