import { Canvas, FilterMode, Image, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useImperativeHandle } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { FILL } from './fill';
import type { PixelImageProps } from './pixelImageProps';
import { skiaImage } from './skiaImage';

export function PixelImage({ ref, smooth }: PixelImageProps) {
  const image = useSharedValue<SkImage | null>(null);
  const size = useSharedValue({ width: 0, height: 0 });
  const rect = useDerivedValue(() => ({ x: 0, y: 0, ...size.get() }));
  useImperativeHandle(
    ref,
    () => ({
      draw(pixels, width, height) {
        const bytes = width * height * 4;
        if (bytes > 0 && pixels.length >= bytes) image.set(skiaImage(pixels, width, height));
      },
    }),
    [image],
  );
  const sampling = { filter: smooth ? FilterMode.Linear : FilterMode.Nearest, mipmap: MipmapMode.None };
  return (
    <Canvas style={FILL} onSize={size}>
      <Image image={image} rect={rect} fit="fill" sampling={sampling} />
    </Canvas>
  );
}
