export const roomPlan = {} as const;
