import type { Primaries, Triple } from './colour';

/** Three rows. Every matrix here acts on linear light, with a D65 white. */
export type Matrix = readonly [Triple, Triple, Triple];

export type Xy = [x: number, y: number];

export const map3 = <From, To>([a, b, c]: readonly [From, From, From], change: (part: From) => To): [To, To, To] => [
  change(a),
  change(b),
  change(c),
];

const dot = (a: Triple, b: Triple) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const cross = (a: Triple, b: Triple): Triple => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const transform = (matrix: Matrix, value: Triple): Triple => map3(matrix, (row) => dot(row, value));

const transpose = (matrix: Matrix): Matrix => map3([0, 1, 2], (column) => map3(matrix, (row) => row[column]));

function invert([a, b, c]: Matrix): Matrix {
  const determinant = dot(a, cross(b, c));
  return map3(transpose([cross(b, c), cross(c, a), cross(a, b)]), (row) => map3(row, (part) => part / determinant));
}

const multiply = (a: Matrix, b: Matrix): Matrix => map3(a, (row) => transform(transpose(b), row));

/** XYZ with this chromaticity, at no particular brightness. */
export const xyzOf = ([x, y]: Xy): Triple => [x, y, 1 - x - y];

const D65: Xy = [0.3127, 0.329];

function toXyz(...corners: [red: Xy, green: Xy, blue: Xy]): Matrix {
  const unscaled = transpose(map3(corners, xyzOf));
  const [red, green, blue] = map3(transform(invert(unscaled), xyzOf(D65)), (part) => part / D65[1]);
  return map3(unscaled, (row): Triple => [row[0] * red, row[1] * green, row[2] * blue]);
}

export const TO_XYZ: Record<Primaries, Matrix> = {
  '709': toXyz([0.64, 0.33], [0.3, 0.6], [0.15, 0.06]),
  P3: toXyz([0.68, 0.32], [0.265, 0.69], [0.15, 0.06]),
  '2020': toXyz([0.708, 0.292], [0.17, 0.797], [0.131, 0.046]),
};

export const FROM_XYZ: Record<Primaries, Matrix> = {
  '709': invert(TO_XYZ['709']),
  P3: invert(TO_XYZ.P3),
  '2020': invert(TO_XYZ['2020']),
};

export const FROM_709: Record<Primaries, Matrix> = {
  '709': [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  P3: multiply(FROM_XYZ.P3, TO_XYZ['709']),
  '2020': multiply(FROM_XYZ['2020'], TO_XYZ['709']),
};

/** From linear Rec.709 to XYZ, with a gain on each of a lamp's primaries on the way. */
export function toXyzWithGains(primaries: Primaries, gains: Triple | null): Matrix {
  if (!gains) return TO_XYZ['709'];
  const gained = map3([0, 1, 2], (row) => map3(FROM_709[primaries][row], (part) => part * gains[row]));
  return multiply(TO_XYZ[primaries], gained);
}

export const TO_709: Record<Primaries, Matrix> = {
  '709': FROM_709['709'],
  P3: invert(FROM_709.P3),
  '2020': invert(FROM_709['2020']),
};
