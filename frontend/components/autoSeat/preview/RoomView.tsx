import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MiniPlan } from '@/components/roomPlan/MiniPlan';
import { Swatch } from '@/components/roomPlan/Swatch';
import { Button, ChipGroup, Row, Text } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { changesOf } from '@/domain/seating/preview/diff';
import { isFirstSeating, type Preview } from '@/domain/seating/preview/preview';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

import type { OpenSheet } from '../sheets/types';
import { cardContent } from './cardContent';
import { isCircle, TableCard } from './TableCard';
import { useColouring } from './useColouring';

/** The rest of the height is for the tapped table's names. */
const PLAN_SHARE = 0.55;
const MOST_IN_LEGEND = 40;

interface RoomViewProps {
  preview: Preview;
  onOpen: (sheet: OpenSheet) => void;
  onShowList: () => void;
}

/** The room coloured by circle, and under it the card of the table that was tapped. */
export function RoomView({ preview, onOpen, onShowList }: RoomViewProps): ReactElement {
  const t = useT();
  const colouring = useColouring(preview);
  const [height, setHeight] = useState(0);
  const [side, setSide] = useState<'before' | 'after'>('after');
  const [tableId, setTableId] = useState<string | null>(null);
  const openTable = useCallback((id: string) => onOpen({ kind: 'table', tableId: id }), [onOpen]);
  useDismissKey(onShowList);

  const changed = changesOf(preview).tableIds;
  const isComparable = !isFirstSeating(preview) && changed.size > 0;
  const shownSide = isComparable ? side : 'after';
  const doc = preview[shownSide];
  const tables = tablesInOrder(doc, t.language);
  const table = byId(doc.tables).get(tableId ?? '') ?? tables.find(({ id }) => changed.has(id)) ?? tables[0];
  const circles = colouring.categories.filter(isCircle);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Row wrap gap="none" style={styles.tools}>
        {isComparable ? (
          <ChipGroup
            hideLabel
            label={t('autoSeat.room.side')}
            options={[
              { value: 'before', label: t('autoSeat.room.before') },
              { value: 'after', label: t('autoSeat.room.after') },
            ]}
            value={side}
            onChange={setSide}
          />
        ) : (
          <Text variant="meta" tone="quiet" style={styles.hint}>
            {t('autoSeat.room.hint')}
          </Text>
        )}
        <Button compact icon="list" label={t('autoSeat.room.list')} onPress={onShowList} />
      </Row>
      {height > 0 && (
        <MiniPlan
          doc={doc}
          height={Math.round(height * PLAN_SHARE)}
          label={t('autoSeat.room.changed', { count: changed.size })}
          markedTableIds={isComparable ? changed : undefined}
          colouring={circles.length > 0 ? colouring : undefined}
          outlined={table}
          onPressTable={setTableId}
        />
      )}
      <ScrollView contentContainerStyle={styles.below}>
        <TableCard
          content={cardContent(preview, table, shownSide)}
          colouring={colouring}
          onPress={openTable}
        />
        <Row wrap gap="xs" style={styles.legend}>
          {circles.slice(0, MOST_IN_LEGEND).map(({ key, look, label }) => (
            <Row key={key} gap="xs">
              <Swatch look={look} size={12} />
              <Text variant="meta" tone="quiet">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: space.xs, paddingHorizontal: space.md },
  tools: { justifyContent: 'space-between', columnGap: space.sm },
  hint: { flex: 1 },
  below: { gap: space.sm, paddingBottom: space.md },
  legend: { columnGap: 12 },
});
