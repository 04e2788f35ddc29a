import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import type { PixelFrame } from '../src/sampling/frame';
import { PREVIEW_PATH } from '../src/services/previewWire';
import { createPictureServer } from './preview';

test('a slow page’s preview goes on after a decoder has taken back the frame that was waiting for it', async () => {
  let send: (frame: PixelFrame, aspect: number) => void;
  const pictures = createPictureServer({
    watch(_, watcher) {
      send = watcher;
      return () => undefined;
    },
  });
  const server = createServer().on('upgrade', pictures.upgrade).listen(0, '127.0.0.1');
  onTestFinished(() => {
    pictures.close();
    server.close();
  });
  await once(server, 'listening');
  const page = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}${PREVIEW_PATH}`);
  const reds: number[] = [];
  page.on('message', (image: Buffer) => reds.push(image[image.length - 4]));
  await once(page, 'open');

  function show(red: number): ArrayBuffer {
    const pixels = Uint8Array.of(red, 0, 0, 255);
    send({ width: 1, height: 1, pixels }, 1);
    return pixels.buffer;
  }
  [1, 2, 3].forEach(show);
  structuredClone(null, { transfer: [show(4)] });
  page.send('');
  page.ping();
  await once(page, 'pong');
  show(5);
  await expect.poll(() => reds).toEqual([1, 2, 3, 5]);
});
