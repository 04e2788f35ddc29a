import type { EngineEvent, LiveCommand } from '../engine/messages';
import type { NetworkView } from '../engine/transport';
import type { ProjectChange } from '../model/change';
import type { Licence, LicenceKind, PaidTier, Tier } from '../model/licence';
import type { Settings } from '../model/schema/settings';
import type { Profile, Project, Source } from '../model/types';
import type { Product } from './licenceService';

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

/** The open project's clip or camera. */
export interface MediaState {
  /** `interrupted` holds the last frame and recovers by itself. `missing` and `failed` never had a frame. */
  phase: 'opening' | 'ready' | 'slow' | 'interrupted' | 'missing' | 'failed';
  /** What to tell the user, past `ready`. */
  message: string | null;
  name: string;
  /** The picture's size as shown, once known. */
  size: { width: number; height: number } | null;
  seconds: number | null;
}

/** In bytes. */
interface StorageUse {
  projects: number;
  clips: number;
  optimized: number;
  /** Copies of clips that no project uses. */
  unused: number;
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
  media: MediaState | null;
  /** A running pre-optimize's progress, 0–1. */
  optimizing: number | null;
  /** Whether a clean feed has a display to go to. */
  displayConnected: boolean;
  /** The file outside Dapple's storage that the open project is also saved to. */
  savedTo: Picked | null;
  /** Why the last save failed, or went only to the app's own storage. */
  saveFault: string | null;
}

export type ShowEvent =
  | EngineEvent
  | { type: 'state'; state: Partial<ShowState> }
  /** The show refused an edit, and the screens go back to its copy of the project. */
  | { type: 'project'; project: Project }
  /** Something that happened once, such as an interruption of output. */
  | { type: 'notice'; message: string };

/** What the screens can ask of the show. A request that fails rejects with a message for the user. */
export interface ShowRequests {
  /** Everything that a page needs to take over a running show. The engine's status follows as an event. */
  attach(): Promise<{ state: ShowState; project: Project | null }>;

  /** Newest first. */
  listProjects(): Promise<ProjectSummary[]>;
  /** These three store a new project and return its id. */
  createProject(): Promise<string>;
  createSample(): Promise<string>;
  /** Edits are saved back to the file. A file that is already a project here gives that project's id. */
  importProject(file: Picked): Promise<string>;
  /** Opens with Output off. Opening the project that is already open changes nothing. */
  openProject(id: string): Promise<Project>;
  /** For the open project, the screens' copy takes the new name by an edit as well. */
  renameProject(id: string, name: string): Promise<void>;
  duplicateProject(id: string): Promise<void>;
  /** Closes the project first, if it is the open one. */
  deleteProject(id: string): Promise<void>;
  /** Writes the open project into a folder and keeps saving it there. `savedTo` follows; an edit cannot set it. */
  saveToFolder(folder: Picked): Promise<void>;
  /** Leaves the outside file as it is. */
  stopSavingToFolder(): Promise<void>;

  /** Returns the `videoUri` for a picked clip: in place on a computer, a kept copy on a phone. */
  importClip(file: Picked): Promise<string>;
  /** Resolves once a clip's or camera's first frame is ready. The edit that follows then switches with no gap. */
  prepareSource(source: Source): Promise<void>;
  listCaptureDevices(): Promise<CaptureDevice[]>;
  /** Returns the copy's `optimizedUri`, or null if cancelled. */
  optimizeClip(videoUri: string): Promise<string | null>;
  cancelOptimize(): Promise<void>;

  readSheet(file: Picked): Promise<string>;
  saveProfile(profile: Profile): Promise<void>;
  deleteProfile(id: string): Promise<void>;

  listProducts(): Promise<Product[]>;
  purchase(tier: PaidTier, kind: LicenceKind): Promise<void>;
  restore(): Promise<void>;

  changeSettings(settings: Partial<Settings>): Promise<void>;
  measureStorage(): Promise<StorageUse>;
  freeStorage(): Promise<void>;
}

/** The one boundary between the screens and the show: direct on a phone, across a WebSocket on a computer. */
export interface ShowLink {
  requests: ShowRequests;
  /** Hands over an edit of the open project. */
  change(change: ProjectChange): void;
  /** Goes straight to the engine and waits for nothing. */
  command(command: LiveCommand): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ShowEvent) => void): () => void;
}
