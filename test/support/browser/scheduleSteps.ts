import { expect, getButton } from './fixtures';
import { getManagerTranslator, signIn } from './managerApp';
import { openCard } from './siteScreens';

export async function openSchedulesTab(page, { manager, site }) {
  const name = getManagerTranslator(manager.language)('sites.tabs.schedules');
  await signIn(page, manager);
  await openCard(page, site.name);
  await page.getByRole('tab', { name }).click();
}

/** A picker's accessible name is "<label>: <value>". */
export function openPicker(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
}

export async function closeSheetWith(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
