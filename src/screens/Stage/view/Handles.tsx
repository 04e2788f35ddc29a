import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/kit/Icon';
import { frameOf } from '../../../model/box';
import { count } from '../../../model/words';
import { useIsLocked } from '../../../stores/project';
import { useGuides } from './drags';
import { knobOf } from './geometry';
import type { LayerProps } from './viewport';

const CORNER_HANDLES = [
  '-left-1.5 -top-1.5',
  '-right-1.5 -top-1.5',
  '-bottom-1.5 -left-1.5',
  '-bottom-1.5 -right-1.5',
].map((corner) => (
  <View key={corner} className={`absolute h-3 w-3 rounded-sm border-2 border-accent bg-white ${corner}`} />
));

const FLOATS = 'pointer-events-none absolute left-0 top-0 web:will-change-transform';

const Knob = memo(function Knob() {
  return (
    <View
      role="img"
      aria-label="Rotation handle"
      className="-ml-2.5 -mt-2.5 h-5 w-5 items-center justify-center rounded-full border-2 border-accent bg-white"
    >
      <Icon name="refresh" tone="ink" size={12} />
    </View>
  );
});

/** The selection's frame, with the handles that resize and turn it. */
export function Handles({ fixtures, picture, size }: LayerProps) {
  const isLocked = useIsLocked();
  const isTurning = useGuides(({ angle }) => angle !== undefined);
  const isOne = fixtures.length === 1;
  const frame = frameOf(fixtures, picture);
  const knob = knobOf(frame, size);
  const transform = [
    { translateX: frame.x - frame.halfWidth },
    { translateY: frame.y - frame.halfHeight },
    { rotate: `${isOne ? fixtures[0].rotation : 0}deg` },
  ];
  return (
    <>
      <View
        role="img"
        aria-label={`${isOne ? fixtures[0].name : count(fixtures.length, 'fixture')} on the Stage`}
        className={FLOATS}
        style={{ width: 2 * frame.halfWidth, height: 2 * frame.halfHeight, transform }}
      >
        {!isOne && <View className="absolute -inset-1 border border-dashed border-white" />}
        {!isLocked && CORNER_HANDLES}
      </View>
      {!isLocked && (
        <View
          className={clsx(FLOATS, isTurning && !isOne ? 'opacity-0' : 'opacity-100')}
          style={{ transform: [{ translateX: knob.x }, { translateY: knob.y }] }}
        >
          <Knob />
        </View>
      )}
    </>
  );
}
