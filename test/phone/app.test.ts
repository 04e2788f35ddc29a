import { expect, it } from 'vitest';

import { tool } from './run';

// React Native's own source runs only under Jest. `npx jest -c test/phone/app/jest.config.js` runs these directly.
it("passes the tests of the phone's services and screens", { timeout: 1_200_000 }, async () => {
  const results = JSON.parse(await tool('jest/bin/jest.js', ['-c', 'test/phone/app/jest.config.js', '--json']));
  expect(results).toMatchObject({ success: true, numPendingTests: 0 });
  expect(results.numPassedTests).toBeGreaterThan(0);
});
