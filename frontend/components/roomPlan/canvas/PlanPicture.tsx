import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { EventDocument } from '@/domain/event/schema';
import type { Camera } from '@/domain/floorPlan/camera';
import type { Colouring } from '@/domain/floorPlan/colouring';
import type { CloseUp } from '@/domain/floorPlan/drawing/closeUp';
import { drawPeople, type PeopleMarks } from '@/domain/floorPlan/drawing/drawPeople';
import { drawPlan } from '@/domain/floorPlan/drawing/drawPlan';
import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import { namesFromScale, type PlanView } from '@/domain/floorPlan/drawing/view';
import type { Size } from '@/domain/floorPlan/geometry';
import { useT } from '@/hooks/useT';
import { MAY_FORGET_ANIMATED_STYLES, OWN_LAYER } from '@/services/canvasPlatform';
import { deviceUnits } from '@/services/measurement';

import { Drawing, Figures } from '../Drawing';
import { usePlanColours } from '../usePlanColours';
import type { Marks } from '../usePlanMarks';
import { type DrawnCamera, PICTURE_MARGIN } from './useCamera';

interface InRoomProps {
  live: SharedValue<Camera>;
  resting: Camera;
  drawn: Camera;
  children: ReactNode;
}

function Following({ live, resting, drawn, children }: InRoomProps): ReactElement {
  const followLive = useAnimatedStyle(() => {
    // A phone gives the shared value its first camera a moment after this first render.
    const { left, top, scale } = live.get().scale > 0 ? live.get() : resting;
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

/** Lays children out as the `drawn` camera sees the room, and moves them by transform to where the live one does. */
export function InRoom(props: InRoomProps): ReactElement {
  // A view that is mounted anew has its first transform as a prop of React's, which nothing can forget.
  const key = MAY_FORGET_ANIMATED_STYLES ? Object.values(props.resting).join() : undefined;
  return <Following key={key} {...props} />;
}

interface PlanPictureProps {
  doc: EventDocument;
  drawn: DrawnCamera;
  /** The canvas at its largest, so that a sheet opening or closing needs no new picture. */
  canvas: Size;
  marks: Marks;
  people: PeopleMarks;
  colouring: Colouring;
  closeUp: CloseUp | null;
  /** Drawn above the plan, such as the selection. */
  drawExtras: (camera: Camera) => Primitive[];
}

/** The part of the plan in view and a margin round it, as one picture. */
export function PlanPicture(props: PlanPictureProps): ReactElement {
  const { doc, drawn, canvas, marks, people, colouring, closeUp, drawExtras } = props;
  const t = useT();
  const colours = usePlanColours();
  const [units] = useState(deviceUnits);
  const width = canvas.width + 2 * PICTURE_MARGIN;
  const height = canvas.height + 2 * PICTURE_MARGIN;
  const { scale, isZooming = false } = drawn;
  const left = -drawn.left - PICTURE_MARGIN;
  const top = -drawn.top - PICTURE_MARGIN;

  const { matches } = people;
  // Guests in hand need the other tables in plain sight.
  const aloneId = people.suitability ? undefined : closeUp?.table.id;
  const litTableIds = useMemo(() => {
    if (aloneId) return new Set([aloneId]);
    return matches && new Set(matches.flatMap((guest) => guest.tableId ?? []));
  }, [aloneId, matches]);
  const names = scale >= namesFromScale(doc.tables.length) && !isZooming;
  const view = useMemo(
    (): PlanView => ({
      camera: { scale, left: 0, top: 0 },
      corner: { left, top },
      frame: { width, height },
      medium: 'screen',
      closeUp: closeUp ?? undefined,
      ...{ colours, t, units, names, colouring, litTableIds },
      ...marks,
    }),
    [scale, left, top, width, height, closeUp, colours, t, units, names, colouring, litTableIds, marks],
  );
  const { primitives } = useMemo(() => drawPlan(doc, view), [doc, view]);
  const marked = useMemo(() => drawPeople(doc, people, view), [doc, people, view]);
  return (
    <View style={styles.picture}>
      <Drawing {...{ width, height, primitives }} corner={view.corner}>
        <Figures primitives={marked} />
        <Figures primitives={drawExtras(view.camera)} />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  // With no size, a view's transforms turn about its corner.
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
  picture: { position: 'absolute', left: -PICTURE_MARGIN, top: -PICTURE_MARGIN, ...OWN_LAYER },
});
