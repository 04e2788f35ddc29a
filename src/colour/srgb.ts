// The sRGB curve on 0–1. It is mirrored below 0, so a colour outside Rec.709 survives until it is clipped.

export function toLinear(code: number): number {
  if (code < 0) return -toLinear(-code);
  return code <= 0.04045 ? code / 12.92 : ((code + 0.055) / 1.055) ** 2.4;
}

export function toCode(linear: number): number {
  if (linear < 0) return -toCode(-linear);
  // Written so that 1 gives exactly 1.
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * (linear ** (1 / 2.4) - 1) + 1;
}
