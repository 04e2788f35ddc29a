import { readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { packScript } from '../../scripts/packEngine.mjs';
import { controlLevels } from '../support/console';
import { makeProject } from '../support/engine';
import { hasHermes, runOnHermes } from '../support/hermes';
import { decodeLevels, sacnPacket } from '../support/packets';

const FRAME_MS = 1000 / 44;
const WIFI = {
  name: 'en0',
  kind: 'wifi',
  address: '10.0.0.5',
  netmask: '255.255.255.0',
  broadcast: '10.0.0.255',
  mac: '00:00:00:00:00:00',
};
const runtime = readFileSync(path.join(__dirname, 'scriptedRuntime.js'), 'utf8');

describe.runIf(hasHermes)("the phone's packed engine, on Hermes", () => {
  let script: string;
  beforeAll(() => {
    script = packScript('entry/phone/engineThread.ts');
  });

  /** Switches Output on at time 0. Each later step is `[time, action, argument]`. */
  function play(draft, until: number, ...later) {
    const steps = [
      [0, 'send', { type: 'tier', tier: 'pro' }],
      [0, 'send', { type: 'network', network: { interfaces: [WIFI], blocked: false } }],
      [0, 'send', { type: 'load', project: makeProject(draft) }],
      ...(draft.source ? [] : [[0, 'showClip', [200, 100, 50]]]),
      [0, 'send', { type: 'output', on: true }],
      ...later,
    ];
    const call = `play(${script}, ${JSON.stringify({ steps, until })})`;
    const log = JSON.parse(runOnHermes(`${runtime}\nprint(JSON.stringify(${call}));`));
    const packets = log.sent.map((packet) => ({ ...packet, ...decodeLevels(Buffer.from(packet.bytes)) }));
    const frames = packets
      .filter(({ levels }) => levels)
      .map((frame) => ({ ...frame, rgb: frame.levels.slice(0, 3).join() }));
    return { ...log, frames };
  }

  const distinct = (items, key: string) => [...new Set(items.map((item) => item[key]))];

  it('holds no library', () => {
    expect(script).not.toMatch(/ZodError|nanoid|ColorSpace/);
    expect(script.length).toBeLessThan(400_000);
  });

  it("sends a clip's colours as sACN on Wi-Fi, on every deadline", () => {
    const { frames, calls } = play({}, 2000, [1000, 'showClip', [1, 2, 3]]);
    expect(frames[0]).toMatchObject({ to: '239.255.0.1:5568', cid: '00112233445546778899aabbccddeeff', priority: 100 });
    expect(distinct(frames, 'rgb')).toEqual(['200,100,50', '1,2,3']);
    expect(frames.length).toBeGreaterThanOrEqual(87);
    frames.forEach(({ time }, index) => expect(time - frames[0].time).toBeCloseTo(index * FRAME_MS, 6));
    expect(calls).toEqual(['raisePriority', 'pin en0']);
  });

  it('sends 2,560 cells of a generator as Art-Net', () => {
    const source = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 9, g: 9, b: 9 } } };
    const { frames } = play(
      { source, fixtures: [{ pixelCols: 64, pixelRows: 40 }], output: { protocol: 'artnet' } },
      100,
    );
    expect(distinct(frames, 'to')).toEqual(['10.0.0.255:6454']);
    expect(distinct(frames, 'wireUniverse')).toEqual([...Array(15).keys()]);
    expect(new Set(frames.flatMap(({ levels }) => [...levels]))).toEqual(new Set([9]));
  });

  it('lets Output off in between two frames, and then only says goodbye', () => {
    const offAt = 10 * FRAME_MS + 1;
    const { frames, sent } = play({}, 12_000, [offAt, 'send', { type: 'output', on: false }]);
    expect(frames.filter(({ time }) => time > offAt).map(({ terminated }) => terminated)).toEqual([true, true, true]);
    expect(sent.at(-1).time).toBeLessThan(offAt + 100);
  });

  it("obeys a console's master within a frame, and its cue", () => {
    const levels = controlLevels({ master: 0 }).with(0, 100);
    const packet = [...sacnPacket({ wireUniverse: 10, levels, sequence: 1 })];
    const first = [...sacnPacket({ wireUniverse: 10, levels: controlLevels({}), sequence: 0 })];
    const { frames, calls, shown } = play(
      { input: { enabled: true } },
      600,
      [100, 'arrive', first],
      [300, 'arrive', packet],
    );
    expect(
      distinct(
        frames.filter(({ time }) => time > 300),
        'rgb',
      ),
    ).toEqual(['0,0,0']);
    expect(calls).toContain('join 239.255.0.10');
    expect([shown.at(-2) > 0, shown.at(-1)]).toEqual([true, 0]);
  });

  it('carries on with the first frame after a suspension, on a new socket and with no burst', () => {
    const { frames } = play({}, 6000, [100, 'suspend', 5000]);
    const after = frames.filter(({ time }) => time > 5000);
    expect(after[0].time).toBeLessThan(5100 + FRAME_MS);
    expect(after[0].descriptor).not.toBe(frames[0].descriptor);
    expect(after.length).toBeLessThanOrEqual(41);
  });

  it('pins, joins and hears again after the network changes, without missing a frame', () => {
    const packet = [...sacnPacket({ wireUniverse: 10, levels: controlLevels({ master: 0 }), sequence: 1 })];
    const draft = { input: { enabled: true } };
    const heard = [0, 'arrive', [...sacnPacket({ wireUniverse: 10, levels: controlLevels(), sequence: 0 })]];
    const [steady, renewed] = [
      play(draft, 500, heard),
      play(draft, 500, heard, [200, 'ask', 'renewSockets'], [300, 'arrive', packet]),
    ];
    expect(renewed.calls.slice(steady.calls.length)).toEqual(expect.arrayContaining(['pin en0', 'join 239.255.0.10']));
    expect(distinct(renewed.frames, 'time')).toEqual(distinct(steady.frames, 'time'));
    expect(renewed.frames.at(-1).rgb).toBe('0,0,0');
    expect(renewed.openSockets).toBe(steady.openSockets);
  });

  it('says so when the interface vanishes, and sends again when it returns', () => {
    const network = (...interfaces) => ({ type: 'network', network: { interfaces, blocked: false } });
    const { frames, posted } = play(
      { output: { iface: 'wifi' } },
      3000,
      [500, 'send', network()],
      [2000, 'send', network(WIFI)],
    );
    expect(frames.filter(({ time }) => time > 550 && time < 2000)).toEqual([]);
    expect(frames.at(-1).time).toBeGreaterThan(2950);
    expect(posted.map(({ status }) => status?.network.sendFault)).toContainEqual(
      expect.stringMatching(/^Wi-Fi is not connected/),
    );
  });

  it('answers settle and close, after the goodbye packets', () => {
    const log = play({}, 500, [100, 'ask', 'catchUp'], [200, 'ask', 'close']);
    expect(log.answers).toEqual([{ id: 1 }, { id: 1 }]);
    expect(log.frames.filter(({ terminated }) => terminated)).toHaveLength(3);
    expect(log).toMatchObject({ openSockets: 0, running: false });
  });

  it('reports a failure and stops with no goodbye, so that lamps hold for the next engine', () => {
    const log = play({}, 500, [100, 'breakDecoder']);
    expect(log.posted.at(-1)).toBe('The decoder broke.');
    expect(distinct(log.frames, 'terminated')).toEqual([false]);
    expect(log).toMatchObject({ openSockets: 0, running: false });
  });
});
