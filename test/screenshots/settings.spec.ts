import { LANGUAGES } from '@tidystamp/domain';
import { subDays } from 'date-fns/subDays';
import { createManager, createSite, createSupervisor } from '../../dev/data/builders';
import { getField } from '../support/browser/accountSteps';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { LONG_PERSON_NAME } from '../support/browser/longNames';
import { getManagerTranslator, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { getCard } from '../support/browser/siteScreens';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  async function captureAndClose(page, screenName) {
    await captureScreen(page, `manager/${screenName}`, language);
    await getButton(page, t('common:actions.close')).click();
  }

  test(`settings (${language})`, async ({ page }) => {
    await signIn(page, await createManager({ language }));
    await openDrawerEntry(page, 'Settings', language);
    await getCard(page, 'Alex Kim').click();
    await captureAndClose(page, 'profile-form');
    await captureScreen(page, 'manager/settings', language);
    await getCard(page, t('settings.deletion.title')).click();
    await captureAndClose(page, 'delete-account');

    await page.getByText(/^Tidystamp \d/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'manager/settings-end', language);

    await getCard(page, t('settings.password.title')).click();
    await getField(page, t('settings.password.current')).fill('wrong password');
    await getField(page, t('settings.password.new')).fill('a new password');
    await getButton(page, t('settings.password.submit')).click();
    await page.getByText(t('settings.wrongPassword')).waitFor();
    await captureScreen(page, 'manager/password-form-error', language);
  });

  test(`supervisors (${language})`, async ({ page }) => {
    const manager = await createManager({ language });
    const sites = [
      await createSite(manager),
      await createSite(manager, { name: 'Harbor Offices' }),
    ];
    const siteIds = [sites[0].id];
    await signIn(page, manager);
    await openDrawerEntry(page, 'Settings', language);
    await getCard(page, t('supervisors.title')).click();
    await page.getByText(t('supervisors.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/supervisors-empty', language);
    await getButton(page, t('supervisors.invite.title')).click();
    await captureAndClose(page, 'supervisor-form-invite');
    await getButton(page, t('common:actions.back')).click();

    await createSupervisor(manager, sites);
    await createSupervisor(manager, [], { name: LONG_PERSON_NAME });
    await manager.callFunction('inviteSupervisor', { email: 'jordan@example.com', siteIds });
    await manager.createCallerAt(subDays(new Date(), 20))('inviteSupervisor', {
      email: 'priya@example.com',
      siteIds,
    });
    await getCard(page, t('supervisors.title')).click();
    await getCard(page, 'priya@example.com').waitFor();
    await captureScreen(page, 'manager/supervisors', language);
    await getCard(page, 'Sam Rivera').click();
    await captureAndClose(page, 'supervisor-form-edit');
    await getCard(page, 'priya@example.com').click();
    await captureScreen(page, 'manager/supervisors-invite-actions', language);
  });
}
