// First, because a phone's platform supplies globals that libraries read as they load.
import { createPlatform } from './entry/platform';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { startOtherWindow } from './entry/otherWindows';
import { installPlatform } from './src/services/platform';

if (!startOtherWindow()) {
  installPlatform(createPlatform());
  registerRootComponent(App);
}
