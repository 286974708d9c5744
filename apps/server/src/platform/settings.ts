import type { PracticeAccount } from '@trayecto/domain/career/sync';
import type { Operator } from '@trayecto/domain/legal/schemas';
import { z } from '@trayecto/domain/common/zod';
import { OperatorError } from './errors';
import { settingFaults } from './settingRules';

export type Mode = 'local' | 'production';
export type Environment = Record<string, string | undefined>;

export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(hostname);
}

const secureUrl = z.string().refine(text => {
  const url = URL.parse(text);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && isLoopback(url.hostname))
  );
}, 'must be an https:// address (http:// only on loopback)');

const commaSeparated = z
  .string()
  .default('')
  .transform(text =>
    text
      .split(',')
      .map(item => item.trim())
      .filter(Boolean)
  );

const proxyAddress = z.union(
  [
    z.enum(['loopback', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  "must list the TLS proxy's addresses or ranges"
);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const environmentSchema = z.object({
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  DATABASE_TIMEOUT_SECONDS: z.coerce
    .number('must be a number from 0 to 600')
    .min(0)
    .max(600)
    .default(8),
  PORTAL_URL: secureUrl.optional(),
  PORTAL_ORIGINS: commaSeparated.pipe(z.array(secureUrl)),
  SYNC_TIMEOUT_SECONDS: z.coerce
    .number('must be a number above 0 and at most 55')
    .positive()
    .max(55)
    .default(50),
  SAMPLE_DATA: z.enum(['on', 'off'], 'must be on or off').optional(),
  SIPRI_URL: secureUrl.optional(),
  BOJA_FEED_URL: secureUrl.optional(),
  NEWS_FEED_URLS: commaSeparated.pipe(z.array(secureUrl)),
  RATE_LIMIT_FACTOR: z.coerce
    .number('must be a number above 0')
    .positive()
    .default(1),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .optional(),
  PUBLIC_URL: secureUrl.optional(),
  TRUST_PROXY: commaSeparated.pipe(z.array(proxyAddress)),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// address' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_JWKS_URL: secureUrl.optional(),
});

export type Settings = z.output<typeof environmentSchema> & {
  mode: Mode;
  /** Set by local mode when `PORTAL_URL` is its practice portal. */
  practiceAccounts?: PracticeAccount[];
};

export function operatorOf(settings: Settings): Operator | null {
  const { OPERATOR_NAME: name, OPERATOR_CONTACT: contact } = settings;
  return name && contact ? { name, contact } : null;
}

/** Names every setting at fault, and never its value, which may be a secret. */
function refuseSettings(faults: string[]): never {
  throw new OperatorError(['Invalid settings:', ...faults].join('\n  '));
}

/** A blank variable counts as unset. */
export function readSettings(environment: Environment, mode: Mode): Settings {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ])
    )
  );
  if (error)
    refuseSettings(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}`)
    );
  const settings = { ...data, mode };
  const faults = settingFaults(settings);
  if (faults.length > 0) refuseSettings(faults);
  return settings;
}
