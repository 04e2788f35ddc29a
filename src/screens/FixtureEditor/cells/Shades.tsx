import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { PixelImage, type PixelImageHandle } from '../../../components/picture/PixelImage';
import { FIXED } from '../../../theme/tokens';

interface Props {
  levels: (number | null)[];
  cols: number;
}

/** A cell at full. A pad of white would dazzle on a dark set. */
const FULL = [1, 3, 5].map((at) => parseInt(FIXED.action.slice(at, at + 2), 16));

/** Dimmers as blocks that darken to black, filling the parent. */
export function Shades({ levels, cols }: Props) {
  const image = useRef<PixelImageHandle>(null);
  const rows = levels.length / cols;
  const absent = levels.filter((level) => level === null).length;
  useLayoutEffect(() => {
    const pixels = new Uint8ClampedArray(4 * levels.length).fill(255);
    levels.forEach((level, at) => FULL.forEach((part, colour) => (pixels[4 * at + colour] = part * (level ?? 0))));
    image.current?.draw(pixels, cols, rows);
  });
  return (
    <>
      <PixelImage ref={image} />
      <View
        className="pointer-events-none absolute bottom-0 right-0 z-10 bg-page"
        style={{ width: `${(100 * absent) / cols}%`, height: `${100 / rows}%` }}
      />
    </>
  );
}
