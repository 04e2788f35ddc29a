// A colour keeps the model in which it was entered until a control of another model moves it.
import {
  KELVIN_LIMITS,
  type CctColour,
  type Colour,
  type HsiColour,
  type Primaries,
  type RgbColour,
  type Triple,
  type White,
  type XyColour,
} from './colour';
import { hueOfLinear, linearOf, linearOfXy } from './convert';
import { addMireds } from './kelvin';
import { clamp, round } from './maths';
import { readoutOf, whiteOfXy, xyOf } from './readout';

export const DAYLIGHT: CctColour = { model: 'cct', kelvin: 5600, duv: 0, intensity: 1 };

export const rgbColour = ([r, g, b]: Triple): RgbColour => ({ model: 'rgb', r, g, b });

export const intensityOf = (colour: Colour): number =>
  colour.model === 'rgb' ? Math.max(colour.r, colour.g, colour.b) / 255 : colour.intensity;

/** The intensity that a white keeps when it replaces this colour. RGB black was never given one, so it lights. */
export const keptIntensity = (colour: Colour): number => intensityOf(colour) || (colour.model === 'rgb' ? 1 : 0);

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
  intensity: keptIntensity(colour),
});

/** Keeps a tint that the user set, but not one that an RGB or HSI colour happens to have. */
export const withPreset = (colour: Colour, kelvin: number): CctColour =>
  withWhite(colour, { kelvin, duv: colour.model === 'cct' ? colour.duv : 0 });

/** The same white as an xy, which a lamp mixes from its colours instead of using its own white. */
export function asXy(white: CctColour): XyColour {
  const [x, y] = xyOf(white);
  // The greenest of the warmest whites lie past the edge of what a project can hold.
  const excess = Math.max(x + y, 1);
  const roundedX = round(x / excess, 8);
  return { model: 'xy', xy: [roundedX, round(Math.min(y / excess, 1 - roundedX), 8)], intensity: white.intensity };
}

/** Moves a white from where it is. An xy stays an xy, and a colour with no Kelvin stays as it is. */
export function movedWhite(colour: Colour, move: (white: White) => Partial<White>): Colour {
  const white = whiteOf(colour);
  if (!white) return colour;
  const moved = withWhite(colour, move(white));
  return colour.model === 'xy' ? asXy(moved) : moved;
}

/** Moves a white's Kelvin, as far as the range allows. */
export const withKelvin = (colour: Colour, move: (kelvin: number) => number): Colour =>
  movedWhite(colour, ({ kelvin }) => ({ kelvin: clamp(round(move(kelvin), 3), KELVIN_LIMITS.min, KELVIN_LIMITS.max) }));

/** Behind a CTO or CTB of so many mireds. */
export const withGel = (colour: Colour, mireds: number): Colour =>
  withKelvin(colour, (kelvin) => addMireds(kelvin, mireds));

/** A meter's reading becomes Kelvin and tint where it has them, so that it can use a lamp's own white. */
export function storable(colour: Colour): Colour {
  if (colour.model !== 'xy') return colour;
  const { xy, intensity } = colour;
  const white = whiteOfXy(xy);
  if (!white) return colour;
  return { model: 'cct', kelvin: round(white.kelvin, 1), duv: round(white.duv, 6), intensity };
}
