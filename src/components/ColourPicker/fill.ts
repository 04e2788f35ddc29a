import { rgbColour } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { bytesOf, linearOf } from '../../colour/convert';
import { formatHex } from '../../colour/format';
import { luminanceOf } from '../../colour/grade';
import { FIXED } from '../../theme/tokens';

/** Black and white text have the same contrast, 4.58, on a fill of this luminance. */
const EVEN_CONTRAST = Math.sqrt(1.05 * 0.05) - 0.05;

export const fillOf = (colour: Colour) => ({ backgroundColor: formatHex(bytesOf(colour)) });

export function textOn(colour: Colour) {
  const luminance = luminanceOf(...linearOf(rgbColour(bytesOf(colour))));
  return { color: luminance > EVEN_CONTRAST ? FIXED.black : FIXED.white };
}
