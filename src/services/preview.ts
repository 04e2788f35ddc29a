import type { Frame } from '../engine/frameSource';
import type { Platform } from './platform';
import { PREVIEW_PATH, readImage, type FeedMessage, type PageFrame } from './previewWire';

const RECONNECT_MS = 1000;
/** Going from one screen to the next does not restart the host's decoder. */
const LINGER_MS = 1500;

interface PictureListener {
  onFrame(frame: PageFrame, aspect: number): void;
  onMessage?(message: FeedMessage): void;
  onLost?(): void;
}

let serial = 0;
let scratch: OffscreenCanvasRenderingContext2D | null = null;

async function decode({ width, height, encoding, bytes }: ReturnType<typeof readImage>): Promise<PageFrame> {
  const frame = { width, height, pixels: bytes, serial: ++serial };
  if (encoding !== 'jpeg') return { ...frame, isI420: encoding === 'i420' };
  // The bytes are code values already, whatever colour profile the clip has passed on.
  const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' });
  if (scratch?.canvas.width !== width || scratch.canvas.height !== height) {
    scratch = new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true });
  }
  if (!scratch) throw new Error('The browser has no canvas to spare.');
  scratch.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { ...frame, pixels: new Uint8Array(scratch.getImageData(0, 0, width, height).data.buffer) };
}

/** Receives the host's pictures, reconnecting as needed, until the returned function is called. */
export function receivePictures(url: string, { onFrame, onMessage, onLost }: PictureListener): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delivered: Promise<void> | undefined;

  /** Images decode side by side, and are handed over in order. */
  async function deliver(from: WebSocket, image: ReturnType<typeof readImage>): Promise<void> {
    const [decoded] = await Promise.allSettled([decode(image), delivered]);
    if (from.readyState !== WebSocket.OPEN) return;
    from.send('');
    if (decoded.status === 'fulfilled') onFrame(decoded.value, image.aspect);
  }

  function connect(): void {
    socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onclose = () => {
      onLost?.();
      retry = setTimeout(connect, RECONNECT_MS);
    };
    socket.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) => {
      if (typeof data === 'string') return onMessage?.(JSON.parse(data));
      delivered = deliver(socket, readImage(data));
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
  const listeners = new Set<(frame: Frame) => void>();
  let latest: Frame | undefined;
  let disconnect: (() => void) | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;

  function onFrame(frame: Frame): void {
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
