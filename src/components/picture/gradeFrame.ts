// One pass, in whole numbers, from a frame as it arrived to graded RGBA.
import { toByte } from '../../colour/convert';
import { clamp } from '../../colour/maths';
import {
  isSameFormat,
  isYuv,
  placeIn,
  planesOf,
  WIDEST_FRAME,
  type FrameFormat,
  type PixelFrame,
} from '../../sampling/frame';
import { matrixOf, rgbOf, type YuvMatrix } from '../../sampling/matrix';
import { TONE_STEPS, type GradeTables } from './gradeTables';

/** The bits after the point in a part's two halves. */
const POINT = 6;
/** For red, green and blue in turn: a code's share of the grey in the high 16 bits, and its own part in the low 16. */
const PARTS = new Int32Array(3 * TONE_STEPS);

/**
 * The graded pixel for each U, V and Y, or 0 until a frame needs it. A clip has far fewer colours than pixels, and the
 * part that it never uses takes no memory.
 */
const PIXELS = new Int32Array(1 << 24);
const USED_CHROMAS = new Uint8Array(1 << 16);

/** The row in hand, graded but not yet panned. */
const ROW = new Int32Array(WIDEST_FRAME + 1);

let loaded: { format: FrameFormat; tables: GradeTables } | undefined;

function load({ width, height, planar }: FrameFormat, tables: GradeTables): void {
  const format = { width, height, planar };
  if (loaded?.tables === tables && isSameFormat(loaded.format, format)) return;
  loaded = { format, tables };
  const { tones, saturation, grey } = tables;
  for (let at = 0; at < PARTS.length; at++) {
    const colour = Math.floor(at / TONE_STEPS);
    const tone = tones[4 * (at % TONE_STEPS) + colour] << POINT;
    PARTS[at] = (Math.round(tone * grey[colour]) << 16) | Math.round(tone * saturation + 2 ** (POINT - 1));
  }
  for (let chroma = 0; (chroma = USED_CHROMAS.indexOf(1, chroma)) >= 0; USED_CHROMAS[chroma] = 0) {
    PIXELS.fill(0, chroma << 8, (chroma + 1) << 8);
  }
}

/** Saturation can take a code this far below black or above white. */
const MARGIN = 256;
/** Clips a code with no branch, since grain makes one unpredictable. */
const BYTES = Uint8Array.from({ length: 256 + 2 * MARGIN }, (_, at) => clamp(at - MARGIN, 0, 255));

/** A graded, little-endian RGBA pixel from three codes. */
function gradeRgb(r: number, g: number, b: number): number {
  const ofRed = PARTS[r];
  const ofGreen = PARTS[256 + g];
  const ofBlue = PARTS[512 + b];
  const grey = (ofRed + ofGreen + ofBlue) >> 16;
  const red = (grey + (ofRed & 0xffff)) >> POINT;
  const green = (grey + (ofGreen & 0xffff)) >> POINT;
  const blue = (grey + (ofBlue & 0xffff)) >> POINT;
  return BYTES[MARGIN + red] | (BYTES[MARGIN + green] << 8) | (BYTES[MARGIN + blue] << 16) | (255 << 24);
}

/** Fills one entry of `PIXELS`, and returns it. */
function gradeYuv(entry: number, matrix: YuvMatrix): number {
  const rgb = rgbOf(matrix, entry & 255, entry >> 16, (entry >> 8) & 255);
  USED_CHROMAS[entry >> 8] = 1;
  return (PIXELS[entry] = gradeRgb(toByte(rgb[0]), toByte(rgb[1]), toByte(rgb[2])));
}

/** Returns whether every pixel was known. It makes no call, and `| 0` spares V8 its check for overflow. */
function lookUpRow(samples: DataView, ys: number, us: number, vs: number, pairs: number): boolean {
  const known = PIXELS;
  const into = ROW;
  let alphas = -1;
  for (let pair = 0; pair < pairs; pair++) {
    const x = pair << 1;
    const chroma = (samples.getUint8((us + pair) | 0) << 16) | (samples.getUint8((vs + pair) | 0) << 8);
    const lumas = samples.getUint16((ys + x) | 0, true);
    alphas &= (into[x] = known[chroma | (lumas & 255)]) & (into[x | 1] = known[chroma | (lumas >> 8)]);
  }
  return alphas < 0;
}

function yuvRows(frame: PixelFrame, matrix: YuvMatrix) {
  const { width, pixels } = frame;
  const [yPlane, uPlane, vPlane] = planesOf(frame);
  const samples = new DataView(pixels.buffer, pixels.byteOffset, pixels.length);
  return (row: number) => {
    const ys = placeIn(yPlane, 0, row);
    const us = placeIn(uPlane, 0, row);
    const vs = placeIn(vPlane, 0, row);
    if (lookUpRow(samples, ys, us, vs, uPlane.width)) return;
    ROW[width] = 0;
    for (let x = 0; (x = ROW.indexOf(0, x)) < width;) {
      const entry = (pixels[us + (x >> 1)] << 16) | (pixels[vs + (x >> 1)] << 8) | pixels[ys + x];
      ROW[x] = PIXELS[entry] || gradeYuv(entry, matrix);
    }
  };
}

function rgbRows(frame: PixelFrame) {
  const { width, planar, pixels } = frame;
  const step = planar ? 1 : 4;
  const [green, blue, red] = planar ? planesOf(frame).map(({ start }) => start) : [1, 2, 0];
  return (row: number) => {
    for (let x = 0, at = step * row * width; x < width; x++, at += step) {
      ROW[x] = gradeRgb(pixels[at + red], pixels[at + green], pixels[at + blue]);
    }
  };
}

/** Fills `into` with the frame under its grade, pan and tilt. The frame has 8 bits, and if it is YUV, is 4:2:0. */
export function gradeFrame(frame: PixelFrame, tables: GradeTables, into: Int32Array): void {
  const { width, height, planar } = frame;
  const [across, down] = tables.shift;
  const cut = Math.round(across * width) % width;
  const gradeRow = isYuv(planar) ? yuvRows(frame, matrixOf(planar)) : rgbRows(frame);
  const [left, right] = [ROW.subarray(0, cut), ROW.subarray(cut, width)];
  load(frame, tables);
  for (let row = 0; row < height; row++) {
    gradeRow(clamp(row + Math.round(down * height), 0, height - 1));
    into.set(right, row * width);
    into.set(left, (row + 1) * width - cut);
  }
}
