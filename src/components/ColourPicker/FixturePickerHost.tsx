import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { findFixture } from '../../model/edits';
import type { Fixture } from '../../model/types';
import { usePatch } from '../../stores/patch';
import { currentProject } from '../../stores/project';
import { FixturePicker } from './FixturePicker';

/** The fixture as it was when its picker opened. */
const useOpened = create<{ fixture?: Fixture }>(() => ({}));

export const openFixturePicker = (id: string): void =>
  useOpened.setState({ fixture: findFixture(currentProject(), id) });

export const useIsPickingAnother = (id: string): boolean => useOpened(({ fixture }) => !!fixture && fixture.id !== id);

const close = () => useOpened.setState({ fixture: undefined });

/** Shows the picker for a screen's swatches. It stands apart from them, since a list drops rows and a tablet turns. */
export function FixturePickerHost() {
  const { fixture } = useOpened();
  const patched = usePatch(({ byId }) => fixture && byId.get(fixture.id));
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? close : undefined), [isFocused]);
  return isFocused && fixture && patched && <FixturePicker fixture={fixture} patched={patched} onClose={close} />;
}
