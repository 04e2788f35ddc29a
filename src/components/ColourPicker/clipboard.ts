import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { keptIntensity, storable } from '../../colour/adjust';
import { copyText } from '../../colour/format';
import { parseColour } from '../../colour/parse';
import { toast } from '../../stores/toast';
import type { ColourPick } from './pick';

/** Sets the colour from text. Where the text is no colour, nothing changes and the reason is returned. */
export function takeText({ store, adjust }: ColourPick, text: string): string | null {
  const parsed = parseColour(text, keptIntensity(store.getState().colour));
  if ('problem' in parsed) return parsed.problem;
  adjust(() => storable(parsed.colour));
  return null;
}

export async function pasteColour(pick: ColourPick): Promise<string | null> {
  const text = await getStringAsync().catch(() => '');
  return text ? takeText(pick, text) : 'The clipboard has no text that Dapple may read.';
}

export async function copyColour({ store }: ColourPick): Promise<void> {
  const text = copyText(store.getState().colour);
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? `Copied ${text}` : `Dapple may not use the clipboard. The colour is ${text}`);
}
