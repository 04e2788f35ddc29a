import { describe, expect, test } from 'vitest';

import { alertsOf } from '../../src/show/alerts';
import { inputSchema, outputSchema } from '../../src/model/schema/project';
import { controlLevels } from '../support/console';
import { oneLamp } from '../support/oneLamp';
import { startWiredShow } from '../support/wiredShow';

const LIT = '200,100,50';
const DARK = '0,0,0';
const LOST_MS = 3200;
const CONTROL = { input: { enabled: true } };
const LTP = { mergeRules: [{ universe: 1, mode: 'ltp' }] };
const rgbOn = (startUniverse) => ({ profileId: 'bundled:generic/rgb', startUniverse });
const input = (fields) => ({ input: inputSchema.parse({ enabled: true, ...fields }) });
const output = (fields) => ({ output: outputSchema.parse(fields) });

/** Output goes on just after a packet of each universe in `held` has been missed. */
async function live(fields, held = {}, { ms = 2000, protocol = 'sacn', interfaces = undefined } = {}) {
  const show = await startWiredShow({ ...oneLamp('192.168.1.20'), ...fields }, interfaces);
  const desk = show.desk({ protocol });
  setTimeout(() => Object.entries(held).forEach(([universe, levels]) => desk.hold(Number(universe), levels)), 890);
  show.command({ type: 'output', on: true });
  await show.wait(ms);
  const alerts = () => [...alertsOf({ ...show.state, status: show.status() })].map(({ title }) => title);
  return { ...show, desk, alerts, anotherDesk: show.desk };
}

describe('the first frame', () => {
  test('waits for the master and the merged levels, and the status says so', async () => {
    const show = await live(
      { ...CONTROL, ...LTP },
      { 10: controlLevels({ master: 0 }), 1: [0, 0, 0, 200] },
      { ms: 500 },
    );
    expect(show.alerts()).toEqual(['Waiting for the console']);
    await show.wait(600);
    expect(show.history(1, 4)).toEqual(['0,0,0,200']);
    expect(show.alerts()).toEqual(['Console master 0%', 'Console merge']);
  });

  test.each([
    ['sacn', 1200],
    ['artnet', 4500],
  ])('is at full when no %s console is heard in %i ms', async (protocol, ms) => {
    const show = await live(input({ protocol }), {}, { ms: ms - 50 });
    expect(show.packets).toEqual([]);
    await show.wait(250);
    expect(show.history()).toEqual([LIT]);
  });

  test('is the source’s own first, however long the wait', async () => {
    const firstFrame = async (fields) => {
      const show = await live(
        { source: { generatorType: 'gradientSweep' }, fixtures: [{ ...rgbOn(1), pixelCols: 8 }], ...fields },
        {},
        { ms: 0 },
      );
      show.command({ type: 'watch', watch: { cells: true, picture: true, control: false, universes: [] } });
      await show.wait(1500);
      await show.close();
      expect(show.history().length).toBeGreaterThan(1);
      return show.history()[0];
    };
    expect(await firstFrame(CONTROL)).toBe(await firstFrame({}));
  });

  test('waits afresh for a network that comes up late', async () => {
    const show = await live(CONTROL, {}, { interfaces: [], ms: 5000 });
    show.connect([
      {
        name: 'eth0',
        kind: 'ethernet',
        address: '192.168.1.6',
        netmask: '255.255.255.0',
        broadcast: '192.168.1.255',
        mac: '',
      },
    ]);
    await show.wait(800);
    show.desk.hold(10, controlLevels({ master: 0 }));
    await show.wait(200);
    expect(show.history()).toEqual([DARK]);
  });

  test('after Output was off waits for an Art-Net console that has to find Dapple again', async () => {
    const show = await live(input({ protocol: 'artnet' }), { 9: controlLevels() }, { protocol: 'artnet' });
    show.command({ type: 'output', on: false });
    show.desk.drop(9);
    await show.wait(LOST_MS);
    show.packets.length = 0;
    show.command({ type: 'output', on: true });
    await show.wait(4000);
    show.desk.hold(9, controlLevels({ master: 0 }));
    await show.wait(200);
    expect(show.history()).toEqual([DARK]);
  });

  test('of a universe that is merged while live waits for its console, and holds up no other', async () => {
    const show = await live({});
    show.change({ mergeRules: [1, 2].map((universe) => ({ universe, mode: 'htp' })) });
    await show.wait(800);
    expect(performance.now() - show.packets.at(-1).time).toBeLessThan(25);
    show.desk.hold(2, [200, 0, 0]);
    await show.wait(200);
    expect([show.history(1), show.history(2)]).toEqual([[LIT], ['200,0,0']]);
  });
});

