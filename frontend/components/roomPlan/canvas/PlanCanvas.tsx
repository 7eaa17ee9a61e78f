import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { seatedAt } from '@/domain/event/lookup';
import type { EventDocument, Table } from '@/domain/event/schema';
import { type Camera, middleOf, type ScreenPoint, toRoom } from '@/domain/floorPlan/camera';
import type { Colouring } from '@/domain/floorPlan/colouring';
import type { CloseUp } from '@/domain/floorPlan/drawing/closeUp';
import type { PeopleMarks } from '@/domain/floorPlan/drawing/drawPeople';
import { drawSelection, drawTrace } from '@/domain/floorPlan/drawing/drawSelection';
import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import { centreOf, distanceToShape, type Shape, type Size } from '@/domain/floorPlan/geometry';
import { type Hit, hitTest } from '@/domain/floorPlan/hitTest';
import { footprintOf, type PlanItem, roomBounds } from '@/domain/floorPlan/items';
import { largestFirst } from '@/domain/floorPlan/stacking';
import type { Stage, Touch } from '@/domain/floorPlan/touch/fingers';
import { type Grab, type Hold, selectionOf, targetOf } from '@/domain/floorPlan/touch/targets';
import { useT } from '@/hooks/useT';
import { useTapGuard } from '@/hooks/useTapGuard';
import { capturePointer } from '@/services/canvasPlatform';

import type { Carry } from '../carry/useCarry';
import type { Subject } from '../focus';
import { usePlanColours } from '../usePlanColours';
import type { Marks } from '../usePlanMarks';
import type { PlanMode } from '../usePlanState';
import { type InHand, ItemInHand } from './HeldItem';
import { InRoom, PlanPicture } from './PlanPicture';
import type { PlanCamera } from './useCamera';
import { isStillClose } from './useCloseUp';
import { useFingers } from './useFingers';
import { useHold } from './useHold';
import { useLatest } from './useLatest';

interface PlanCanvasProps {
  doc: EventDocument;
  mode: PlanMode;
  camera: PlanCamera;
  carry: Carry;
  subject: Subject | null;
  closeUp: CloseUp | null;
  colouring: Colouring;
  marks: Marks;
  people: PeopleMarks;
  onFrame: (frame: Size) => void;
  onTap: (hit: Hit | null) => void;
  onHoldItem: (hit: Hit) => void;
  onDrop: (item: PlanItem, hold: Hold, body: Shape) => void;
  /** A swipe in a close-up has brought another table to the middle. */
  onSwipeTo: (table: Table) => void;
  /** A screen reader's double tap. */
  onActivate: () => void;
}

