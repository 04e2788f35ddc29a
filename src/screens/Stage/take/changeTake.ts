import { withDetails } from '../../../model/details';
import type { Project } from '../../../model/types';
import { edit } from '../../../stores/project';

export function changeTake(fields: Partial<Pick<Project['project'], 'fade' | 'master'>>): void {
  edit((whole) => withDetails(whole, fields));
}
