// Replaces native code and nothing else. jest-expo does the same for Expo's modules, with files kept in memory.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { AppState, NativeModules } from 'react-native';

import { __resetMockFileSystem } from '../../../node_modules/expo-file-system/mocks/FileSystem';
import { device, folders, imageManipulator, resetDevice } from './device';

jest.mock('../../../global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: jest.requireActual('./device').nitro }));
jest.mock('react-native-worklets', () => {
  const { cloneDeep, device, freezeAsSent } = jest.requireActual('./device');
  return {
    ...jest.requireActual('react-native-worklets/src/mock'),
    createWorkletRuntime: () => device.runtimes[device.runtimes.push({}) - 1],
    runOnRuntimeSync(runtime, worklet, ...args) {
      runtime.firstCall ??= { thread: 'caller', args };
      return worklet(...freezeAsSent(args));
    },
    scheduleOnRuntime(runtime, worklet, ...args) {
      runtime.firstCall ??= { thread: 'own', args };
      setTimeout(worklet, 1, ...freezeAsSent(args));
    },
    scheduleOnRN: (receiver, ...args) => setTimeout(receiver, 1, ...cloneDeep(args)),
  };
});

// Node has this and Hermes does not.
delete globalThis.crypto;
NativeModules.NitroModules = {};

const picked = async () => ({ canceled: !device.picked, assets: device.picked && [device.picked] });
Object.assign(globalThis.expo.modules, {
  DappleFolders: folders,
  ExpoCamera: { requestCameraPermissionsAsync: async () => ({ granted: device.cameraAllowed }) },
  ExpoKeepAwake: {
    activate: async () => Object.assign(device, { awake: device.awake || !device.hasAwakeTag, hasAwakeTag: true }),
    deactivate: async () => Object.assign(device, { awake: false, hasAwakeTag: false }),
  },
  ExpoImageManipulator: imageManipulator,
  ExpoDocumentPicker: { getDocumentAsync: picked },
  ExponentImagePicker: { launchImageLibraryAsync: picked },
});

AppState.addEventListener = (_, listener) => {
  device.appStateListeners.push(listener);
  return { remove() {} };
};

console.info = (line) => device.log.push(line);

beforeEach(() => {
  resetDevice();
  __resetMockFileSystem();
});
afterEach(() => void jest.clearAllTimers());
