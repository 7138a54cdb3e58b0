import { parseArgs } from 'node:util';
import { EMULATOR_LOG_PATH } from '../backend/paths';
import { runUntilInterrupted } from '../backend/runUntilInterrupted';
import { startBackend } from '../backend/startBackend';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';

runUntilInterrupted(async (signal) => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  console.log('Starting the emulators…');
  const { host, stopped } = await startBackend({ lan: values.lan, signal });
  console.log(`The backend of ${PROJECT_ID} is ready. Ctrl-C stops it.
  Auth       ${host}:${PORTS.auth}
  Firestore  ${host}:${PORTS.firestore}
  Functions  ${host}:${PORTS.functions}
  Mail       http://${LOOPBACK_HOST}:${PORTS.mailInbox}
  Log        ${EMULATOR_LOG_PATH}`);

  await stopped;
  if (!signal.aborted) throw new Error(`The emulators exited; see ${EMULATOR_LOG_PATH}`);
});
