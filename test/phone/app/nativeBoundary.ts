// Replaces native code and nothing else. jest-expo does the same for Expo's modules, with files kept in memory.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { AppState, NativeModules } from 'react-native';

import { __resetMockFileSystem } from '../../../node_modules/expo-file-system/mocks/FileSystem';
import { device, folders, resetDevice } from './device';

jest.mock('../../../global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: jest.requireActual('./device').nitro }));
jest.mock('react-native-worklets', () => {
  const { cloneDeep, freezeAsSent } = jest.requireActual('./device');
  return {
    ...jest.requireActual('react-native-worklets/src/mock'),
    createWorkletRuntime: () => ({}),
    scheduleOnRuntime: (_runtime, worklet, ...args) => setTimeout(worklet, 1, ...freezeAsSent(args)),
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
  ExpoKeepAwake: { activate: async () => (device.awake = true), deactivate: async () => (device.awake = false) },
  ExpoDocumentPicker: { getDocumentAsync: picked },
  ExponentImagePicker: { launchImageLibraryAsync: picked },
});

AppState.addEventListener = (_, listener) => {
  device.appStateListeners.push(listener);
  return { remove() {} };
};

beforeEach(() => {
  resetDevice();
  __resetMockFileSystem();
});
afterEach(() => void jest.clearAllTimers());
