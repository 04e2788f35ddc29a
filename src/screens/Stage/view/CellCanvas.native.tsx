import { Canvas, createPicture, FilterMode, MipmapMode, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { FILL } from '../../../components/picture/fill';
import { imageOf } from '../../../components/picture/useSkiaImage';
import type { CellCanvasProps } from './cellRows';

export function CellCanvas({ ref }: CellCanvasProps) {
  const [blank] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(blank);

  useImperativeHandle(
    ref,
    () => ({
      draw({ pixels, rows }) {
        const image = imageOf(pixels, pixels.length / 4, 1);
        if (!image) return;
        picture.set(
          createPicture((canvas) => {
            for (const { x, y, width, height, cos, sin, first, count } of rows) {
              const stretch = { x: first, y: 0, width: count, height: 1 };
              canvas.save();
              canvas.concat([cos, -sin, x, sin, cos, y, 0, 0, 1]);
              canvas.drawImageRectOptions(
                image,
                stretch,
                { x: 0, y: 0, width, height },
                FilterMode.Nearest,
                MipmapMode.None,
              );
              canvas.restore();
            }
          }),
        );
        image.dispose();
      },
    }),
    [picture],
  );

  return (
    <Canvas style={FILL}>
      <Picture picture={picture} />
    </Canvas>
  );
}
