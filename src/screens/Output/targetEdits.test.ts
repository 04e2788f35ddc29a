import { expect, test } from 'vitest';

import { EMPTY_DRAFT, putTarget, targetForTheRest } from './targetEdits';

const put = (targets, fields, index?) => putTarget({ protocol: 'sacn', targets }, { ...EMPTY_DRAFT, ...fields }, index);

test('takes a pasted list, as nodes print their addresses', () => {
  expect(put(['10.0.0.1'], { address: ' 002.000.000.010, 10.0.0.1;\n10.0.0.2:6455 ' })).toEqual({
    targets: ['10.0.0.1', '2.0.0.10', '10.0.0.2:6455'],
  });
});

test.each(['', 'node.local', '10.0.0.256', '10.0.0.2 10.0.0'])('refuses "%s"', (address) => {
  expect(put([], { address })).toEqual({ field: 'address', error: expect.stringMatching(/must be an IPv4 address/) });
});

test('says when nothing is new, and takes the same address in the other protocol', () => {
  expect(put(['10.0.0.1'], { address: '010.0.0.1', protocol: 'sacn' }).error).toBe('This is already a target.');
  expect(put(['10.0.0.1'], { address: '10.0.0.1', protocol: 'artnet' }).targets).toHaveLength(2);
});

test('refuses a 33rd target', () => {
  const full = Array.from({ length: 32 }, (_, host) => `10.0.1.${host}`);
  expect(put(full, { address: '10.0.0.1' }).error).toBe('Targets can list at most 32 addresses.');
});

test('an edit keeps the target’s place, and a fault names its field', () => {
  const targets = ['10.0.0.1', '10.0.0.2'];
  expect(put(targets, { address: '10.0.0.1', name: ' Wall ', universes: '9, 1-2' }, 0).targets).toEqual([
    { address: '10.0.0.1', name: 'Wall', protocol: null, universes: [1, 2, 9] },
    '10.0.0.2',
  ]);
  expect(put(targets, { address: 'Broadcast', protocol: 'sacn' }, 0).targets).toEqual(['broadcast', '10.0.0.2']);
  expect(put(targets, { address: '10.0.0.1', universes: '0-3' }, 0)).toEqual({
    field: 'universes',
    error: 'Universes must be from 1 to 63999.',
  });
});

test('only a first target that leaves universes out needs multicast beside it', () => {
  const { targets } = put([], { address: '10.0.0.1', universes: '2' });
  const rest = (before, inUse) => targetForTheRest({ protocol: 'sacn', targets: before }, targets, inUse);
  expect(rest([], [1, 2, 3])).toMatchObject({ address: 'multicast', universes: [1, 3] });
  expect([rest([], [2]), rest(['10.0.0.1'], [1, 2])]).toEqual([null, null]);
});
