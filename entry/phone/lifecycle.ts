import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { isListening } from '../../src/engine/status';
import type { ShowEvent } from '../../src/show/api';

const KEEP_AWAKE_TAG = 'dapple';
const INTERRUPTED = 'Output was interrupted while Dapple was in the background. Keep Dapple on the screen.';

interface LifecyclePorts {
  holdWifi(held: boolean): void;
  save(): void;
  renewSockets(): void;
  notice(message: string): void;
}

/** Android refuses while the app has no window, so this is asked again on each return to the screen. */
function keepAwake(on: boolean): void {
  (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(() => undefined);
}

/** Keeps the device awake while the show needs it, and mends what the background breaks. Returns the show's listener. */
export function followLifecycle(ports: LifecyclePorts): (event: ShowEvent) => void {
  let output = false;
  let optimizing = false;
  let listening = false;
  let away = false;

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') ports.save();
    if (state === 'background') away = true;
    if (state !== 'active' || !away) return;
    away = false;
    ports.renewSockets();
    keepAwake(output || optimizing);
    if (output) ports.notice(INTERRUPTED);
  });

  return (event) => {
    const [wasAwake, wasHeld] = [output || optimizing, output || listening];
    if (event.type === 'status') {
      output = event.status.output;
      listening = isListening(event.status);
    } else if (event.type === 'state' && event.state.optimizing !== undefined) {
      optimizing = event.state.optimizing !== null;
    }
    if (wasAwake !== (output || optimizing)) keepAwake(!wasAwake);
    if (wasHeld !== (output || listening)) ports.holdWifi(!wasHeld);
  };
}
