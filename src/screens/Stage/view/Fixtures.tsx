import { useRef } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Fixture } from '../../../model/types';
import { useProject } from '../../../stores/project';
import { useSelection } from '../../../stores/selection';
import { Cells } from './Cells';
import { boxOf, lyingOn } from './geometry';
import { Outlines } from './Outlines';
import type { LayerProps, PictureBox } from './viewport';

const HANDLES = ['-left-1.5 -top-1.5', '-right-1.5 -top-1.5', '-bottom-1.5 -left-1.5', '-bottom-1.5 -right-1.5'].map(
  (corner) => <View key={corner} className={`absolute h-3 w-3 rounded-sm border-2 border-accent bg-white ${corner}`} />,
);

function Handles({ fixture, picture }: { fixture: Fixture; picture: PictureBox }) {
  const { x, y, halfWidth, halfHeight } = boxOf(fixture, picture);
  const transform = [
    { translateX: x - halfWidth },
    { translateY: y - halfHeight },
    { rotate: `${fixture.rotation}deg` },
  ];
  return (
    <View
      role="img"
      aria-label={`${fixture.name} on the Stage`}
      className="pointer-events-none absolute left-0 top-0 web:will-change-transform"
      style={{ width: 2 * halfWidth, height: 2 * halfHeight, transform }}
    >
      {HANDLES}
    </View>
  );
}

const drawnAlike = (a: Fixture, b: Fixture) => a === b || shallow({ ...a, colour: null }, { ...b, colour: null });

/** A picked colour reaches the Stage in the live cells, so dragging one renders nothing here. */
function useFixturesWhere(isWanted: (fixture: Fixture) => boolean): Fixture[] {
  const drawn = useRef<Fixture[]>([]);
  return useProject(({ fixtures }) => {
    const [before, now] = [drawn.current, fixtures.filter(isWanted)];
    const isSame = now.length === before.length && now.every((fixture, at) => drawnAlike(fixture, before[at]));
    return isSame ? before : (drawn.current = now);
  });
}

/** The selected fixture has layers of its own, so that dragging it draws none of the others again. */
export function Fixtures(view: Omit<LayerProps, 'fixtures'>) {
  const [id = null] = useSelection().ids;
  const selected = useFixturesWhere((fixture) => fixture.id === id).at(0);
  const others = useFixturesWhere((fixture) => fixture.id !== id);
  return (
    <>
      <Cells fixtures={others} {...view} />
      <Cells fixtures={selected ? [selected, ...lyingOn(selected, others, view.picture)] : []} {...view} />
      <Outlines fixtures={others} {...view} />
      {selected && <Outlines selected fixtures={[selected]} {...view} />}
      {selected && <Handles fixture={selected} picture={view.picture} />}
    </>
  );
}
