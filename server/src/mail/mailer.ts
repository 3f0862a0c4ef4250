import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  /** Display name of the sender. The address is always ours. */
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send({ senderName, ...message }) {
      await transport.sendMail({ ...message, from: { name: senderName, address: senderAddress } });
    },
  };
}
