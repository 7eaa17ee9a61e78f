import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui';
import type { SeatingSides, TableShape } from '@/domain/event/schema';
import { TABLE_SHAPES } from '@/domain/floorPlan/shapes';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import { useT } from '@/hooks/useT';

interface TableShapeChipsProps {
  shape: TableShape;
  sides: SeatingSides;
  onShape: (shape: TableShape) => void;
  onSides: (sides: SeatingSides) => void;
}

export function TableShapeChips({ shape, sides, onShape, onSides }: TableShapeChipsProps): ReactElement {
  const t = useT();
  const choices = shapeUnit({ shape }).sides;
  return (
    <>
      <ChipGroup
        label={t('room.shape.label')}
        options={TABLE_SHAPES.map((value) => ({ value, label: t(`room.shape.${value}`) }))}
        value={shape}
        onChange={onShape}
      />
      {choices.length > 0 && (
        <ChipGroup
          label={t('room.sides.label')}
          options={choices.map(({ value, name }) => ({ value, label: t(`room.sides.${name}`) }))}
          value={sides}
          onChange={onSides}
        />
      )}
    </>
  );
}
