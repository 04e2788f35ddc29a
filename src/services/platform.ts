import type { PixelFrame } from '../sampling/frame';
import type { Picked } from '../protocol/show';
import type { ShowClient } from './showClient';

/** `replaced`: a newer page took over the show. `unavailable` does not mend by itself, and its message says what to do. */
export type Connection = { state: 'connecting' | 'connected' | 'replaced' } | { state: 'unavailable'; message: string };

/** A `folder` stays in reach after a restart. A `showFolder` is for one export, or for opening one. */
export const PICK_KINDS = ['clip', 'libraryClip', 'sheet', 'gdtf', 'project', 'folder', 'showFolder'] as const;
export type PickKind = (typeof PICK_KINDS)[number];

export interface FolderListing {
  folder: Picked;
  parent: Picked | null;
  /** Home, drives and the like. */
  shortcuts: Picked[];
  folders: Picked[];
  files: (Picked & { bytes: number })[];
}

/** A phone has the system's pickers, which resolve to null when cancelled. A computer lists folders for Dapple's own. */
type FileChooser =
  | { by: 'system'; pick(kind: PickKind): Promise<Picked | null> }
  | { by: 'listing'; list(folder: string | null, kind: PickKind): Promise<FolderListing> };

/** What differs between a phone and a computer. The entry point installs one before the first screen. */
export interface Platform {
  show: ShowClient;
  files: FileChooser;
  /** Calls back at once with the current state. Like each `on…`, it returns the function that unsubscribes. */
  onConnection(listener: (connection: Connection) => void): () => void;
  /** Takes the show back after `replaced`. */
  reconnect(): void;
  /** The clip's or camera's frames at preview size, starting with the current one. A phone's are RGBA. */
  onPreview(listener: (frame: PixelFrame) => void): () => void;
  /** A project file that the system asked Dapple to open. */
  onOpenFile?(listener: (file: Picked) => void): () => void;
  /** Opens the system's settings, where a permission was refused. */
  openSystemSettings?(): void;
  /** Lines for the diagnostic text. */
  describeDevice?(): string[];
}

let installed: Platform | undefined;

export function installPlatform(version: Platform): void {
  installed = version;
}

export function platform(): Platform {
  if (!installed) throw new Error('The entry point has not installed a platform.');
  return installed;
}
