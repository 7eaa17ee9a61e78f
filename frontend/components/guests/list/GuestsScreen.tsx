import { router } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList } from 'react-native';

import { Button, Divider, EmptyState, HistoryButtons, IconButton, Row, Screen } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { type ListEntry, listGuests, narrow } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GuestRow } from '../GuestRow';
import { LIST_LAYOUT } from '../listLayout';
import { GuestsMenu } from './GuestsMenu';
import { ListControls } from './ListControls';
import { SelectionActions } from './SelectionActions';
import { useListView } from './useListView';

/** A search then refills the rows on screen, which costs less than building new ones. */
const byPosition = (_: ListEntry, index: number): string => `${index}`;

export function GuestsScreen(): ReactElement {
  const t = useT();
  const { event, guests, groups, circles, tables } = useEvent();
  const [view, setView] = useListView();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const list = useRef<FlatList<ListEntry>>(null);

  const { query, sort, filters } = useDeferredValue(view);
  const entries = useMemo(
    () => listGuests({ guests, groups, circles, tables }, sort, t.language),
    [guests, groups, circles, tables, sort, t],
  );
  const shown = useMemo(() => narrow(entries, query, filters), [entries, query, filters]);
  const selected = useMemo(() => guests.filter(({ id }) => selection?.has(id)), [guests, selection]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, sort, filters]);

  const openGuest = useCallback(
    (guest: string) => router.push(eventRoute(event.id, 'guests/edit', { guest })),
    [event.id],
  );
  const toggle = useCallback((guestId: string) => {
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(guestId)) after.add(guestId);
      return after;
    });
  }, []);
  const renderItem = useCallback(
    ({ item }: { item: ListEntry }) => (
      <GuestRow
        entry={item}
        checked={selection?.has(item.guest.id)}
        onPress={selection ? toggle : openGuest}
        onLongPress={toggle}
      />
    ),
    [selection, toggle, openGuest],
  );

  const go = (screen: 'edit' | 'bulk' | 'import') => () =>
    router.push(eventRoute(event.id, `guests/${screen}`));
  const addOne = { label: t('guests.list.addOne'), icon: 'add', onPress: go('edit') } as const;
  const addMany = { label: t('guests.bulk.title'), onPress: go('bulk') };
  const importFile = { label: t('csvImport.title'), onPress: go('import') };
  const endSelection = (): void => setSelection(null);
  const hasAllShown =
    selection !== null && shown.length > 0 && shown.every(({ guest }) => selection.has(guest.id));

  const browsing = {
    title: t('common.screen.guests'),
    subtitle:
      shown.length === guests.length
        ? t('common.guests', { count: guests.length })
        : t('guests.list.shownOf', { shown: shown.length, total: guests.length }),
    actions: (
      <>
        <HistoryButtons />
        <IconButton
          icon="checkbox-outline"
          label={t('guests.list.select')}
          disabled={guests.length === 0}
          onPress={() => setSelection(new Set())}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('guests.list.more')}
          onPress={() => setMenuOpen(true)}
        />
      </>
    ),
    footer:
      guests.length > 0 ? (
        <Row wrap>
          <Button
            {...addOne}
            compact
            grow
            variant="action"
            label={t('common.add')}
            spokenLabel={addOne.label}
          />
          <Button {...addMany} compact grow label={t('guests.list.addMany')} />
          <Button {...importFile} compact grow label={t('guests.list.import')} />
        </Row>
      ) : undefined,
  };
  const selecting = selection && {
    title: t('guests.list.selected', { count: selected.length }),
    onBack: endSelection,
    actions: (
      <Button
        compact
        label={t(hasAllShown ? 'guests.list.selectNone' : 'guests.list.selectAll')}
        onPress={() =>
          setSelection(new Set(hasAllShown ? [] : [...selection, ...shown.map(({ guest }) => guest.id)]))
        }
      />
    ),
    footer: <SelectionActions guests={selected} onDone={endSelection} />,
  };

  const emptyState =
    guests.length === 0 ? (
      <EmptyState
        icon="people-outline"
        title={t('guests.list.emptyTitle')}
        message={t('guests.list.emptyMessage')}
        action={addOne}
      >
        <Button {...addMany} icon="list-outline" />
        <Button {...importFile} icon="document-text-outline" />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('guests.list.noMatches')}
        action={{
          label: t('guests.list.showAll'),
          onPress: () => setView({ ...view, query: '', filters: {} }),
        }}
      />
    );

  return (
    <Screen layout="list" {...(selecting ?? browsing)}>
      {guests.length > 0 && <ListControls view={view} onChange={setView} shownCount={shown.length} />}
      <FlatList
        {...LIST_LAYOUT}
        ref={list}
        data={shown}
        keyExtractor={byPosition}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={shown.length === 0 ? emptyState : null}
      />
      {isMenuOpen && <GuestsMenu onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
