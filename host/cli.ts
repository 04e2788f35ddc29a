import { createProgram, runProgram } from './program';

void runProgram(createProgram());
