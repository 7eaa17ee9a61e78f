import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button, Icon, Row, SearchField, Text, Touchable } from '@/components/ui';
import { needsSeat } from '@/domain/event/lookup';
import { guestNames } from '@/domain/event/naming';
import type { PartyRow } from '@/domain/seating/preview/diff';
import type { Preview } from '@/domain/seating/preview/preview';
import type { Remedy } from '@/domain/seating/remedies';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles } from '@/theme';

import { AcceptAllCard } from '../AcceptAllCard';
import type { OpenSheet } from '../sheets/types';
import { cardContent } from './cardContent';
import { ConcernCard, ShortcutsCard } from './ConcernCard';
import { type Item, leadingItems, seatingItems, type Unfolded } from './listItems';
import { MarksLegend } from './MarksLegend';
import { PartyLine } from './PartyLine';
import { TableCard } from './TableCard';
import { useColouring } from './useColouring';
import { Verdict } from './Verdict';

const HOLD_POSITION = { minIndexForVisible: 0 };
const MOST_UNSEATED_NAMED = 20;

interface PreviewListProps {
  preview: Preview;
  onOpen: (sheet: OpenSheet) => void;
  onRemedy: (remedy: Remedy) => void;
  onShowRoom: () => void;
}

/** The whole preview as one virtualised list: the verdict, what falls short, what changes, and every table. */
export const PreviewList = memo(function PreviewList(props: PreviewListProps): ReactElement {
  const { preview, onOpen, onRemedy, onShowRoom } = props;
  const styles = useStyles();
  const t = useT();
  const colouring = useColouring(preview);
  const list = useRef<FlatList<Item>>(null);
  const [unfolded, setUnfolded] = useState<Unfolded>({ concerns: 0, changes: 0 });
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const isSearching = query.trim() !== '';
  const leading = useMemo(() => leadingItems(preview, unfolded, t), [preview, unfolded, t]);
  const seating = useMemo(() => seatingItems(preview, query, t), [preview, query, t]);
  // While she searches, the field stands at the top, clear of the keyboard.
  const items = useMemo(
    () => (isSearching ? seating : [...leading, ...seating]),
    [isSearching, leading, seating],
  );
  const openTable = useCallback((tableId: string | null) => onOpen({ kind: 'table', tableId }), [onOpen]);
  const openParty = useCallback((row: PartyRow) => onOpen({ kind: 'party', row }), [onOpen]);

  function search(text: string): void {
    setTyped(text);
    if (text.trim() !== '') list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function contentOf(item: Item): ReactElement {
    switch (item.kind) {
      case 'verdict':
        return <Verdict preview={preview} />;
      case 'acceptAll':
        return <AcceptAllCard remedy={item.remedy} onTake={onRemedy} />;
      case 'concern':
        return <ConcernCard preview={preview} concern={item.concern} onRemedy={onRemedy} onOpen={onOpen} />;
      case 'shortcuts':
        return <ShortcutsCard preview={preview} onRemedy={onRemedy} />;
      case 'heading':
        return (
          <View style={styles.heading}>
            <Text role="heading" variant="heading">
              {t('autoSeat.changes.title')}
            </Text>
            <Text variant="small" tone="quiet">
              {item.text}
            </Text>
          </View>
        );
      case 'more': {
        const { section, label } = item;
        const unfold = (): void => setUnfolded({ ...unfolded, [section]: unfolded[section] + 1 });
        return (
          <Touchable label={label} onPress={unfold} style={styles.more}>
            <Text variant="small" tone="action" bold>
              {label}
            </Text>
            <Icon name="chevron-down" size={16} tone="action" />
          </Touchable>
        );
      }
      case 'row':
        return (
          <View style={[styles.band, item.isFirst && styles.top, item.isLast && styles.bottom]}>
            <PartyLine preview={preview} row={item.row} onPress={openParty} />
          </View>
        );
      case 'tools':
        return (
          <Row>
            <SearchField grow label={t('autoSeat.list.search')} value={typed} onChangeText={search} />
            <Button compact icon="map-outline" label={t('autoSeat.room.show')} onPress={onShowRoom} />
          </Row>
        );
      case 'unseated': {
        const names = guestNames(preview.after.guests.filter(needsSeat), t, MOST_UNSEATED_NAMED);
        const title = t('autoSeat.list.unseated');
        return (
          <Touchable label={`${title}, ${names}`} onPress={() => openTable(null)} style={styles.unseated}>
            <Text variant="small" tone="warning" bold>
              {title}
            </Text>
            <Text variant="small">{names}</Text>
          </Touchable>
        );
      }
      case 'table':
        return (
          <TableCard content={cardContent(preview, item.table)} colouring={colouring} onPress={openTable} />
        );
      case 'legend':
        return <MarksLegend doc={preview.after} />;
      case 'noMatches':
        return (
          <Text tone="quiet" centered style={styles.heading}>
            {t('common.noMatches')}
          </Text>
        );
    }
  }

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={({ item }) => (
        <View style={item.kind === 'more' || (item.kind === 'row' && !item.isFirst) ? null : styles.spaced}>
          {contentOf(item)}
        </View>
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={5}
      removeClippedSubviews={false}
      maintainVisibleContentPosition={isSearching ? undefined : HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
  spaced: { paddingTop: space.sm },
  heading: { paddingTop: space.sm },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    marginBottom: -space.sm,
  },
  band: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  unseated: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
  },
}));
