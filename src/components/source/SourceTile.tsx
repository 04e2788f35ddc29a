import clsx from 'clsx';
import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { sourceName } from '../../model/sources';
import type { Source } from '../../model/types';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { StateBadge } from './StateBadge';
import { STATES, useSourceStates } from './states';
import { Thumbnail } from './Thumbnail';

/** A phone counts a swipe that ends near a button as a press of it. A tap moves less than this. */
const TAP_SLOP = 16;
/** From this width a tile has room for a state's word beside its number. */
const WORDY_WIDTH = 96;

interface Props {
  source: Source;
  number: number;
  isCurrent: boolean;
  width: number;
  isLarge: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function SourceTile({ source, number, isCurrent, width, isLarge, onPress, onLongPress }: Props) {
  const states = useSourceStates(source);
  const name = sourceName(source);
  const landed = useRef({ pageX: NaN, pageY: NaN });

  function press(event?: GestureResponderEvent) {
    const { pageX = NaN, pageY = NaN, changedTouches } = event?.nativeEvent ?? {};
    const isSwipe =
      !!changedTouches && Math.hypot(pageX - landed.current.pageX, pageY - landed.current.pageY) > TAP_SLOP;
    if (!isSwipe) onPress();
  }

  return (
    <Touch
      aria-label={[`Source ${number}: ${name}`, ...states.map((state) => STATES[state].word.toLowerCase())].join(', ')}
      aria-current={isCurrent}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => void (landed.current = { pageX, pageY })}
      onPress={press}
      onLongPress={onLongPress}
      className={clsx('overflow-hidden rounded-field border-2', isCurrent ? 'border-accent' : 'border-edge')}
    >
      <View style={{ width: width - 4 }}>
        <View className={isLarge ? 'h-16' : 'h-7'}>
          <Thumbnail source={source} />
          <View className="m-1 h-5 w-5 items-center justify-center rounded-full border border-white bg-ink">
            <Text variant="tag" tone="white" maxFontSizeMultiplier={1}>
              {number}
            </Text>
          </View>
        </View>
        <View className={clsx(isLarge ? 'p-1' : 'py-0.5', isCurrent ? 'bg-action' : 'bg-card')}>
          <Text
            variant="tag"
            tone={isCurrent ? 'white' : 'plain'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="text-center"
          >
            {name}
          </Text>
        </View>
        <View className="absolute right-0.5 top-1 flex-row">
          {states.slice(0, 2).map((state) => {
            const [isAlone, isWide] = [states.length === 1, width >= WORDY_WIDTH];
            const hasRoom = state === 'live' ? isAlone || isWide : isAlone && isWide;
            return <StateBadge key={state} state={state} shows={hasRoom ? 'word' : 'icon'} />;
          })}
        </View>
      </View>
    </Touch>
  );
}
