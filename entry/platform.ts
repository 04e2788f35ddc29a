import { linkToHost, socketUrlsOf } from '../src/services/hostLink';
import type { Platform } from '../src/services/platform';
import { createPreview } from '../src/services/preview';

export function createPlatform(): Platform {
  const socketUrl = socketUrlsOf(location.href);
  return { ...linkToHost(socketUrl), onPreview: createPreview(socketUrl) };
}
