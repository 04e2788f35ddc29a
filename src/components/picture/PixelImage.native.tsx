import { Canvas, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { useImperativeHandle } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { FILL } from './fill';
import type { PixelImageProps } from './pixelImageProps';
import { useSkiaImage } from './useSkiaImage';

export function PixelImage({ ref, smooth }: PixelImageProps) {
  const { image, draw } = useSkiaImage();
  const size = useSharedValue({ width: 0, height: 0 });
  const rect = useDerivedValue(() => ({ x: 0, y: 0, ...size.get() }));
  useImperativeHandle(ref, () => ({ draw }), [draw]);
  const sampling = { filter: smooth ? FilterMode.Linear : FilterMode.Nearest, mipmap: MipmapMode.None };
  return (
    <Canvas style={FILL} onSize={size}>
      <Image image={image} rect={rect} fit="fill" sampling={sampling} />
    </Canvas>
  );
}
