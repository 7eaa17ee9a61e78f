import { type ReactElement, useMemo } from 'react';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Guest } from '@/domain/event/schema';
import type { ScreenPoint } from '@/domain/floorPlan/camera';

import { LIFT_MS } from '../canvas/useHold';
import { useLatest } from '../canvas/useLatest';
import type { Carry } from './useCarry';

function buildGesture(
  { finger, origin, letGo }: Pick<Carry, 'finger' | 'origin' | 'letGo'>,
  onLift: () => void,
): PanGesture {
  const onCanvas = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): ScreenPoint => {
    'worklet';
    return { left: absoluteX - origin.get().left, top: absoluteY - origin.get().top };
  };
  return Gesture.Pan()
    .activateAfterLongPress(LIFT_MS)
    .onStart((event) => {
      'worklet';
      finger.set(onCanvas(event));
      scheduleOnRN(onLift);
    })
    .onUpdate((event) => {
      'worklet';
      finger.set(onCanvas(event));
    })
    .onEnd((_, isFinished) => {
      'worklet';
      scheduleOnRN(letGo, isFinished ? finger.get() : null);
    });
}

interface LiftableProps {
  guests: readonly Guest[];
  carry: Carry;
  /** One view. */
  children: ReactElement;
}

/** Lets a finger that rests on an entry of a list carry its guests to the plan. A swipe still scrolls the list. */
export function Liftable({
  guests,
  carry: { finger, origin, lift, letGo },
  children,
}: LiftableProps): ReactElement {
  const onLift = useLatest(() => lift(guests));
  const gesture = useMemo(
    () => buildGesture({ finger, origin, letGo }, onLift),
    [finger, origin, letGo, onLift],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
