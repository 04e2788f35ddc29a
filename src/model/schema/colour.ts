import * as z from 'zod';

import { DUV_LIMIT, KELVIN_LIMITS, type Colour, type Grade } from '../../colour/colour';
import { RANGES, type Range } from '../limits';
import { id, within } from './fields';

const level = within(RANGES.level);
const intensity = within(RANGES.unit).default(1);

export const colourSchema = z.discriminatedUnion(
  'model',
  [
    z.object({ model: z.literal('rgb'), r: level, g: level, b: level }),
    z.object({ model: z.literal('hsi'), hue: within(RANGES.hue), saturation: within(RANGES.unit), intensity }),
    z.object({
      model: z.literal('cct'),
      kelvin: within(KELVIN_LIMITS),
      duv: within({ min: -DUV_LIMIT, max: DUV_LIMIT }).default(0),
      intensity,
    }),
  ],
  { error: 'must be one of rgb, hsi, cct' },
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
