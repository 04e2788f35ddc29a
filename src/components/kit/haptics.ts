import { selectionAsync } from 'expo-haptics';

import { useShow } from '../../stores/show';

/** A light tick, unless the user switched haptics off. */
export function hapticTick(): void {
  if (useShow.getState().settings.haptics) void selectionAsync();
}
