import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';
import { PictureView } from './PictureView';
import { usePictureAspect } from './usePictureAspect';

/** The most of the window's height that the picture takes, unless told. */
const SHARE = { phone: 0.29, tablet: 0.42 };

/** The live picture at its own aspect, on black. Children lie over the picture. */
export function LiveCard({ maxHeight, children }: PropsWithChildren<{ maxHeight?: number }>) {
  const aspectRatio = usePictureAspect();
  const isShort = useIsShort();
  const usualHeight = useWindowDimensions().height * (useIsTablet() && !isShort ? SHARE.tablet : SHARE.phone);
  return (
    <View className="items-center overflow-hidden rounded-card border-2 border-outline bg-black">
      <View className="w-full" style={{ maxWidth: (maxHeight ?? usualHeight) * aspectRatio }}>
        <View style={{ aspectRatio }}>
          <PictureView />
          {children}
        </View>
      </View>
    </View>
  );
}
