/** On a phone nothing else writes to the app's storage. */
export const OTHER_TABS_POSSIBLE: boolean = false;

export function onWriteByOtherTab(_listener: (key: string) => void): () => void {
  return () => {};
}
