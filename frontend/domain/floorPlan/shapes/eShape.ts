import { joined } from './joined';

/** A bar with a leg at each end and one in its middle. */
export const eShape = joined({ legs: [0, 0.5, 1], narrowest: 656, proportion: 0.8, usualSeats: 60 });
