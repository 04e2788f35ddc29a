import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { launch } from './launch';

jest.mock('react-native-nitro-modules', () => jest.requireActual('react-native-nitro-modules'));

it('says that it needs a development build where the native modules are missing', async () => {
  delete NativeModules.NitroModules;
  delete globalThis.expo.modules.DappleFolders;
  await launch();
  expect(screen.getByText(/needs a development build/)).toBeOnTheScreen();
});
