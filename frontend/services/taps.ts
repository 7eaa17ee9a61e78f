import type { GestureResponderEvent } from 'react-native';

/** Nobody reads what a tap has revealed, and decides to press it, in less than this. */
const DOUBLE_TAP_MS = 600;
/** Less than the distance between two neighbouring controls. */
const SAME_PLACE = 32;

interface Place {
  pageX: number;
  pageY: number;
}

/** Something that can be pressed, and how many taps there had been when it appeared. */
export interface TapTarget {
  tapsBefore: number;
}

interface Tap extends Place {
  number: number;
  time: number;
  pressed?: TapTarget;
  wasStray?: boolean;
}

let earlier: Tap | undefined;
let latest: Tap | undefined;
let lastPressed: TapTarget | undefined;

const isSamePlace = (a: Place, b: Place): boolean =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < SAME_PLACE;

export const newTapTarget = (): TapTarget => ({ tapsBefore: latest?.number ?? 0 });

/** Notes a finger coming down anywhere. The time is the touch's own, however late a busy thread hears of it. */
export function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  // A stray tap starts no new wait, or someone who kept tapping would never get through.
  if (!latest?.wasStray) earlier = latest;
  const { pageX, pageY } = nativeEvent.changedTouches[0];
  latest = { pageX, pageY, time: timeStamp, number: (latest?.number ?? 0) + 1 };
}

/** Whether this press is the second half of a double tap whose first half put `target` under the finger. */
export function isStrayPress(target: TapTarget, event?: GestureResponderEvent): boolean {
  const press: (Place & { detail?: number }) | undefined = event?.nativeEvent;
  // A press by mouse, key or screen reader has no tap of its own.
  const tap = latest && !latest.pressed && isSamePlace(latest, press ?? latest) ? latest : undefined;
  // A browser counts a mouse's clicks itself, at the speed that its user has set.
  const isStray = tap ? isRevealed(target, tap) : (press?.detail ?? 0) > 1 && target !== lastPressed;
  if (tap) Object.assign(tap, { pressed: target, wasStray: isStray });
  if (!isStray) lastPressed = target;
  return isStray;
}

function isRevealed(target: TapTarget, tap: Tap): boolean {
  if (!earlier || tap.time - earlier.time > DOUBLE_TAP_MS || !isSamePlace(earlier, tap)) return false;
  // After a near miss, the second try counts.
  return earlier.pressed ? earlier.pressed !== target : target.tapsBefore >= earlier.number;
}
