import {
  frameBytes,
  isSameFormat,
  isYuv,
  planesOf,
  type PixelFrame,
  type Planar,
  type Plane,
} from '../src/sampling/frame';

interface FilledPlane extends Plane {
  samples: Uint8Array | Uint16Array;
}

function filledPlanes(frame: PixelFrame, { bits }: Planar): FilledPlane[] {
  const { pixels } = frame;
  const samples = bits > 8 ? new Uint16Array(pixels.buffer, pixels.byteOffset, pixels.length / 2) : pixels;
  return planesOf(frame).map((plane) => ({ ...plane, samples: samples.subarray(plane.start) }));
}

/** Each of a plane's samples as a byte. */
function tableOf(planar: Planar, plane: number): Uint8Array {
  const count = 2 ** planar.bits;
  const gain = isYuv(planar) && !planar.fullRange ? 256 / count : 255 / (count - 1);
  const offset = isYuv(planar) && plane > 0 ? 128 - (gain * count) / 2 : 0;
  const table = new Uint8ClampedArray(count);
  for (let sample = 0; sample < count; sample++) table[sample] = gain * sample + offset;
  return new Uint8Array(table.buffer);
}

function translate({ samples }: FilledPlane, to: FilledPlane, table: Uint8Array): void {
  const bytes = to.samples;
  for (let at = 0, end = to.width * to.height; at < end; at++) bytes[at] = table[samples[at]];
}

/** The mean of each block's four corners is near enough for the eye. */
function average({ samples, width, height }: FilledPlane, to: FilledPlane, table: Uint8Array): void {
  const across = Math.ceil(width / to.width);
  const down = Math.ceil(height / to.height);
  const right = across - 1;
  const below = (down - 1) * width;
  const bytes = to.samples;
  for (let y = 0, into = 0; y < to.height; y++) {
    let next = Math.min(y * down, height - down) * width;
    const last = next + width - across;
    for (const end = into + to.width; into < end; into++, next += across) {
      const at = next < last ? next : last;
      bytes[into] =
        table[(samples[at] + samples[at + right] + samples[at + below] + samples[at + below + right] + 2) >> 2];
    }
  }
}

/** A copy of a frame as a page gets it: with 8 bits, YUV as 4:2:0, and its planes averaged by a whole factor. */
export function shrink(frame: PixelFrame, factor: number): PixelFrame {
  const { planar, pixels } = frame;
  const format = planar && {
    width: Math.ceil(frame.width / factor),
    height: Math.ceil(frame.height / factor),
    planar: isYuv(planar) ? ({ ...planar, layout: 'yuv420', bits: 8 } as const) : { ...planar, bits: 8 },
  };
  if (!format || isSameFormat(frame, format)) return { ...frame, pixels: pixels.slice() };
  const small = { ...format, pixels: new Uint8Array(frameBytes(format)) };
  const sources = filledPlanes(frame, planar);
  filledPlanes(small, small.planar).forEach((to, at) => {
    const from = sources[at];
    (from.width === to.width && from.height === to.height ? translate : average)(from, to, tableOf(planar, at));
  });
  return small;
}
