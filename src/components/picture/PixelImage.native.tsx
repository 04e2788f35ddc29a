import { FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { useImperativeHandle } from 'react';

import type { PixelImageProps } from './pixelImageProps';
import { SkiaCanvas, useBounds } from './SkiaCanvas';
import { useSkiaImage } from './useSkiaImage';

export function PixelImage({ ref, smooth }: PixelImageProps) {
  const { image, draw } = useSkiaImage();
  const bounds = useBounds();
  useImperativeHandle(ref, () => ({ draw }), [draw]);
  const sampling = { filter: smooth ? FilterMode.Linear : FilterMode.Nearest, mipmap: MipmapMode.None };
  return (
    <SkiaCanvas bounds={bounds}>
      <Image image={image} rect={bounds} fit="fill" sampling={sampling} />
    </SkiaCanvas>
  );
}
