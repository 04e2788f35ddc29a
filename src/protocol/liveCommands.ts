// The commands that the screens give the engine. None of them is saved.
import * as z from 'zod';

import { MAX_CELLS, RANGES } from '../model/limits';
import { wholeWithin } from '../model/schema/fields';

const universe = wholeWithin(RANGES.universe);
const flag = z.boolean();

const watchSchema = z.object({
  cells: flag,
  /** A generator's frames. Clips and cameras reach the screen without the engine. */
  picture: flag,
  control: flag,
  playheads: flag.optional(),
  /** A source that the screens show in place of the live one. It plays for them alone, unless it is running. */
  previewId: z.string().optional(),
  // A fixture can run on past the last universe, and the screens still watch it.
  universes: z.array(z.int().min(1)).max(MAX_CELLS),
});

const chaseSchema = z.object({
  universe,
  /** At 0, the chase moves only by `testStep`. */
  stepsPerSecond: z.number().min(0),
});

export const liveCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('output'), on: flag }),
  z.object({ type: z.literal('blackout'), on: flag }),
  z.object({ type: z.literal('play'), on: flag }),
  z.object({ type: z.literal('backToOne') }),
  /** Moves a running or previewed clip, to a time counted from the start of its file. */
  z.object({ type: z.literal('seek'), sourceId: z.string(), seconds: z.number().min(0) }),
  z.object({ type: z.literal('takeControl') }),
  z.object({
    type: z.literal('testSet'),
    universe,
    address: wholeWithin(RANGES.address),
    value: wholeWithin(RANGES.level).nullable(),
  }),
  z.object({ type: z.literal('testChase'), chase: chaseSchema.nullable() }),
  z.object({ type: z.literal('testStep'), by: z.literal([1, -1]) }),
  z.object({ type: z.literal('testRelease') }),
  z.object({ type: z.literal('identify'), ids: z.array(z.string()).max(MAX_CELLS) }),
  z.object({ type: z.literal('watch'), watch: watchSchema }),
]);

/** What the visible screens show live. Status needs no subscription. */
export type Watch = z.output<typeof watchSchema>;
export type Chase = z.output<typeof chaseSchema>;
export type LiveCommand = z.output<typeof liveCommandSchema>;
