import { Fault } from '../../model/fault';

/** Room for 8K video and for a 61-megapixel photo. */
export const MOST_PIXELS = 64e6;
/** A PNG or JPEG is a clip of one frame, of this length. */
export const STILL_SECONDS = 0.04;
export const isStill = (uri: string): boolean => /\.(png|jpe?g)$/i.test(uri);

export const oversizedFault = (name: string) =>
  new Fault(`${name} has more than ${MOST_PIXELS / 1e6} million pixels. Export it at a smaller size.`);

export const damagedFault = (name: string, cause?: unknown) =>
  new Fault(`${name} is damaged or cut short. Copy or export it again.`, { cause });
