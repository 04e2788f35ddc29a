import type { Colour } from '../../colour/colour';
import type { Range } from '../../model/limits';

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
export type Values<P extends Params> = { [Name in keyof P]: P[Name]['initial'] };

export const PALETTE_SIZE: Range = { min: 1, max: 8 };

/** Pixels are packed by `pack`, top row first. */
export interface Canvas {
  width: number;
  height: number;
  pixels: Int32Array;
}

export interface Painter<P extends Params> {
  /** Called before the first `paint`, and whenever a parameter changes. */
  tune(values: Values<P>): void;
  /** `time` is in seconds, and runs at the `speed` parameter. It must not allocate. */
  paint(time: number): void;
}

/** Its declared parameters give a generator its defaults, its checks and its controls. Without `speed` it is still. */
export interface Generator<P extends Params = Params> {
  name: string;
  needsPro?: boolean;
  /** Of its 16:9 picture. */
  width: number;
  params: P;
  start(canvas: Canvas): Painter<P>;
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
