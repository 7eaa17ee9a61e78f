import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { EventDocument, Table } from '@/domain/event/schema';
import { fitCamera } from '@/domain/floorPlan/camera';
import type { Colouring } from '@/domain/floorPlan/colouring';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import { drawSelection } from '@/domain/floorPlan/drawing/drawSelection';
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
  colouring?: Colouring;
  outlined?: Table;
  onPressTable?: (tableId: string) => void;
}

/** The whole plan at a glance, as wide as its parent. */
export function MiniPlan(props: MiniPlanProps): ReactElement {
  const { doc, height, label, markedTableIds, colouring, outlined, onPressTable } = props;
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
    return {
      camera,
      ...drawPlan(doc, { camera, frame, medium: 'screen', colours, t, litTableIds, colouring }),
    };
  }, [doc, width, height, markedTableIds, colouring, colours, t]);
  const outline = scene && outlined ? drawSelection(outlined, scene.camera, colours) : [];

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
        {scene && <Drawing width={width} height={height} primitives={[...scene.primitives, ...outline]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.ground },
}));
