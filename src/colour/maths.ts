export const clamp = (value: number, min: number, max: number): number =>
  value > max ? max : value > min ? value : min;
