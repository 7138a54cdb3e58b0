import * as Sentry from '@sentry/react-native';
import { TAG_TOKEN_LENGTH } from '@tidystamp/domain';

const SENSITIVE_PATTERNS = [
  // A server error ends with the rejected value, which can be an issue's text.
  /(?:, got |final value was: )[^]*/g,
  /[^\s@]+@[^\s@]+/g,
  // Tag tokens, and invite codes, which are longer.
  new RegExp(`[A-Za-z0-9]{${TAG_TOKEN_LENGTH},}`, 'g'),
];

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result?.replace(pattern, '[redacted]'),
    text,
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { extra, request, user, ...retainedFields } = event;
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...retainedFields,
    message: redactText(event.message),
    exception: { values: exceptions },
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  // Breadcrumbs would record opened links, console output and the labels of touched rows.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEvent });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
