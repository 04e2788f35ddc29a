// The pipe between a page and the host: a WebSocket that carries MessagePack.
import { Decoder, Encoder } from '@msgpack/msgpack';
import * as z from 'zod';

import { REQUESTS, takes, type FunctionsOf } from '../protocol/requests';
import type { Message } from '../protocol/rpc';
import { PICK_KINDS, type FolderListing } from './platform';

export const SHOW_PATH = '/show';
/** The close code of a page that a newer one has taken over from. */
export const REPLACED = 4000;

/** A page cannot see the computer's files, so the host lists them. */
export const HOST_REQUESTS = {
  ...REQUESTS,
  listFolder: takes(z.string().nullable(), z.enum(PICK_KINDS)).gives<FolderListing>(),
};

export type HostRequests = FunctionsOf<typeof HOST_REQUESTS>;

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder({ maxArrayLength: 100_000 });

export const pack = (message: Message) => encoder.encode(message) as Uint8Array<ArrayBuffer>;
export const unpack = (bytes: ArrayBuffer | Uint8Array) => decoder.decode(bytes) as Message;
