import type { Project } from '../../../model/types';
import { edit } from '../../../stores/project';

export function changeTake(fields: Partial<Pick<Project['project'], 'fade' | 'master'>>): void {
  edit((whole) => ({ ...whole, project: { ...whole.project, ...fields } }));
}
