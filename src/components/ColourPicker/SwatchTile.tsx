import clsx from 'clsx';
import { View, type PressableProps, type TextProps } from 'react-native';

import type { Colour, White } from '../../colour/colour';
import { formatWhite } from '../../colour/format';
import { readoutOf } from '../../colour/readout';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf, textOn } from './fill';

interface Props extends Omit<PressableProps, 'children'> {
  /** What a screen reader says before the figures. */
  label: string;
  colour: Colour;
  /** Where the Kelvin is known better than the colour can tell. Null where there is none. */
  white?: White | null;
  /** Written on the colour, above the figures. Without one, the colour lies beside them, to fit a row. */
  name?: string;
  badge?: IconName;
  /** The colour alone. Only a screen reader gets the figures. */
  bare?: boolean;
}

/** A quarter of a small phone's width is too little for nine tabular digits. */
const NARROW_FIGURES: TextProps = { className: 'text-center', style: { fontVariant: ['proportional-nums'] } };

/** A colour with its Kelvin, tint and RGB. */
export function SwatchTile({ label, colour, white, name, badge, bare, className, ...props }: Props) {
  const readout = readoutOf(colour);
  const [kelvin, rgb] = [formatWhite(white === undefined ? readout.white : white), readout.rgb.join(' ')];
  const inRow = name === undefined;
  const figures = inRow ? {} : NARROW_FIGURES;
  const spoken = `${label}: ${kelvin}, ${rgb}`;
  if (bare) {
    return (
      <Touch aria-label={spoken} className={clsx('justify-center', className)} {...props}>
        <View className="h-8 w-9 rounded-field border border-edge" style={fillOf(colour)} />
      </Touch>
    );
  }
  return (
    <Touch
      aria-label={spoken}
      className={clsx(
        'overflow-hidden rounded-field border-edge bg-well',
        inRow ? 'flex-row border-2' : 'border',
        className,
      )}
      {...props}
    >
      <View className={clsx('grow justify-end', inRow ? 'w-8' : 'min-h-target pb-0.5 pt-5')} style={fillOf(colour)}>
        {!!name && (
          <Text variant="tag" numberOfLines={2} className="text-center tracking-tight" style={textOn(colour)}>
            {name}
          </Text>
        )}
        {badge && (
          <View className="absolute right-0.5 top-0.5 rounded-full bg-ink p-0.5">
            <Icon name={badge} tone="white" size={14} />
          </View>
        )}
      </View>
      <View className={clsx('items-center justify-center py-0.5', inRow && 'min-w-24 px-1')}>
        <Text variant="tag" {...figures}>
          {kelvin}
        </Text>
        <Text variant="caption" tone="muted" {...figures}>
          {rgb}
        </Text>
      </View>
    </Touch>
  );
}
