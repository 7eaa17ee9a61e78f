import type { Asset } from 'expo-asset';

import type { Work } from '@/domain/work';

import { runInSlices } from '../runInSlices';
import type { Delivery, PrintDialog, Printout, Watcher } from './printout';

export const printDialog = (): PrintDialog => ({
  savesFiles: true,
  startsTwoSided: false,
  takesPaperSize: true,
});

export async function readFont({ uri }: Asset): Promise<string> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
  const font = new Blob([await response.arrayBuffer()], { type: 'font/ttf' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(font);
  });
}

/** The frame shares the app's thread, so its pages are laid out only for printing. */
const ONLY_IN_PRINT = '@media screen and (max-width:1px){section{display:none}}';
/** A browser reads a document in one go. Past this many pages, the rest are added between frames. */
const PAGES_AT_ONCE = 100;

let lastFrame: HTMLIFrameElement | undefined;

function* addPages({ body }: Document, pages: readonly string[]): Work<void> {
  for (const [index, page] of pages.entries()) {
    body.insertAdjacentHTML('beforeend', page);
    // Asking for a measure has the browser build the page now, and not all of them at the end.
    void body.offsetHeight;
    yield index / pages.length;
  }
}

/** On the web expo-print ignores its HTML and prints the app, so the document gets a frame of its own. */
export async function deliver(
  { html, fileName }: Printout,
  _: Delivery,
  { signal, onProgress }: Watcher,
): Promise<void> {
  const [head, ...pages] = html.split(/(?=<section>)/);
  // Phone browsers go on reading the frame after print() returns, so it stays until the next one.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc =
    head.replace('</style>', `${ONLY_IN_PRINT}</style>`) + pages.slice(0, PAGES_AT_ONCE).join('');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const page = frame.contentWindow as Window;
  await runInSlices(addPages(page.document, pages.slice(PAGES_AT_ONCE)), signal, onProgress);
  if (!signal.aborted) await Promise.all([...page.document.fonts].map((font) => font.load()));
  if (signal.aborted) return frame.remove();

  // Browsers name the saved file after the title of the frame or of the tab.
  const tabTitle = document.title;
  document.title = page.document.title = fileName.replace(/\.pdf$/, '');
  try {
    page.print();
  } finally {
    document.title = tabTitle;
  }
}
