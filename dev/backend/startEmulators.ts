import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { finished } from 'node:stream/promises';
import { PROJECT_ID } from '../environment';
import { EMULATOR_DIRECTORY, EMULATOR_LOG_PATH, MEDIA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const READY_MESSAGE = 'All emulators ready';
/** The CLI keeps running after this message, with no functions. */
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

interface EmulatorOptions {
  configFileName: string;
  emulatorNames: readonly string[];
  environment: Record<string, string>;
  signal?: AbortSignal;
}

interface Emulators {
  exited: Promise<unknown>;
  stop: () => void;
}

/** Resolves when the emulators accept requests. Their output goes to `EMULATOR_LOG_PATH`. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  await mkdir(EMULATOR_DIRECTORY, { recursive: true });
  options.signal?.throwIfAborted();

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${path.join(ROOT_DIRECTORY, options.configFileName)}`,
      `--only=${options.emulatorNames.join(',')}`,
      // Runs all functions in one process, one request at a time. By default every function and
      // every concurrent request starts a process of its own, at 1.5 s and 120 MB each.
      '--inspect-functions',
    ],
    {
      cwd: EMULATOR_DIRECTORY,
      env: { ...process.env, ...options.environment, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdio: ['ignore', 'pipe', 'pipe'],
      // In this process group, Ctrl-C would be a second SIGINT, on which the CLI leaves Java running.
      detached: true,
    },
  );
  function stopEmulators(): void {
    if (!cliProcess.killed) cliProcess.kill('SIGINT');
  }
  options.signal?.addEventListener('abort', stopEmulators);
  process.once('exit', stopEmulators);

  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });
  const exited = once(cliProcess, 'close').then(() => finished(logStream.end()));

  const isReady = await new Promise<boolean>((resolve, reject) => {
    createInterface(cliProcess.stdout).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve(true);
      if (line.includes(LOAD_FAILURE_MESSAGE)) resolve(false);
    });
    exited.then(() => resolve(false), reject);
  });
  if (!isReady) {
    stopEmulators();
    await exited;
    throw new Error(`The emulators failed to start:\n${await readFile(EMULATOR_LOG_PATH, 'utf8')}`);
  }

  // The database starts empty, so no issue refers to an earlier run's photos.
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  return { exited, stop: stopEmulators };
}
