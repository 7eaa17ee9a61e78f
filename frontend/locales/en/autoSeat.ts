export const autoSeat = {} as const;
