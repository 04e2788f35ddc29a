/** A picture for the screens. */
export interface Frame {
  width: number;
  height: number;
  /** Rec.709 code values as RGBA, top row first, with no padding. Alpha is ignored. */
  pixels: Uint8Array;
  /** Differs from the previous frame's whenever the pixels may. */
  serial: number;
}
