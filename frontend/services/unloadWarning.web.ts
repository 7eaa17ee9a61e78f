/** Has the browser ask before the page is closed or reloaded while `isUnsaved`. Returns what stops that. */
export function warnBeforeUnload(isUnsaved: () => boolean): () => void {
  const warn = (event: BeforeUnloadEvent): void => {
    if (isUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
