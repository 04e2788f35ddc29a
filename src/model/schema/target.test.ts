import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { patchOf } from '../patch';
import { formatProject, parseProject } from '../projectFile';
import { ascending, formatUniverses, parseUniverses } from '../universeList';

const address = '10.0.0.20';
const read = (targets, others = {}) => parseProject(JSON.stringify({ output: { targets }, ...others }), findProfile);

test.each(['1-4, 9', ' 9;1 – 4 ', '1 thru 4 + 9', '1 2 3 4 9,', '1-3,2-4,09'])('reads the universes "%s"', (text) => {
  expect(parseUniverses(text)).toEqual({ universes: [1, 2, 3, 4, 9] });
});

test.each(['4-1', '1-', '-1', '1.5', ',', ' + ', 'all but 3', '0', '64000', '1-63999'])(
  'refuses the universes "%s"',
  (text) => {
    expect(parseUniverses(text)).toHaveProperty('error');
  },
);

test.each([
  [' All ', null],
  ['', null],
  [
    ['1-2', 9],
    [1, 2, 9],
  ],
])('reads a target’s universes %j', (universes, wanted) => {
  expect(read([{ address, name: 'Wall', universes }]).output.targets[0].universes).toEqual(wanted);
});

test('reads every list that it writes', () => {
  expect(formatUniverses([9, 1, 2, 3, 4])).toBe('1-4, 9');
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (list) => {
      expect(parseUniverses(formatUniverses(list))).toEqual({ universes: ascending(list) });
    }),
  );
});

test('reads targets as people write them, and saves a plain address as it was', () => {
  const project = read([
    address,
    { address },
    { address, universes: [] },
    { Address: address, PROTOCOL: 'Art-Net', universes: '2-3' },
    { address: 'Multicast', universes: 7 },
  ]);
  expect(project.output.targets).toEqual([
    ...Array(3).fill(address),
    { address, name: '', protocol: 'artnet', universes: [2, 3] },
    { address: 'Multicast', name: '', protocol: null, universes: [7] },
  ]);
  expect(parseProject(formatProject(project), findProfile)).toEqual(project);
});

test.each([
  [7, 'output.targets[0] must be an IPv4 address'],
  [{ name: 'Wall' }, 'output.targets[0].address is missing'],
  [{ address: 'wall.local' }, 'output.targets[0].address must be an IPv4 address'],
  [{ address, universe: 1 }, 'Did you mean universes?'],
  [{ address, universes: [0] }, 'output.targets[0].universes[0] must be a whole number from 1 to 63999'],
  [{ address, universes: '4-1' }, 'output.targets[0].universes must be numbers or rising ranges'],
  [
    { address: 'broadcast', protocol: 'sacn' },
    'output.targets[0].protocol must be sACN for multicast, and Art-Net for broadcast',
  ],
])('refuses the target %j', (target, message) => expect(() => read([target])).toThrow(message));

test('a universe beyond Art-Net is sent only if a target takes it as sACN', () => {
  const fixtures = [{ profileId: 'bundled:generic/rgb', startUniverse: 40_000 }];
  const withheld = (...targets) => patchOf(read(targets, { fixtures }), 'pro').fixtures[0].withheld;
  expect(withheld('broadcast', { address, universes: [1] })).toBe('unaddressable');
  expect(withheld('broadcast', { address, universes: [40_000] })).toBeNull();
});
