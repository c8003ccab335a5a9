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
  /** The phone builds that may open this server's links. */
  iosAppId?: string;
  androidPackage?: string;
  androidFingerprints?: string[];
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

/** Hosting tools often pass on an unset variable as an empty one. */
const optional = <T>(schema: z.ZodType<T, string>): z.ZodType<T | undefined> =>
  z.preprocess((value) => value || undefined, schema.optional()).optional();

const environment = z.object({
  DATABASE_URL: given.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: given
    .regex(/^smtps?:\/\//, { error: 'must start with smtp:// or smtps://', abort: true })
    .refine(
      (value) => URL.canParse(value) && new URL(value).hostname !== '',
      'must have a host, and any login must be percent-encoded',
    ),
  MAIL_FROM: given.includes('@', 'must hold an e-mail address'),
  AUTH_SECRET: given.min(16, 'must have at least 16 characters (try `openssl rand -hex 32`)'),
  PUBLIC_URL: given.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
  ),
  PHOTO_DIR: given,
  PORT: wholeNumber(65_535),
  HOST: given,
  TRUSTED_PROXY_HOPS: optional(wholeNumber(10)),
  IOS_APP_ID: optional(
    given.regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'must be a team id and a bundle id, like ABCDE12345.app.porchnote',
    ),
  ),
  ANDROID_PACKAGE: optional(
    given.regex(/^\w+(\.\w+)+$/, 'must be a package name, like app.porchnote'),
  ),
  ANDROID_CERT_SHA256: optional(
    given
      .transform((list) => list.toUpperCase().split(/\s*,\s*/))
      .refine(
        (list) => list.every((each) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(each)),
        'must list fingerprints like AB:CD:…, with commas between them',
      ),
  ),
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
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidFingerprints: data.ANDROID_CERT_SHA256,
  };
}

/** Runs a start-up step, and prefixes its error with the `settingName` that the step depends on. */
export async function runWithSetting(
  settingName: string,
  step: () => Promise<unknown>,
): Promise<void> {
  await step().catch((error: NodeJS.ErrnoException) => {
    // Drizzle's own message is the failed SQL, and Node's AggregateError has only a code.
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new Error(`${settingName}: ${message || error.code}`, { cause: error });
  });
}
