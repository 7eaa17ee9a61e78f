import { execFileSync } from 'node:child_process';

import type { Browser, Page } from '@playwright/test';

interface PdfPage {
  /** In points. */
  width: number;
  height: number;
  /** The page's words in drawing order, with single spaces between them. */
  text: string;
}

interface Pdf {
  bytes: Buffer;
  pages: PdfPage[];
  text: string;
}

/**
 * Runs `action`, which should press Generate, and returns the HTML that the app hands to the
 * browser's print dialog. The dialog itself never opens.
 */
export async function capturePrintHtml(page: Page, action: () => Promise<unknown>): Promise<string> {
  const capture = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const intercept = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement) || !target.srcdoc) return;
        document.removeEventListener('load', intercept, true);
        const frame = target.contentWindow!;
        frame.print = () => {
          // A long document's last pages are added to the frame after it has loaded.
          resolve(`${target.srcdoc.split('<body>')[0]}${frame.document.body.outerHTML}</html>`);
          frame.dispatchEvent(new Event('afterprint'));
        };
      };
      document.addEventListener('load', intercept, true);
    }),
  }));
  await action();
  return capture.evaluate(({ html }) => html);
}

/** Prints HTML to a real PDF, with the network cut, and reads it back with Poppler. */
export async function renderPdf(browser: Browser, html: string): Promise<Pdf> {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(html);
    await page.evaluate(() => document.fonts.ready);
    return readPdf(await page.pdf({ preferCSSPageSize: true }));
  } finally {
    await page.close();
  }
}

/** The PDF that a user would get from the print dialog that `action` opens. */
export async function printedPdf(page: Page, action: () => Promise<unknown>): Promise<Pdf> {
  return renderPdf(page.context().browser()!, await capturePrintHtml(page, action));
}

const poppler = (bytes: Buffer, command: string, ...options: string[]): string =>
  execFileSync(command, options, { input: bytes, encoding: 'utf8', maxBuffer: Infinity });

/** The first page's words. A box spans its font's ascent and descent, so its height goes with the type size. */
export function wordsIn({
  bytes,
}: Pdf): { text: string; left: number; top: number; right: number; bottom: number }[] {
  const boxes = poppler(bytes, 'pdftotext', '-bbox', '-l', '1', '-', '-');
  return [...boxes.matchAll(/xMin="(.+)" yMin="(.+)" xMax="(.+)" yMax="(.+)">(.+)</g)].map(
    ([, ...fields]) => {
      const [left, top, right, bottom] = fields.map(Number);
      return { text: fields[4].replaceAll('&apos;', "'"), left, top, right, bottom };
    },
  );
}

/** The names of the fonts that a PDF holds. */
export const fontsIn = ({ bytes }: Pdf): string[] =>
  poppler(bytes, 'pdffonts', '-').match(/(?<=^[A-Z]{6}\+)\S+/gm) ?? [];

function readPdf(bytes: Buffer): Pdf {
  const texts = poppler(bytes, 'pdftotext', '-raw', '-', '-').split('\f');
  const sizes = poppler(bytes, 'pdfinfo', '-l', '9999', '-').matchAll(
    /^Page +\d+ size: +([\d.]+) x ([\d.]+)/gm,
  );
  const pages = [...sizes].map(([, width, height], index) => ({
    width: Number(width),
    height: Number(height),
    text: texts[index].normalize('NFKC').replace(/\s+/g, ' ').trim(),
  }));
  return { bytes, pages, text: pages.map(({ text }) => text).join(' ') };
}
