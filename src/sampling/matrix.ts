import type { Triple } from '../colour/colour';
import type { Matrix, Yuv } from './frame';

/** Red's and blue's shares of luma. */
const WEIGHTS: Record<Matrix, { red: number; blue: number }> = {
  rec601: { red: 0.299, blue: 0.114 },
  rec709: { red: 0.2126, blue: 0.0722 },
  rec2020: { red: 0.2627, blue: 0.0593 },
};

/** From a frame's samples to code values of 0–1: each colour is `luma` × (Y − `black`), plus its part of U and V. */
export interface YuvMatrix {
  black: number;
  luma: number;
  /** The U and V of grey, from which the four factors count. */
  neutral: number;
  redV: number;
  greenU: number;
  greenV: number;
  blueU: number;
}

export function matrixOf({ bits, matrix, fullRange }: Omit<Yuv, 'layout'>): YuvMatrix {
  const { red, blue } = WEIGHTS[matrix];
  const green = 1 - red - blue;
  const scale = 2 ** (bits - 8);
  const chromaRange = fullRange ? 2 ** bits - 1 : 224 * scale;
  const redV = (2 * (1 - red)) / chromaRange;
  const blueU = (2 * (1 - blue)) / chromaRange;
  return {
    black: fullRange ? 0 : 16 * scale,
    luma: 1 / (fullRange ? 2 ** bits - 1 : 219 * scale),
    neutral: 128 * scale,
    redV,
    greenU: (-blueU * blue) / green,
    greenV: (-redV * red) / green,
    blueU,
  };
}

/** Unclipped. */
export function rgbOf(
  { black, luma, neutral, redV, greenU, greenV, blueU }: YuvMatrix,
  y: number,
  u: number,
  v: number,
): Triple {
  const grey = luma * (y - black);
  return [
    grey + redV * (v - neutral),
    grey + greenU * (u - neutral) + greenV * (v - neutral),
    grey + blueU * (u - neutral),
  ];
}
