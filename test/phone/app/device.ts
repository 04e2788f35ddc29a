// A stand-in for the Swift, Kotlin and C++, written from the specs. It shows how the app treats their answers, and
// nothing about whether a real device gives them.
import { expect, jest } from '@jest/globals';
import { File } from 'expo-file-system';

import { decodeLevels } from '../../support/packets';
import { isArtPoll, pollReplyPacket } from '../../support/pollReply';
import { deliverFromCamera, startPass, videoObjects } from './video';

export const WIFI = {
  name: 'en0',
  kind: 'wifi',
  address: '10.0.0.254',
  netmask: '255.255.255.0',
  broadcast: '10.0.0.255',
};
const HD = { width: 1920, height: 1080 };

const natives = new WeakSet();
/** Nitro leaks a little for each JavaScript buffer. */
const expectNative = (buffer) => expect(natives.has(buffer)).toBe(true);

function createBuffer(size: number) {
  const buffer = new ArrayBuffer(size);
  natives.add(buffer);
  return buffer;
}

const newDevice = () => ({
  nics: [WIFI],
  sendResult: 'ok',
  refusesNetwork: false,
  mayMulticast: true,
  /** Art-Net nodes, which answer a poll to their own address. */
  nodes: [],
  polledNodes: [],
  probes: [],
  socketsOpened: 0,
  frames: [],
  wifiHeld: false,
  serviceStarts: 0,
  serviceRuns: false,
  camerasSuspended: true,
  /** The window's flag, and whether Expo believes that it is set. */
  awake: false,
  hasAwakeTag: false,
  /** What making a Nitro object, or loading the engine, fails with. */
  missingObject: null,
  bytecodeError: null,
  /** Each worklet runtime, with how it was first entered. */
  runtimes: [],
  log: [],
  cameraAllowed: true,
  screenTurns: 0,
  cameras: [
    { id: 'f', name: '', side: 'front' },
    { id: 'b', name: '', side: 'back' },
  ],
  /** Frames a second that a pass over a clip can decode. */
  decodeRate: 100,
  /** Frames and their readers, by sink. */
  sinks: [null],
  transcodeError: null,
  leastEncodedSize: null,
  picked: null,
  /** An external folder's files, or null once it is lost. */
  folder: {},
  appStateListeners: [],
  /** The Nitro objects made so far, by name. */
  made: {},
});

export const device = newDevice();
export const resetDevice = () => Object.assign(device, newDevice());
export const goTo = (...states: string[]) =>
  states.forEach((state) => device.appStateListeners.forEach((listener) => listener(state)));
export const lastLevels = (count = 3) => [...(device.frames.at(-1)?.levels.subarray(0, count) ?? [])];

/** A "clip" is a file that holds its facts and its one colour. */
export function putClip(uri: string, { boxes = Buffer.of(), ...facts } = {}) {
  const clip = {
    storedSize: HD,
    size: HD,
    quarterTurns: 0,
    seconds: 4,
    frameRate: 25,
    playable: true,
    rgb: [200, 100, 50],
    ...facts,
  };
  new File(uri).write(new Uint8Array(Buffer.concat([boxes, Buffer.from(JSON.stringify(clip))])));
  return { uri, name: decodeURIComponent(uri.split('/').at(-1)) };
}

export function cloneDeep(value) {
  if (ArrayBuffer.isView(value)) return value.slice();
  if (Array.isArray(value)) return value.map(cloneDeep);
  if (typeof value !== 'object' || !value) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, cloneDeep(inner)]));
}

/** Worklets take only plain data, buffers and native objects, and send an object seen before as it was then. */
export function freezeAsSent(value) {
  if (typeof value !== 'object' || !value || natives.has(value)) return value;
  if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) return value.slice(0);
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) throw new Error('Cannot copy it.');
  Object.values(value).forEach(freezeAsSent);
  return Object.freeze(value);
}

/** Real boxes may come before the facts, and a note after them. */
function clipAt(uri: string) {
  const text = Buffer.from(new File(uri).bytesSync()).toString('latin1');
  return JSON.parse(text.slice(text.indexOf('{"storedSize'), text.lastIndexOf('}') + 1));
}

