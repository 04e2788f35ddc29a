import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Delivery, TargetHealth, TransportHealth } from '../engine/transport';
import { count } from '../model/words';
import type { UniverseHealth } from '../protocol/engine';
import { targetAlerts } from '../show/alerts/targets';
import { useAlerts } from '../stores/alerts';
import { useShow } from '../stores/show';
import { Icon } from './kit/Icon';
import { Notice } from './kit/Notice';
import { Empty } from './kit/Placeholder';
import { Text } from './kit/Text';

interface Verdict {
  word: string;
  isFault?: boolean;
}

const SENDS = {
  ok: { word: 'OK' },
  unreachable: { word: 'Unreachable', isFault: true },
  blocked: { word: 'Blocked', isFault: true },
  dead: { word: 'Not sent', isFault: true },
};

const RESULTS: Record<UniverseHealth['result'], Verdict> = {
  ...SENDS,
  busy: { word: 'Network busy', isFault: true },
  noTarget: { word: 'No target', isFault: true },
};

export const TARGET_STATES: Record<TargetHealth['state'], Verdict> = {
  ...SENDS,
  answering: { word: 'Answering' },
  silent: { word: 'Not answering', isFault: true },
  unused: { word: 'No universe in use' },
};

/** Art-Net nodes are set by port-address or by net, sub-net and universe. */
function describe({ protocol, wireUniverse: number, to }: Delivery): string {
  const name =
    protocol === 'artnet'
      ? `Art-Net ${number} (${number >> 8}:${(number >> 4) & 15}:${number & 15})`
      : `sACN ${number}`;
  return `${name} to ${to.join(', ')}`;
}

function HealthRow({ title, word, isFault, children }: Verdict & { title: string; children?: ReactNode }) {
  return (
    <View role="listitem" className="flex-row items-center gap-2 border-t border-outline py-2">
      <Icon name={isFault ? 'alert-circle' : 'checkmark-circle'} tone={isFault ? 'alarm' : 'on'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          <Text variant="label" tone={isFault ? 'alarm' : 'plain'}>
            {word}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function UniverseRow({ universe, deliveries, rate, result, faults }: UniverseHealth) {
  const { word, isFault } = RESULTS[result];
  const title = `Universe ${universe}`;
  if (result === 'noTarget') return <HealthRow title={title} word={word} isFault />;
  const isMeasured = rate > 0 || result !== 'ok';
  return (
    <HealthRow title={title} word={isMeasured ? `${word} · ${Math.round(rate)} Hz` : word} isFault={isFault}>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {deliveries.map(describe).join('\n')}
        </Text>
        <Text variant="caption" tone="muted">
          {count(faults, 'fault')}
        </Text>
      </View>
    </HealthRow>
  );
}

function NetworkNotices(network: TransportHealth) {
  const { sendFault, warning } = network;
  return (
    <>
      {!!sendFault && <Notice kind="error" message={sendFault} />}
      {!!warning && <Notice kind="warning" message={warning} />}
      {!sendFault &&
        [...targetAlerts(network)].map(({ detail }) => <Notice key={detail} kind="warning" message={detail} />)}
    </>
  );
}

/** How each target is, what each universe is on the wire, and whether it is leaving. `notices` replace those about the network. */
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
        {status.network.targets.map(({ title, state }, index) => (
          <HealthRow key={`target ${index}`} title={title} {...TARGET_STATES[state]} />
        ))}
        {status.universes.map((health) => (
          <UniverseRow key={health.universe} {...health} />
        ))}
      </View>
    </View>
  );
}
