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
