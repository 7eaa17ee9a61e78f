import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { SearchField, Sheet, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';

interface SearchSheetProps<Item> {
  title: string;
  subtitle?: string;
  searchLabel: string;
  /** Shown when there is nothing to choose even before a search. */
  emptyMessage: string;
  find: (query: string) => readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** What can be done with all that a search has found. */
  aboveMatches?: (matches: readonly Item[]) => ReactElement | null;
  footer?: ReactElement;
  onClose: () => void;
}

/** A sheet in which one of many things is searched for and chosen. */
export function SearchSheet<Item extends { key: string }>(props: SearchSheetProps<Item>): ReactElement {
  const { searchLabel, emptyMessage, find, renderItem, aboveMatches, ...sheet } = props;
  const t = useT();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const items = useMemo(() => find(query), [find, query]);
  // The rows follow a key press or an edit in their own time, and not at all when the sheet then closes.
  const list = useDeferredValue(
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={query.trim() === '' ? null : aboveMatches?.(items)}
      ListEmptyComponent={<Text tone="quiet">{query === '' ? emptyMessage : t('common.noMatches')}</Text>}
    />,
  );
  return (
    <Sheet {...sheet} holdsList>
      <SearchField label={searchLabel} value={typed} onChangeText={setTyped} />
      {list}
    </Sheet>
  );
}
