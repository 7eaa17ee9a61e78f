import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { TableSeating } from '@/components/seating';
import { ChipGroup, Field, Stepper } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { Table } from '@/domain/event/schema';
import { refTo } from '@/domain/floorPlan/items';
import { isNameTaken, renameTable, setTableShape, setTableSides } from '@/domain/floorPlan/tableEdits';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import type { Focus } from '../focus';
import { changeSeatCount, editItem } from '../itemActions';
import { TableShapeChips } from '../TableShapeChips';
import { SizeSteppers } from './SizeSteppers';

const TABS = ['guests', 'position', 'details'] as const;
export type TableTab = (typeof TABS)[number];

/** Saves as one undo step when the field is left, also when the sheet closes over it. */
function NameField({ table }: { table: Table }): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState<string | null>(null);
  const isTaken = isNameTaken(useEvent(), table.id, typed ?? '');
  const error =
    typed?.trim() === '' ? t('common.nameRequired') : isTaken ? t('roomPlan.nameTaken') : undefined;
  const save = (): void => {
    if (typed?.trim()) editItem(table, 'change', (doc) => renameTable(doc, table.id, typed));
  };
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);
  return (
    <Field
      label={t('roomPlan.name')}
      value={typed ?? table.name}
      error={error}
      maxLength={LIMITS.nameLength}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={setTyped}
      onBlur={() => {
        save();
        setTyped(null);
      }}
    />
  );
}

interface TableSheetProps {
  table: Table;
  tab: TableTab;
  setTab: (tab: TableTab) => void;
  setFocus: (focus: Focus) => void;
  position: ReactElement;
}

/** The body of a table's sheet. The tab stays from table to table, since planners do one job at a time. */
export function TableSheet({ table, tab, setTab, setFocus, position }: TableSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  return (
    <>
      <ChipGroup
        hideLabel
        label={t('roomPlan.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`roomPlan.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'guests' && (
        <TableSeating
          table={table}
          onPressGuest={({ seatIndex }) =>
            setFocus({ on: 'chair', ref: refTo(table), seatIndex: seatIndex ?? 0 })
          }
        />
      )}
      {tab === 'position' && position}
      {tab === 'details' && (
        <>
          <Stepper
            label={t('roomPlan.seats')}
            value={table.seats}
            min={1}
            max={LIMITS.seatsAtTable}
            onChange={(seats) => changeSeatCount(doc, table, seats)}
          />
          <NameField table={table} />
          <TableShapeChips
            shape={table.shape}
            sides={table.sides}
            onShape={(shape) =>
              editItem(table, 'change', (current) => setTableShape(current, table.id, shape))
            }
            onSides={(sides) =>
              editItem(table, 'change', (current) => setTableSides(current, table.id, sides))
            }
          />
          <SizeSteppers item={table} />
        </>
      )}
    </>
  );
}
