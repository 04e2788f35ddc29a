import type { Ref } from 'react';

export interface PixelImageHandle {
  /** Shows RGBA pixels, top row first, as opaque. It copies them, and ignores too few for the size. */
  draw(pixels: Uint8Array | Uint8ClampedArray, width: number, height: number): void;
}

/** A small image that fills its parent, takes no touches and changes without a render. */
export interface PixelImageProps {
  ref: Ref<PixelImageHandle>;
  /** Blends between pixels. Without it, each one is a block. */
  smooth?: boolean;
}
