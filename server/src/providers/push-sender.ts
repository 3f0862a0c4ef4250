export interface PushMessage {
  /** The device's native APNs or FCM token. */
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Resolves to `unregistered` when the token is no longer valid. */
  send(message: PushMessage): Promise<'sent' | 'unregistered'>;
}
