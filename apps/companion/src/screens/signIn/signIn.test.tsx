import { screen } from '@testing-library/react-native';
import { createCallError } from '../../testSupport/createTestPhone';
import {
  presentCode,
  pressButton,
  renderApp,
  setOnline,
  settleApp,
} from '../../testSupport/renderApp';
import { buildLabel } from '../../testSupport/sampleAssignments';

const INVITE_CODE = 'A'.repeat(32);
const APP_LINK = `tidystamp://join?member=${INVITE_CODE}`;
const PAGE_LINK = `https://example.com/invite?lang=en#member=${INVITE_CODE}`;
const DAN_INVITE = { customToken: 'dan', memberId: 'dan', memberName: 'Dan Weber', language: 'en' };

async function pasteText(text) {
  jest.requireMock('expo-clipboard').getStringAsync.mockResolvedValue(text);
  await pressButton('Paste my link');
}

async function queueScan(app) {
  await setOnline(false);
  await app.tapTag(buildLabel('Lobby'));
  await pressButton('Done');
}

test('signs in from a pasted message', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await pasteText(`[9:14] Alex: Hi Rosa, open this:\n${PAGE_LINK}. Thanks!`);

  expect(server.issueMemberToken).toHaveBeenCalledWith({ inviteCode: INVITE_CODE });
  expect(screen.getByText('Hi, Rosa')).toBeOnTheScreen();
});

test("signs in from the QR code on the manager's screen", async () => {
  await renderApp({ isSignedIn: false });
  await pressButton("Scan my manager's screen");

  await presentCode(PAGE_LINK);

  expect(screen.getByText('Hi, Rosa')).toBeOnTheScreen();
});

test("starts in the member's language", async () => {
  const { server, openLink } = await renderApp({ isSignedIn: false });
  server.issueMemberToken.mockResolvedValue({ ...DAN_INVITE, language: 'es' });

  await openLink(APP_LINK);

  expect(screen.getByText('Escanear zona')).toBeOnTheScreen();
});

test('keeps a language that was chosen on Welcome', async () => {
  const { openLink } = await renderApp({ isSignedIn: false });
  await pressButton('Español', 'radio');

  await openLink(APP_LINK);

  expect(screen.getByText('Hola, Rosa')).toBeOnTheScreen();
});

test.each([
  ['See you at 8', /no link to paste/],
  [PAGE_LINK.slice(0, -5), /Part of this link is missing/],
])('explains the pasted text %j', async (text, expectedMessage) => {
  await renderApp({ isSignedIn: false });

  await pasteText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['failed-precondition', 'invite_expired', /has expired/],
  ['permission-denied', 'session_revoked', /canceled this link/],
  ['permission-denied', 'member_disabled', /access is turned off/],
  ['not-found', 'invite_not_found', /don't recognize this link/],
  ['internal', undefined, /need internet/],
])('explains %s (%s) and stays signed out', async (code, reason, expectedMessage) => {
  const { server, auth, openLink } = await renderApp({ isSignedIn: false });
  server.issueMemberToken.mockRejectedValue(createCallError(code, reason));

  await openLink(APP_LINK);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(auth.currentUser).toBeNull();
});

test("ignores the current session's own link", async () => {
  const { server, openLink } = await renderApp({ isSignedIn: false });
  await openLink(APP_LINK);

  await openLink(APP_LINK);

  expect(server.issueMemberToken).toHaveBeenCalledTimes(1);
});

test('keeps the session when an expired link is opened', async () => {
  const { server, openLink } = await renderApp();
  server.issueMemberToken.mockRejectedValue(
    createCallError('failed-precondition', 'invite_expired'),
  );

  await openLink(APP_LINK);

  expect(screen.getByText(/has expired/)).toBeOnTheScreen();
  expect(screen.getByText('Hi, Rosa')).toBeOnTheScreen();
});

test("keeps the session when a switch to another member's link is cancelled", async () => {
  const { server, auth, memberId, openLink } = await renderApp();
  server.issueMemberToken.mockResolvedValue(DAN_INVITE);
  await openLink(APP_LINK);
  expect(screen.getByText('Switch to Dan Weber?')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(auth.currentUser.uid).toBe(`member:${memberId}`);
});

test("sends none of the previous member's scans after a switch", async () => {
  const app = await renderApp();
  await queueScan(app);
  app.server.issueMemberToken.mockResolvedValue(DAN_INVITE);
  await app.openLink(APP_LINK);

  await pressButton('Switch');
  await setOnline(true);

  expect(app.auth.currentUser.uid).toBe('member:dan');
  expect(app.server.submitScan).not.toHaveBeenCalled();
});

describe('a revocation that an upload discovers', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await queueScan(app);
    app.server.submitScan.mockRejectedValueOnce(
      createCallError('permission-denied', 'session_revoked'),
    );
    await setOnline(true);
  });

  test('signs out and says why', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/canceled this link/);
  });

  test('keeps the scan, which a new link sends', async () => {
    await app.openLink(APP_LINK);
    await pressButton('History', 'tab');

    expect(screen.getByTestId('history-row')).toHaveTextContent(/Lobby.*Sent/);
  });
});

test('ignores a revocation of the session that a new link has replaced', async () => {
  const app = await renderApp();
  let rejectCall;
  app.server.submitScan.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectCall = reject)),
  );
  await app.tapTag(buildLabel('Lobby'));
  await app.openLink(APP_LINK);

  rejectCall(createCallError('permission-denied', 'session_revoked'));
  await settleApp();

  expect(app.auth.currentUser).not.toBeNull();
});

test('opens Today while Firebase Auth is still waiting for the network', async () => {
  const { auth, remountApp } = await renderApp();
  auth.authStateReady = () => new Promise(() => {});

  await remountApp();

  expect(screen.getByText('Hi, Rosa')).toBeOnTheScreen();
});

test('warns before signing out with a waiting scan', async () => {
  await queueScan(await renderApp());
  await pressButton('Settings', 'tab');

  await pressButton('Sign out');

  expect(screen.getByText(/^1 scan or report hasn't been sent/)).toBeOnTheScreen();
});
