import type { ReactElement } from 'react';

import { ElementName, ItemMeasures } from '@/components/room';
import { IconButton, SheetSurface } from '@/components/ui';
import type { Colouring } from '@/domain/floorPlan/colouring';
import { duplicateItem } from '@/domain/floorPlan/itemEdits';
import { isTable, itemName, type PlanItem, refTo } from '@/domain/floorPlan/items';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import type { PlanCamera } from '../canvas/useCamera';
import { describeItem } from '../describeItem';
import { editItem, removeItem } from '../itemActions';
import type { Marks } from '../usePlanMarks';
import type { PlanState } from '../usePlanState';
import { PositionButtons } from './PositionButtons';
import { TableSheet } from './TableSheet';

interface ItemSheetProps {
  item: PlanItem;
  state: PlanState;
  marks: Marks;
  colouring: Colouring | null;
  camera: PlanCamera;
  enlarge: ReactElement;
  onDuplicated: (list: 'tables' | 'roomElements') => void;
}

export function ItemSheet({
  item,
  state,
  marks,
  colouring,
  camera,
  enlarge,
  onDuplicated,
}: ItemSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const ref = refTo(item);
  const duplicate = (): void => {
    if (editItem(item, 'duplicate', (current) => duplicateItem(current, ref, t)))
      onDuplicated(isTable(item) ? 'tables' : 'roomElements');
  };
  const position = <PositionButtons item={item} camera={camera} />;
  return (
    <SheetSurface
      title={itemName(item, t)}
      subtitle={describeItem(item, doc, marks, t)}
      onClose={() => state.setFocus(null)}
      actions={
        <>
          {state.mode === 'room' ? (
            <IconButton icon="copy-outline" tone="quiet" label={t('common.duplicate')} onPress={duplicate} />
          ) : (
            <IconButton
              icon="swap-horizontal"
              tone="quiet"
              label={t('seating.action.swapTable')}
              disabled={doc.tables.length < 2}
              onPress={() => state.setFocus({ on: 'swapTables', ref, what: 'guests' })}
            />
          )}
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
        <TableSheet table={item} {...{ state, colouring, position }} />
      ) : (
        <>
          {position}
          <ElementName key={`name ${item.id}`} element={item} />
          <ItemMeasures key={item.id} item={item} />
        </>
      )}
    </SheetSurface>
  );
}
