import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { editFixture, useFixtureField } from '../../components/fixture/editFixture';
import { keptOnTurn } from '../../components/kit/keptOnTurn';
import { TextField } from '../../components/kit/TextField';

const useKeptText = keptOnTurn<string>();

/** The name is saved when it is entered, or when the field or the screen is left. */
export function NameField({ id }: { id: string }) {
  const name = useFixtureField(id, 'name');
  const [typed, setTyped] = useState<string>();
  const hasMoved = useRef(false);

  function handOver() {
    hasMoved.current = true;
    return typed;
  }
  useKeptText(id, handOver, setTyped);

  function save() {
    if (typed?.trim() && !hasMoved.current) editFixture(id, { name: typed.trim() });
    setTyped(undefined);
  }
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);
  return (
    <TextField
      autoFocus={typed !== undefined}
      label="Name"
      value={typed ?? name}
      error={typed?.trim() === '' ? 'A fixture needs a name.' : null}
      returnKeyType="done"
      onChangeText={setTyped}
      onBlur={save}
    />
  );
}
