import { Fill, FilterMode, ImageShader, MipmapMode, Shader, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Grade } from '../../colour/colour';
import type { PixelFrame } from '../../sampling/frame';
import { gradeTablesOf, TONE_STEPS } from './gradeTables';
import { PICTURE_SHADER } from './pictureShader';
import { SkiaCanvas, useBounds } from './SkiaCanvas';
import { useLivePicture } from './useLivePicture';
import { useSkiaImage } from './useSkiaImage';

const EFFECT = Skia.RuntimeEffect.Make(PICTURE_SHADER);
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

export function PictureView({ sourceId }: { sourceId?: string }) {
  const picture = useSkiaImage();
  const tones = useSkiaImage();
  const bounds = useBounds();
  const adjustment = useSharedValue({ shift: [0, 0], saturation: 1, grey: [0, 0, 0] });
  const uniforms = useDerivedValue(() => ({ ...adjustment.get(), size: [bounds.get().width, bounds.get().height] }));

  useLivePicture(
    useMemo(
      () => ({
        show: ({ pixels, width, height }: PixelFrame) => picture.draw(pixels, width, height),
        grade(grade: Grade) {
          const tables = gradeTablesOf(grade);
          tones.draw(tables.tones, TONE_STEPS, 1);
          adjustment.set({ shift: tables.shift, saturation: tables.saturation, grey: tables.grey });
        },
      }),
      [picture, tones, adjustment],
    ),
    sourceId,
  );

  return (
    <SkiaCanvas bounds={bounds} role="img" aria-label={sourceId ? 'Preview' : 'Live picture'}>
      {EFFECT && (
        <Fill>
          <Shader source={EFFECT} uniforms={uniforms}>
            <ImageShader image={picture.image} rect={bounds} fit="fill" tx="repeat" ty="clamp" sampling={SMOOTH} />
            <ImageShader image={tones.image} tx="clamp" ty="clamp" sampling={SMOOTH} />
          </Shader>
        </Fill>
      )}
    </SkiaCanvas>
  );
}
