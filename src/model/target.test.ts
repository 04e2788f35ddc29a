import { expect, test } from 'vitest';

import { parseEndpoint } from './target';

test.each([
  ['10.0.0.20', { address: '10.0.0.20', port: null }],
  [' 127.0.0.1:6455 ', { address: '127.0.0.1', port: 6455 }],
  ['002.000.000.010', { address: '2.0.0.10', port: null }],
])('reads %s', (text, target) => {
  expect(parseEndpoint(text)).toEqual(target);
});

test.each(['', 'node.local', '10.0.0', '10.0.0.256', '0.0.0.0', '10.0.0.1:0', '10.0.0.1:65536'])(
  'refuses "%s"',
  (text) => {
    expect(parseEndpoint(text)).toBeNull();
  },
);
