import { joined } from './joined';

/** A bar with one leg at its left end. */
export const lShape = joined({ legs: [0], narrowest: 183, proportion: 1, usualSeats: 20 });
