import type { NetworkView } from '../engine/transport';
import { Fault } from '../model/fault';
import { formatBytes } from '../model/words';
import type { Send } from '../protocol/rpc';
import type { Picked } from '../protocol/show';
import type { ShowFolders } from './handover/port';
import type { LicenceService } from './licenceService';
import type { MediaService } from './media/service';

/** The folders of Dapple's storage. A platform's MediaService keeps its copies directly in `clips` and `optimized`. */
export const FOLDERS = { projects: 'projects', links: 'links', clips: 'clips', optimized: 'optimized' } as const;

export interface StoredFile {
  name: string;
  bytes: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
}

/** Dapple's own data folder, by relative paths such as `projects/abc.dapple`. Text is UTF-8. */
export interface Storage {
  /** The files directly in a folder: none, if there is no such folder. */
  list(folder: string): Promise<StoredFile[]>;
  /** Null if there is no such file. */
  read(path: string): Promise<string | null>;
  /** Makes the folder if need be, writes a new file and renames it: a failure leaves the old one whole. */
  write(path: string, text: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
}

export const tooBig = (name: string, bytes: number, maxBytes: number): Fault =>
  new Fault(`${name} is too big: it has ${formatBytes(bytes)}, and the limit is ${maxBytes / 1e6} MB.`);

/** Files outside Dapple's storage. Only the platform can read a `uri`, which stays good after a restart. */
export interface Places extends ShowFolders {
  /** Null if there is no such file. Rejects with `tooBig` past `maxBytes`, and if the place is out of reach. */
  read(file: Picked, maxBytes: number): Promise<string | null>;
  /** The same for a picked file that is not text. */
  readBytes(file: Picked, maxBytes: number): Promise<Uint8Array | null>;
  /** Never makes a folder, so that a lost drive is noticed. */
  write(file: Picked, text: string): Promise<void>;
  /** Names a file in a folder, whether or not it exists. */
  inside(folder: Picked, name: string): Picked;
  /** Null where the user granted only the file. */
  folderOf(file: Picked): Picked | null;
  /** The `videoUri` of a clip as a project file names it, which may be relative to that file. */
  resolveClip(file: Picked, written: string): string;
  /** The reverse: how a project file names a clip. */
  referToClip(file: Picked, videoUri: string): string;
  /** Text that changes whenever a clip's file does, or null while it is missing. A phone's kept copies never change. */
  stampOfClip?(videoUri: string): Promise<string | null>;
}

interface Thread {
  send: Send;
  /** Ends the thread, on a platform where it does not end by itself. */
  end?(): Promise<unknown>;
}

/** Starts a thread that calls `runEngineThread`. `cid` is this installation's sACN identity, as a UUID. */
export type StartThread = (cid: string, receive: Send, onCrash: (error: unknown) => void) => Thread;

/** What a platform hands the show. */
export interface ShowPorts<Media> {
  storage: Storage;
  places: Places;
  licences: LicenceService;
  media: MediaService<Media>;
  startEngine: StartThread;
  /** Calls back with the first view as soon as it is known. Returns the function that stops watching. */
  watchNetwork(listener: (network: NetworkView) => void): () => void;
  randomUuid(): string;
}
