import { MenuSheet, type MenuItem } from '../../../components/kit/MenuSheet';
import { findFixtures, pinFixtures } from '../../../model/edits';
import { sourceName } from '../../../model/sources';
import { count } from '../../../model/words';
import { edit, useProject } from '../../../stores/project';
import type { SelectionSheetProps } from './props';

export function PinSheet({ ids, onClose }: SelectionSheetProps) {
  const project = useProject((whole) => whole);
  const selected = findFixtures(project, ids);
  const pinning = (id: string | null) => ({
    chosen: selected.every(({ sourceId }) => sourceId === id),
    onPress: () => edit((now) => pinFixtures(now, ids, id)),
  });
  const items: MenuItem[] = [
    { label: 'Follow the live source', icon: 'play-circle-outline', ...pinning(null) },
    ...project.sources.map((source, at): MenuItem => {
      const pins = project.fixtures.filter(({ sourceId }) => sourceId === source.id).length;
      return {
        label: `${at + 1} · ${sourceName(source)}`,
        detail: pins > 0 ? `${count(pins, 'fixture')} pinned` : undefined,
        icon: pins > 0 ? 'pin' : 'pin-outline',
        ...pinning(source.id),
      };
    }),
  ];
  return <MenuSheet title="Pin to a source" items={items} onClose={onClose} />;
}
