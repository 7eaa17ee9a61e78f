export { type Score, scoreSeats, type Seat, type Seats } from '../rules';
export { type Mend, mendInSlices, type MendOptions } from './mend';
export { isProven } from './proof';
export { applySeats, arrangeChairs, newCompanions } from './seats';
export { solve, solveInSlices } from './solve';
export type { Proposal, SeatingMode, SeatingRequest } from './types';
