import { useImperativeHandle, useRef } from 'react';

import { FILL } from './fill';
import type { PixelImageProps } from './pixelImageProps';

export type { PixelImageHandle } from './pixelImageProps';

export function PixelImage({ ref, smooth }: PixelImageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => {
    let image: ImageData | undefined;
    return {
      draw(pixels, width, height) {
        const bytes = width * height * 4;
        const context = canvas.current?.getContext('2d');
        if (!context || bytes === 0 || pixels.length < bytes) return;
        if (image?.width !== width || image.height !== height) {
          image = new ImageData(width, height);
          Object.assign(context.canvas, { width, height });
        }
        image.data.set(pixels.subarray(0, bytes));
        for (let alpha = 3; alpha < bytes; alpha += 4) image.data[alpha] = 255;
        context.putImageData(image, 0, 0);
      },
    };
  }, []);
  return <canvas ref={canvas} aria-hidden style={{ ...FILL, imageRendering: smooth ? 'auto' : 'pixelated' }} />;
}
