import { View } from 'react-native';

import { hsiOf, whiteOf } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { DASH, explainWhite, formatHex, formatHsi, formatKelvin, formatTint, formatXy } from '../../colour/format';
import { readoutOf } from '../../colour/readout';
import { useIsShort } from '../../theme/useIsShort';
import { KeypadScope, useKeypadProps } from '../keypad/KeypadScope';
import { FittedText, Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf, textOn } from './fill';
import { KELVIN, TINT } from './parts';
import { useDraft, useDraftColour, usePick, type Draft } from './pick';
import { useIsCramped } from './useIsCramped';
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

function NewColour() {
  return <Patch name="New" colour={useDraftColour()} isSet={useDraft(({ isSet }) => isSet)} />;
}

/** `share` is the width that the longest value needs. */
const FIGURES: { name: string; share: number; write(colour: Colour): string }[] = [
  { name: 'RGB', share: 86, write: (colour) => bytesOf(colour).join(' ') },
  { name: 'Hex', share: 69, write: (colour) => formatHex(bytesOf(colour)) },
  { name: 'HSI', share: 86, write: (colour) => formatHsi(hsiOf(colour)) },
  { name: 'CIE xy', share: 91, write: (colour) => formatXy(readoutOf(colour).xy) },
];

function Figure({ write }: { write(colour: Colour): string }) {
  return (
    <FittedText variant="tag" className="tracking-tight">
      {useDraft(({ colour }) => write(colour))}
    </FittedText>
  );
}

/** A small phone, or half of one on its side, is too narrow for all four in a row. */
function Figures({ onPress }: { onPress(): void }) {
  const [isShort, isCramped] = [useIsShort(), useIsCramped()];
  const inPairs = isShort || isCramped;
  return (
    <Touch accessibilityHint="Type a colour" onPress={onPress} className="flex-row flex-wrap content-center">
      {FIGURES.map(({ name, share, write }) => (
        <View
          key={name}
          className={inPairs ? 'min-w-[50%] flex-row gap-1' : 'flex-col'}
          style={!inPairs && { flex: share }}
        >
          <FittedText variant="caption" tone="muted" className="min-w-target">
            {name}
          </FittedText>
          <Figure write={write} />
        </View>
      ))}
    </Touch>
  );
}

/** Kelvin and tint, which open the keypad: on a small phone their sliders lie below the fold. */
function Headline() {
  const colour = useDraftColour();
  // A white that is dimmed to nothing still has the Kelvin that it was given.
  const white = whiteOf(colour);
  const variant = useIsCramped() ? 'title' : 'readout';
  const kelvin = white ? formatKelvin(white.kelvin) : `${DASH} K`;
  const tone = useDraft(({ isSet }) => (isSet ? 'plain' : 'muted'));
  const typeKelvin = useKeypadProps(usePartNumber(KELVIN, colour));
  const typeTint = useKeypadProps(usePartNumber(TINT, colour));
  return (
    <View className="flex-1 flex-row flex-wrap justify-between">
      <Touch aria-label={`Colour temperature ${kelvin}`} {...typeKelvin} className="grow pb-4">
        <Text variant={variant} tone={tone} className="tracking-tight">
          {kelvin}
        </Text>
      </Touch>
      <Touch {...typeTint} className="pb-4">
        <Text variant={variant} tone={tone} className="tracking-tight">
          <Text variant="caption" tone="muted">
            {'Tint  '}
          </Text>
          {white ? formatTint(white.duv) : DASH}
        </Text>
      </Touch>
      <FittedText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="pointer-events-none absolute inset-x-0 bottom-0 tracking-tight"
      >
        {explainWhite({ ...readoutOf(colour), white })}
      </FittedText>
    </View>
  );
}

export function Readouts({ onType }: { onType(): void }) {
  const { opened, compare } = usePick();
  return (
    <View role="group" aria-label="Readouts">
      <View className="flex-row items-center gap-2">
        <View className="flex-row gap-px overflow-hidden rounded-field border-2 border-edge bg-edge">
          <Touch
            aria-label={`Old colour${opened.isSet ? '' : ', none'}: hold to compare`}
            onPressIn={() => compare(true)}
            onPressOut={() => compare(false)}
          >
            <Patch name="Old" {...opened} />
          </Touch>
          <View>
            <NewColour />
          </View>
        </View>
        <KeypadScope>
          <Headline />
        </KeypadScope>
      </View>
      <Figures onPress={onType} />
    </View>
  );
}
