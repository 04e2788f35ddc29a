import clsx from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import type { Reach } from '../../colour/reach';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { HexField } from './HexField';
import { HueWheel } from './HueWheel';
import { HUE, INTENSITY, KELVIN, RGB, SATURATION, TINT, type Part } from './parts';
import { PartSlider } from './PartSlider';
import { usePick } from './pick';
import { Swatches } from './Swatches';
import { WhiteKeys } from './WhiteKeys';
import { WhitePad } from './WhitePad';

const TABS: { id: Colour['model'] | 'swatches'; label: string; parts: Part[] }[] = [
  { id: 'cct', label: 'CCT + tint', parts: [KELVIN, TINT, INTENSITY] },
  { id: 'hsi', label: 'HSI', parts: [HUE, SATURATION, INTENSITY] },
  { id: 'rgb', label: 'RGB', parts: RGB },
  { id: 'swatches', label: 'Swatches', parts: [] },
];

/** The heights, with their gaps, of what lies under the pad and the wheel. These two take the rest of the room. */
const KEYS_HEIGHT = 148;
const SLIDERS_HEIGHT = 172;

/** The ways in. It opens on the one through which the colour was entered. Its children end the row of tabs. */
export function Tabs({ reach, children }: PropsWithChildren<{ reach: Reach }>) {
  const { model } = usePick().opened.colour;
  const [open, setOpen] = useState<(typeof TABS)[number]['id']>(model === 'xy' ? 'hsi' : model);
  const [room, setRoom] = useState(0);
  const leastPad = clamp(room - KEYS_HEIGHT - 32, 96, 120);
  return (
    <View className="flex-1">
      <View className="flex-row border-b border-outline pl-3 pr-1">
        <View role="tablist" className="flex-1 flex-row">
          {TABS.map(({ id, label }) => (
            <Touch
              key={id}
              role="tab"
              aria-selected={id === open}
              onPress={() => setOpen(id)}
              className={clsx(
                'shrink grow items-center justify-center border-b-3 pt-1',
                id === open ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text variant="label" tone={id === open ? 'plain' : 'muted'} numberOfLines={1}>
                {label}
              </Text>
            </Touch>
          ))}
        </View>
        {children}
      </View>
      <ScrollView
        key={open}
        className="flex-1"
        contentContainerClassName="gap-2 px-3 py-2"
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {open === 'cct' && (
          <>
            <WhitePad reach={reach} height={clamp(room - KEYS_HEIGHT - SLIDERS_HEIGHT, leastPad, 280)} />
            <WhiteKeys />
          </>
        )}
        {open === 'hsi' && <HueWheel size={clamp(room - SLIDERS_HEIGHT - 6, 170, 280)} />}
        {open === 'rgb' && <HexField />}
        {open === 'swatches' && <Swatches />}
        {TABS.find(({ id }) => id === open)?.parts.map((part) => (
          <PartSlider key={part.label} part={part} />
        ))}
      </ScrollView>
    </View>
  );
}
