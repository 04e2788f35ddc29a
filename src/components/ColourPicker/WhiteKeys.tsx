import clsx from 'clsx';
import { View } from 'react-native';

import { DAYLIGHT, withPreset, withWhite } from '../../colour/adjust';
import type { CctColour, Colour } from '../../colour/colour';
import { formatKelvin } from '../../colour/format';
import { duvOf, GELS } from '../../colour/tint';
import { hapticTick } from '../kit/haptics';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf } from './fill';
import { useDraft, usePick } from './pick';
import { KELVIN_PRESETS } from './scales';

interface KeyProps {
  text: string;
  label?: string;
  stripe?: Colour;
  matches(colour: CctColour): boolean;
  recipe(colour: Colour): Colour;
}

function Key({ text, label, stripe, matches, recipe }: KeyProps) {
  const { adjust } = usePick();
  const chosen = useDraft(({ colour, isSet }) => isSet && colour.model === 'cct' && matches(colour));
  return (
    <Touch
      aria-label={label}
      aria-current={chosen}
      onPress={() => {
        hapticTick();
        adjust(recipe);
      }}
      className={clsx(
        'flex-1 items-center justify-center gap-0.5 rounded-field border-2',
        chosen ? 'border-plain bg-action' : 'border-edge bg-well',
      )}
    >
      <Text
        variant={chosen ? 'label' : 'body'}
        tone={chosen ? 'white' : 'plain'}
        className="text-center tracking-tight"
      >
        {text}
      </Text>
      {stripe && <View className="h-1.5 w-9 rounded-full border border-outline" style={fillOf(stripe)} />}
    </Touch>
  );
}

function TintKey({ tint, ...key }: Pick<KeyProps, 'text' | 'label' | 'stripe'> & { tint: number }) {
  const duv = duvOf(tint);
  return <Key {...key} matches={(colour) => colour.duv === duv} recipe={(colour) => withWhite(colour, { duv })} />;
}

const GEL_ROWS = [
  { direction: 1, symbol: '+', name: 'plus green', hue: 125 },
  { direction: -1, symbol: '−', name: 'minus green', hue: 310 },
];

/** The Kelvin presets, over a row each of plus and minus green. */
export function WhiteKeys() {
  return (
    <View className="gap-1">
      <View className="flex-row gap-1">
        {KELVIN_PRESETS.map((kelvin) => (
          <Key
            key={kelvin}
            text={formatKelvin(kelvin)}
            stripe={{ ...DAYLIGHT, kelvin }}
            matches={(colour) => colour.kelvin === kelvin}
            recipe={(colour) => withPreset(colour, kelvin)}
          />
        ))}
      </View>
      <View className="-mr-1 flex-row">
        <View className="w-1/5 pr-1">
          <TintKey text={'No\ntint'} label="No tint" tint={0} />
        </View>
        <View className="flex-1 gap-1 pr-1">
          {GEL_ROWS.map(({ direction, symbol, name, hue }) => (
            <View key={name} className="flex-row gap-1">
              {GELS.map(({ tint, sign }, stop) => (
                <TintKey
                  key={sign}
                  text={`${symbol} ${sign}`}
                  label={`${sign} ${name}`}
                  tint={direction * tint}
                  stripe={{ model: 'hsi', hue, saturation: 0.2 * (stop + 1), intensity: 0.9 }}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
