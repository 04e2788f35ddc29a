// Pictures cross from the host to a page on WebSockets of their own, so they never queue ahead of a command. A binary
// message is an image, which the page answers with an empty message once it has had it. Text is a FeedMessage.
import type { Grade } from '../colour/colour';
import { isSameFormat, type FrameFormat, type PixelFrame, type Planar } from '../sampling/frame';
import type { DisplaySetup } from '../show/media/service';

export const PREVIEW_PATH = '/preview';
export const FEED_PATH = '/feed';

export type FeedMessage = { setup: DisplaySetup } | { grade: Grade };

/** An image has 8 bits. It is RGBA, or in one of these kinds of planes. */
const KINDS: (Planar | undefined)[] = [
  undefined,
  { layout: 'gbr', bits: 8 },
  ...(['rec601', 'rec709', 'rec2020'] as const).flatMap((matrix) =>
    [false, true].map((fullRange): Planar => ({ layout: 'yuv420', bits: 8, matrix, fullRange })),
  ),
];
const HEADER_VALUES = 4;

/** What precedes an image's bytes. */
export function imageHeader(image: FrameFormat, aspect: number): Float64Array {
  const kind = KINDS.findIndex((planar) => isSameFormat(image, { ...image, planar }));
  return Float64Array.of(image.width, image.height, kind, aspect);
}

export function readImage(message: ArrayBuffer): { image: PixelFrame; aspect: number } {
  const header = new Float64Array(message, 0, HEADER_VALUES);
  const [width, height, kind, aspect] = header;
  return { image: { width, height, planar: KINDS[kind], pixels: new Uint8Array(message, header.byteLength) }, aspect };
}
