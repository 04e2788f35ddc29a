// The schemas' types, importable without the schemas: the engine's bundle holds no zod.
import type * as z from 'zod';

import type { swatchSchema } from './schema/colour';
import type { fixtureSchema } from './schema/fixture';
import type { channelSchema, modeSchema, profileSchema } from './schema/profile';
import type { inputSchema, mergeRuleSchema, outputSchema, projectSchema, sourceSchema } from './schema/project';

/** Everything in a `.dapple` file, with every default filled in. Never changed in place. */
export type Project = z.output<typeof projectSchema>;
export type Source = z.output<typeof sourceSchema>;
export type GeneratorType = NonNullable<Source['generatorType']>;
export type Fixture = z.output<typeof fixtureSchema>;
export type Group = Project['groups'][number];
export type Rect = Fixture['rect'];
export type Wiring = Fixture['wiring'];
export type FixtureColour = NonNullable<Fixture['colour']>;
export type Profile = z.output<typeof profileSchema>;
export type Mode = z.output<typeof modeSchema>;
export type Channel = z.output<typeof channelSchema>;
export type Band = NonNullable<Channel['bands']>[number];
export type Swatch = z.output<typeof swatchSchema>;
export type OutputConfig = z.output<typeof outputSchema>;
export type WrittenTarget = OutputConfig['targets'][number];
export type InputConfig = z.output<typeof inputSchema>;
export type Protocol = InputConfig['protocol'];
export type MergeRule = z.output<typeof mergeRuleSchema>;
