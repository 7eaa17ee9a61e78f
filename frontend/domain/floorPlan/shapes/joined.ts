import { LIMITS } from '@/constants/limits';

import { distance, type RoomPoint, shapeOf, type Size, turn } from '../geometry';
import {
  CHAIR,
  type Edge,
  EDGE_PER_CHAIR,
  type Form,
  type ShapeUnit,
  TRESTLE_WIDTH,
  WIDTH_AND_DEPTH,
} from './unit';

/** Trestles joined into a bar along the top, with legs that run down from it. */
interface Design {
  /** Where each leg stands along the bar, from 0 at its left end to 1 at its right. */
  legs: readonly number[];
  /** The shortest bar that leaves a way between the legs' chairs. */
  narrowest: number;
  /** Depth over width, at the usual size. */
  proportion: number;
  usualSeats: number;
}

/** A stretch of the outline, clockwise. */
interface Side {
  from: RoomPoint;
  to: RoomPoint;
  /** The direction of its chairs' backs. */
  rotation: number;
  faces: 'out' | 'in' | 'end';
  /** The length at each end that an inner corner leaves without a chair. */
  margins: [number, number];
}

const SHALLOWEST = TRESTLE_WIDTH + CHAIR + EDGE_PER_CHAIR;

const leftOfLeg = (leg: number, width: number): number => leg * (width - TRESTLE_WIDTH) - width / 2;

/** The corners clockwise, from the foot of the leftmost leg. */
function cornersOf({ legs }: Design, { width, height }: Size): RoomPoint[] {
  const [top, under, foot] = [-height / 2, TRESTLE_WIDTH - height / 2, height / 2];
  const ring = [
    { x: -width / 2, y: under },
    { x: -width / 2, y: top },
    { x: width / 2, y: top },
    { x: width / 2, y: under },
    ...[...legs].reverse().flatMap((leg) => {
      const x = leftOfLeg(leg, width);
      return [
        { x: x + TRESTLE_WIDTH, y: under },
        { x: x + TRESTLE_WIDTH, y: foot },
        { x, y: foot },
        { x, y: under },
      ];
    }),
  ];
  // A leg at an end of the bar runs straight on from it.
  const isFlush = ({ x, y }: RoomPoint): boolean =>
    y === under && legs.some((leg) => leg % 1 === 0 && Math.abs(x - (leg - 0.5) * width) < 0.01);
  return [...ring.slice(-2), ...ring.slice(0, -2)].filter((corner) => !isFlush(corner));
}

const rotationAlong = (from: RoomPoint, to: RoomPoint): number =>
  (Math.round(Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 2)) * 90 + 360) % 360;

function sidesOf(design: Design, size: Size): Side[] {
  const corners = cornersOf(design, size);
  const at = (index: number): RoomPoint => corners[(index + corners.length) % corners.length];
  const rotationOf = (index: number): number => rotationAlong(at(index), at(index + 1));
  const isInner = (index: number): boolean => (rotationOf(index) - rotationOf(index - 1) + 360) % 360 === 270;
  // A lone leg in the middle stands free, so both of its sides are outside.
  const hasFreeLeg = design.legs.every((leg) => leg % 1 !== 0);
  return corners.map((from, index) => {
    const [to, rotation] = [at(index + 1), rotationOf(index)];
    const isIn = (isInner(index) || isInner(index + 1)) && !(hasFreeLeg && rotation !== 180);
    const isEnd = !isIn && Math.abs(distance(from, to) - TRESTLE_WIDTH) < 0.01;
    return {
      from,
      to,
      rotation,
      faces: isIn ? 'in' : isEnd ? 'end' : 'out',
      margins: [isInner(index) ? CHAIR : 0, isInner(index + 1) ? CHAIR : 0],
    };
  });
}

/** The length along which a side takes chairs. */
function spanOf({ from, to, faces, margins }: Side, form: Form): number {
  const isSeated = faces === 'out' || (faces === 'in' && form.sides !== 'one');
  return isSeated ? distance(from, to) - margins[0] - margins[1] : 0;
}

