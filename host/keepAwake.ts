import { spawn, type ChildProcess } from 'node:child_process';

/** ES_CONTINUOUS, ES_SYSTEM_REQUIRED and ES_DISPLAY_REQUIRED. Windows drops them when the thread that set them ends. */
const EXECUTION_STATE = 0x80000000 + 0x1 + 0x2;
const WINDOWS_SCRIPT = [
  `$ErrorActionPreference = 'Stop'`,
  `$declared = '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'`,
  `$power = Add-Type -MemberDefinition $declared -Name Power -Namespace Dapple -PassThru`,
  `if ($power::SetThreadExecutionState([uint32]${EXECUTION_STATE}) -eq 0) { exit 1 }`,
  `[void][Console]::In.ReadToEnd()`,
].join('; ');

const inhibit = (what: string) => ['systemd-inhibit', `--what=${what}`, '--who=Dapple', '--why=Output is on', 'cat'];

/**
 * Each system's commands, best first. A command holds the computer awake until its standard input ends, and the system
 * ends that input however Dapple dies.
 */
function commandsOf(platform: NodeJS.Platform): string[][] {
  if (platform === 'darwin') return [['caffeinate', '-dis', 'cat']];
  if (platform === 'win32') return [['powershell.exe', '-NoProfile', '-NonInteractive', '-Command', WINDOWS_SCRIPT]];
  // Over SSH or as a service, a user may hold off idling but not sleep.
  return [inhibit('idle:sleep'), inhibit('idle')];
}

/** Returns the switch that keeps the computer awake. `onRefused` is called if none of the system's means works. */
export function createKeepAwake(onRefused: (program: string) => void, platform = process.platform) {
  let holder: ChildProcess | null = null;

  function hold([[program, ...args], ...others]: string[][]): void {
    // In a process group of its own, Ctrl-C reaches Dapple alone. On Windows that would open a console.
    const detached = platform !== 'win32';
    const child = spawn(program, args, { stdio: ['pipe', 'ignore', 'ignore'], detached, windowsHide: true });
    holder = child;
    child.stdin?.on('error', () => null);
    child.on('error', () => null);
    child.on('close', () => {
      if (holder !== child) return;
      if (others.length > 0) hold(others);
      else onRefused(program);
    });
  }

  return (on: boolean): void => {
    if (on && !holder) hold(commandsOf(platform));
    if (on) return;
    holder?.stdin?.destroy();
    holder = null;
  };
}
