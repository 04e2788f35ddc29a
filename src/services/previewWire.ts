// Pictures cross from the host to a page on WebSockets of their own, so they never queue ahead of a command. A binary
// message is an image, which the page answers with an empty message once it has had it. Text is a FeedMessage.
import type { Grade } from '../colour/colour';
import type { Frame } from '../engine/frameSource';
import type { Matrix, PixelFrame, Planar } from '../sampling/frame';
import type { DisplaySetup } from '../show/media/service';

export const PREVIEW_PATH = '/preview';
export const FEED_PATH = '/feed';

export type FeedMessage = { setup: DisplaySetup } | { grade: Grade };

/** A frame as a page paints it. I420 (full-range Rec.709 in 4:2:0) stays as it came, for the browser to convert while it draws. */
export interface PageFrame extends Frame {
  isI420?: boolean;
}

/** An image is in 8-bit full-range planes: 4:2:0 by one of these matrices, or with none, green, blue and red. */
const MATRICES: (Matrix | null)[] = [null, 'rec601', 'rec709', 'rec2020'];
const HEADER_VALUES = 4;

/** What precedes an image's bytes. */
export const imageHeader = ({ width, height, planar }: PixelFrame, aspect: number) =>
  Float64Array.of(width, height, MATRICES.indexOf(planar && 'matrix' in planar ? planar.matrix : null), aspect);

export function readImage(message: ArrayBuffer): { image: PixelFrame; aspect: number } {
  const header = new Float64Array(message, 0, HEADER_VALUES);
  const [width, height, matrixAt, aspect] = header;
  const matrix = MATRICES[matrixAt];
  const planar: Planar = matrix ? { layout: 'yuv420', bits: 8, matrix, fullRange: true } : { layout: 'gbr', bits: 8 };
  return { image: { width, height, planar, pixels: new Uint8Array(message, header.byteLength) }, aspect };
}
