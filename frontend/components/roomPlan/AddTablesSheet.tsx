import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AddReservedTableSheet } from '@/components/circles';
import { NumberField } from '@/components/room/NumberField';
import { Button, Chip, Row, Sheet, Stack, Text } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { OwnTableKind } from '@/domain/circles/ownTables';
import type { Table, TableShape } from '@/domain/event/schema';
import { fitCamera } from '@/domain/floorPlan/camera';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import { bodyOf, itemBounds } from '@/domain/floorPlan/items';
import {
  addTables,
  blankTable,
  sidesFor,
  suggestedSeats,
  type TableOrder,
  tablesNeeded,
} from '@/domain/floorPlan/tableEdits';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import { sizeText } from '@/domain/floorPlan/units';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { space } from '@/theme';

import { Drawing } from './Drawing';
import { TableShapeChips } from './TableShapeChips';
import { usePlanColours } from './usePlanColours';

const PREVIEW = { width: 280, height: 112 };
const QUICK_COUNTS = [5, 10, 20];

/** One such table often seats the whole party. */
const isLarge = (table: Pick<Table, 'shape'>): boolean => shapeUnit(table).mostSeats > LIMITS.seatsAtTable;

const isReserved = ({ reservedFor }: Table): boolean => reservedFor !== null;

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
    // The next table is most often like the last, unless that was one of a kind.
    const last = doc.tables
      .filter((table) => table.sides !== 'one' && !isLarge(table) && !isReserved(table))
      .pop();
    return { shape: last?.shape ?? 'round', seats: last?.seats ?? 8, sides: last?.sides ?? 'both' };
  });
  const hasOnlyReserved = doc.tables.length > 0 && doc.tables.every(isReserved);
  const [wanted, setWanted] = useState<number | 'enough'>(forEveryone || hasOnlyReserved ? 'enough' : 1);
  const [ownKind, setOwnKind] = useState<OwnTableKind | null>(null);
  const needed = tablesNeeded(doc, form.seats);
  const count = wanted === 'enough' ? Math.max(1, needed) : wanted;
  const label = t('roomPlan.addTables.confirm', { count });

  function chooseShape(shape: TableShape): void {
    const isAlike = isLarge({ shape }) === isLarge(form);
    const seats = isLarge({ shape }) ? suggestedSeats(doc, shape) : shapeUnit({ shape }).usualSeats;
    setForm({ shape, sides: sidesFor(shape, form.sides), seats: isAlike ? form.seats : seats });
    if (!isAlike && isLarge({ shape })) setWanted(1);
  }

  function add(): void {
    if (edit(label, (current) => addTables(current, { ...form, count }, t, near?.())) !== 'changed') return;
    onClose();
    onAdded?.(count);
  }

  if (ownKind) return <AddReservedTableSheet kind={ownKind} onClose={onClose} onAdded={() => onAdded?.(1)} />;

  return (
    <Sheet
      title={t('roomPlan.addTables.title')}
      onClose={onClose}
      footer={<Button variant="primary" label={label} onPress={add} />}
    >
      <TablePreview table={blankTable(doc.event.id, form)} />
      <TableShapeChips {...form} onShape={chooseShape} onSides={(sides) => setForm({ ...form, sides })} />
      <NumberField
        isLive
        label={t('roomPlan.seats')}
        value={form.seats}
        min={1}
        max={shapeUnit(form).mostSeats}
        onChange={(seats) => setForm({ ...form, seats })}
      />
      <NumberField
        isLive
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
          !isLarge(form) &&
          QUICK_COUNTS.map((quick) => (
            <Chip key={quick} label={t('common.tables', { count: quick })} onPress={() => setWanted(quick)} />
          ))}
        <Chip icon="star-outline" label={t('circles.given.headTable')} onPress={() => setOwnKind('head')} />
        <Chip
          icon="balloon-outline"
          label={t('circles.given.childrensTable')}
          onPress={() => setOwnKind('children')}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' }, chips: { columnGap: space.sm } });
