import { createSmtpMailSender } from '@tidystamp/functions/adapters/smtpMailSender';
import { createDatabase } from '@tidystamp/functions/database/createDatabase';
import type { Dependencies } from '@tidystamp/functions/dependencies';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctionUrl } from '../backend/emulatorApi';
import { MEDIA_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST, PORTS } from '../environment';
import { createDirectoryMediaStore } from './directoryMediaStore';
import { createInMemoryPushSender } from './inMemoryPushSender';

const UNPUBLISHED_STORE_URLS = { appStoreUrl: '', playStoreUrl: '' };

export function createDevelopmentDependencies(app: App): Dependencies {
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    pushSender: createInMemoryPushSender(),
    mediaStore: createDirectoryMediaStore(MEDIA_DIRECTORY),
    mailSender: createSmtpMailSender(() => ({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      senderAddress: 'no-reply@tidystamp.example',
    })),
    getCurrentTime: () => new Date(),
    getInviteSettings: () => ({
      invitePageUrl: getFunctionUrl('serveInvitePage', process.env.PUBLIC_HOST),
      storeUrls: { member: UNPUBLISHED_STORE_URLS, supervisor: UNPUBLISHED_STORE_URLS },
    }),
  };
}
