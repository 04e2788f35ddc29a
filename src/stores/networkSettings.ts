import type { InputConfig, OutputConfig } from '../model/types';
import { edit } from './project';

export function changeOutput(fields: Partial<OutputConfig>): void {
  edit((project) => ({ ...project, output: { ...project.output, ...fields } }));
}

export function changeInput(fields: Partial<InputConfig>): void {
  edit((project) => ({ ...project, input: { ...project.input, ...fields } }));
}
