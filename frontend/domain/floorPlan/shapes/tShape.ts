import { joined } from './joined';

/** A bar with one leg in its middle. */
export const tShape = joined({ legs: [0.5], narrowest: 290, proportion: 1.2, usualSeats: 24 });
