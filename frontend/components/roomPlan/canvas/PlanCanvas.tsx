import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Pill } from '@/components/ui';
import type { EventDocument } from '@/domain/event/schema';
import type { Camera, ScreenPoint } from '@/domain/floorPlan/camera';
import { drawChairMark, drawSelection, drawTrace } from '@/domain/floorPlan/drawing/drawSelection';
import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import { centreOf, type Shape, type Size } from '@/domain/floorPlan/geometry';
import { type Hit, hitTest } from '@/domain/floorPlan/hitTest';
import { isTable, itemsOf, type PlanItem, roomBounds } from '@/domain/floorPlan/items';
import type { Stage } from '@/domain/floorPlan/touch/fingers';
import { type Grab, type Hold, targetOf } from '@/domain/floorPlan/touch/targets';
import { sizeText } from '@/domain/floorPlan/units';
import { useT } from '@/hooks/useT';
import { capturePointer } from '@/services/canvasPlatform';
import { deviceUnits } from '@/services/measurement';
import { space } from '@/theme';

import type { Subject } from '../focus';
import { usePlanColours } from '../usePlanColours';
import { Guides, HeldItem } from './HeldItem';
import { InRoom, type Marks, PlanPicture } from './PlanPicture';
import type { PlanCamera } from './useCamera';
import { useFingers } from './useFingers';
import { useLatest } from './useLatest';

interface PlanCanvasProps extends Marks {
  doc: EventDocument;
  camera: PlanCamera;
  subject: Subject | null;
  onFrame: (frame: Size) => void;
  onTap: (hit: Hit | null) => void;
  onDrop: (item: PlanItem, hold: Hold, body: Shape) => void;
  /** A screen reader's double tap. */
  onActivate: () => void;
}

interface InHand {
  item: PlanItem;
  hold: Hold;
  body: Shape;
}

const inShapeOf = (item: PlanItem, { x, y, rotation, width, height }: Shape): PlanItem =>
  isTable(item) ? { ...item, x, y, rotation } : { ...item, x, y, rotation, width, height };

export function PlanCanvas(props: PlanCanvasProps): ReactElement {
  const { doc, camera, subject, onFrame, onTap, onDrop, onActivate, ...marks } = props;
  const { live, drawn, limits } = camera;
  const t = useT();
  const colours = usePlanColours();
  const view = useRef<View>(null);
  const [canvas, setCanvas] = useState<Size>({ width: 0, height: 0 });
  const [inHand, setInHand] = useState<InHand | null>(null);

  const selected = subject?.seatIndex === null ? subject.item : null;
  // While guests are in hand, a touch on a table is meant for them and moves nothing.
  const isSeating = Boolean(subject?.guests.length);
  const items = useMemo(() => (isSeating ? [] : itemsOf(doc)), [doc, isSeating]);
  const currentStage = useMemo<Stage>(
    () => ({
      targets: items.map(targetOf),
      selected: selected ? items.indexOf(selected) : -1,
      roomCentre: doc.room && centreOf(roomBounds(doc.room)),
      limits,
    }),
    [items, selected, doc.room, limits],
  );
  const stage = useSharedValue(currentStage);
  useEffect(() => stage.set(currentStage), [stage, currentStage]);

  const { gesture, touch } = useFingers(live, stage, {
    onTap: useLatest((at: ScreenPoint, from: Camera) => {
      camera.rest();
      onTap(hitTest(doc, from, at));
    }),
    onHold: useLatest(({ index, hold }: Grab, body: Shape) => {
      if (!inHand) camera.release();
      setInHand({ item: inHand?.item ?? items[index], hold, body });
    }),
    onDrop: useLatest(({ index, hold }: Grab, body: Shape) => {
      setInHand(null);
      onDrop(inHand?.item ?? items[index], hold, body);
    }),
    onPutBack: useLatest(() => setInHand(null)),
    onCameraRest: useLatest((slideTo: Camera | null) => {
      camera.release();
      if (slideTo) camera.glideTo(slideTo);
    }),
  });

  const zoom = useEffectEvent(camera.zoom);
  useEffect(() => capturePointer(view.current, (factor, at) => zoom(factor, at)), []);

  function drawExtras(picture: Camera): Primitive[] {
    if (inHand) return drawTrace(inHand.item, picture, colours);
    if (!subject?.item) return [];
    return subject.seatIndex === null
      ? drawSelection(subject.item, picture, colours, true)
      : drawChairMark(subject.item, subject.seatIndex, doc.guests, picture, colours);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        accessible
        role="img"
        aria-label={t('roomPlan.canvas', { tables: t('common.tables', { count: doc.tables.length }) })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onActivate}
        collapsable={false}
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) => {
          const { width, height } = layout;
          // A covered screen has no size on the web.
          if (width === 0) return;
          setCanvas((last) => ({
            width,
            height: width === last.width ? Math.max(height, last.height) : height,
          }));
          if (width !== limits.frame.width || height !== limits.frame.height) onFrame({ width, height });
        }}
      >
        {drawn && (
          <InRoom live={live} drawn={drawn}>
            <PlanPicture {...{ doc, drawn, canvas, drawExtras }} {...marks} />
          </InRoom>
        )}
        {drawn && inHand && (
          <>
            <Guides camera={drawn} touch={touch} />
            <HeldItem
              item={inShapeOf(inHand.item, inHand.body)}
              guests={doc.guests}
              withHandles={inHand.hold !== 'move'}
              camera={drawn}
              {...{ canvas, touch }}
            />
            {inHand.hold !== 'move' && (
              <View style={styles.readout}>
                <Pill
                  label={
                    inHand.hold === 'turn'
                      ? `${inHand.body.rotation}°`
                      : sizeText(inHand.body, deviceUnits(), t)
                  }
                />
              </View>
            )}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  readout: { position: 'absolute', bottom: space.sm, alignSelf: 'center', pointerEvents: 'none' },
});
