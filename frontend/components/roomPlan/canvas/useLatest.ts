import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the newest `handler`, for a gesture to hold on to. */
export function useLatest<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
