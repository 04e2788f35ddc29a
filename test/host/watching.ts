import { join } from 'node:path';
import { expect } from 'vitest';

import type { Receiver } from '../support/receiver';

/** The environment of a host that mishaps.cjs can upset. */
export const MISHAPS = { NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'mishaps.cjs'))}` };

export function moreFramesAt({ frames }: Receiver, count = 20): Promise<void> {
  return expect.poll(() => frames.length).toBeGreaterThan(frames.length + count);
}
