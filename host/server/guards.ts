import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

export const LOOPBACK = '127.0.0.1';

function isToken(given: string | null, token: string): boolean {
  const [a, b] = [Buffer.from(given ?? ''), Buffer.from(token)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** The app's scripts, fonts and icons are the same for everyone, and a page asks for them with no token. */
const isPublic = ({ pathname }: URL) => /^\/(_expo\/|assets\/|favicon\.ico$)/.test(pathname);

/** The request's address if it may be served, or else why not. */
export function admit({ headers, socket, url = '' }: IncomingMessage, token: string): URL | string {
  const { host = '', origin, upgrade } = headers;
  // Another site's name can be made to point at this computer.
  if (![LOOPBACK, 'localhost'].some((name) => host === new URL(`http://${name}:${socket.localPort}`).host)) {
    return 'Dapple answers only to its own address.';
  }
  if (origin !== undefined && origin !== `http://${host}`) return 'Dapple answers only its own page.';
  if (!url.startsWith('/')) return 'That is not a path.';
  const address = new URL(`http://${host}${url}`);
  if (isToken(address.searchParams.get('token'), token) || (isPublic(address) && !upgrade)) return address;
  return 'Open the whole address that Dapple printed when it started. It changes each time.';
}
