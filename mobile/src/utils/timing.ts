export type Timer = ReturnType<typeof setTimeout>;

/** Doubles with each failure, with some spread so that phones do not all come back at once. */
export const backOff = (failures: number, firstMs: number, longestMs: number) =>
  Math.min(longestMs, firstMs * 2 ** failures) * (0.75 + Math.random() / 4);
