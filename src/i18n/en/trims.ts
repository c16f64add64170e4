export const trims = {} as const;
