import { managerAreas } from '../../../apps/manager/src/i18n/managerAreas';
import { TEST_PASSWORD } from '../../../dev/data/builders';
import { getPreviewUrl } from '../../../dev/previews/previewApps';
import { createI18n } from '../../../packages/ui/src/i18n/createI18n';
import { expect, getButton } from './fixtures';

export const MANAGER_URL = getPreviewUrl('manager');

/** The app's own `t`, for steps that run in both languages. */
export function getManagerTranslator(language) {
  return createI18n('manager', managerAreas, language).getFixedT(language, 'manager');
}

/** Signs in on an English device and waits for Sites, which is in the account's language. */
export async function signIn(page, account) {
  await page.goto(MANAGER_URL);
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();

  const name = getManagerTranslator(account.language)('shell.entries.Sites');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** `entryName` is the route's name, such as "Alerts". */
export async function openDrawerEntry(page, entryName, language = 'en') {
  const t = getManagerTranslator(language);
  await page.getByRole('button', { name: t('shell.openMenu') }).click();
  await page
    .getByRole('navigation')
    .getByRole('button', { name: t(`shell.entries.${entryName}`) })
    .click();
}

/** Rewrites each new listener to query another organization, which the rules refuse. */
export function failNewListeners(page, { orgId }) {
  return page.route(/Listen\/channel/, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(orgId, 'other') }),
  );
}
