import { object, string, type InferType } from 'yup';

const requiredSetting = string().required('Build setting ${path} is missing');

/** The settings in the app config's `extra`, named after their environment variables. */
const configurationSchema = object({
  FIREBASE_API_KEY: requiredSetting,
  FIREBASE_PROJECT_ID: requiredSetting,
  FIREBASE_APP_ID: requiredSetting,
  SENTRY_DSN: string(),
  PRIVACY_URL: string(),
  SUPPORT_URL: string(),
});

export type Configuration = InferType<typeof configurationSchema>;

/** What an app's Settings screen shows about its build. */
export interface BuildInfo {
  version: string;
  privacyUrl?: string;
  supportUrl?: string;
}

export function parseConfiguration(extra: unknown): Configuration {
  return configurationSchema.validateSync(extra);
}
