import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/shallow';

import { findFixture } from '../../../components/fixture/editFixture';
import type { Size } from '../../../components/fixture/useSize';
import type { Fixture } from '../../../model/types';
import { usePatch } from '../../../stores/patch';
import { useProject } from '../../../stores/project';
import { useSelection } from '../../../stores/selection';
import { useShow } from '../../../stores/show';
import { FIXED, SCHEMES } from '../../../theme/tokens';
import { boxOf } from './geometry';
import { outlinePaths } from './outlinePaths';
import type { PictureBox } from './viewport';

interface Props {
  picture: PictureBox;
  size: Size;
}

function Paths({ fixtures, picture, size, selected }: Props & { fixtures: Fixture[]; selected?: boolean }) {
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
}

/** Kept apart from the selected fixture, so that a drag never draws them again. */
export function OtherOutlines(props: Props) {
  const { id } = useSelection();
  const others = useProject(useShallow(({ fixtures }) => fixtures.filter((fixture) => fixture.id !== id)));
  return <Paths fixtures={others} {...props} />;
}

const HANDLES = ['-left-1.5 -top-1.5', '-right-1.5 -top-1.5', '-bottom-1.5 -left-1.5', '-bottom-1.5 -right-1.5'].map(
  (corner) => <View key={corner} className={`absolute h-3 w-3 rounded-sm border-2 border-accent bg-white ${corner}`} />,
);

export function SelectedOutline(props: Props) {
  const { id } = useSelection();
  const fixture = useProject((project) => findFixture(project, id));
  if (!fixture) return null;
  const { x, y, halfWidth, halfHeight } = boxOf(fixture, props.picture);
  const transform = [
    { translateX: x - halfWidth },
    { translateY: y - halfHeight },
    { rotate: `${fixture.rotation}deg` },
  ];
  return (
    <>
      <Paths selected fixtures={[fixture]} {...props} />
      <View
        role="img"
        aria-label={`${fixture.name} on the Stage`}
        className="pointer-events-none absolute left-0 top-0 web:will-change-transform"
        style={{ width: 2 * halfWidth, height: 2 * halfHeight, transform }}
      >
        {HANDLES}
      </View>
    </>
  );
}
