export * from './AccountQueryProvider';
export type { BuildInfo } from './configuration';
export { reportError } from './crashReporting';
export * from './deviceLanguage';
export type { FirebaseClient } from './firebaseClient';
export * from './networkState';
