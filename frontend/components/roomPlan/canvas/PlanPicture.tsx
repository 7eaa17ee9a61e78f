import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { EventDocument } from '@/domain/event/schema';
import type { Camera } from '@/domain/floorPlan/camera';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import { namesFromScale, type PlanView } from '@/domain/floorPlan/drawing/view';
import { clamp, type Size } from '@/domain/floorPlan/geometry';
import { useT } from '@/hooks/useT';
import { OWN_LAYER } from '@/services/canvasPlatform';
import { deviceUnits } from '@/services/measurement';

import { Drawing, Figures } from '../Drawing';
import { usePlanColours } from '../usePlanColours';
import { type DrawnCamera, PICTURE_MARGIN } from './useCamera';

export type Marks = Pick<PlanView, 'issueTableIds' | 'misplaced' | 'litTableIds'>;

/** Lays children out as the `drawn` camera sees the room, and moves them by transform to where the live one does. */
export function InRoom(props: {
  live: SharedValue<Camera>;
  drawn: Camera;
  children: ReactNode;
}): ReactElement {
  const { live, drawn, children } = props;
  const followLive = useAnimatedStyle(() => {
    const { left, top, scale } = live.get();
    return { transform: [{ translateX: left }, { translateY: top }, { scale }] };
  });
  // React sets this transform in the same commit as the new picture, so a redraw never jumps.
  const undoDrawn = {
    transform: [{ scale: 1 / drawn.scale }, { translateX: -drawn.left }, { translateY: -drawn.top }],
  };
  return (
    <Animated.View testID="camera" style={[styles.origin, followLive]}>
      <View style={[styles.origin, undoDrawn]}>{children}</View>
    </Animated.View>
  );
}

interface PlanPictureProps extends Marks {
  doc: EventDocument;
  drawn: DrawnCamera;
  /** The canvas at its largest, so that a sheet opening or closing needs no new picture. */
  canvas: Size;
  /** Drawn above the plan, such as the selection. */
  drawExtras: (camera: Camera) => Primitive[];
}

/** The part of the plan in view and a margin round it, as one picture. */
export function PlanPicture(props: PlanPictureProps): ReactElement {
  const { doc, drawn, canvas, drawExtras, issueTableIds, misplaced, litTableIds } = props;
  const t = useT();
  const colours = usePlanColours();
  const [units] = useState(deviceUnits);
  const width = canvas.width + 2 * PICTURE_MARGIN;
  const height = canvas.height + 2 * PICTURE_MARGIN;
  const { scale, isZooming } = drawn;
  const left = -drawn.left - PICTURE_MARGIN;
  const top = -drawn.top - PICTURE_MARGIN;
  const { primitives } = useMemo(
    () =>
      drawPlan(doc, {
        camera: { scale, left: 0, top: 0 },
        corner: { left, top },
        frame: { width, height },
        medium: 'screen',
        colours,
        t,
        units,
        names:
          scale >= namesFromScale(doc.tables.length) && !isZooming
            ? { size: clamp(scale * 13, 12, 17) }
            : undefined,
        issueTableIds,
        misplaced,
        litTableIds,
      }),
    [
      doc,
      scale,
      isZooming,
      left,
      top,
      width,
      height,
      colours,
      t,
      units,
      issueTableIds,
      misplaced,
      litTableIds,
    ],
  );
  return (
    <View style={styles.picture}>
      <Drawing {...{ width, height, primitives }} corner={{ left, top }}>
        <Figures primitives={drawExtras({ scale, left: 0, top: 0 })} />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  // With no size, a view's transforms turn about its corner.
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
  picture: { position: 'absolute', left: -PICTURE_MARGIN, top: -PICTURE_MARGIN, ...OWN_LAYER },
});
