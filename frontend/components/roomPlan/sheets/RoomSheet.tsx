import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Field, Row, Sheet } from '@/components/ui';
import type { Room } from '@/domain/event/schema';
import { readRoomSide, ROOM_SIDES, setRoom, suggestedRoom } from '@/domain/floorPlan/room';
import { numberToType, UNIT_LENGTHS } from '@/domain/floorPlan/units';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { deviceUnits } from '@/services/measurement';
import { confirmDiscard } from '@/stores/dialog';

const SIDES = ['width', 'depth'] as const;

export function RoomSheet({ onSaved, onClose }: { onSaved: () => void; onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const units = deviceUnits();
  const [typed, setTyped] = useState<Partial<Record<keyof Room, string>>>({});
  const [isChecked, setChecked] = useState(false);
  const shown = doc.room ?? suggestedRoom(doc, units);
  const lengthOf = (side: keyof Room): number | null =>
    typed[side] === undefined ? Math.round(shown[side]) : readRoomSide(typed[side], units);

  function save(room: Room | null): void {
    if (edit(t('roomPlan.room.title'), (current) => setRoom(current, room)) === 'refused') return;
    onClose();
    onSaved();
  }

  function submit(): void {
    const [width, depth] = SIDES.map(lengthOf);
    setChecked(true);
    if (width !== null && depth !== null) save({ width, depth });
  }

  return (
    <Sheet
      title={t('roomPlan.room.title')}
      onClose={async () => (Object.keys(typed).length === 0 || (await confirmDiscard())) && onClose()}
      footer={<Button variant="primary" label={t('common.save')} onPress={submit} />}
    >
      <Row gap="md" style={styles.fields}>
        {SIDES.map((side) => (
          <Field
            key={side}
            grow
            label={t(`roomPlan.room.field.${units}`, { side: t(`roomPlan.size.${side}`) })}
            value={typed[side] ?? numberToType(shown[side] / UNIT_LENGTHS[units].room, t)}
            error={
              isChecked && lengthOf(side) === null ? t('roomPlan.room.invalid', ROOM_SIDES[units]) : undefined
            }
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={(text) => setTyped({ ...typed, [side]: text })}
            onSubmitEditing={submit}
          />
        ))}
      </Row>
      {doc.room && (
        <Button variant="link" compact label={t('roomPlan.room.remove')} onPress={() => save(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
