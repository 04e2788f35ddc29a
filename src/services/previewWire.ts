// Pictures cross from the host to a page on WebSockets of their own, so they never queue ahead of a command. A binary
// message is a frame, which the page answers with an empty message once it has had it. Text is a FeedMessage.
import type { Grade } from '../colour/colour';
import type { DisplaySetup, Size } from '../show/media/service';

export const PREVIEW_PATH = '/preview';
export const FEED_PATH = '/feed';

export type FeedMessage = { setup: DisplaySetup } | { grade: Grade };

const HEADER_VALUES = 3;

/** What precedes a frame's RGBA pixels. */
export const frameHeader = ({ width, height }: Size, aspect: number) => Float64Array.of(width, height, aspect);

export function readFrame(message: ArrayBuffer) {
  const header = new Float64Array(message, 0, HEADER_VALUES);
  const [width, height, aspect] = header;
  return { width, height, aspect, pixels: new Uint8Array(message, header.byteLength) };
}
