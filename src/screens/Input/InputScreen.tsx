import { View } from 'react-native';

import { ConsoleStatus } from '../../components/ConsoleStatus';
import { InputProtocol } from '../../components/InputProtocol';
import { NumberField } from '../../components/keypad/NumberField';
import { Card } from '../../components/kit/Card';
import { Notice } from '../../components/kit/Notice';
import { SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { Panes } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { ALL_CONTROL_CHANNELS, CONTROL_CHANNELS, lastControlAddress, RANGES } from '../../model/limits';
import { wireUniverse } from '../../model/target';
import { changeInput } from '../../stores/networkSettings';
import { usePatch } from '../../stores/patch';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toast } from '../../stores/toast';
import { ChannelMap } from './ChannelMap';

function StatusCard() {
  const { enabled, protocol } = useProject(({ input }) => input);
  const status = useShow((state) => state.status);
  const unicastOnly = useShow(({ network }) => network.unicastOnly);
  const nic = status?.network.nic;
  return (
    <Card>
      <SwitchRow
        label="Input Control"
        detail="A console drives playback, the master and the grade."
        value={enabled}
        onChange={(on) => changeInput({ enabled: on })}
      />
      {status && <ConsoleStatus {...status.input} />}
      <View>
        <Text variant="caption" tone="muted">
          Dapple’s address
        </Text>
        <Text variant="label" selectable>
          {nic ? `${nic.address} on ${nic.name}` : '127.0.0.1, with no network'}
        </Text>
      </View>
      {!!status?.network.warning && <Notice kind="warning" message={status.network.warning} />}
      {unicastOnly && (
        <Notice message="iOS keeps multicast and broadcast from this build of Dapple. Have the console send to this address." />
      )}
      {protocol === 'artnet' && !status?.output && (
        <Notice message="While Output is off, Dapple answers no ArtPoll, so a console can’t find it. Switch Output on, or have the console send to this address." />
      )}
    </Card>
  );
}

const COUNTS = [
  { value: CONTROL_CHANNELS, label: `${CONTROL_CHANNELS} channels` },
  { value: ALL_CONTROL_CHANNELS, label: `${ALL_CONTROL_CHANNELS} channels` },
] as const;

function ChannelCount() {
  const { channels, startAddress } = useProject(({ input }) => input);
  function change(next: typeof channels) {
    const last = lastControlAddress(next);
    if (startAddress <= last) changeInput({ channels: next });
    else toast(`${next} channels don’t fit from address ${startAddress}. Set a start address of ${last} or less.`);
  }
  return (
    <View className="gap-1">
      <Segments captioned label="Mode" options={COUNTS} value={channels} onChange={change} />
      <Text variant="caption" tone="muted">
        With {ALL_CONTROL_CHANNELS}, the console also sets the source, speed and fade.
      </Text>
    </View>
  );
}

function PatchSection() {
  const { protocol, universe, startAddress, channels } = useProject(({ input }) => input);
  const onWire = useProject(({ output }) => wireUniverse(universe, { ...output, protocol }));
  const hasFixtures = usePatch(({ fixtures }) =>
    fixtures.some(({ withheld, universes }) => withheld !== 'off' && universes.includes(universe)),
  );
  const isMerged = useProject(({ mergeRules }) =>
    mergeRules.some((rule) => rule.universe === universe && rule.mode !== 'off'),
  );
  return (
    <Section title="Patch" icon="git-network-outline">
      <InputProtocol />
      <View className="flex-row gap-2">
        <NumberField
          label="Universe"
          value={universe}
          range={RANGES.universe}
          onChange={(next) => changeInput({ universe: next })}
          className="flex-1"
        />
        <NumberField
          label="Start address"
          value={startAddress}
          range={{ ...RANGES.controlAddress, max: lastControlAddress(channels) }}
          onChange={(next) => changeInput({ startAddress: next })}
          className="flex-1"
        />
      </View>
      <ChannelCount />
      {onWire === null && <Notice kind="error" message={`Art-Net has no universe ${universe}. Choose a lower one.`} />}
      {onWire !== null && protocol === 'artnet' && (
        <Text variant="caption" tone="muted">
          On the wire, this is Art-Net port-address {onWire}.
        </Text>
      )}
      {(hasFixtures || isMerged) && (
        <Notice
          kind="warning"
          message={`Universe ${universe} is also an output universe, so its lamps would get the control channels. Choose a free one.`}
        />
      )}
    </Section>
  );
}

export function InputScreen() {
  const side = (
    <>
      <StatusCard />
      <PatchSection />
    </>
  );
  return (
    <Screen title="Input Control">
      <Panes side={side} sideFirst>
        <ChannelMap />
      </Panes>
    </Screen>
  );
}
