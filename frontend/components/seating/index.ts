export { SeatDetails } from './SeatDetails';
export { chairName } from './SeatRow';
export { SwapTablesSheet } from './SwapTablesSheet';
export { TablePickerSheet } from './TablePickerSheet';
export { TableSeating } from './TableSeating';
export { type SeatingActions, useSeatingActions } from './useSeatingActions';
