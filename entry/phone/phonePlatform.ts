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
import { createShowClient } from '../../src/services/showClient';
import { createShow } from '../../src/show';
import { REQUESTS } from '../../src/show/requests';
import { servePage } from '../../src/show/servePage';
import { toast, toastFailure } from '../../src/stores/toast';
import { followLifecycle } from './lifecycle';
import { startRuntime } from './startRuntime';

/** On a phone the show runs beside the screens, so it is always connected. */
export function createPhonePlatform(): Platform {
  const connectivity = createConnectivity();
  const network = createNetworkWatch(createUdp(), connectivity);
  const media = createPhoneMedia();
  const storage = createStorage();

  const show = createShow({
    storage,
    places,
    media,
    licences: createLicenceService(storage),
    startEngine: (cid, receive) => startRuntime(connectivity, cid, receive),
    watchNetwork: network.watch,
    randomUuid: randomUUID,
  });

  const { renewSockets } = show;
  const client = createShowClient((message) => served.receive(message));
  // As over a socket, the show's messages never reach a store in the middle of the edit that caused them.
  const served = servePage(show, REQUESTS, (message) => void Promise.resolve(message).then(client.receive));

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
    show: client,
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
