import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';

import type { NodeMedia } from '../modules/video/node';
import type { Grade } from '../src/colour/colour';
import { DEFAULT_ASPECT } from '../src/model/limits';
import type { PixelFrame } from '../src/sampling/frame';
import { FEED_PATH, imageHeader, type FeedMessage } from '../src/services/previewWire';
import type { DisplaySetup, ExternalDisplay } from '../src/show/media/service';
import { previewSize } from '../src/show/media/sizes';
import { shrink } from './shrink';

const FRAMES_IN_FLIGHT = 3;

const previewFactor = (frame: PixelFrame) => Math.round(frame.width / previewSize(frame).width);

/** Sends frames no faster than the page takes them. The newest wins, so a frozen page costs one waiting frame. */
function frameSender(socket: WebSocket, factorOf: (frame: PixelFrame) => number) {
  let inFlight = 0;
  let waiting: { frame: PixelFrame; aspect: number } | null = null;

  function flush(): void {
    // A frame is emptied if its source has left this page and plays on for another.
    if (!waiting?.frame.pixels.length || inFlight >= FRAMES_IN_FLIGHT) return;
    const image = shrink(waiting.frame, factorOf(waiting.frame));
    socket.send(imageHeader(image, waiting.aspect), { fin: false });
    socket.send(image.pixels);
    inFlight++;
    waiting = null;
  }

  socket.on('message', () => {
    inFlight = Math.max(0, inFlight - 1);
    flush();
  });
  return (frame: PixelFrame, aspect: number) => {
    waiting = { frame, aspect };
    flush();
  };
}

function openFeed(socket: WebSocket, media: Pick<NodeMedia, 'watch'>) {
  const send = frameSender(socket, () => 1);
  const tell = (message: FeedMessage) => socket.send(JSON.stringify(message));
  let stopWatching: (() => void) | undefined;
  socket.on('close', () => stopWatching?.());
  return {
    send,
    tell,
    configure(setup: DisplaySetup): void {
      tell({ setup });
      if (setup.mode === 'clean' && setup.picture === 'decoder') {
        stopWatching ??= media.watch('display', send);
      } else {
        stopWatching?.();
        stopWatching = undefined;
      }
    },
  };
}

/** Serves the screens' preview, and the feed windows that stand for HDMI on a computer. */
export function createPictureServer(media: Pick<NodeMedia, 'watch'>) {
  const server = new WebSocketServer({ noServer: true, maxPayload: 1 });
  const feeds = new Set<ReturnType<typeof openFeed>>();
  const latest: { setup?: DisplaySetup; grade?: Grade; generated?: PixelFrame } = {};
  let onConnected: ((connected: boolean) => void) | undefined;

  function addFeed(socket: WebSocket): void {
    // The first window makes the show set the display up afresh, so `latest` is current by the time that it is read.
    if (feeds.size === 0) onConnected?.(true);
    const feed = openFeed(socket, media);
    feeds.add(feed);
    if (latest.grade) feed.tell({ grade: latest.grade });
    if (latest.setup) feed.configure(latest.setup);
    if (latest.generated) feed.send(latest.generated, DEFAULT_ASPECT);
    socket.on('close', () => {
      feeds.delete(feed);
      if (feeds.size === 0) onConnected?.(false);
    });
  }

  const display: ExternalDisplay = {
    onConnected(listener) {
      onConnected = listener;
      return () => (onConnected = undefined);
    },
    configure(setup) {
      latest.setup = setup;
      latest.generated = undefined;
      for (const feed of feeds) feed.configure(setup);
    },
    setGrade(grade) {
      latest.grade = grade;
      for (const feed of feeds) feed.tell({ grade });
    },
    show(frame) {
      latest.generated = frame;
      for (const feed of feeds) feed.send(latest.generated, DEFAULT_ASPECT);
    },
  };

  return {
    display,
    /** Takes a WebSocket request that has passed the server's guards. */
    upgrade(request: IncomingMessage, connection: Duplex, head: Buffer): void {
      server.handleUpgrade(request, connection, head, (socket) => {
        socket.on('error', () => socket.terminate());
        if (request.url?.startsWith(FEED_PATH)) addFeed(socket);
        else socket.on('close', media.watch('preview', frameSender(socket, previewFactor)));
      });
    },
    close(): void {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
