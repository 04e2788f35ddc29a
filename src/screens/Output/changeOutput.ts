import type { OutputConfig } from '../../model/types';
import { edit } from '../../stores/project';

export function changeOutput(fields: Partial<OutputConfig>): void {
  edit((project) => ({ ...project, output: { ...project.output, ...fields } }));
}
