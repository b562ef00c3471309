export const founder = {} as const;
