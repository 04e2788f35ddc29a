export type Matrix = 'rec601' | 'rec709' | 'rec2020';

/**
 * Three planes, one after another, as ffmpeg's rawvideo gives yuv420p, yuv422p10le, gbrp16le and their like. A sample of
 * 9 to 16 bits takes two bytes, low byte first. A halved plane's size is rounded up.
 */
export type Planar = Yuv | { layout: 'gbr'; bits: number };

export interface Yuv {
  layout: 'yuv420' | 'yuv422' | 'yuv444';
  bits: number;
  matrix: Matrix;
  fullRange: boolean;
}

export const isYuv = (planar?: Planar): planar is Yuv => planar !== undefined && planar.layout !== 'gbr';

export const WIDEST_FRAME = 32_768;

export interface FrameFormat {
  width: number;
  height: number;
  /** Without it the pixels are 8-bit RGBA, whose alpha is ignored. */
  planar?: Planar;
}

/** An upright picture with Rec.709 primaries, top row first, with no padding. Its pixels need not be square. */
export interface PixelFrame extends FrameFormat {
  pixels: Uint8Array;
}

/** In samples. */
export interface Plane {
  start: number;
  width: number;
  height: number;
  /** A pixel's place in the plane is its own, shifted right by these. */
  shiftX: number;
  shiftY: number;
}

/** Y, U and V, or green, blue and red. */
export function planesOf({ width, height, planar }: FrameFormat): [Plane, Plane, Plane] {
  const shiftX = planar?.layout === 'yuv420' || planar?.layout === 'yuv422' ? 1 : 0;
  const shiftY = planar?.layout === 'yuv420' ? 1 : 0;
  const chroma = { width: (width + shiftX) >> shiftX, height: (height + shiftY) >> shiftY, shiftX, shiftY };
  return [
    { start: 0, width, height, shiftX: 0, shiftY: 0 },
    { start: width * height, ...chroma },
    { start: width * height + chroma.width * chroma.height, ...chroma },
  ];
}

/** The place of the sample that covers a pixel. */
export const placeIn = ({ start, width, shiftX, shiftY }: Plane, column: number, row: number): number =>
  start + (row >> shiftY) * width + (column >> shiftX);

export function frameBytes(format: FrameFormat): number {
  if (!format.planar) return 4 * format.width * format.height;
  const [, , last] = planesOf(format);
  return (last.start + last.width * last.height) * (format.planar.bits > 8 ? 2 : 1);
}

export function isSameFormat(a: FrameFormat, b: FrameFormat): boolean {
  const one = a.planar;
  const other = b.planar;
  if (a.width !== b.width || a.height !== b.height) return false;
  if (one?.layout !== other?.layout || one?.bits !== other?.bits) return false;
  return !isYuv(one) || !isYuv(other) || (one.matrix === other.matrix && one.fullRange === other.fullRange);
}
