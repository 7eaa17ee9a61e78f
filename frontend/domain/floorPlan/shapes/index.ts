import { eShape } from './eShape';
import { lShape } from './lShape';
import { rect } from './rect';
import { round } from './round';
import { square } from './square';
import { tShape } from './tShape';
import { uShape } from './uShape';

/** A new shape is one file, its name in the `room` messages, and an entry here. */
export const SHAPE_UNITS = { round, rect, square, L: lShape, T: tShape, U: uShape, E: eShape };

export const TABLE_SHAPES = Object.keys(SHAPE_UNITS) as (keyof typeof SHAPE_UNITS)[];
