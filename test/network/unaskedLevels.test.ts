// Random faults, dropouts and restarts, against a plain model of what has been asked for.
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { controlLevels } from '../support/console';
import { ETHERNET, LO, WIFI } from '../support/fakeNetwork';
import { REPEAT_MS, startWiredShow } from '../support/wiredShow';

const [LTP, HTP, WHITE, CONTROL] = [1, 2, 3, 10];
const PICTURE = [200, 180, 150];
const PROJECT = {
  source: { generatorType: 'solid', params: { colour: { model: 'rgb', r: 200, g: 180, b: 150 } } },
  fixtures: [
    { id: 'ltp', profileId: 'bundled:generic/rgb', startUniverse: LTP },
    { id: 'htp', profileId: 'bundled:generic/rgb', startUniverse: HTP },
    { id: 'white', profileId: 'bundled:generic/bi-colour', startUniverse: WHITE },
  ],
  input: { enabled: true, universe: CONTROL },
  mergeRules: [{ universe: LTP, mode: 'ltp' }, { universe: HTP }],
};

/** What the rules say that four channels of each merged universe carry. The fourth has no fixture. */
class Model {
  heard = {};
  dimmer = 1;
  blackout = false;
  tested = null;
  consoleOwns = [false, false, false, false];

  own() {
    const control = this.heard[CONTROL] ?? controlLevels();
    const gain = control[8] === 1 ? 0 : 1;
    return [...PICTURE.map((level) => Math.round((level * this.dimmer * gain * control[1]) / 255)), 0];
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
      show.command({ type: 'watch', watch: { cells: true, picture: false, control: true, universes: [LTP] } });
    },
  };

  /** Each channel may go from its last level to the one asked for, once, and must end there. */
  const wire = {};
  let checked = 0;
  function check() {
    const packets = show.packets.slice(checked).filter(({ terminated }) => !terminated);
    checked = show.packets.length;
    for (const universe of [LTP, HTP]) {
      const frames = packets.filter(({ wireUniverse }) => wireUniverse === universe);
      const asked = model.levels(universe);
      const before = wire[universe] ?? asked;
      const moves = (levels) => levels.filter((level, at) => level !== levels[at - 1]).join(' to ');
      const seen = before.map((level, slot) => moves([level, ...frames.map(({ levels }) => levels[slot])]));
      expect(seen, `universe ${universe}`).toEqual(before.map((level, slot) => moves([level, asked[slot]])));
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
