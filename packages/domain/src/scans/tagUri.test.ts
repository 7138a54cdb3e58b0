import { buildTagUri, parseTagUri } from './tagUri';

const TAG_TOKEN = 'Qp4sT9aB3dE5fG7hJ1kL2m';

test('parses the token of a built URI', () => {
  expect(parseTagUri(buildTagUri(TAG_TOKEN))).toBe(TAG_TOKEN);
});

test.each([TAG_TOKEN, 'tidystamp://z/short', `https://example.com/tidystamp://z/${TAG_TOKEN}`])(
  'returns null for the payload %s',
  (payload) => {
    expect(parseTagUri(payload)).toBeNull();
  },
);
