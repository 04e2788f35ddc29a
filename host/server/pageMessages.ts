import * as z from 'zod';

import type { LiveCommand } from '../../src/engine/messages';
import { LICENCE_KINDS, PAID_TIERS } from '../../src/model/licence';
import { MAX_CELLS, RANGES } from '../../src/model/limits';
import { readFields } from '../../src/model/reading/wording';
import { wholeWithin } from '../../src/model/schema/fields';
import { profileSchema } from '../../src/model/schema/profile';
import { sourceSchema } from '../../src/model/schema/project';
import type { PickKind } from '../../src/services/platform';
import { unpack, type HostRequests, type PageMessage } from '../../src/services/wire';
import { pickedSchema } from '../../src/show/links';
import { pickPath } from '../disk/places';
import { pickOfKind } from './listing';

const none = z.tuple([]);
const text = z.string();
const projectId = text.regex(/^[^/\\]+$/);
const file = (kind: PickKind) => z.tuple([pickedSchema.transform(({ uri }) => pickOfKind(uri, kind))]);
/** The show checks these fields itself, on every platform. */
const fields = z.looseObject({});

const ARGUMENTS: { [Name in keyof HostRequests]: z.ZodType<Parameters<HostRequests[Name]>> } = {
  attach: none,
  listProjects: none,
  createProject: none,
  createSample: none,
  importProject: file('project'),
  openProject: z.tuple([projectId]),
  renameProject: z.tuple([projectId, text]),
  duplicateProject: z.tuple([projectId]),
  deleteProject: z.tuple([projectId]),
  saveToFolder: z.tuple([pickedSchema.transform(({ uri }) => pickPath(uri))]),
  stopSavingToFolder: none,
  importClip: file('clip'),
  prepareSource: z.tuple([sourceSchema]),
  listCaptureDevices: none,
  optimizeClip: z.tuple([text]),
  cancelOptimize: none,
  readSheet: file('sheet'),
  saveProfile: z.tuple([profileSchema]),
  deleteProfile: z.tuple([text]),
  listProducts: none,
  purchase: z.tuple([z.enum(PAID_TIERS), z.enum(LICENCE_KINDS)]),
  restore: none,
  changeSettings: z.tuple([fields]),
  measureStorage: none,
  freeStorage: none,
  listFolder: z.tuple([text.nullable(), z.enum(['clip', 'libraryClip', 'sheet', 'project', 'folder'])]),
};

const universe = wholeWithin(RANGES.universe);
const flag = z.boolean();

const commandSchema: z.ZodType<LiveCommand> = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['output', 'blackout', 'play']), on: flag }),
  z.object({ type: z.literal(['takeControl', 'testRelease']) }),
  z.object({
    type: z.literal('testSet'),
    universe,
    address: wholeWithin(RANGES.address),
    value: wholeWithin(RANGES.level).nullable(),
  }),
  z.object({
    type: z.literal('testChase'),
    chase: z.object({ universe, stepsPerSecond: z.number().min(0) }).nullable(),
  }),
  z.object({ type: z.literal('testStep'), by: z.literal([1, -1]) }),
  z.object({
    type: z.literal('watch'),
    // A fixture can run on past the last universe, and the screens still watch it.
    watch: z.object({ cells: flag, picture: flag, control: flag, universes: z.array(z.int().min(1)).max(MAX_CELLS) }),
  }),
]);

const messageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('request'), id: z.int(), name: z.object(ARGUMENTS).keyof(), args: z.array(z.unknown()) }),
  z.object({ type: z.literal('change'), change: fields }),
  z.object({ type: z.literal('command'), command: commandSchema }),
  z.object({ type: z.literal('seen') }),
]);

/** Null for anything that Dapple's own page would not send. */
export function readPageMessage(bytes: Uint8Array): PageMessage | null {
  try {
    return messageSchema.parse(unpack(bytes));
  } catch {
    return null;
  }
}

export async function callRequest(requests: HostRequests, name: keyof HostRequests, args: unknown[]): Promise<unknown> {
  return Reflect.apply(requests[name], requests, readFields(ARGUMENTS[name], args));
}
