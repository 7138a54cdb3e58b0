import { authenticateUser } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { callMediaStore } from './callMediaStore';
import { getAccessibleIssue } from './getAccessibleIssue';

export const getIssuePhotoUrls = defineCallable(
  'getIssuePhotoUrls',
  authenticateUser,
  async ({ issueId }, context) => {
    const { photoKeys } = await getAccessibleIssue(issueId, context);
    const urls = await callMediaStore(issueId, () =>
      Promise.all(photoKeys.map((photoKey) => context.mediaStore.getUrl(photoKey))),
    );
    return { urls };
  },
);
