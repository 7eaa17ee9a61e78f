export const finalCheck = {} as const;
