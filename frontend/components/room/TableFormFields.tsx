import { type ReactElement, useState } from 'react';

import { editItem } from '@/components/roomPlan/itemActions';
import { TableShapeChips } from '@/components/roomPlan/TableShapeChips';
import type { Table } from '@/domain/event/schema';
import { planSeatChange } from '@/domain/floorPlan/seatChange';
import { setSeatCount, setTableShape, setTableSides } from '@/domain/floorPlan/tableEdits';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import { keepsChair } from '@/domain/seating/byHand';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { FewerSeatsSheet } from './FewerSeatsSheet';
import { NumberField } from './NumberField';

/** A table's seats, shape and sides. */
export function TableFormFields({ table }: { table: Table }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [asked, setAsked] = useState<number | null>(null);

  function changeSeats(seats: number): void {
    const { losing, shifted, crossing } = planSeatChange(doc, table, seats);
    if (losing.length + crossing.length > 0 || shifted.some((guest) => keepsChair(guest, table)))
      setAsked(seats);
    else editItem(table, 'change', (now) => setSeatCount(now, table.id, seats));
  }

  return (
    <>
      <NumberField
        label={t('roomPlan.seats')}
        value={table.seats}
        min={1}
        max={shapeUnit(table).mostSeats}
        onChange={changeSeats}
      />
      <TableShapeChips
        shape={table.shape}
        sides={table.sides}
        onShape={(shape) => editItem(table, 'change', (now) => setTableShape(now, table.id, shape))}
        onSides={(sides) => editItem(table, 'change', (now) => setTableSides(now, table.id, sides))}
      />
      {asked !== null && <FewerSeatsSheet table={table} wanted={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
