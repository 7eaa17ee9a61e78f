import { startTransition, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { EventDocument, Guest } from '@/domain/event/schema';
import { isInFrame, type ScreenPoint } from '@/domain/floorPlan/camera';
import { hitTest } from '@/domain/floorPlan/hitTest';
import { type Landing, landingOf } from '@/domain/floorPlan/people/landing';
import { hideToast } from '@/stores/toast';

import type { PlanCamera } from '../canvas/useCamera';
import { useLatest } from '../canvas/useLatest';

/** Guests under a finger, taken from a chair or the tray. Points count from the canvas's corner, also below it. */
export interface Carry {
  guests: readonly Guest[] | null;
  /** Null while nobody is carried. The gesture that lifted the guests keeps it up to date on the UI thread. */
  finger: SharedValue<ScreenPoint | null>;
  /** Where the canvas's corner is in the window. */
  origin: SharedValue<ScreenPoint>;
  landingAt: (at: ScreenPoint) => Landing | null;
  /** These two keep their identity, for gestures to hold on to. */
  lift: (guests: readonly Guest[]) => void;
  /** With null, the guests go back. */
  letGo: (at: ScreenPoint | null) => void;
}

export function useCarry(
  doc: EventDocument,
  camera: PlanCamera,
  onLand: (guests: readonly Guest[], landing: Landing) => unknown,
): Carry {
  const [guests, setGuests] = useState<readonly Guest[] | null>(null);
  // A quick drop can come before the render that shows the guests in hand.
  const held = useRef(guests);
  const finger = useSharedValue<ScreenPoint | null>(null);
  const origin = useSharedValue<ScreenPoint>({ left: 0, top: 0 });

  function landingAt(at: ScreenPoint): Landing | null {
    const { frame } = camera.limits;
    const onPlan = isInFrame(at, frame) ? hitTest(doc, camera.live.get(), at) : null;
    return held.current && landingOf(doc, held.current, at.top > frame.height ? 'tray' : onPlan);
  }

  const lift = useLatest((lifted: readonly Guest[]) => {
    // The news of the last move would cover tables that this one may want.
    hideToast();
    held.current = lifted;
    // Weighing every table takes a while, and the finger is already moving.
    startTransition(() => setGuests(lifted));
  });
  const letGo = useLatest((at: ScreenPoint | null) => {
    const landing = at && landingAt(at);
    const dropped = held.current;
    held.current = null;
    finger.set(null);
    setGuests(null);
    camera.rest();
    if (dropped && landing) onLand(dropped, landing);
  });
  return { guests, finger, origin, landingAt, lift, letGo };
}
