import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { withProgress } from './progress';

test('Ctrl-Break cancels a long job', async () => {
  const job = withProgress(({ signal }) => sleep(2000, null, { signal }));
  process.emit('SIGBREAK');
  await expect(job).rejects.toThrow('Cancelled. Nothing was written.');
});
