import { getManagerTranslator, openDrawerEntry } from './managerApp';
import { openCard } from './siteScreens';

export async function openLog(page, language = 'en') {
  await openCard(page, 'Gym North');
  await page.getByRole('tab', { name: getManagerTranslator(language)('sites.tabs.log') }).click();
}

export function getScanRows(page) {
  return page.getByTestId('scan-row').filter({ visible: true });
}

export async function selectFilterOption(page, chipLabel, optionLabel) {
  await page.getByRole('button', { name: chipLabel, exact: true }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function openMemberScans(page, memberName, language = 'en') {
  await openDrawerEntry(page, 'Team', language);
  await page.getByRole('button', { name: memberName }).click();
  await page
    .getByRole('button', { name: getManagerTranslator(language)('team.recentScans') })
    .click();
}
