import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { FirebaseError } from 'firebase/app';

/** For a Firestore request that stays pending for as long as the server is unreachable. */
export async function sendWithTimeout<Result>(
  request: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    throw new FirebaseError('deadline-exceeded', `Request exceeded timeoutMs of ${timeoutMs}`);
  }
}
