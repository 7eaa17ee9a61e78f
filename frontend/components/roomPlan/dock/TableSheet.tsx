import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReserveTableButton } from '@/components/circles';
import { ItemMeasures, TableFormFields } from '@/components/room';
import { TableSeating } from '@/components/seating';
import { ChipGroup, IconButton, Row, Text } from '@/components/ui';
import { offersCircles } from '@/domain/circles/relevance';
import { seatedAt } from '@/domain/event/lookup';
import type { Table } from '@/domain/event/schema';
import { categoriesAmong, type Colouring } from '@/domain/floorPlan/colouring';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { focusOnGuest, focusOnTable } from '../focus';
import { Swatch } from '../Swatch';
import type { PlanState } from '../usePlanState';
import { TableNameField } from './TableNameField';

const TABS = { room: ['guests', 'position', 'details'], people: ['guests', 'details'] } as const;

/** Steps through the tables in their order, and round again. */
function TableSteps({
  table,
  onStep,
}: {
  table: Table;
  onStep: (table: Table) => void;
}): ReactElement | null {
  const t = useT();
  const order = tablesInOrder(useEvent(), t.language);
  const step = (by: number): void => onStep(order[(order.indexOf(table) + by + order.length) % order.length]);
  if (order.length < 2) return null;
  return (
    <Row gap="xs">
      <IconButton filled icon="chevron-back" label={t('roomPlan.previousTable')} onPress={() => step(-1)} />
      <IconButton filled icon="chevron-forward" label={t('roomPlan.nextTable')} onPress={() => step(1)} />
    </Row>
  );
}

/** The legend of just this table's dots. */
function TableKey({ table, colouring }: { table: Table; colouring: Colouring }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.key}>
      {categoriesAmong(colouring, seatedAt(useEvent(), table.id)).map(({ category, count }) => (
        <Row key={category.key} gap="xs" style={styles.entry}>
          <Swatch look={category.look} size={18} />
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {`${category.label} ${count}`}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface TableSheetProps {
  table: Table;
  state: PlanState;
  colouring: Colouring | null;
  position: ReactElement;
}

/** The body of a table's sheet. */
export function TableSheet({ table, state, colouring, position }: TableSheetProps): ReactElement {
  const { mode, tab, setTab, setFocus } = state;
  const doc = useEvent();
  const t = useT();
  return (
    <>
      <Row gap="none">
        <View style={styles.tabs}>
          <ChipGroup
            hideLabel
            label={t('roomPlan.tabs.label')}
            options={TABS[mode].map((value) => ({ value, label: t(`roomPlan.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        {mode === 'people' && <TableSteps table={table} onStep={({ id }) => setFocus(focusOnTable(id))} />}
      </Row>
      {/* Half-typed text must not pass from one table to the next. */}
      <Fragment key={table.id}>
        {tab === 'guests' && colouring && <TableKey {...{ table, colouring }} />}
        {tab === 'guests' && (
          <TableSeating table={table} onPressGuest={(guest) => setFocus(focusOnGuest(guest))} />
        )}
        {tab === 'guests' && offersCircles(doc) && <ReserveTableButton table={table} />}
        {tab === 'position' && position}
        {tab === 'details' && (
          <>
            <TableNameField table={table} />
            <TableFormFields table={table} />
            {mode === 'room' && <ItemMeasures item={table} />}
          </>
        )}
      </Fragment>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  key: { columnGap: 12, rowGap: 2 },
  entry: { maxWidth: '100%' },
});
