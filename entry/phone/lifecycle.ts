import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { isListening } from '../../src/engine/status';
import type { EngineStatus } from '../../src/protocol/engine';
import type { ShowEvent } from '../../src/protocol/show';

const KEEP_AWAKE_TAG = 'dapple';
const INTERRUPTED = 'Output was interrupted while Dapple was in the background. Keep Dapple on the screen.';

interface LifecyclePorts {
  holdWifi(held: boolean): void;
  keepRunning(on: boolean): void;
  suspendCameras(suspended: boolean): void;
  save(): void;
  renewSockets(): void;
  notice(message: string): void;
}

/**
 * Expo flags Android's window only when its tag is new, so the tag is dropped first: the window may have been replaced.
 * Both calls fail while there is no window, and are made again on each return to the screen.
 */
function keepAwake(on: boolean): void {
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  if (on) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
}

/** The first value is always passed on, since native code keeps its state through a reload of the JavaScript. */
function onlyChanges(apply: (on: boolean) => void): (on: boolean) => void {
  let last: boolean | undefined;
  return (on) => {
    if (on !== last) apply(on);
    last = on;
  };
}

const isCutOff = (status: EngineStatus | null): boolean =>
  !!status?.universes.some(({ result }) => result === 'blocked' || result === 'dead');

/** Keeps the device awake while the show needs it, and mends what the background breaks. Returns the show's listener. */
export function followLifecycle(ports: LifecyclePorts): (event: ShowEvent) => void {
  const stayAwake = onlyChanges(keepAwake);
  const holdWifi = onlyChanges(ports.holdWifi);
  const keepRunning = onlyChanges(ports.keepRunning);
  const suspendCameras = onlyChanges(ports.suspendCameras);
  let status: EngineStatus | null = null;
  let output = false;
  let optimizing = false;
  let away = false;
  let wasCutOff = false;

  function apply(): void {
    stayAwake(output || optimizing);
    holdWifi(output || (!!status && isListening(status)));
    keepRunning(output);
    suspendCameras(away && !output);
  }

  function comeBack(): void {
    ports.renewSockets();
    keepAwake(output || optimizing);
    // The camera may have been allowed meanwhile, and the service has to claim it.
    ports.keepRunning(output);
    // iOS suspends an app that leaves the screen. On Android even a dialog counts as leaving, and output goes on.
    if (output && (Platform.OS === 'ios' || wasCutOff)) ports.notice(INTERRUPTED);
    away = wasCutOff = false;
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') ports.save();
    if (state === 'background') away = true;
    if (state === 'active' && away) comeBack();
    apply();
  });
  apply();

  return (event) => {
    if (event.type === 'status') {
      wasCutOff ||= away && isCutOff(event.status) && !isCutOff(status);
      status = event.status;
      output = status.output;
    } else if (event.type === 'state' && event.state.optimizing !== undefined) {
      optimizing = event.state.optimizing !== null;
    }
    apply();
  };
}
