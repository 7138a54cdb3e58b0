import { getButton } from './fixtures';
import { getManagerTranslator } from './managerApp';

const TEST_ID_PREFIX = 'calendar-day-';

function getMonthIndex(localDate) {
  const [year, month] = localDate.split('-').map(Number);
  return year * 12 + month;
}

/** Pages the open calendar to the month of `localDate`, and taps that date. */
export async function pressCalendarDay(page, localDate, language = 'en') {
  const firstDay = page.getByTestId(new RegExp(`^${TEST_ID_PREFIX}`)).first();
  const monthStart = (await firstDay.getAttribute('data-testid')).replace(TEST_ID_PREFIX, '');
  const monthOffset = getMonthIndex(localDate) - getMonthIndex(monthStart);
  const direction = monthOffset < 0 ? 'previous' : 'next';
  const buttonName = getManagerTranslator(language)(`reports.calendar.${direction}Month`);

  for (let pressCount = 0; pressCount < Math.abs(monthOffset); pressCount += 1) {
    await getButton(page, buttonName).click();
  }
  await page.getByTestId(TEST_ID_PREFIX + localDate).click();
}
