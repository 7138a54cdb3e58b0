import NetInfo from '@react-native-community/netinfo';
import { reportError } from '@tidystamp/client';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Dependencies } from '../dependencies';
import { uploadInBackground } from '../services/uploads/memberQueues';

const TASK_NAME = 'upload-queue';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the entry's module scope: a headless launch evaluates the entry and renders nothing. */
export function defineBackgroundUploadTask(dependencies: Dependencies): void {
  defineTask(TASK_NAME, async () => {
    try {
      // A suspended app misses connection events.
      await NetInfo.refresh();
      await uploadInBackground(dependencies);
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(reportError);
}
