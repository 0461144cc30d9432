import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';
import type { Letter } from './letter.ts';

interface Message extends Pick<Letter, 'subject' | 'replyTo' | 'attachments'> {
  messageId: string;
  to: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: Message): Promise<void>;
  close(): void;
}

const SMTP_TIMEOUT_MS = 30_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
    close: () => transport.close(),
  };
}
