import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UniverseHealth } from '../engine/messages';
import type { SendResult, TransportHealth } from '../engine/transport';
import type { OutputConfig } from '../model/types';
import { count } from '../model/words';
import { useAlerts } from '../stores/alerts';
import { useProject } from '../stores/project';
import { useShow } from '../stores/show';
import { Icon } from './kit/Icon';
import { Notice } from './kit/Notice';
import { Empty } from './kit/Placeholder';
import { Text } from './kit/Text';

const RESULTS: Record<SendResult, string> = {
  ok: 'OK',
  busy: 'Network busy',
  unreachable: 'Unreachable',
  blocked: 'Blocked',
  dead: 'Not sent',
};

/** Art-Net nodes are set by port-address or by net, sub-net and universe. */
const wireName = (number: number, protocol: OutputConfig['protocol']) =>
  protocol === 'artnet' ? `Art-Net ${number} (${number >> 8}:${(number >> 4) & 15}:${number & 15})` : `sACN ${number}`;

function HealthRow({ universe, wireUniverse, destinations, rate, result, faults }: UniverseHealth) {
  const protocol = useProject(({ output }) => output.protocol);
  const ok = result === 'ok';
  return (
    <View role="listitem" className="flex-row items-center gap-2 border-t border-outline py-2">
      <Icon name={ok ? 'checkmark-circle' : 'alert-circle'} tone={ok ? 'on' : 'alarm'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label">Universe {universe}</Text>
          <Text variant="label" tone={ok ? 'plain' : 'alarm'}>
            {RESULTS[result]} · {Math.round(rate)} Hz
          </Text>
        </View>
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" tone="muted" className="flex-1">
            {wireName(wireUniverse, protocol)}
            {destinations.length > 0 && ` to ${destinations.join(', ')}`}
          </Text>
          <Text variant="caption" tone="muted">
            {count(faults, 'fault')}
          </Text>
        </View>
      </View>
    </View>
  );
}

function NetworkNotices({ sendFault, warning, unreachable }: TransportHealth) {
  return (
    <>
      {!!sendFault && <Notice kind="error" message={sendFault} />}
      {!!warning && <Notice kind="warning" message={warning} />}
      {!sendFault && unreachable.length > 0 && (
        <Notice
          kind="warning"
          message={`Packets don’t reach ${unreachable.join(', ')}. Check its address and cable.`}
        />
      )}
    </>
  );
}

/** What each universe is on the wire, and whether it is leaving. `notices` replace those about the network. */
export function UniverseHealthList({ notices }: { notices?: ReactNode }) {
  const status = useShow((state) => state.status);
  const cause = useAlerts().at(0);
  if (!status?.output) {
    return <Empty icon="power" title="Nothing is being sent" message="Switch Output on to see each universe here." />;
  }
  if (status.idle && cause) return <Empty icon="pause-circle-outline" title={cause.title} message={cause.detail} />;

  return (
    <View className="gap-2">
      {notices ?? <NetworkNotices {...status.network} />}
      <Text variant="caption" tone="muted">
        OK means that packets leave Dapple. Lamps don’t confirm them.
      </Text>
      <View role="list">
        {status.universes.map((health) => (
          <HealthRow key={health.universe} {...health} />
        ))}
      </View>
    </View>
  );
}
