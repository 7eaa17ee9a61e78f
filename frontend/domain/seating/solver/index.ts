export { headTablesAmong } from './model';
export { compareScores } from './score';
export { applySeats, arrangeChairs, scoreSeats } from './seats';
export { solve, solveInSlices } from './solve';
export type { Proposal, Score, Seat, SeatingMode, SeatingRequest } from './types';
