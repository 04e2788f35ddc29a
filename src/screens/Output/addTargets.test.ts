import { expect, test } from 'vitest';

import { addTargets } from './addTargets';

test('takes a pasted list, as nodes print their addresses', () => {
  expect(addTargets(['10.0.0.1'], ' 002.000.000.010, 10.0.0.1;\n10.0.0.2:6455 ')).toEqual({
    targets: ['10.0.0.1', '2.0.0.10', '10.0.0.2:6455'],
  });
});

test.each(['', 'node.local', '10.0.0.256', '10.0.0.2 10.0.0'])('refuses "%s"', (text) => {
  expect(addTargets([], text).error).toMatch(/must be an IPv4 address/);
});

test('says when nothing is new', () => {
  expect(addTargets(['10.0.0.1'], '010.0.0.1')).toEqual({ error: 'This is already a target.' });
});

test('refuses a 33rd target', () => {
  const full = Array.from({ length: 32 }, (_, host) => `10.0.1.${host}`);
  expect(addTargets(full, '10.0.0.1')).toEqual({ error: 'Targets can list at most 32 addresses.' });
});
