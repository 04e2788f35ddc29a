import { clamp } from '../src/colour/maths';
import { chromaShiftX, chromaShiftY, frameBytes, type PixelFrame, type Planar } from '../src/sampling/frame';
import { matrixOf } from '../src/sampling/matrix';

interface Plane {
  samples: Uint8Array | Uint16Array;
  width: number;
  height: number;
  /** From one sample to the next. */
  step: number;
}

const RGBA: Planar = { layout: 'gbr', bits: 8 };

function planesOf({ width, height, planar, pixels }: PixelFrame): Plane[] {
  if (!planar) return [1, 2, 0].map((colour) => ({ samples: pixels.subarray(colour), width, height, step: 4 }));
  const samples = planar.bits > 8 ? new Uint16Array(pixels.buffer, pixels.byteOffset, pixels.length / 2) : pixels;
  const chroma = {
    width: Math.ceil(width / 2 ** chromaShiftX(planar)),
    height: Math.ceil(height / 2 ** chromaShiftY(planar)),
  };
  const starts = [0, width * height, width * height + chroma.width * chroma.height];
  return starts.map((start) => ({
    samples: samples.subarray(start),
    ...(start ? chroma : { width, height }),
    step: 1,
  }));
}

/** How a plane's samples become full-range bytes. */
function levelsOf(planar: Planar, plane: number): { gain: number; offset: number } {
  if (planar.layout === 'gbr') return { gain: 255 / (2 ** planar.bits - 1), offset: 0 };
  const from = matrixOf(planar);
  if (plane === 0) return { gain: 255 * from.luma, offset: -255 * from.luma * from.black };
  const to = matrixOf({ ...planar, bits: 8, fullRange: true });
  const gain = from.redV / to.redV;
  return { gain, offset: to.neutral - gain * from.neutral };
}

function translate({ samples, step }: Plane, to: Plane, bits: number, gain: number, offset: number): void {
  const table = new Uint8ClampedArray(2 ** bits);
  for (let sample = 0; sample < table.length; sample++) table[sample] = gain * sample + offset;
  const bytes = to.samples;
  for (let at = 0, count = to.width * to.height; at < count; at++) bytes[at] = table[samples[at * step]];
}

function average({ samples, width, height, step }: Plane, to: Plane, gain: number, offset: number): void {
  const across = Math.ceil(width / to.width);
  const down = Math.ceil(height / to.height);
  const bytes = to.samples;
  for (let y = 0, into = 0; y < to.height; y++) {
    const top = Math.min(y * down, height - down);
    for (let x = 0; x < to.width; x++) {
      let sum = 0;
      for (let row = 0, start = top * width + Math.min(x * across, width - across); row < down; row++, start += width) {
        for (let at = start; at < start + across; at++) sum += samples[at * step];
      }
      bytes[into++] = clamp((gain * sum) / (across * down) + offset + 0.5, 0, 255);
    }
  }
}

/** A frame as a page gets it: averaged by a whole factor, in 8-bit full-range planes, with YUV as 4:2:0. */
export function shrink(frame: PixelFrame, factor: number): PixelFrame {
  const { planar = RGBA } = frame;
  const format = {
    width: Math.ceil(frame.width / factor),
    height: Math.ceil(frame.height / factor),
    planar: planar.layout === 'gbr' ? RGBA : ({ ...planar, layout: 'yuv420', bits: 8, fullRange: true } as const),
  };
  const small = { ...format, pixels: new Uint8Array(frameBytes(format)) };
  const sources = planesOf(frame);
  planesOf(small).forEach((to, at) => {
    const from = sources[at];
    const { gain, offset } = levelsOf(planar, at);
    if (from.width === to.width && from.height === to.height) translate(from, to, planar.bits, gain, offset);
    else average(from, to, gain, offset);
  });
  return small;
}
