import { useNavigation } from '@react-navigation/native';

import { MenuSheet, type MenuItem } from '../../../components/kit/MenuSheet';
import { usePictureAspect } from '../../../components/picture/usePictureAspect';
import { pictureOfAspect } from '../../../model/box';
import {
  duplicateFixtures,
  findFixtures,
  removeFixtures,
  reorderFixtures,
  restoreFixtures,
  updateFixtures,
} from '../../../model/edits';
import { fillingPicture } from '../../../model/edits/place';
import { count } from '../../../model/words';
import { currentProject, edit, useIsLocked, useProject } from '../../../stores/project';
import { toast } from '../../../stores/toast';
import { placeSelection } from '../placeSelection';
import { showSheet } from '../stageState';
import { useSelectionName } from '../useSelectionName';
import type { SelectionSheetProps } from './props';

const LOCKED = { disabled: true, icon: 'lock-closed-outline' } as const;

export function FixtureOptions({ ids, onClose }: SelectionSheetProps) {
  const navigation = useNavigation();
  const name = useSelectionName(ids);
  const aspect = usePictureAspect();
  const isLocked = useIsLocked();
  const send = useProject((project) => findFixtures(project, ids).some((fixture) => fixture.send));
  const isFirst = useProject((project) => reorderFixtures(project, ids, 0) === project);
  const isLast = useProject((project) => reorderFixtures(project, ids, Infinity) === project);
  const hasSources = useProject(({ sources }) => sources.length > 0);
  const isOne = ids.length === 1;

  const moveTo = (place: number) => () => edit((project) => reorderFixtures(project, ids, place));
  function remove() {
    const before = currentProject();
    if (!edit((project) => removeFixtures(project, ids))) return;
    const run = () => edit((project) => restoreFixtures(project, before, ids));
    toast(`Removed ${isOne ? `“${name}”` : count(ids.length, 'fixture')}.`, { label: 'Undo', run });
  }

  const forOne: MenuItem[] = [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('FixtureEditor', { fixtureId: ids[0] }),
    },
  ];
  const forSeveral: MenuItem[] = [
    { label: 'Arrange', icon: 'grid-outline', onPress: () => showSheet('arrange') },
    { label: 'Readdress', icon: 'git-commit-outline', onPress: () => showSheet('readdress') },
  ];
  const lockable: MenuItem[] = [
    ...(isOne ? [] : forSeveral),
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => edit((project) => duplicateFixtures(project, ids, aspect)),
    },
    {
      label: 'Fill the picture',
      icon: 'expand-outline',
      onPress: () => placeSelection((fixtures) => fillingPicture(fixtures, pictureOfAspect(aspect))),
    },
    {
      label: send ? 'Switch Send off' : 'Switch Send on',
      icon: send ? 'flash-off-outline' : 'flash-outline',
      onPress: () => edit((project) => updateFixtures(project, ids, { send: !send })),
    },
    { label: 'Move to top of list', icon: 'arrow-up', disabled: isFirst, onPress: moveTo(0) },
    { label: 'Move to end of list', icon: 'arrow-down', disabled: isLast, onPress: moveTo(Infinity) },
    { label: 'Remove', icon: 'trash-outline', tone: 'alarm', onPress: remove },
  ];
  const pin: MenuItem = {
    label: 'Pin to a source',
    icon: 'pin-outline',
    disabled: !hasSources,
    onPress: () => showSheet('pin'),
  };
  const items = [...(isOne ? forOne : []), pin, ...lockable.map((item) => (isLocked ? { ...item, ...LOCKED } : item))];
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
