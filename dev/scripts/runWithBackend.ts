import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runUntilInterrupted } from '../backend/runUntilInterrupted';
import { EMULATOR_ENVIRONMENT, startBackend } from '../backend/startBackend';

const USAGE = 'Usage: npm run with-backend -- [--only auth,firestore] "<shell command>"';

/** Resolves with the exit code of `command`. */
async function runShellCommand(command: string, signal: AbortSignal): Promise<number> {
  signal.throwIfAborted();
  const shellProcess = spawn(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
    // A process group of its own lets one signal reach every process that the shell started.
    detached: true,
  });
  function interruptProcessGroup(): void {
    if (shellProcess.pid) process.kill(-shellProcess.pid, 'SIGINT');
  }

  signal.addEventListener('abort', interruptProcessGroup);
  await once(shellProcess, 'exit');
  signal.removeEventListener('abort', interruptProcessGroup);
  signal.throwIfAborted();
  return shellProcess.exitCode ?? 1;
}

runUntilInterrupted(async (signal) => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string' } },
    allowPositionals: true,
  });
  const [command] = positionals;
  if (!command || positionals.length > 1) throw new Error(USAGE);

  const backend = await startBackend({ emulatorNames: values.only?.split(','), signal });
  try {
    process.exitCode = await runShellCommand(command, signal);
  } finally {
    await backend.stop();
  }
});
