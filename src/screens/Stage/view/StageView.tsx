import clsx from 'clsx';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSize } from '../../../components/kit/useSize';
import { Button } from '../../../components/kit/Button';
import { PictureView } from '../../../components/picture/PictureView';
import { usePictureAspect } from '../../../components/picture/usePictureAspect';
import type { Size } from '../../../show/media/sizes';
import { Fixtures } from './Fixtures';
import { TouchSurface } from './TouchSurface';
import { FITTED, MARGIN, panned, pictureBox, zoomed } from './viewport';

interface Props {
  /** With it, the view is as high as the picture needs, up to this. Without, it fills its parent. */
  maxHeight?: number;
  onOptions(id: string | null): void;
}

function Layers({ size, aspect, onOptions }: Pick<Props, 'onOptions'> & { size: Size; aspect: number }) {
  const [zoom, setZoom] = useState(FITTED);
  const viewport = useMemo(() => ({ ...size, aspect }), [size, aspect]);
  const picture = useMemo(() => pictureBox(viewport, zoom), [viewport, zoom]);

  // The picture's surface keeps its fitted size and is scaled, so that zooming costs it no more pixels.
  const { x: left, y: top, width, height } = pictureBox(viewport, FITTED);
  const transform = [
    { translateX: (0.5 - zoom.x) * picture.width },
    { translateY: (0.5 - zoom.y) * picture.height },
    { scale: zoom.scale },
  ];
  return (
    <>
      <View className="absolute bg-black" style={{ left, top, width, height, transform }}>
        <PictureView />
      </View>
      <Fixtures picture={picture} size={size} />
      <TouchSurface
        picture={picture}
        panBy={(distance) => setZoom((now) => (now.scale > 1 ? panned(viewport, now, distance) : now))}
        zoomBy={(factor, about) => setZoom((now) => zoomed(viewport, now, factor, about))}
        showOptions={onOptions}
      />
      {zoom.scale !== 1 && (
        <Button label="Fit" icon="contract" className="absolute right-1 top-1" onPress={() => setZoom(FITTED)} />
      )}
    </>
  );
}

/** The live picture with the fixtures over it. */
export const StageView = memo(function StageView({ maxHeight, onOptions }: Props) {
  const aspect = usePictureAspect();
  const [size, measure] = useSize();
  const needed = size ? Math.round((size.width - 2 * MARGIN) / aspect) + 2 * MARGIN : 0;
  return (
    <View className={clsx('overflow-hidden rounded-card border-2 border-outline bg-card', !maxHeight && 'flex-1')}>
      <View onLayout={measure} style={maxHeight ? { height: Math.min(maxHeight, needed) } : { flex: 1 }}>
        {size && size.height > 2 * MARGIN && <Layers size={size} aspect={aspect} onOptions={onOptions} />}
      </View>
    </View>
  );
});
