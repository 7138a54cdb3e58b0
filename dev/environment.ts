/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-tidystamp';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  mailInbox: 8025,
  printService: 8026,
  managerPreview: 8081,
  companionPreview: 8082,
} as const;
