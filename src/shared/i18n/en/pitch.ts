export const pitch = {} as const;
