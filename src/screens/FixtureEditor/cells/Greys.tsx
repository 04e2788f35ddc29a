import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { PixelImage, type PixelImageHandle } from '../../../components/picture/PixelImage';

interface Props {
  levels: (number | null)[];
  cols: number;
}

/** Dimmers as blocks of grey, filling the parent. */
export function Greys({ levels, cols }: Props) {
  const image = useRef<PixelImageHandle>(null);
  const rows = levels.length / cols;
  const absent = levels.filter((level) => level === null).length;
  useLayoutEffect(() => {
    const pixels = new Uint8ClampedArray(4 * levels.length).fill(255);
    levels.forEach((level, at) => pixels.fill(255 * (level ?? 0), 4 * at, 4 * at + 3));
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
