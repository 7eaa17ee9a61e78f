import { LIMITS } from '@/constants/limits';

import {
  centredTop,
  CHAIR,
  chairsAlong,
  EDGE_PER_CHAIR,
  type Form,
  SEATING_SIDES,
  type ShapeUnit,
  TRESTLE_WIDTH,
  WIDTH_AND_DEPTH,
} from './unit';

/** Along the top, right, bottom and left. A one-sided table has the first alone. */
function chairsPerEdge({ sides }: Form, count: number): number[] {
  if (sides === 'one') return [count];
  const ends = sides === 'ends' ? Math.min(2, count) : 0;
  const along = count - ends;
  return [Math.ceil(along / 2), Math.ceil(ends / 2), Math.floor(along / 2), Math.floor(ends / 2)];
}

export const rect: ShapeUnit = {
  mostSeats: LIMITS.seatsAtTable,
  usualSeats: 8,
  sides: SEATING_SIDES.map((value) => ({ value, name: value })),
  dimensions: WIDTH_AND_DEPTH,
  isRound: false,
  icon: 'square-outline',
  smallest: (form, count) => ({ width: Math.max(1, chairsPerEdge(form, count)[0]) * CHAIR, height: CHAIR }),
  usual: (form) => ({
    width: Math.max(TRESTLE_WIDTH, chairsPerEdge(form, form.seats)[0] * EDGE_PER_CHAIR),
    height: TRESTLE_WIDTH,
  }),
  tops: (size) => centredTop(size),
  edges: (form, size, count) =>
    chairsPerEdge(form, count).map((chairs, edge) => ({
      chairs: chairsAlong(size, edge, chairs),
      joinsNext: form.sides === 'ends',
      ...(edge % 2 === 0 ? { across: size.height } : { isEnd: true }),
    })),
};
