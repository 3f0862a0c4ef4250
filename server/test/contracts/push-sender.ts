import { expect } from 'vitest';
import type { PushSender } from '@/providers/push-sender';
import { test, type TestServer } from '../test-server';

interface Subject {
  pushSender: PushSender;
  registeredToken: string;
  /** The token of an app that was uninstalled. */
  unregisteredToken: string;
}

const MESSAGE = {
  platform: 'ios',
  title: 'You got paid',
  body: '青空デザイン paid ¥55,500.',
  data: { notificationId: '1' },
} as const;

export function testPushSenderContract(createSubject: (server: TestServer) => Promise<Subject>) {
  test('sends to a registered token', async ({ server }) => {
    const { pushSender, registeredToken } = await createSubject(server);

    expect(await pushSender.send({ ...MESSAGE, token: registeredToken })).toBe('sent');
  });

  test('reports an unregistered token without throwing', async ({ server }) => {
    const { pushSender, unregisteredToken } = await createSubject(server);

    expect(await pushSender.send({ ...MESSAGE, token: unregisteredToken })).toBe('unregistered');
  });
}
