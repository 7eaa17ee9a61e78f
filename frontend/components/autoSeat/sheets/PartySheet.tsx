import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import {
  Button,
  ChipGroup,
  FieldLabel,
  ListRow,
  Row,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { offersCircles } from '@/domain/circles/relevance';
import { byId, idsOf } from '@/domain/event/lookup';
import type { EventDocument, Guest } from '@/domain/event/schema';
import { describeHolds } from '@/domain/seating/holdWording';
import { partyNames } from '@/domain/seating/households';
import { describeProspect } from '@/domain/seating/preview/choiceWording';
import type { PartyRow } from '@/domain/seating/preview/diff';
import { tableOptions } from '@/domain/seating/preview/listing';
import { prospectAt } from '@/domain/seating/preview/prospects';
import { canPlace, locksOn } from '@/domain/seating/preview/request';
import { describeOutcome, rowTitle } from '@/domain/seating/preview/rowWording';
import { knownAtTable } from '@/domain/seating/rules';
import { useT } from '@/hooks/useT';

import { TableOption } from './TableOption';
import type { SheetProps } from './types';

const SEARCHABLE_FROM = 12;
const MOST_KNOWN_NAMED = 12;

/** A party's circles, and whom they know at their table. */
function Company({ doc, party }: { doc: EventDocument; party: readonly Guest[] }): ReactElement | null {
  const t = useT();
  const circles = [...new Set(party.flatMap((guest) => guest.circleIds))].map(
    (id) => byId(doc.circles).get(id)?.name,
  );
  const known = [...new Set(party.flatMap(({ id }) => knownAtTable(doc, id)))].filter(
    (one) => !party.includes(one),
  );
  const count = party.length;
  const tellsCompany = party[0].tableId !== null && (known.length > 0 || doc.circles.some(({ mix }) => !mix));
  if (!tellsCompany && circles.length === 0) return null;
  return (
    <Stack gap="none">
      {tellsCompany && (
        <Text variant="small">
          {known.length > 0
            ? t('autoSeat.party.knows', { count, names: partyNames(doc, known, t, MOST_KNOWN_NAMED) })
            : t('autoSeat.party.knowsNobody', { count })}
        </Text>
      )}
      {circles.length > 0 && (
        <Text variant="meta" tone="quiet">
          {circles.join(' · ')}
        </Text>
      )}
    </Stack>
  );
}

/** Whom a row's guests know at their table, and every way to seat them, or one of them, differently. */
export function PartySheet({ row, onClose, ...sheet }: SheetProps & { row: PartyRow }): ReactElement {
  const { preview, onChoose, onOpen } = sheet;
  const t = useT();
  const [query, setQuery] = useState('');
  const [guestId, setGuestId] = useState<string | null>(null);
  const { after, request } = preview;
  const { guests, group, from, to } = row;
  const party = guests.filter(({ id }) => guestId === null || id === guestId);
  const locks = locksOn(request, party);
  const isLocked = locks.length > 0;
  const place = (tableId: string | null) => () =>
    onChoose({ kind: 'place', guestIds: idsOf(party), tableId });
  const about = party.length > 1 && group ? { groupId: group.id } : { guestId: party[0].id };
  const atHome = from && from !== to && canPlace(request, party, from) && prospectAt(preview, party, from);

  const header = (
    <Stack gap="sm">
      {guests.length > 1 && (
        <ChipGroup
          hideLabel
          label={t('autoSeat.party.who')}
          options={[
            { value: null, label: t('autoSeat.party.all', { count: guests.length }) },
            ...guests.map((guest) => ({ value: guest.id, label: guest.firstName })),
          ]}
          value={guestId}
          onChange={setGuestId}
        />
      )}
      <Company doc={after} party={party} />
      {isLocked && (
        <Text variant="small" tone="quiet">
          {describeHolds(locks, t)}
        </Text>
      )}
      {atHome && (
        <ListRow
          icon="bookmark"
          title={t('autoSeat.party.keep', { table: from.name })}
          meta={describeProspect(preview, party, from, atHome, t)}
          onPress={place(from.id)}
        />
      )}
      <Row wrap>
        {!isLocked && (
          <Button
            compact
            icon="swap-horizontal"
            label={t('autoSeat.swap.action')}
            onPress={() => onOpen({ kind: 'swapParty', party })}
          />
        )}
        {offersCircles(after) && (
          <Button
            compact
            icon="heart-outline"
            label={t('circles.wishes.add')}
            onPress={() => onOpen({ kind: 'wish', about })}
          />
        )}
        {!isLocked && to && <Button compact label={t('autoSeat.party.leaveOut')} onPress={place(null)} />}
      </Row>
      {!isLocked && <FieldLabel>{t('autoSeat.party.table')}</FieldLabel>}
      {!isLocked && after.tables.length >= SEARCHABLE_FROM && (
        <SearchField label={t('autoSeat.party.search')} value={query} onChangeText={setQuery} />
      )}
    </Stack>
  );

  return (
    <Sheet
      title={rowTitle(row, t)}
      subtitle={describeOutcome(row, t)}
      onClose={onClose}
      holdsList={!isLocked}
    >
      {isLocked ? (
        header
      ) : (
        <FlatList
          data={tableOptions(preview, party, query, t.language)}
          renderItem={({ item }) => <TableOption {...sheet} party={party} fit={item} />}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          ListEmptyComponent={<Text tone="quiet">{t('common.noMatches')}</Text>}
        />
      )}
    </Sheet>
  );
}
