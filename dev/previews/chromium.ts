import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const pathCandidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? pathCandidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-quic', '--disable-gpu', ...extraArguments],
  };
}