function transcoder(canRead, leastSize = null) {
  return {
    progress: 0,
    inspect: async (uri) => clipAt(uri),
    async convert(source, target, { size, untagged } = clipAt(source)) {
      this.untagged = untagged;
      new File(target).write('half');
      this.progress = 0.5;
      await new Promise((resolve) => setTimeout(resolve, 1000));
      if (this.cancelled || device.transcodeError || !canRead(clipAt(source))) throw new Error(device.transcodeError);
      const { rgb, seconds, counts } = clipAt(source);
      putClip(target, { rgb, seconds, counts, size: size.width < leastSize?.width ? leastSize : size });
    },
    cancel() {
      this.cancelled = true;
    },
  };
}

const OBJECTS = {
  Clock: () => ({ nowMs: () => jest.now() % 1e9, sleepUntil() {}, raisePriority() {} }),
  // Node cannot run the bytecode, so it gets the source.
  ScriptLoader: () => ({
    evaluate() {
      if (device.bytecodeError) throw new Error(device.bytecodeError);
      return jest.requireActual('../../../entry/phone/engineThread');
    },
  }),
  Udp: () => ({
    outgoing: new ArrayBuffer(1500),
    incoming: new ArrayBuffer(1500),
    fault: '',
    interfaces: () => device.nics,
    open: () => ({ descriptor: ++device.socketsOpened, portInUse: false }),
    join: () => true,
    setSendBuffer() {},
    send(_descriptor, address, _port, length) {
      const packet = Buffer.from(this.outgoing.slice(0, length));
      if (isArtPoll(packet)) device.polledNodes.push(...device.nodes.filter((node) => node.address === address));
      const frame = decodeLevels(packet);
      if (frame && device.sendResult === 'ok') device.frames.push(frame);
      return device.sendResult;
    },
    receive() {
      const node = device.polledNodes.shift();
      return node && { length: pollReplyPacket(node).copy(new Uint8Array(this.incoming)), sender: node.address };
    },
    close() {},
  }),
  Connectivity: () => ({
    watch: jest.fn(),
    pin() {},
    hold: (held) => (device.wifiHeld = held),
    keepRunning(on) {
      device.serviceRuns = on;
      if (on) device.serviceStarts++;
    },
    mayMulticast: () => device.mayMulticast,
    isRefused: async (address) => device.probes.push(address) && device.refusesNetwork,
  }),
  ...videoObjects(device, createBuffer, expectNative),
  ClipReader: () => ({
    async load(uri, untagged) {
      Object.assign(this, { untagged, readClip: () => clipAt(uri) });
    },
    loadStill() {
      this.readClip = () => ({ rgb: [3, 2, 1], seconds: 0.04 });
    },
    read(sink, start) {
      startPass(device, sink, start, this.readClip);
    },
  }),
  Capture: () => ({
    get screenTurns() {
      return device.screenTurns;
    },
    aim(sink) {
      this.sink = sink;
    },
    suspendAll: (suspended) => (device.camerasSuspended = suspended),
    list: async () => device.cameras,
    async start(id) {
      this.camera = device.cameras.find((camera) => camera.id === id);
      this.timer ??= setInterval(() => {
        const frames = device.cameras.includes(this.camera) && device.sinks[this.sink];
        // Blue tells how the frame was turned.
        if (frames) deliverFromCamera(frames, [7, 8, frames.quarterTurns]);
      }, 40);
      return { size: HD, quarterTurns: { back: 1, front: 3, usb: 0 }[this.camera.side] };
    },
    close() {
      clearInterval(this.timer);
      this.camera = null;
    },
  }),
  Transcoder: () => transcoder(({ proRes }) => !proRes, device.leastEncodedSize),
  WebTranscoder: () => transcoder(() => true),
  Hdmi: () => ({
    watch: jest.fn(),
    configure: jest.fn(),
  }),
};

export const imageManipulator = {
  manipulate: (uri: string) => ({
    release() {},
    async renderAsync() {
      if (clipAt(uri).damaged) throw new Error('Unknown format');
      return { release() {}, saveAsync: async ({ format }) => putClip(`${uri}.${format}`, { ...clipAt(uri), format }) };
    },
  }),
};

export const nitro = {
  createHybridObject(name: string) {
    if (name === device.missingObject) throw new Error(`${name} is not registered.`);
    const object = OBJECTS[name]();
    (device.made[name] ??= []).push(object);
    natives.add(object);
    return object;
  },
  createNativeArrayBuffer: createBuffer,
};

export const folders = {
  pick: async () => ({ token: '0B5C1E0A-6D0F-4B57-8E53-2F1C7A9D4E10', name: 'Shows' }),
  size: async (_token, name) => device.folder[name]?.length ?? null,
  read: async (_token, name) => device.folder[name],
  write: async (_token, name, text) => void (device.folder[name] = text),
};
