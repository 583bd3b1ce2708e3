/** Each lane has its own queue and its own workers, so slow work never holds up quick work. */
export const lanes = ['product', 'studio', 'copy', 'long'] as const;
export type Lane = (typeof lanes)[number];