describe('LTP', () => {
  test.each([
    ['Take control', (show) => show.command({ type: 'takeControl' })],
    ['switching Input Control off', (show) => show.change(input({ enabled: false }))],
  ])('stays dark under a live console when %s releases a lost master and gain', async (_, release) => {
    const control = controlLevels({ master: 128, gain: [64, 64, 64] });
    const show = await live({ ...CONTROL, ...LTP, fixtures: [rgbOn(1), rgbOn(2)] }, { 10: control, 1: [9, 9, 9] });
    show.desk.hold(1, [0, 0, 0]);
    show.desk.drop(10);
    await show.wait(LOST_MS);
    release(show);
    await show.wait(1000);
    expect([show.history(1), show.history(2)]).toEqual([
      ['50,25,12', DARK],
      ['50,25,12', LIT],
    ]);
  });

  test('lands the whole of a cue that ran during a dropout', async () => {
    const show = await live(LTP, { 1: [1, 1, 1, 1] });
    show.desk.drop(1);
    await show.wait(LOST_MS);
    show.desk.hold(1, [70, 1, 70, 70]);
    await show.wait(100);
    expect(show.history(1, 4)).toEqual([`${LIT},1`, '70,100,70,70']);
  });

  test('begins with the levels that HTP had', async () => {
    const show = await live({ mergeRules: [{ universe: 1 }] }, { 1: [255, 9, 255] });
    show.change(LTP);
    await show.wait(2000);
    expect(show.history()).toEqual(['255,100,255']);
  });
});

describe.each(['throw', 'kill'])('an engine fault (%s)', (how) => {
  async function fault(show) {
    const before = show.packets.length;
    show.breakEngine(how);
    await show.wait(2000);
    expect(show.notices()).toEqual([expect.stringContaining('after a fault')]);
    expect(show.packets.length).toBeGreaterThan(before + 80);
    expect([show.outOfSequence(), show.packets.filter(({ terminated }) => terminated)]).toEqual([[], []]);
  }

  test('keeps a lost console’s master, merged levels and LTP channels until Take control', async () => {
    const show = await live({ ...CONTROL, ...LTP }, { 10: controlLevels({ master: 26 }), 1: [1, 1, 1, 200] });
    show.desk.hold(1, [77, 1, 1, 200]);
    [1, 10].forEach(show.desk.drop);
    await show.wait(LOST_MS);
    await fault(show);
    expect(show.alerts()).toEqual(['Input lost', 'Console master 10%']);
    expect(show.history(1, 4)).toEqual(['20,10,5,200', '77,10,5,200']);
    show.command({ type: 'takeControl' });
    await show.wait(100);
    expect(show.history(1, 4).slice(2)).toEqual([`${LIT},0`]);
  });

  test('soon after the start uses sequence numbers that receivers accept', async () => {
    await fault(await live({}, {}, { ms: 400 }));
  });

  test('keeps test values and the chase’s channel', async () => {
    const show = await live({});
    show.command({ type: 'testSet', universe: 1, address: 4, value: 44 });
    show.command({ type: 'testChase', chase: { universe: 1, stepsPerSecond: 0 } });
    show.command({ type: 'testStep', by: 1 });
    await show.wait(100);
    show.packets.length = 0;
    await fault(show);
    expect(show.history(1, 4)).toEqual(['0,255,0,44']);
  });

  test('keeps the CCT that a dark lamp holds', async () => {
    const source = { generatorType: 'solid', params: { colour: { model: 'cct', kelvin: 5000 } } };
    const show = await live({ ...CONTROL, source, fixtures: [{ profileId: 'bundled:generic/bi-colour' }] });
    const [, cct] = show.packets[0].levels;
    show.desk.hold(10, controlLevels({ gain: [1, 1, 1] }));
    await show.wait(100);
    await fault(show);
    expect(cct).toBeGreaterThan(100);
    expect(show.history(1, 2).slice(1)).toEqual([`0,${cct}`]);
  });

  test('does not follow a backup console that it happens to hear first', async () => {
    const show = await live(CONTROL, { 10: controlLevels({ master: 0 }) }, { ms: 1500 });
    show.anotherDesk({ priority: 50, cid: 'b0'.repeat(16) }).hold(10, controlLevels());
    await show.wait(500);
    await fault(show);
    expect(show.history()).toEqual([DARK]);
  });
});

