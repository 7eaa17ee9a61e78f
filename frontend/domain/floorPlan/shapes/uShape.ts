import { joined } from './joined';

/** A bar with a leg at each end. */
export const uShape = joined({ legs: [0, 1], narrowest: 366, proportion: 1.1, usualSeats: 40 });
