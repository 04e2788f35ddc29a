import { clamp } from '../../colour/maths';
import { TINT_RANGE } from '../../colour/tint';
import type { Scale } from '../kit/Slider';

export const KELVIN_RANGE = { min: 1500, max: 20000 } as const;
export const KELVIN_PRESETS = [2700, 3200, 4300, 5600, 6500];

const WARMEST = 1 / KELVIN_RANGE.min;
const SPAN = 1 / KELVIN_RANGE.max - WARMEST;

/** Even in mireds, as the eye and gels see it. A drag lands on tens of Kelvin. */
export const KELVIN_SCALE: Scale = {
  toPlace: (kelvin) => clamp((1 / kelvin - WARMEST) / SPAN, 0, 1),
  toValue: (place) => 10 * Math.round(0.1 / (WARMEST + SPAN * clamp(place, 0, 1))),
};

/** A drag lands on whole tints. */
export const TINT_SCALE: Scale = {
  toPlace: (tint) => clamp((1 + tint / TINT_RANGE.max) / 2, 0, 1),
  toValue: (place) => Math.round(TINT_RANGE.max * (2 * clamp(place, 0, 1) - 1)),
};
