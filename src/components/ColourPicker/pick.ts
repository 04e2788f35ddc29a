import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { whiteOf, withGel, withKelvin } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import type { Match } from '../../colour/match';
import { endTrial, TRIAL } from '../../stores/project';
import { toast } from '../../stores/toast';
import { colourOf, movedEach, sameForAll, type Colours, type Recipe } from './colours';
import { nudged, type Part } from './parts';

interface Gel {
  name: string;
  mireds: number;
}

export interface Draft extends Colours {
  /** The matches that this visit has changed, by fixture id. */
  matches: ReadonlyMap<string, Match | null>;
  /** The lamp is held at its white, for a meter to read. */
  metering: boolean;
}

interface PickState extends Draft {
  blind: boolean;
  isChanged: boolean;
  /** The CTO and CTB that can still come off, the latest last. */
  gels: (Gel & { before: Colours; under: Colours; after: Colours })[];
}

/** Writes a draft into the project, by one `edit` with this step. Until Done that is only a trial. */
type Apply = (draft: Draft, step: object) => void;

const kelvinOf = (colours: Colours, id?: string) => whiteOf(colourOf(colours, id))?.kelvin ?? 0;

const hasSameKelvins = (a: Colours, b: Colours) =>
  [undefined, ...b.others].every((id) => Math.abs(kelvinOf(a, id) - kelvinOf(b, id)) < 0.5);

/** One visit to the picker. It is a store so that a drag draws only the parts that it changes. */
export function createPick(start: Partial<Colours> & Pick<Colours, 'colour'>, apply: Apply) {
  const opened: Colours = { isSet: true, use: 'fixed', others: [], theirs: new Map(), ...start };
  const store = createStore<PickState>(() => ({
    ...opened,
    matches: new Map(),
    metering: false,
    blind: false,
    isChanged: false,
    gels: [],
  }));
  const now = store.getState;

  function follow(state: Partial<PickState> = {}): void {
    store.setState(state);
    const { blind, isChanged, metering } = now();
    if (blind) return;
    if (isChanged || metering) apply(now(), TRIAL);
    else endTrial();
  }

  function change(changed: Partial<PickState>): void {
    // None, or a new Kelvin, is a fresh start, with no gel on it.
    const isFresh =
      changed.isSet === false || (now().gels.length > 0 && !hasSameKelvins(now(), { ...now(), ...changed }));
    follow({ ...(isFresh && { gels: [] }), ...changed, isChanged: true });
  }

  /** Gives every fixture the same colour. */
  function choose(chosen: Partial<Pick<Colours, 'colour' | 'isSet' | 'use'>>): void {
    change(sameForAll({ ...now(), ...chosen }));
  }

  const adjust = (recipe: Recipe) => choose({ colour: recipe(now().colour), isSet: true });

  /** Changes one part of each fixture's own colour. Of several, one that has no such part stays as it is. */
  function step({ read }: Part, recipe: Recipe): void {
    if (now().others.length === 0) return adjust(recipe);
    change(movedEach(now(), (colour) => (read(colour) === null ? colour : recipe(colour))));
  }

  function addGel(gel: Gel): void {
    const { colour, isSet, use, others, theirs, gels } = now();
    const before = { colour, isSet, use, others, theirs };
    // With no video to lay it over and no colour on any lamp, a gel goes on the white that the controls show.
    const isFirstPick = !isSet && use === 'fixed' && others.every((id) => !theirs.get(id));
    const under = isFirstPick ? sameForAll({ ...before, isSet: true }) : before;
    const after = movedEach(under, (own) => withGel(own, gel.mireds));
    if (hasSameKelvins(under, after)) return toast('That gel can take the colour no further.');
    change({ ...after, gels: [...gels, { ...gel, before, under, after }] });
  }

  /** Each Kelvin is put back, not worked out, since the gel may have stopped at the end of the range. */
  function takeOffGel(): void {
    const { gels, colour, theirs } = now();
    const gel = gels.at(-1);
    if (!gel) return;
    const isUntouched = colour === gel.after.colour && theirs === gel.after.theirs;
    const putBack = (own: Colour, id?: string) => withKelvin(own, () => kelvinOf(gel.under, id));
    const bare = isUntouched ? gel.before : movedEach(now(), putBack);
    change({ ...bare, gels: gels.slice(0, -1) });
  }

  return {
    store,
    opened,
    change,
    choose,
    adjust,
    step,
    nudge: (part: Part, steps: number) => step(part, (colour) => nudged(colour, part, steps)),
    addGel,
    takeOffGel,
    /** Changes no lamp. */
    select: (others: readonly string[]) => store.setState({ others, gels: [] }),
    setMatch(ids: readonly string[], match: Match | null) {
      change({ matches: new Map([...now().matches, ...ids.map((id) => [id, match] as const)]) });
    },
    setMetering: (metering: boolean) => follow({ metering }),
    setBlind: (blind: boolean) => follow({ blind }),
    compare(held: boolean) {
      if (held && !now().blind) endTrial();
      else follow();
    },
    commit() {
      if (now().isChanged) apply({ ...now(), metering: false }, {});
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

export function useDraft<T>(select: (draft: PickState) => T): T {
  return useStore(usePick().store, select);
}

export const useDraftColour = (): Colour => useDraft(({ colour }) => colour);
