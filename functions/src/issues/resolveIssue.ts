import { authenticateUser } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getAccessibleIssue } from './getAccessibleIssue';

/** The first resolution is final. */
export const resolveIssue = defineCallable(
  'resolveIssue',
  authenticateUser,
  ({ issueId, resolutionNote }, context) => {
    const { database, caller, now } = context;
    return database.firestore.runTransaction(async (transaction) => {
      const issue = await getAccessibleIssue(issueId, context, transaction);
      if (issue.status === 'resolved') return;
      transaction.update(database.issues.doc(issueId), {
        status: 'resolved',
        resolutionNote: resolutionNote ?? null,
        resolvedBy: caller.id,
        resolvedByName: caller.name,
        resolvedAt: now,
      });
    });
  },
);
