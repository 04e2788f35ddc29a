import { TINT_PER_DUV, type Triple, type White } from '../../colour/colour';
import { luminanceOf } from '../../colour/grade';
import { measureWhite } from '../../colour/kelvin';
import { toLinear } from '../../colour/srgb';
import type { Drive } from '../../model/drive';
import type { Planes } from '../sampling/planes';
import { NOISE } from './encoding';
import type { Look } from './look';

/** Below this, a cell is too dark for its Kelvin to be trusted. */
const DARKEST_WHITE = 0.1;

type Primary = keyof Planes;

/** A value for each cell that channels read. `…Left` is what remains of a primary once the white is taken out. */
export type Signal = Exclude<Drive, 'zero'> | `${Primary}Left`;

/** What signals are worked out from. After the last of several cells comes their mean, for the shared channels. */
export interface Cells {
  means: Planes;
  colours: Planes;
  look: Look;
  /** The picked colour's code values. */
  picked: Triple;
  master: number;
}

/** A signal's values, of which channels read those from `first` up to `end`. A cell that is not written holds. */
export interface Track {
  values: Float64Array;
  first: number;
  end: number;
  fill: Fill;
}

type Fill = (cells: Cells, track: Track) => void;

const white: Fill = ({ colours: { red, green, blue } }, { values, first, end }) => {
  for (let cell = first; cell < end; cell++) {
    const r = red[cell];
    const g = green[cell];
    const b = blue[cell];
    values[cell] = r < g ? (r < b ? r : b) : g < b ? g : b;
  }
};

const peak: Fill = ({ colours: { red, green, blue } }, { values, first, end }) => {
  for (let cell = first; cell < end; cell++) values[cell] = Math.max(red[cell], green[cell], blue[cell]);
};

const luminance: Fill = ({ colours: { red, green, blue } }, { values, first, end }) => {
  for (let cell = first; cell < end; cell++) values[cell] = luminanceOf(red[cell], green[cell], blue[cell]);
};

const left =
  (primary: Primary): Fill =>
  (cells, track) => {
    white(cells, track);
    const { values, first, end } = track;
    const whole = cells.colours[primary];
    for (let cell = first; cell < end; cell++) values[cell] = whole[cell] - values[cell];
  };

/** An emitter that looks like two parts of one primary and one of another. */
const blend =
  (major: Primary, minor: Primary): Fill =>
  (cells, track) => {
    white(cells, track);
    const { values, first, end } = track;
    const { [major]: most, [minor]: least } = cells.colours;
    for (let cell = first; cell < end; cell++) {
      values[cell] = Math.min(most[cell] - values[cell], 2 * (least[cell] - values[cell]));
    }
  };

const passed =
  (primary: Primary): Fill =>
  ({ colours: { red, green, blue, [primary]: part } }, { values, first, end }) => {
    for (let cell = first; cell < end; cell++) {
      const most = Math.max(red[cell], green[cell], blue[cell]);
      if (most > NOISE) values[cell] = Math.max(part[cell], 0) / most;
    }
  };

const hue: Fill = ({ colours: { red, green, blue } }, { values, first, end }) => {
  for (let cell = first; cell < end; cell++) {
    const r = red[cell];
    const g = green[cell];
    const b = blue[cell];
    const most = Math.max(r, g, b);
    const chroma = most - Math.min(r, g, b);
    if (most <= NOISE) continue;
    if (chroma <= NOISE) values[cell] = 0;
    else if (most === r) values[cell] = b - g > NOISE ? 360 - (60 * (b - g)) / chroma : (60 * (g - b)) / chroma;
    else values[cell] = most === g ? 120 + (60 * (b - r)) / chroma : 240 + (60 * (r - g)) / chroma;
  }
};

const saturation: Fill = ({ colours: { red, green, blue } }, { values, first, end }) => {
  for (let cell = first; cell < end; cell++) {
    const most = Math.max(red[cell], green[cell], blue[cell]);
    if (most > NOISE) values[cell] = 1 - Math.max(Math.min(red[cell], green[cell], blue[cell]), 0) / most;
  }
};

const open: Fill = ({ look: { cells, dimmer, cellDimmers }, master }, { values }) => {
  values[cells] = 0;
  for (let cell = 0; cell < cells; cell++) {
    const lit = dimmer * master > 0 && (cellDimmers === null || cellDimmers[cell] > 0);
    values[cell] = lit ? 1 : 0;
    if (lit) values[cells] = 1;
  }
};

const measured: White = { kelvin: 0, duv: 0 };

const whiteness =
  (part: keyof White, scale: number): Fill =>
  ({ means: { red, green, blue }, picked }, { values, first, end }) => {
    for (let cell = first; cell < end; cell++) {
      const r = red[cell] * picked[0];
      const g = green[cell] * picked[1];
      const b = blue[cell] * picked[2];
      if (Math.max(r, g, b) + NOISE < DARKEST_WHITE) continue;
      if (measureWhite(toLinear(r), toLinear(g), toLinear(b), measured)) values[cell] = measured[part] * scale;
    }
  };

/** Each has a loop of its own, since a call for every cell would cost more than the arithmetic. */
export const FILLS: Record<Exclude<Signal, Primary>, Fill> = {
  white,
  amber: blend('red', 'green'),
  lime: blend('green', 'red'),
  luminance,
  peak,
  open,
  redLeft: left('red'),
  greenLeft: left('green'),
  blueLeft: left('blue'),
  redPassed: passed('red'),
  greenPassed: passed('green'),
  bluePassed: passed('blue'),
  hue,
  saturation,
  kelvin: whiteness('kelvin', 1),
  tint: whiteness('duv', TINT_PER_DUV),
};
