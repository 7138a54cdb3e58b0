import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFirestoreMediaStore } from './adapters/firestoreMediaStore';
import { createSmtpMailSender } from './adapters/smtpMailSender';
import { createWebhookPushSender } from './adapters/webhookPushSender';
import { createFunctions } from './createFunctions';
import { createDatabase } from './database/createDatabase';

const invitePageUrl = defineString('INVITE_PAGE_URL');
const mailSenderAddress = defineString('MAIL_SENDER_ADDRESS');
const pushWebhookUrl = defineString('PUSH_WEBHOOK_URL', { default: '' });
const managerAppStoreUrl = defineString('MANAGER_APP_STORE_URL', { default: '' });
const managerPlayStoreUrl = defineString('MANAGER_PLAY_STORE_URL', { default: '' });
const companionAppStoreUrl = defineString('COMPANION_APP_STORE_URL', { default: '' });
const companionPlayStoreUrl = defineString('COMPANION_PLAY_STORE_URL', { default: '' });
const smtpUrl = defineSecret('SMTP_URL');
const pushWebhookSecret = defineSecret('PUSH_WEBHOOK_SECRET');

setGlobalOptions({ secrets: [smtpUrl, pushWebhookSecret] });

const app = initializeApp();
const firestore = getFirestore(app);

export default createFunctions({
  database: createDatabase(firestore),
  auth: getAuth(app),
  mediaStore: createFirestoreMediaStore(firestore),
  pushSender: createWebhookPushSender(() => ({
    webhookUrl: pushWebhookUrl.value(),
    bearerSecret: pushWebhookSecret.value(),
  })),
  mailSender: createSmtpMailSender(() => ({
    smtpUrl: smtpUrl.value(),
    senderAddress: mailSenderAddress.value(),
  })),
  getCurrentTime: () => new Date(),
  getInviteSettings: () => ({
    invitePageUrl: invitePageUrl.value(),
    storeUrls: {
      member: {
        appStoreUrl: companionAppStoreUrl.value(),
        playStoreUrl: companionPlayStoreUrl.value(),
      },
      supervisor: {
        appStoreUrl: managerAppStoreUrl.value(),
        playStoreUrl: managerPlayStoreUrl.value(),
      },
    },
  }),
});
