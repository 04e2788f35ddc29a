import { plainText } from '../../model/words';

/** File systems take 255 bytes, and a suffix may follow. */
const LONGEST_STEM = { characters: 60, bytes: 180 };

/** A project's name as one that every file system takes. */
export function fileStem(name: string): string {
  const characters = [...plainText(name).replace(/[<>:"/\\|?*]/g, '-')].slice(0, LONGEST_STEM.characters);
  while (new TextEncoder().encode(characters.join('')).length > LONGEST_STEM.bytes) characters.pop();
  const trimmed = characters.join('').replace(/^[\s.]+|[\s.]+$/g, '');
  return trimmed.replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1 show') || 'Untitled';
}