describe('an edit while live', () => {
  test.each([
    [0, 1, 0],
    [1, 0, 2],
  ])('from Art-Net %i to %i darkens port-address %i', async (from, to, left) => {
    const artnet = (artnetFirstUniverse) => output({ protocol: 'artnet', artnetFirstUniverse });
    const show = await live({ ...artnet(from), fixtures: [rgbOn(1), rgbOn(2)] });
    show.change(artnet(to));
    await show.wait(1000);
    expect([left, 1, 2 - left].map((port) => show.history(port))).toEqual([[LIT, DARK], [LIT], [LIT]]);
    expect(show.packets.filter(({ levels }) => levels[0] === 0)).toHaveLength(3);
    expect(show.outOfSequence()).toEqual([]);
  });

  test.each([{ universe: 11 }, { startAddress: 101 }, { protocol: 'artnet' }])(
    'to input %o holds the master until Take control',
    async (fields) => {
      const show = await live(CONTROL, { 10: controlLevels({ master: 0 }) });
      show.change(input(fields));
      await show.wait(6000);
      expect([show.history(), show.status().input.state]).toEqual([[DARK], 'lost']);
      show.command({ type: 'takeControl' });
      await show.wait(100);
      expect(show.history()).toEqual([DARK, LIT]);
    },
  );

  test('to a control universe with only a master patched gives the grade back', async () => {
    const show = await live(CONTROL, { 10: controlLevels() });
    show.change(input({ universe: 11 }));
    show.desk.hold(11, [0, 51, ...Array(14).fill(0)]);
    await show.wait(2000);
    expect(show.history()).toEqual([LIT, '40,20,10']);
  });

  test.each([{ protocol: 'artnet', artnetFirstUniverse: 1 }, { targets: ['192.168.1.21'] }, { priority: 150 }])(
    'to output %o keeps every level and misses no frame',
    async (fields) => {
      const show = await live({ ...CONTROL, ...LTP }, { 10: controlLevels({ master: 51 }), 1: [1, 1, 1, 200] });
      show.packets.length = 0;
      show.change(output({ targets: ['192.168.1.20'], ...fields }));
      await show.wait(1000);
      expect(show.history(1, 4)).toEqual(['40,20,10,200']);
      expect(show.packets.filter(({ terminated }) => !terminated)).toHaveLength(44);
    },
  );

  test('that merges a broadcast universe never takes Dapple’s own last frame for a console', async () => {
    const fields = { ...input({ protocol: 'artnet' }), ...output({ protocol: 'artnet' }) };
    const show = await live(fields, { 9: controlLevels() }, { protocol: 'artnet' });
    show.change({ mergeRules: [{ universe: 1, mode: 'htp' }] });
    await show.wait(200);
    show.desk.hold(9, controlLevels({ master: 0 }));
    await show.wait(200);
    expect(show.history(0)).toEqual([LIT, DARK]);
  });
});

test('a cue that raises the master and changes the grade never shows the old grade', async () => {
  const show = await live(CONTROL, { 10: controlLevels({ master: 0 }) });
  show.desk.hold(10, controlLevels({ gain: [1, 1, 128] }));
  await show.wait(200);
  expect(show.history()).toEqual([DARK, '0,0,50']);
});

test('what a console overrides stands in the status for as long as it lasts', async () => {
  const show = await live(CONTROL, { 10: controlLevels({ gain: [1, 1, 1] }) });
  expect([show.history(), show.alerts()]).toEqual([[DARK], ['Console sets gain']]);
  show.command({ type: 'play', on: false });
  show.desk.hold(10, controlLevels({ playback: 255 }));
  await show.wait(200);
  expect([show.history(), show.alerts()]).toEqual([[DARK, LIT], ['Console on Play']]);
  show.desk.hold(10, controlLevels());
  await show.wait(200);
  expect(show.alerts()).toEqual([]);
});

test('while a clip is missing, the universes of Test and merges are sent, also after a fault, and no others', async () => {
  const fields = { source: { videoUri: '/nowhere/gone.mov' }, fixtures: [1, 2, 3].map(rgbOn), ...LTP };
  const show = await live(fields, { 1: [0, 0, 0, 200] });
  await expect.poll(() => show.wait(100).then(() => show.history(1, 4))).toEqual(['0,0,0,200']);
  show.breakEngine('kill');
  await show.wait(200);
  show.command({ type: 'testSet', universe: 2, address: 1, value: 99 });
  await show.wait(200);
  show.command({ type: 'testRelease' });
  await show.wait(200);
  expect([show.history(1, 4), show.history(2), show.history(3)]).toEqual([['0,0,0,200'], ['99,0,0', DARK], []]);
  expect(show.alerts()).toEqual(['Clip is missing', 'Console merge']);
});
