// Each command's body is loaded only when it runs, so that none pays for the others.
import { Command, InvalidArgumentError } from 'commander';

import { description, version } from '../package.json';
import { messageOf } from '../src/model/fault';
import { allPrinted, dropLostTerminalsOnExit, say } from './terminal';

const LAST_PORT = 65535;
/** The longest that a timer can wait. */
const MOST_SECONDS = 2_000_000;

function numberWhere(isValid: (value: number) => boolean, requirement: string) {
  return (text: string): number => {
    if (text.trim() && isValid(Number(text))) return Number(text);
    throw new InvalidArgumentError(`It must be ${requirement}.`);
  };
}

const port = numberWhere(
  (value) => Number.isInteger(value) && value >= 0 && value <= LAST_PORT,
  `a whole number from 0 to ${LAST_PORT}`,
);
const seconds = numberWhere((value) => value > 0 && value <= MOST_SECONDS, `a number above 0, up to ${MOST_SECONDS}`);
const zeroOrOne = numberWhere((value) => value === 0 || value === 1, '0 or 1');

export const withStartOptions = (command: Command): Command =>
  command.option('--port <number>', 'serve on this port', port).option('--no-open', 'don’t open the browser');

export function createProgram(): Command {
  const program = new Command('dapple').description(description).version(version);

  withStartOptions(program.command('start'))
    .description('serve the app and open it in the browser (the default)')
    .action(async (options) => (await import('./commands/start')).run(options));

  program
    .command('play <project>')
    .description('play a project file with output on and no screen')
    .option('--seconds <number>', 'end this long after the first frame', seconds)
    .option('--wait', 'wait for a missing clip or network, as at boot')
    .action(async (path, options) => (await import('./commands/play')).run(path, options));

  program
    .command('nodes')
    .description('poll for Art-Net nodes for 3 s, and list them')
    .option('--adapter <name>', 'poll on this adapter')
    .option('--json', 'print JSON')
    .action(async (options) => (await import('./commands/nodes')).run(options));

  program
    .command('licence')
    .alias('license')
    .description('show the licence, or buy one')
    .action(async () => (await import('./commands/licence')).run())
    .command('buy')
    .description('buy a licence')
    .argument('<tier>', 'player, artist, show or pro')
    .argument('<kind>', 'quarter, year or lifetime')
    .action(async (tier, kind) => (await import('./commands/licence')).buy(tier, kind));

  program
    .command('colour [text...]')
    .alias('color')
    .description('print the picker’s readouts for a colour, or for each line of standard input')
    .option('--primaries <name>', '709, P3 or 2020')
    .option('--json', 'print JSON')
    // A tint such as -1/8 is part of the text.
    .allowUnknownOption()
    .action(async (words, options) =>
      (await import('./commands/colour')).run(words.length > 0 ? words.join(' ') : undefined, options),
    );

  program
    .command('fixtures [words...]')
    .description('search the fixture library, or list it all')
    .option('--add <gdtf>', 'add a GDTF file’s lamp to your profiles')
    .option('--json', 'print JSON')
    .action(async (words, options) => (await import('./commands/fixtures')).run(words, options));

  program
    .command('import <csv>')
    .description('preview a patch sheet’s rows')
    .option('--into <project>', 'add the valid rows that this project file does not have')
    .option('--again', 'add the rows that it has too')
    .option('--first-universe <number>', 'whether the sheet counts universes from 0 or 1', zeroOrOne)
    .option('--json', 'print JSON')
    .action(async (csv, options) => (await import('./commands/import')).run(csv, options));

  program
    .command('optimize <video> <out>')
    .alias('optimise')
    .description('pre-optimize a clip')
    .action(async (video, out) => (await import('./commands/optimize')).run(video, out));

  program
    .command('export <project> <folder>')
    .description('write a new folder with the project, its clips, its patch sheet and a GDTF for the console')
    .action(async (path, folder) => (await import('./commands/export')).run(path, folder));

  return program;
}

export async function runProgram(program: Command): Promise<void> {
  // A reader that has seen enough, such as `head`, closes the pipe. A lost terminal must not stop a show.
  process.stdout.on('error', () => process.exit());
  dropLostTerminalsOnExit();
  process.stderr.on('error', () => null);

  // Commander's own default command would take a misspelt one for an argument.
  const args = process.argv.slice(2);
  if (args.length === 0 || /^--(port|no-open)\b/.test(args[0])) args.unshift('start');
  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    say(messageOf(error));
    process.exitCode = 1;
  }
  await allPrinted();
  process.exit();
}
