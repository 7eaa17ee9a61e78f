export const OTHER_TABS_POSSIBLE: boolean = true;

export function onWriteByOtherTab(listener: (key: string) => void): () => void {
  const relay = ({ key }: StorageEvent): void => {
    if (key !== null) listener(key);
  };
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}
