import type { Colour, HsiColour, Primaries, Triple } from './colour';
import { xyOfWhite } from './kelvin';
import { clamp } from './maths';
import { FROM_XYZ, map3, transform, xyzOf, type Xy } from './primaries';
import { toCode, toLinear } from './srgb';

/** Scales linear light until its largest code value is `intensity`, which leaves its chromaticity alone. */
function atIntensity(linear: Triple, intensity: number): Triple {
  // Far outside the primaries, a negative part is the largest.
  const peak = Math.max(...map3(linear, Math.abs));
  const level = toLinear(intensity);
  return map3(linear, (part) => (part / peak) * level);
}

/** Linear light, negative where the chromaticity lies outside the primaries. */
export const linearOfXy = (xy: Xy, intensity: number, primaries: Primaries = '709'): Triple =>
  atIntensity(transform(FROM_XYZ[primaries], xyzOf(xy)), intensity);

/** Code values 0–1 at full intensity. A lamp's HSI is what graphics programs call HSV. */
const codesOfHue = (hue: number, saturation: number): Triple =>
  map3([5, 3, 1], (offset) => {
    const sector = (offset + hue / 60) % 6;
    return 1 - saturation * clamp(Math.min(sector, 4 - sector), 0, 1);
  });

/** Linear Rec.709, unclipped: a very warm white has negative blue. */
export function linearOf(colour: Colour): Triple {
  switch (colour.model) {
    case 'rgb':
      return map3(codesOf(colour), toLinear);
    case 'hsi':
      return atIntensity(map3(codesOfHue(colour.hue, colour.saturation), toLinear), colour.intensity);
    case 'cct':
      return linearOfXy(xyOfWhite(colour), colour.intensity);
    case 'xy':
      return linearOfXy(colour.xy, colour.intensity);
  }
}

/** Sheds the arithmetic's last digits, or 50% (exactly 127.5) could come back from linear light as 127. */
export const codesOfLinear = (linear: Triple): Triple => map3(linear, (part) => Math.round(toCode(part) * 1e12) / 1e12);

/** Rec.709 code values up to 1, unclipped like `linearOf`. */
export function codesOf(colour: Colour): Triple {
  if (colour.model === 'rgb') return [colour.r / 255, colour.g / 255, colour.b / 255];
  return codesOfLinear(linearOf(colour));
}

export const toByte = (code: number): number => Math.round(255 * clamp(code, 0, 1));

/** Rec.709 code values 0–255, clipped and rounded: what a screen or a picture holds. */
export const bytesOf = (colour: Colour): Triple => map3(codesOf(colour), toByte);

/** The colour at full intensity, clipped to its gamut. Grey has hue 0, and black saturation 0 too. */
export function hueOfLinear(linear: Triple): HsiColour {
  const peak = Math.max(...linear);
  const [r, g, b] = peak > 0 ? map3(linear, (part) => toCode(Math.max(part, 0) / peak)) : [1, 1, 1];
  const saturation = 1 - Math.min(r, g, b);
  const sector = r === 1 ? 6 + (g - b) / saturation : g === 1 ? 2 + (b - r) / saturation : 4 + (r - g) / saturation;
  const hue = saturation > 0 ? (60 * sector) % 360 : 0;
  return { model: 'hsi', hue, saturation, intensity: 1 };
}
