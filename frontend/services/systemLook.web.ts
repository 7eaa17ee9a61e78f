import type { WindowLook } from './systemLook';

export function dressWindow({ ground, mode, language }: WindowLook): void {
  const root = document.documentElement;
  root.style.backgroundColor = ground;
  root.style.colorScheme = mode;
  root.lang = language;
}
