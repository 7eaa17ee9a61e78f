import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui';
import { SEATING_SIDES, type SeatingSides, TABLE_SHAPES, type TableShape } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';

interface TableShapeChipsProps {
  shape: TableShape;
  sides: SeatingSides;
  onShape: (shape: TableShape) => void;
  onSides: (sides: SeatingSides) => void;
}

export function TableShapeChips({ shape, sides, onShape, onSides }: TableShapeChipsProps): ReactElement {
  const t = useT();
  return (
    <>
      <ChipGroup
        label={t('roomPlan.shape.label')}
        options={TABLE_SHAPES.map((value) => ({ value, label: t(`roomPlan.shape.${value}`) }))}
        value={shape}
        onChange={onShape}
      />
      {shape === 'rect' && (
        <ChipGroup
          label={t('roomPlan.sides.label')}
          options={SEATING_SIDES.map((value) => ({ value, label: t(`roomPlan.sides.${value}`) }))}
          value={sides}
          onChange={onSides}
        />
      )}
    </>
  );
}
