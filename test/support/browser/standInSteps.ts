import { getButton } from './fixtures';

export function grantNotifications(page) {
  return page.addInitScript(() =>
    localStorage.setItem('standIn:notificationPermission', 'granted'),
  );
}

export function getStandIn(page, title) {
  return page.getByRole('complementary', { name: title });
}

export function answerStandIn(page, title, choice) {
  return getButton(getStandIn(page, title), choice).click();
}

export async function tapPush(page, pushMessage) {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('standIn:push', { detail })),
    pushMessage,
  );
  await answerStandIn(page, 'Push notification', 'Open');
}

export async function launchFromPush(page, pushData) {
  await page.evaluate(
    (data) => localStorage.setItem('standIn:tappedPush', JSON.stringify(data)),
    pushData,
  );
  await page.reload();
}
