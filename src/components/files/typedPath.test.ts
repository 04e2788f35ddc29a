import { expect, test } from 'vitest';

import { typedPath } from './typedPath';

test.each([
  ['A001.mp4', '/clips/A001.mp4'],
  [' "Day 1/a.mov" ', '/clips/Day 1/a.mov'],
  ['~draft.mov', '/clips/~draft.mov'],
  ['', '/clips/'],
])('%j counts from the folder that is shown', (text, uri) => {
  expect(typedPath(text, '/clips').uri).toBe(uri);
});

test.each(['/a.mov', '~', '~/a.mov', 'D:', String.raw`D:\a.mov`, String.raw`\\store\a.mov`, 'file:///a.mov'])(
  '%s stands as it is',
  (text) => {
    expect(typedPath(text, '/clips').uri).toBe(text);
  },
);
