import { buildInviteUrl, INVITE_APP_URL_PREFIXES, parseInviteLink } from './inviteLinks';

const inviteCode = 'aB3dE5fG7hJ1kL2mN4pQ6rS8tU0vW9xY';
const url = buildInviteUrl({
  invitePageUrl: 'https://example.com/join',
  kind: 'member',
  inviteCode,
  language: 'es',
});

test.each([
  ['the page URL', url],
  ['the app URL', INVITE_APP_URL_PREFIXES.member + inviteCode],
  ['a whole chat message', `[2:41 PM] Alex: Hola, Rosa:\r\n${url}.\r\nGracias`],
  ['a percent-encoded redirect', `https://example.org/?url=${encodeURIComponent(url)}&id=1`],
  ['a URL with a zero-width space', `${url.slice(0, -5)}\u200B${url.slice(-5)}`],
])('finds the code in %s', (_description, text) => {
  expect(parseInviteLink(text, 'member')).toEqual({ status: 'complete', inviteCode });
});

test('reports a truncated code as incomplete', () => {
  expect(parseInviteLink(url.slice(0, -1), 'member')).toEqual({ status: 'incomplete' });
});

test('reports a link of the other kind as absent', () => {
  expect(parseInviteLink(url, 'supervisor')).toEqual({ status: 'absent' });
});
