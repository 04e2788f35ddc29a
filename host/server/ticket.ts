import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Socket } from 'node:net';

import { isSecret } from './guards';

/** Long enough for a browser's first start on a slow computer. */
const VALID_MS = 120_000;

const hexPort = (port = 0) => `:${port.toString(16).toUpperCase().padStart(4, '0')}`;

/** Linux lists each connection's owner, as `sl local remote state queues timer retransmits uid`. Others list none. */
async function isAnotherUser({ localPort, remotePort }: Socket): Promise<boolean> {
  const tables = await Promise.all(
    ['tcp', 'tcp6'].map((name) => readFile(`/proc/net/${name}`, 'utf8').catch(() => '')),
  );
  return tables
    .flatMap((table) => table.split('\n'))
    .map((row) => row.trim().split(/\s+/))
    .filter(([, local, remote]) => local?.endsWith(hexPort(remotePort)) && remote.endsWith(hexPort(localPort)))
    .some((row) => Number(row[7]) !== process.geteuid?.());
}

/**
 * What the browser is started with in place of the token, since every user can read a program's arguments. It can be
 * exchanged for the token once, and only for a short time.
 */
export function createTicket() {
  const text = randomBytes(16).toString('hex');
  let validUntil = performance.now() + VALID_MS;
  return {
    text,
    async redeem(given: string | null, from: Socket): Promise<boolean> {
      if (!isSecret(given, text) || (await isAnotherUser(from)) || performance.now() > validUntil) return false;
      validUntil = 0;
      return true;
    },
  };
}
