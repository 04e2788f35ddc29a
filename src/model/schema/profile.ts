import * as z from 'zod';

import { CHANNEL_ROLES, CHANNEL_TYPES, neutralValue } from '../channel';
import { RANGES } from '../limits';
import { oneOf, wholeWithin } from './fields';

const index = z.int().min(0);
const wideLevel = wholeWithin({ min: 0, max: 65535 });

/**
 * A run of DMX values and what its two ends mean, linear between: Kelvin on a CCT channel, −100…100 on a tint channel,
 * degrees on a hue channel, the coordinate on a CIE x or y channel, else 0…1. `dmx` counts to 65535 where the channel has
 * a fine half. The first band that holds a value encodes it.
 */
const bandSchema = z.object({ dmx: z.tuple([wideLevel, wideLevel]), value: z.tuple([z.number(), z.number()]) });

export const channelSchema = z
  .object({
    name: z.string().default(''),
    type: oneOf(CHANNEL_TYPES),
    defaultValue: wholeWithin(RANGES.level).optional(),
    fineOf: index.nullable().default(null),
    cell: index.optional(),
    kelvinRange: z.tuple([z.number().positive(), z.number().positive()]).optional(),
    role: oneOf(CHANNEL_ROLES).optional(),
    inverted: z.boolean().optional(),
    bands: z.array(bandSchema).min(1).optional(),
  })
  .transform((channel) => ({ ...channel, defaultValue: channel.defaultValue ?? neutralValue(channel) }));

export const modeSchema = z
  .object({
    name: z.string().default('Default'),
    channels: z.array(channelSchema).min(1, { error: 'needs at least one channel' }),
    pixelChannels: z.array(index).default([]),
    cellCount: wholeWithin(RANGES.cells).default(1),
    /** How many of the lamp's cells lie in one row, where they are not all in one. */
    cellCols: wholeWithin(RANGES.cells).optional(),
  })
  .superRefine((mode, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    const grouped = new Set(mode.pixelChannels);
    if (mode.pixelChannels.some((at) => at >= mode.channels.length)) {
      refuse('names a channel that the mode does not have (they count from 0)', 'pixelChannels');
    }
    mode.channels.forEach(({ fineOf, type, cell }, at) => {
      if (cell !== undefined && cell >= mode.cellCount) refuse('must be below cellCount', 'channels', at, 'cell');
      if (cell !== undefined && grouped.size > 0) refuse('can’t be used with pixelChannels', 'channels', at, 'cell');
      if (fineOf === null && type !== 'dimmerFine' && type !== 'gelFine') return;
      if (fineOf === null || mode.channels[fineOf]?.fineOf !== null) {
        refuse('must name the coarse channel of this fine one', 'channels', at, 'fineOf');
      } else if (grouped.has(at) !== grouped.has(fineOf)) {
        refuse('must repeat for each cell exactly when its coarse channel does', 'channels', at, 'fineOf');
      }
    });
  });

export const profileSchema = z.object({
  id: z.string().min(1),
  source: oneOf(['library', 'bundled', 'custom', 'csv', 'gdtf']).default('custom'),
  manufacturer: z.string().default(''),
  name: z.string(),
  modes: z.array(modeSchema).min(1, { error: 'needs at least one mode' }),
  /** The modes of an imported file that Dapple can't patch. */
  leftOut: z.array(z.object({ name: z.string(), reason: z.string() })).optional(),
});
