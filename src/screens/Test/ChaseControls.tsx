import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button, IconButton } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { hasTestValues } from '../../engine/status';
import { command, useShow } from '../../stores/show';
import type { GridChannel } from './channels';

const SPEEDS = { min: 0, max: 20 };
const FIRST_SPEED = 2;

/** Starts and stops the chase, and releases every test value. The pill beside them has Blackout. */
export function TestButtons({ universe }: { universe: number }) {
  const chasing = useShow(({ status }) => status?.test.chase?.universe === universe);
  const testing = useShow(({ status }) => !!status && hasTestValues(status));
  const chase = chasing ? null : { universe, stepsPerSecond: FIRST_SPEED };
  return (
    <>
      <Button
        label={chasing ? 'Stop chase' : 'Chase'}
        icon={chasing ? 'stop' : 'footsteps-outline'}
        kind={chasing ? 'warning' : 'primary'}
        className="flex-1"
        onPress={() => command({ type: 'testChase', chase })}
      />
      <Button
        label="Release all"
        disabled={!testing}
        className="flex-1"
        onPress={() => command({ type: 'testRelease' })}
      />
    </>
  );
}

/** Where this universe's chase is, with its speed and single steps. A step by hand stops it there. */
export function ChaseBar({ universe, channels }: { universe: number; channels: GridChannel[] }) {
  const chase = useShow(({ status }) => status?.test.chase);
  if (chase?.universe !== universe) return null;
  const { owner } = channels[chase.address - 1];
  const setSpeed = (stepsPerSecond: number) => command({ type: 'testChase', chase: { universe, stepsPerSecond } });
  function step(by: 1 | -1) {
    setSpeed(0);
    command({ type: 'testStep', by });
  }
  return (
    <View className="mx-4 mt-2 flex-row items-center rounded-card border-2 border-warning bg-card p-1">
      <IconButton label="Previous channel" icon="play-skip-back" onPress={() => step(-1)} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} className="text-center">
          {chase.address} · {owner?.channelName ?? 'Free'}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="text-center">
          {owner?.fixtureName ?? 'No fixture'}
        </Text>
      </View>
      <IconButton label="Next channel" icon="play-skip-forward" onPress={() => step(1)} />
      <NumberField
        hideLabel
        label="Chase speed"
        unit="steps/s"
        decimals={1}
        value={chase.stepsPerSecond}
        range={SPEEDS}
        onChange={setSpeed}
        className="min-w-24"
      />
    </View>
  );
}
