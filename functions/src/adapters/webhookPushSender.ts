import { array, object, string } from 'yup';
import type { PushSender } from '../dependencies';
import { PUSH_TIMEOUT_MS } from '../notifications/pushDelivery';

interface WebhookSettings {
  webhookUrl: string;
  bearerSecret: string;
}

const replySchema = object({ rejectedTokens: array(string().required()).default([]) }).json();

export function createWebhookPushSender(getSettings: () => WebhookSettings): PushSender {
  return {
    async send(tokens, title, body, data) {
      const { webhookUrl, bearerSecret } = getSettings();
      if (!webhookUrl) throw new Error('PUSH_WEBHOOK_URL is not configured');

      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${bearerSecret}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ tokens, title, body, data }),
        redirect: 'error',
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const replyText = await response.text();
      if (!response.ok)
        throw new Error(`PUSH_WEBHOOK_URL responded with status ${response.status}`);

      const isJson = replyText !== '' && response.headers.get('Content-Type')?.includes('json');
      const { rejectedTokens } = replySchema.validateSync(isJson ? replyText : {});
      return { rejectedTokens: tokens.filter((token) => rejectedTokens.includes(token)) };
    },
  };
}
