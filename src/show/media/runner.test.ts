import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Fault } from '../../model/fault';
import { projectSchema } from '../../model/schema/project';
import { createMediaRunner } from './runner';
import { MissingClip, UNPLAYABLE } from './service';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const OPEN_MS = 100;
const SETTLE_MS = 10;
const UNWATCHED = { cells: false, picture: false, control: false, universes: [] };
const wait = (milliseconds = OPEN_MS + SETTLE_MS) => vi.advanceTimersByTimeAsync(milliseconds);
const withClip = (videoUri, more = {}) => projectSchema.parse({ sources: [{ videoUri, ...more }] });
const withGenerator = (more = {}) => projectSchema.parse({ sources: [{ generatorType: 'solid' }], ...more });

function start() {
  const seen = { log: [], state: {}, open: new Set(), absent: new Set(), notice: vi.fn(), optimize: vi.fn() };
  const display = {
    configure: vi.fn(),
    setGrade: vi.fn(),
    show: vi.fn(),
    onConnected: (listener) => void (seen.plug = listener),
  };
  async function open({ uri, resume }, onHealth) {
    await new Promise((resolve) => setTimeout(resolve, uri === 'slow' ? 3 * OPEN_MS : OPEN_MS));
    if (seen.absent.has(uri)) throw new MissingClip(`${uri} is missing`);
    if (uri === 'bad') throw new Fault(UNPLAYABLE);
    const close = async () => seen.log.push(`close ${uri}`) && seen.open.delete(decoder);
    const decoder = { media: uri, size: { width: 400, height: 200 }, seconds: 5, present() {}, close };
    seen.open.add(decoder);
    seen.onHealth = onHealth;
    seen.log.push(`${resume ? 'resume' : 'open'} ${uri}`);
    return decoder;
  }
  const runner = createMediaRunner({
    service: { open, display, optimize: seen.optimize },
    command: ({ type, media, watch }) =>
      type === 'watch' ? (seen.watch = watch) : seen.log.push(media ? `play ${media}` : type),
    settled: () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)),
    setState: (changed) => Object.assign(seen.state, changed),
    notice: seen.notice,
  });
  return { runner, seen, display };
}

async function playing(project) {
  const started = start();
  await Promise.all([started.runner.load(project), wait()]);
  started.seen.log.length = 0;
  return started;
}

test('a prepared clip takes over at once, and the old one closes only after the engine has let go', async () => {
  const { runner, seen } = await playing(withClip('a'));
  await Promise.all([runner.requests.prepareSource(withClip('/clips/b').sources[0]), wait()]);
  runner.follow(withClip('/clips/b'));
  await wait(0);
  expect(seen.log).toEqual(['open /clips/b', 'play /clips/b']);
  await wait(SETTLE_MS);
  expect(seen.log.at(-1)).toBe('close a');
  expect(seen.state.media).toMatchObject({ phase: 'ready', name: 'b', seconds: 5 });
});

test('an unplayable clip, an unused preparation and a change of Loop leave the source playing', async () => {
  const { runner, seen } = await playing(withClip('a'));
  await Promise.all([
    expect(runner.requests.prepareSource(withClip('bad').sources[0])).rejects.toThrow(UNPLAYABLE),
    wait(),
  ]);
  void runner.requests.prepareSource(withClip('b').sources[0]);
  runner.follow(withClip('a', { loop: false }));
  await wait(60_000);
  expect(seen.log).toEqual(['open b', 'close b']);
  expect(seen.state.media).toMatchObject({ phase: 'ready', name: 'a' });
});

test('choosing the playing clip again reads its file afresh', async () => {
  const { runner, seen } = await playing(withClip('a'));
  await Promise.all([runner.requests.prepareSource(withClip('a').sources[0]), wait()]);
  expect(seen.log).toEqual(['open a', 'play a', 'close a']);
});

