// What crosses the WebSocket between a page and the host, as MessagePack.
import { Decoder, Encoder } from '@msgpack/msgpack';

import type { LiveCommand } from '../engine/messages';
import type { ProjectChange } from '../model/change';
import type { ShowEvent, ShowRequests } from '../show/api';
import type { FolderListing, PickKind } from './platform';

export const SHOW_PATH = '/show';
/** The close code of a page that a newer one has taken over from. */
export const REPLACED = 4000;

export interface HostRequests extends ShowRequests {
  listFolder(folder: string | null, kind: PickKind): Promise<FolderListing>;
}

export type PageMessage =
  | { type: 'request'; id: number; name: keyof HostRequests; args: unknown[] }
  | { type: 'change'; change: ProjectChange }
  | { type: 'command'; command: LiveCommand }
  /** The page has dealt with one `events` message. */
  | { type: 'seen' };

export type HostMessage =
  | { type: 'events'; events: ShowEvent[] }
  | { type: 'result'; id: number; value: unknown }
  | { type: 'failure'; id: number; message: string };

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder({ maxArrayLength: 100_000 });

export const pack = (message: PageMessage | HostMessage): Uint8Array => encoder.encode(message);
export const unpack = (bytes: ArrayBuffer | Uint8Array): unknown => decoder.decode(bytes);
