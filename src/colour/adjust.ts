// A colour keeps the model in which it was entered until a control of another model moves it.
import type { CctColour, Colour, HsiColour, Primaries, RgbColour, Triple, White } from './colour';
import { hueOfLinear, linearOf, linearOfXy } from './convert';
import { round } from './maths';
import { readoutOf, whiteOfXy, xyOf } from './readout';

export const DAYLIGHT: CctColour = { model: 'cct', kelvin: 5600, duv: 0, intensity: 1 };

export const rgbColour = ([r, g, b]: Triple): RgbColour => ({ model: 'rgb', r, g, b });

export const intensityOf = (colour: Colour): number =>
  colour.model === 'rgb' ? Math.max(colour.r, colour.g, colour.b) / 255 : colour.intensity;

/** A white keeps its hue at zero intensity. */
export function hsiOf(colour: Colour, primaries: Primaries = '709'): HsiColour {
  if (colour.model === 'hsi') return colour;
  if (colour.model === 'rgb') return { ...hueOfLinear(linearOf(colour)), intensity: intensityOf(colour) };
  return { ...hueOfLinear(linearOfXy(xyOf(colour), 1, primaries)), intensity: colour.intensity };
}

export const withIntensity = (colour: Colour, intensity: number): Colour => ({
  ...(colour.model === 'rgb' ? hsiOf(colour) : colour),
  intensity,
});

/** Where the Kelvin and tint controls stand. Unlike the readout, it outlasts zero intensity. */
export const whiteOf = (colour: Colour): White | null =>
  readoutOf(colour.model === 'rgb' ? colour : withIntensity(colour, 1)).white;

export const withWhite = (colour: Colour, change: Partial<White>): CctColour => ({
  ...DAYLIGHT,
  ...whiteOf(colour),
  ...change,
  intensity: intensityOf(colour),
});

/** Keeps a tint that the user set, but not one that an RGB or HSI colour happens to have. */
export const withPreset = (colour: Colour, kelvin: number): CctColour =>
  withWhite(colour, { kelvin, duv: colour.model === 'cct' ? colour.duv : 0 });

/** A meter's reading becomes Kelvin and tint where it has them, so that it can use a lamp's own white. */
export function storable(colour: Colour): Colour {
  if (colour.model !== 'xy') return colour;
  const { xy, intensity } = colour;
  const white = whiteOfXy(xy);
  if (!white) return colour;
  return { model: 'cct', kelvin: round(white.kelvin, 1), duv: round(white.duv, 6), intensity };
}
