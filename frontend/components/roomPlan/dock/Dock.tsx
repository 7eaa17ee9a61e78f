import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { chairName, SeatDetails } from '@/components/seating';
import { IconButton, SheetSurface } from '@/components/ui';
import { seatedAt } from '@/domain/event/lookup';
import type { Table } from '@/domain/event/schema';
import { duplicateItem } from '@/domain/floorPlan/itemEdits';
import { isTable, itemName, refTo } from '@/domain/floorPlan/items';
import { fullName } from '@/domain/guests/names';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { size } from '@/theme';

import type { Marks } from '../canvas/PlanPicture';
import type { PlanCamera } from '../canvas/useCamera';
import { describeItem } from '../describeItem';
import { type Focus, focusOnNewChair, type Subject } from '../focus';
import { editItem, removeItem } from '../itemActions';
import { PickSheet } from './PickSheet';
import { PositionButtons } from './PositionButtons';
import { SizeSteppers } from './SizeSteppers';
import { TableSheet, type TableTab } from './TableSheet';
import { Tray } from './Tray';
import { useDockHeight } from './useDockHeight';

interface DockProps {
  focus: Focus;
  subject: Subject;
  marks: Marks;
  camera: PlanCamera;
  tab: TableTab;
  setTab: (tab: TableTab) => void;
  setFocus: (focus: Focus | null) => void;
  onDuplicated: (list: 'tables' | 'roomElements') => void;
}

function ChairSheet(props: Pick<DockProps, 'setFocus'> & { table: Table; seatIndex: number }): ReactElement {
  const { table, seatIndex, setFocus } = props;
  const t = useT();
  const guest = seatedAt(useEvent(), table.id).find((seated) => seated.seatIndex === seatIndex);
  const chair = guest ? chairName(guest, table, t) : t('common.chair', { number: seatIndex + 1 });
  return (
    <SheetSurface
      title={guest ? fullName(guest) : t('roomPlan.emptyChair')}
      subtitle={`${table.name} · ${chair}`}
      onClose={() => setFocus(null)}
      actions={
        <IconButton
          icon="list-outline"
          label={t('roomPlan.openTable', { name: table.name })}
          onPress={() => setFocus({ on: 'item', ref: refTo(table) })}
        />
      }
    >
      <SeatDetails
        {...{ table, seatIndex }}
        onMove={(guestIds) => setFocus({ on: 'move', guestIds })}
        onSwap={(guestId) => setFocus({ on: 'swap', guestIds: [guestId] })}
      />
    </SheetSurface>
  );
}

/** The sheet under the plan. It takes its space from the canvas, so it never covers what it edits. */
export function Dock({
  focus,
  subject,
  marks,
  camera,
  tab,
  setTab,
  setFocus,
  onDuplicated,
}: DockProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [isEnlarged, setEnlarged] = useState(false);
  const { item, seatIndex, guests } = subject;
  const mayEnlarge =
    focus.on === 'tray' || (focus.on === 'item' && focus.ref.kind === 'table' && tab !== 'position');
  const height = useDockHeight(isEnlarged && mayEnlarge);
  const close = (): void => setFocus(null);
  useDismissKey(close);

  const enlarge = mayEnlarge && (
    <IconButton
      icon={isEnlarged ? 'chevron-down' : 'chevron-up'}
      tone="quiet"
      label={t(isEnlarged ? 'roomPlan.collapse' : 'roomPlan.expand')}
      onPress={() => setEnlarged(!isEnlarged)}
    />
  );

  function sheet(): ReactElement | null {
    const hasRoom = marks.litTableIds?.size !== 0;
    if (focus.on === 'tray') {
      const onPick = (guestIds: readonly string[]): void => setFocus({ on: 'tray', guestIds });
      return <Tray picked={guests} actions={enlarge} onClose={close} {...{ height, hasRoom, onPick }} />;
    }
    if (focus.on === 'move' || focus.on === 'swap')
      return (
        <PickSheet
          purpose={focus.on}
          onDone={() => setFocus(focusOnNewChair(guests[0]))}
          onClose={close}
          {...{ guests, hasRoom }}
        />
      );
    if (!item) return null;
    if (isTable(item) && seatIndex !== null) return <ChairSheet table={item} {...{ seatIndex, setFocus }} />;

    const duplicate = (): void => {
      if (editItem(item, 'duplicate', (current) => duplicateItem(current, refTo(item), t)))
        onDuplicated(isTable(item) ? 'tables' : 'roomElements');
    };
    const position = <PositionButtons item={item} camera={camera} />;
    return (
      <SheetSurface
        key={item.id}
        title={itemName(item, t)}
        subtitle={describeItem(item, doc, marks, t)}
        onClose={close}
        actions={
          <>
            <IconButton icon="copy-outline" tone="quiet" label={t('common.duplicate')} onPress={duplicate} />
            <IconButton
              icon="trash-outline"
              tone="quiet"
              label={t('common.delete')}
              onPress={() => removeItem(doc, item)}
            />
            {enlarge}
          </>
        }
      >
        {isTable(item) ? (
          <TableSheet table={item} {...{ tab, setTab, setFocus, position }} />
        ) : (
          <>
            {position}
            <SizeSteppers item={item} />
          </>
        )}
      </SheetSurface>
    );
  }

  return <View style={[styles.dock, { maxHeight: height }]}>{sheet()}</View>;
}

const styles = StyleSheet.create({ dock: { width: '100%', maxWidth: size.column, alignSelf: 'center' } });
