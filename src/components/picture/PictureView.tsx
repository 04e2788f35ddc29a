import { useCallback, useState } from 'react';

import { FILL } from './fill';
import { mountPictureCanvas } from './pictureCanvas';
import { useLivePicture } from './useLivePicture';

/** The live picture or a given source's, graded and panned. It fills its parent and takes no touches. */
export function PictureView({ sourceId }: { sourceId?: string }) {
  const [canvas, setCanvas] = useState<ReturnType<typeof mountPictureCanvas>>();
  useLivePicture(canvas, sourceId);
  const mount = useCallback((parent: HTMLDivElement) => {
    const mounted = mountPictureCanvas(parent);
    setCanvas(mounted);
    return mounted.unmount;
  }, []);
  return <div ref={mount} role="img" aria-label={sourceId ? 'Preview' : 'Live picture'} style={FILL} />;
}
