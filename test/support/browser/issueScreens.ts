import { randomUUID } from 'node:crypto';
import { drawIssuePhoto } from '../../../dev/data/drawIssuePhoto';

export const ISSUE_TEXT = 'The left sink is leaking under the cabinet.';

export async function submitIssue(cleaner, zone, { sceneNames = [], ...overrides } = {}) {
  const photos = await Promise.all(sceneNames.map(drawIssuePhoto));
  await cleaner.callFunction('submitIssue', {
    issueId: randomUUID(),
    zoneId: zone.id,
    text: ISSUE_TEXT,
    createdAt: new Date().toISOString(),
    photos: photos.map((photo) => photo.toString('base64')),
    ...overrides,
  });
}

export function getIssueCards(page) {
  return page.getByTestId('issue-list').getByRole('button');
}
