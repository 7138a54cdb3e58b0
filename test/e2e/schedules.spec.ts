import { addLocalDays, getLocalDate } from '@tidystamp/domain';
import { createSchedule } from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { pressCalendarDay } from '../support/browser/calendar';
import { expect, getButton, getVisibleText, test } from '../support/browser/fixtures';
import { openSchedulesTab } from '../support/browser/scheduleSteps';
import { createGym } from '../support/browser/siteFixtures';
import { confirmDialog, getCard, selectMenuEntry } from '../support/browser/siteScreens';

/** Opens a site that has one cleaning each evening. */
async function openScheduledSite(page, overrides = {}) {
  const gym = await createGym();
  await createSchedule(gym.manager, gym.zones, {
    windowStart: '20:00',
    windowEnd: '22:00',
    ...overrides,
  });
  await openSchedulesTab(page, gym);
  const today = getLocalDate(new Date(), gym.site.timeZone);
  return { site: gym.site, today, tomorrow: addLocalDays(today, 1) };
}

async function listSlotDates(site) {
  const { docs } = await backend.database.slots.where('siteId', '==', site.id).get();
  return docs.map((snapshot) => snapshot.data().localDate).sort();
}

async function selectScheduleAction(page, label) {
  await getButton(page, 'Schedule options').click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
}

test('pausing a schedule removes its upcoming cleanings', async ({ page }) => {
  const { site } = await openScheduledSite(page);

  await selectScheduleAction(page, 'Pause');

  await expect(getVisibleText(page, 'Paused')).toBeVisible();
  await expect.poll(() => listSlotDates(site)).toEqual([]);
});

test('resuming a schedule restores its upcoming cleanings', async ({ page }) => {
  const { site, today, tomorrow } = await openScheduledSite(page, { active: false });

  await selectScheduleAction(page, 'Resume');

  await expect.poll(() => listSlotDates(site)).toEqual([today, tomorrow]);
});

test('a deleted schedule leaves the list', async ({ page }) => {
  await openScheduledSite(page);

  await selectScheduleAction(page, 'Delete schedule');
  await confirmDialog(page, 'Delete schedule');

  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('a date closed on the calendar has no cleanings', async ({ page }) => {
  const { site, today, tomorrow } = await openScheduledSite(page);
  await selectMenuEntry(page, 'Closed dates');

  await pressCalendarDay(page, today);
  await getButton(page, 'Save closed dates').click();

  await expect(getCard(page, 'Closed dates')).toBeVisible();
  expect(await listSlotDates(site)).toEqual([tomorrow]);
});
