/**
 * Resolves once the touches and renders that are waiting have had their turn. An idle callback is a
 * lowest-priority task of React Native's own scheduler, so it runs as soon as they are done.
 * `setImmediate` is a microtask there and lets nothing through, and `setTimeout` waits for a frame.
 */
export const nextTurn = (): Promise<void> => new Promise((resolve) => requestIdleCallback(() => resolve()));
