import type { IconName } from '../kit/Icon';
import type { Use } from './colours';

export const USES: Record<Use | 'none', { label: string; detail: string; icon: IconName }> = {
  filter: { label: 'Filter', detail: 'The video through this colour, like a gel', icon: 'color-filter-outline' },
  level: { label: 'Level', detail: 'This colour, as bright as the video is', icon: 'pulse-outline' },
  fixed: { label: 'Fixed', detail: 'This colour, whatever the video', icon: 'bulb-outline' },
  none: { label: 'None', detail: 'The video as it is', icon: 'ban-outline' },
};
