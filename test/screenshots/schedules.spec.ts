import { addLocalDays, getLocalDate, LANGUAGES } from '@tidystamp/domain';
import { createSchedule, createZone } from '../../dev/data/builders';
import { pressCalendarDay } from '../support/browser/calendar';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { LONG_ZONE_NAME } from '../support/browser/longNames';
import { getManagerTranslator } from '../support/browser/managerApp';
import { closeSheetWith, openPicker, openSchedulesTab } from '../support/browser/scheduleSteps';
import { createGym } from '../support/browser/siteFixtures';
import { selectMenuEntry } from '../support/browser/siteScreens';

const ZONE_TYPES_BY_NAME = {
  Lobby: 'lobby',
  'Locker room': 'locker_room',
  'Restroom 1': 'restroom',
  [LONG_ZONE_NAME]: 'restroom',
};
const PAUSED_NIGHT_SHIFT = {
  windowStart: '22:00',
  windowEnd: '02:00',
  endsNextDay: true,
  intervalMin: null,
  active: false,
};

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`schedules (${language})`, async ({ page }) => {
    const captureState = (name) => captureScreen(page, `manager/${name}`, language);
    const closePicker = () => closeSheetWith(page, t('common:actions.done'));
    const { manager, site } = await createGym({ language, zoneNames: [] });
    await openSchedulesTab(page, { manager, site });
    await page.getByText(t('schedules.noZonesTitle')).waitFor();
    await captureState('schedules-no-zones');

    const zones = [];
    for (const [name, type] of Object.entries(ZONE_TYPES_BY_NAME)) {
      zones.push(await createZone(manager, site, { name, type }));
    }
    await page.getByText(t('schedules.emptyTitle')).waitFor();
    await captureState('schedules-empty');

    await getButton(page, t('schedules.addSchedule')).click();
    await captureState('schedule-form-new');
    await page.getByRole('checkbox').first().click();
    await page.getByRole('checkbox').last().click();
    await page.getByText(t('schedules.preview.pastNote')).waitFor();
    await captureState('schedule-form-preview');

    await openPicker(page, t('schedules.form.zones', { siteName: site.name }));
    await captureState('schedule-form-zones');
    await closePicker();

    await openPicker(page, t('schedules.form.from'));
    await captureState('schedule-form-time');
    await closePicker();

    await openPicker(page, t('schedules.form.grace'));
    await captureState('schedule-form-grace');
    await closePicker();

    await openPicker(page, t('schedules.form.repeat'));
    await page.getByLabel(t('schedules.form.customMinutes')).fill('5');
    await getButton(page, t('common:actions.done')).click();
    await captureState('schedule-form-interval-invalid');
    await page.getByLabel(t('schedules.form.customMinutes')).fill('45');
    await closePicker();

    await page.getByRole('switch').click();
    await captureState('schedule-form-invalid');
    await page.getByRole('switch').click();

    await getButton(page, t('schedules.form.save')).click();
    await page.getByRole('alertdialog').waitFor();
    await captureState('schedules-notification-prompt');
    await getButton(page, t('alerts.permission.decline')).click();

    await createSchedule(manager, zones.slice(3), PAUSED_NIGHT_SHIFT);
    await selectMenuEntry(page, t('sites.closedDates'), language);
    const today = getLocalDate(new Date(), site.timeZone);
    await pressCalendarDay(page, addLocalDays(today, 2), language);
    await pressCalendarDay(page, addLocalDays(today, 3), language);
    await page.getByText(t('schedules.form.savedToast')).waitFor({ state: 'hidden' });
    await captureState('closed-dates');
    await getButton(page, t('schedules.closedDates.save')).click();
    await page.getByText(t('schedules.closedDates.savedToast')).waitFor();
    await captureState('schedules-list');

    await getButton(page, t('schedules.options')).first().click();
    await page.getByText(t('schedules.closedDates.savedToast')).waitFor({ state: 'hidden' });
    await captureState('schedules-menu');
    await closeSheetWith(page, t('schedules.delete'));
    await captureState('schedules-delete');
  });

  test(`schedule deleted on another phone (${language})`, async ({ page }) => {
    const { manager, site, zones } = await createGym({ language });
    const { id: scheduleId } = await createSchedule(manager, zones);
    await openSchedulesTab(page, { manager, site });
    await getButton(page, t('schedules.options')).click();
    await closeSheetWith(page, t('schedules.edit'));
    await manager.callFunction('deleteSchedule', { scheduleId });
    await page.getByText(t('schedules.deletedTitle')).waitFor();
    await captureScreen(page, 'manager/schedule-form-deleted', language);
  });
}
