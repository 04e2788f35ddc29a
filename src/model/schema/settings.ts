import * as z from 'zod';

import { colourSchema } from './colour';
import { oneOf } from './fields';

export const settingsSchema = z.object({
  theme: oneOf(['dark', 'light', 'system']).default('dark'),
  haptics: z.boolean().default(true),
  /** The picker's recent colours, newest first. */
  recentColours: z.array(colourSchema).default([]),
});

export type Settings = z.output<typeof settingsSchema>;
