export interface Size {
  width: number;
  height: number;
}

const MOST_SAMPLED_PIXELS = 2_300_000;
const PREVIEW_PIXELS = 768 * 432;
const PREVIEW_MIN_WIDTH = 640;
const THUMBNAIL_PIXELS = 160 * 90;
const COPY_PIXELS = 1920 * 1080;

const scaleFor = ({ width, height }: Size, pixels: number) => Math.sqrt(pixels / (width * height));

function scaled({ width, height }: Size, scale: number, step = 1): Size {
  const side = (length: number) => step * Math.max(1, Math.round((length * Math.min(1, scale)) / step));
  return { width: side(width), height: side(height) };
}

export const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** The size of the frames that the screens show. Nothing is enlarged. */
export const previewSize = (size: Size): Size =>
  scaled(size, Math.max(scaleFor(size, PREVIEW_PIXELS), PREVIEW_MIN_WIDTH / size.width));

export const thumbnailSize = (size: Size): Size => scaled(size, scaleFor(size, THUMBNAIL_PIXELS));

/** The size at which a source is sampled: its own, divided by the smallest whole factor that makes it small enough. */
export function sampledSize({ width, height }: Size): Size {
  const factor = Math.ceil(Math.sqrt((width * height) / MOST_SAMPLED_PIXELS));
  return { width: Math.ceil(width / factor), height: Math.ceil(height / factor) };
}

/** The size of an optimized copy: even on both sides, as 4:2:0 needs. */
export const copySize = (size: Size): Size => scaled(size, scaleFor(size, COPY_PIXELS), 2);

/** The colour matrix of a clip that names none, by its size in stored pixels, as players assume. */
export const assumedMatrix = ({ width, height }: Size) => (width >= 1280 || height > 576 ? 'bt709' : 'bt601');

export const aspectOf = ({ width, height }: Size): number => width / height;

/** Android's line between phones and tablets, on the screen's shorter side. Every iPad is above it. */
const TABLET_SIDE = 600;

export const isTabletScreen = ({ width, height }: Size): boolean => Math.min(width, height) >= TABLET_SIDE;
