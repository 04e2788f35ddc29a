import type { Grade } from '../colour/colour';
import type { Checkpoint } from '../engine/checkpoint';
import type { FoldedFrame } from '../engine/generators/folded';
import type { SourceHealth } from '../engine/playback/footage';
import type { Delivery, FoundNodes, NetworkView, SendResult, TransportHealth } from '../engine/transport';
import type { ProjectChange } from '../model/change';
import type { Tier } from '../model/licence';
import type { Project } from '../model/types';
import type { Chase, LiveCommand, Watch } from './liveCommands';

export type { Chase, LiveCommand, Watch };

export const UNWATCHED: Watch = { cells: false, picture: false, control: false, universes: [] };

/** What an engine that replaces a failed one carries on from. */
export interface Resumption {
  /** The switches and test values that are in force. */
  commands: LiveCommand[];
  checkpoint: Checkpoint | null;
}

export interface MediaFacts {
  /** The picture's width over its height, as the Stage shows it. */
  aspect: number;
  /** A clip's length, as its file claims. */
  seconds?: number | null;
  /** Whether it is another file of the playing clip, which takes over at the playing frame. */
  joins?: boolean;
}

/** `Media` is the platform's handle on a decoder whose first frame is ready. */
export type EngineCommand<Media = unknown> =
  | LiveCommand
  /** Switches output off and forgets the last project's media, blackout, test values and console. */
  | { type: 'load'; project: Project | null; resume?: Resumption }
  | { type: 'change'; change: ProjectChange }
  | { type: 'tier'; tier: Tier }
  | { type: 'network'; network: NetworkView }
  /** A `nodes` event answers it. */
  | { type: 'findNodes' }
  /** The source can't be opened. Until it has a frame, the universes of Test, merges and pins are sent as over black. */
  | { type: 'sourceMissing'; sourceId: string }
  /** A camera that is neither running nor previewed has been switched off. */
  | { type: 'mediaClosed'; sourceId: string }
  | ({ type: 'media'; sourceId: string; media: Media } & MediaFacts);

/** Why nothing is sent even with Output on. */
export type Idle = 'noLicence' | 'protocolOff' | 'lockedGenerator' | 'noPicture' | 'noUniverses' | 'awaitingConsole';

export interface UniverseHealth {
  universe: number;
  deliveries: Delivery[];
  /** Measured frames a second. */
  rate: number;
  result: SendResult | 'noTarget';
  /** Failed sends since Output went on. */
  faults: number;
}

export type InputState = 'off' | 'waiting' | 'live' | 'lost';

/** A part of the grade that a console can set. */
export type Override = Exclude<keyof Grade, 'exposure'>;

/** Sources are named by their ids. Null is the black picture of a project that has none. */
export interface TakeStatus {
  /** The one that the app or a console has made live. */
  wantedId: string | null;
  /** The one that the lamps follow. It stays so for as long as the wanted one is opening, missing or locked. */
  liveId: string | null;
  /** Those that are fading out. */
  fadingIds: string[];
  pinnedIds: string[];
  /** Generators that the tier does not send. */
  lockedIds: string[];
  /** Of those that are not simply ready. */
  health: Partial<Record<string, SourceHealth>>;
}

export interface EngineStatus {
  output: boolean;
  idle: Idle | null;
  blackout: boolean;
  /** The app's own Play. It goes off at the end of a clip that does not loop. */
  playing: boolean;
  /** The app's own, 0–1. */
  master: number;
  take: TakeStatus;
  universes: UniverseHealth[];
  network: TransportHealth;
  /** `master` is 0–1. `overrides` lists what the console holds at other values than the app's. */
  input: {
    state: InputState;
    sourceName: string | null;
    master: number;
    playback: 'app' | 'cue' | 'stop' | 'play';
    overrides: Override[];
    /** What the console has chosen with channels 17 to 19. Null leaves each to the app. */
    sourceId: string | null;
    speed: number | null;
    fade: number | null;
  };
  merges: { universe: number; state: InputState; sourceName: string | null }[];
  test: {
    set: { universe: number; address: number }[];
    chase: (Chase & { address: number }) | null;
    /** How many fixtures Identify is flashing. */
    identified: number;
  };
}

/** For the screens. Each comes at a bounded rate, when it changes or is first watched. A newer one replaces an unread one of its kind. */
export type LiveEvent =
  | { type: 'status'; status: EngineStatus }
  /** The fixtures, and each one's number of cells, in the `cells` events that follow. */
  | { type: 'cellLayout'; ids: string[]; counts: number[] }
  /** What each cell's lamp shows, as Rec.709 RGBA in reading order. Fixtures that are not sent are included. */
  | { type: 'cells'; colours: Uint8Array }
  /** 512 levels for each watched universe, one after another, as the wire would carry them. */
  | { type: 'levels'; universes: number[]; levels: Uint8Array }
  /** The live generator's frame. */
  | { type: 'picture'; frame: FoldedFrame }
  /** The previewed generator's. */
  | { type: 'preview'; frame: FoldedFrame }
  /** Where each running or previewed source stands, by its id. A clip's time counts from the start of its file. */
  | { type: 'playheads'; seconds: Partial<Record<string, number>> }
  /** The control channels (null before the first packet), and the grade while a console overrides any of it. */
  | { type: 'control'; levels: Uint8Array | null; grade: Grade | null };

/** A checkpoint is for the show alone. The newest must reach it even if the engine fails straight after. */
export type EngineEvent =
  LiveEvent | { type: 'checkpoint'; checkpoint: Checkpoint } | { type: 'nodes'; found: FoundNodes };
