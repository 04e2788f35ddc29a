/** A globe of radius 1 seen from the front, with y pointing down as on a screen. Angles are degrees. */
export interface Turn {
  pan: number;
  tilt: number;
}

type Spot = [longitude: number, latitude: number];

const RADIANS = Math.PI / 180;

/** Pan turns the globe's face to the right, and tilt turns it up. A spot is in view while `z` is above 0. */
export function project([longitude, latitude]: Spot, { pan, tilt }: Turn) {
  const ring = Math.cos(latitude * RADIANS);
  const up = Math.sin(latitude * RADIANS);
  const out = ring * Math.cos((longitude + pan) * RADIANS);
  const [sin, cos] = [Math.sin(tilt * RADIANS), Math.cos(tilt * RADIANS)];
  return { x: ring * Math.sin((longitude + pan) * RADIANS), y: -(up * cos + out * sin), z: out * cos - up * sin };
}

const every = (step: number, from: number, to: number) =>
  Array.from({ length: (to - from) / step + 1 }, (_, at) => from + at * step);
const meridian = (longitude: number) => every(5, -90, 90).map((latitude): Spot => [longitude, latitude]);
const parallel = (latitude: number) => every(5, -180, 180).map((longitude): Spot => [longitude, latitude]);

export const GRID_LINES = [...every(30, 30, 330).map(meridian), ...[-60, -30, 30, 60].map(parallel)];
export const CENTRE_LINES = [meridian(0), parallel(0)];

/** The SVG path of the lines' parts that are in view. */
export function pathOf(lines: Spot[][], turn: Turn, radius: number): string {
  let path = '';
  for (const line of lines) {
    let drawing = false;
    for (const spot of line) {
      const { x, y, z } = project(spot, turn);
      if (z >= 0) path += `${drawing ? 'L' : 'M'}${(x * radius).toFixed(1)} ${(y * radius).toFixed(1)}`;
      drawing = z >= 0;
    }
  }
  return path;
}
