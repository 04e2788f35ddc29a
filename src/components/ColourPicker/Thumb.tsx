import { View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { fillOf } from './fill';

/** The ring on the pad or the wheel. `x` and `y` run 0–1 from the top left. */
export function Thumb({ x, y, colour }: { x: number; y: number; colour: Colour }) {
  return (
    <View
      className="pointer-events-none absolute -ml-3.5 -mt-3.5 h-7 w-7 rounded-full border-2 border-ink web:will-change-transform"
      style={{ left: `${100 * x}%`, top: `${100 * y}%` }}
    >
      <View className="flex-1 rounded-full border-3 border-white" style={fillOf(colour)} />
    </View>
  );
}
