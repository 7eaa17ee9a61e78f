import type { ReactElement } from 'react';

import { editItem } from '@/components/roomPlan/itemActions';
import { Button, Stack } from '@/components/ui';
import { FARTHEST } from '@/domain/event/schema';
import { LONGEST_ITEM, placeItem, resizeItem, smallestItemSize } from '@/domain/floorPlan/itemEdits';
import { bodyOf, dimensionsOf, isTable, type PlanItem, refTo } from '@/domain/floorPlan/items';
import { resetTableSize } from '@/domain/floorPlan/tableEdits';
import { TURN_STEP } from '@/domain/floorPlan/touch/reshape';
import { UNIT_LENGTHS } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';

import { NumberField } from './NumberField';

/** In centimetres or inches for a size, and in metres or feet for a place. */
const STEPS = { metric: { size: 10, place: 0.5 }, imperial: { size: 6, place: 1 } };

/** An item's size, the place of its centre and its turn, to type or step. */
export function ItemMeasures({ item }: { item: PlanItem }): ReactElement {
  const t = useT();
  const units = deviceUnits();
  const { furniture, room } = UNIT_LENGTHS[units];
  const [body, ref] = [bodyOf(item), refTo(item)];
  return (
    <Stack gap="xs">
      {dimensionsOf(item).map(({ side, name }) => (
        <NumberField
          key={side}
          label={t(`room.sizeField.${units}`, { side: t(`roomPlan.size.${name}`) })}
          value={Math.round(body[side] / furniture)}
          min={Math.round(smallestItemSize(item)[side] / furniture)}
          max={Math.floor(LONGEST_ITEM / furniture)}
          step={STEPS[units].size}
          onChange={(length) =>
            editItem(item, 'resize', (doc) => resizeItem(doc, ref, { [side]: length * furniture }))
          }
        />
      ))}
      {isTable(item) && item.width !== null && (
        <Button
          variant="link"
          compact
          label={t('roomPlan.size.reset')}
          onPress={() => editItem(item, 'resize', (doc) => resetTableSize(doc, item.id))}
        />
      )}
      {(['x', 'y'] as const).map((axis) => (
        <NumberField
          key={axis}
          hasDecimals
          label={t(`roomPlan.room.field.${units}`, { side: t(`room.place.${axis}`) })}
          value={Math.round((item[axis] / room) * 100) / 100}
          min={Math.ceil(-FARTHEST / room)}
          max={Math.floor(FARTHEST / room)}
          step={STEPS[units].place}
          disabled={item.pinned}
          onChange={(length) =>
            editItem(item, 'move', (doc) => placeItem(doc, ref, { [axis]: length * room }))
          }
        />
      ))}
      <NumberField
        label={t('room.place.rotation')}
        value={Math.round(item.rotation)}
        min={0}
        max={360}
        step={TURN_STEP}
        disabled={item.pinned}
        onChange={(rotation) => editItem(item, 'turn', (doc) => placeItem(doc, ref, { rotation }))}
      />
    </Stack>
  );
}
