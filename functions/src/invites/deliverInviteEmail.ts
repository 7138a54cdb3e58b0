import { getLocalDate, type User } from '@tidystamp/domain';
import * as logger from 'firebase-functions/logger';
import { assertWithinLimit, createCallableError } from '../callables/callableError';
import type { CallContext } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import { findRecord } from '../database/reads';
import type { MailContent } from '../dependencies';

function consumeEmailQuota(context: CallContext<User>): Promise<void> {
  const { database, caller, now } = context;
  const { orgId } = caller;
  const quotaReference = database.emailQuotas.doc(orgId);
  const utcDate = getLocalDate(now, 'UTC');
  return runManagerTransaction(context, async (transaction) => {
    const quota = await findRecord(quotaReference, transaction);
    const emailCount = quota?.utcDate === utcDate ? quota.emailCount + 1 : 1;
    assertWithinLimit('inviteEmailsPerDay', emailCount);
    transaction.set(quotaReference, { id: orgId, orgId, utcDate, emailCount });
  });
}

/** Every attempt counts toward the organization's daily limit, also a failed one. */
export async function deliverInviteEmail(
  recipientAddress: string,
  content: MailContent,
  context: CallContext<User>,
): Promise<void> {
  await consumeEmailQuota(context);
  try {
    await context.mailSender.send(recipientAddress, content);
  } catch (error) {
    logger.error(`Invite email failed for orgId ${context.caller.orgId}`, error);
    throw createCallableError('email_not_sent', 'The SMTP server did not accept the message');
  }
}
