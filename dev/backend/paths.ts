import path from 'node:path';

/** Also correct in the bundle in `DEV_FUNCTIONS_DIRECTORY`, which is as deep as this directory. */
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const DEV_FUNCTIONS_DIRECTORY = 'build/dev-functions';
export const EMULATOR_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/emulators');
export const EMULATOR_LOG_PATH = path.join(EMULATOR_DIRECTORY, 'emulators.log');
export const MEDIA_DIRECTORY = path.join(EMULATOR_DIRECTORY, 'media');
