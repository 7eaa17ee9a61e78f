import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, Row, Sheet, Stack, Stepper, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { Table } from '@/domain/event/schema';
import { fitCamera } from '@/domain/floorPlan/camera';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import { bodyOf, itemBounds } from '@/domain/floorPlan/items';
import { addTables, blankTable, type TableOrder, tablesNeeded } from '@/domain/floorPlan/tableEdits';
import { sizeText } from '@/domain/floorPlan/units';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { space } from '@/theme';

import { Drawing } from './Drawing';
import { TableShapeChips } from './TableShapeChips';
import { usePlanColours } from './usePlanColours';

const PREVIEW = { width: 280, height: 96 };
const QUICK_COUNTS = [5, 10, 20];

function TablePreview({ table }: { table: Table }): ReactElement {
  const t = useT();
  const camera = fitCamera(itemBounds(table), PREVIEW, 2, 0.45);
  const { primitives } = drawPlan(
    { tables: [table], roomElements: [], room: null, guests: [] },
    { camera, frame: PREVIEW, medium: 'screen', colours: usePlanColours(), t },
  );
  return (
    <Stack gap="xs" style={styles.preview}>
      <Drawing {...PREVIEW} primitives={primitives.filter(({ type }) => type === 'path')} />
      <Text variant="meta" tone="quiet">
        {sizeText(bodyOf(table), deviceUnits(), t)}
      </Text>
    </Stack>
  );
}

interface AddTablesSheetProps {
  onClose: () => void;
  /** Where on the floor the tables should stand. */
  near?: () => RoomPoint;
  onAdded?: (count: number) => void;
  /** Opens on "enough for my guests", not on one table. */
  forEveryone?: boolean;
}

export function AddTablesSheet({
  onClose,
  near,
  onAdded,
  forEveryone = true,
}: AddTablesSheetProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const [form, setForm] = useState<Required<Omit<TableOrder, 'count'>>>(() => {
    // The next table is most often like the last, unless that was a head table.
    const last = doc.tables.filter(({ sides }) => sides !== 'one').pop();
    return { shape: last?.shape ?? 'round', seats: last?.seats ?? 8, sides: last?.sides ?? 'both' };
  });
  const [wanted, setWanted] = useState<number | 'enough'>(forEveryone ? 'enough' : 1);
  const needed = tablesNeeded(doc, form.seats);
  const count = wanted === 'enough' ? Math.max(1, needed) : wanted;
  const label = t('roomPlan.addTables.confirm', { count });

  function add(): void {
    if (edit(label, (current) => addTables(current, { ...form, count }, t, near?.())) !== 'changed') return;
    onClose();
    onAdded?.(count);
  }

  return (
    <Sheet
      title={t('roomPlan.addTables.title')}
      onClose={onClose}
      footer={<Button variant="primary" label={label} onPress={add} />}
    >
      <TablePreview table={blankTable(doc.event.id, form)} />
      <TableShapeChips
        {...form}
        onShape={(shape) => setForm({ ...form, shape })}
        onSides={(sides) => setForm({ ...form, sides })}
      />
      <Stepper
        label={t('roomPlan.seats')}
        value={form.seats}
        min={1}
        max={LIMITS.seatsAtTable}
        onChange={(seats) => setForm({ ...form, seats })}
      />
      <Stepper
        label={t('roomPlan.addTables.count')}
        value={count}
        min={1}
        max={LIMITS.tables}
        onChange={setWanted}
      />
      <Row wrap gap="none" style={styles.chips}>
        {needed > 0 && (
          <Chip
            icon="people-outline"
            label={t('roomPlan.addTables.enough', { count: needed })}
            selected={wanted === 'enough'}
            onPress={() => setWanted(wanted === 'enough' ? 1 : 'enough')}
          />
        )}
        {needed === 0 &&
          QUICK_COUNTS.map((quick) => (
            <Chip key={quick} label={t('common.tables', { count: quick })} onPress={() => setWanted(quick)} />
          ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' }, chips: { columnGap: space.sm } });
