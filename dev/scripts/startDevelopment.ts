import { INVITE_APP_URL_PREFIXES } from '@tidystamp/domain';
import { retry } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/runExpo';
import { EMULATOR_LOG_PATH } from '../backend/paths';
import { runUntilInterrupted } from '../backend/runUntilInterrupted';
import { startBackend } from '../backend/startBackend';
import { runSlotJobNow, TEST_PASSWORD } from '../data/builders';
import { seedCompany, type SeededCompany } from '../data/seedCompany';
import { LOOPBACK_HOST, PORTS } from '../environment';
import { createInMemoryPushSender } from '../functions/inMemoryPushSender';
import { getChromiumLaunchOptions } from '../previews/chromium';
import { APP_NAMES, getPreviewPort, getPreviewUrl, type AppName } from '../previews/previewApps';
import { startPrintService } from '../previews/startPrintService';

/** The emulator never fires a scheduled function. */
const SLOT_JOB_INTERVAL_MS = 60_000;

async function runSlotJobAndPrintPushes(): Promise<void> {
  const pushSender = createInMemoryPushSender();
  await runSlotJobNow(pushSender);
  for (const { title, body } of pushSender.pushMessages) console.log(`Push: ${title} · ${body}`);
}

/** Resolves when the app's bundler exits. */
function runBundler(appName: AppName, lan: boolean, signal: AbortSignal): Promise<unknown> {
  const bundlerArguments = [
    'start',
    '--dev-client',
    lan ? '--lan' : '--localhost',
    '--port',
    String(getPreviewPort(appName)),
  ];
  const bundler = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', EXPO_CLI_PATH, ...bundlerArguments],
    {
      cwd: `dev/${appName}`,
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'inherit', 'inherit'],
      signal,
    },
  );
  return once(bundler, 'exit');
}

function waitUntilServing(signal: AbortSignal): Promise<unknown> {
  const requestStatuses = (): Promise<unknown> =>
    Promise.all(APP_NAMES.map((appName) => fetch(`${getPreviewUrl(appName)}status`)));
  return retry(requestStatuses, { delay: 500, signal });
}

function printInstructions({ manager, supervisor, cleaners }: SeededCompany, host: string): void {
  const phoneInstructions =
    host === LOOPBACK_HOST
      ? '  Restart with `npm run dev -- --lan`, which opens the emulators to your network.'
      : APP_NAMES.map(
          (appName) =>
            `  Open http://${host}:${getPreviewPort(appName)} in the ${appName} app's development build.`,
        ).join('\n');
  const cleanerLinks = cleaners.slice(0, 2).map(
    ({ member, inviteCode }) => `  ${member.name} (${member.language})
    Browser  ${getPreviewUrl('companion')}#member=${inviteCode}
    Phone    ${INVITE_APP_URL_PREFIXES.member}${inviteCode}`,
  );

  console.log(`
Tidystamp is running. The first page load bundles the app and takes about a minute. Ctrl-C stops everything.

Manager app  ${getPreviewUrl('manager')}
  Manager     ${manager.email} / ${TEST_PASSWORD}
  Supervisor  ${supervisor.email} / ${TEST_PASSWORD}

Tidystamp Crew access links
${cleanerLinks.join('\n')}

On a phone
${phoneInstructions}

Sent email  http://${LOOPBACK_HOST}:${PORTS.mailInbox}/
`);
}

runUntilInterrupted(async (signal) => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  // The print service needs Chromium, so a missing one is named before anything starts.
  getChromiumLaunchOptions();

  const backend = await startBackend({ lan, signal });
  const printService = startPrintService();
  const slotJobTimer = setInterval(
    () => runSlotJobAndPrintPushes().catch(console.error),
    SLOT_JOB_INTERVAL_MS,
  );
  const bundlerController = new AbortController();
  try {
    const company = await seedCompany({
      managerEmail: 'alex@example.com',
      supervisorEmail: 'sam@example.com',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    const bundlerExits = APP_NAMES.map((appName) =>
      runBundler(appName, lan, bundlerController.signal),
    );
    const firstExit = Promise.race([backend.stopped, ...bundlerExits]);
    const instructionsPrinted = waitUntilServing(bundlerController.signal).then(() =>
      printInstructions(company, backend.host),
    );
    await Promise.race([instructionsPrinted, firstExit]);
    await firstExit;
    if (!signal.aborted) {
      throw new Error(`A bundler or the emulators exited; see above and ${EMULATOR_LOG_PATH}`);
    }
  } finally {
    clearInterval(slotJobTimer);
    bundlerController.abort();
    printService.close();
    await backend.stop();
  }
});
