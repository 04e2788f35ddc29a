import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Button, IconButton } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Row } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import { TARGET_STATES } from '../../components/UniverseHealthList';
import { isSending, universesWithoutTarget } from '../../engine/status';
import { EVERYONE, protocolOf, readTarget, titleOf, usualProtocol, type Target } from '../../model/target';
import { nameUniverses, noTargetTakes } from '../../model/universeList';
import { PROTOCOL_NAMES } from '../../model/words';
import { changeOutput } from '../../stores/networkSettings';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toast } from '../../stores/toast';
import { NodesSheet } from './NodesSheet';
import { draftOf, EMPTY_DRAFT } from './targetEdits';
import { TargetDetails, TargetField } from './TargetFields';
import { saveTarget, useTargetForm } from './targetForm';
import { TargetSheet } from './TargetSheet';

function TargetRow({ target, index, onRemove }: { target: Target; index: number; onRemove(): void }) {
  const { name, address, universes } = target;
  const protocol = useProject(({ output }) => protocolOf(target, output));
  const state = useShow(({ status }) => (isSending(status) ? status?.network.targets[index]?.state : null));
  const form = useTargetForm(draftOf(target), index);
  const [editing, setEditing] = useState(false);
  const fault = state && TARGET_STATES[state].isFault && TARGET_STATES[state].word;
  const tag = form.isChanged && !editing ? 'Edit not saved' : fault;
  const facts = [
    ...(name ? [address] : []),
    PROTOCOL_NAMES[protocol],
    universes ? nameUniverses(universes) : 'all universes',
  ];
  return (
    <View className="flex-row items-center rounded-field bg-well">
      <Row
        label={name || address}
        detail={facts.join(' · ')}
        trailing={
          !!tag && (
            <Text variant="tag" tone="alarm">
              {tag}
            </Text>
          )
        }
        className="flex-1 pl-3"
        onPress={() => setEditing(true)}
      />
      <IconButton label={`Remove ${titleOf(target)}`} icon="close" onPress={onRemove} />
      {editing && <TargetSheet form={form} onClose={() => setEditing(false)} />}
    </View>
  );
}

function NewTarget() {
  const form = useTargetForm(EMPTY_DRAFT);
  const navigation = useNavigation();
  const { isChanged, save } = form;
  useEffect(() => {
    if (!isChanged) return;
    return navigation.addListener('beforeRemove', () =>
      toast('The target that you typed is not added. It waits in Output settings.'),
    );
  }, [navigation, isChanged]);
  return (
    <>
      <View className="flex-row items-start gap-2">
        <TargetField field="address" form={form} onSubmit={save} className="flex-1" />
        <Button label="Add" icon="add" kind="primary" className="mt-5" onPress={save} />
      </View>
      {isChanged && <TargetDetails form={form} onSubmit={save} />}
    </>
  );
}

function Explanation({ hasTargets, everyone }: { hasTargets: boolean; everyone: string }) {
  const unicastOnly = useShow(({ network }) => network.unicastOnly);
  const onWifi = useShow(({ status }) => status?.network.nic?.kind === 'wifi');
  if (hasTargets) {
    return (
      <Text tone="muted">
        Levels go to these alone.{!unicastOnly && ' An address can also be “multicast” or “broadcast”.'}
      </Text>
    );
  }
  if (unicastOnly) return <Text tone="muted">Add a target first: find your nodes, or type an address.</Text>;
  return (
    <>
      <Text tone="muted">Levels go by {everyone}. Add targets to send each node only its own universes.</Text>
      {onWifi && <Notice message={`Wi-Fi loses ${everyone} packets. Add targets, or use Ethernet.`} />}
    </>
  );
}

export function TargetsSection() {
  const output = useProject((project) => project.output);
  const untaken = useShow(useShallow(({ status }) => (status ? universesWithoutTarget(status) : [])));
  const mayReachEveryone = useShow(({ network }) => !network.unicastOnly);
  const isOn = useOutputOn();
  const [open, setOpen] = useState<'question' | 'nodes' | null>(null);
  const everyone = EVERYONE[usualProtocol(output)];
  const close = () => setOpen(null);

  function remove(index: number) {
    const target = readTarget(output.targets[index]);
    changeOutput({ targets: output.targets.filter((_, at) => at !== index) });
    toast(`Removed ${titleOf(target)}.`, { label: 'Undo', run: () => saveTarget(draftOf(target)) });
  }

  function askOrRemove(index: number) {
    if (isOn && mayReachEveryone && output.targets.length === 1) setOpen('question');
    else remove(index);
  }

  return (
    <Section title="Targets" icon="locate-outline">
      <Explanation hasTargets={output.targets.length > 0} everyone={everyone} />
      {output.targets.map(readTarget).map((target, index) => (
        <TargetRow
          key={`${index} ${target.address}`}
          target={target}
          index={index}
          onRemove={() => askOrRemove(index)}
        />
      ))}
      {untaken.length > 0 && <Notice kind="warning" message={noTargetTakes(untaken)} />}
      <Button label="Find nodes" icon="search" onPress={() => setOpen('nodes')} />
      <NewTarget />
      {open === 'nodes' && <NodesSheet onClose={close} />}
      {open === 'question' && (
        <Dialog
          title="Send to the whole network?"
          message={`Output is on, and with no targets levels go by ${everyone} to every node on these universes. To change a target, tap it instead.`}
          cancelLabel="Keep target"
          confirm={{ label: `Use ${everyone}`, kind: 'warning', onPress: () => remove(0) }}
          onClose={close}
        />
      )}
    </Section>
  );
}
