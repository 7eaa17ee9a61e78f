import type * as Phone from './keyboard';

/** A browser's keyboard covers nothing. It makes the window shorter, and the browser scrolls to the field. */
export const watchKeyboard: typeof Phone.watchKeyboard = (report) => {
  let whole = { width: innerWidth, height: innerHeight };
  const measure = (): void => {
    const isTyping = document.activeElement?.matches('input, textarea') ?? false;
    const isOpen = isTyping && innerWidth === whole.width && innerHeight < whole.height;
    if (!isOpen) whole = { width: innerWidth, height: innerHeight };
    report({ isOpen, height: 0, hasSettled: false });
  };
  window.addEventListener('resize', measure);
  return () => window.removeEventListener('resize', measure);
};
