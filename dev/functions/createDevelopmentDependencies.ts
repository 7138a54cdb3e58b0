import { FUNCTIONS_REGION } from '@tidystamp/domain';
import { createSmtpMailSender } from '@tidystamp/functions/adapters/smtpMailSender';
import { createDatabase } from '@tidystamp/functions/database/createDatabase';
import type { Dependencies } from '@tidystamp/functions/dependencies';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { MEDIA_DIRECTORY } from '../backend/paths';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';
import { createDirectoryMediaStore } from './directoryMediaStore';
import { createInMemoryPushSender } from './inMemoryPushSender';

const UNPUBLISHED_STORE_URLS = { appStoreUrl: '', playStoreUrl: '' };

export function createDevelopmentDependencies(app: App): Dependencies {
  const publicHost = process.env.PUBLIC_HOST ?? LOOPBACK_HOST;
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
      invitePageUrl: `http://${publicHost}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/serveInvitePage`,
      storeUrls: { member: UNPUBLISHED_STORE_URLS, supervisor: UNPUBLISHED_STORE_URLS },
    }),
  };
}
