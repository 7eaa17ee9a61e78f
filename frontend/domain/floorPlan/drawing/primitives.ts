import type { ElementKind } from '../../event/schema';

/** The names are those of SVG's attributes, in camel case. Joins and caps are round. */
export interface Paint {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

/** With no `fill` a path is not filled. */
export interface PathPrimitive extends Paint {
  type: 'path';
  d: string;
}

/** One line, with the middle of its baseline at `x`, `y`. */
export interface TextPrimitive {
  type: 'text';
  x: number;
  y: number;
  /** Clockwise about that point, in degrees. */
  rotation?: number;
  text: string;
  size: number;
  bold: boolean;
  fill: string;
}

/** In points of the frame, from the lowest drawn to the highest. */
export type Primitive = PathPrimitive | TextPrimitive;

export interface PlanColours {
  /** Beyond the walls. */
  ground: string;
  floor: string;
  grid: string;
  wall: string;
  text: string;
  quietText: string;
  tableTop: string;
  tableEdge: string;
  emptyChair: string;
  /** Also every taken chair on paper. */
  confirmed: string;
  pending: string;
  locked: string;
  action: string;
  warning: string;
  danger: string;
  /** For circles, groups and meals. */
  categories: readonly string[];
  elements: Record<ElementKind, string>;
}
