import { Canvas, Fill, FilterMode, ImageShader, MipmapMode, Shader, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Grade } from '../../colour/colour';
import type { Frame } from '../../engine/frameSource';
import { FILL } from './fill';
import { lookOf, TONE_STEPS } from './look';
import { PICTURE_SHADER } from './pictureShader';
import { useLivePicture } from './useLivePicture';
import { useSkiaImage } from './useSkiaImage';

const EFFECT = Skia.RuntimeEffect.Make(PICTURE_SHADER);
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

export function PictureView() {
  const picture = useSkiaImage();
  const tones = useSkiaImage();
  const size = useSharedValue({ width: 1, height: 1 });
  const adjustment = useSharedValue({ shift: [0, 0], saturation: 1 });
  const rect = useDerivedValue(() => ({ x: 0, y: 0, ...size.get() }));
  const uniforms = useDerivedValue(() => ({ ...adjustment.get(), size: [size.get().width, size.get().height] }));

  useLivePicture(
    useMemo(
      () => ({
        show: ({ pixels, width, height }: Frame) => picture.draw(pixels, width, height),
        grade(grade: Grade) {
          const look = lookOf(grade);
          tones.draw(look.tones, TONE_STEPS, 1);
          adjustment.set({ shift: look.shift, saturation: look.saturation });
        },
      }),
      [picture, tones, adjustment],
    ),
  );

  return (
    <Canvas style={FILL} onSize={size} role="img" aria-label="Live picture">
      {EFFECT && (
        <Fill>
          <Shader source={EFFECT} uniforms={uniforms}>
            <ImageShader image={picture.image} rect={rect} fit="fill" tx="repeat" ty="clamp" sampling={SMOOTH} />
            <ImageShader image={tones.image} tx="clamp" ty="clamp" sampling={SMOOTH} />
          </Shader>
        </Fill>
      )}
    </Canvas>
  );
}
