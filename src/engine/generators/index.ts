import { Fault } from '../../model/fault';
import type { Tier } from '../../model/licence';
import type { GeneratorType, Source } from '../../model/types';
import { chase } from './chase';
import { colourBars } from './colourBars';
import { PALETTE_SIZE, type GeneratedFrame, type Generator, type Param } from './generator';
import { gradientSweep } from './gradientSweep';
import { noiseFire } from './noiseFire';
import { reactionDiffusion } from './reactionDiffusion';
import { solid } from './solid';
import { television } from './television';

export const GENERATORS: Record<GeneratorType, Generator> = {
  solid,
  colourBars,
  gradientSweep,
  chase,
  noiseFire,
  television,
  reactionDiffusion,
};

type Chosen = Pick<Source, 'kind' | 'generatorType' | 'params'>;

export function generatorOf(source: Chosen | null): Generator | null {
  return source?.kind === 'generator' && source.generatorType ? GENERATORS[source.generatorType] : null;
}

export function isLocked(source: Chosen | null, tier: Tier): boolean {
  return tier !== 'pro' && generatorOf(source)?.needsPro === true;
}

function requirement(param: Param, value: Source['params'][string]): string | null {
  if (param.kind === 'colour') return typeof value === 'object' && !Array.isArray(value) ? null : 'a colour';
  if (param.kind === 'number') {
    const { min, max } = param.range;
    return typeof value === 'number' && value >= min && value <= max ? null : `a number from ${min} to ${max}`;
  }
  const { min, max } = PALETTE_SIZE;
  return Array.isArray(value) && value.length >= min && value.length <= max
    ? null
    : `a list of ${min} to ${max} colours`;
}

/** Refuses parameters that the source's generator does not declare, or not with such a value. */
export function checkGeneratorParams(source: Chosen, index: number): void {
  const generator = generatorOf(source);
  if (!generator) return;
  const names = Object.keys(generator.params);
  for (const [name, value] of Object.entries(source.params)) {
    if (!names.includes(name))
      throw new Fault(`Source ${index + 1}: params.${name} is unknown: ${generator.name} takes ${names.join(', ')}.`);
    const wanted = requirement(generator.params[name], value);
    if (wanted) throw new Fault(`Source ${index + 1}: params.${name} must be ${wanted}.`);
  }
}

export interface GeneratorSource {
  /** The frame at a time of its own, in milliseconds. It is valid until the next call. */
  frameAt(time: number): GeneratedFrame;
  /** Makes its frames fine enough for a rig's cells. */
  resolve(grids: Float64Array): void;
  /** How fast that time runs: its `speed` parameter. */
  pace(): number;
  setParams(params: Source['params']): void;
}

export function createGeneratorSource(source: Chosen): GeneratorSource {
  const generator = generatorOf(source);
  if (!generator) throw new Error('The source is not a generator.');
  const values: Source['params'] = {};

  let painter = generator.start();
  let speed = 0;
  let reached = 0;
  let painted = NaN;
  let serial = 0;
  let rig: Float64Array = new Float64Array(0);

  const setParams = (params: Source['params']) => {
    for (const [name, { initial }] of Object.entries(generator.params)) values[name] = params[name] ?? initial;
    speed = typeof values.speed === 'number' ? values.speed : 0;
    painter.tune(values);
    painted = NaN;
  };
  setParams(source.params);

  return {
    setParams,
    pace: () => speed,
    resolve(grids) {
      const { pixels } = painter.frame;
      painter.resolve?.((rig = grids));
      if (painter.frame.pixels !== pixels) painted = NaN;
    },
    frameAt(time) {
      // A painter may build each frame on the last, so it can only go forwards.
      if (time < reached) {
        painter = generator.start();
        painter.resolve?.(rig);
        painter.tune(values);
      }
      const { frame } = painter;
      if (painted !== time) {
        painter.paint(time / 1000);
        painted = reached = time;
        frame.serial = ++serial;
        if (frame.folded) frame.folded.serial = serial;
      }
      return frame;
    },
  };
}
