import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSize } from '../../../components/kit/useSize';
import { Button } from '../../../components/kit/Button';
import { PictureView } from '../../../components/picture/PictureView';
import { usePictureAspect, useTallestAspect } from '../../../components/picture/usePictureAspect';
import type { Size } from '../../../show/media/sizes';
import { Fixtures } from './Fixtures';
import { TouchSurface } from './TouchSurface';
import { FITTED, MARGIN, panned, pictureBox, zoomed } from './viewport';

/** Room for a toast with Fit under it, however thin the picture. */
const LEAST_HEIGHT = 136;

function Layers({ size, aspect }: { size: Size; aspect: number }) {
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
        size={size}
        panBy={(distance) => setZoom((now) => (now.scale > 1 ? panned(viewport, now, distance) : now))}
        zoomBy={(factor, about) => setZoom((now) => zoomed(viewport, now, factor, about))}
      />
      {zoom.scale !== 1 && (
        <Button label="Fit" icon="contract" className="absolute bottom-1 right-1" onPress={() => setZoom(FITTED)} />
      )}
    </>
  );
}

/** The live picture with the fixtures over it. It has room for every source, so a cut moves nothing under it. */
export const StageView = memo(function StageView({ maxHeight }: { maxHeight: number }) {
  const aspect = usePictureAspect();
  const tallest = useTallestAspect();
  const [size, measure] = useSize();
  const needed = size ? Math.round((size.width - 2 * MARGIN) / tallest) + 2 * MARGIN : 0;
  return (
    <View className="shrink overflow-hidden rounded-card border-2 border-outline bg-card">
      <View
        onLayout={measure}
        className="shrink"
        style={{ height: Math.min(maxHeight, Math.max(needed, LEAST_HEIGHT)) }}
      >
        {size && size.height > 2 * MARGIN && <Layers size={size} aspect={aspect} />}
      </View>
    </View>
  );
});
