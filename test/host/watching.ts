import { spawnSync, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { expect } from 'vitest';

import { tempFolder } from '../support/cli';
import type { Receiver } from '../support/receiver';

/** The environment of a host that mishaps.cjs can upset. */
export const MISHAPS = { NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'mishaps.cjs'))}` };

export const HAS_SIGNALS = process.platform !== 'win32';

/** The wrapper of a host for which this folder is a disk of 1 MB. */
export function smallDiskAt(folder: string): string[] {
  const mount = 'mount -t tmpfs -o size=1m tmpfs "$0" && exec "$@"';
  return ['unshare', '--mount', '--map-root-user', 'sh', '-c', mount, folder];
}

export function canMakeSmallDisk(): boolean {
  const [program, ...words] = smallDiskAt(tempFolder());
  return spawnSync(program, [...words, 'true']).status === 0;
}

/** A path among the host's own mounts. */
export const seenBy = (host: { child: ChildProcess }, path: string) => `/proc/${host.child.pid}/root${path}`;

export function moreFramesAt({ frames }: Receiver, count = 20): Promise<void> {
  return expect.poll(() => frames.length).toBeGreaterThan(frames.length + count);
}
