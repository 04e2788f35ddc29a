import { fileNameOf } from '../../model/words';
import type { Picked } from '../../protocol/show';

/** From the root, the home folder, a drive or a URL's scheme. */
const IS_FULL = /^([\\/]|~($|[\\/])|[a-z][a-z\d+.-]*:($|[\\/]))/i;

/** A path as it is typed or pasted while `folder` is shown. File managers and terminals put quotes around it. */
export function typedPath(text: string, folder = '~'): Picked {
  const bare = text.trim().replace(/^(["'])(.*)\1$/, '$2');
  const uri = IS_FULL.test(bare) ? bare : `${folder.replace(/[\\/]$/, '')}/${bare}`;
  return { uri, name: fileNameOf(bare) };
}

export const hasExtension = ({ name }: Picked): boolean => /.\.\w+$/.test(name);
