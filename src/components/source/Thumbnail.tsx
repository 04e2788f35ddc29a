import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { Frame } from '../../engine/frameSource';
import { createGeneratorSource } from '../../engine/generators';
import { unfold } from '../../engine/generators/folded';
import type { Source } from '../../model/types';
import { useShow } from '../../stores/show';
import { Icon } from '../kit/Icon';
import { PixelImage } from '../picture/PixelImage';
import type { PixelImageHandle } from '../picture/pixelImageProps';

const STILL_AT_MS = 1000;
const STEPS = 160 + 90;
/** A generator that is being tuned is painted again once its sliders rest. */
const REST_MS = 200;

function GeneratorStill({ source: { kind, generatorType, params } }: { source: Source }) {
  const image = useRef<PixelImageHandle>(null);
  const isPainted = useRef(false);
  useEffect(() => {
    function paint() {
      const generator = createGeneratorSource({ kind, generatorType, params });
      generator.frameAt(0);
      const frame = generator.frameAt(STILL_AT_MS);
      const { pixels, width, height } = unfold(frame.folded ?? frame, STEPS);
      image.current?.draw(pixels, width, height);
      isPainted.current = true;
    }
    const timer = setTimeout(paint, isPainted.current ? REST_MS : 0);
    return () => clearTimeout(timer);
  }, [kind, generatorType, params]);
  return <PixelImage ref={image} smooth />;
}

function ClipStill({ frame }: { frame: Frame }) {
  const image = useRef<PixelImageHandle>(null);
  useEffect(() => image.current?.draw(frame.pixels, frame.width, frame.height), [frame]);
  return <PixelImage ref={image} smooth />;
}

/** Fills its parent with a still of the source, or with an icon where there is none. */
export function Thumbnail({ source }: { source: Source }) {
  const frame = useShow(({ thumbnails }) => thumbnails[source.id]);
  if (source.kind === 'generator') return <GeneratorStill source={source} />;
  if (source.kind === 'video' && frame) return <ClipStill frame={frame} />;
  return (
    <View className="absolute inset-0 items-center justify-center bg-well">
      <Icon name={source.kind === 'video' ? 'film-outline' : 'videocam-outline'} tone="muted" size={16} />
    </View>
  );
}
