// The stand-ins for the video module's C++. Every frame is one flat colour.
import { jest } from '@jest/globals';

import { cellsIn } from '../../../src/sampling/grids';

const CLOSED = { state: 'failed', delivered: [] };
const isFull = ({ delivered, released, capacity }) => delivered.length - released >= capacity;
const flat = (length: number, rgb: ArrayLike<number>, scale: number) =>
  Array.from({ length }, (_, at) => scale * rgb[at % 3]);

/** A camera's frame goes to every reader that has room. */
export function deliverFromCamera(frames, rgb: number[]) {
  frames.arrivals++;
  for (const reader of frames.readers) if (!isFull(reader)) reader.delivered.push({ rgb });
}

/** Decodes 25 frames for each of a clip's seconds, at the device's `decodeRate`. */
export function startPass(device, sink: number, start: number, readClip) {
  let frame = Math.floor(start / 40);
  function decode() {
    const reader = device.sinks[sink];
    if (!reader) return;
    const { rgb, damaged, seconds, counts } = readClip();
    if (damaged) reader.frames.fault = 'Cannot Decode';
    if (damaged || frame >= 25 * seconds)
      return Object.assign(reader, { state: damaged ? 'failed' : 'ended', end: 40 * frame });
    if (!isFull(reader) && !reader.isStalled)
      reader.delivered.push({ rgb: counts ? [frame, ...rgb] : rgb, time: 40 * frame++ });
    setTimeout(decode, 1000 / device.decodeRate);
  }
  setTimeout(decode, 20);
}

export const videoObjects = (device, createBuffer, expectNative) => ({
  Frames: () => ({
    arrivals: 0,
    fault: '',
    open(toRec709) {
      this.toRec709 = toRec709;
      return (this.sink = device.sinks.push(this) - 1);
    },
    orient(quarterTurns, mirrored) {
      Object.assign(this, { quarterTurns, mirrored });
    },
    get readers() {
      return device.sinks.filter((reader) => reader?.frames === this);
    },
    get isFull() {
      return this.readers.length > 0 && this.readers.every(isFull);
    },
    get isWatched() {
      const { preview, feed } = device.made.Screens.at(-1);
      return this.sink === preview || this.sink === feed;
    },
    openReader(capacity) {
      return (
        device.sinks.push(
          this.closed ? null : { frames: this, capacity, state: 'reading', delivered: [], released: 0 },
        ) - 1
      );
    },
    stateOf: (reader) => (device.sinks[reader] ?? CLOSED).state,
    countOf: (reader) => (device.sinks[reader] ?? CLOSED).delivered.length,
    timeOf: (reader, frame) => device.sinks[reader].delivered[frame]?.time ?? device.sinks[reader].end,
    show(reader, frame) {
      this.shown = device.sinks[reader]?.delivered[frame];
    },
    releaseBefore: (reader, released) => void Object.assign(device.sinks[reader] ?? {}, { released }),
    closeReader: (reader) => void (device.sinks[reader] = null),
    closeReaders() {
      device.sinks = device.sinks.map((each) => (each?.frames === this ? null : each));
    },
    close() {
      this.closed = true;
      this.closeReaders();
      device.sinks[this.sink] = null;
    },
  }),
  PixelLoop: () => ({
    queues: [],
    createBuffer,
    sampleNow(rgba, _size, grids, grade, means) {
      [rgba, grids, grade, means].forEach(expectNative);
      new Float64Array(means).set(flat(means.byteLength / 8, new Uint8Array(rgba), 1 / 255));
    },
    openQueue() {
      return this.queues.push({ answers: [] }) - 1;
    },
    aim(queue, grids, grade) {
      [grids, grade].forEach(expectNative);
      this.queues[queue].cells = cellsIn(new Float64Array(grids));
    },
    sample(queue, reader, frame) {
      const { answers, cells } = this.queues[queue];
      const held = frame >= device.sinks[reader]?.released && device.sinks[reader].delivered[frame];
      answers.push(held ? flat(3 * cells, held.rgb, 257) : []);
    },
    nextMeans(queue, into) {
      expectNative(into);
      const means = this.queues[queue].answers.shift();
      new Uint16Array(into).set(means ?? []);
      return means?.length ?? -1;
    },
    closeQueue(queue) {
      this.queues[queue] = null;
    },
  }),
  Screens: () => ({
    reset: () => device.made.Frames?.forEach((frames) => frames.close()),
    setPreview(preview) {
      Object.assign(this, { preview, read: null });
    },
    readPreview(into) {
      expectNative(into);
      const shown = device.sinks[this.preview]?.shown;
      if (!shown || shown === this.read) return false;
      this.read = shown;
      new Uint32Array(into).fill(Buffer.from([...shown.rgb, 255]).readUInt32LE());
      return true;
    },
    setFeed(sink) {
      this.feed = sink;
    },
    setGrade: jest.fn(expectNative),
    showGenerator: jest.fn(expectNative),
  }),
});
