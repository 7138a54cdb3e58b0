import { initializeApp, type App } from 'firebase-admin/app';

export function initializeAdminApp(projectId: string, appName?: string): App {
  // With a serviceAccountId, createCustomToken does not query the cloud metadata server.
  return initializeApp({ projectId, serviceAccountId: 'emulator@tidystamp.example' }, appName);
}
