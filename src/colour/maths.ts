export const clamp = (value: number, min: number, max: number): number =>
  value > max ? max : value > min ? value : min;

/** Never gives −0, which would print with its sign. */
export const round = (value: number, decimals = 0): number => Number(value.toFixed(decimals)) + 0;
