// The engine with several sources, on a simulated clock.
import type { Tier } from '../../src/model/licence';
import type { Project, Source } from '../../src/model/types';
import { rowOf, startEngine, type Draft } from './engine';
import { standInClip } from './standInDecoders';

export const solid = (id: string, r: number, g = 0, b = 0) => ({
  id,
  generatorType: 'solid' as const,
  params: { colour: { model: 'rgb' as const, r, g, b } },
});

export const clipSource = (id: string, fields: Partial<Source> = {}) => ({ id, videoUri: `${id}.mov`, ...fields });

export const withoutRepeats = <T>(values: T[]): T[] => values.filter((value, at) => value !== values[at - 1]);

export const stepsOf = (values: number[]): number[] => values.slice(1).map((value, at) => value - values[at]);

export function startTake(draft: Draft, tier?: Tier) {
  const run = startEngine(draft, null, tier);
  let { sources } = run.project;
  return {
    ...run,
    /** Eight seconds at 25 frames a second. Red is the frame's number times `step`, and green tells clips apart. */
    handIn(sourceId: string, { green = 0, step = 1, joins = false, ...plan } = {}) {
      const times = Array.from({ length: 201 }, (_, at) => 40 * at);
      const clip = standInClip({ times, pictureOf: (at) => rowOf([(at * step) % 256, green, 0]), ...plan });
      run.command({ type: 'media', sourceId, media: clip.decoder, aspect: 1, seconds: 8, joins });
      return clip;
    },
    set: (project: Partial<Project['project']>) => run.change({ project }),
    tune(id: string, fields: Partial<Source>) {
      run.change({ sources: (sources = sources.map((each) => (each.id === id ? { ...each, ...fields } : each))) });
    },
    /** A channel of universe 1 in each of the next frames. */
    record(frames: number, slot = 0): number[] {
      const from = run.transport.frames.length;
      const levels = () => run.transport.frames.slice(from).filter(({ universe }) => universe === 1);
      for (let ticks = 0; levels().length < frames && ticks < 20 * frames; ticks++) run.tick();
      return levels().map((frame) => frame.levels[slot]);
    },
  };
}
