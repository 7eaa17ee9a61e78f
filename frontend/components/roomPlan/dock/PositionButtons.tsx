import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row } from '@/components/ui';
import { placeItem, setPinned } from '@/domain/floorPlan/itemEdits';
import { type PlanItem, refTo } from '@/domain/floorPlan/items';
import { TURN_STEP } from '@/domain/floorPlan/touch/reshape';
import { useT } from '@/hooks/useT';

import type { PlanCamera } from '../canvas/useCamera';
import { editItem, nudge } from '../itemActions';

const NUDGES = [
  { way: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { way: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { way: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { way: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

/** What dragging and the turn handle do, as buttons, and the pin that stops both. */
export function PositionButtons({ item, camera }: { item: PlanItem; camera: PlanCamera }): ReactElement {
  const t = useT();
  const { pinned } = item;
  const turn = (by: number): boolean =>
    editItem(item, 'turn', (doc) => placeItem(doc, refTo(item), { rotation: item.rotation + by }));
  return (
    <Row gap="none" style={styles.row}>
      {NUDGES.map(({ way, icon, ...steps }) => (
        <IconButton
          key={way}
          filled
          icon={icon}
          label={t(`roomPlan.nudge.${way}`)}
          disabled={pinned}
          onPress={() => nudge(item, steps, camera.heading().scale)}
        />
      ))}
      {/* The icon set has only the clockwise arrow. */}
      <View style={styles.mirrored}>
        <IconButton
          filled
          icon="refresh"
          label={t('roomPlan.turn.left')}
          disabled={pinned}
          onPress={() => turn(-TURN_STEP)}
        />
      </View>
      <IconButton
        filled
        icon="refresh"
        label={t('roomPlan.turn.right')}
        disabled={pinned}
        onPress={() => turn(TURN_STEP)}
      />
      <IconButton
        filled
        icon={pinned ? 'pin' : 'pin-outline'}
        tone={pinned ? 'action' : 'text'}
        label={t(pinned ? 'roomPlan.unpin' : 'roomPlan.pin')}
        onPress={() => editItem(item, 'change', (doc) => setPinned(doc, refTo(item), !pinned))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 points are wider than a sheet's body on the narrowest phone.
  row: { justifyContent: 'space-between', maxWidth: 400, marginHorizontal: -10 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
