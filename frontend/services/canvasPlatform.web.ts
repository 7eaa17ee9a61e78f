import type * as Phone from './canvasPlatform';

const PIXELS_TO_DOUBLE = { wheel: 400, trackpadPinch: 70 };
const PIXELS_PER_LINE = 32;

export const onKeyPress: typeof Phone.onKeyPress = (handle) => {
  const listener = (event: KeyboardEvent): void => {
    if (event.altKey || (event.target as Element).closest('input, textarea, [role="dialog"]')) return;
    if (handle({ key: event.key, command: event.ctrlKey || event.metaKey, shift: event.shiftKey }))
      event.preventDefault();
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
};

export const capturePointer: typeof Phone.capturePointer = (canvas, zoom) => {
  const element = canvas as unknown as HTMLElement;
  const listener = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
    // Browsers report a pinch on a trackpad as a wheel with Ctrl held.
    const toDouble = event.ctrlKey ? PIXELS_TO_DOUBLE.trackpadPinch : PIXELS_TO_DOUBLE.wheel;
    zoom(2 ** (-pixels / toDouble), { left: event.clientX - left, top: event.clientY - top });
  };
  // A tap can open a sheet under the finger, and the click that browsers send after it would press its buttons.
  const dropClick = (event: TouchEvent): void => void (event.cancelable && event.preventDefault());
  const listening = new AbortController();
  element.addEventListener('wheel', listener, { passive: false, signal: listening.signal });
  element.addEventListener('touchend', dropClick, { signal: listening.signal });
  return () => listening.abort();
};

export const OWN_LAYER: typeof Phone.OWN_LAYER = { willChange: 'transform' };

export const stopScrollWhile: typeof Phone.stopScrollWhile = (view, isHeld) => {
  const element = view as unknown as HTMLElement | null;
  const listening = new AbortController();
  const hold = (event: Event): void => void (isHeld() && event.cancelable && event.preventDefault());
  // A long press would also open the browser's menu, which ends the touch.
  for (const type of ['touchmove', 'contextmenu'])
    element?.addEventListener(type, hold, { passive: false, signal: listening.signal });
  return () => listening.abort();
};

/** SVG text inherits no font from the app. */
export const PLAN_FONT: typeof Phone.PLAN_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const MAY_FORGET_ANIMATED_STYLES = false;
