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

function tableOf(planar: Planar, plane: number): Uint8Array {
  const { gain, offset } = levelsOf(planar, plane);
  const table = new Uint8ClampedArray(2 ** planar.bits);
  for (let sample = 0; sample < table.length; sample++) table[sample] = gain * sample + offset;
  return new Uint8Array(table.buffer);
}

function translate(samples: Plane['samples'], bytes: Plane['samples'], count: number, table: Uint8Array): void {
  const from = new DataView(samples.buffer, samples.byteOffset);
  const to = new DataView(bytes.buffer, bytes.byteOffset);
  let at = 0;
  // Four bytes at a time are three times as quick, which the clean feed of an 8-bit clip needs.
  for (const end = samples.BYTES_PER_ELEMENT === 1 ? count - 3 : 0; at < end; at += 4) {
    const four = from.getInt32(at, true);
    const low = table[four & 255] | (table[(four >> 8) & 255] << 8);
    to.setInt32(at, low | (table[(four >> 16) & 255] << 16) | (table[four >>> 24] << 24), true);
  }
  for (; at < count; at++) bytes[at] = table[samples[at]];
}

/** The mean of each block's four corners is near enough for the eye. */
function average({ samples, width, height, step }: Plane, to: Plane, table: Uint8Array): void {
  const across = Math.ceil(width / to.width);
  const down = Math.ceil(height / to.height);
  const right = (across - 1) * step;
  const below = (down - 1) * width * step;
  const stride = across * step;
  const bytes = to.samples;
  for (let y = 0, into = 0; y < to.height; y++) {
    let next = Math.min(y * down, height - down) * width * step;
    const last = next + (width - across) * step;
    for (const end = into + to.width; into < end; into++, next += stride) {
      const at = next < last ? next : last;
      bytes[into] =
        table[(samples[at] + samples[at + right] + samples[at + below] + samples[at + below + right] + 2) >> 2];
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
    const table = tableOf(planar, at);
    const isAlike = from.step === 1 && from.width === to.width && from.height === to.height;
    if (isAlike) translate(from.samples, to.samples, to.width * to.height, table);
    else average(from, to, table);
  });
  return small;
}
