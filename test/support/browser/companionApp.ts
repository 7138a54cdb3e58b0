import { buildTagUri, getFirstName, INVITE_APP_URL_PREFIXES } from '@tidystamp/domain';
import { companionAreas } from '../../../apps/companion/src/i18n/companionAreas';
import { getPreviewUrl } from '../../../dev/previews/previewApps';
import { createI18n } from '../../../packages/ui/src/i18n/createI18n';
import { test as baseTest, expect, getButton } from './fixtures';

export const COMPANION_URL = getPreviewUrl('companion');

export const test = baseTest.extend({
  /** A second phone, whose storage and connection are independent of `page`. */
  companionPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runTest(page);
    const uncaughtErrors = await page.pageErrors();
    await page.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

/** The app's own `t`, for steps that run in both languages. */
export function getCompanionTranslator(language) {
  return createI18n('companion', companionAreas, language).getFixedT(language, 'companion');
}

/** Opens a `tidystamp://` link: a cold start, or a link event when the app is already running. */
export function openAppLink(page, appLink) {
  return page.goto(`${COMPANION_URL}#${appLink}`);
}

export function openAccessLink(page, { inviteCode }) {
  return openAppLink(page, INVITE_APP_URL_PREFIXES.member + inviteCode);
}

/** Opens the cleaner's access link and waits for Today, which is in the cleaner's language. */
export async function signInCleaner(page, cleaner) {
  await openAccessLink(page, cleaner);
  const { name, language } = cleaner.member;
  const greeting = getCompanionTranslator(language)('today.greeting', { name: getFirstName(name) });
  await expect(page.getByRole('heading', { name: greeting })).toBeVisible();
}

/** Holds a QR code up to the open scanner, through the camera stand-in. */
export async function presentPayload(page, payload) {
  await page.getByLabel('QR payload').fill(payload);
  await getButton(page, 'Hold up').click();
}

/** From Today to the result screen. */
export async function scanZone(page, zone, language = 'en') {
  const t = getCompanionTranslator(language);
  await getButton(page, t('today.scanZone')).click();
  await presentPayload(page, buildTagUri(zone.tagToken));
  await expect(getButton(page, t('common:actions.done'))).toBeVisible();
}

/** Adds JPEG buffers to the open report form, from the photo library. */
export async function choosePhotos(page, photos, language = 'en') {
  const t = getCompanionTranslator(language);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, t('report.choosePhotos')).click(),
  ]);
  await fileChooser.setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(getButton(page, t('report.removePhoto', { photoNumber: 1 }))).toBeVisible();
  await expect(getButton(page, t('report.send'))).toBeEnabled();
}
