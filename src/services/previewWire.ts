// Pictures cross from the host to a page on WebSockets of their own, so they never queue ahead of a command. A binary
// message is an image, which the page answers with an empty message once it has had it. Text is a FeedMessage.
import type { Grade } from '../colour/colour';
import type { DisplaySetup, Size } from '../show/media/service';

export const PREVIEW_PATH = '/preview';
export const FEED_PATH = '/feed';

export type FeedMessage = { setup: DisplaySetup } | { grade: Grade };

export interface Image extends Size {
  /** Otherwise the bytes are RGBA. */
  isJpeg: boolean;
  bytes: Uint8Array;
}

const HEADER_VALUES = 4;

/** What precedes an image's bytes. */
export const imageHeader = ({ width, height, isJpeg }: Image, aspect: number) =>
  Float64Array.of(width, height, Number(isJpeg), aspect);

export function readImage(message: ArrayBuffer) {
  const header = new Float64Array(message, 0, HEADER_VALUES);
  const [width, height, isJpeg, aspect] = header;
  return { width, height, isJpeg: !!isJpeg, aspect, bytes: new Uint8Array(message, header.byteLength) };
}
