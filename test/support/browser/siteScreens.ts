import { expect, getButton } from './fixtures';
import { getManagerTranslator } from './managerApp';

/** The card of a site on Sites, or of a zone on the Zones tab. */
export function getCard(page, name) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** Opens a site from Sites, or a zone from the Zones tab. */
export async function openCard(page, name) {
  await getCard(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function selectMenuEntry(page, label, language = 'en') {
  await getButton(page, getManagerTranslator(language)('common:actions.more')).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function confirmDialog(page, label) {
  return getButton(page.getByRole('alertdialog'), label).click();
}
