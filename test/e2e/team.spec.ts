import { parseInviteLink } from '@tidystamp/domain';
import { createManager, createSite, generateEmail } from '../../dev/data/builders';
import { listMail } from '../support/backend/mailInbox';
import { getField } from '../support/browser/accountSteps';
import { expect, getButton, test } from '../support/browser/fixtures';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { decodeQrCodes } from '../support/pdf';

async function addSpanishMember(page, email) {
  const manager = await createManager();
  await createSite(manager);
  await signIn(page, manager);
  await openDrawerEntry(page, 'Team');
  await getButton(page, 'Add member').click();
  await getField(page, 'Name').fill('Rosa Ortega');
  await getField(page, 'Email').fill(email);
  await page.getByRole('radio', { name: 'Español' }).click();
  await getButton(page, 'Save member').click();
  return manager;
}

test('a new member gets the access link by email in their language', async ({ page }) => {
  const email = generateEmail('rosa');
  await addSpanishMember(page, ` ${email.toUpperCase()} `);

  await getButton(page, 'Send by email').click();

  await expect(page.getByText(`Link sent to ${email}.`)).toBeVisible();
  await expect(page.getByText('The link works until')).toBeVisible();
  expect(await listMail(email)).toMatchObject([
    { subject: 'Tu enlace de acceso para Brightside Cleaning' },
  ]);
});

test('a rejected email shows an inline failure with Resend', async ({ page }) => {
  await addSpanishMember(page, 'rosa@rejected.example');

  await getButton(page, 'Send by email').click();

  await expect(page.getByText("The email couldn't be sent.")).toBeVisible();
  const resendRequest = page.waitForRequest('**/sendInviteEmail');
  await getButton(page, 'Resend email').click();
  await resendRequest;
});

test("the link's QR code signs the member in", async ({ page }) => {
  const manager = await addSpanishMember(page, generateEmail('rosa'));

  await getButton(page, 'Show link as QR code').click();
  const qrCode = page.getByRole('img', { name: 'QR code of the access link' });
  const [inviteUrl] = decodeQrCodes(await qrCode.screenshot());

  const { inviteCode } = parseInviteLink(inviteUrl, 'member');
  expect(await manager.callFunction('issueMemberToken', { inviteCode })).toMatchObject({
    memberName: 'Rosa Ortega',
  });
});
