// Everything that the screens can ask of the show. Each entry gives a request its type and the check of its arguments.
import * as z from 'zod';

import type { FoundNodes } from '../engine/transport';
import type { ProjectChange } from '../model/change';
import { LICENCE_KINDS, PAID_TIERS, type Product } from '../model/licence';
import { isObject } from '../model/reading/json';
import { profileSchema } from '../model/schema/profile';
import { sourceSchema } from '../model/schema/project';
import type { Settings } from '../model/schema/settings';
import { liveCommandSchema } from './liveCommands';
import type { CaptureDevice, Picked, ProjectSummary, ShowEvent, ShowState, Snapshot, StorageUse } from './show';

export interface Request<Args extends unknown[] = unknown[], Result = unknown> {
  args: z.ZodType<Args>;
  /** Never set: it only carries the type. */
  result?: Result;
}

export const takes = <const Schemas extends [] | [z.ZodType, ...z.ZodType[]]>(...schemas: Schemas) => ({
  gives: <Result = void>() =>
    ({ args: z.tuple(schemas as [z.ZodType]) }) as Request as Request<z.output<z.ZodTuple<Schemas, null>>, Result>,
});

/** The functions that a table of requests declares. One that fails rejects with a message for the user. */
export type FunctionsOf<Table> = {
  [Name in keyof Table]: Table[Name] extends Request<infer Args, infer Result>
    ? (...args: Args) => Promise<Result>
    : never;
};

export const pickedSchema = z.object({ uri: z.string().min(1), name: z.string() }) satisfies z.ZodType<Picked>;
const text = z.string();
const projectId = text.regex(/^[^/\\]+$/);
/** Its fields are checked against the project that it changes. */
const change = z.custom<ProjectChange>(isObject);
const editSchema = z.object({ id: text, projectId, revision: z.int(), change });
const sourcePlace = z.object({ projectId, sourceId: text.min(1) });

/** A page's change to a project, with the last revision that the page had heard of. */
export type Edit = z.output<typeof editSchema>;
/** One of a project's sources, which need not exist yet. */
export type SourcePlace = z.output<typeof sourcePlace>;

export const REQUESTS = {
  /** Everything that a page needs to take over a running show. The engine's status follows as an event. */
  attach: takes().gives<{ state: ShowState } & Snapshot>(),
  /** Goes straight to the engine, and is never saved. */
  command: takes(liveCommandSchema).gives(),
  /** Gives the new revision. Refused if it is invalid, or would overwrite what the show has changed meanwhile. */
  edit: takes(editSchema).gives<number>(),
  /** Shows a change on the lamps without making it, until the next trial, a null one, or the page goes. */
  tryOut: takes(projectId, change.nullable()).gives(),

  /** Newest first. Their outside files are checked and brought up to date meanwhile: see `links`. */
  listProjects: takes().gives<ProjectSummary[]>(),
  /** These three store a new project and give its id. */
  createProject: takes().gives<string>(),
  createSample: takes().gives<string>(),
  /** Edits are saved back to the file. A file that is already a project here gives that project's id. */
  importProject: takes(pickedSchema).gives<string>(),
  /** Opens with Output off. Opening the project that is already open changes nothing. */
  openProject: takes(projectId).gives(),
  renameProject: takes(projectId, text).gives(),
  duplicateProject: takes(projectId).gives(),
  /** Closes the project first, if it is the open one. */
  deleteProject: takes(projectId).gives(),
  /** Writes a project into a folder, and keeps saving it there. */
  saveToFolder: takes(projectId, pickedSchema).gives(),
  /** Leaves the outside file as it is. */
  stopSavingToFolder: takes(projectId).gives(),
  /** Makes a new folder in the picked one. Progress and failure are in the state. */
  exportProject: takes(projectId, pickedSchema).gives(),
  /** Imports an exported folder's project. A phone copies its clips in, and gives null if that is cancelled. */
  importFolder: takes(pickedSchema).gives<string | null>(),
  /** Also dismisses the last failure. */
  cancelHandover: takes().gives(),

  /** Puts a source into a project, by its id, once its first frame is ready. A later choice overtakes it. */
  chooseSource: takes(projectId, sourceSchema).gives(),
  /** Chooses a picked clip: in place on a computer, a kept copy on a phone. Gives null if it was overtaken. */
  importClip: takes(sourcePlace, pickedSchema).gives<{ videoUri: string; fault: string | null } | null>(),
  /** Makes a clip's optimized copy, and chooses that. Progress and failure are in the state. */
  optimizeClip: takes(sourcePlace, text).gives(),
  /** Also dismisses the last failure. */
  cancelOptimize: takes().gives(),
  listCaptureDevices: takes().gives<CaptureDevice[]>(),

  /** Polls for Art-Net nodes for a few seconds, also while Output is off. */
  findNodes: takes().gives<FoundNodes>(),

  readSheet: takes(pickedSchema).gives<string>(),
  saveProfile: takes(profileSchema).gives(),
  /** Adds a GDTF file's lamp to the user's profiles, and gives its id. */
  importGdtf: takes(pickedSchema).gives<string>(),
  deleteProfile: takes(text).gives(),

  listProducts: takes().gives<Product[]>(),
  purchase: takes(z.enum(PAID_TIERS), z.enum(LICENCE_KINDS)).gives(),
  restore: takes().gives(),

  changeSettings: takes(z.custom<Partial<Settings>>(isObject)).gives(),
  measureStorage: takes().gives<StorageUse>(),
  freeStorage: takes().gives(),
  freeSavedElsewhere: takes().gives(),
};

export type ShowRequests = FunctionsOf<typeof REQUESTS>;

/** What the show asks of a page. The answer tells it that the page is ready for more. */
export interface PageRequests {
  hear(events: ShowEvent[]): void;
}
