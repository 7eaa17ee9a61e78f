import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button, IconButton, Sheet, Stack, Text } from '@/components/ui';
import { byId, seatedAt } from '@/domain/event/lookup';
import type { PartyRow } from '@/domain/seating/preview/diff';
import { rowsAt } from '@/domain/seating/preview/listing';
import { prospectOfTableSwap } from '@/domain/seating/preview/prospects';
import { locksOn } from '@/domain/seating/preview/request';
import { rowTitle } from '@/domain/seating/preview/rowWording';
import { useT } from '@/hooks/useT';

import { PartyLine } from '../preview/PartyLine';
import type { SheetProps } from './types';

const MOST_WITHOUT_A_LIST = 12;

/** A table's parties at full size, each with a way to swap. */
export function TableSheet({
  preview,
  tableId,
  onOpen,
  onClose,
}: SheetProps & { tableId: string | null }): ReactElement {
  const t = useT();
  const { after, request } = preview;
  const table = byId(after.tables).get(tableId ?? '');
  const rows = rowsAt(preview, tableId);
  const circle = byId(after.circles).get(table?.reservedFor ?? '');
  const subtitle = [
    table && t('autoSeat.occupancy', { taken: seatedAt(after, table.id).length, seats: table.seats }),
    circle && t('autoSeat.list.reserved', { circle: circle.name }),
    table?.locked && t('common.locked'),
  ];

  const line = (row: PartyRow): ReactElement => (
    <PartyLine
      key={row.key}
      isAtTable
      preview={preview}
      row={row}
      onPress={() => onOpen({ kind: 'party', row })}
      actions={
        locksOn(request, row.guests).length === 0 && (
          <IconButton
            icon="swap-horizontal"
            tone="action"
            label={t('autoSeat.swap.party', { names: rowTitle(row, t) })}
            onPress={() => onOpen({ kind: 'swapParty', party: row.guests })}
          />
        )
      }
    />
  );

  const canSwap =
    table && after.tables.some((other) => other !== table && !prospectOfTableSwap(preview, table, other).bar);
  const holdsList = rows.length > MOST_WITHOUT_A_LIST;
  return (
    <Sheet
      title={table?.name ?? t('autoSeat.list.unseated')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      holdsList={holdsList}
      onClose={onClose}
      footer={
        canSwap && (
          <Button
            icon="repeat"
            label={t('autoSeat.swap.table')}
            onPress={() => onOpen({ kind: 'swapTable', table })}
          />
        )
      }
    >
      {holdsList ? (
        <FlatList data={rows} renderItem={({ item }) => line(item)} windowSize={5} />
      ) : (
        <Stack gap="none">
          {rows.length > 0 ? rows.map(line) : <Text tone="quiet">{t('autoSeat.list.emptyTable')}</Text>}
        </Stack>
      )}
    </Sheet>
  );
}
