import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { findFixture } from '../../model/edits';
import type { Fixture, Project } from '../../model/types';
import { usePatch } from '../../stores/patch';
import { currentProject, useProject } from '../../stores/project';
import { FixturePicker } from './FixturePicker';

/** The fixture and the project as they were when the picker opened. */
const useOpened = create<{ fixture?: Fixture; project?: Project }>(() => ({}));

export const openFixturePicker = (id: string): void =>
  useOpened.setState({ fixture: findFixture(currentProject(), id), project: currentProject() });

export const useIsPicking = (): boolean => useOpened(({ fixture }) => !!fixture);

/** `useProject` for what the picker covers. It stands still meanwhile, as a drag has better use for the time. */
export function useProjectUnderPicker<T>(select: (project: Project) => T): T {
  const opened = useOpened(({ project }) => project);
  return useProject((project) => select(opened ?? project));
}

const close = () => useOpened.setState({ fixture: undefined, project: undefined });

/** Shows the picker for a screen's swatches. It stands apart from them, since a list drops rows and a tablet turns. */
export function FixturePickerHost() {
  const { fixture } = useOpened();
  const patched = usePatch(({ byId }) => fixture && byId.get(fixture.id));
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? close : undefined), [isFocused]);
  return isFocused && fixture && patched && <FixturePicker fixture={fixture} patched={patched} onClose={close} />;
}
