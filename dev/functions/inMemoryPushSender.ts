import type { PushContent, PushSender } from '@tidystamp/functions/dependencies';

export interface PushMessage extends PushContent {
  tokens: string[];
}

export function createInMemoryPushSender(): PushSender & { pushMessages: PushMessage[] } {
  const pushMessages: PushMessage[] = [];
  return {
    pushMessages,
    async send(tokens, title, body, data) {
      pushMessages.push({ tokens, title, body, data });
      return { rejectedTokens: [] };
    },
  };
}
