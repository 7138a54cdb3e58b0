export { getDeviceTimeZone } from '@tidystamp/client';
