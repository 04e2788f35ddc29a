// Decoders that answer at once, or when the test says so. They use nothing from Node, so they run on Hermes too.
import type { Frame } from '../../src/engine/frameSource';
import type { DecoderPort, FrameReader } from '../../src/engine/playback/decoderPort';
import { MeansSampler } from '../../src/engine/playback/meansSampler';

function createSampling() {
  const sampler = new MeansSampler();
  const answers: Uint16Array[] = [];
  return {
    aim: sampler.aim.bind(sampler),
    nextMeans: () => answers.shift() ?? null,
    sample: (frame: Frame) => void answers.push(sampler.meansOf(frame).slice()),
  };
}

/** A camera that delivers a frame whenever `picture` gives one with a higher serial. */
export function standInCamera(picture: () => Frame): DecoderPort {
  const { aim, nextMeans, sample } = createSampling();
  const reader: FrameReader = {
    // It is always full, and so never seems to stall.
    capacity: 1,
    state: () => 'reading',
    count: () => picture().serial + 1,
    timeOf: () => 0,
    sample: () => sample(picture()),
    show() {},
    release() {},
    close() {},
  };
  return { isCamera: true, isWatched: () => false, read: () => reader, aim, nextMeans, close() {} };
}

interface ClipPlan {
  /** When each frame starts, and then when the last is over. */
  times: number[];
  pictureOf(frame: number): Frame;
  capacity?: number;
  /** How often a reader is polled before its first frame, and how many frames it decodes for each poll after that. */
  openingPolls?: number;
  framesPerPoll?: number;
  /** A reader starts at the key frame before the time that it is given. */
  keyFrameEvery?: number;
  seeksQuickly?: boolean;
}

/** A clip's decoder, which the test can make slow or faulty. It throws if the engine uses a frame that it does not hold. */
export function standInClip(plan: ClipPlan) {
  const { times, pictureOf, capacity = 8, openingPolls = 0, framesPerPoll = Infinity, keyFrameEvery = 1 } = plan;
  const sampling = createSampling();
  const frames = times.length - 1;
  const clip = {
    framesPerPoll,
    fault: null as 'fails' | 'stalls' | null,
    isSampling: true,
    watched: false,
    /** The `from` of every reader so far, and how many are open. */
    reads: [] as number[],
    open: 0,
    samples: 0,
    /** The frame on the screens. */
    shown: -1,
    closed: false,
  };

  function read(from: number): FrameReader {
    const due = Math.min(frames, times.filter((time) => time <= from + 0.5).length) - 1;
    const first = due - (due % keyFrameEvery);
    let polls = 0;
    let decoded = 0;
    let released = 0;
    let state: ReturnType<FrameReader['state']> = 'reading';
    const held = (frame: number) => {
      if (frame < released || frame >= Math.floor(decoded)) throw new Error(`Frame ${frame} is not held.`);
      return first + frame;
    };
    clip.reads.push(from);
    if (++clip.open > 3) throw new Error('A fourth reader was opened.');
    return {
      capacity,
      state() {
        if (clip.fault === 'fails') state = 'failed';
        if (state !== 'reading' || clip.fault || polls++ < openingPolls) return state;
        decoded = Math.min(decoded + clip.framesPerPoll, released + capacity, frames - first);
        return (state = first + decoded === frames ? 'ended' : 'reading');
      },
      count: () => Math.floor(decoded),
      timeOf: (frame) => times[state === 'ended' && frame === decoded ? frames : held(frame)],
      sample(frame) {
        clip.samples++;
        sampling.sample(pictureOf(held(frame)));
      },
      show: (frame) => void (clip.shown = held(frame)),
      release: (frame) => void (released = frame),
      close() {
        released = Infinity;
        clip.open--;
      },
    };
  }

  const decoder: DecoderPort = {
    isCamera: false,
    seeksQuickly: plan.seeksQuickly,
    isWatched: () => clip.watched,
    read,
    aim: sampling.aim,
    nextMeans: () => (clip.isSampling ? sampling.nextMeans() : null),
    close: () => void (clip.closed = true),
  };
  return Object.assign(clip, { decoder });
}
