import type { Colour } from '../../colour/colour';
import { DEFAULT_ASPECT, type Range } from '../../model/limits';
import type { Frame } from '../frameSource';
import type { FoldedFrame } from './folded';

export interface NumberParam {
  kind: 'number';
  label: string;
  initial: number;
  range: Range;
  /** How its control writes it. A `percent` is stored as 0–1. */
  unit: 'times' | 'percent' | 'degrees';
}

interface ColourParam {
  kind: 'colour';
  label: string;
  initial: Colour;
}

export interface PaletteParam {
  kind: 'palette';
  label: string;
  initial: Colour[];
}

export type Param = NumberParam | ColourParam | PaletteParam;
type Params = Record<string, Param>;
type Values<P extends Params> = { [Name in keyof P]: P[Name]['initial'] };

export const PALETTE_SIZE: Range = { min: 1, max: 8 };

/** It is shown at 16:9, whatever its size. */
export interface GeneratedFrame extends Frame {
  /** The same picture in fewer bytes. */
  folded?: FoldedFrame;
}

/** A picture with square pixels, which are packed by `pack`, top row first. */
export function createCanvas(width: number) {
  const height = Math.round(width / DEFAULT_ASPECT);
  const pixels = new Int32Array(width * height);
  return { width, height, pixels, frame: { width, height, pixels: new Uint8Array(pixels.buffer), serial: 0 } };
}

interface Painter<P extends Params> {
  /** What `paint` draws on. `resolve` and `tune` may change its size. */
  frame: GeneratedFrame;
  /** Makes the frame fine enough for a rig's cells. */
  resolve?(grids: Float64Array): void;
  /** Called before the first `paint`, and whenever a parameter changes. */
  tune(values: Values<P>): void;
  /** `time` is in seconds, and runs at the `speed` parameter. It must not allocate. */
  paint(time: number): void;
}

/** Its declared parameters give a generator its defaults, its checks and its controls. Without `speed` it is still. */
export interface Generator<P extends Params = Params> {
  name: string;
  needsPro?: boolean;
  params: P;
  start(): Painter<P>;
}

export const defineGenerator = <P extends Params>(generator: Generator<P>): Generator => generator as Generator;

const number = (label: string, unit: NumberParam['unit'], initial: number, min: number, max: number): NumberParam => ({
  kind: 'number',
  label,
  unit,
  initial,
  range: { min, max },
});

export const speed = (initial = 1, max = 8) => number('Speed', 'times', initial, 0, max);
export const scale = (min = 0.1, max = 4) => number('Scale', 'times', 1, min, max);
export const direction = () => number('Direction', 'degrees', 0, -180, 180);
export const percent = (label: string, initial: number) => number(label, 'percent', initial, 0, 1);
export const colour = (label: string, initial: Colour): ColourParam => ({ kind: 'colour', label, initial });
export const palette = (...initial: Colour[]): PaletteParam => ({ kind: 'palette', label: 'Palette', initial });
export const rgb = (r: number, g: number, b: number): Colour => ({ model: 'rgb', r, g, b });
