import { newId } from '../model/schema/fields';
import { createListeners } from '../show/listeners';
import type { Connection, Platform } from './platform';
import { createShowClient } from './showClient';
import { pack, REPLACED, SHOW_PATH, unpack } from './wire';

const RETRY_DELAYS_MS = [0, 250, 500, 1000];
const STOPPED = 'Start Dapple again, and open the address that it prints.';

/** Returns the function that gives a path's WebSocket address, from the address that the host printed. */
export const socketUrlsOf = (address: string) => (path: string) => {
  const { host, searchParams } = new URL(address);
  return `ws://${host}${path}?token=${encodeURIComponent(searchParams.get('token') ?? '')}`;
};

/** Keeps a page connected to the show on its computer. */
export function connectToHost(
  socketUrl: (path: string) => string,
  openSocket = (url: string) => new WebSocket(url),
): Pick<Platform, 'show' | 'files' | 'onConnection' | 'reconnect'> {
  const page = newId();
  const show = createShowClient((message) => {
    if (socket.readyState === socket.OPEN) socket.send(pack(message));
    else show.onLost();
  });
  const connections = createListeners<Connection>();
  let connection: Connection;
  let socket: WebSocket;

  function setConnection(next: Connection) {
    connection = next;
    connections.emit(next);
  }

  /** A page that only lost its connection never takes the show from a newer one. */
  function connect(isResuming: boolean, failures: number) {
    socket = openSocket(`${socketUrl(SHOW_PATH)}&page=${page}${isResuming ? '&resume' : ''}`);
    socket.binaryType = 'arraybuffer';
    setConnection({ state: 'connecting' });
    socket.onmessage = ({ data }) => show.receive(unpack(data));
    socket.onopen = () => {
      failures = 0;
      setConnection({ state: 'connected' });
    };
    socket.onclose = ({ code }) => {
      show.onLost();
      if (code === REPLACED) return setConnection({ state: 'replaced' });
      if (failures >= RETRY_DELAYS_MS.length) return setConnection({ state: 'unavailable', message: STOPPED });
      setConnection({ state: 'connecting' });
      setTimeout(() => connect(true, failures + 1), RETRY_DELAYS_MS[failures]);
    };
  }

  connect(false, 0);
  return {
    show,
    files: { by: 'listing', list: show.requests.listFolder },
    reconnect: () => connect(false, 0),
    onConnection(listener) {
      listener(connection);
      return connections.subscribe(listener);
    },
  };
}
