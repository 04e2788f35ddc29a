import { fileNameOf } from '../../model/words';
import type { Picked } from '../../protocol/show';

/** A path as it is typed or pasted: file managers and terminals put quotes around it. */
export function typedPath(text: string): Picked {
  const uri = text.trim().replace(/^(["'])(.*)\1$/, '$2');
  return { uri, name: fileNameOf(uri) };
}

export const hasExtension = ({ name }: Picked): boolean => /.\.\w+$/.test(name);
