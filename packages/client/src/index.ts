export * from './AccountQueryProvider';
export type { BuildInfo } from './configuration';
export { reportError } from './crashReporting';
export * from './deviceLocale';
export type { FirebaseClient } from './firebaseClient';
export * from './networkState';
