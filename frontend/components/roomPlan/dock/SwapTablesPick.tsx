import { type ReactElement, useCallback, useState } from 'react';

import { SwapTablesSheet } from '@/components/seating';
import { SearchSheet } from '@/components/seating/SearchSheet';
import { Button, ChipGroup, ListRow, SheetSurface } from '@/components/ui';
import type { Table } from '@/domain/event/schema';
import { refTo } from '@/domain/floorPlan/items';
import { tablesMatching } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import type { Focus } from '../focus';
import { swapNames } from '../itemActions';

const WHAT = ['guests', 'names'] as const;

function SwapNamesSheet({ table, onClose }: { table: Table; onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const find = useCallback(
    (query: string) =>
      tablesMatching(doc, query, t.language).flatMap(({ id, name }) =>
        id === table.id ? [] : { key: id, name },
      ),
    [doc, table.id, t],
  );
  return (
    <SearchSheet
      title={table.name}
      subtitle={t('roomPlan.swap.namesHint')}
      searchLabel={t('seating.picker.searchTables')}
      emptyMessage={t('seating.picker.noOtherTable')}
      find={find}
      renderItem={({ key, name }) => (
        <ListRow
          icon="swap-horizontal"
          title={name}
          onPress={() => swapNames(doc, table.id, key) && onClose()}
        />
      )}
      onClose={onClose}
    />
  );
}

interface SwapTablesPickProps {
  table: Table;
  what: (typeof WHAT)[number];
  setFocus: (focus: Focus | null) => void;
}

/** Waits for the tap on the plan that says with which table one swaps its guests, or only its number. */
export function SwapTablesPick({ table, what, setFocus }: SwapTablesPickProps): ReactElement {
  const t = useT();
  const [isListOpen, setListOpen] = useState(false);
  const List = what === 'guests' ? SwapTablesSheet : SwapNamesSheet;
  const onClose = (): void => setFocus(null);
  return (
    <SheetSurface title={table.name} subtitle={t('roomPlan.swap.pick')} onClose={onClose}>
      <ChipGroup
        hideLabel
        label={t('roomPlan.swap.what')}
        options={WHAT.map((value) => ({ value, label: t(`roomPlan.swap.${value}`) }))}
        value={what}
        onChange={(value) => setFocus({ on: 'swapTables', ref: refTo(table), what: value })}
      />
      <Button
        compact
        icon="list-outline"
        label={t('roomPlan.pick.fromList')}
        onPress={() => setListOpen(true)}
      />
      {isListOpen && <List table={table} onClose={onClose} />}
    </SheetSurface>
  );
}
