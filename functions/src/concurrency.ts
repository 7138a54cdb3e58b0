import { Semaphore } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

const MAX_CONCURRENT_TASKS = 25;

/** Runs `runTask` for every entry, with bounded concurrency. A failure is logged and stops no other. */
export async function runIsolatedTasks<Input>(
  taskName: string,
  inputsById: ReadonlyMap<string, Input>,
  runTask: (id: string, input: Input) => Promise<void>,
): Promise<void> {
  const semaphore = new Semaphore(MAX_CONCURRENT_TASKS);
  await Promise.all(
    [...inputsById].map(async ([id, input]) => {
      await semaphore.acquire();
      try {
        await runTask(id, input);
      } catch (error) {
        logger.error(`${taskName} failed for id ${id}`, error);
      } finally {
        semaphore.release();
      }
    }),
  );
}
