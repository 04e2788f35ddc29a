// A generator's time runs at its source's `speed` times its own `speed` parameter. The screens show the two as one.
import { RANGES, type Range } from '../../model/limits';
import type { Source } from '../../model/types';
import { generatorOf } from '.';

function speedParamOf(source: Source) {
  const param = generatorOf(source)?.params.speed;
  return param?.kind === 'number' ? param : null;
}

/** Null for a source that has no time: a camera, or Solid. */
export const speedRangeOf = (source: Source): Range | null =>
  source.kind === 'video' ? RANGES.speed : (speedParamOf(source)?.range ?? null);

export function speedOf(source: Source): number {
  const param = speedParamOf(source);
  return source.speed * (param ? Number(source.params.speed ?? param.initial) : 1);
}

/** The fields that give a source this speed. The parameter carries only what is beyond the source's own range. */
export function speedFields(source: Source, speed: number): Partial<Source> {
  if (!speedParamOf(source)) return { speed };
  const { max } = RANGES.speed;
  return { speed: Math.min(speed, max), params: { ...source.params, speed: Math.max(1, speed / max) } };
}
