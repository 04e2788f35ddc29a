import type { Grade, Triple } from './colour';
import { clamp } from './maths';
import { map3 } from './primaries';
import { toCode, toLinear } from './srgb';

/** Each colour's share of luminance. */
export const LUMA: Triple = [0.2126, 0.7152, 0.0722];

export const luminanceOf = (r: number, g: number, b: number): number => LUMA[0] * r + LUMA[1] * g + LUMA[2] * b;

/** Exposure, lift, gain and gamma for one colour (0 is red): the part of the grade before saturation. */
export function gradeTone({ exposure, lift, gamma, gain }: Grade, colour: number, code: number): number {
  const exposed = exposure === 0 ? code : toCode(Math.min(toLinear(code) * 2 ** exposure, 1));
  return clamp(gain[colour] * (exposed + lift[colour] * (1 - exposed)), 0, 1) ** (1 / gamma[colour]);
}

/** Whether the grade changes any pixel's colour. Pan and tilt only move pixels. */
export function changesColour({ exposure, saturation, lift, gamma, gain }: Grade): boolean {
  let changes = exposure !== 0 || saturation !== 1;
  for (let colour = 0; colour < 3; colour++)
    changes ||= lift[colour] !== 0 || gamma[colour] !== 1 || gain[colour] !== 1;
  return changes;
}

/** One pixel's graded code values, 0–1. */
export function gradeColour(grade: Grade, codes: Triple): Triple {
  const toned = map3([0, 1, 2], (colour) => gradeTone(grade, colour, codes[colour]));
  const luminance = luminanceOf(...toned);
  return map3(toned, (value) => clamp(luminance + grade.saturation * (value - luminance), 0, 1));
}
