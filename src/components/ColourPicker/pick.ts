import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { Colour } from '../../colour/colour';
import type { FixtureColour } from '../../model/types';
import { endTrial, TRIAL } from '../../stores/project';

export type Use = FixtureColour['use'];

export interface Draft {
  colour: Colour;
  /** False for "None". The controls still need a colour to stand at. */
  isSet: boolean;
  use: Use;
  /** The ids of the fixtures ticked in "Apply to…". */
  others: ReadonlySet<string>;
  /** Those that were ticked when "None" was chosen. The rest keep their own colours until one is picked. */
  cleared?: ReadonlySet<string>;
}

/** Writes a draft into the project, by one `edit` with this step. Until Done that is only a trial. */
type Apply = (draft: Draft, step: object) => void;

/** One visit to the picker. It is a store so that a drag draws only the parts that it changes. */
export function createPick(start: Partial<Draft> & Pick<Draft, 'colour'>, apply: Apply) {
  const opened: Draft = { isSet: true, use: 'fixed', others: new Set(), ...start };
  const store = createStore(() => ({ ...opened, blind: false, isChanged: false }));

  function follow(): void {
    const { blind, isChanged } = store.getState();
    if (isChanged && !blind) apply(store.getState(), TRIAL);
  }

  function change(changed: Partial<Draft>): void {
    store.setState({ ...changed, isChanged: true });
    follow();
  }

  function setBlind(blind: boolean): void {
    store.setState({ blind });
    follow();
  }

  return {
    store,
    opened,
    change,
    setBlind,
    adjust: (recipe: (colour: Colour) => Colour) => change({ colour: recipe(store.getState().colour), isSet: true }),
    compare(held: boolean) {
      if (held && !store.getState().blind) endTrial();
      else follow();
    },
    commit() {
      if (store.getState().isChanged) apply(store.getState(), {});
      endTrial();
    },
    cancel: endTrial,
    applyWith: (latest: Apply) => void (apply = latest),
  };
}

export type ColourPick = ReturnType<typeof createPick>;

export function useNewPick(start: Parameters<typeof createPick>[0], apply: Apply): ColourPick {
  const [pick] = useState(() => createPick(start, apply));
  useLayoutEffect(() => pick.applyWith(apply));
  // However the picker goes, as when its screen is left, the colour that was never confirmed goes with it.
  useEffect(() => pick.cancel, [pick]);
  return pick;
}

export const PickContext = createContext<ColourPick | null>(null);

export function usePick(): ColourPick {
  const pick = useContext(PickContext);
  if (!pick) throw new Error('This control belongs inside a ColourPicker.');
  return pick;
}

export function useDraft<T>(select: (draft: Draft & { blind: boolean }) => T): T {
  return useStore(usePick().store, select);
}

export const useDraftColour = (): Colour => useDraft(({ colour }) => colour);
