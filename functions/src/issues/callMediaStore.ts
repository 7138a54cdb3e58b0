import * as logger from 'firebase-functions/logger';
import { createCallableError } from '../callables/callableError';

/** Reports a `MediaStore` failure as `media_unavailable`, which the apps retry. */
export async function callMediaStore<Result>(
  issueId: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    const message = `MediaStore failed for issueId ${issueId}`;
    logger.error(message, error);
    throw createCallableError('media_unavailable', message);
  }
}
