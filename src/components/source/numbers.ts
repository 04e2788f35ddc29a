// A source's numbers as the keypad takes them, so that the Stage and the Source screen set each in the same way.
import { speedFields, speedOf, speedRangeOf } from '../../engine/generators/speed';
import { trimSource, updateSource } from '../../model/edits';
import { refusalOf } from '../../model/fault';
import { findSource } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import { isStill } from '../../show/media/clipRules';
import { currentProject, edit } from '../../stores/project';
import { command } from '../../stores/show';
import type { NumberSpec } from '../keypad/entry';

export type End = 'in' | 'out';

/** A clip that moves, with its length in seconds. */
export interface Clip {
  source: Source;
  length: number;
}

/** False for a still picture, a camera and Solid. */
export const hasTime = (source: Source): boolean =>
  !!speedRangeOf(source) && !(source.kind === 'video' && isStill(source.videoUri ?? ''));

export const seek = ({ id }: Source, seconds: number): void => command({ type: 'seek', sourceId: id, seconds });

const secondsUpTo = (length: number) => ({
  unit: 's',
  decimals: 2,
  range: { min: 0, max: Math.ceil(Math.round(length * 1000) / 10) / 100 },
});

export function timeSpec({ source, length }: Clip, value: number): NumberSpec {
  return {
    ...secondsUpTo(length),
    label: 'Time',
    value,
    refuse(seconds) {
      if (seconds < source.in) return `That is before In (${source.in} s).`;
      return seconds > (source.out ?? Infinity) ? `That is after Out (${source.out} s).` : null;
    },
    onChange: (seconds) => seek(source, seconds),
  };
}

export function trimSpec({ source, length }: Clip, end: End): NumberSpec {
  const trimTo = (seconds: number) => (project: Project) => trimSource(project, source.id, { [end]: seconds }, length);
  return {
    ...secondsUpTo(length),
    label: end === 'in' ? 'In' : 'Out',
    value: source[end] ?? length,
    refuse: (seconds) => refusalOf(() => trimTo(seconds)(currentProject())),
    onChange: (seconds) => edit(trimTo(seconds)),
  };
}

export function speedSpec(source: Source) {
  const { id } = source;
  return {
    label: 'Speed',
    unit: '%',
    range: { min: 0, max: 100 * (speedRangeOf(source)?.max ?? 0) },
    value: 100 * speedOf(source),
    onChange: (percent: number, step?: object) =>
      edit((project) => updateSource(project, id, speedFields(findSource(project, id) ?? source, percent / 100)), step),
  } satisfies NumberSpec;
}
