import { LANGUAGES } from '@tidystamp/domain';
import { createCleaner, createSite, createZone } from '../../dev/data/builders';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, getVisibleText, test } from '../support/browser/fixtures';
import { getIssueCards, ISSUE_TEXT, submitIssue } from '../support/browser/issueScreens';
import { selectFilterOption } from '../support/browser/logScreens';
import { LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { createStaffedSite, getIsoTimeAgo } from '../support/browser/siteFixtures';
import { openCard } from '../support/browser/siteScreens';

async function submitSampleIssues({ manager, site, cleaner }) {
  const harbor = await createSite(manager, { name: 'Harbor Offices', timeZone: site.timeZone });
  await createSite(manager, { name: 'Maple Court' });
  await submitIssue(
    cleaner,
    await createZone(manager, site, { name: 'Restroom 1', type: 'restroom' }),
    {
      sceneNames: ['leakingSink', 'wetFloor'],
      createdAt: getIsoTimeAgo(95),
    },
  );
  await submitIssue(
    await createCleaner(manager, [harbor], { name: 'Dan Weber' }),
    await createZone(manager, harbor, { name: LONG_ZONE_NAME, type: 'kitchen' }),
    {
      text: 'Out of paper towels and large trash bags.',
      sceneNames: ['emptyShelf'],
      createdAt: getIsoTimeAgo(1_500),
    },
  );
}

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`issues (${language})`, async ({ page, context }) => {
    async function captureState(name, readyLocator) {
      await readyLocator.scrollIntoViewIfNeeded();
      await captureScreen(page, `manager/${name}`, language);
    }
    const navigateBack = () => getButton(page, t('common:actions.back')).click();
    const leakCard = getIssueCards(page).filter({ hasText: ISSUE_TEXT });
    const suppliesCard = getIssueCards(page).filter({ hasText: LONG_ZONE_NAME });
    const firstPhoto = getButton(page, t('issues.photoPosition', { number: 1, total: 2 }));
    const clearFiltersButton = getButton(page, t('common:actions.clearFilters'));

    const fixture = await createStaffedSite(language);
    await signIn(page, fixture.manager);
    await openDrawerEntry(page, 'Issues', language);
    await captureState('issues-empty', getVisibleText(page, t('issues.emptyTitles.open')));

    await submitSampleIssues(fixture);
    await captureState('issues-open', suppliesCard);
    await selectFilterOption(page, t('shell.allSites'), 'Maple Court');
    await captureState('issues-no-results', clearFiltersButton);
    await clearFiltersButton.click();

    await openDrawerEntry(page, 'Sites', language);
    await openCard(page, 'Gym North');
    await openCard(page, 'Restroom 1');
    await getButton(page, t('issues.openIssues', { count: 1 })).click();
    await captureState('zone-issues-open', leakCard);
    for (let screenCount = 3; screenCount > 0; screenCount--) await navigateBack();
    await openDrawerEntry(page, 'Issues', language);

    const photoRoute = new Promise((resolve) => page.route(/getIssuePhotoUrls/, resolve));
    await leakCard.click();
    await captureState('issue-detail-photos-loading', page.getByRole('progressbar').first());
    await page.route(/getIssuePhotoUrls/, (route) => route.abort());
    await (await photoRoute).abort();
    await captureState('issue-detail-photos-failed', getButton(page, t('common:actions.retry')));
    await page.unroute(/getIssuePhotoUrls/);
    await getButton(page, t('common:actions.retry')).click();
    await captureState('issue-detail-open', firstPhoto);

    await firstPhoto.click();
    await captureState('photo-viewer-content', page.getByTestId('photo-viewer').getByRole('img'));
    await getButton(page, t('common:actions.close')).click();

    await page.getByRole('textbox', { name: t('issues.note') }).fill('Plumber replaced the trap.');
    await getButton(page, t('issues.resolve')).click();
    await captureState(
      'issue-detail-resolved',
      getVisibleText(page, t('issues.resolvedBy', { name: 'Alex Kim' })),
    );
    await navigateBack();

    await context.setOffline(true);
    await page.getByText(t('issues.resolvedToast')).waitFor({ state: 'detached' });
    await captureState('issues-offline', suppliesCard);
    await suppliesCard.click();
    await captureState('issue-detail-offline', getVisibleText(page, t('issues.photosOffline')));
  });
}
