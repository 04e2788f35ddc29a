// Pictures cross from the host to a page on WebSockets of their own, so they never queue ahead of a command. A binary
// message is an image, which the page answers with an empty message once it has had it. Text is a FeedMessage.
import type { Grade } from '../colour/colour';
import type { Frame } from '../engine/frameSource';
import type { DisplaySetup } from '../show/media/service';
import type { Size } from '../show/media/sizes';

export const PREVIEW_PATH = '/preview';
export const FEED_PATH = '/feed';

export type FeedMessage = { setup: DisplaySetup } | { grade: Grade };

/** `i420` is full-range Rec.709 in three planes, with the colour at half the width and height. */
const ENCODINGS = ['rgba', 'jpeg', 'i420'] as const;

export interface Image extends Size {
  encoding: (typeof ENCODINGS)[number];
  bytes: Uint8Array;
}

/** A frame as a page paints it. Planes stay as they came, for the browser to convert while it draws. */
export interface PageFrame extends Frame {
  isI420?: boolean;
}

const HEADER_VALUES = 4;

/** What precedes an image's bytes. */
export const imageHeader = ({ width, height, encoding }: Image, aspect: number) =>
  Float64Array.of(width, height, ENCODINGS.indexOf(encoding), aspect);

export function readImage(message: ArrayBuffer) {
  const header = new Float64Array(message, 0, HEADER_VALUES);
  const [width, height, encoding, aspect] = header;
  return { width, height, encoding: ENCODINGS[encoding], aspect, bytes: new Uint8Array(message, header.byteLength) };
}
