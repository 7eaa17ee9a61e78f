import { type ReactElement, useCallback } from 'react';

import { ListRow, Pill } from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { Table } from '@/domain/event/schema';
import { tablesMatching, whoSits } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { SearchSheet } from './SearchSheet';
import { useSeatingActions } from './useSeatingActions';

/** Swaps all of a table's guests with those of another, chosen from a list. */
export function SwapTablesSheet({ table, onClose }: { table: Table; onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { swapTables } = useSeatingActions();
  const find = useCallback(
    (query: string) =>
      tablesMatching(doc, query, t.language).flatMap((other) =>
        other.id === table.id ? [] : { key: other.id, other },
      ),
    [doc, table.id, t],
  );

  function rowOf({ other }: { other: Table }): ReactElement {
    const [here, there] = [seatedAt(doc, table.id), seatedAt(doc, other.id)];
    const missing = Math.max(here.length - other.seats, there.length - table.seats);
    return (
      <ListRow
        title={other.name}
        meta={missing > 0 ? t('seating.picker.short', { count: missing }) : whoSits(doc, there)}
        icon={other.locked ? 'lock-closed' : 'swap-horizontal'}
        lines={2}
        disabled={missing > 0}
        trailing={<Pill tone="quiet" label={`${there.length}/${other.seats}`} />}
        onPress={async () => (await swapTables(table.id, other.id)) && onClose()}
      />
    );
  }

  return (
    <SearchSheet
      title={t('seating.picker.swapWith', { name: table.name })}
      subtitle={t('seating.picker.swapTablesHint')}
      searchLabel={t('seating.picker.searchTables')}
      emptyMessage={t('seating.picker.noOtherTable')}
      find={find}
      renderItem={rowOf}
      onClose={onClose}
    />
  );
}
