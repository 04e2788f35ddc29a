import type { CctColour, Colour, Primaries, Triple, White, XyColour } from './colour';
import { bytesOf, codesOfLinear, linearOf, linearOfXy, toByte } from './convert';
import { measureXyz, xyOfWhite } from './kelvin';
import { SPECTRUM_POINTS } from './locusPoints';
import { map3, TO_XYZ, transform, xyzOf, type Xy } from './primaries';

export interface Readout {
  rgb: Triple;
  /** Null for black. */
  xy: Xy | null;
  /** Null for black, and for a colour too far from white to have a Kelvin. */
  white: White | null;
  inGamut: boolean;
}

/** In linear light: a primary whose xy was typed to four decimals still counts as inside. */
const GAMUT_SLACK = 1e-4;

export const isInGamut = (xy: Xy, primaries: Primaries): boolean =>
  Math.min(...linearOfXy(xy, 1, primaries)) > -GAMUT_SLACK;

/** Allows for the straight lines between the spectrum's points, and for a meter's error. */
const SPECTRUM_SLACK = 0.003;

/** Whether any light has this chromaticity. */
export const isVisible = ([x, y]: Xy): boolean =>
  SPECTRUM_POINTS.every(([fromX, fromY], at) => {
    const [toX, toY] = SPECTRUM_POINTS[(at + 1) % SPECTRUM_POINTS.length];
    const outwards = (toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX);
    return outwards <= SPECTRUM_SLACK * Math.hypot(toX - fromX, toY - fromY);
  });

export function whiteOfXy(xy: Xy): White | null {
  const white = { kelvin: 0, duv: 0 };
  return measureXyz(...xyzOf(xy), white) ? white : null;
}

export const xyOf = (colour: CctColour | XyColour): Xy => (colour.model === 'xy' ? colour.xy : xyOfWhite(colour));

export function xyOfLinear(linear: Triple, primaries: Primaries): Xy | null {
  const [x, y, z] = transform(TO_XYZ[primaries], linear);
  const sum = x + y + z;
  return sum > 0 ? [x / sum, y / sum] : null;
}

/** RGB and HSI are both read and shown in `primaries`. */
export function readoutOf(colour: Colour, primaries: Primaries = '709'): Readout {
  if (colour.model === 'rgb' || colour.model === 'hsi') {
    const xy = xyOfLinear(linearOf(colour), primaries);
    return { rgb: bytesOf(colour), xy, white: xy && whiteOfXy(xy), inGamut: true };
  }
  if (colour.intensity === 0) return { rgb: [0, 0, 0], xy: null, white: null, inGamut: true };
  const xy = xyOf(colour);
  return {
    rgb: map3(codesOfLinear(linearOfXy(xy, colour.intensity, primaries)), toByte),
    xy,
    white: colour.model === 'xy' ? whiteOfXy(xy) : { kelvin: colour.kelvin, duv: colour.duv },
    inGamut: isInGamut(xy, primaries),
  };
}
