/** Many colours, with an array for each primary. */
export interface Planes {
  red: Float64Array;
  green: Float64Array;
  blue: Float64Array;
}

/** They share a buffer, which keeps a small fixture's values together in the processor's cache. */
export function createPlanes(length: number): Planes {
  const all = new Float64Array(3 * length);
  return { red: all.subarray(0, length), green: all.subarray(length, 2 * length), blue: all.subarray(2 * length) };
}
