import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import type { PartyRow } from '@/domain/seating/preview/diff';
import { isHeading, type Line, linesOf, type RowFilter } from '@/domain/seating/preview/listing';
import type { Remedy } from '@/domain/seating/preview/remedies';
import type { Review } from '@/domain/seating/preview/review';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { PartyLine, TableHeading } from './DiffLines';
import { Overview } from './Overview';
import { RowFilters } from './RowFilters';

// Items and not a list header, because a phone holds its scroll position by the first visible item.
const PANELS = ['overview', 'filters'] as const;
const HOLD_POSITION = { minIndexForVisible: 0 };

type Item = (typeof PANELS)[number] | Line;

const keyOf = (item: Item): string => (typeof item === 'string' ? `panel ${item}` : item.key);

interface DiffListProps {
  review: Review;
  onRemedy: (remedy: Remedy) => void;
  onPressRow: (row: PartyRow) => void;
}

/** The whole preview as one virtualised list. */
export function DiffList({ review, onRemedy, onPressRow }: DiffListProps): ReactElement {
  const t = useT();
  const list = useRef<FlatList<Item>>(null);
  const rowsTop = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [jump, setJump] = useState<{ offset: number } | null>(null);
  const [typed, setTyped] = useState('');
  const [wanted, setFilter] = useState<RowFilter>('changes');
  const [tableId, setTableId] = useState<string | null>(null);
  const table = byId(review.after.tables).get(tableId ?? '');
  const hasUnseated = review.summary.unseated.after > 0;
  const isGone = (wanted === 'table' && !table) || (wanted === 'unseated' && !hasUnseated);
  const filter = isGone ? 'changes' : wanted;
  const query = useDeferredValue(typed);
  const items = useMemo(
    (): Item[] => [...PANELS, ...linesOf(review.sections, { filter, tableId, query })],
    [review.sections, filter, tableId, query],
  );

  // After the render, by which time the list has grown enough for the search field to reach the top.
  useEffect(() => {
    if (jump) list.current?.scrollToOffset({ ...jump, animated: false });
  }, [jump]);
  const jumpToRows = useCallback(() => setJump({ offset: rowsTop.current }), []);
  const measureOverview = useCallback((height: number) => {
    rowsTop.current = space.sm + height;
  }, []);
  const showTable = useCallback(
    (id: string) => {
      setTableId(id);
      setFilter('table');
      setTyped('');
      jumpToRows();
    },
    [jumpToRows],
  );

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (item === 'overview')
      return (
        <Overview review={review} onRemedy={onRemedy} onPressTable={showTable} onHeight={measureOverview} />
      );
    if (item === 'filters')
      return (
        <RowFilters
          {...{ filter, table, hasUnseated }}
          query={typed}
          onQuery={setTyped}
          onFilter={setFilter}
          onFocus={jumpToRows}
        />
      );
    if (isHeading(item)) return <TableHeading review={review} table={item.table} />;
    const next = items[index + 1] as Line | undefined;
    return (
      <PartyLine
        row={item}
        motive={review.motives.get(item)}
        query={query}
        isLast={!next || isHeading(next)}
        onPress={onPressRow}
      />
    );
  }

  const nothingListed = filter === 'table' ? t('autoSeat.list.emptyTable') : t('autoSeat.list.noChanges');
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={7}
      removeClippedSubviews={false}
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, jump && { minHeight: jump.offset + viewportHeight }]}
      ListFooterComponent={
        items.length === PANELS.length ? (
          <Text tone="quiet" centered style={styles.nothing}>
            {query.trim() ? t('common.noMatches') : nothingListed}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: space.sm },
  nothing: { paddingVertical: space.lg },
});
