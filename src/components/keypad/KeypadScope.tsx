import { createContext, useContext, useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { SheetFrame } from '../shell/SheetFrame';
import type { NumberSpec } from './entry';
import { Keypad } from './Keypad';

interface Scope {
  /** In the order in which Next visits them. */
  fields: Map<string, NumberSpec>;
  open: { id: string; spec: NumberSpec } | null;
}

const ScopeContext = createContext<StoreApi<Scope> | null>(null);

function OpenKeypad({ scope }: { scope: StoreApi<Scope> }) {
  const { open, fields } = useStore(scope);
  if (!open) return null;
  const all = [...fields].map(([id, spec]) => ({ id, spec }));
  const next = all.at(all.findIndex(({ id }) => id === open.id) + 1);
  const close = () => scope.setState({ open: null });
  return (
    <SheetFrame title={open.spec.label} onClose={close}>
      <Keypad key={open.id} spec={open.spec} onDone={close} onNext={next && (() => scope.setState({ open: next }))} />
    </SheetFrame>
  );
}

/** Gives the numeric fields of one screen or sheet their shared keypad. */
export function KeypadScope({ children }: PropsWithChildren) {
  const [scope] = useState(() => createStore<Scope>(() => ({ fields: new Map(), open: null })));
  return (
    <ScopeContext value={scope}>
      {children}
      <OpenKeypad scope={scope} />
    </ScopeContext>
  );
}

/** Returns the function that opens the keypad on this number. */
export function useKeypad(spec: NumberSpec): () => void {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('A numeric field belongs inside a Screen or a Sheet.');
  const id = useId();

  useLayoutEffect(() => {
    const { fields, open } = scope.getState();
    fields.set(id, spec);
    if (open?.id === id) scope.setState({ open: { id, spec } });
  });
  useLayoutEffect(
    () => () => {
      const { fields, open } = scope.getState();
      fields.delete(id);
      if (open?.id === id) scope.setState({ open: null });
    },
    [scope, id],
  );

  return () => scope.setState({ open: { id, spec } });
}
