// The real engine on a simulated clock, with a picture that the test supplies.
import type * as z from 'zod';

import type { Triple } from '../../src/colour/colour';
import { createEngine } from '../../src/engine';
import type { Frame } from '../../src/engine/frameSource';
import type { DecoderPort } from '../../src/engine/playback/decoderPort';
import { findProfile } from '../../src/fixtures/library';
import { defaultGrid } from '../../src/model/cells';
import type { ProjectChange } from '../../src/model/change';
import { CHANNEL_ROLES, type ChannelRole, type ChannelType } from '../../src/model/channel';
import type { Tier } from '../../src/model/licence';
import type { writtenFixtureSchema } from '../../src/model/schema/fixture';
import { profileSchema, type channelSchema, type modeSchema } from '../../src/model/schema/profile';
import { projectSchema, type sourceSchema } from '../../src/model/schema/project';
import type { Project } from '../../src/model/types';
import type { EngineEvent } from '../../src/protocol/engine';
import { createRecordingTransport } from '../recordingTransport';
import { standInCamera } from './standInDecoders';

export type FixtureDraft = Partial<z.input<typeof writtenFixtureSchema>>;
export type Draft = Omit<z.input<typeof projectSchema>, 'fixtures'> & {
  fixtures?: FixtureDraft[];
  source?: z.input<typeof sourceSchema> | null;
};

/** A whole picture, or one colour (0–255) that fills it. */
type Picture = Frame | Triple;

/**
 * A project from as little as a person would write. Its source is a clip with the id `s0`, its fixtures' ids are `f0`, `f1` and so on, and
 * they use its first profile, or else generic RGB.
 */
export function makeProject({ source = { videoUri: 'clip.mov' }, ...draft }: Draft): Project {
  const profiles = (draft.profiles ?? []).map((profile) => profileSchema.parse(profile));
  const usualId = profiles[0]?.id ?? 'bundled:generic/rgb';
  const fixtures = (draft.fixtures ?? [{}]).map(({ profileId = usualId, ...fixture }, at) => {
    const profile = profiles.find(({ id }) => id === profileId) ?? findProfile(profileId);
    if (!profile) throw new Error(`There is no profile ${profileId}.`);
    if (!profiles.includes(profile)) profiles.push(profile);
    const mode = profile.modes.find(({ name }) => name === fixture.modeName) ?? profile.modes[0];
    return { id: `f${at}`, name: profile.name, profileId, modeName: mode.name, ...defaultGrid(mode), ...fixture };
  });
  return projectSchema.parse({ sources: source ? [{ id: 's0', ...source }] : [], ...draft, profiles, fixtures });
}

const isRole = (word: string): word is ChannelRole => CHANNEL_ROLES.some((role) => role === word);

/** A project with one fixture of a made-up mode. A channel may be given by its type or its role alone. */
export function lampOf(
  channels: (ChannelType | ChannelRole | z.input<typeof channelSchema>)[],
  fixture: FixtureDraft = {},
  mode: Partial<z.input<typeof modeSchema>> = {},
): Draft {
  const written = channels.map((channel) => {
    if (typeof channel !== 'string') return channel;
    return isRole(channel) ? { type: 'generic' as const, role: channel } : { type: channel };
  });
  return {
    profiles: [{ id: 'custom:lamp', name: 'Lamp', modes: [{ ...mode, channels: written }] }],
    fixtures: [fixture],
  };
}

export function paintFrame(width: number, height: number, colourAt: (x: number, y: number) => Triple): Frame {
  const pixels = new Uint8Array(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) pixels.set(colourAt(at % width, Math.floor(at / width)), 4 * at);
  return { width, height, pixels, serial: 0 };
}

export const rowOf = (...colours: Triple[]): Frame => paintFrame(colours.length, 1, (x) => colours[x]);

const frameOf = (picture: Picture) => (Array.isArray(picture) ? paintFrame(16, 9, () => picture) : picture);

/** Loads a project and switches Output on. With no picture, the clip's first frame is still on the way. */
export function startEngine(draft: Draft, picture: Picture | null, tier: Tier = 'pro') {
  const project = makeProject(draft);
  const transport = createRecordingTransport();
  const events: EngineEvent[] = [];
  const engine = createEngine<DecoderPort>({
    transport,
    openFrames: (frames) => frames,
    emit: (event) => events.push(structuredClone(event)),
  });
  let frame = frameOf(picture ?? [0, 0, 0]);
  let now = 0;

  engine.command({ type: 'tier', tier });
  engine.command({ type: 'load', project });
  if (picture) {
    const media = standInCamera(() => frame);
    engine.command({ type: 'media', sourceId: 's0', media, aspect: frame.width / frame.height });
  }
  engine.command({ type: 'output', on: true });

  const tick = (count = 1) => {
    for (let each = 0; each < count; each++) now = engine.tick(now);
  };
  const eventsOf = <Type extends EngineEvent['type']>(type: Type) =>
    events.filter((event): event is Extract<EngineEvent, { type: Type }> => event.type === type);

  return {
    engine,
    project,
    transport,
    tick,
    eventsOf,
    command: engine.command,
    change: (change: ProjectChange) => engine.command({ type: 'change', change }),
    status: () => eventsOf('status').at(-1)?.status,
    show(next: Picture) {
      frame = { ...frameOf(next), serial: frame.serial + 1 };
    },
    wait(milliseconds: number) {
      for (const until = now + milliseconds; now < until;) tick();
    },
    /** The first `count` levels of a universe two frames from now, by when any change has reached the wire. */
    levels(count = 512, universe = 1): number[] {
      tick(2);
      return Array.from(transport.last(universe)?.subarray(0, count) ?? []);
    },
  };
}

/** The 512 levels that a project sends on a universe for a still picture. */
export const levelsFor = (draft: Draft, picture: Picture, universe = 1): number[] =>
  startEngine(draft, picture).levels(512, universe);