test('a clip keeps its place when it changes to its copy and back', async () => {
  const { runner, seen } = await playing(withClip('a'));
  for (const project of [
    withClip('a', { optimizedUri: 'copy' }),
    withClip('a'),
    withClip('b', { optimizedUri: 'c' }),
  ]) {
    runner.follow(project);
    await wait();
  }
  expect(seen.log.filter((line) => /^(open|resume)/.test(line))).toEqual(['resume copy', 'resume a', 'open c']);
});

test('a missing clip is asked for, and plays by itself when its drive returns', async () => {
  const { runner, seen } = start();
  seen.absent.add('a');
  await Promise.all([expect(runner.load(withClip('a'))).rejects.toThrow('a is missing'), wait(10_000)]);
  expect(seen.state.media).toMatchObject({ phase: 'missing', message: 'a is missing', size: null });
  seen.absent.clear();
  await wait(3000);
  expect(seen.log).toEqual(['sourceMissing', 'open a', 'play a']);
});

test('the original plays when its optimised copy is gone', async () => {
  const { runner, seen } = start();
  seen.absent.add('copy');
  await Promise.all([runner.load(withClip('a', { optimizedUri: 'copy' })), wait(1000)]);
  expect(seen.log).toEqual(['open a', 'play a']);
  expect(seen.notice).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('the original plays'));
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
    fc.constantFrom('load', 'follow', 'prepare'),
    fc.constantFrom('a', 'b', 'slow', null),
    fc.nat(400),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action), async (actions) => {
      const { runner, seen } = start();
      let last = null;
      for (const [verb, uri, pause] of actions) {
        const project = uri ? withClip(uri) : withGenerator();
        if (verb === 'prepare') void runner.requests.prepareSource(project.sources[0]);
        else void runner[verb](project);
        if (verb !== 'prepare') last = uri;
        await wait(pause);
      }
      await wait(60_000);
      expect([...seen.open].map(({ media }) => media)).toEqual(last ? [last] : []);
      if (last) expect(seen.log.findLast((line) => line.startsWith('play'))).toBe(`play ${last}`);
      await runner.close();
      expect(seen.open.size).toBe(0);
    }),
  );
});

test('pre-optimising reports progress, runs one at a time, and can be cancelled', async () => {
  const { runner, seen } = start();
  seen.optimize.mockImplementation((_, onProgress, signal) => {
    onProgress(0.256);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
  const copy = runner.requests.optimizeClip('a');
  await expect(runner.requests.optimizeClip('b')).rejects.toThrow('Another clip');
  expect(seen.state.optimizing).toBe(0.25);
  await runner.requests.cancelOptimize();
  expect([await copy, seen.state.optimizing]).toEqual([null, null]);
});

test('with no licence a display gets the watermarked feed, whatever the project says', async () => {
  const { runner, seen, display } = await playing(withGenerator({ output: { hdmiMode: 'mirror' } }));
  seen.plug(true);
  expect(display.configure).toHaveBeenLastCalledWith({ mode: 'clean', watermark: true, picture: 'generator' });
  runner.setTier('player');
  expect(display.configure).toHaveBeenLastCalledWith({ mode: 'mirror', watermark: false, picture: 'generator' });
});

test('a clean feed follows generators and a console’s grade, and costs nothing once unplugged', async () => {
  const project = withGenerator({ output: { hdmiMode: 'clean' } });
  const { runner, seen, display } = await playing(project);
  seen.plug(true);
  runner.watch(UNWATCHED);
  expect(seen.watch).toEqual({ ...UNWATCHED, picture: true, control: true });

  const { grade } = project.project;
  runner.hear({ type: 'picture', frame: 'frame' });
  runner.hear({ type: 'control', grade: { ...grade, pan: 90 } });
  runner.hear({ type: 'control', grade: null });
  expect(display.show).toHaveBeenCalledWith('frame');
  expect(display.setGrade.mock.calls.map(([{ pan }]) => pan)).toEqual([0, 90, 0]);

  seen.plug(false);
  expect([seen.watch, seen.log]).toEqual([UNWATCHED, []]);
});
