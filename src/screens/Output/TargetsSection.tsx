import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import { parseTarget } from '../../model/target';
import { changeOutput } from '../../stores/networkSettings';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { addTargets } from './addTargets';

function TargetRow({ target, onRemove }: { target: string; onRemove(): void }) {
  const isThisNode = (other: string) => parseTarget(other)?.address === parseTarget(target)?.address;
  const unreachable = useShow(({ status }) => status?.network.unreachable.some(isThisNode));
  return (
    <View className="flex-row items-center gap-1 rounded-field bg-well pl-3">
      <Text variant="label" className="flex-1">
        {target}
      </Text>
      {unreachable && (
        <Text variant="tag" tone="alarm">
          Unreachable
        </Text>
      )}
      <IconButton label={`Remove ${target}`} icon="close" onPress={onRemove} />
    </View>
  );
}

export function TargetsSection() {
  const { protocol, targets } = useProject(({ output }) => output);
  const onWifi = useShow(({ status }) => status?.network.nic?.kind === 'wifi');
  const [entry, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const toEveryone = protocol === 'artnet' ? 'broadcast' : 'multicast';
  const isOn = useOutputOn();
  const [asking, setAsking] = useState(false);

  function remove(target: string) {
    const rest = targets.filter((other) => other !== target);
    if (isOn && rest.length === 0) setAsking(true);
    else changeOutput({ targets: rest });
  }

  function add() {
    const result = addTargets(targets, entry.text);
    if ('error' in result) return setEntry({ ...entry, ...result });
    changeOutput(result);
    setEntry({ text: '' });
  }

  return (
    <Section title="Targets" icon="locate-outline">
      <Text tone="muted">
        {targets.length === 0
          ? `Levels go by ${toEveryone}. Add a node’s address to send by unicast instead.`
          : `Levels go by unicast to these alone. With no targets, they go by ${toEveryone}.`}
      </Text>
      {targets.length === 0 && onWifi && (
        <Notice message={`Wi-Fi loses ${toEveryone} packets. Add targets, or use Ethernet.`} />
      )}
      {[...new Set(targets)].map((target) => (
        <TargetRow key={target} target={target} onRemove={() => remove(target)} />
      ))}
      <View className="flex-row items-start gap-2">
        <TextField
          label="Target address"
          placeholder="10.0.0.20"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          value={entry.text}
          error={entry.error}
          onChangeText={(text) => setEntry({ text })}
          onSubmitEditing={add}
          className="flex-1"
        />
        <Button label="Add" icon="add" kind="primary" className="mt-5" onPress={add} />
      </View>
      {asking && (
        <Dialog
          title="Send to the whole network?"
          message={`Output is on, and with no targets levels go by ${toEveryone} to every node on these universes. To change a target, add the new one first.`}
          cancelLabel="Keep target"
          confirm={{ label: `Use ${toEveryone}`, kind: 'warning', onPress: () => changeOutput({ targets: [] }) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
