import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { GENERATORS } from '../../src/engine/generators';
import { anyShading, anyPlace } from '../support/arbitraries';
import { lampOf, makeProject } from '../support/engine';
import { callOnHermes, hasHermes } from '../support/hermes';
import { artDmxPacket, PORTS, sacnPacket } from '../support/packets';
import { playScript } from './playScript';

const GENERICS = ['dimmer', 'rgb', 'rgbw', 'rgba', 'bi-colour', 'warm-cool', 'cct-rgbw'];
const PROFILE_IDS = [...GENERICS.map((key) => `bundled:generic/${key}`), 'custom:lamp'];

/** A show that uses every part of the engine. */
function scriptFor(protocol: 'sacn' | 'artnet') {
  const fixtures = fc.sample(fc.tuple(anyPlace, anyShading), 32).map(([place, shading], at) => ({
    ...place,
    ...shading,
    profileId: PROFILE_IDS[at % PROFILE_IDS.length],
    startUniverse: 1 + (at % 3),
    startAddress: 1 + 15 * at,
  }));
  const project = makeProject({
    project: { name: 'Nuit américaine 🎬', grade: { exposure: 0.5, saturation: 1.3, pan: 20, tilt: -9 } },
    profiles: lampOf(['hue', { type: 'generic', fineOf: 0 }, 'saturation', 'dimmer']).profiles,
    fixtures,
    output: { protocol, targets: ['127.0.0.1'] },
    input: { enabled: true, protocol, universe: 10 },
    mergeRules: [{ universe: 1 }, { universe: 2, mode: 'ltp' }],
  });

  const desk = (sequence: number) =>
    [10, 1, 2].map((universe) => {
      const levels = Array.from({ length: 512 }, (_, slot) =>
        slot === 0 ? 0 : 90 + ((slot * 7 + sequence * 13) % 80),
      );
      const packet =
        protocol === 'sacn'
          ? sacnPacket({ wireUniverse: universe, levels, sequence })
          : artDmxPacket({ wireUniverse: universe - 1, levels, sequence });
      return { type: 'packet', port: PORTS[protocol], bytes: [...packet] };
    });
  const change = (fields) => ({ type: 'change', change: fields });

  const steps = [
    [3, { type: 'watch', watch: { cells: true, picture: false, control: false, universes: [1] } }, 3],
    [...desk(1), 3, ...desk(2), 3],
    [{ type: 'testChase', chase: { universe: 7, stepsPerSecond: 20 } }, 5],
    [{ type: 'blackout', on: true }, 2, { type: 'blackout', on: false }, { type: 'testRelease' }, 5],
    [change({ fixtures: [{ id: 'f1', startUniverse: 5, rotation: 12 }] }), 3],
    ...Object.keys(GENERATORS).map((generatorType) => [
      change({ sources: makeProject({ source: { generatorType } }).sources }),
      5,
    ]),
    [100, { type: 'takeControl' }, 3],
  ].flat();
  return { project, steps };
}

describe('the engine, packed for a phone', () => {
  test.runIf(hasHermes).each(['sacn', 'artnet'])('gives the same %s packets on Hermes as on Node', (protocol) => {
    const script = scriptFor(protocol);
    const onNode = playScript(script);
    const onHermes = callOnHermes('test/engine/playScript.ts', 'playScript', script);

    const packets = onNode.filter((line) => line.startsWith(`127.0.0.1:${PORTS[protocol]} `));
    expect(new Set(packets.map((line) => line.split(',').slice(-512).join())).size).toBeGreaterThan(100);
    expect(onNode.join()).toContain('"input":{"state":"lost"');
    expect(onHermes).toHaveLength(onNode.length);
    onHermes.forEach((line, at) => expect(line, `line ${at}`).toBe(onNode[at]));
  });
});
