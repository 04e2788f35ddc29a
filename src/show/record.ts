import type * as z from 'zod';

import { messageOf } from '../model/fault';
import { readVersioned, writeVersioned } from '../model/reading/json';
import { readFields } from '../model/reading/wording';
import type { Storage } from './ports';
import { createQueue } from './waiting';

interface StoredRecord<T> {
  /** `damage` says why a file was passed over, until a sound one follows it. */
  read(): Promise<{ value: T | null; damage: string | null }>;
  update(change: (stored: T | null) => T): Promise<T>;
}

/**
 * A small file with a format version, such as `settings.json`. One that is damaged or newer stays as it is, and
 * `settings-2.json` takes over from it.
 */
export function storedRecord<T extends object>(storage: Storage, name: string, schema: z.ZodType<T>): StoredRecord<T> {
  const inTurn = createQueue();

  async function find() {
    let damage: string | null = null;
    for (let number = 1; ; number++) {
      const path = number === 1 ? `${name}.json` : `${name}-${number}.json`;
      const text = await storage.read(path);
      if (text === null) return { path, value: null, damage };
      try {
        return { path, value: readFields(schema, readVersioned(text).fields), damage: null };
      } catch (error) {
        damage = `Dapple can’t read its ${path} and has left it as it is. ${messageOf(error)}`;
      }
    }
  }

  return {
    read: () => inTurn(find),
    update: (change) =>
      inTurn(async () => {
        const { path, value } = await find();
        const next = readFields(schema, change(value));
        await storage.write(path, writeVersioned(next));
        return next;
      }),
  };
}

/** For a record that Dapple can do without: one that is damaged or can't be read is reported, and counts as absent. */
export async function readOrReport<T>(record: StoredRecord<T>, report: (message: string) => void): Promise<T | null> {
  const { value, damage } = await record.read().catch((error) => ({ value: null, damage: messageOf(error) }));
  if (damage) report(damage);
  return value;
}
