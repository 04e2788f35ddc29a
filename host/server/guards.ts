import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { LOOPBACK } from '../../modules/dmx-transport/src/addresses';

export function isSecret(given: string | null, secret: string): boolean {
  const [a, b] = [Buffer.from(given ?? ''), Buffer.from(secret)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** The app's scripts, fonts and icons are the same for everyone, and a page asks for them with no token. */
const isPublic = ({ pathname }: URL) => /^\/(_expo\/|assets\/|favicon\.ico$)/.test(pathname);

/** The address of a request that is meant for Dapple and comes from no other site, or else why it is refused. */
export function urlOf({ headers, socket, url = '' }: IncomingMessage): URL | string {
  const { host = '', origin } = headers;
  // Another site's name can be made to point at this computer.
  if (![LOOPBACK, 'localhost'].some((name) => host === new URL(`http://${name}:${socket.localPort}`).host)) {
    return 'Dapple answers only to its own address.';
  }
  if (origin !== undefined && origin !== `http://${host}`) return 'Dapple answers only its own page.';
  if (!url.startsWith('/')) return 'That is not a path.';
  return new URL(`http://${host}${url}`);
}

/** The request's address if it may be served, or else why not. */
export function admit(request: IncomingMessage, token: string): URL | string {
  const address = urlOf(request);
  if (!(address instanceof URL) || isSecret(address.searchParams.get('token'), token)) return address;
  if (isPublic(address) && !request.headers.upgrade) return address;
  return 'Open the whole address that Dapple printed when it started. It changes each time.';
}
