import type { ExportSettings } from '../settings';
import { type Face, FACES } from '../type/measure';
import { pageSize } from './paper';
import { element, escapeText } from './svg';

/** Each face's font file as a data URL. */
export type PaperFonts = Record<Face, string>;

export const fontFamily = (face: Face): string => `paper-${face}`;

const SYSTEM_SERIF = '"Songti SC","Noto Serif CJK SC","Noto Serif SC",serif';
const SYSTEM_SANS = '"PingFang SC","Noto Sans CJK SC","Noto Sans SC",sans-serif';

/** A page as tall as the sheet spills over by a rounding error, which adds a blank sheet. */
const SHORT_BY = 3;

/** The italic is declared upright, so that other scripts are not slanted to match it. */
function faceCss(face: Face, source: string): string {
  const weight = `font-weight:${face === 'bold' ? 600 : 400}`;
  const fallback = face === 'serif' || face === 'italic' ? SYSTEM_SERIF : SYSTEM_SANS;
  return (
    `@font-face{font-family:${fontFamily(face)};${weight};font-display:swap;src:url(${source})}` +
    `.${face}{font-family:${fontFamily(face)},${fallback};${weight}}`
  );
}

/** CSS has no name for Tabloid that every engine knows. */
function cssPageSize(settings: ExportSettings): string {
  const { width, height } = pageSize(settings);
  return settings.paper === 'Tabloid'
    ? `${Math.round(width)}pt ${Math.round(height)}pt`
    : `${settings.paper} ${settings.orientation}`;
}

export function pageSvg(page: string, settings: ExportSettings): string {
  const { width, height } = pageSize(settings);
  return element('svg', { viewBox: `0 0 ${width.toFixed(2)} ${(height - SHORT_BY).toFixed(2)}` }, page);
}

/**
 * Each page is one SVG, drawn in points and stretched to the width of the sheet. A millimetre is
 * then a millimetre whatever scale a phone prints CSS pixels at, and no engine breaks pages itself.
 */
export function pagesToHtml(
  pages: readonly string[],
  title: string,
  settings: ExportSettings,
  fonts: PaperFonts,
): string {
  const used = FACES.filter((face) => pages.some((page) => page.includes(`class="${face}"`)));
  return [
    `<!DOCTYPE html><html lang="${settings.language}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${escapeText(title)}</title><style>`,
    `@page{size:${cssPageSize(settings)};margin:0}`,
    // The "fi" ligature has no dot, which makes another letter in Turkish.
    'body{margin:0;font-variant-ligatures:no-common-ligatures}',
    'section{break-inside:avoid}section+section{break-before:page}',
    'section>svg{display:block;width:100%;height:auto;text-rendering:geometricPrecision}',
    ...used.map((face) => faceCss(face, fonts[face])),
    '</style></head><body>',
    ...pages.map((page) => `<section>${pageSvg(page, settings)}</section>`),
    '</body></html>',
  ].join('');
}
