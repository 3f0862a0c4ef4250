import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '@/providers/push-sender';
import type { Fake, FakeKit } from './kit';

export interface FakePushSender extends PushSender, Fake {
  listMessages(token: string): Promise<PushMessage[]>;
  /** Invalidates a token, as uninstalling the app does. */
  unregisterToken(token: string): Promise<void>;
}

export function createFakePushSender(kit: FakeKit): FakePushSender {
  const messages = kit.openCollection<PushMessage>('pushSender.messages');
  const unregisteredTokens = kit.openCollection<object>('pushSender.unregisteredTokens');
  return {
    send: (message) =>
      kit.runCall('pushSender.send', async (isDeclined) => {
        if (isDeclined || (await unregisteredTokens.find(message.token))) return 'unregistered';
        await messages.insert(randomUUID(), message);
        return 'sent';
      }),
    listMessages: async (token) => (await messages.list({ token })).map(({ value }) => value),
    async unregisterToken(token) {
      await unregisteredTokens.insert(token, {});
    },
  };
}
