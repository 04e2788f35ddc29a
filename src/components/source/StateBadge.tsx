import clsx from 'clsx';
import { View } from 'react-native';

import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { STATES, type SourceState } from './states';

/** A state on a solid ground, for use over a picture. */
export function StateBadge({ state, shows }: { state: SourceState; shows: 'word' | 'icon' | 'both' }) {
  const { word, icon, fill, tone } = STATES[state];
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-full border border-ink',
        { word: 'h-5 px-1', icon: 'h-5 w-5', both: 'h-6 px-2' }[shows],
        fill,
      )}
    >
      {shows !== 'word' && <Icon name={icon} tone={tone} size={12} />}
      {shows !== 'icon' && (
        <Text variant="tag" tone={tone} maxFontSizeMultiplier={1}>
          {word}
        </Text>
      )}
    </View>
  );
}
