import * as z from 'zod';

import {
  ALL_CONTROL_CHANNELS,
  CONTROL_CHANNELS,
  lastControlAddress,
  MAX_CELLS,
  MAX_GROUPS,
  MAX_SOURCES,
  MAX_TARGETS,
  MAX_UNIVERSES,
  RANGES,
} from '../limits';
import { colourSchema, gradeSchema, swatchSchema } from './colour';
import { date, id, oneOf, optionalText, wholeWithin, within } from './fields';
import { fixtureSchema } from './fixture';
import { profileSchema } from './profile';
import { targetSchema } from './target';

export const FORMAT_VERSION = 2;

const seconds = z.number({ error: 'must be a number of seconds' }).min(0);

export const sourceSchema = z
  .object({
    id,
    /** Null takes the clip's or the generator's own. */
    name: z
      .string()
      .trim()
      .transform((name) => name || null)
      .nullable()
      .default(null),
    kind: oneOf(['video', 'camera', 'uvc', 'generator']).optional(),
    videoUri: optionalText,
    optimizedUri: optionalText,
    /** The camera or capture device. Null takes the first of its kind. */
    deviceId: optionalText,
    generatorType: oneOf([
      'solid',
      'colourBars',
      'gradientSweep',
      'chase',
      'noiseFire',
      'television',
      'reactionDiffusion',
    ])
      .nullable()
      .default(null),
    params: z
      .record(
        z.string(),
        z.union([z.number(), colourSchema, z.array(colourSchema)], {
          error: 'must be a number, a colour or a list of colours',
        }),
      )
      .default({}),
    loop: z.boolean().default(true),
    speed: within(RANGES.speed).default(1),
    /** A clip plays the frames from `in` up to, but not including, `out`. Null is its end. */
    in: seconds.default(0),
    out: seconds.nullable().default(null),
  })
  .transform((source) => ({ ...source, kind: source.kind ?? (source.generatorType ? 'generator' : 'video') }))
  .refine((source) => source.kind !== 'video' || source.videoUri, { path: ['videoUri'], error: 'must name a clip' })
  .refine((source) => source.kind !== 'generator' || source.generatorType, {
    path: ['generatorType'],
    error: 'must name a generator',
  })
  .refine((source) => source.in < (source.out ?? Infinity), { path: ['in'], error: 'must come before out' });

export const outputSchema = z.object({
  protocol: oneOf(['sacn', 'artnet', 'off']).default('sacn'),
  iface: oneOf(['wifi', 'ethernet']).nullable().default(null),
  ifaceName: optionalText,
  targets: z.array(targetSchema).max(MAX_TARGETS, `can list at most ${MAX_TARGETS} addresses`).default([]),
  sync: z.boolean().default(false),
  priority: wholeWithin(RANGES.priority).default(100),
  fps: wholeWithin(RANGES.fps).default(RANGES.fps.max),
  artnetFirstUniverse: z.literal([0, 1], { error: 'must be 0 or 1' }).default(0),
  hdmiMode: oneOf(['off', 'mirror', 'clean']).default('off'),
});

export const inputSchema = z
  .object({
    enabled: z.boolean().default(false),
    protocol: oneOf(['sacn', 'artnet']).default('sacn'),
    universe: wholeWithin(RANGES.universe).default(10),
    startAddress: wholeWithin(RANGES.controlAddress).default(1),
    channels: z
      .literal([CONTROL_CHANNELS, ALL_CONTROL_CHANNELS], {
        error: `must be ${CONTROL_CHANNELS} or ${ALL_CONTROL_CHANNELS}`,
      })
      .default(CONTROL_CHANNELS),
  })
  .refine(({ startAddress, channels }) => startAddress <= lastControlAddress(channels), {
    path: ['startAddress'],
    error: `must be at most ${lastControlAddress(ALL_CONTROL_CHANNELS)} for ${ALL_CONTROL_CHANNELS} channels`,
  });

export const mergeRuleSchema = z.object({
  universe: wholeWithin(RANGES.universe),
  mode: oneOf(['htp', 'ltp', 'off']).default('htp'),
});

/** A saved selection, in the order in which its fixtures were chosen. */
const groupSchema = z.object({
  name: z.string({ error: 'must name the group' }).trim().min(1, 'must name the group'),
  fixtureIds: z.array(z.string()).max(MAX_CELLS).default([]),
});

export const projectSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION).default(FORMAT_VERSION),
  project: z
    .object({
      id,
      name: z.string().default('Untitled'),
      createdAt: date,
      updatedAt: date,
      fileUri: optionalText,
      /** The live source. Null takes the first. */
      sourceId: optionalText,
      /** The seconds over which a source goes live. */
      fade: within(RANGES.fade).default(0),
      master: within(RANGES.unit).default(1),
      /** The Stage's Lock. */
      locked: z.boolean().default(false),
      grade: gradeSchema.prefault({}),
      swatches: z.array(swatchSchema).default([]),
    })
    .prefault({}),
  sources: z.array(sourceSchema).max(MAX_SOURCES, `can list at most ${MAX_SOURCES} sources`).default([]),
  fixtures: z.array(fixtureSchema).max(MAX_CELLS).default([]),
  groups: z.array(groupSchema).max(MAX_GROUPS, `can list at most ${MAX_GROUPS} groups`).default([]),
  profiles: z.array(profileSchema).default([]),
  output: outputSchema.prefault({}),
  input: inputSchema.prefault({}),
  mergeRules: z
    .array(mergeRuleSchema)
    .refine(
      (rules) => rules.filter(({ mode }) => mode !== 'off').length <= MAX_UNIVERSES,
      `can merge at most ${MAX_UNIVERSES} universes`,
    )
    .default([]),
});
