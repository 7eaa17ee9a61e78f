import * as fc from 'fast-check';

import { ELEMENT_KINDS } from '../../event/schema';
import { TABLE_SHAPES } from '../shapes';
import { SEATING_SIDES } from '../shapes/unit';

export const SEEDED = { seed: 20_270_612, numRuns: 150 };

const between = (min, max) => fc.integer({ min, max });
const placed = { x: between(-500, 3000), y: between(-500, 3000), rotation: between(0, 359) };

export const anyTable = fc.record({
  ...placed,
  shape: fc.constantFrom(...TABLE_SHAPES),
  sides: fc.constantFrom(...SEATING_SIDES),
  seats: between(1, 30),
  width: fc.option(between(1, 900), { freq: 2 }),
  height: fc.option(between(1, 300), { freq: 2 }),
});

export const anyElement = fc.record({
  ...placed,
  kind: fc.constantFrom(...ELEMENT_KINDS),
  width: between(40, 900),
  height: between(40, 900),
});

export const anyRoom = fc.option(fc.record({ width: between(200, 5000), depth: between(200, 5000) }), {
  freq: 3,
});
