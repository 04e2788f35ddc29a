import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Fault } from '../../model/fault';
import { projectSchema } from '../../model/schema/project';
import { UNWATCHED } from '../../protocol/engine';
import { createRpc } from '../../protocol/rpc';
import { createDocument } from '../document/document';
import { MissingClip, UNPLAYABLE } from '../media/service';
import { createReporter } from '../reporter';
import { createSourceJobs } from '../sourceJobs';
import { createPlayback } from '.';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const ID = 'only';
const PLACE = { projectId: ID, sourceId: ID };
const OPEN_MS = 100;
const SETTLE_MS = 10;
const RESTING = { playing: true, input: {}, test: { set: [], chase: null } };
const wait = (milliseconds = OPEN_MS + SETTLE_MS) => vi.advanceTimersByTimeAsync(milliseconds);
const withClip = (videoUri, more = {}) =>
  projectSchema.parse({ project: { id: ID }, sources: [{ id: ID, videoUri, ...more }] });
const withGenerator = (more = {}) =>
  projectSchema.parse({ project: { id: ID }, sources: [{ id: ID, generatorType: 'solid' }], ...more });

function start() {
  const seen = { log: [], state: {}, open: new Set(), absent: new Set(), notice: vi.fn(), optimize: vi.fn() };
  const display = {
    configure: vi.fn(),
    setGrade: vi.fn(),
    show: vi.fn(),
    onConnected: (listener) => void (seen.plug = listener),
  };
  async function open({ uri }) {
    await new Promise((resolve) => setTimeout(resolve, uri === 'slow' ? 3 * OPEN_MS : OPEN_MS));
    if (seen.absent.has(uri)) throw new MissingClip(`${uri} is missing`);
    if (uri === 'bad') throw new Fault(UNPLAYABLE);
    const close = async () => seen.log.push(`close ${uri}`) && seen.open.delete(decoder);
    const decoder = { media: uri, size: { width: 400, height: 200 }, seconds: 5, close };
    seen.open.add(decoder);
    seen.log.push(`open ${uri}`);
    return decoder;
  }
  const reporter = createReporter();
  reporter.subscribe((event) =>
    event.type === 'notice' ? seen.notice(event.message) : (seen.state = reporter.state()),
  );
  reporter.setAttended(true);
  const document = createDocument(null, reporter);
  const media = { open, present() {}, display, optimize: seen.optimize };
  function startEngine(_, receive) {
    const engine = createRpc(receive, {
      command({ type, media, joins, watch }) {
        if (type === 'watch') seen.watch = watch;
        if (media || type === 'sourceMissing') seen.log.push(media ? `${joins ? 'join' : 'play'} ${media}` : type);
      },
      catchUp: () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)),
      close() {},
    });
    seen.emit = (event) => engine.tell('onEvent', event);
    seen.onHealth = (health) =>
      seen.emit({
        type: 'status',
        status: { ...RESTING, take: { liveId: ID, fadingIds: [], health: { [ID]: health } } },
      });
    return { send: engine.receive };
  }
  const playback = createPlayback({ media, startEngine, watchNetwork: () => () => null }, document, reporter);
  playback.start('');
  const { requests } = createSourceJobs({ media, document, playback, reporter });
  const show = {
    ...playback,
    ...requests,
    load(project) {
      document.openUnstored(project);
      return playback.firstFrame();
    },
    follow: ({ sources }) => document.edit({ projectId: ID, revision: Infinity, change: { sources } }),
    choose: ({ sources }) => requests.chooseSource(ID, sources[0]),
  };
  return { show, seen, display };
}

async function playing(project) {
  const started = start();
  await Promise.all([started.show.load(project), wait()]);
  started.seen.log.length = 0;
  return started;
}

test('a chosen clip takes over at its first frame, and the old one closes only after the engine has let go', async () => {
  const { show, seen } = await playing(withClip('a'));
  await Promise.all([show.choose(withClip('/clips/b')), wait(OPEN_MS)]);
  expect(seen.log).toEqual(['open /clips/b', 'play /clips/b']);
  await wait(SETTLE_MS);
  expect(seen.log.at(-1)).toBe('close a');
  expect(seen.state.media).toMatchObject({ phase: 'ready', name: 'b', seconds: 5 });
});

test('an unplayable clip and a change of Loop leave the source playing', async () => {
  const { show, seen } = await playing(withClip('a'));
  await Promise.all([expect(show.choose(withClip('bad'))).rejects.toThrow(UNPLAYABLE), wait()]);
  show.follow(withClip('a', { loop: false }));
  await wait(60_000);
  expect(seen.log).toEqual([]);
  expect(seen.state.media).toMatchObject({ phase: 'ready', name: 'a' });
});

test.each([
  ['slow', 'b', 'b'],
  ['b', 'slow', 'slow'],
  ['slow', 'bad', 'slow'],
])('of two quick choices, %s and %s, only %s plays', async (first, second, winner) => {
  const { show, seen } = await playing(withClip('a'));
  await Promise.allSettled([show.choose(withClip(first)), show.choose(withClip(second)), wait(1000)]);
  expect(seen.log.filter((line) => line.startsWith('play'))).toEqual([`play ${winner}`]);
  expect([...seen.open].map(({ media }) => media)).toEqual([winner]);
});

