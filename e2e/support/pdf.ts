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
          resolve(target.srcdoc);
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

function readPdf(bytes: Buffer): Pdf {
  const run = (command: string, ...options: string[]) =>
    execFileSync(command, options, { input: bytes, encoding: 'utf8', maxBuffer: Infinity });
  const texts = run('pdftotext', '-raw', '-', '-').split('\f');
  const sizes = run('pdfinfo', '-l', '9999', '-').matchAll(/^Page +\d+ size: +([\d.]+) x ([\d.]+)/gm);
  const pages = [...sizes].map(([, width, height], index) => ({
    width: Number(width),
    height: Number(height),
    text: texts[index].normalize('NFKC').replace(/\s+/g, ' ').trim(),
  }));
  return { bytes, pages, text: pages.map(({ text }) => text).join(' ') };
}
