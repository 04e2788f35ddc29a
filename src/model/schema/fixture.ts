import * as z from 'zod';

import { PRIMARIES } from '../../colour/colour';
import { STRAIGHT } from '../../colour/curve';
import { RANGES } from '../limits';
import { colourSchema, matchSchema } from './colour';
import { id, oneOf, optionalText, wholeWithin, within } from './fields';

const unit = within(RANGES.unit);
const position = within(RANGES.position).default(0);

const pointCount = { error: `must have ${RANGES.curvePoints.min} to ${RANGES.curvePoints.max} points` };
const curve = z
  .array(z.object({ x: unit, y: unit }))
  .min(RANGES.curvePoints.min, pointCount)
  .max(RANGES.curvePoints.max, pointCount)
  .refine((points) => new Set(points.map(({ x }) => x)).size === points.length, 'has two points at the same x')
  .transform((points) => [...points].sort((a, b) => a.x - b.x))
  .default(STRAIGHT);

export const fixtureSchema = z.object({
  id,
  name: z.string(),
  profileId: z.string({ error: 'must name a profile, such as bundled:generic/rgb' }),
  modeName: z.string(),
  startUniverse: wholeWithin(RANGES.universe).default(1),
  startAddress: wholeWithin(RANGES.address).default(1),
  rect: z.object({ x: position, y: position, w: unit.default(1), h: unit.default(1) }).prefault({}),
  rotation: within(RANGES.rotation).default(0),
  pixelCols: wholeWithin(RANGES.cells),
  pixelRows: wholeWithin(RANGES.cells),
  wiring: z
    .object({
      start: oneOf(['topLeft', 'topRight', 'bottomLeft', 'bottomRight']).default('topLeft'),
      direction: oneOf(['rows', 'columns']).default('rows'),
      snake: z.boolean().default(false),
    })
    .prefault({}),
  wholePixels: z.boolean().default(false),
  send: z.boolean().default(true),
  /** The source that it is pinned to. Null follows the live one. */
  sourceId: optionalText,
  dimmer: unit.default(1),
  /** In reading order. A cell past the end of the list is at full. */
  cellDimmers: z.array(unit).max(RANGES.cells.max).default([]),
  curves: z.object({ r: curve, g: curve, b: curve }).prefault({}),
  primaries: oneOf(PRIMARIES).default('709'),
  whiteMix: oneOf(['add', 'replace']).default('add'),
  colour: z
    .object({ use: oneOf(['filter', 'level', 'fixed']).default('filter'), value: colourSchema })
    .nullable()
    .default(null),
  /** A meter's reading, by which every colour that the lamp is sent is corrected. */
  match: matchSchema.nullable().default(null),
  /** Values for channels that the video does not drive, by the mode's channel index. */
  channelValues: z.record(z.string().regex(/^\d+$/), wholeWithin(RANGES.level)).default({}),
});

/** A fixture as a person may write it: what its profile can supply is optional. */
export const writtenFixtureSchema = fixtureSchema.partial({
  name: true,
  modeName: true,
  pixelCols: true,
  pixelRows: true,
});
