import { useState } from 'react';

import { Icon } from '../../components/kit/Icon';
import { MenuSheet, type MenuItem } from '../../components/kit/MenuSheet';
import { Notice } from '../../components/kit/Notice';
import { Row } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import type { NetworkInterface } from '../../engine/transport';
import type { OutputConfig } from '../../model/types';
import { platform } from '../../services/platform';
import { changeOutput } from '../../stores/networkSettings';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';

const KINDS = [
  { value: null, label: 'Automatic' },
  { value: 'wifi', label: 'Wi-Fi' },
  { value: 'ethernet', label: 'Ethernet' },
] as const;

function adapterItems(interfaces: NetworkInterface[], output: OutputConfig): MenuItem[] {
  const item = (ifaceName: string | null, label: string, detail: string): MenuItem => ({
    label,
    detail,
    chosen: ifaceName === output.ifaceName && (ifaceName !== null || output.iface === null),
    onPress: () => changeOutput({ iface: null, ifaceName }),
  });
  return [
    item(null, 'Automatic', 'Ethernet if it is connected, or else Wi-Fi'),
    ...interfaces.map(({ name, address }) => {
      const hasSeveralAddresses = interfaces.filter((other) => other.name === name).length > 1;
      return item(hasSeveralAddresses ? address : name, name, address);
    }),
  ];
}

export function NetworkSection() {
  const output = useProject((project) => project.output);
  const { interfaces, blocked } = useShow(({ network }) => network);
  const health = useShow(({ status }) => status?.network);
  const [choosing, setChoosing] = useState(false);
  const { openSystemSettings } = platform();
  return (
    <Section title="Network" icon="git-network-outline">
      <Segments
        captioned
        label="Interface"
        options={KINDS}
        value={output.ifaceName ? undefined : output.iface}
        onChange={(kind = null) => changeOutput({ iface: kind, ifaceName: null })}
      />
      <Row
        label="Adapter"
        detail={health?.nic ? `${health.nic.name} · ${health.nic.address}` : 'Not connected'}
        trailing={<Icon name="chevron-forward" tone="muted" />}
        onPress={() => setChoosing(true)}
      />
      {!!health?.sendFault && (
        <Notice
          kind="error"
          message={health.sendFault}
          action={blocked && openSystemSettings ? { label: 'Open Settings', onPress: openSystemSettings } : undefined}
        />
      )}
      {choosing && (
        <MenuSheet title="Adapter" items={adapterItems(interfaces, output)} onClose={() => setChoosing(false)} />
      )}
    </Section>
  );
}
