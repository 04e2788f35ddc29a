import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { PREVIEW_PATH, readImage } from '../src/services/previewWire';
import { createPictureServer } from './preview';

test('a page that has fallen behind skips a frame whose memory its decoder has taken back', async () => {
  let give;
  const pictures = createPictureServer({ watch: (_, watcher) => ((give = watcher), () => {}) });
  const server = createServer().on('upgrade', pictures.upgrade).listen(0, '127.0.0.1');
  onTestFinished(() => (pictures.close(), void server.close()));
  await once(server, 'listening');
  const seen = [];
  const page = new WebSocket(`ws://127.0.0.1:${server.address().port}${PREVIEW_PATH}`);
  page.on('message', (bytes) => seen.push(readImage(new Uint8Array(bytes).buffer).image.pixels[0]));
  await once(page, 'open');
  function show(level) {
    const pixels = new Uint8Array(12).fill(level);
    give({ width: 2, height: 2, planar: { layout: 'gbr', bits: 8 }, pixels }, 1);
    return pixels.buffer;
  }

  const waiting = [1, 2, 3, 4].map(show).at(-1);
  structuredClone(waiting, { transfer: [waiting] });
  page.send('');
  page.ping();
  await once(page, 'pong');
  show(5);
  await expect.poll(() => seen).toEqual([1, 2, 3, 5]);
});
