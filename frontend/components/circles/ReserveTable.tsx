import { type ReactElement, useState } from 'react';

import { GuestsPicker, type Ticks } from '@/components/guests/GuestPicker';
import { editAndTell } from '@/components/seating/editByHand';
import { Button, Pill } from '@/components/ui';
import { mayAsk } from '@/components/wishes/mayAsk';
import { addToCircle, reserveTable, withCircle } from '@/domain/circles/edits';
import { byId, guestsByCircle } from '@/domain/event/lookup';
import type { Circle, Edit, Table } from '@/domain/event/schema';
import { describeReservation } from '@/domain/wishes/wording';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { CirclePicker } from './CirclePicker';

const ICON = 'ribbon-outline';

const useReservation = (table: Table): Circle | undefined =>
  byId(useEvent().circles).get(table.reservedFor ?? '');

/** The circle that a table is reserved for, if any. */
export function ReservedPill({ table }: { table: Table }): ReactElement | null {
  const t = useT();
  const circle = useReservation(table);
  if (!circle) return null;
  return (
    <Pill
      tone="accent"
      icon={ICON}
      label={circle.name === table.name ? t('circles.reserve.reserved') : circle.name}
    />
  );
}

export function ReserveTableButton({ table, grow }: { table: Table; grow?: boolean }): ReactElement {
  const t = useT();
  const circle = useReservation(table);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        grow={grow}
        icon={ICON}
        label={circle ? t('circles.reserve.reservedFor', { name: circle.name }) : t('circles.reserve.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReserveTableSheet table={table} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Reserves a table for a circle, or opens it to everyone again. For an empty circle it asks who is in it. */
export function ReserveTableSheet({ table, onClose }: { table: Table; onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [filling, setFilling] = useState<Circle | null>(null);

  function finish(message: string, edit: Edit): void {
    onClose();
    editAndTell(doc.event.id, message, edit, () => message);
  }

  async function reserve(circle: Circle, ticks?: Ticks): Promise<void> {
    const edit: Edit = (now) =>
      reserveTable(addToCircle(withCircle(now, circle), ticks?.added ?? [], circle.id), table.id, circle.id);
    if (!(await mayAsk(doc, edit, t))) return;
    const wish = describeReservation(edit(doc), { ...table, reservedFor: circle.id }, t);
    finish(t('circles.reserve.done', { wish }), edit);
  }

  const release = (): void =>
    finish(t('circles.reserve.released', { table: table.name }), (now) => reserveTable(now, table.id, null));

  function pick(circle: Circle): void {
    if (circle.id === table.reservedFor) release();
    else if (guestsByCircle(doc.guests).has(circle.id) || doc.guests.length === 0) void reserve(circle);
    else setFilling(circle);
  }

  return (
    <>
      <CirclePicker
        doc={doc}
        title={t('circles.reserve.title', { table: table.name })}
        subtitle={t('circles.reserve.hint')}
        isTicked={({ id }) => id === table.reservedFor}
        onPick={pick}
        footer={
          table.reservedFor ? <Button label={t('circles.reserve.release')} onPress={release} /> : undefined
        }
        onClose={onClose}
      />
      {filling && (
        <GuestsPicker
          byGroup
          doc={doc}
          title={t('circles.members.who', { name: filling.name })}
          chosen={[]}
          onChange={(ticks) => reserve(filling, ticks)}
          onClose={() => setFilling(null)}
        />
      )}
    </>
  );
}
