import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, SearchField, Stack } from '@/components/ui';
import type { Table } from '@/domain/event/schema';
import type { RowFilter } from '@/domain/seating/preview/listing';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

interface RowFiltersProps {
  query: string;
  filter: RowFilter;
  /** The table last tapped on the plan, which gets a chip of its own. */
  table: Table | undefined;
  hasUnseated: boolean;
  onQuery: (query: string) => void;
  onFilter: (filter: RowFilter) => void;
  onFocus: () => void;
}

export function RowFilters({
  query,
  filter,
  table,
  hasUnseated,
  onQuery,
  onFilter,
  onFocus,
}: RowFiltersProps): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs" style={styles.frame}>
      <SearchField label={t('autoSeat.list.search')} value={query} onChangeText={onQuery} onFocus={onFocus} />
      {query.trim() === '' && (
        <ChipGroup<RowFilter>
          hideLabel
          label={t('autoSeat.list.show')}
          options={[
            { value: 'changes', label: t('autoSeat.list.changes') },
            { value: 'everyone', label: t('autoSeat.list.everyone') },
            ...(hasUnseated ? [{ value: 'unseated' as const, label: t('autoSeat.figure.unseated') }] : []),
            ...(table ? [{ value: 'table' as const, label: table.name }] : []),
          ]}
          value={filter}
          onChange={onFilter}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { paddingTop: space.sm } });
