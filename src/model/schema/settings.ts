import * as z from 'zod';

import { RANGES } from '../limits';
import { colourSchema } from './colour';
import { oneOf, wholeWithin } from './fields';

const side = wholeWithin(RANGES.cells).optional();
const addedSchema = z.object({
  lampId: z.string(),
  modeName: z.string(),
  name: z.string(),
  pixelCols: side,
  pixelRows: side,
  wholePixels: z.boolean().optional(),
});

export const settingsSchema = z.object({
  theme: oneOf(['dark', 'light', 'system']).default('dark'),
  haptics: z.boolean().default(true),
  /** The picker's recent colours, newest first. */
  recentColours: z.array(colourSchema).default([]),
  /** How lamps were last added, newest first. */
  lastAdded: z.array(addedSchema).default([]),
});

export type Settings = z.output<typeof settingsSchema>;
