import { type ReactElement, useCallback } from 'react';

import { Button, ListRow, Pill } from '@/components/ui';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { partyOf, type TableChoice, tableChoices, whoSits } from '@/domain/seating/byHand';
import { guestNames } from '@/domain/seating/preview/causeWording';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { SearchSheet } from './SearchSheet';
import { useSeatingActions } from './useSeatingActions';

interface TablePickerProps {
  guestIds: readonly string[];
  onClose: () => void;
  /** Called before `onClose`, once the guests sit. */
  onSeated?: () => void;
}

/** Seats or moves guests to a table chosen from a list. */
export function TablePickerSheet({ guestIds, onClose, onSeated }: TablePickerProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const actions = useSeatingActions();
  const party = partyOf(doc, guestIds);
  const find = useCallback(
    (query: string) => tableChoices(doc, guestIds, query, t.language),
    [doc, guestIds, t],
  );

  const seatAt = async (tableId?: string): Promise<void> => {
    if (!(await actions.seat(guestIds, tableId === undefined ? undefined : { tableId }))) return;
    onSeated?.();
    onClose();
  };

  return (
    <SearchSheet
      title={t('seating.picker.tableTitle')}
      subtitle={guestNames(party, t)}
      searchLabel={t('seating.picker.searchTables')}
      emptyMessage={t('seating.refusal.noTables')}
      find={find}
      renderItem={(choice) => (
        <ChoiceRow doc={doc} choice={choice} party={party} onPress={() => seatAt(choice.table.id)} />
      )}
      footer={
        doc.tables.length > 0 && party.some((guest) => guest.tableId === null) ? (
          <Button variant="primary" label={t('seating.picker.first')} onPress={seatAt} />
        ) : undefined
      }
      onClose={onClose}
    />
  );
}

interface ChoiceRowProps {
  doc: EventDocument;
  choice: TableChoice;
  party: readonly Guest[];
  onPress: () => void;
}

function ChoiceRow({ doc, choice, party, onPress }: ChoiceRowProps): ReactElement {
  const t = useT();
  const { table, others, missing, rivals, isPresent } = choice;
  const taken = others.length + party.filter((guest) => guest.tableId === table.id).length;
  const room =
    missing > 0
      ? t('seating.picker.short', { count: missing })
      : t('seating.free', { count: table.seats - taken });
  const meta = [
    isPresent ? t('seating.picker.present') : room,
    table.locked && t('common.locked'),
    rivals.length > 0 ? t('seating.picker.rivals', { names: guestNames(rivals, t) }) : whoSits(doc, others),
  ];
  const tone = isPresent || missing > 0 ? 'quiet' : rivals.length > 0 || table.locked ? 'warning' : 'success';
  const icons = { quiet: 'remove', warning: 'warning-outline', success: 'checkmark' } as const;
  return (
    <ListRow
      title={table.name}
      meta={meta.filter(Boolean).join(' · ')}
      icon={table.locked ? 'lock-closed' : icons[tone]}
      tone={tone}
      lines={2}
      trailing={<Pill tone="quiet" label={`${taken}/${table.seats}`} />}
      onPress={onPress}
    />
  );
}
