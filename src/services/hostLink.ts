import { Fault } from '../model/fault';
import { newId } from '../model/schema/fields';
import type { ShowEvent, ShowLink } from '../show/api';
import { createListeners } from '../show/listeners';
import type { Connection, Platform } from './platform';
import { pack, REPLACED, SHOW_PATH, unpack, type HostMessage, type HostRequests, type PageMessage } from './wire';

const RETRY_DELAYS_MS = [0, 250, 500, 1000];
const STOPPED = 'Start Dapple again, and open the address that it prints.';

/** Returns the function that gives a path's WebSocket address, from the address that the host printed. */
export const socketUrlsOf = (address: string) => (path: string) => {
  const { host, searchParams } = new URL(address);
  return `ws://${host}${path}?token=${encodeURIComponent(searchParams.get('token') ?? '')}`;
};

/** A page's link to the show on its computer. */
export function linkToHost(
  socketUrl: (path: string) => string,
  openSocket = (url: string) => new WebSocket(url),
): Pick<Platform, 'link' | 'files' | 'onConnection' | 'reconnect'> {
  const page = newId();
  const events = createListeners<ShowEvent>();
  const connections = createListeners<Connection>();
  const unanswered = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
  let connection: Connection;
  let socket: WebSocket;
  let lastId = 0;

  function setConnection(next: Connection) {
    connection = next;
    connections.emit(next);
  }

  function send(message: PageMessage): boolean {
    const isOpen = socket.readyState === socket.OPEN;
    if (isOpen) socket.send(pack(message) as Uint8Array<ArrayBuffer>);
    return isOpen;
  }

  function receive(message: HostMessage) {
    if (message.type === 'events') {
      send({ type: 'seen' });
      return message.events.forEach(events.emit);
    }
    const request = unanswered.get(message.id);
    unanswered.delete(message.id);
    if (message.type === 'result') request?.resolve(message.value);
    else request?.reject(new Fault(message.message));
  }

  /** A page that only lost its connection never takes the show from a newer one. */
  function connect(isResuming: boolean, failures: number) {
    socket = openSocket(`${socketUrl(SHOW_PATH)}&page=${page}${isResuming ? '&resume' : ''}`);
    socket.binaryType = 'arraybuffer';
    setConnection({ state: 'connecting' });
    socket.onmessage = ({ data }) => receive(unpack(data) as HostMessage);
    socket.onopen = () => {
      failures = 0;
      setConnection({ state: 'connected' });
    };
    socket.onclose = ({ code }) => {
      unanswered.forEach(({ reject }) => reject(new Fault('The connection to Dapple was lost.')));
      unanswered.clear();
      if (code === REPLACED) return setConnection({ state: 'replaced' });
      if (failures >= RETRY_DELAYS_MS.length) return setConnection({ state: 'unavailable', message: STOPPED });
      setConnection({ state: 'connecting' });
      setTimeout(() => connect(true, failures + 1), RETRY_DELAYS_MS[failures]);
    };
  }

  const request = (name: keyof HostRequests, ...args: unknown[]) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      if (send({ type: 'request', id, name, args })) unanswered.set(id, { resolve, reject });
      else reject(new Fault(`Dapple isn’t running. ${STOPPED}`));
    });
  const requests = new Proxy({} as HostRequests, { get: (_, name: keyof HostRequests) => request.bind(null, name) });

  const link: ShowLink = {
    requests,
    change: (change) => void send({ type: 'change', change }),
    command: (command) => void send({ type: 'command', command }),
    subscribe: events.subscribe,
  };

  connect(false, 0);
  return {
    link,
    files: { by: 'listing', list: requests.listFolder },
    reconnect: () => connect(false, 0),
    onConnection(listener) {
      listener(connection);
      return connections.subscribe(listener);
    },
  };
}
