import { router } from 'expo-router';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button, Chip, EmptyState, SearchField } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { findIssues, tablesWithIssues } from '@/domain/seating/rules';
import { seatedAt } from '@/domain/event/lookup';
import type { EventDocument, Table } from '@/domain/event/schema';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { type TableRow, tableRows } from '@/domain/seating/byHand/tableRows';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import type { LineHandlers } from './TableHeading';
import { TableLine } from './TableLine';

const FILTERS = {
  all: () => true,
  room: (doc, table) => seatedAt(doc, table.id).length < table.seats,
  issues: (doc, table) => tablesWithIssues(doc).has(table.id),
  locked: (doc, table) => table.locked || seatedAt(doc, table.id).some((guest) => guest.locked),
} satisfies Record<string, (doc: EventDocument, table: Table) => boolean>;

type Filter = keyof typeof FILTERS;

interface TableListProps {
  isOpen: (table: Table | null) => boolean;
  chosen: ReadonlySet<string> | null;
  handlers: LineHandlers;
}

/** The searchable list of tables and their guests. It does not render again when a sheet opens over it. */
export const TableList = memo(function TableList({ isOpen, chosen, handlers }: TableListProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const list = useRef<FlatList<TableRow>>(null);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const query = useDeferredValue(typed.trim());
  const isChoosing = chosen !== null;

  const rows = useMemo(() => {
    const tables = tablesInOrder(doc, t.language).filter((table) => FILTERS[filter](doc, table));
    const withUnseated = !isChoosing && filter !== 'locked';
    return tableRows(doc, {
      tables: withUnseated ? [null, ...tables] : tables,
      query,
      isOpen: (table) => !isChoosing && (query !== '' || isOpen(table)),
    });
  }, [doc, t, filter, query, isChoosing, isOpen]);

  const renderItem = useCallback(
    ({ item }: { item: TableRow }) => (
      <TableLine
        row={item}
        checked={chosen?.has(item.table?.id ?? '')}
        canFold={query === ''}
        handlers={handlers}
      />
    ),
    [chosen, query, handlers],
  );

  const search = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const showAll = (): void => {
    setTyped('');
    setFilter('all');
  };
  const issueCount = findIssues(doc).length;

  const header = (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('seating.list.filters')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipStrip}
        contentContainerStyle={styles.chips}
      >
        {(Object.keys(FILTERS) as Filter[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`seating.list.filter.${name}`)}
            selected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ScrollView>
      {issueCount > 0 && !isChoosing && query === '' && (
        <View style={styles.issues}>
          <Button
            compact
            variant="danger"
            icon="alert-circle-outline"
            label={`${t('common.screen.finalCheck')} · ${t('seating.list.issues', { count: issueCount })}`}
            onPress={() => router.push(eventRoute(doc.event.id, 'check'))}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('seating.picker.searchTables')} value={typed} onChangeText={search} />
      </View>
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t(query === '' ? 'seating.list.noneFiltered' : 'common.noMatches')}
            action={{ label: t('seating.list.showAll'), onPress: showAll }}
          />
        }
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md },
  chipStrip: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
  issues: { paddingTop: space.xs },
});
