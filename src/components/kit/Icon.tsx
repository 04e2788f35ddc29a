import Ionicons from '@expo/vector-icons/Ionicons';

import type { Palette } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

export function Icon({ name, tone = 'plain', size = 20 }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().palette[tone]} />;
}
