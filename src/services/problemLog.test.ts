import { expect, it } from 'vitest';

import { Fault } from '../model/fault';
import { logProblem, recentProblems } from './problemLog';

it('names every cause, without a Java stack', () => {
  const java = 'java.lang.IllegalStateException: No decoder\n\tat a.B.c(B.kt:1)\nCaused by: Error 0xe\n\t... 3 more\n';
  const cause = [new Error(java), new Error('No WebCodecs', { cause: 'too old' })];
  expect(logProblem(new Fault('It can’t be converted.', { cause }))).toBe(
    'It can’t be converted. <- java.lang.IllegalStateException: No decoder Caused by: Error 0xe | No WebCodecs <- too old',
  );
});

it('stays short, whatever it is given', () => {
  const endless = new Error('x'.repeat(1e5));
  endless.cause = endless;
  expect(logProblem(endless).length).toBeLessThan(1600);
});

it('keeps the last twelve, and a repeated one does not push the others out', () => {
  for (let count = 0; count < 20; count++) logProblem(`Problem ${count}`);
  for (let count = 0; count < 20; count++) logProblem('Problem 10');
  expect(recentProblems().map((line) => Number(line.split(' ')[2]))).toEqual([
    8, 9, 11, 12, 13, 14, 15, 16, 17, 18, 19, 10,
  ]);
});
