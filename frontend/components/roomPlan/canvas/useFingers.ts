import { useMemo } from 'react';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, ScreenPoint } from '@/domain/floorPlan/camera';
import type { Shape } from '@/domain/floorPlan/geometry';
import {
  apart,
  type Finger,
  fingersDown,
  fingersMoved,
  fingersUp,
  slideAfter,
  type Stage,
  TAP_SLOP,
  type Touch,
} from '@/domain/floorPlan/touch/fingers';
import type { Grab } from '@/domain/floorPlan/touch/targets';

/** Called on the JavaScript thread. Each must keep its identity, or the gesture is rebuilt. */
export interface FingerHandlers {
  /** A first finger has come down. */
  onDown: (at: ScreenPoint) => void;
  onTap: (at: ScreenPoint, camera: Camera) => void;
  /** An item is picked up, or its turn or size changes. A move alone needs no new picture. */
  onHold: (grab: Grab, body: Shape) => void;
  onDrop: (grab: Grab, body: Shape) => void;
  onPutBack: () => void;
  /** The finger that carried guests is up, or with null a second one has put them back. */
  onLetGo: (at: ScreenPoint | null) => void;
  /** The fingers have left the camera, and may have thrown it. */
  onCameraRest: (slideTo: Camera | null) => void;
}

function fingersOf(touches: TouchData[]): Finger[] {
  'worklet';
  return touches.map(({ id, x, y }) => ({ id, left: x, top: y }));
}

function looksDifferent(was: Shape | undefined, now: Shape): boolean {
  'worklet';
  return was?.rotation !== now.rotation || was.width !== now.width || was.height !== now.height;
}

/**
 * Reads raw touches, since the recognisers' own translation and scale start late and differ by platform.
 * The callbacks run on a phone's UI thread: they may call only worklets, and the rest through scheduleOnRN.
 */
function buildGesture(
  camera: SharedValue<Camera>,
  stage: SharedValue<Stage>,
  touch: SharedValue<Touch | null>,
  carrier: SharedValue<ScreenPoint | null>,
  { onDown, onTap, onHold, onDrop, onPutBack, onLetGo, onCameraRest }: FingerHandlers,
): PanGesture {
  const putGuestsBack = (): void => {
    'worklet';
    if (carrier.get()) scheduleOnRN(onLetGo, null);
    carrier.set(null);
  };
  return Gesture.Pan()
    .withTestId('plan')
    .onTouchesDown(({ changedTouches, numberOfTouches }) => {
      'worklet';
      const before = numberOfTouches > changedTouches.length ? touch.get() : null;
      if (touch.get()?.mode === 'item') scheduleOnRN(onPutBack);
      // Setting a value stops its glide.
      camera.set(camera.get());
      putGuestsBack();
      const now = fingersDown(before, fingersOf(changedTouches), stage.get(), camera.get());
      touch.set(now);
      if (now.mode === 'resting') scheduleOnRN(onDown, now.start);
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      const before = touch.get();
      if (!before?.fingers.length) return;
      if (carrier.get() && before.mode !== 'camera') {
        const [finger] = fingersOf(changedTouches);
        carrier.set(finger);
        if (apart(before.start, finger) > TAP_SLOP) touch.set({ ...before, mode: 'guests' });
        return;
      }
      const next = fingersMoved(before, fingersOf(changedTouches), stage.get(), camera.get(), Date.now());
      const { mode, grab, held } = next.touch;
      touch.set(next.touch);
      if (mode === 'camera') camera.set(next.camera);
      if (grab && held && looksDifferent(before.held?.body, held.body)) scheduleOnRN(onHold, grab, held.body);
    })
    .onTouchesUp(({ changedTouches }) => {
      'worklet';
      const before = touch.get();
      if (!before?.fingers.length) return;
      const lifted = fingersOf(changedTouches);
      // A browser does not report the step that takes a finger off the canvas, so where it lifts has the last word.
      const last =
        before.mode === 'item'
          ? fingersMoved(before, lifted, stage.get(), camera.get(), Date.now()).touch
          : before;
      const rest = fingersUp(last, lifted);
      // A dropped item stays where it was left until the plan is drawn with it there.
      touch.set(rest ?? { ...last, mode: 'resting', fingers: [] });
      if (rest) return;
      if (last.mode === 'guests') return scheduleOnRN(onLetGo, lifted[0]);
      // Guests can be lifted on the other thread just as a pan begins.
      if (last.mode === 'camera') putGuestsBack();
      if (last.grab && last.held) scheduleOnRN(onDrop, last.grab, last.held.body);
      else if (last.mode === 'resting') scheduleOnRN(onTap, last.start, camera.get());
      else scheduleOnRN(onCameraRest, slideAfter(last, stage.get(), camera.get(), Date.now()));
    })
    .onTouchesCancelled(() => {
      'worklet';
      if (!touch.get()?.fingers.length) return;
      touch.set(null);
      putGuestsBack();
      scheduleOnRN(onPutBack);
      scheduleOnRN(onCameraRest, null);
    });
}

/** `carrier` holds the finger's place from when guests are lifted, and from then on the finger moves only them. */
export function useFingers(
  camera: SharedValue<Camera>,
  stage: SharedValue<Stage>,
  touch: SharedValue<Touch | null>,
  carrier: SharedValue<ScreenPoint | null>,
  { onDown, onTap, onHold, onDrop, onPutBack, onLetGo, onCameraRest }: FingerHandlers,
): PanGesture {
  return useMemo(
    () =>
      buildGesture(camera, stage, touch, carrier, {
        onDown,
        onTap,
        onHold,
        onDrop,
        onPutBack,
        onLetGo,
        onCameraRest,
      }),
    [camera, stage, touch, carrier, onDown, onTap, onHold, onDrop, onPutBack, onLetGo, onCameraRest],
  );
}
