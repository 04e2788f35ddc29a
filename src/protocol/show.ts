import type { Frame } from '../engine/frameSource';
import type { NetworkView } from '../engine/transport';
import type { Licence, Tier } from '../model/licence';
import type { Settings } from '../model/schema/settings';
import type { Profile, Project } from '../model/types';
import type { EngineEvent } from './engine';

export interface ProjectSummary {
  id: string;
  name: string;
  updatedAt: string;
  fixtureCount: number;
  /** Why a damaged or newer file cannot be opened. */
  fault: string | null;
}

/** A file or folder that the user chose: a path on a computer, a URI or a token on a phone. */
export interface Picked {
  uri: string;
  name: string;
}

export interface CaptureDevice {
  id: string;
  name: string;
  kind: 'camera' | 'uvc';
}

/** One of the open project's clips or cameras. */
export interface MediaState {
  /** `interrupted` holds the last frame and recovers by itself. `missing` and `failed` never had a frame. */
  phase: 'opening' | 'ready' | 'slow' | 'interrupted' | 'missing' | 'failed';
  /** What to tell the user, past `ready`. */
  message: string | null;
  name: string;
  /** The picture's size as shown, once known. */
  size: { width: number; height: number } | null;
  seconds: number | null;
  /** Whether it is the optimized copy that plays. */
  isOptimized: boolean;
}

/** In bytes. */
export interface StorageUse {
  projects: number;
  clips: number;
  optimized: number;
  /** Copies of clips that no project uses. */
  unused: number;
  /** Copies that only a show saved elsewhere may use. They do not count as unused. */
  elsewhere: number;
}

/** How a project stands with the file outside Dapple's storage that it is also saved to. */
export interface LinkState {
  file: Picked;
  /** Why the file may not hold the project as it is. */
  fault: string | null;
  /** Whether that fault has kept edits from reaching the file. */
  isBehind: boolean;
}

/** The open project as the show has it. */
export interface Snapshot {
  project: Project | null;
  /** Counts every change to a project, by a page or by the show. */
  revision: number;
  /** The last edit that the show had received by then. */
  lastEditId: string | null;
}

export interface ShowState {
  licence: Licence;
  /** The tier in force. */
  tier: Tier;
  /** Set while `tier` has lapsed but is kept for the take: the latest moment at which it ends. */
  graceUntil: string | null;
  settings: Settings;
  customProfiles: Profile[];
  network: NetworkView;
  /** The clip or camera that the Stage shows. */
  media: MediaState | null;
  /** By source id: every clip, and each camera that is in use. */
  sources: Partial<Record<string, MediaState>>;
  /** By source id: each clip's frame at its In. */
  thumbnails: Partial<Record<string, Frame>>;
  /** A running pre-optimize's progress, 0–1. At 1 the copy is about to take over. */
  optimizing: number | null;
  /** Why the last pre-optimize failed. It is kept, since nobody watches a long one to its end. */
  optimizeFault: string | null;
  /** A running export, or the opening of one. Its progress is 0–1. */
  handover: { title: string; progress: number } | null;
  /** Why the last export failed. */
  exportFault: string | null;
  /** Whether a clean feed has a display to go to. */
  displayConnected: boolean;
  /** By project id. */
  links: Partial<Record<string, LinkState>>;
  /** Why the open project's last save failed, or went only to the app's own storage. */
  saveFault: string | null;
}

export type ShowEvent =
  | EngineEvent
  | { type: 'state'; state: Partial<ShowState> }
  /** The show has opened, closed or itself changed the project. A page's own edits are only answered. */
  | ({ type: 'project' } & Snapshot)
  /** Something that happened once, such as an interruption of output. */
  | { type: 'notice'; message: string };
