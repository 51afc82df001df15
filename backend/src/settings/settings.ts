import { z } from 'zod';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set to the address of PostgreSQL')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(100_000).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => url.replace(/\/+$/, ''))
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(text => text.toUpperCase().split(/\s*,\s*/))
    .pipe(
      z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 as AB:CD:…')),
    )
    .optional(),

  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_ENVIRONMENTS: z
    .string()
    .transform(text => text.split(',').map(name => name.trim()))
    .pipe(z.array(z.enum(['Production', 'Sandbox'])))
    .default(['Production']),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_LICENCE_KEY: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@').optional(),

  RATES_FILE: z.string().optional(),
  FREE_DAILY_CAP: z.coerce.number().int().min(0).max(1_000_000_000).default(500),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The injection token for `Settings`. */
export const SETTINGS = Symbol('Settings');

/** An empty variable counts as unset, so `.env.example` can be copied as it is. */
export function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(omitEmptyVariables(environment));
  if (!result.success) {
    const causes = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${causes.join('; ')}`);
  }
  return result.data;
}
