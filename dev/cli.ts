// The `dapple` command with the demo added. A checkout with no dev/ builds host/cli.ts instead.
import { createProgram, runProgram, withStartOptions } from '../host/program';

const program = createProgram();
withStartOptions(program.command('demo'))
  .description('open a sample show that sends sACN to this computer')
  .action(async (options) => (await import('./demo')).run(options));

void runProgram(program);
