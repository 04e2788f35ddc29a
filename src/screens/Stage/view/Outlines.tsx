import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { usePatch } from '../../../stores/patch';
import { useShow } from '../../../stores/show';
import { FIXED, SCHEMES } from '../../../theme/tokens';
import { outlinePaths } from './outlinePaths';
import type { LayerProps } from './viewport';

export const Outlines = memo(function Outlines({
  fixtures,
  picture,
  size,
  selected,
}: LayerProps & { selected?: boolean }) {
  const paths = outlinePaths(fixtures, usePatch(), picture);
  // Without a licence nothing is sent, and the preview is all that there is to see.
  const veil = useShow(({ tier }) => (tier === 'none' ? 0 : 0.7));
  const weight = selected ? 3 : 1;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 web:will-change-transform">
      <Svg {...size}>
        <G fill="none" strokeWidth={weight}>
          <Path d={paths.cellLines} stroke={FIXED.ink} strokeWidth={1} strokeOpacity={0.6} />
          <Path d={paths.withheld} fill={FIXED.off} fillOpacity={veil} />
          <Path d={paths.edges} stroke={FIXED.ink} strokeWidth={weight + 2} />
          <Path d={paths.sent} stroke={selected ? FIXED.accent : FIXED.white} />
          <Path d={paths.withheld} stroke={SCHEMES.dark.edge} strokeDasharray="5 4" />
          <Path d={paths.overlapping} stroke={FIXED.danger} strokeWidth={weight + 1} />
          <Path d={paths.marks + paths.warnings} stroke={FIXED.ink} strokeWidth={3} strokeLinejoin="round" />
          <Path d={paths.marks} fill={FIXED.white} />
          <Path d={paths.warnings} fill={FIXED.danger} />
        </G>
      </Svg>
    </View>
  );
});
