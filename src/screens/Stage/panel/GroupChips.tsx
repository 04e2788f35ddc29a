import clsx from 'clsx';
import { useState } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';

import { NameDialog } from '../../../components/kit/Dialog';
import { Icon, type IconName } from '../../../components/kit/Icon';
import { MenuSheet } from '../../../components/kit/MenuSheet';
import { Text } from '../../../components/kit/Text';
import { Touch } from '../../../components/kit/Touch';
import { addGroup, refuseGroupName, removeGroup, updateGroup } from '../../../model/edits';
import { nextName } from '../../../model/freeName';
import { count } from '../../../model/words';
import { usePatch } from '../../../stores/patch';
import { currentProject, edit, useProject } from '../../../stores/project';
import { select, useSelection } from '../../../stores/selection';
import { toast } from '../../../stores/toast';
import { useStage } from '../stageState';
import { isSelection } from '../useSelectionName';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  chosen?: boolean;
}

function Chip({ label, icon, chosen, ...props }: ChipProps) {
  const tone = chosen ? 'white' : 'plain';
  return (
    <Touch aria-current={chosen} className="justify-center" {...props}>
      <View
        className={clsx(
          'h-9 flex-row items-center justify-center gap-0.5 border-2 px-2',
          chosen ? 'rounded-pill border-action bg-action' : 'rounded-field border-edge bg-card',
        )}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        {!!label && (
          <Text variant="label" tone={tone} numberOfLines={1} className="max-w-32">
            {label}
          </Text>
        )}
      </View>
    </Touch>
  );
}

/** One tap recalls a group, and a long press opens its options. */
export function GroupChips() {
  const ids = useSelection((selection) => selection.ids);
  const groups = useProject((project) => project.groups);
  const { fixtures } = usePatch();
  /** A place past the last group is a new one's. */
  const [open, setOpen] = useState<{ part: 'options' | 'name'; place: number } | null>(null);
  const selected = new Set(ids);
  const group = open && groups.at(open.place);
  const close = () => setOpen(null);

  function recall(wanted: readonly string[]) {
    select(wanted);
    useStage.setState({ prefersRows: false });
  }

  function startGroup() {
    if (ids.length > 0) setOpen({ part: 'name', place: groups.length });
    else toast('Select fixtures first: drag over them on the picture, or tap their numbers in the list.');
  }

  return (
    <View role="group" aria-label="Groups" className="flex-1 flex-row gap-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-1.5"
      >
        <Chip
          label="All"
          chosen={ids.length === fixtures.length}
          onPress={() => recall(fixtures.map(({ id }) => id))}
        />
        {groups.map(({ name, fixtureIds }, place) => (
          <Chip
            key={place}
            label={name}
            chosen={isSelection(fixtureIds, selected)}
            onPress={() => recall(fixtureIds)}
            onLongPress={() => setOpen({ part: 'options', place })}
          />
        ))}
      </ScrollView>
      <Chip aria-label="Save as a group" icon="add" label={groups.length === 0 ? 'Group' : ''} onPress={startGroup} />
      {open?.part === 'name' && (
        <NameDialog
          title={group ? 'Rename group' : `Group of ${count(ids.length, 'fixture')}`}
          name={group?.name ?? nextName('Group', groups)}
          refuse={(name) => refuseGroupName(currentProject(), name, open.place)}
          onSave={(name) =>
            edit((project) => (group ? updateGroup(project, open.place, { name }) : addGroup(project, name, ids)))
          }
          onClose={close}
        />
      )}
      {open?.part === 'options' && group && (
        <MenuSheet
          title={group.name}
          onClose={close}
          items={[
            { label: 'Add to the selection', icon: 'add', onPress: () => recall([...ids, ...group.fixtureIds]) },
            {
              label: 'Replace with the selection',
              icon: 'sync-outline',
              disabled: ids.length === 0,
              onPress: () => edit((project) => updateGroup(project, open.place, { fixtureIds: [...ids] })),
            },
            { label: 'Rename', icon: 'create-outline', onPress: () => setOpen({ ...open, part: 'name' }) },
            {
              label: 'Delete group',
              detail: 'Its fixtures stay.',
              icon: 'trash-outline',
              tone: 'alarm',
              onPress: () => edit((project) => removeGroup(project, open.place)),
            },
          ]}
        />
      )}
    </View>
  );
}
