import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { SeatRow } from '@/components/seating/SeatRow';
import { IconButton, ListRow, PersonRow } from '@/components/ui';
import type { Table } from '@/domain/event/schema';
import { chairsAt } from '@/domain/floorPlan/chairs';
import { isTable, itemName, type PlanItem, refTo } from '@/domain/floorPlan/items';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import { roomLength } from '@/domain/floorPlan/units';
import { foldText, searchFor } from '@/domain/guests/names';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { groupOf } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { space } from '@/theme';

import { describeItem } from '../describeItem';
import type { Focus } from '../focus';
import type { Marks } from '../usePlanMarks';

interface PlanListSheetProps {
  marks: Marks;
  onChoose: (focus: Focus) => void;
  onClose: () => void;
}

function ChairRows({
  table,
  onChoose,
}: Pick<PlanListSheetProps, 'onChoose'> & { table: Table }): ReactElement {
  const t = useT();
  const doc = useEvent();
  return (
    <View style={styles.chairs}>
      {chairsAt(table, doc.guests).map(({ guest, seatIndex }) => {
        const onPress = (): void => onChoose({ on: 'chair', ref: refTo(table), seatIndex });
        const number = seatIndex + 1;
        return guest ? (
          <SeatRow key={seatIndex} groupName={groupOf(doc, guest)?.name} {...{ guest, table, onPress }} />
        ) : (
          <PersonRow
            key={seatIndex}
            tone="quiet"
            initial={String(number)}
            title={t('roomPlan.emptyChair')}
            spokenLabel={`${t('roomPlan.emptyChair')}, ${t('common.chair', { number })}`}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}

function ItemRow({
  item,
  marks,
  onChoose,
}: Omit<PlanListSheetProps, 'onClose'> & { item: PlanItem }): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const name = itemName(item, t);
  const meta = describeItem(item, useEvent(), marks, t);
  const [x, y] = [item.x, item.y].map((length) => roomLength(length, deviceUnits(), t));
  return (
    <>
      <ListRow
        icon={isTable(item) ? shapeUnit(item).icon : 'shapes-outline'}
        tone={isTable(item) ? 'action' : 'accent'}
        title={name}
        meta={meta}
        spokenLabel={`${name}, ${meta}, ${t('roomPlan.list.place', { x, y })}`}
        onPress={() => onChoose({ on: 'item', ref: refTo(item) })}
        actions={
          isTable(item) && (
            <IconButton
              icon={isOpen ? 'chevron-up' : 'chevron-down'}
              tone="quiet"
              label={t(isOpen ? 'roomPlan.list.hideChairs' : 'roomPlan.list.chairs', { name })}
              onPress={() => setOpen(!isOpen)}
            />
          )
        }
      />
      {isOpen && isTable(item) && <ChairRows table={item} onChoose={onChoose} />}
    </>
  );
}

/** Every table, chair and element as a list. A row opens the same sheet as a tap on the plan. */
export function PlanListSheet({ onClose, ...row }: PlanListSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const find = useCallback(
    (query: string) => {
      const matches = searchFor(query);
      return [...tablesInOrder(doc, t.language), ...doc.roomElements]
        .filter((item) => matches(foldText(itemName(item, t))))
        .map((item) => ({ key: `${refTo(item).kind} ${item.id}`, item }));
    },
    [doc, t],
  );
  return (
    <SearchSheet
      title={t('roomPlan.list.title')}
      searchLabel={t('common.search')}
      emptyMessage={t('roomPlan.empty.message')}
      find={find}
      renderItem={({ item }) => <ItemRow item={item} {...row} />}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ chairs: { paddingLeft: space.lg } });
