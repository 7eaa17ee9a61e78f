import type { Primitive } from '../../floorPlan/drawing/primitives';
import type { Box } from '../page/paper';
import { element, rect, text } from '../page/svg';
import { textWidth } from '../type/measure';

function toMarkup(primitive: Primitive): string {
  if (primitive.type === 'text') {
    const { x, y, size, bold, fill } = primitive;
    return text(primitive.text, x, y, size, { face: bold ? 'bold' : 'sans', color: fill, anchor: 'middle' });
  }
  return element('path', {
    d: primitive.d,
    fill: primitive.fill ?? 'none',
    'fill-opacity': primitive.fillOpacity,
    stroke: primitive.stroke,
    'stroke-width': primitive.strokeWidth,
    'stroke-opacity': primitive.strokeOpacity,
    'stroke-dasharray': primitive.strokeDasharray,
  });
}

function isWholeIn(primitive: Primitive, { x, y, width, height }: Box): boolean {
  if (primitive.type === 'path') return true;
  const { size } = primitive;
  const fitsAcross =
    Math.abs(primitive.x - x - width / 2) <= (width - textWidth(primitive.text, 'bold', size)) / 2;
  return fitsAcross && primitive.y - size >= y && primitive.y + size / 4 <= y + height;
}

const ROUNDED = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

/** With `clip`, figures end at its edge, and text that it would cut is left out. */
export function primitivesToSvg(primitives: readonly Primitive[], clip?: Box): string {
  if (!clip) return element('g', ROUNDED, primitives.map(toMarkup).join(''));
  const shown = primitives.filter((primitive) => isWholeIn(primitive, clip));
  // Every page of a document has the same frame, so they can share its id.
  return (
    element('clipPath', { id: 'frame' }, rect(clip, {})) +
    element('g', { ...ROUNDED, 'clip-path': 'url(#frame)' }, shown.map(toMarkup).join(''))
  );
}
