import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type KeyboardEvent,
  type PropsWithChildren,
} from 'react';
import { Platform } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { keptOnTurn } from '../kit/keptOnTurn';
import { SheetFrame } from '../shell/SheetFrame';
import type { NumberSpec } from './entry';
import { Keypad } from './Keypad';

interface Scope {
  /** In the order in which Next visits them. */
  fields: Map<string, NumberSpec>;
  open: { id: string; spec: NumberSpec; keys: string[] } | null;
}

const ScopeContext = createContext<StoreApi<Scope> | null>(null);
const useKeptKeys = keptOnTurn<string[]>();

function OpenKeypad({ scope }: { scope: StoreApi<Scope> }) {
  const { open, fields } = useStore(scope);
  if (!open) return null;
  const all = [...fields].map(([id, spec]) => ({ id, spec, keys: [] }));
  const next = all.at(all.findIndex(({ id }) => id === open.id) + 1);
  const close = () => scope.setState({ open: null });
  return (
    <SheetFrame title={open.spec.label} onClose={close}>
      <Keypad
        spec={open.spec}
        firstKeys={open.keys}
        onKey={(key) => open.keys.push(key)}
        onDone={close}
        onNext={next && (() => scope.setState({ open: next }))}
      />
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

function useOpener(spec: NumberSpec): (firstKey?: string) => void {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('A numeric field belongs inside a Screen or a Sheet.');
  const id = useId();
  const openWith = (keys: string[]) => scope.setState({ open: { id, spec, keys } });

  const typedKeys = () => {
    const { open } = scope.getState();
    return open?.id === id ? open.keys : undefined;
  };

  useKeptKeys(spec.label, typedKeys, openWith);
  useLayoutEffect(() => {
    const { fields, open } = scope.getState();
    fields.set(id, spec);
    if (open?.id === id) scope.setState({ open: { ...open, spec } });
  });
  useLayoutEffect(
    () => () => {
      const { fields, open } = scope.getState();
      fields.delete(id);
      if (open?.id === id) scope.setState({ open: null });
    },
    [scope, id],
  );

  return (firstKey) => openWith(firstKey ? [firstKey] : []);
}

/** Returns the function that opens the keypad on this number. */
export function useKeypad(spec: NumberSpec): () => void {
  const open = useOpener(spec);
  return () => open();
}

export interface KeypadProps {
  onPress(): void;
  onKeyDown?(event: KeyboardEvent): void;
}

/** For a control that opens the keypad when it is pressed, or when a number is typed at it. */
export function useKeypadProps(spec: NumberSpec): KeypadProps {
  const open = useOpener(spec);
  function onKeyDown(event: KeyboardEvent) {
    if (!/^[\d-]$/.test(event.key) || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    open(event.key.replace('-', '±'));
  }
  // The mark tells a screen's own keys to leave digits alone.
  return { onPress: () => open(), ...(Platform.OS === 'web' && { onKeyDown, dataSet: { takesDigits: true } }) };
}
