import { type ReactElement, useState } from 'react';

import { Button, IconButton, Row, Stack } from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import { groupOf } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GuestSheet } from './GuestSheet';
import { PartyPickerSheet } from './PartyPickerSheet';
import { SeatRow } from './SeatRow';
import { useSeatingActions } from './useSeatingActions';

interface TableSeatingProps {
  table: Table;
  /** Otherwise a guest's row opens their sheet. */
  onPressGuest?: (guest: Guest) => void;
}

/** A table's seating actions, and its guests in chair order. */
export function TableSeating({ table, onPressGuest }: TableSeatingProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const actions = useSeatingActions();
  const [isPicking, setPicking] = useState(false);
  const [guestId, setGuestId] = useState<string | null>(null);
  return (
    <Stack gap="xs">
      <Row>
        <Button
          compact
          grow
          variant="action"
          icon="person-add-outline"
          label={t('seating.action.seatParty')}
          onPress={() => setPicking(true)}
        />
        <IconButton
          filled
          icon={table.locked ? 'lock-open-outline' : 'lock-closed-outline'}
          label={t(table.locked ? 'seating.action.unlockTable' : 'seating.action.lockTable')}
          onPress={() => actions.lockTable(table, !table.locked)}
        />
        <IconButton
          filled
          icon="sparkles-outline"
          label={t('seating.action.recalculate')}
          disabled={table.locked}
          onPress={() => actions.recalculate([table.id])}
        />
      </Row>
      <Stack gap="none">
        {seatedAt(doc, table.id).map((guest) => (
          <SeatRow
            key={guest.id}
            guest={guest}
            table={table}
            groupName={groupOf(doc, guest)?.name}
            onPress={onPressGuest ?? (({ id }) => setGuestId(id))}
          />
        ))}
      </Stack>
      {isPicking && <PartyPickerSheet table={table} onClose={() => setPicking(false)} />}
      {guestId !== null && <GuestSheet guestId={guestId} onClose={() => setGuestId(null)} />}
    </Stack>
  );
}
