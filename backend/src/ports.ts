// What an entry point hands to the server.
import type { Instant } from '@porchnote/core/model';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail was not taken. It is then tried again later. */
  send(mail: Mail): Promise<void>;
}

export interface Clock {
  now(): Instant;
}
