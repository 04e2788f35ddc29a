import { useNavigation } from '@react-navigation/native';

import { editFixture } from '../../components/fixture/editFixture';
import { MenuSheet } from '../../components/kit/MenuSheet';
import { duplicateFixture, findFixture, removeFixture, reorderFixture, restoreFixture } from '../../model/edits';
import { currentProject, edit, useProject } from '../../stores/project';
import { toast } from '../../stores/toast';

export function FixtureOptions({ id, onClose }: { id: string; onClose(): void }) {
  const navigation = useNavigation();
  const fixture = useProject((project) => findFixture(project, id));
  const isFirst = useProject(({ fixtures }) => fixtures.at(0)?.id === id);
  const isLast = useProject(({ fixtures }) => fixtures.at(-1)?.id === id);
  if (!fixture) return null;

  const { name, send } = fixture;
  const moveTo = (place: number) => () => edit((project) => reorderFixture(project, id, place));
  function remove() {
    const before = currentProject();
    edit((project) => removeFixture(project, id));
    toast(`Removed “${name}”.`, { label: 'Undo', run: () => edit((project) => restoreFixture(project, before, id)) });
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('FixtureEditor', { fixtureId: id }),
        },
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => edit((project) => duplicateFixture(project, id)) },
        {
          label: 'Fill the picture',
          icon: 'expand-outline',
          onPress: () => editFixture(id, { rect: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0 }),
        },
        {
          label: send ? 'Switch Send off' : 'Switch Send on',
          icon: send ? 'flash-off-outline' : 'flash-outline',
          onPress: () => editFixture(id, { send: !send }),
        },
        { label: 'Move to top of list', icon: 'arrow-up', disabled: isFirst, onPress: moveTo(0) },
        { label: 'Move to end of list', icon: 'arrow-down', disabled: isLast, onPress: moveTo(Infinity) },
        { label: 'Remove', icon: 'trash-outline', tone: 'alarm', onPress: remove },
      ]}
    />
  );
}
