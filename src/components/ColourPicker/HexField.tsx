import { useState } from 'react';

import { bytesOf } from '../../colour/convert';
import { formatHex } from '../../colour/format';
import { parseColour } from '../../colour/parse';
import { TextField } from '../kit/TextField';
import { useDraft, usePick } from './pick';

/** Nothing reaches the lamp while the digits are half typed. */
export function HexField() {
  const { adjust } = usePick();
  const hex = useDraft(({ colour }) => formatHex(bytesOf(colour)));
  const [entry, setEntry] = useState<{ over: string; text: string; refused?: boolean }>();
  const typed = entry?.over === hex ? entry : undefined;

  function take(text: string) {
    const parsed = parseColour(`#${text.replace('#', '')}`);
    if ('problem' in parsed) return setEntry({ over: hex, text, refused: true });
    setEntry(undefined);
    adjust(() => parsed.colour);
  }

  return (
    <TextField
      label="Hex"
      value={typed?.text ?? hex}
      error={typed?.refused ? 'Use six digits of 0–9 and A–F, such as #FFB46B.' : null}
      autoCapitalize="characters"
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={(text) => (/^#?\w{6}$/.test(text.trim()) ? take(text) : setEntry({ over: hex, text }))}
      onBlur={() => typed && take(typed.text)}
    />
  );
}
