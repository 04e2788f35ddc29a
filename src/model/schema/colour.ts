import * as z from 'zod';

import { DUV_LIMIT, KELVIN_LIMITS, LEAST_Y, type Colour, type Grade } from '../../colour/colour';
import { round } from '../../colour/maths';
import { RANGES, type Range } from '../limits';
import { id, within } from './fields';

const level = within(RANGES.level);
const intensity = within(RANGES.unit).default(1);
const xy = z
  .tuple([within(RANGES.unit), within({ min: LEAST_Y, max: 1 })])
  .refine(([x, y]) => round(x + y, 9) <= 1, 'must add up to at most 1');

const white = z.object({
  kelvin: within(KELVIN_LIMITS),
  duv: within({ min: -DUV_LIMIT, max: DUV_LIMIT }).default(0),
});

export const matchSchema = z.object({ asked: white, read: white });

export const colourSchema = z.discriminatedUnion(
  'model',
  [
    z.object({ model: z.literal('rgb'), r: level, g: level, b: level }),
    z.object({ model: z.literal('hsi'), hue: within(RANGES.hue), saturation: within(RANGES.unit), intensity }),
    z.object({ model: z.literal('cct'), ...white.shape, intensity }),
    z.object({ model: z.literal('xy'), xy, intensity }),
  ],
  { error: 'must be one of rgb, hsi, cct, xy' },
) satisfies z.ZodType<Colour>;

export const swatchSchema = z.object({ id, name: z.string(), colour: colourSchema });

function triple(range: Range, neutral: number) {
  const value = within(range);
  return z.tuple([value, value, value]).default([neutral, neutral, neutral]);
}

export const gradeSchema = z.object({
  exposure: within(RANGES.exposure).default(0),
  saturation: within(RANGES.saturation).default(1),
  lift: triple(RANGES.lift, 0),
  gamma: triple(RANGES.gamma, 1),
  gain: triple(RANGES.gain, 1),
  pan: within(RANGES.pan).default(0),
  tilt: within(RANGES.tilt).default(0),
}) satisfies z.ZodType<Grade>;
