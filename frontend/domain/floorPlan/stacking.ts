import type { RoomElement } from '../event/schema';

/** From the lowest to the highest: small things stand on large ones, as a pillar on a dance floor. */
export const largestFirst = (elements: readonly RoomElement[]): RoomElement[] =>
  [...elements].sort((a, b) => b.width * b.height - a.width * a.height);
