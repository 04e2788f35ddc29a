import { memo, useLayoutEffect, useRef } from 'react';

import type { Colour } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { PixelImage, type PixelImageHandle } from '../picture/PixelImage';

interface Props {
  /** How many samples are taken across and down. The screen blends between them. */
  columns?: number;
  rows?: number;
  /** The colour at a place, 0–1 from the top left. */
  colourAt(x: number, y: number): Colour;
}

/** Fills its parent with true colours: a slider's track, the pad or the wheel. */
export const Painting = memo(function Painting({ columns = 24, rows = 1, colourAt }: Props) {
  const image = useRef<PixelImageHandle>(null);
  useLayoutEffect(() => {
    const rgba = new Uint8Array(4 * columns * rows).fill(255);
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        rgba.set(bytesOf(colourAt((column + 0.5) / columns, (row + 0.5) / rows)), 4 * (row * columns + column));
      }
    }
    image.current?.draw(rgba, columns, rows);
  }, [columns, rows, colourAt]);
  return <PixelImage ref={image} smooth />;
});
