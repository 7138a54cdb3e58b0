import { LANGUAGES } from '@tidystamp/domain';
import { createCleaner, createManager } from '../../dev/data/builders';
import { seedCompany } from '../../dev/data/seedCompany';
import { getField } from '../support/browser/accountSteps';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { LONG_PERSON_NAME } from '../support/browser/longNames';
import { getManagerTranslator, openDrawerEntry, signIn } from '../support/browser/managerApp';
import { confirmDialog, getCard, openCard } from '../support/browser/siteScreens';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  test(`first member (${language})`, async ({ page }) => {
    await signIn(page, await createManager({ language }));
    await openDrawerEntry(page, 'Team', language);
    await page.getByText(t('team.emptyTitle')).waitFor();
    await captureScreen(page, 'manager/team-empty', language);

    await getButton(page, t('team.addMember')).click();
    await getButton(page, t('team.form.submit')).click();
    await captureScreen(page, 'manager/member-form-invalid', language);
  });

  test(`team (${language})`, async ({ page, context }) => {
    const { manager, supervisor, sites } = await seedCompany({ language, historyDays: 1 });
    await createCleaner(manager, sites, {
      name: LONG_PERSON_NAME,
      email: 'maria@rejected.example',
    });
    await signIn(page, manager);
    await openDrawerEntry(page, 'Team', language);
    await getCard(page, 'Dan Weber').waitFor();
    await captureScreen(page, 'manager/team', language);

    await openCard(page, 'Rosa Ortega');
    await captureScreen(page, 'manager/member-detail', language);
    await getButton(page, t('team.link.showQrCode')).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'manager/member-detail-qr-code', language);
    await getButton(page, t('common:actions.close')).click();
    await getButton(page, t('team.form.editTitle')).click();
    await captureScreen(page, 'manager/member-form', language);
    await getButton(page, t('team.form.submit')).click();
    await getButton(page, t('common:actions.back')).click();

    await openCard(page, LONG_PERSON_NAME);
    await getButton(page, t('team.link.sendByEmail')).click();
    await getButton(page, t('team.link.resendEmail')).waitFor();
    await captureScreen(page, 'manager/member-detail-email-failed', language);
    await getCard(page, t('team.disable.title')).click();
    await captureScreen(page, 'manager/member-detail-disable', language);
    await confirmDialog(page, t('team.disable.title'));
    await getButton(page, t('team.enable.action')).waitFor();
    await captureScreen(page, 'manager/member-detail-disabled', language);

    await page.evaluate(() => localStorage.clear());
    await signIn(page, supervisor);
    await openDrawerEntry(page, 'Team', language);
    await openCard(page, 'Dan Weber');
    await captureScreen(page, 'manager/member-detail-supervisor', language);
    await getButton(page, t('common:actions.back')).click();
    await context.setOffline(true);
    await getField(page, t('team.search')).fill('Zoe');
    await captureScreen(page, 'manager/team-offline-no-results', language);
  });
}
