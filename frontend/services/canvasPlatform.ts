import type { View } from 'react-native';

import type { ScreenPoint } from '@/domain/floorPlan/camera';

export interface KeyPress {
  /** As the DOM names it: "ArrowLeft", "Delete", "z". */
  key: string;
  /** Ctrl, or Cmd on a Mac. */
  command: boolean;
  shift: boolean;
}

// React Native reports neither a hardware keyboard nor a wheel, so only the web listens.

/** `handle` returns true for a key that it used. Keys typed into a field or a dialog never reach it. */
export function onKeyPress(_handle: (press: KeyPress) => boolean): () => void {
  return () => {};
}

/** Gives the canvas its pointer input: the wheel zooms, and a tap goes no further. */
export function capturePointer(
  _canvas: View | null,
  _zoom: (factor: number, at: ScreenPoint) => void,
): () => void {
  return () => {};
}

/** A style for a picture that moves by transform. On a phone each picture is a bitmap already. */
export const OWN_LAYER: object = {};

/** While `isHeld` says so, a finger that came down in this view scrolls nothing. A phone's gestures see to that themselves. */
export function stopScrollWhile(_view: View | null, _isHeld: () => boolean): () => void {
  return () => {};
}

/** With no family an SVG text has the system's font. With any, Android looks for two font files at each draw. */
export const PLAN_FONT: string | undefined = undefined;

/** Reanimated 4.5.1, which Expo Go has, can drop an animated style's last value before React has been given it. */
export const MAY_FORGET_ANIMATED_STYLES: boolean = true;
