import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Duplex } from 'node:stream';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';

import { LOOPBACK } from '../../modules/dmx-transport/src/addresses';
import { Fault, messageOf } from '../../src/model/fault';
import { MAX_PROJECT_BYTES } from '../../src/model/limits';
import { SHOW_PATH } from '../../src/services/wire';
import type { Show } from '../../src/show';
import { codeOf } from '../disk/faults';
import { admit, urlOf } from './guards';
import { createPages } from './pages';
import { createTicket } from './ticket';

/** Tried first, because a browser keeps its permissions, such as for the clean feed's window, by port. */
const USUAL_PORT = 7360;

const HEADERS = new Map([
  ['Cache-Control', 'no-cache'],
  ['Content-Security-Policy', "frame-ancestors 'none'; object-src 'none'; base-uri 'none'"],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'no-referrer'],
  ['X-Content-Type-Options', 'nosniff'],
]);

interface Options {
  show: Show;
  /** Without one, any free port will do. */
  port: number | undefined;
  /** Takes the admitted WebSocket requests that are not for the show. */
  upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

async function listen(server: Server, port: number | undefined): Promise<number> {
  try {
    await once(server.listen(port ?? USUAL_PORT, LOOPBACK), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    if (port === undefined) return listen(server, 0);
    const cause =
      codeOf(error) === 'EADDRINUSE' ? 'is in use by another program' : `can’t be used (${messageOf(error)})`;
    throw new Fault(`Port ${port} ${cause}. Choose another with --port, or leave that out to take a free one.`);
  }
}

/** Serves the app on loopback. `address` holds the token, and `browserAddress` a ticket that leads there once. */
export async function serveApp({ show, port, upgrade }: Options): Promise<{ address: string; browserAddress: string }> {
  const web = join(__dirname, 'web');
  if (!existsSync(web)) throw new Fault('The app has not been built. Run "npm run build".');
  const sendFile = sirv(web, { etag: true });
  const token = randomBytes(16).toString('hex');
  const ticket = createTicket();
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_PROJECT_BYTES });
  const giveShow = createPages(show);

  const server = createServer(async (request, response) => {
    HEADERS.forEach((value, name) => response.setHeader(name, value));
    const admitted = admit(request, token);
    if (admitted instanceof URL) return sendFile(request, response);
    const address = urlOf(request);
    if (address instanceof URL && (await ticket.redeem(address.searchParams.get('ticket'), request.socket))) {
      response.writeHead(303, { Location: `/?token=${token}` }).end();
    } else response.writeHead(403, { 'Content-Type': 'text/plain; charset=utf-8' }).end(admitted);
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const admitted = admit(request, token);
    if (!(admitted instanceof URL)) socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    else if (admitted.pathname !== SHOW_PATH) upgrade(request, socket, head);
    else sockets.handleUpgrade(request, socket, head, (page) => giveShow(page, admitted.searchParams));
  });
  const origin = `http://${LOOPBACK}:${await listen(server, port)}`;
  return { address: `${origin}/?token=${token}`, browserAddress: `${origin}/?ticket=${ticket.text}` };
}
