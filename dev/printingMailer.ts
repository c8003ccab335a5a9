// Stands in for SMTP: prints each e-mail's subject, which holds any code, and its links.
import { EventEmitter, once } from 'node:events';
import type { Mailer } from '../backend/src/ports';

export interface PrintingMailer extends Mailer {
  /** Takes the next e-mail to an address instead of printing it. */
  nextMail(to: string): Promise<string>;
}

export function printingMailer(): PrintingMailer {
  const awaited = new EventEmitter();
  return {
    nextMail: async (to) => (await once(awaited, to)).join('\n'),
    async send({ to, subject, text }) {
      if (awaited.emit(to, subject, text)) return;
      const links = text.match(/https?:\/\/\S+/g) ?? [];
      console.log([`Mail to ${to}: ${subject}`, ...links].join('\n  '));
    },
  };
}
