import { LANGUAGES } from '@tidystamp/domain';
import { createManager, createSupervisor, generateEmail } from '../../dev/data/builders';
import {
  createAuthAccount,
  getField,
  getHeading,
  launchWithInvite,
  markDeletionStarted,
  submitSignIn,
} from '../support/browser/accountSteps';
import { captureScreen } from '../support/browser/captureScreen';
import { getButton, test } from '../support/browser/fixtures';
import { getManagerTranslator, MANAGER_URL } from '../support/browser/managerApp';

for (const language of LANGUAGES) {
  const t = getManagerTranslator(language);

  async function captureWithText(page, screenName, text) {
    await page.getByText(text).filter({ visible: true }).waitFor();
    await captureScreen(page, `manager/${screenName}`, language);
  }

  test.describe(language, () => {
    test.use({ locale: language });

    test('signed out', async ({ page }) => {
      await page.goto(MANAGER_URL);
      await captureWithText(page, 'sign-in', t('auth.headline'));
      await submitSignIn(page, generateEmail('alex'), { language });
      await captureWithText(page, 'sign-in-error', t('common:failures.wrong_credentials'));

      await getButton(page, t('auth.forgotPassword')).click();
      await captureWithText(page, 'forgot-password', t('auth.reset.introduction'));
      await getButton(page, t('auth.reset.submit')).click();
      await captureWithText(page, 'forgot-password-sent', t('auth.reset.sentTitle'));
      await getButton(page, t('common:actions.done')).click();

      await getButton(page, t('auth.createAccount')).click();
      await captureWithText(page, 'create-account', t('auth.invitedHint'));
      await getField(page, t('auth.password')).fill('short');
      await getButton(page, t('auth.createAccount')).click();
      await captureWithText(
        page,
        'create-account-invalid',
        t('common:validation.password_too_short'),
      );
    });

    test('joining', async ({ page }) => {
      const manager = await createManager({ language });
      const { email } = await createAuthAccount();
      const { inviteCode } = await manager.callFunction('inviteSupervisor', { email, siteIds: [] });

      await launchWithInvite(page, inviteCode);
      await captureWithText(page, 'join', email);
      await getField(page, t('auth.name')).fill('Sam Rivera');
      await getField(page, t('auth.password')).fill('another password');
      await getButton(page, t('auth.join.submit')).click();
      await captureWithText(page, 'join-wrong-password', t('auth.join.wrongPassword'));

      await launchWithInvite(page, inviteCode.slice(0, 10));
      await captureWithText(page, 'join-incomplete', t('auth.join.incompleteLink'));

      await page.goto(MANAGER_URL);
      await submitSignIn(page, manager.email, { language });
      await getHeading(page, t('shell.entries.Sites')).waitFor();
      await launchWithInvite(page, inviteCode);
      await captureWithText(page, 'join-other-account', t('auth.join.otherAccountTitle'));
    });

    test('no organization', async ({ page }) => {
      const manager = await createManager({ language });
      const supervisor = await createSupervisor(manager, []);
      await manager.callFunction('removeSupervisor', { userId: supervisor.userId });
      await page.goto(MANAGER_URL);
      await submitSignIn(page, supervisor.email, { language });
      await captureWithText(page, 'access-removed', t('auth.removed.title'));

      await getButton(page, t('settings.deletion.title')).click();
      await captureWithText(page, 'delete-account-no-organization', t('settings.deletion.submit'));
      await getButton(page, t('common:actions.back')).click();
      await getButton(page, t('auth.removed.createOrganization')).click();
      await captureWithText(page, 'create-organization', t('auth.organization.title'));

      await getButton(page, t('auth.signOut')).click();
      await markDeletionStarted(manager);
      await submitSignIn(page, manager.email, { language });
      await captureWithText(page, 'delete-account-resume', t('settings.deletion.resumeTitle'));

      await getButton(page, t('auth.signOut')).click();
      await page.route(/google\.firestore/, (route) => route.abort());
      await submitSignIn(page, supervisor.email, { language });
      await captureWithText(page, 'account-offline', t('shell.notCachedTitle'));
    });
  });
}
