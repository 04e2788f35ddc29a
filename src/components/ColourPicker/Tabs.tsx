import clsx from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { whiteOf } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import type { Reach } from '../../colour/reach';
import { FittedText } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { useSize } from '../kit/useSize';
import { HexField } from './HexField';
import { HueWheel } from './HueWheel';
import { HUE, INTENSITY, KELVIN, RGB, SATURATION, TINT, type Part } from './parts';
import { PartSlider } from './PartSlider';
import { usePick } from './pick';
import { Swatches } from './Swatches';
import { TabBody } from './TabBody';
import { ABREAST_WIDTH, keysHeight, WhiteKeys } from './WhiteKeys';
import { WhitePad } from './WhitePad';

const TABS: { id: Colour['model'] | 'swatches'; label: string; parts: Part[] }[] = [
  { id: 'cct', label: 'CCT + tint', parts: [KELVIN, TINT, INTENSITY] },
  { id: 'hsi', label: 'HSI', parts: [HUE, SATURATION, INTENSITY] },
  { id: 'rgb', label: 'RGB', parts: RGB },
  { id: 'swatches', label: 'Swatches', parts: [] },
];

/** With their gaps and the tab's padding. The pad and the wheel take the room that is left. */
const SLIDERS_HEIGHT = 160;
const LEAST_MARGIN = 6;

/** The ways in. It opens on the one through which the colour was entered. Its children end the row of tabs. */
export function Tabs({ reach, children }: PropsWithChildren<{ reach: Reach }>) {
  const { colour } = usePick().opened;
  const [open, setOpen] = useState<(typeof TABS)[number]['id']>(
    colour.model !== 'xy' ? colour.model : whiteOf(colour) ? 'cct' : 'hsi',
  );
  const [size, measure] = useSize();
  const room = size?.height ?? 0;
  const { fontScale } = useWindowDimensions();
  const abreast = !size || size.width >= ABREAST_WIDTH * Math.max(fontScale, 1) + 2 * LEAST_MARGIN;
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
              <FittedText variant="label" tone={id === open ? 'plain' : 'muted'} numberOfLines={1}>
                {label}
              </FittedText>
            </Touch>
          ))}
        </View>
        {children}
      </View>
      {open === 'swatches' ? (
        <Swatches />
      ) : (
        <TabBody key={open} height={room} onLayout={measure}>
          {open === 'cct' && (
            <>
              <WhitePad reach={reach} height={clamp(room - keysHeight(abreast) - SLIDERS_HEIGHT, 84, 280)} />
              <WhiteKeys abreast={abreast} />
            </>
          )}
          {open === 'hsi' && <HueWheel size={clamp(room - SLIDERS_HEIGHT - 12, 170, 280)} />}
          {open === 'rgb' && <HexField />}
          {TABS.find(({ id }) => id === open)?.parts.map((part) => (
            <PartSlider key={part.label} part={part} />
          ))}
        </TabBody>
      )}
    </View>
  );
}
