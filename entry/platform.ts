import { connectToHost, socketUrlsOf } from '../src/services/hostConnection';
import type { Platform } from '../src/services/platform';
import { createPreview } from '../src/services/preview';

export function createPlatform(): Platform {
  const socketUrl = socketUrlsOf(location.href);
  return { ...connectToHost(socketUrl), onPreview: createPreview(socketUrl) };
}
