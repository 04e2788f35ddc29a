import type { PixelFrame } from '../sampling/frame';
import type { Platform } from './platform';
import { PREVIEW_PATH, readImage, type FeedMessage } from './previewWire';

const RECONNECT_MS = 1000;
/** Going from one screen to the next does not restart the host's decoder. */
const LINGER_MS = 1500;

interface PictureListener {
  onFrame(frame: PixelFrame, aspect: number): void;
  onMessage?(message: FeedMessage): void;
  onLost?(): void;
}

/** Receives the host's pictures, reconnecting as needed, until the returned function is called. */
export function receivePictures(url: string, { onFrame, onMessage, onLost }: PictureListener): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onclose = () => {
      onLost?.();
      retry = setTimeout(connect, RECONNECT_MS);
    };
    socket.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) => {
      if (typeof data === 'string') return onMessage?.(JSON.parse(data));
      const { image, aspect } = readImage(data);
      socket.send('');
      onFrame(image, aspect);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = socket.onmessage = null;
    socket.close();
  };
}

/** The page's preview. It is connected only while something watches it in a visible tab. */
export function createPreview(socketUrl: (path: string) => string): Platform['onPreview'] {
  const listeners = new Set<(frame: PixelFrame) => void>();
  let latest: PixelFrame | undefined;
  let disconnect: (() => void) | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;

  function onFrame(frame: PixelFrame): void {
    latest = frame;
    for (const listener of listeners) listener(frame);
  }

  function rest(): void {
    disconnect?.();
    disconnect = latest = undefined;
  }

  function review(): void {
    clearTimeout(linger);
    if (listeners.size === 0 || document.hidden) linger = setTimeout(rest, LINGER_MS);
    else disconnect ??= receivePictures(socketUrl(PREVIEW_PATH), { onFrame });
  }

  document.addEventListener('visibilitychange', review);
  return (listener) => {
    listeners.add(listener);
    review();
    if (latest) listener(latest);
    return () => {
      listeners.delete(listener);
      review();
    };
  };
}
