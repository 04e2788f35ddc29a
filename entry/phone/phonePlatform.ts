import { createLicenceService } from '@dapple/licence';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform as System } from 'react-native';

import { createConnectivity, createUdp } from '../../modules/dmx-transport/phone/natives';
import { createNetworkWatch } from '../../modules/dmx-transport/phone/watchNetwork';
import { onOpenFile } from '../../modules/places/openedFiles';
import { pick } from '../../modules/places/pick';
import { places } from '../../modules/places/places';
import { createStorage } from '../../modules/places/storage';
import { createPhoneMedia } from '../../modules/video/phone';
import { createCapture } from '../../modules/video/phone/natives';
import { REQUESTS } from '../../src/protocol/requests';
import type { Platform } from '../../src/services/platform';
import { createShowClient } from '../../src/services/showClient';
import { createShow } from '../../src/show';
import { servePage } from '../../src/show/servePage';
import { toast, toastFailure } from '../../src/stores/toast';
import { followLifecycle } from './lifecycle';
import { logFailure, logFailures } from './logFailures';
import { createEngineStarter } from './startRuntime';

/** On a phone the show runs beside the screens, so it is always connected. */
export function createPhonePlatform(): Platform {
  const connectivity = createConnectivity();
  const udp = createUdp();
  const cameras = createCapture();
  const network = createNetworkWatch(udp, connectivity);
  const media = logFailures(createPhoneMedia());
  const storage = logFailures(createStorage());

  const show = createShow({
    storage,
    places: logFailures(places),
    media,
    licences: createLicenceService(storage),
    startEngine: createEngineStarter(connectivity),
    watchNetwork: network.watch,
    randomUuid: randomUUID,
  });

  const { renewSockets } = show;
  const client = createShowClient((message) => served.receive(message));
  // As over a socket, the show's messages never reach a store in the middle of the edit that caused them.
  const served = servePage(show, REQUESTS, (message) => void Promise.resolve(message).then(client.receive));

  connectivity.watch(renewSockets);
  show.subscribe((event) => event.type === 'status' && network.hear(event.status));
  show.subscribe((event) => event.type === 'state' && media.takeFaults().forEach(logFailure));
  show.subscribe(
    followLifecycle({
      holdWifi: (held) => connectivity.hold(held),
      keepRunning: (on) => connectivity.keepRunning(on),
      suspendCameras: (suspended) => cameras.suspendAll(suspended),
      save: () => show.flush().catch(toastFailure),
      renewSockets,
      notice: toast,
    }),
  );

  return {
    show: client,
    files: logFailures({ by: 'system', pick }),
    onConnection(listener) {
      listener({ state: 'connected' });
      return () => {};
    },
    reconnect() {},
    onPreview: media.onPreview,
    onOpenFile,
    openSystemSettings: () => void Linking.openSettings(),
    describeDevice: () => [
      System.OS === 'android' ? `Android API ${System.Version}, ${System.constants.Model}` : `iOS ${System.Version}`,
      `Multicast: ${connectivity.mayMulticast() ? 'allowed' : 'no entitlement'}`,
      `Last socket error: ${udp.fault || 'none'}`,
    ],
  };
}
