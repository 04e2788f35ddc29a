import { createLicenceService } from '@dapple/licence';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { createConnectivity, createUdp } from '../../modules/dmx-transport/phone/natives';
import { createNetworkWatch } from '../../modules/dmx-transport/phone/watchNetwork';
import { onOpenFile } from '../../modules/places/openedFiles';
import { pick } from '../../modules/places/pick';
import { places } from '../../modules/places/places';
import { createStorage } from '../../modules/places/storage';
import { createPhoneMedia } from '../../modules/video/phone';
import type { Platform } from '../../src/services/platform';
import { createShow } from '../../src/show';
import { toast, toastFailure } from '../../src/stores/toast';
import { startEngine, type PhoneEngineLink } from './engineLink';
import { followLifecycle } from './lifecycle';

/** On a phone the show runs beside the screens, so it is always connected. */
export function createPhonePlatform(): Platform {
  const connectivity = createConnectivity();
  const network = createNetworkWatch(createUdp(), connectivity, toast);
  const media = createPhoneMedia();
  const storage = createStorage();
  let engine: PhoneEngineLink | undefined;
  const renewSockets = () => engine?.renewSockets();

  const show = createShow({
    storage,
    places,
    media,
    licences: createLicenceService(storage),
    startEngine: (cid, listener) => (engine = startEngine(connectivity, cid, listener)),
    watchNetwork: network.watch,
    randomUuid: randomUUID,
  });

  connectivity.watch(renewSockets);
  show.subscribe((event) => event.type === 'status' && network.hear(event.status));
  show.subscribe(
    followLifecycle({
      holdWifi: (held) => connectivity.hold(held),
      save: () => show.flush().catch(toastFailure),
      renewSockets,
      notice: toast,
    }),
  );

  return {
    link: show,
    files: { by: 'system', pick },
    onConnection(listener) {
      listener({ state: 'connected' });
      return () => {};
    },
    reconnect() {},
    onPreview: media.onPreview,
    onOpenFile,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
