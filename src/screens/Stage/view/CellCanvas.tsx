import { useImperativeHandle, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { FILL } from '../../../components/picture/fill';
import { MAX_CELLS } from '../../../model/limits';
import type { CellCanvasProps } from './cellRows';

/** Flat blocks under their outlines gain nothing from more pixels to the point. */
const MOST_DENSITY = 2;

export function CellCanvas({ ref, width, height }: CellCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const density = Math.min(MOST_DENSITY, useWindowDimensions().scale);

  useImperativeHandle(ref, () => {
    const image = new OffscreenCanvas(MAX_CELLS, 1);
    return {
      draw({ pixels, rows }) {
        const context = canvas.current?.getContext('2d');
        if (!context) return;
        image.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(pixels), pixels.length / 4), 0, 0);
        context.resetTransform();
        context.clearRect(0, 0, context.canvas.width, context.canvas.height);
        context.imageSmoothingEnabled = false;
        for (const row of rows) {
          const [cos, sin] = [row.cos * density, row.sin * density];
          context.setTransform(cos, sin, -sin, cos, row.x * density, row.y * density);
          context.drawImage(image, row.first, 0, row.count, 1, 0, 0, row.width, row.height);
        }
      },
    };
  }, [density]);

  return (
    <canvas
      ref={canvas}
      aria-hidden
      width={Math.round(width * density)}
      height={Math.round(height * density)}
      style={FILL}
    />
  );
}
