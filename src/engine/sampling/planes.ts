/** Many colours, with an array for each primary. */
export interface Planes {
  red: Float64Array;
  green: Float64Array;
  blue: Float64Array;
}

export const createPlanes = (length: number): Planes => ({
  red: new Float64Array(length),
  green: new Float64Array(length),
  blue: new Float64Array(length),
});
