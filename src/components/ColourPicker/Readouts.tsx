import { memo } from 'react';
import { View } from 'react-native';

import { hsiOf } from '../../colour/adjust';
import { DASH, explainWhite, formatHex, formatHsi, formatKelvin, formatTint, formatXy } from '../../colour/format';
import { readoutOf } from '../../colour/readout';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf, textOn } from './fill';
import { useDraft, useDraftColour, usePick, type Draft } from './pick';

function Patch({ name, colour, isSet }: Pick<Draft, 'colour' | 'isSet'> & { name: string }) {
  return (
    <View className="w-12 flex-1 items-center justify-end bg-well pb-0.5" style={isSet ? fillOf(colour) : undefined}>
      <Text variant="caption" style={isSet ? textOn(colour) : undefined}>
        {isSet ? name : 'None'}
      </Text>
    </View>
  );
}

const OldColour = memo(function OldColour() {
  const { opened, compare } = usePick();
  return (
    <Touch
      aria-label={`Old colour${opened.isSet ? '' : ', none'}: hold to compare`}
      onPressIn={() => compare(true)}
      onPressOut={() => compare(false)}
    >
      <Patch name="Old" {...opened} />
    </Touch>
  );
});

const Figure = memo(function Figure({ name, value, share }: { name: string; value: string; share: number }) {
  return (
    <View style={{ flex: share }}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="tag" className="tracking-tight">
        {value}
      </Text>
    </View>
  );
});

export function Readouts({ onType }: { onType(): void }) {
  const colour = useDraftColour();
  const isSet = useDraft((draft) => draft.isSet);
  const readout = readoutOf(colour);
  const { white, rgb, xy } = readout;
  const tone = isSet ? 'plain' : 'muted';
  return (
    <View role="group" aria-label="Readouts">
      <View className="flex-row items-center gap-2">
        <View className="flex-row gap-px overflow-hidden rounded-field border-2 border-edge bg-edge">
          <OldColour />
          <View>
            <Patch name="New" colour={colour} isSet={isSet} />
          </View>
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between">
            <Text variant="readout" tone={tone}>
              {white ? formatKelvin(white.kelvin) : `${DASH} K`}
            </Text>
            <Text variant="caption" tone="muted">
              Tint{' '}
              <Text variant="readout" tone={tone}>
                {white ? formatTint(white.duv) : DASH}
              </Text>
            </Text>
          </View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {explainWhite(readout)}
          </Text>
        </View>
      </View>
      <Touch accessibilityHint="Type a colour" onPress={onType} className="flex-row items-center">
        <Figure name="RGB" value={rgb.join(' ')} share={86} />
        <Figure name="Hex" value={formatHex(rgb)} share={70} />
        <Figure name="HSI" value={formatHsi(hsiOf(colour))} share={84} />
        <Figure name="CIE xy" value={formatXy(xy)} share={92} />
      </Touch>
    </View>
  );
}
