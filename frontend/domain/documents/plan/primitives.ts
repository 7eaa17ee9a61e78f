import type { Primitive } from '../../floorPlan/drawing/primitives';
import { element, text } from '../page/svg';

function toMarkup(primitive: Primitive): string {
  if (primitive.type === 'text') {
    const { x, y, size, bold, fill } = primitive;
    return text(primitive.text, x, y, size, { face: bold ? 'bold' : 'sans', color: fill, anchor: 'middle' });
  }
  return element('path', {
    d: primitive.d,
    transform: primitive.transform,
    fill: primitive.fill ?? 'none',
    'fill-opacity': primitive.fillOpacity,
    stroke: primitive.stroke,
    'stroke-width': primitive.strokeWidth,
    'stroke-opacity': primitive.strokeOpacity,
    'stroke-dasharray': primitive.strokeDasharray,
  });
}

export const primitivesToSvg = (primitives: readonly Primitive[]): string =>
  element('g', { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' }, primitives.map(toMarkup).join(''));
