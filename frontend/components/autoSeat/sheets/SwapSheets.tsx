import { type ReactElement, useCallback } from 'react';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { ListRow, PersonRow, Text } from '@/components/ui';
import { idsOf, seatedAt } from '@/domain/event/lookup';
import type { Guest, Table } from '@/domain/event/schema';
import { tablesMatching } from '@/domain/seating/byHand';
import { partyNames } from '@/domain/seating/households';
import { describeWarning } from '@/domain/seating/preview/choiceWording';
import type { PartyRow } from '@/domain/seating/preview/diff';
import { swapPartners } from '@/domain/seating/preview/listing';
import { type Prospect, prospectOfSwap, prospectOfTableSwap } from '@/domain/seating/preview/prospects';
import { rowMembers, rowTitle } from '@/domain/seating/preview/rowWording';
import { useT } from '@/hooks/useT';

import type { SheetProps } from './types';

function Warning({ prospect, text }: { prospect: Prospect; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="meta" tone={prospect.bar ? 'text' : 'danger'}>
      {text}
    </Text>
  );
}

/** Two parties change places, and nobody else moves. */
export function SwapPartySheet(props: SheetProps & { party: readonly Guest[]; table?: Table }): ReactElement {
  const { preview, party, table, onChoose, onClose } = props;
  const t = useT();
  const find = useCallback(
    (query: string) => swapPartners(preview, party, query, t.language, table),
    [preview, party, table, t],
  );

  function partner(row: PartyRow): ReactElement {
    const prospect = prospectOfSwap(preview, party, row.guests);
    const warning = describeWarning(prospect, preview.after, t);
    const title = rowTitle(row, t);
    const meta = [row.to?.name ?? t('autoSeat.list.unseated'), rowMembers(row, t)]
      .filter(Boolean)
      .join(' · ');
    return (
      <PersonRow
        title={title}
        meta={meta}
        lines={2}
        spokenLabel={[title, meta, warning].filter(Boolean).join(', ')}
        initial={row.guests.length > 1 ? t.number(row.guests.length) : undefined}
        disabled={prospect.bar !== null}
        onPress={() => onChoose({ kind: 'swapParties', guestIds: idsOf(party), otherIds: idsOf(row.guests) })}
      >
        <Warning prospect={prospect} text={warning} />
      </PersonRow>
    );
  }

  return (
    <SearchSheet
      title={t('autoSeat.swap.party', { names: partyNames(preview.after, party, t) })}
      subtitle={t('autoSeat.swap.partyHint')}
      searchLabel={t('autoSeat.list.search')}
      emptyMessage={t('autoSeat.swap.nobody')}
      find={find}
      renderItem={partner}
      onClose={onClose}
    />
  );
}

/** All the guests of two tables change tables. */
export function SwapTableSheet({
  preview,
  table,
  onChoose,
  onClose,
}: SheetProps & { table: Table }): ReactElement {
  const t = useT();
  const { after } = preview;
  const find = useCallback(
    (query: string) =>
      tablesMatching(after, query, t.language)
        .filter((other) => other !== table)
        .map((other) => ({ key: other.id, other, prospect: prospectOfTableSwap(preview, table, other) }))
        .sort((a, b) => Number(a.prospect.bar !== null) - Number(b.prospect.bar !== null)),
    [preview, after, table, t],
  );

  function partner({ other, prospect }: { other: Table; prospect: Prospect }): ReactElement {
    const guests = seatedAt(after, other.id);
    const meta = guests.length > 0 ? partyNames(after, guests, t) : t('autoSeat.list.emptyTable');
    const warning = describeWarning(prospect, after, t);
    return (
      <ListRow
        icon="repeat"
        title={other.name}
        meta={meta}
        lines={2}
        spokenLabel={[other.name, meta, warning].filter(Boolean).join(', ')}
        disabled={prospect.bar !== null}
        onPress={() => onChoose({ kind: 'swapTables', tableId: table.id, otherId: other.id })}
      >
        <Warning prospect={prospect} text={warning} />
      </ListRow>
    );
  }

  return (
    <SearchSheet
      title={t('autoSeat.swap.party', { names: table.name })}
      subtitle={t('autoSeat.swap.tableHint')}
      searchLabel={t('autoSeat.party.search')}
      emptyMessage={t('autoSeat.swap.nobody')}
      find={find}
      renderItem={partner}
      onClose={onClose}
    />
  );
}
