// Only `.native` files import this, so Skia stays out of the web bundle.
import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { PixelImageHandle } from './pixelImageProps';

export function imageOf(pixels: Uint8Array, width: number, height: number): SkImage | null {
  const data = Skia.Data.fromBytes(pixels);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, width * 4);
  data.dispose();
  return image;
}

/** An image for Skia that changes without a render. It starts black, since a shader cannot go without one. */
export function useSkiaImage() {
  const image = useSharedValue(useMemo(() => imageOf(Uint8Array.of(0, 0, 0, 255), 1, 1), []));
  return useMemo(() => {
    const draw: PixelImageHandle['draw'] = (pixels, width, height) => {
      const bytes = width * height * 4;
      // Skia reads a view's whole buffer, so it is given one of exactly this size.
      if (bytes > 0 && pixels.length >= bytes)
        image.set(imageOf(new Uint8Array(pixels.subarray(0, bytes)), width, height));
    };
    return { image, draw };
  }, [image]);
}
