import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createWebhookPushSender } from './webhookPushSender';

const TOKENS = ['ios:first', 'android:second'];

let server, reply, receivedRequests;

beforeEach(async () => {
  reply = { status: 204, contentType: 'text/plain', body: '' };
  receivedRequests = [];
  server = createServer(async (request, response) => {
    receivedRequests.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => once(server.close(), 'close'));

function sendPush(webhookUrl = `http://127.0.0.1:${server.address().port}/`) {
  const pushSender = createWebhookPushSender(() => ({ webhookUrl, bearerSecret: 'secret' }));
  return pushSender.send(TOKENS, 'Title', 'Body', { type: 'missed' });
}

test('posts the message with the bearer secret', async () => {
  await sendPush();

  expect(receivedRequests).toEqual([
    {
      authorization: 'Bearer secret',
      body: { tokens: TOKENS, title: 'Title', body: 'Body', data: { type: 'missed' } },
    },
  ]);
});

test.each([
  ['text/plain', 'OK'],
  ['application/json', ''],
  ['application/json', '{"sent":2}'],
])('reads the %s reply %j as a success', async (contentType, body) => {
  reply = { status: 200, contentType, body };

  expect(await sendPush()).toEqual({ rejectedTokens: [] });
});

test('returns the rejected tokens that it sent', async () => {
  const body = JSON.stringify({ rejectedTokens: ['ios:first', 'ios:unrelated'] });
  reply = { status: 200, contentType: 'application/json', body };

  expect(await sendPush()).toEqual({ rejectedTokens: ['ios:first'] });
});

test('rejects on an error status', async () => {
  reply.status = 503;

  await expect(sendPush()).rejects.toThrow('status 503');
});

test('rejects when no URL is configured', async () => {
  await expect(sendPush('')).rejects.toThrow('PUSH_WEBHOOK_URL is not configured');
});
