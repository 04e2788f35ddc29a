import { createContext, useContext, useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';

import { bytesOf } from '../../colour/convert';
import { formatHex } from '../../colour/format';
import { parseHex } from '../../colour/parse';
import { Button } from '../kit/Button';
import { TextField } from '../kit/TextField';
import { useDraft, usePick } from './pick';

/** Lets the picker's Done enter the digits that still wait in the field. */
export const EnterHex = createContext<Ref<() => boolean>>(null);

/** Nothing reaches the lamp until the digits are entered. Leaving the field enters nothing, since Cancel leaves it too. */
export function HexField() {
  const { adjust } = usePick();
  const hex = useDraft(({ colour }) => formatHex(bytesOf(colour)));
  const [typed, setTyped] = useState<{ over: string; text: string; refused?: boolean }>();
  if (typed && typed.over !== hex) setTyped(undefined);

  /** False if the text is refused. */
  function enter(): boolean {
    if (!typed) return true;
    const colour = parseHex(typed.text);
    setTyped(colour ? undefined : { ...typed, refused: true });
    if (colour) adjust(() => colour);
    return !!colour;
  }
  // Done stops once, to show the error.
  useImperativeHandle(useContext(EnterHex), () => () => !!typed?.refused || enter());

  return (
    <View className="mb-1 flex-row items-start gap-2">
      <TextField
        label="Hex"
        value={typed?.text ?? hex}
        error={typed?.refused ? 'Use six digits of 0–9 and A–F, such as #FFB46B.' : null}
        autoCapitalize="characters"
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => setTyped({ over: hex, text })}
        onSubmitEditing={enter}
        className="flex-1"
      />
      <Button label="Set" aria-label="Set hex" kind="primary" disabled={!typed} className="mt-5 w-20" onPress={enter} />
    </View>
  );
}
