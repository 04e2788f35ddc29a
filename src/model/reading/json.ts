import JSON5 from 'json5';

import { Fault } from '../fault';
import { looseName } from '../schema/fields';
import { FORMAT_VERSION } from '../schema/project';

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** JSON5 takes comments and trailing commas and knows where a fault is, but is too slow for every file. */
function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return JSON5.parse(text);
  }
}

/** A field's key as this object spells it, in whatever letter case. */
export const keyFor = (object: object, name: string): string =>
  Object.keys(object).find((key) => looseName(key) === looseName(name)) ?? name;

/** Parts a file in Dapple's format into its version and its other fields. A file that names no version is of the first. */
export function readVersioned(text: string): { version: number; fields: Record<string, unknown> } {
  if (!text.trim()) throw new Fault('The file is empty.');
  let value: unknown;
  try {
    value = parse(text);
  } catch (error) {
    const { message, lineNumber, columnNumber } = error as SyntaxError & { lineNumber: number; columnNumber: number };
    if (message.includes('end of input')) throw new Fault('The file is damaged: its JSON stops before the end.');
    throw new Fault(`The file is damaged or is not JSON: see line ${lineNumber}, column ${columnNumber}.`);
  }
  if (!isObject(value)) throw new Fault('The file is not one of Dapple’s.');

  const { [keyFor(value, 'formatVersion')]: formatVersion = 1, ...fields } = value;
  const version = typeof formatVersion === 'string' ? Number(formatVersion) : formatVersion;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Fault(`A newer Dapple saved this file (formatVersion ${version}). Update Dapple to open it.`);
  }
  if (version !== 1 && version !== FORMAT_VERSION) throw new Fault(`formatVersion must be 1 or ${FORMAT_VERSION}.`);
  return { version, fields };
}

export const writeVersioned = (fields: object): string =>
  `${JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields }, null, 2)}\n`;
