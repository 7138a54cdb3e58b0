import { runInNewContext } from 'node:vm';
import { PAGE_SCRIPT } from './invitePageAssets';
import { createHash } from 'node:crypto';
import { INVITE_PAGE_HEADERS, renderInvitePage } from './renderInvitePage';

const EMPTY_STORE_URLS = { appStoreUrl: '', playStoreUrl: '' };

function renderPage(language, memberStoreUrls = EMPTY_STORE_URLS) {
  return renderInvitePage(language, {
    storeUrls: { member: memberStoreUrls, supervisor: EMPTY_STORE_URLS },
  });
}

test.each([
  ['en', 'Open the app'],
  ['es', 'Abrir la app'],
])('renders the page in %s', (language, expectedLabel) => {
  expect(renderPage(language)).toContain(expectedLabel);
});

test('links only the configured stores', () => {
  const html = renderPage('en', {
    appStoreUrl: '',
    playStoreUrl: 'https://store.example/?id=crew&hl=en',
  });

  expect(html.match(/(href|src)="[^"]*"/g)).toEqual([
    'href="https://store.example/?id=crew&amp;hl=en"',
  ]);
});

test.each(['script', 'style'])('allows only its own inline %s', (tagName) => {
  const [, source] = new RegExp(`<${tagName}>(.*)</${tagName}>`, 's').exec(renderPage('en'));
  const hash = createHash('sha256').update(source).digest('base64');

  expect(INVITE_PAGE_HEADERS['Content-Security-Policy']).toContain(
    `${tagName}-src 'sha256-${hash}';`,
  );
});

test('opens the app with the invite code and the time of the tap', () => {
  const inviteCode = 'A'.repeat(32);
  const link = {};
  runInNewContext(PAGE_SCRIPT, {
    location: { hash: `#member=${inviteCode}` },
    document: { querySelectorAll: () => [], querySelector: () => link },
    addEventListener: jest.fn(),
    Date: { now: () => 123 },
  });

  link.onclick();

  expect(link.href).toBe(`tidystamp://join?member=${inviteCode}&openedAt=123`);
});
