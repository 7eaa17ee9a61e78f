export { type Cause, causeOf, seatShortage } from './causes';
export { remediesFor, remediesInEvent } from './remedies';
export type { Remedy, Situation } from './types';
export { acceptingAll } from './waivers';
export { describeCause } from './wording';
