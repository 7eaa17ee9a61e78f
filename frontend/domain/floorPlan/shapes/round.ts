import { LIMITS } from '@/constants/limits';

import { turn } from '../geometry';
import { centredTop, CHAIR, type ShapeUnit, squareOf, TRESTLE_WIDTH } from './unit';

export const round: ShapeUnit = {
  mostSeats: LIMITS.seatsAtTable,
  usualSeats: 8,
  sides: [],
  dimensions: [{ side: 'width', name: 'diameter' }],
  isRound: true,
  icon: 'ellipse-outline',
  smallest: (_, count) =>
    squareOf(Math.max(CHAIR, Math.ceil(CHAIR / Math.sin(Math.PI / Math.max(2, count)) - CHAIR))),
  // Rounds come in steps of a foot for two seats, up to the six-foot table for ten.
  usual: ({ seats }) => squareOf(Math.round(Math.max(TRESTLE_WIDTH, 15.24 * (seats + 2), 18.3 * seats))),
  tops: (size) => centredTop(size, true),
  edges(_, { width }, count) {
    const chairs = Array.from({ length: count }, (__, index) => {
      const rotation = (360 * index) / count;
      return { ...turn({ x: 0, y: -(width + CHAIR) / 2 }, rotation), rotation };
    });
    return [{ chairs, joinsNext: true }];
  },
};
