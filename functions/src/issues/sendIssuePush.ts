import type { Issue, Site } from '@tidystamp/domain';
import { canAccessSite } from '../callables/authentication';
import type { Dependencies } from '../dependencies';
import { TEXTS } from '../i18n/texts';
import { deliverPush, listUsersWithAlertsOn } from '../notifications/pushDelivery';

const MAX_EXCERPT_LENGTH = 140;

function getExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export async function sendIssuePush(
  issue: Issue,
  site: Site,
  dependencies: Dependencies,
): Promise<void> {
  const users = await listUsersWithAlertsOn(dependencies.database, issue.orgId);
  const recipients = users.filter((user) => canAccessSite(user, site.id));
  const body = `${issue.zoneName}: ${getExcerpt(issue.text)}`;
  const data = { type: 'issue', issueId: issue.id, siteId: site.id };
  await Promise.all(
    recipients.map((recipient) => {
      const title = TEXTS[recipient.language].issue.formatTitle(site.name);
      return deliverPush(recipient, { title, body, data }, dependencies);
    }),
  );
}
