import { type ReactElement, useCallback } from 'react';

import { Button, ListRow, Pill } from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { EventDocument } from '@/domain/event/schema';
import { describeFit, partyOf, type TableChoice, tableChoices, whoSits } from '@/domain/seating/byHand';
import { guestNames } from '@/domain/event/naming';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { describeAbsent } from './handSeating';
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
      subtitle={[guestNames(party, t), describeAbsent(doc, guestIds, t)].filter(Boolean).join(' · ')}
      searchLabel={t('seating.picker.searchTables')}
      emptyMessage={t('seating.refusal.noTables')}
      find={find}
      renderItem={(choice) => <ChoiceRow doc={doc} choice={choice} onPress={() => seatAt(choice.table.id)} />}
      footer={
        doc.tables.length > 0 && party.some((guest) => guest.tableId === null) ? (
          <Button variant="primary" label={t('seating.picker.first')} onPress={seatAt} />
        ) : undefined
      }
      onClose={onClose}
    />
  );
}

function ChoiceRow({
  doc,
  choice,
  onPress,
}: {
  doc: EventDocument;
  choice: TableChoice;
  onPress: () => void;
}): ReactElement {
  const t = useT();
  const { table, missing, isPresent } = choice;
  const seated = seatedAt(doc, table.id);
  const { against, inFavour } = isPresent ? { against: [], inFavour: [] } : describeFit(doc, choice, t);
  const room =
    missing > 0
      ? t('seating.picker.short', { count: missing })
      : t('seating.free', { count: table.seats - seated.length });
  const meta = [
    isPresent ? t('seating.picker.present') : room,
    table.locked && t('common.locked'),
    ...against,
    ...(inFavour.length > 0 ? inFavour : [whoSits(doc, seated)]),
  ];
  const tone =
    isPresent || missing > 0 ? 'quiet' : against.length > 0 || table.locked ? 'warning' : 'success';
  const icons = { quiet: 'remove', warning: 'warning-outline', success: 'checkmark' } as const;
  return (
    <ListRow
      title={table.name}
      meta={meta.filter(Boolean).join(' · ')}
      icon={table.locked ? 'lock-closed' : icons[tone]}
      tone={tone}
      lines={3}
      trailing={<Pill tone="quiet" label={`${seated.length}/${table.seats}`} />}
      onPress={onPress}
    />
  );
}
