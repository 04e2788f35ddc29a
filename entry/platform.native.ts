import './phone/randomValues';

import { requireOptionalNativeModule } from 'expo';
import { TurboModuleRegistry } from 'react-native';

import { Fault } from '../src/model/fault';
import type { ShowRequests } from '../src/protocol/requests';
import type { Platform } from '../src/services/platform';
import type * as Phone from './phone/phonePlatform';

const NEEDS_A_BUILD =
  'Dapple needs a development build, because it has native modules of its own. Run "npm run ios" or "npm run android".';

/** Stands in under Expo Go, so that the first screen can say what to do. */
function withoutNativeModules(): Platform {
  const ignore = () => {};
  const refuse = () => Promise.reject(new Fault(NEEDS_A_BUILD));
  const requests = new Proxy({} as ShowRequests, { get: () => refuse });
  return {
    show: { requests, subscribe: () => ignore },
    files: { by: 'system', pick: refuse },
    onConnection(listener) {
      listener({ state: 'unavailable', message: NEEDS_A_BUILD });
      return ignore;
    },
    reconnect: ignore,
    onPreview: () => ignore,
  };
}

export function createPlatform(): Platform {
  const isWhole = TurboModuleRegistry.get('NitroModules') && requireOptionalNativeModule('DappleFolders');
  if (!isWhole) return withoutNativeModules();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Nitro throws on import where it is not linked.
  return (require('./phone/phonePlatform') as typeof Phone).createPhonePlatform();
}
