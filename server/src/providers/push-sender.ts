export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export interface PushMessage {
  /** The device's native APNs or FCM token. */
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
  title: string;
  body: string;
  /** Must reach the app as the notification's `content.data`. */
  data: Record<string, string>;
}

export interface PushSender {
  /** Resolves to `unregistered` when the token is no longer valid. A thrown error is retried. */
  send(message: PushMessage): Promise<'sent' | 'unregistered'>;
}
