export { phoneAuthPersistence as authPersistence } from '@tidystamp/client/phoneAuthPersistence';
export { defineBackgroundUploadTask } from '@tidystamp/companion/device/backgroundUploadTask';
export { phoneAdapters as deviceAdapters } from '@tidystamp/companion/device/phoneAdapters';
