import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from './crashReporting';

beforeEach(() => jest.clearAllMocks());

function getSentryOptions() {
  startCrashReporting('https://key@sentry.example/1');
  return Sentry.init.mock.calls[0][0];
}

test('does not start Sentry without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('starts Sentry with the DSN', () => {
  expect(getSentryOptions().dsn).toBe('https://key@sentry.example/1');
});

test('records no breadcrumbs', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

test.each([
  ['an invite code', 'Cannot open tidystamp://join?member=', 'aB3dE5fG7hJ1kL2mN4pQ6rS8tU0vW9xY'],
  ['a tag token', 'Cannot write tidystamp://z/', 'Qp4sT9aB3dE5fG7hJ1kL2m'],
  ['an email', 'No account for ', 'rosa@example.com'],
  ['issue text', 'text must have at most 1000 characters, got ', 'The left sink leaks'],
])('removes %s from an event', (_description, prefix, sensitiveText) => {
  const text = prefix + sensitiveText;

  const event = getSentryOptions().beforeSend({
    message: text,
    exception: { values: [{ value: text }] },
    extra: { text },
    request: { url: text },
    user: { email: text },
  });

  expect(JSON.stringify(event)).not.toContain(sensitiveText);
});

test('keeps an exception that has no sensitive text', () => {
  const exception = { values: [{ type: 'TypeError', value: 'zone is undefined' }] };

  expect(getSentryOptions().beforeSend({ exception }).exception).toEqual(exception);
});
