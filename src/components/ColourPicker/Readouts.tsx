import { memo } from 'react';
import { View } from 'react-native';

import { hsiOf } from '../../colour/adjust';
import { DASH, explainWhite, formatHex, formatHsi, formatKelvin, formatTint, formatXy } from '../../colour/format';
import { readoutOf, type Readout } from '../../colour/readout';
import { KeypadScope, useKeypad } from '../keypad/KeypadScope';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf, textOn } from './fill';
import { KELVIN, TINT } from './parts';
import { useDraft, useDraftColour, usePick, type Draft } from './pick';
import { usePartNumber } from './usePartNumber';

function Patch({ name, colour, isSet }: Pick<Draft, 'colour' | 'isSet'> & { name: string }) {
  return (
    <View
      className="w-target flex-1 items-center justify-end bg-well pb-0.5"
      style={isSet ? fillOf(colour) : undefined}
    >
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

/** Kelvin and tint, which open the keypad: on a small phone their sliders lie below the fold. */
function Headline({ readout }: { readout: Readout }) {
  const { white } = readout;
  const kelvin = white ? formatKelvin(white.kelvin) : `${DASH} K`;
  const tone = useDraft(({ isSet }) => (isSet ? 'plain' : 'muted'));
  const typeKelvin = useKeypad(usePartNumber(KELVIN));
  const typeTint = useKeypad(usePartNumber(TINT));
  return (
    <View className="flex-1 flex-row flex-wrap justify-between">
      <Touch aria-label={`Colour temperature ${kelvin}`} onPress={typeKelvin} className="grow pb-4">
        <Text variant="readout" tone={tone} className="tracking-tight">
          {kelvin}
        </Text>
      </Touch>
      <Touch onPress={typeTint} className="pb-4">
        <Text variant="readout" tone={tone} className="tracking-tight">
          <Text variant="caption" tone="muted">
            {'Tint  '}
          </Text>
          {white ? formatTint(white.duv) : DASH}
        </Text>
      </Touch>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="pointer-events-none absolute inset-x-0 bottom-0"
      >
        {explainWhite(readout)}
      </Text>
    </View>
  );
}

export function Readouts({ onType }: { onType(): void }) {
  const colour = useDraftColour();
  const isSet = useDraft((draft) => draft.isSet);
  const readout = readoutOf(colour);
  const { rgb, xy } = readout;
  return (
    <View role="group" aria-label="Readouts">
      <View className="flex-row items-center gap-2">
        <View className="flex-row gap-px overflow-hidden rounded-field border-2 border-edge bg-edge">
          <OldColour />
          <View>
            <Patch name="New" colour={colour} isSet={isSet} />
          </View>
        </View>
        <KeypadScope>
          <Headline readout={readout} />
        </KeypadScope>
      </View>
      <Touch accessibilityHint="Type a colour" onPress={onType} className="flex-row items-center">
        <Figure name="RGB" value={rgb.join(' ')} share={86} />
        <Figure name="Hex" value={formatHex(rgb)} share={69} />
        <Figure name="HSI" value={formatHsi(hsiOf(colour))} share={86} />
        <Figure name="CIE xy" value={formatXy(xy)} share={91} />
      </Touch>
    </View>
  );
}
