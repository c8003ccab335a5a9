import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports';
import type { MailSettings } from '../settings';

const TIMEOUT_MS = 15_000;

export function smtpMailer({ smtpUrl, mailFrom }: MailSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        ...mail,
        from: mailFrom,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
