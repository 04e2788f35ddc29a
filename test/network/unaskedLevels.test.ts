// Random faults, dropouts and restarts, against a plain model of what has been asked for.
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { controlLevels } from '../support/console';
import { ETHERNET, LO, WIFI } from '../support/fakeNetwork';
import { solid, withoutRepeats } from '../support/take';
import { REPEAT_MS, startWiredShow } from '../support/wiredShow';

const [LTP, HTP, WHITE, TAKE, CONTROL] = [1, 2, 3, 4, 10];
const PICTURE = [200, 180, 150];
/** The sources differ only in red, so a fade between them must leave green alone. */
const REDS = { room: 200, dark: 0, half: 100 };
const FADE_MS = 1000;
const PROJECT = {
  project: { sourceId: 'room', fade: FADE_MS / 1000 },
  sources: [
    ...Object.entries(REDS).map(([id, red]) => solid(id, red, 180, 150)),
    { id: 'gone', videoUri: '/gone.mov' },
  ],
  fixtures: [
    { id: 'ltp', profileId: 'bundled:generic/rgb', startUniverse: LTP, sourceId: 'room' },
    { id: 'htp', profileId: 'bundled:generic/rgb', startUniverse: HTP, sourceId: 'room' },
    { id: 'white', profileId: 'bundled:generic/bi-colour', startUniverse: WHITE, sourceId: 'room' },
    { id: 'follower', profileId: 'bundled:generic/rgb', startUniverse: TAKE },
    { id: 'pinned', profileId: 'bundled:generic/rgb', startUniverse: TAKE, startAddress: 4, sourceId: 'half' },
  ],
  input: { enabled: true, universe: CONTROL },
  mergeRules: [{ universe: LTP, mode: 'ltp' }, { universe: HTP }],
};

/** What the rules say that four channels of each merged universe carry. The fourth has no fixture. */
class Model {
  heard = {};
  dimmer = 1;
  master = 1;
  live = 'room';
  pin = 'half';
  blackout = false;
  tested = null;
  consoleOwns = [false, false, false, false];

  scale() {
    const control = this.heard[CONTROL] ?? controlLevels();
    const gain = control[8] === 1 ? 0 : 1;
    return (this.master * gain * control[1]) / 255;
  }

  own() {
    return [...PICTURE.map((level) => Math.round(level * this.dimmer * this.scale())), 0];
  }

  changeOwn(change) {
    const before = this.own();
    change();
    this.own().forEach((level, slot) => (this.consoleOwns[slot] &&= level === before[slot]));
  }

  hear(universe, levels) {
    if (universe === LTP) this.heard[LTP]?.forEach((held, slot) => (this.consoleOwns[slot] ||= held !== levels[slot]));
    this.changeOwn(() => (this.heard[universe] = levels));
  }

  release(universe) {
    this.heard[universe] = undefined;
    if (universe === LTP) this.consoleOwns.fill(false);
  }

  levels(universe) {
    if (universe === TAKE)
      return [REDS[this.live], 180, 150, REDS[this.pin]].map((level) =>
        this.blackout ? 0 : Math.round(level * this.scale()),
      );
    const desk = this.heard[universe] ?? [0, 0, 0, 0];
    return this.own().map((own, slot) => {
      if (slot === 3) return desk[slot];
      if (this.blackout) return 0;
      if (slot === 0 && this.tested?.universe === universe) return this.tested.value;
      if (universe === HTP) return Math.max(own, desk[slot]);
      return this.consoleOwns[slot] ? desk[slot] : own;
    });
  }
}

const { constantFrom: oneOf } = fc;
const action = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const anyControl = fc.record({ master: oneOf(0, 51, 255), gain: oneOf([1, 1, 1], [128, 128, 128]) }).map(controlLevels);
const anyStep = fc.record({
  action: fc.oneof(
    action('cue', { universe: oneOf(CONTROL), levels: anyControl }),
    {
      weight: 2,
      arbitrary: action('cue', {
        universe: oneOf(LTP, HTP),
        levels: fc.array(oneOf(0, 7, 250), { minLength: 4, maxLength: 4 }),
      }),
    },
    { weight: 2, arbitrary: action('pullOrPlug', { universe: oneOf(LTP, HTP, CONTROL) }) },
    action('takeControl'),
    action('dim', { dimmer: oneOf(0, 0.5, 1) }),
    action('blackout'),
    action('master', { master: oneOf(0, 0.8, 1) }),
    { weight: 3, arbitrary: action('goLive', { sourceId: oneOf(...Object.keys(REDS), 'gone') }) },
    action('pin', { sourceId: oneOf(...Object.keys(REDS)) }),
    action('reorder'),
    action('test', { universe: oneOf(LTP, HTP), value: oneOf(3, 254) }),
    action('restart', { part: oneOf('output', 'sockets', 'network', 'screens') }),
  ),
  /** They begin straight after the action, often before it has reached the wire. */
  faults: fc.array(fc.record({ how: oneOf('throw', 'kill'), afterMs: oneOf(0, 10, 30, 60, 300) }), { maxLength: 2 }),
});

