/**
 * Resolves once the browser has had its turn to paint and handle input. A message is a task with no
 * delay, where nested timers wait 4 ms each, and Safari has no idle callbacks.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
