import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  authSecret: string;
  /** Where people reach the app. Links in e-mails start with it. */
  publicUrl: string;
  photoDir: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** How many proxies in front of the server add to `X-Forwarded-For`. */
  trustedProxyHops?: number;
}

export interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
}

const given = z.string('is not set').trim().min(1, { error: 'is not set', abort: true });

const wholeNumber = (max: number): z.ZodType<number, string> =>
  given
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) <= max,
      `must be a number from 0 to ${max}`,
    )
    .transform(Number);

const environment = z.object({
  DATABASE_URL: given.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: given.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: given.includes('@', 'must hold an e-mail address'),
  AUTH_SECRET: given,
  PUBLIC_URL: given.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
  ),
  PHOTO_DIR: given,
  PORT: wholeNumber(65_535),
  HOST: given,
  TRUSTED_PROXY_HOPS: wholeNumber(10).optional(),
});

/** Throws an error that names every setting that is missing or wrong, and never its value. */
export function readSettings(env: Record<string, string | undefined>): Settings & MailSettings {
  const { data, error } = environment.safeParse(env);
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '),
    );
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    authSecret: data.AUTH_SECRET,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    photoDir: data.PHOTO_DIR,
    port: data.PORT,
    host: data.HOST,
    trustedProxyHops: data.TRUSTED_PROXY_HOPS,
  };
}
