import type { Grade } from '../../colour/colour';
import { watchControl } from '../../stores/live';
import { currentProject, useProjectStore } from '../../stores/project';

/** Gives the grade in force, the project's or a console's, until the returned function is called. */
export function watchGrade(listener: (grade: Grade) => void): () => void {
  let fromConsole: Grade | null = null;
  let given: Grade | undefined;

  function give(): void {
    const grade = fromConsole ?? currentProject().project.grade;
    if (grade !== given) listener((given = grade));
  }

  const stops = [
    useProjectStore.subscribe(give),
    watchControl(({ grade }) => {
      fromConsole = grade;
      give();
    }),
  ];
  give();
  return () => stops.forEach((stop) => stop());
}
