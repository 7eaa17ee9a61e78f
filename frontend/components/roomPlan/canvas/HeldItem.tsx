import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Pill } from '@/components/ui';
import type { Guest } from '@/domain/event/schema';
import { type Camera, toScreen } from '@/domain/floorPlan/camera';
import type { Colouring } from '@/domain/floorPlan/colouring';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import { drawSelection } from '@/domain/floorPlan/drawing/drawSelection';
import { grow, type Shape, type Size } from '@/domain/floorPlan/geometry';
import { isTable, itemBounds, type PlanItem } from '@/domain/floorPlan/items';
import type { Touch } from '@/domain/floorPlan/touch/fingers';
import type { Hold, Selection } from '@/domain/floorPlan/touch/targets';
import { sizeText } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { OWN_LAYER } from '@/services/canvasPlatform';
import { deviceUnits } from '@/services/measurement';
import { space, themedStyles } from '@/theme';

import { Drawing } from '../Drawing';
import { usePlanColours } from '../usePlanColours';

/** Points round an item for its outline and handles. */
const SURROUND = 56;

interface HeldItemProps {
  /** As it was when last drawn. From there it follows the finger by transform. */
  item: PlanItem;
  guests: Guest[];
  colouring: Colouring;
  /** While a handle is what is held. */
  handles?: Selection;
  camera: Camera;
  canvas: Size;
  touch: SharedValue<Touch | null>;
}

/** The item under a finger, on a small picture of its own so that the plan need not be drawn again. */
function HeldItem({ item, guests, colouring, handles, camera, canvas, touch }: HeldItemProps): ReactElement {
  const t = useT();
  const colours = usePlanColours();
  const { scale } = camera;
  const bounds = grow(itemBounds(item), SURROUND / scale);
  const from = toScreen(camera, { x: bounds.minX, y: bounds.minY });
  const to = toScreen(camera, { x: bounds.maxX, y: bounds.maxY });
  // Up close, a large item would need a bitmap many screens wide.
  const left = Math.max(from.left, -canvas.width / 2);
  const top = Math.max(from.top, -canvas.height / 4);
  const frame = {
    width: Math.max(1, Math.min(to.left, canvas.width * 1.5) - left),
    height: Math.max(1, Math.min(to.top, canvas.height * 1.25) - top),
  };
  const own = { scale, left: camera.left - left, top: camera.top - top };
  const { primitives } = drawPlan(
    { tables: isTable(item) ? [item] : [], roomElements: isTable(item) ? [] : [item], room: null, guests },
    { camera: own, frame, medium: 'screen', colours, t, colouring },
  );

  const { x, y } = item;
  const follow = useAnimatedStyle(() => {
    const body = touch.get()?.held?.body ?? { x, y };
    return { transform: [{ translateX: (body.x - x) * scale }, { translateY: (body.y - y) * scale }] };
  });
  return (
    <Animated.View style={[styles.held, { left, top }, follow]}>
      <Drawing {...frame} primitives={[...primitives, ...drawSelection(item, own, colours, handles)]} />
    </Animated.View>
  );
}

/** The centre lines that a dragged item has snapped to. */
function Guides({ camera, touch }: Pick<HeldItemProps, 'camera' | 'touch'>): ReactElement {
  const lines = useLineStyles();
  const upright = useAnimatedStyle(() => {
    const x = touch.get()?.held?.guideX ?? null;
    return {
      opacity: x === null ? 0 : 1,
      transform: [{ translateX: toScreen(camera, { x: x ?? 0, y: 0 }).left }],
    };
  });
  const level = useAnimatedStyle(() => {
    const y = touch.get()?.held?.guideY ?? null;
    return {
      opacity: y === null ? 0 : 1,
      transform: [{ translateY: toScreen(camera, { x: 0, y: y ?? 0 }).top }],
    };
  });
  return (
    <View style={styles.guides}>
      <Animated.View testID="upright-guide" style={[lines.upright, upright]} />
      <Animated.View testID="level-guide" style={[lines.level, level]} />
    </View>
  );
}

export interface InHand {
  item: PlanItem;
  hold: Hold;
  body: Shape;
}

const inShapeOf = (item: PlanItem, { x, y, rotation, width, height }: Shape): PlanItem =>
  isTable(item) ? { ...item, x, y, rotation } : { ...item, x, y, rotation, width, height };

type ItemInHandProps = Omit<HeldItemProps, 'item' | 'handles'> & {
  inHand: InHand;
  selection: Selection | null;
};

/** An item while a finger moves, turns or resizes it, with its guides and its angle or size. */
export function ItemInHand({
  inHand: { item, hold, body },
  selection,
  ...held
}: ItemInHandProps): ReactElement {
  const t = useT();
  return (
    <>
      <Guides camera={held.camera} touch={held.touch} />
      <HeldItem
        {...held}
        item={inShapeOf(item, body)}
        handles={hold !== 'move' && selection ? selection : undefined}
      />
      {hold !== 'move' && (
        <View style={styles.readout}>
          <Pill label={hold === 'turn' ? `${body.rotation}°` : sizeText(body, deviceUnits(), t)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', bottom: space.sm, alignSelf: 'center', pointerEvents: 'none' },
  held: { position: 'absolute', pointerEvents: 'none', ...OWN_LAYER },
  guides: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

const useLineStyles = themedStyles((colors) => ({
  upright: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: colors.action,
    ...OWN_LAYER,
  },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -0.5,
    height: 1,
    backgroundColor: colors.action,
    ...OWN_LAYER,
  },
}));