const capacity = (design: Design, form: Form, size: Size, pitch: number): number =>
  sidesOf(design, size).reduce((sum, side) => sum + Math.floor(spanOf(side, form) / pitch + 1e-9), 0);

/** The shortest legs that seat `count`, each with `pitch` of edge. */
function shallowest(design: Design, form: Form, width: number, count: number, pitch: number): Size {
  const longer = (places: number): Size => ({ width, height: SHALLOWEST + places * pitch });
  // Each place more along the legs adds as many chairs as the first did.
  const [least, next] = [0, 1].map((places) => capacity(design, form, longer(places), pitch));
  return longer(Math.max(0, Math.ceil((count - least) / (next - least))));
}

/** Of the sizes in whole places, the one nearest to the design's proportion with few places to spare. */
function usualSize(design: Design, form: Form): Size {
  const widthsFrom = (width: number): number[] => {
    // With a leg in the middle, the bar grows on both sides of it.
    const step = EDGE_PER_CHAIR * (design.legs.includes(0.5) ? 2 : 1);
    return Array.from({ length: Math.ceil(form.seats / 2) }, (_, index) => width + index * step);
  };
  const cost = (size: Size): number =>
    (capacity(design, form, size, EDGE_PER_CHAIR) - form.seats) / 2 +
    Math.abs(Math.log(size.height / size.width / design.proportion));
  return (form.width === null ? widthsFrom(design.narrowest) : [Math.max(design.narrowest, form.width)])
    .map((width) => shallowest(design, form, width, form.seats, EDGE_PER_CHAIR))
    .reduce((best, size) => (cost(size) < cost(best) ? size : best));
}

/** Each chair goes to the side where it leaves most elbow room, the outside first. */
function chairsPerSide(sides: readonly Side[], form: Form, count: number): number[] {
  const counts = sides.map(() => 0);
  const roomAt = (index: number): number =>
    spanOf(sides[index], form) / (counts[index] + 1) + (sides[index].faces === 'out' ? 0.01 : 0);
  for (let chair = 0; chair < count; chair++)
    counts[counts.reduce((best, _, index) => (roomAt(index) > roomAt(best) + 1e-6 ? index : best), 0)]++;
  return counts;
}

function edgesOf(design: Design, form: Form, size: Size, count: number): Edge[] {
  const sides = sidesOf(design, size);
  const counts = chairsPerSide(sides, form, count);
  return sides.map((side, index) => {
    const { from, rotation, margins } = side;
    const chairs = Array.from({ length: counts[index] }, (_, place) => {
      const along = margins[0] + (spanOf(side, form) * (place + 0.5)) / counts[index];
      const { x, y } = turn({ x: along, y: -CHAIR / 2 }, rotation);
      return { x: from.x + x, y: from.y + y, rotation };
    });
    return { chairs, joinsNext: chairs.length > 0, across: TRESTLE_WIDTH };
  });
}

export const joined = (design: Design): ShapeUnit => ({
  mostSeats: LIMITS.seatsAtJoinedTable,
  usualSeats: design.usualSeats,
  sides: [
    { value: 'both', name: 'both' },
    { value: 'one', name: 'outside' },
  ],
  dimensions: WIDTH_AND_DEPTH,
  isRound: false,
  icon: 'magnet-outline',
  smallest(form, count) {
    const width = Math.max(design.narrowest, form.width ?? usualSize(design, form).width);
    return { ...shallowest(design, form, width, count, CHAIR), width: design.narrowest };
  },
  usual: (form) => usualSize(design, form),
  tops({ width, height }) {
    const under = TRESTLE_WIDTH - height / 2;
    const legs = design.legs
      .map((leg) => leftOfLeg(leg, width))
      .map((minX) => ({ minX, maxX: minX + TRESTLE_WIDTH, minY: under, maxY: height / 2 }));
    return [{ minX: -width / 2, maxX: width / 2, minY: -height / 2, maxY: under }, ...legs].map(shapeOf);
  },
  outline: (size) => cornersOf(design, size),
  edges: (form, size, count) => edgesOf(design, form, size, count),
});
