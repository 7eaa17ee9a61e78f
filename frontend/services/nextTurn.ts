/** How long the app's timers may be kept waiting. Letting them run costs half a frame on average. */
const TIMER_PATIENCE_MS = 100;

let timersRanAt = 0;

/**
 * Resolves once the touches and renders that are waiting have had their turn. An idle callback is a
 * lowest-priority task of React Native's own scheduler, so it runs as soon as they are done.
 * But that scheduler keeps the thread while it has tasks, and iOS fires timers only once it lets go.
 * So now and then the turn waits for a timer, of 1 ms since iOS makes one of 0 ms a task as well.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    if (performance.now() - timersRanAt < TIMER_PATIENCE_MS) return void requestIdleCallback(() => resolve());
    setTimeout(() => {
      timersRanAt = performance.now();
      resolve();
    }, 1);
  });
}
