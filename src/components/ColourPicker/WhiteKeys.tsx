import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { DAYLIGHT, whiteOf, withPreset } from '../../colour/adjust';
import { formatKelvin } from '../../colour/format';
import { GELS, tintOf } from '../../colour/tint';
import { SIZES } from '../../theme/tokens';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { GreenKeys, KelvinGelKeys, Key, KeyStrip } from './GelKeys';
import { TINT } from './parts';
import { useDraft, usePick, type Draft } from './pick';
import { KELVIN_PRESETS } from './scales';

const GAP = 4;
/** What the green gels and the CTO and CTB need, to stand side by side. */
export const ABREAST_WIDTH = 2 * GELS.length * SIZES.target + GAP;
export const keysHeight = (abreast: boolean): number => (abreast ? 3 : 5) * (SIZES.target + GAP);

const KEY_TINTS = [0, ...GELS.flatMap(({ tint }) => [tint, -tint])];

// Each is null between the keys' values, so that a drag does not draw the keys again.
const presetOf = ({ colour, isSet }: Draft) =>
  isSet && colour.model === 'cct' && KELVIN_PRESETS.includes(colour.kelvin) ? colour.kelvin : null;
const keyTintOf = ({ colour, isSet }: Draft) =>
  isSet && colour.model === 'cct' && KEY_TINTS.includes(tintOf(colour.duv)) ? tintOf(colour.duv) : null;

const useStacked = () => useDraft(({ gels }) => gels.length);

function Presets() {
  const { adjust } = usePick();
  const chosen = useDraft(presetOf);
  return KELVIN_PRESETS.map((kelvin) => (
    <Key
      key={kelvin}
      text={`${kelvin}`}
      label={formatKelvin(kelvin)}
      stripe={{ ...DAYLIGHT, kelvin }}
      chosen={kelvin === chosen}
      onPress={() => adjust((colour) => withPreset(colour, kelvin))}
    />
  ));
}

function useSetTint() {
  const { step } = usePick();
  return (tint: number) => step(TINT, (colour) => TINT.write(colour, tint));
}

function Greens() {
  return (
    <View className="flex-1 gap-1">
      <GreenKeys chosen={useDraft(keyTintOf)} onPress={useSetTint()} />
    </View>
  );
}

function KelvinGels() {
  const disabled = useDraft(({ colour, isSet, others }) => isSet && others.length === 0 && !whiteOf(colour));
  return (
    <View className="flex-1 gap-1">
      <KelvinGelKeys disabled={disabled} stacked={useStacked()} onPress={usePick().addGel} />
    </View>
  );
}

function Remover({
  lines,
  narrow,
  ...props
}: {
  lines: string[];
  narrow?: boolean;
  disabled?: boolean;
  meaning?: string;
  onPress(): void;
}) {
  return (
    <Touch
      aria-label={lines.join(' ')}
      className={clsx('items-center justify-center', narrow ? 'w-target' : 'w-16')}
      {...props}
    >
      <Text variant="tag" tone="link" maxFontSizeMultiplier={1.1} className="text-center tracking-tight">
        {lines.join('\n')}
      </Text>
    </Touch>
  );
}

function NoTint({ narrow }: { narrow?: boolean }) {
  const setTint = useSetTint();
  return <Remover lines={['No', 'tint']} narrow={narrow} onPress={() => setTint(0)} />;
}

function TakeOff() {
  const last = useDraft(({ gels }) => gels.at(-1)?.name);
  const meaning = String(useStacked());
  return (
    <Remover lines={['Take off', last ?? 'gel']} meaning={meaning} disabled={!last} onPress={usePick().takeOffGel} />
  );
}

/** The Kelvin presets and the gels. What takes each kind of gel off stands over it, or else beside it. */
export const WhiteKeys = memo(function WhiteKeys({ abreast }: { abreast: boolean }) {
  return abreast ? (
    <View className="gap-1">
      <View className="flex-row">
        <NoTint narrow />
        <KeyStrip className="flex-1">
          <Presets />
        </KeyStrip>
        <TakeOff />
      </View>
      <View className="w-full flex-row gap-1 self-center" style={{ minWidth: ABREAST_WIDTH }}>
        <Greens />
        <KelvinGels />
      </View>
    </View>
  ) : (
    <View className="gap-1">
      <KeyStrip>
        <Presets />
      </KeyStrip>
      <View className="flex-row gap-1">
        <Greens />
        <NoTint />
      </View>
      <View className="flex-row gap-1">
        <KelvinGels />
        <TakeOff />
      </View>
    </View>
  );
});
