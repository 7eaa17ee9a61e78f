import type { WindowLook } from './systemLook';

export function dressWindow({ ground, mode, language }: WindowLook): void {
  const root = document.documentElement;
  root.style.backgroundColor = ground;
  root.style.colorScheme = mode;
  root.lang = language;
  // The bars of an installed app.
  for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name="theme-color"]'))
    meta.content = ground;
}