async function run(steps) {
  const show = await startWiredShow(PROJECT);
  const model = new Model();
  const desk = show.desk();
  const cues = { [LTP]: [7, 7, 7, 250], [HTP]: [250, 0, 7, 7], [CONTROL]: controlLevels({ master: 51 }) };
  const pulled = new Set();
  let isOnEthernet = false;
  let { sources } = (await show.attach()).project;

  function send(universe) {
    desk.hold(universe, cues[universe]);
    model.hear(universe, cues[universe]);
  }

  const actions = {
    cue({ universe, levels }) {
      cues[universe] = levels;
      if (!pulled.has(universe)) send(universe);
    },
    pullOrPlug({ universe }) {
      if (pulled.delete(universe)) return send(universe);
      pulled.add(universe);
      desk.drop(universe);
    },
    async takeControl() {
      if (pulled.size > 0) await show.wait(3100);
      show.command({ type: 'takeControl' });
      pulled.forEach((universe) => model.release(universe));
      // A tap that dies with the engine releases nothing, and "Input lost" goes on asking for one.
      await show.wait(50);
    },
    dim({ dimmer }) {
      show.change({ fixtures: ['ltp', 'htp'].map((id) => ({ id, dimmer })) });
      model.changeOwn(() => (model.dimmer = dimmer));
    },
    master({ master }) {
      show.change({ project: { master } });
      model.changeOwn(() => (model.master = master));
    },
    goLive({ sourceId }) {
      show.change({ project: { sourceId } });
      if (sourceId in REDS) model.live = sourceId;
    },
    pin: ({ sourceId }) => void show.change({ fixtures: [{ id: 'pinned', sourceId: (model.pin = sourceId) }] }),
    reorder: () => void show.change({ sources: (sources = sources.toReversed()) }),
    blackout: () => show.command({ type: 'blackout', on: (model.blackout = !model.blackout) }),
    test({ universe, value }) {
      show.command(model.tested ? { type: 'testRelease' } : { type: 'testSet', universe, address: 1, value });
      model.tested = model.tested ? null : { universe, value };
    },
    async restart({ part }) {
      if (part === 'sockets') show.renewSockets();
      if (part === 'network') show.connect([LO, (isOnEthernet = !isOnEthernet) ? ETHERNET : WIFI]);
      if (part === 'output') [false, true].forEach((on) => show.command({ type: 'output', on }));
      if (part !== 'screens') return;
      show.detach();
      await show.attach();
      show.command({
        type: 'watch',
        watch: { cells: true, picture: false, control: true, previewId: 'dark', universes: [LTP] },
      });
    },
  };

  /** While nothing else changes it, the follower's red only moves towards the live source's, no faster than the fade. */
  let lastOfTake;
  function checkFade(frames) {
    for (const frame of frames) {
      const [[red, green], last] = [frame.levels, lastOfTake ?? frame];
      lastOfTake = frame;
      if (green !== last.levels[1]) continue;
      const goal = (REDS[model.live] * green) / 180;
      expect(Math.abs(red - last.levels[0])).toBeLessThanOrEqual(
        2 + (200 * Math.max(25, frame.time - last.time)) / FADE_MS,
      );
      // The first frame after a choice is the mix as it stood.
      if (frame !== frames[0])
        expect(Math.abs(red - goal)).toBeLessThanOrEqual(Math.max(1, Math.abs(last.levels[0] - goal)));
    }
  }

  /** Each channel may go from its last level to the one asked for, once, and must end there. */
  const wire = {};
  let checked = 0;
  function check() {
    const packets = show.packets.slice(checked).filter(({ terminated }) => !terminated);
    checked = show.packets.length;
    checkFade(packets.filter(({ wireUniverse }) => wireUniverse === TAKE));
    for (const universe of [LTP, HTP, TAKE]) {
      const frames = packets.filter(({ wireUniverse }) => wireUniverse === universe);
      const asked = model.levels(universe);
      const before = wire[universe] ?? asked;
      const moves = (levels) => withoutRepeats(levels).join(' to ');
      const seen = before.map((level, slot) => moves([level, ...frames.map(({ levels }) => levels[slot])]));
      const allowed = before.map((level, slot) => moves([level, asked[slot]]));
      const from = universe === TAKE ? 1 : 0;
      expect(seen.slice(from), `universe ${universe}`).toEqual(allowed.slice(from));
      expect(performance.now() - frames.at(-1).time).toBeLessThan(25);
      wire[universe] = asked;
    }
  }

  try {
    show.command({ type: 'output', on: true });
    for (const universe of [LTP, CONTROL, HTP]) await show.wait(120).then(() => send(universe));
    await show.wait(300);
    check();
    for (const { action, faults } of steps) {
      await actions[action.type](action);
      for (const { how, afterMs } of faults) await show.wait(afterMs).then(() => show.breakEngine(how));
      // An engine that fails twice rests for a second, and then the console has to repeat itself.
      await show.wait(faults.length > 0 ? 1400 + REPEAT_MS : 350);
      check();
    }
    await show.wait(FADE_MS);
    check();
    expect(lastOfTake.levels[0]).toBe(model.levels(TAKE)[0]);
    const ccts = show.packets.filter(({ wireUniverse }) => wireUniverse === WHITE).map(({ levels }) => levels[1]);
    expect([...new Set(ccts)]).toEqual([expect.toSatisfy((cct) => cct > 0)]);
    expect(show.outOfSequence()).toEqual([]);
  } finally {
    await show.close();
    vi.clearAllTimers();
  }
}

test('no fault, dropout or restart puts a level on the wire that nobody asked for', async () => {
  const anySteps = fc.array(anyStep, { maxLength: 24, size: 'max' });
  await fc.assert(fc.asyncProperty(anySteps, run), { numRuns: Number(process.env.RUNS ?? 15) });
});
