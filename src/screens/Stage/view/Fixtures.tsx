import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useProjectUnderPicker } from '../../../components/ColourPicker/FixturePickerHost';
import type { Fixture } from '../../../model/types';
import { useSelection } from '../../../stores/selection';
import { Cells } from './Cells';
import { useGuides } from './drags';
import { lyingOn } from './geometry';
import { Guides } from './Guides';
import { Handles } from './Handles';
import { Numbers } from './Numbers';
import { Outlines } from './Outlines';
import type { LayerProps } from './viewport';

/** A picked colour reaches the Stage in the live cells, so dragging one renders nothing here. */
const useFixturesWhere = (isWanted: (fixture: Fixture) => boolean): Fixture[] =>
  useProjectUnderPicker(useShallow(({ fixtures }) => fixtures.filter(isWanted)));

function Carried({ children }: PropsWithChildren) {
  const { x = 0, y = 0 } = useGuides(({ carried }) => carried?.by) ?? {};
  return (
    <View
      className="pointer-events-none absolute inset-0 web:will-change-transform"
      style={{ transform: [{ translateX: x }, { translateY: y }] }}
    >
      {children}
    </View>
  );
}

/** The selection has layers of its own, so that dragging it draws none of the others again. */
export function Fixtures(view: Omit<LayerProps, 'fixtures'>) {
  const ids = useSelection((selection) => selection.ids);
  const chosen = useMemo(() => new Set(ids), [ids]);
  const carried = useGuides((guides) => guides.carried?.fixtures);
  const placed = useFixturesWhere(({ id }) => chosen.has(id));
  const others = useFixturesWhere(({ id }) => !chosen.has(id));
  const selected = carried ?? placed;
  return (
    <>
      <Cells fixtures={others} {...view} />
      <Carried>
        <Cells fixtures={carried ?? [...selected, ...lyingOn(selected, others, view.picture)]} {...view} />
      </Carried>
      {others.length > 0 && <Outlines fixtures={others} {...view} />}
      <Carried>{selected.length > 0 && <Outlines selected fixtures={selected} {...view} />}</Carried>
      <Numbers {...view} />
      <Guides {...view} />
      <Carried>{selected.length > 0 && <Handles fixtures={selected} {...view} />}</Carried>
    </>
  );
}
