import { type FittedText, LEADING } from '../type/lines';
import { type Face, faceFor } from '../type/measure';
import type { Box } from './paper';

type Attributes = Record<string, string | number | undefined>;

export interface TextStyle {
  face: Face;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeText = (text: string): string => text.replace(/[&<>"]/g, (mark) => ENTITIES[mark]);

export const unescapeText = (markup: string): string =>
  Object.entries(ENTITIES).reduceRight((text, [mark, entity]) => text.replaceAll(entity, mark), markup);

const rounded = (value: number): number => Math.round(value * 100) / 100;

/** `content` is markup. Users' text goes through `text`, which escapes it. */
export function element(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined) markup += ` ${key}="${typeof value === 'number' ? rounded(value) : value}"`;
  }
  return `${markup}>${content}</${name}>`;
}

/** One line, with its baseline at `y`. */
export const text = (content: string, x: number, y: number, size: number, style: TextStyle): string =>
  element(
    'text',
    {
      x,
      y,
      class: faceFor(content, style.face),
      'font-size': size,
      fill: style.color,
      'text-anchor': style.anchor,
    },
    escapeText(content),
  );

/** The baseline of a line whose box starts at `top`. */
export const baseline = (top: number, size: number): number => top + size * 0.86;

export const textBlock = (block: FittedText, x: number, top: number, style: TextStyle): string =>
  block.lines
    .map((content, index) => {
      const { size, indent = 0 } = block;
      const y = baseline(top + index * size * LEADING, size);
      return text(content, index > 0 ? x + indent : x, y, size, style);
    })
    .join('');

export const stroke = (color: string, width: number): Attributes => ({
  fill: 'none',
  stroke: color,
  'stroke-width': width,
});

export const line = (x1: number, y1: number, x2: number, y2: number, look: Attributes): string =>
  element('line', { x1, y1, x2, y2, ...look });

export const rect = ({ x, y, width, height }: Box, look: Attributes): string =>
  element('rect', { x, y, width, height, ...look });

/** Many straight lines as one node, which keeps a long document light. */
export const lines = (segments: readonly number[][], look: Attributes): string =>
  element('path', {
    d: segments.map((ends) => `M${ends.map(rounded).join(' ')}`).join(''),
    ...look,
  });

/** Content drawn about its own origin, then scaled, turned clockwise and moved to (x, y). */
export const placed = (content: string, x: number, y: number, degrees = 0, scale = 1): string =>
  element(
    'g',
    {
      transform: `translate(${rounded(x)} ${rounded(y)}) rotate(${rounded(degrees)}) scale(${scale.toFixed(5)})`,
    },
    content,
  );

/** Markup that a document holds once, on its first page, and shows wherever `use` stands. */
export function sharedMarkup(id: string, markup: string): { use: string; onPage: (index: number) => string } {
  return {
    use: element('use', { href: `#${id}` }),
    onPage: (index) => (index === 0 ? element('defs', {}, element('g', { id }, markup)) : ''),
  };
}
