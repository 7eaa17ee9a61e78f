import { LIMITS } from '@/constants/limits';

import { centredTop, CHAIR, chairsAlong, EDGE_PER_CHAIR, type ShapeUnit, squareOf } from './unit';

/** Along the top, right, bottom and left. Opposite edges fill first. */
const chairsPerEdge = (count: number): number[] => [0, 2, 1, 3].map((rank) => Math.ceil((count - rank) / 4));

export const square: ShapeUnit = {
  mostSeats: LIMITS.seatsAtTable,
  usualSeats: 8,
  sides: [],
  dimensions: [{ side: 'width', name: 'side' }],
  isRound: false,
  icon: 'square-outline',
  smallest: (_, count) => squareOf(Math.max(1, chairsPerEdge(count)[0]) * CHAIR),
  usual: ({ seats }) => squareOf(chairsPerEdge(seats)[0] * EDGE_PER_CHAIR + 30),
  tops: (size) => centredTop(size),
  edges: (_, size, count) =>
    chairsPerEdge(count).map((chairs, edge) => ({
      chairs: chairsAlong(size, edge, chairs),
      joinsNext: true,
    })),
};
