import { datetimeField, FUNCTIONS_REGION } from '@tidystamp/domain';
import { createFunctions } from '@tidystamp/functions/createFunctions';
import { runSlotJob } from '@tidystamp/functions/slots/runSlotJob';
import { mapValues } from 'es-toolkit';
import { onCall } from 'firebase-functions/https';
import { PROJECT_ID } from '../environment';
import { createDevelopmentDependencies } from './createDevelopmentDependencies';
import { disableKeepAlive } from './disableKeepAlive';
import { initializeAdminApp } from './initializeAdminApp';
import { createInMemoryPushSender, type PushMessage } from './inMemoryPushSender';
import { listZoneLabels } from './listZoneLabels';

const dependencies = createDevelopmentDependencies(initializeAdminApp(PROJECT_ID));

async function runSlotJobAt(now: Date): Promise<{ pushMessages: PushMessage[] }> {
  const pushSender = createInMemoryPushSender();
  await runSlotJob({ ...dependencies, pushSender, getCurrentTime: () => now });
  return { pushMessages: pushSender.pushMessages };
}

const cloudFunctions = {
  ...createFunctions(dependencies),
  runSlotJobAt: onCall({ region: FUNCTIONS_REGION }, ({ data }) =>
    runSlotJobAt(new Date(datetimeField.validateSync(data.now))),
  ),
  returnEmptyResponse: onCall({ region: FUNCTIONS_REGION }, () => null),
  listZoneLabels: onCall({ region: FUNCTIONS_REGION }, () => listZoneLabels(dependencies.database)),
};

export default mapValues(cloudFunctions, disableKeepAlive);
