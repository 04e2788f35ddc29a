import type { Picked } from '../../protocol/show';
import type { Job } from '../waiting';

export interface ClipCopy {
  videoUri: string;
  /** The folder in the new one that it goes into. */
  folder: string;
  name: string;
}

/** A folder that is being made. It ends with `finish` or `discard`. */
export interface NewFolder {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Never holds the clip in memory. Resolves to the copy's name, which a phone may choose itself. */
  copyClip(copy: ClipCopy, job: Job): Promise<string>;
  finish(): Promise<void>;
  /** Removes all that was written. */
  discard(): Promise<void>;
}

/** What exporting a show, and opening an exported one, need of a platform. */
export interface ShowFolders {
  /** Null if the clip is missing. */
  sizeOfClip(videoUri: string): Promise<number | null>;
  namesIn(folder: Picked): Promise<string[]>;
  /** Rejects rather than write over anything. `bytes` is how much it will hold. */
  startFolder(parent: Picked, name: string, bytes: number): Promise<NewFolder>;
  /** Where clips cannot play in place: copies one into Dapple's storage. Gives its path there, or null if it is missing. */
  keepClip?(folder: Picked, path: string, kind: 'clips' | 'optimized', job: Job): Promise<string | null>;
}
