import type { OutputConfig } from './types';

export const PROTOCOL_NAMES: Record<OutputConfig['protocol'], string> = { sacn: 'sACN', artnet: 'Art-Net', off: 'Off' };

export const STOPPED_SENDING = 'Dapple has stopped sending. Lamps may hold their last level.';

const LONGEST_QUOTE = 60;

/** A file's own text, cut to fit in a message. */
export const shorten = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

// Spelt out, because Hermes has no \p{…} classes.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CONTROLS_AND_BREAKS = /[^ -~\u00a0-\u2027\u202a-\uffff]+/g;

/** Users' text as one line that can only be read: no escape codes, and nothing that reorders what follows. */
export const plainText = (text: string): string => text.replace(DIRECTION_MARKS, '').replace(CONTROLS_AND_BREAKS, ' ');

/** Whether a person would take these for one name. */
export const isSameName = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

/** The last part of a path from any system. */
export const fileNameOf = (path: string): string => path.split(/[\\/]/).pop() ?? path;

/** "1 cell", "2,560 cells". */
export const count = (number: number, noun: string): string =>
  `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;

export function formatBytes(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
}

export const formatMoment = (iso: string): string =>
  new Date(iso).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

/** For a master below full, which must never read 100. */
export const masterPercent = (master: number): number => Math.min(99, Math.round(100 * master));
