import type { ReactElement } from 'react';

import { ListRow, Sheet, Stack } from '@/components/ui';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import { roomLength } from '@/domain/floorPlan/units';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';

import { AddTablesSheet } from '../AddTablesSheet';
import type { Focus } from '../focus';
import { renumber } from '../itemActions';
import type { Marks } from '../usePlanMarks';
import { AddElementSheet } from './AddElementSheet';
import { ColourSheet } from './ColourSheet';
import { LegendSheet } from './LegendSheet';
import { PlanListSheet } from './PlanListSheet';
import { RoomSheet } from './RoomSheet';

export type PlanSheet =
  'addTables' | 'addEnoughTables' | 'addElement' | 'colour' | 'more' | 'room' | 'legend' | 'list';

interface PlanSheetsProps {
  sheet: PlanSheet | null;
  setSheet: (sheet: PlanSheet | null) => void;
  marks: Marks;
  setFocus: (focus: Focus | null) => void;
  middleOfView: () => RoomPoint;
  selectNewest: (list: 'tables' | 'roomElements') => void;
  showAll: () => void;
}

function MoreSheet({ setSheet }: Pick<PlanSheetsProps, 'setSheet'>): ReactElement {
  const t = useT();
  const { event, room, tables } = useEvent();
  const sides = room && [room.width, room.depth].map((side) => roomLength(side, deviceUnits(), t));
  return (
    <Sheet title={t('roomPlan.tools.more')} onClose={() => setSheet(null)}>
      <Stack gap="none">
        <ListRow
          chevron
          icon="resize-outline"
          title={t('roomPlan.room.title')}
          meta={sides?.join(' × ') ?? t('roomPlan.room.none')}
          onPress={() => setSheet('room')}
        />
        <ListRow
          chevron
          icon="list-outline"
          title={t('roomPlan.list.title')}
          meta={t('roomPlan.list.hint')}
          onPress={() => setSheet('list')}
        />
        <ListRow
          icon="swap-vertical-outline"
          title={t('roomPlan.renumber.label')}
          meta={t('roomPlan.renumber.hint')}
          disabled={tables.length === 0}
          onPress={() => {
            setSheet(null);
            renumber(event.id);
          }}
        />
        <ListRow
          chevron
          icon="information-circle-outline"
          title={t('roomPlan.legend.title')}
          onPress={() => setSheet('legend')}
        />
      </Stack>
    </Sheet>
  );
}

/** The one modal sheet that is open over the plan, if any. */
export function PlanSheets(props: PlanSheetsProps): ReactElement | null {
  const { sheet, setSheet, marks, setFocus, middleOfView, selectNewest, showAll } = props;
  const onClose = (): void => setSheet(null);
  const onChoose = (focus: Focus | null): void => {
    onClose();
    setFocus(focus);
  };
  switch (sheet) {
    case 'addTables':
    case 'addEnoughTables':
      return (
        <AddTablesSheet
          forEveryone={sheet === 'addEnoughTables'}
          onClose={onClose}
          near={middleOfView}
          onAdded={(count) => (count === 1 ? selectNewest('tables') : showAll())}
        />
      );
    case 'addElement':
      return (
        <AddElementSheet onClose={onClose} near={middleOfView} onAdded={() => selectNewest('roomElements')} />
      );
    case 'colour':
      return <ColourSheet onClose={onClose} />;
    case 'more':
      return <MoreSheet setSheet={setSheet} />;
    case 'room':
      return <RoomSheet onClose={onClose} onSaved={showAll} />;
    case 'legend':
      return <LegendSheet onClose={onClose} />;
    case 'list':
      return <PlanListSheet {...{ marks, onClose, onChoose }} />;
    case null:
      return null;
  }
}