export function PlanCanvas(props: PlanCanvasProps): ReactElement {
  const { doc, mode, camera, carry, subject, closeUp, colouring, marks, people } = props;
  const { live, drawn, resting, limits } = camera;
  const t = useT();
  const colours = usePlanColours();
  const isStray = useTapGuard();
  const view = useRef<View>(null);
  const [canvas, setCanvas] = useState<Size>({ width: 0, height: 0 });
  const [inHand, setInHand] = useState<InHand | null>(null);
  const touch = useSharedValue<Touch | null>(null);
  const wasHeld = useRef(false);

  const { tables, roomElements, room } = doc;
  const selected = subject?.seatIndex === null ? subject.item : null;
  const items = useMemo(
    (): PlanItem[] => (mode === 'room' ? [...largestFirst(roomElements), ...tables] : []),
    [mode, tables, roomElements],
  );
  const targets = useMemo(() => items.map(targetOf), [items]);
  const index = selected ? items.indexOf(selected) : -1;
  const scale = index < 0 ? undefined : resting?.scale;
  const currentStage = useMemo<Stage>(
    () => ({
      targets,
      selection: scale ? selectionOf(targets, index, scale) : null,
      roomCentre: room && centreOf(roomBounds(room)),
      limits,
    }),
    [targets, index, scale, room, limits],
  );
  const stage = useSharedValue(currentStage);
  useEffect(() => stage.set(currentStage), [stage, currentStage]);

  const hitAt = (at: ScreenPoint): Hit | null => (mode === 'people' ? hitTest(doc, live.get(), at) : null);
  const onDown = useHold(
    () => touch.get()?.mode === 'resting' && touch.get()?.fingers.length === 1 && !carry.guests,
    (at) => {
      const hit = hitAt(at);
      const guest =
        hit?.kind === 'table' && seatedAt(doc, hit.id).find(({ seatIndex }) => seatIndex === hit.seatIndex);
      if (!guest) return;
      carry.finger.set(at);
      carry.lift([guest]);
    },
    (at) => {
      const hit = subject?.guests.length ? null : hitAt(at);
      if (!hit || hit.seatIndex !== undefined) return;
      wasHeld.current = true;
      props.onHoldItem(hit);
    },
  );

  function settle(slideTo: Camera | null): void {
    camera.release();
    if (slideTo) camera.glideTo(slideTo);
    const end = camera.heading();
    if (!closeUp || Math.abs(end.scale / closeUp.scale - 1) > 0.01) return;
    const middle = toRoom(end, middleOf(limits.frame));
    const away = (table: Table): number => Math.max(0, distanceToShape(footprintOf(table), middle));
    const nearest = tables.reduce((best, table) => (away(table) < away(best) ? table : best), closeUp.table);
    if (nearest !== closeUp.table) props.onSwipeTo(nearest);
  }

  const gesture = useFingers(live, stage, touch, carry.finger, {
    onDown: useLatest((at: ScreenPoint) => {
      wasHeld.current = false;
      onDown(at);
    }),
    onTap: useLatest((at: ScreenPoint, from: Camera) => {
      // A guest who was lifted and never moved has only been tapped slowly.
      carry.letGo(null);
      if (!isStray() && !wasHeld.current) props.onTap(hitTest(doc, from, at));
    }),
    onHold: useLatest(({ index: held, hold }: Grab, body: Shape) => {
      if (!inHand) camera.release();
      setInHand({ item: inHand?.item ?? items[held], hold, body });
    }),
    onDrop: useLatest(({ index: held, hold }: Grab, body: Shape) => {
      setInHand(null);
      props.onDrop(inHand?.item ?? items[held], hold, body);
    }),
    onPutBack: useLatest(() => setInHand(null)),
    onLetGo: carry.letGo,
    onCameraRest: useLatest(settle),
  });

  const zoom = useEffectEvent(camera.zoom);
  useEffect(() => capturePointer(view.current, (factor, at) => zoom(factor, at)), []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A covered screen has no size on the web, and a keyboard can leave no height.
    if (width === 0 || height === 0) return;
    setCanvas((last) => ({ width, height: width === last.width ? Math.max(height, last.height) : height }));
    if (width !== limits.frame.width || height !== limits.frame.height) props.onFrame({ width, height });
    view.current?.measure((_x, _y, _width, _height, left, top) => carry.origin.set({ left, top }));
  }

  const isClose = drawn !== null && isStillClose(closeUp, drawn);
  const { selection } = currentStage;
  function drawExtras(picture: Camera): Primitive[] {
    if (inHand) return drawTrace(inHand.item, picture, colours);
    return selected && !isClose ? drawSelection(selected, picture, colours, selection ?? undefined) : [];
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        accessible
        role="img"
        aria-label={t('roomPlan.canvas', { tables: t('common.tables', { count: tables.length }) })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={props.onActivate}
        collapsable={false}
        style={styles.canvas}
        onLayout={onLayout}
      >
        {drawn && resting && (
          <InRoom {...{ live, resting, drawn }}>
            <PlanPicture
              {...{ doc, drawn, canvas, marks, people, colouring, drawExtras }}
              closeUp={isClose ? closeUp : null}
            />
          </InRoom>
        )}
        {drawn && inHand && (
          <ItemInHand
            guests={doc.guests}
            camera={drawn}
            {...{ inHand, selection, colouring, canvas, touch }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
