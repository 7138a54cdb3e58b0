import type { Issue, User } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { canAccessSite } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import type { CallContext } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';

export async function getAccessibleIssue(
  issueId: string,
  { database, caller }: CallContext<User>,
  transaction?: Transaction,
): Promise<Issue> {
  const issue = await getOwnedRecord(database.issues.doc(issueId), caller.orgId, transaction);
  if (!canAccessSite(caller, issue.siteId)) {
    throw createCallableError(
      'site_not_assigned',
      `issueId ${issueId} is outside the caller's sites`,
    );
  }
  return issue;
}
