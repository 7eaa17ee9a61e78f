import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { EventDocument } from '@/domain/event/schema';
import { fitCamera } from '@/domain/floorPlan/camera';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import { hitTest } from '@/domain/floorPlan/hitTest';
import { planBounds } from '@/domain/floorPlan/items';
import { useT } from '@/hooks/useT';
import { radius, space, themedStyles } from '@/theme';

import { Drawing } from './Drawing';
import { usePlanColours } from './usePlanColours';

const CLOSEST_SCALE = 0.4;

interface MiniPlanProps {
  doc: EventDocument;
  height: number;
  /** What a screen reader says in place of the picture. */
  label: string;
  /** These light up and the rest dims. */
  markedTableIds?: Iterable<string>;
  onPressTable?: (tableId: string) => void;
}

/** The whole plan at a glance, as wide as its parent. */
export function MiniPlan({ doc, height, label, markedTableIds, onPressTable }: MiniPlanProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const colours = usePlanColours();
  const [width, setWidth] = useState(0);
  const scene = useMemo(() => {
    if (width === 0) return null;
    const frame = { width, height };
    const camera = fitCamera(planBounds(doc), frame, space.sm, CLOSEST_SCALE);
    const marked = new Set(markedTableIds);
    const litTableIds = marked.size > 0 ? marked : undefined;
    return { camera, ...drawPlan(doc, { camera, frame, medium: 'screen', colours, t, litTableIds }) };
  }, [doc, width, height, markedTableIds, colours, t]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPressTable !== undefined)
    .onStart(({ x, y }) => {
      const hit = scene && hitTest(doc, scene.camera, { left: x, top: y });
      if (hit?.kind === 'table') onPressTable?.(hit.id);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.frame, { height }]}
      >
        {scene && <Drawing width={width} height={height} primitives={scene.primitives} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.ground },
}));
