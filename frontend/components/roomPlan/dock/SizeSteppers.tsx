import type { ReactElement } from 'react';

import { Button, Stack, Stepper } from '@/components/ui';
import { LONGEST_ITEM, resizeItem, smallestItemSize } from '@/domain/floorPlan/itemEdits';
import { bodyOf, dimensionsOf, isTable, type PlanItem, refTo } from '@/domain/floorPlan/items';
import { resetTableSize } from '@/domain/floorPlan/tableEdits';
import { furnitureLength } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';

import { editItem } from '../itemActions';

/** In centimetres: 10 cm or 6 inches for a table, 50 cm or a foot for a room element. */
const STEPS = { metric: { table: 10, element: 50 }, imperial: { table: 15.24, element: 30.48 } };

export function SizeSteppers({ item }: { item: PlanItem }): ReactElement {
  const t = useT();
  const units = deviceUnits();
  const body = bodyOf(item);
  const step = STEPS[units][refTo(item).kind];
  // From an odd size, the first press lands on a round one.
  const roundOff = (length: number): number => Math.round(length / step) * step;
  return (
    <Stack gap="xs">
      {dimensionsOf(item).map(({ side, name }) => (
        <Stepper
          key={side}
          label={t(`roomPlan.size.${name}`)}
          value={body[side]}
          valueText={furnitureLength(body[side], units, t)}
          min={smallestItemSize(item)[side]}
          max={LONGEST_ITEM}
          step={step}
          onChange={(length) => {
            const wanted = length === smallestItemSize(item)[side] ? length : roundOff(length);
            editItem(item, 'resize', (doc) => resizeItem(doc, refTo(item), { ...body, [side]: wanted }));
          }}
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
    </Stack>
  );
}
