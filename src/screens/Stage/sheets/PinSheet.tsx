import { useShallow } from 'zustand/shallow';

import { MenuSheet, type MenuItem } from '../../../components/kit/MenuSheet';
import { obstacleOf, useRefuse } from '../../../components/source/live';
import { STATES } from '../../../components/source/states';
import { findFixtures, pinFixtures } from '../../../model/edits';
import { sourceName } from '../../../model/sources';
import { count } from '../../../model/words';
import { edit, useProject } from '../../../stores/project';
import { useShow } from '../../../stores/show';
import type { SelectionSheetProps } from './props';

export function PinSheet({ ids, onClose }: SelectionSheetProps) {
  const project = useProject((whole) => whole);
  const selected = findFixtures(project, ids);
  const obstacles = useShow(useShallow((show) => project.sources.map((source) => obstacleOf(source, show))));
  const refuse = useRefuse();
  const isChosen = (id: string | null) => selected.every(({ sourceId }) => sourceId === id);
  const pin = (id: string | null) => edit((now) => pinFixtures(now, ids, id));
  const items: MenuItem[] = [
    { label: 'Follow the live source', icon: 'play-circle-outline', chosen: isChosen(null), onPress: () => pin(null) },
    ...project.sources.map((source, at): MenuItem => {
      const pins = project.fixtures.filter(({ sourceId }) => sourceId === source.id).length;
      const state = obstacles[at] && STATES[obstacles[at]];
      const details = [state?.word, pins > 0 && `${count(pins, 'fixture')} pinned`];
      return {
        label: `${at + 1} · ${sourceName(source)}`,
        detail: details.filter(Boolean).join(' · ') || undefined,
        icon: state?.icon ?? (pins > 0 ? 'pin' : 'pin-outline'),
        chosen: isChosen(source.id),
        onPress: () => refuse(source) || pin(source.id),
      };
    }),
  ];
  return <MenuSheet title="Pin to a source" items={items} onClose={onClose} />;
}
