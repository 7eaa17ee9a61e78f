import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LIST_LAYOUT } from '@/components/guests/listLayout';
import { takeStep } from '@/components/hub/steps';
import {
  AlertCard,
  Button,
  Divider,
  EmptyState,
  HistoryButtons,
  Screen,
  SearchField,
  Stack,
} from '@/components/ui';
import { cachedBy } from '@/domain/event/lookup';
import { foldText, searchFor } from '@/domain/guests/names';
import { listWishes, type WishEntry } from '@/domain/wishes/listing';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import { AddWishSheet } from './AddWishSheet';
import { WishRow } from './WishRow';

/** From this many entries on, the list has a search box. */
const LONG_LIST = 20;

/** Every wish, separation and reserved table, each marked met or not. */
export function WishesScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const [isAdding, setAdding] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const entries = listWishes(doc);
  const searchText = useMemo(() => cachedBy((entry: WishEntry) => foldText(entry.describe(t))), [t]);
  const shown = useMemo(() => {
    const matches = searchFor(query);
    return query === '' ? entries : entries.filter((entry) => matches(searchText(entry)));
  }, [entries, query, searchText]);
  const mendable = entries.filter(({ state, explain }) => state === 'unmet' && !explain).length;
  const states = new Set(entries.map(({ state }) => state));
  const areAllMet = states.has('met') && !states.has('unmet') && !states.has('waiting');
  const add = { label: t('circles.wishes.add'), icon: 'add', onPress: () => setAdding(true) } as const;

  function drop({ describe, remove }: WishEntry): void {
    const message = t('circles.wishes.dropped', { wish: describe(t) });
    edit(message, remove, message);
  }

  return (
    <Screen
      layout="list"
      title={t('circles.wishes.title')}
      subtitle={areAllMet ? t('circles.wishes.allMet') : undefined}
      actions={<HistoryButtons />}
      footer={entries.length > 0 ? <Button {...add} variant="primary" /> : undefined}
    >
      {(entries.length >= LONG_LIST || typed !== '') && (
        <Stack style={styles.search}>
          <SearchField label={t('circles.wishes.search')} value={typed} onChangeText={setTyped} />
        </Stack>
      )}
      <FlatList
        {...LIST_LAYOUT}
        data={shown}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <WishRow entry={item} onDrop={() => drop(item)} />}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          mendable > 0 ? (
            <AlertCard
              tone="warning"
              title={t('circles.wishes.unmet', { count: mendable })}
              message={t('circles.wishes.unmetHint')}
              actions={[
                { label: t('common.screen.autoSeat'), onPress: () => takeStep(doc.event.id, 'autoSeat') },
              ]}
            />
          ) : null
        }
        ListEmptyComponent={
          entries.length > 0 ? (
            <EmptyState icon="search-outline" title={t('common.noMatches')} />
          ) : (
            <EmptyState
              icon="heart-outline"
              title={t('circles.wishes.emptyTitle')}
              message={t('circles.wishes.emptyMessage')}
              action={add}
            />
          )
        }
      />
      {isAdding && <AddWishSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs },
  header: { paddingVertical: space.sm },
});
