export { phoneAuthPersistence as authPersistence } from '@tidystamp/client/phoneAuthPersistence';
export { phoneAdapters as deviceAdapters } from '@tidystamp/manager/device/phoneAdapters';
export { Fragment as AppWrapper } from 'react';
