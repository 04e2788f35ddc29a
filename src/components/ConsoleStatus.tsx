import { View } from 'react-native';

import type { InputState } from '../protocol/engine';
import { command, useShow } from '../stores/show';
import { Icon } from './kit/Icon';
import { Notice } from './kit/Notice';
import { Text } from './kit/Text';

/** Whether a console is heard on a universe that Dapple listens to. */
export function ConsoleStatus({ state, sourceName }: { state: InputState; sourceName: string | null }) {
  const fault = useShow(({ status }) => status?.network.receiveFault);
  if (state === 'off') return null;
  const live = state === 'live';
  return (
    <>
      {state === 'lost' ? (
        <Notice
          kind="warning"
          title="Input lost"
          message={`The last values from ${sourceName ?? 'the console'} are held.`}
          action={{ label: 'Take control', onPress: () => command({ type: 'takeControl' }) }}
        />
      ) : (
        <View role="status" className="flex-row items-center gap-2">
          <Icon name={live ? 'radio' : 'hourglass-outline'} tone={live ? 'on' : 'muted'} />
          <Text variant="label" className="flex-1">
            {live ? `Receiving from ${sourceName}` : 'Waiting for a console'}
          </Text>
        </View>
      )}
      {!!fault && <Notice kind="error" message={fault} />}
    </>
  );
}
