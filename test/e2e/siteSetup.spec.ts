import { buildTagUri } from '@tidystamp/domain';
import { range } from 'es-toolkit';
import { createManager, createSite } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { getField, signOut } from '../support/browser/accountSteps';
import { downloadFile } from '../support/browser/downloadFile';
import {
  expect,
  getButton,
  getVisibleText,
  readStorage,
  test,
  waitUntilStored,
} from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { confirmDialog, openCard } from '../support/browser/siteScreens';
import { decodeQrCodes, renderPdfPages } from '../support/pdf';
import { getStandIn } from '../support/browser/standInSteps';

/** Counts the pointer events that reach the page, and returns a function that reads the count. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function tapAndFillField(page, name, text) {
  const field = getField(page, name);
  await field.click();
  await field.fill(text);
}

test('a site gets 30 labelled zones, a schedule and a cleaner in at most 30 taps', async ({
  page,
}) => {
  const manager = await createManager();
  await signIn(page, manager);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Add site').click();
  await tapAndFillField(page, 'Site name', 'Harbor Offices');
  await getButton(page, 'Save site').click();
  await openCard(page, 'Harbor Offices');

  await getButton(page, 'Add zones').click();
  const lines = range(1, 31).map((number) => `${number}. Office ${100 + number}`);
  await tapAndFillField(page, 'Zone names, one per line', lines.join('\n'));
  await getButton(page, 'Add 30 zones').click();

  await getButton(page, 'Add zones: done').waitFor();
  await getButton(page, 'Print labels').click();
  const labelFile = await downloadFile(getButton(page, 'Print / Share 30 labels'));
  await getButton(page, 'Back').click();

  await getButton(page, 'Set a schedule').click();
  await getButton(page, 'Save schedule').click();
  await confirmDialog(page, 'Not now');

  await getButton(page, 'Add a cleaner').click();
  await tapAndFillField(page, 'Name', 'Rosa Ortega');
  await tapAndFillField(page, 'Phone', '+1 202 555 0142');
  await getButton(page, 'Save member').click();
  await getButton(page, 'Send link by WhatsApp').click();
  await expect(getStandIn(page, 'Share sheet')).toContainText('#member=');

  const tapCount = await getTapCount();
  const { zones, schedules } = backend.database;
  const { docs: zoneDocuments } = await zones.where('orgId', '==', manager.orgId).get();
  const { docs: scheduleDocuments } = await schedules.where('orgId', '==', manager.orgId).get();
  expect(tapCount).toBeLessThanOrEqual(30);
  expect(scheduleDocuments.map((schedule) => schedule.get('zoneIds').length)).toEqual([30]);
  expect(renderPdfPages(labelFile.bytes, 150).flatMap(decodeQrCodes).sort()).toEqual(
    zoneDocuments.map((zone) => buildTagUri(zone.get('tagToken'))).sort(),
  );
});

async function dismissChecklist(page) {
  const manager = await createManager();
  const site = await createSite(manager);
  await signIn(page, manager);
  await openCard(page, 'Gym North');
  await getButton(page, 'Hide checklist').click();
  await waitUntilStored(page, 'isDismissed');
  return site;
}

test('a dismissed checklist stays hidden after a restart', async ({ page }) => {
  await dismissChecklist(page);

  await page.reload();
  await openCard(page, 'Gym North');

  await expect(getVisibleText(page, 'No zones yet')).toBeVisible();
});

test('a dismissal leaves nothing in storage after sign-out', async ({ page }) => {
  const site = await dismissChecklist(page);
  await getButton(page, 'Back').click();

  await openDrawerEntry(page, 'Settings');
  await signOut(page);

  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`${site.id}|isDismissed`));
});