test('choosing the playing clip again reads its file afresh', async () => {
  const { show, seen } = await playing(withClip('a'));
  await Promise.all([show.choose(withClip('a')), wait()]);
  expect(seen.log).toEqual(['open a', 'play a', 'close a']);
});

test('a clip keeps its place when it changes to its copy and back', async () => {
  const { show, seen } = await playing(withClip('a'));
  for (const project of [
    withClip('a', { optimizedUri: 'copy' }),
    withClip('a'),
    withClip('b', { optimizedUri: 'c' }),
  ]) {
    show.follow(project);
    await wait();
  }
  expect(seen.log.filter((line) => !line.startsWith('open'))).toEqual(['join copy', 'join a', 'play c', 'close a']);
  await wait(5000);
  expect([...seen.open].map(({ media }) => media)).toEqual(['c']);
});

test('a missing clip is asked for, and plays by itself when its drive returns', async () => {
  const { show, seen } = start();
  seen.absent.add('a');
  await Promise.all([expect(show.load(withClip('a'))).rejects.toThrow('a is missing'), wait(10_000)]);
  expect(seen.state.media).toMatchObject({ phase: 'missing', message: 'a is missing', size: null });
  seen.absent.clear();
  await wait(3000);
  expect(seen.log).toEqual(['sourceMissing', 'open a', 'play a']);
});

test('the original plays when its optimized copy is gone', async () => {
  const { show, seen } = start();
  seen.absent.add('copy');
  await Promise.all([show.load(withClip('a', { optimizedUri: 'copy' })), wait(1000)]);
  expect(seen.log).toEqual(['open a', 'play a']);
  expect(seen.notice).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('the original plays'));
  expect(seen.state.media.isOptimized).toBe(false);
});

test('a decoder’s trouble is put into words', async () => {
  const { seen } = await playing(withClip('a'));
  seen.onHealth('slow');
  expect(seen.state.media).toMatchObject({ phase: 'slow', message: expect.stringContaining('Pre-optimize') });
  seen.onHealth('interrupted');
  expect(seen.state.media.message).toContain('The last frame is held');
  seen.onHealth('ready');
  expect(seen.state.media.message).toBeNull();
});

test('after any rush of changes, the last source plays and no other decoder is left open', async () => {
  const action = fc.tuple(
    fc.constantFrom('load', 'follow', 'choose'),
    fc.constantFrom('a', 'b', 'slow', null),
    fc.nat(400),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action), async (actions) => {
      const { show, seen } = await playing(withGenerator());
      let last = null;
      for (const [verb, uri, pause] of actions) {
        const project = uri ? withClip(uri) : withGenerator();
        // An edit that changes nothing does not overtake a choice that is on its way.
        if (verb !== 'choose') await show.choose(withGenerator());
        void show[verb](project);
        last = uri;
        await wait(pause);
      }
      await wait(60_000);
      expect([...seen.open].map(({ media }) => media)).toEqual(last ? [last] : []);
      if (last) expect(seen.log.findLast((line) => line.startsWith('play'))).toBe(`play ${last}`);
      await show.close();
      expect(seen.open.size).toBe(0);
    }),
  );
});

test('pre-optimizing reports progress, runs one at a time, and can be cancelled', async () => {
  const { show, seen } = await playing(withClip('a'));
  seen.optimize.mockImplementation((_, onProgress, signal) => {
    onProgress(0.256);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
  const copy = show.optimizeClip(PLACE, 'a');
  await expect(show.optimizeClip(PLACE, 'b')).rejects.toThrow('Another clip');
  await wait(0);
  expect(seen.state.optimizing).toBe(0.25);
  await show.cancelOptimize();
  await copy;
  expect([seen.log, seen.state.optimizing, seen.state.optimizeFault]).toEqual([[], null, null]);
});

test('with no licence a display gets the watermarked feed, whatever the project says', async () => {
  const { show, seen, display } = await playing(withGenerator({ output: { hdmiMode: 'mirror' } }));
  seen.plug(true);
  expect(display.configure).toHaveBeenLastCalledWith({ mode: 'clean', watermark: true, picture: 'generator' });
  show.setTier('player');
  expect(display.configure).toHaveBeenLastCalledWith({ mode: 'mirror', watermark: false, picture: 'generator' });
});

test('a clean feed follows generators and a console’s grade, and costs nothing once unplugged', async () => {
  const project = withGenerator({ output: { hdmiMode: 'clean' } });
  const { show, seen, display } = await playing(project);
  seen.plug(true);
  show.command({ type: 'watch', watch: UNWATCHED });
  expect(seen.watch).toEqual({ ...UNWATCHED, picture: true, control: true });

  const { grade } = project.project;
  seen.emit({ type: 'picture', frame: 'frame' });
  seen.emit({ type: 'control', grade: { ...grade, pan: 90 } });
  seen.emit({ type: 'control', grade: null });
  expect(display.show).toHaveBeenCalledWith('frame');
  expect(display.setGrade.mock.calls.map(([{ pan }]) => pan)).toEqual([0, 90, 0]);

  seen.plug(false);
  expect([seen.watch, seen.log]).toEqual([UNWATCHED, []]);
});
