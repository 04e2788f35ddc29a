import type { WebSocket } from 'ws';

import { HOST_REQUESTS, pack, REPLACED, unpack, type HostRequests } from '../../src/services/wire';
import type { Show } from '../../src/show';
import { servePage } from '../../src/show/servePage';
import { pickPath } from '../disk/places';
import { listFolder, pickOfKind } from './listing';

const POLICY_VIOLATION = 1008;

/** A page names files by their paths, and may open only the kinds that Dapple reads. */
const requestsForPages = ({ requests }: Show): HostRequests => ({
  ...requests,
  listFolder,
  importProject: ({ uri }) => requests.importProject(pickOfKind(uri, 'project')),
  importClip: (place, { uri }) => requests.importClip(place, pickOfKind(uri, 'clip')),
  readSheet: ({ uri }) => requests.readSheet(pickOfKind(uri, 'sheet')),
  importGdtf: ({ uri }) => requests.importGdtf(pickOfKind(uri, 'gdtf')),
  exportProject: (id, { uri }) => requests.exportProject(id, pickPath(uri)),
  importFolder: ({ uri }) => requests.importFolder(pickPath(uri)),
  saveToFolder: (id, { uri }) => requests.saveToFolder(id, pickPath(uri)),
});

/** Returns the function that gives the show to a page. One page has it at a time: the newest. */
export function createPages(show: Show): (socket: WebSocket, query: URLSearchParams) => void {
  const requests = requestsForPages(show);
  let current: { page: string | null; leave(code?: number): void } | null = null;

  return (socket, query) => {
    // The library closes the socket after an error, such as an oversized message.
    socket.on('error', () => null);
    const page = query.get('page');
    if (current && current.page !== page && query.has('resume')) return socket.close(REPLACED);
    current?.leave(REPLACED);

    const served = servePage({ ...show, requests }, HOST_REQUESTS, (message) => socket.send(pack(message)));
    const self = {
      page,
      leave(code?: number) {
        if (current !== self) return;
        current = null;
        served.leave();
        socket.close(code);
      },
    };
    current = self;

    socket.on('close', () => self.leave());
    socket.on('message', (bytes: Buffer) => {
      try {
        if (current === self) served.receive(unpack(bytes));
      } catch {
        self.leave(POLICY_VIOLATION);
      }
    });
  };
}
