// For the web only. The router obeys the browser's Back at once, past every guard, and Back cannot be refused.
// So each history entry gets its depth, by which an unwanted move is undone before the router hears of it.

const listeners = { sheet: [] as (() => void)[], screen: [] as (() => void)[] };

/** Calls `listener` in place of the browser's Back and Forward. The newest sheet goes first, and screens last. */
export function onBrowserBack(listener: () => void, owner: keyof typeof listeners): () => void {
  listeners[owner].push(listener);
  return () => listeners[owner].splice(listeners[owner].indexOf(listener), 1);
}

const topListener = (): (() => void) | undefined => listeners.sheet.at(-1) ?? listeners.screen.at(-1);

const depthOf = (state: { depth?: number } | null): number => state?.depth ?? 0;
let depth = depthOf(history.state);
/** Where the router itself is taking the browser. */
let routersAim: number | null = null;
let isUndoing = false;

const { go, pushState, replaceState } = History.prototype;
history.pushState = (state, ...rest) => pushState.call(history, { ...state, depth: ++depth }, ...rest);
history.replaceState = (state, ...rest) => replaceState.call(history, { ...state, depth }, ...rest);
history.go = (steps = 0) => {
  routersAim = depth + steps;
  go.call(history, steps);
};

// Added as the app loads, so before the router's own listener.
window.addEventListener('popstate', (event) => {
  const reached = depthOf(event.state);
  const isUsers = reached !== routersAim;
  routersAim = null;
  if (isUndoing && reached === depth) {
    event.stopImmediatePropagation();
    isUndoing = false;
    topListener()?.();
  } else if (isUsers && reached !== depth && topListener()) {
    event.stopImmediatePropagation();
    isUndoing = true;
    go.call(history, depth - reached);
  } else {
    depth = reached;
  }
});
