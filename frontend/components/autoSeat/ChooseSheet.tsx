import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import {
  Dropdown,
  FieldLabel,
  type IconName,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { Table } from '@/domain/event/schema';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { foldText, fullName, searchFor } from '@/domain/guests/names';
import { guestNames } from '@/domain/seating/preview/causeWording';
import type { PartyRow } from '@/domain/seating/preview/diff';
import type { Remedy } from '@/domain/seating/preview/remedies';
import type { Review } from '@/domain/seating/preview/review';
import { describeOutcome, describeProspect, rowTitle } from '@/domain/seating/preview/rowWording';
import { isBarred, type Prospect, prospectAt } from '@/domain/seating/preview/tableOptions';
import { useT } from '@/hooks/useT';
import type { Tone } from '@/theme';

const SEARCHABLE_FROM = 12;

const LOOKS: Record<Prospect['kind'], { icon: IconName; tone: Tone }> = {
  proposed: { icon: 'sparkles', tone: 'accent' },
  free: { icon: 'checkmark', tone: 'success' },
  displaces: { icon: 'swap-horizontal', tone: 'action' },
  foesLeave: { icon: 'swap-horizontal', tone: 'warning' },
  foesStay: { icon: 'warning-outline', tone: 'danger' },
  tooSmall: { icon: 'remove', tone: 'quiet' },
  scope: { icon: 'remove', tone: 'quiet' },
  tableLock: { icon: 'lock-closed', tone: 'quiet' },
};

interface ChooseSheetProps {
  review: Review;
  row: PartyRow;
  onChoose: (remedy: Remedy) => void;
  onClose: () => void;
}

/** Keeps a row's guests, or one of them, where they are, or gives them a table of the planner's choice. */
export function ChooseSheet({ review, row, onChoose, onClose }: ChooseSheetProps): ReactElement {
  const t = useT();
  const [query, setQuery] = useState('');
  const [guestId, setGuestId] = useState<string | null>(null);
  const { after } = review;
  const { guests, from } = row;
  const party = guests.filter((guest) => guestId === null || guest.id === guestId);
  const tables = tablesInOrder(after, t.language);
  const matches = searchFor(query);
  const place = (table: Table | null) => () => onChoose({ kind: 'place', party, table });

  function tableRow(table: Table): ReactElement {
    const prospect = prospectAt(review, party, table);
    const seated = guestNames(seatedAt(after, table.id), t);
    return (
      <ListRow
        {...LOOKS[prospect.kind]}
        title={table.name}
        meta={[describeProspect(prospect, t), seated].filter(Boolean).join('\n')}
        disabled={isBarred(prospect)}
        onPress={place(table)}
      />
    );
  }

  const atHome = from && prospectAt(review, party, from);
  const isPlain = atHome?.kind === 'proposed' || atHome?.kind === 'free';
  const header = (
    <Stack gap="sm">
      {guests.length > 1 && (
        <Dropdown
          label={t('autoSeat.choose.who')}
          options={[
            { value: null, label: t('autoSeat.choose.all', { count: guests.length }) },
            ...guests.map((guest) => ({ value: guest.id, label: fullName(guest) })),
          ]}
          value={guestId}
          onChange={setGuestId}
        />
      )}
      <RowGroup>
        {row.hold === 'choice' && (
          <ListRow
            icon="arrow-undo"
            title={t('autoSeat.remedy.takeBack')}
            onPress={() => onChoose({ kind: 'takeBack', guests: party })}
          />
        )}
        {from && atHome && (
          <ListRow
            icon="bookmark"
            title={t('autoSeat.choose.keep', { table: from.name })}
            meta={isPlain ? t('autoSeat.choose.keepDetail') : describeProspect(atHome, t)}
            disabled={isBarred(atHome)}
            onPress={place(from)}
          />
        )}
        <ListRow
          icon="remove-circle-outline"
          tone="quiet"
          title={t('autoSeat.remedy.leaveOut')}
          onPress={place(null)}
        />
      </RowGroup>
      <FieldLabel>{t('autoSeat.choose.table')}</FieldLabel>
      {tables.length >= SEARCHABLE_FROM && (
        <SearchField label={t('autoSeat.choose.search')} value={query} onChangeText={setQuery} />
      )}
    </Stack>
  );

  return (
    <Sheet title={rowTitle(row, t)} subtitle={describeOutcome(row, t)} onClose={onClose} holdsList>
      <FlatList
        data={query ? tables.filter((table) => matches(foldText(table.name))) : tables}
        renderItem={({ item }) => tableRow(item)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={<Text tone="quiet">{t('common.noMatches')}</Text>}
      />
    </Sheet>
  );
}
