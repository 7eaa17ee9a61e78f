export { AddReservedTableSheet } from './AddReservedTableSheet';
export { ReservedPill, ReserveTableButton, ReserveTableSheet } from './ReserveTable';
