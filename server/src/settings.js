import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const required = (hint) => ({ error: (issue) => (issue.input === undefined ? `is missing: it ${hint}` : hint) });
const address = (protocol, hint) => z.url({ protocol, abort: true, ...required(hint) });
const commaList = (hint) => z.string(required(hint)).transform((list) => list.split(',').map((item) => item.trim()));

const HTTPS_HINT = 'must be an https address, or http on loopback';
const secureOrigin = address(/^https?$/, HTTPS_HINT)
  .refine((url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname), HTTPS_HINT)
  .transform((url) => url.replace(/\/+$/, ''));

const webAddress = address(/^https?$/, 'must be an http or https address');

// 32 random bytes hold about 30 different values. Far fewer means that someone typed the key.
const KEYS_HINT = 'must list random 32-byte keys in base64, newest first (make one with: openssl rand -base64 32)';
const secretKeys = commaList(KEYS_HINT)
  .transform((keys) => keys.map((key) => Buffer.from(key, 'base64')))
  .refine((keys) => keys.every((key) => key.length === 32 && new Set(key).size > 16), KEYS_HINT);

/** All that the operator's commands need. */
export const databaseSettings = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'must look like postgres://user:password@host:5432/database'),
});

const serverSettings = databaseSettings
  .extend({
    PUBLIC_URL: secureOrigin,
    SECRET_KEYS: secretKeys,
    SMTP_URL: address(/^smtps?$/, 'must look like smtps://user:password@host:465'),
    MAIL_FROM: z.string(required('must be an email address')).includes('@', 'must be an email address'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z
      .string()
      .refine(
        (value) => !['true', 'false'].includes(value),
        'must be the number of proxies in front of the server, or their addresses',
      )
      .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
      .optional(),
    PAYPAL_API_URL: secureOrigin.default('https://api-m.paypal.com'),
    PAYPAL_CLIENT_ID: z.string().optional(),
    PAYPAL_CLIENT_SECRET: z.string().optional(),
    SMS_GATEWAY_URL: webAddress.optional(),
    SMS_GATEWAY_METHOD: z.enum(['GET', 'POST', 'PUT'], 'must be GET, POST or PUT').optional(),
    SMS_GATEWAY_AUTHORIZATION: z.string().optional(),
    SMS_GATEWAY_TEMPLATE: z.string().optional(),
    EARLY_USER_UNTIL: z
      .union([z.iso.date(), z.iso.datetime({ offset: true })], 'must be a date such as 2027-12-31')
      .transform((date) => new Date(date))
      .optional(),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
    TERMS_URL: webAddress.optional(),
    PRIVACY_URL: webAddress.optional(),
    APPLE_TEAM_ID: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: commaList('must list SHA-256 fingerprints').optional(),
    APP_STORE_URL: webAddress.optional(),
    PLAY_STORE_URL: webAddress.optional(),
  })
  .refine((settings) => !settings.PAYPAL_CLIENT_ID === !settings.PAYPAL_CLIENT_SECRET, {
    path: ['PAYPAL_CLIENT_ID'],
    error: 'and PAYPAL_CLIENT_SECRET must be set together',
  })
  .refine(
    ({ SMS_GATEWAY_URL: url, SMS_GATEWAY_TEMPLATE: body = '' }) =>
      !url || ['{to}', '{text}'].every((slot) => (url + body).includes(slot)),
    { path: ['SMS_GATEWAY_URL'], error: 'or SMS_GATEWAY_TEMPLATE must hold {to} and {text}' },
  );

/** Checks the environment once, at start, and throws one error that names every missing or weak setting. */
export function readSettings(environment, schema = serverSettings) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
  throw new Error(['Fix these settings (.env.example describes each):', ...problems].join('\n'));
}
