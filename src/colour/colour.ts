/** A colour exactly as the user entered it. Every readout derives from it; none is stored. */
export type Colour = RgbColour | HsiColour | CctColour | XyColour;

/** Rec.709 code values, 0–255. */
export interface RgbColour {
  model: 'rgb';
  r: number;
  g: number;
  b: number;
}

/** Hue in degrees; saturation and intensity 0–1. */
export interface HsiColour {
  model: 'hsi';
  hue: number;
  saturation: number;
  intensity: number;
}

/** A place beside the Planckian locus. Duv is the distance from it in CIE 1960 uv; plus is green. */
export interface White {
  kelvin: number;
  duv: number;
}

export interface CctColour extends White {
  model: 'cct';
  intensity: number;
}

/** A colour meter's reading, in CIE 1931. Unlike RGB and HSI, it may lie outside Rec.709. */
export interface XyColour {
  model: 'xy';
  xy: [x: number, y: number];
  intensity: number;
}

/** At y = 0 a colour has no luminance. */
export const LEAST_Y = 0.001;

export const PRIMARIES = ['709', 'P3', '2020'] as const;
export type Primaries = (typeof PRIMARIES)[number];

/** A colour outside these has no Kelvin. */
export const KELVIN_LIMITS = { min: 1000, max: 20000 } as const;
export const DUV_LIMIT = 0.05;

/** Tint ±100 is Duv ±0.02. */
export const TINT_PER_DUV = 5000;

export interface CurvePoint {
  x: number;
  y: number;
}

export type Triple = [number, number, number];

export interface Grade {
  exposure: number;
  saturation: number;
  lift: Triple;
  gamma: Triple;
  gain: Triple;
  pan: number;
  tilt: number;
}

/** Leaves the picture as it is. A new one each time, since the console's channels write into theirs. */
export const neutralGrade = (): Grade => ({
  exposure: 0,
  saturation: 1,
  lift: [0, 0, 0],
  gamma: [1, 1, 1],
  gain: [1, 1, 1],
  pan: 0,
  tilt: 0,
});
