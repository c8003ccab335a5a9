// A real SMTP server on a free port, which keeps what it is sent.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { until } from './until';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

async function listen(port: number, messages: ReceivedMail[]) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.push({ to: envelope.rcptTo[0]!.address, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return smtp;
}

export async function startMailbox() {
  const messages: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  let smtp = await listen(0, messages);
  const { port } = smtp.server.address() as AddressInfo;

  const to = (address: string, subject = /./) =>
    messages.filter(
      (mail) => mail.to === address.trim().toLowerCase() && subject.test(mail.subject),
    );

  /** Waits for the oldest such mail that no earlier call has taken. */
  const take = (address: string, subject = /./) =>
    until(`mail to ${address} about ${subject}`, () => {
      const mail = to(address, subject).find((each) => !taken.has(each));
      if (mail) taken.add(mail);
      return mail;
    });

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    to,
    take,
    code: async (address: string) => (await take(address, /^\d{6} /)).subject.slice(0, 6),
    inviteToken: async (address: string) =>
      /\/invite\/(\w+)/.exec((await take(address, /invited you/)).text)![1]!,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
    /** Listens on the same port again, after `stop`. */
    async resume() {
      smtp = await listen(port, messages);
    },
  };
}
