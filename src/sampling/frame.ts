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

/** A pixel's place in the second and third planes is its own, shifted right by these. */
export const chromaShiftX = ({ layout }: Planar): number => (layout === 'yuv420' || layout === 'yuv422' ? 1 : 0);
export const chromaShiftY = ({ layout }: Planar): number => (layout === 'yuv420' ? 1 : 0);

export function frameBytes({ width, height, planar }: FrameFormat): number {
  if (!planar) return 4 * width * height;
  const chroma = Math.ceil(width / 2 ** chromaShiftX(planar)) * Math.ceil(height / 2 ** chromaShiftY(planar));
  return (width * height + 2 * chroma) * (planar.bits > 8 ? 2 : 1);
}

export function isSameFormat(a: FrameFormat, b: FrameFormat): boolean {
  const one = a.planar;
  const other = b.planar;
  if (a.width !== b.width || a.height !== b.height) return false;
  if (one?.layout !== other?.layout || one?.bits !== other?.bits) return false;
  return !isYuv(one) || !isYuv(other) || (one.matrix === other.matrix && one.fullRange === other.fullRange);
}
