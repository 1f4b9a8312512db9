import { attempt, pickBy } from 'es-toolkit';
import pg from 'pg';
import * as z from 'zod';
import { appleSignInSettings } from './providers/appleSignIn.js';
import { googleSignInSettings } from './providers/googleSignIn.js';
import { storeSettings } from './providers/stores.js';
import { stravaSettings } from './providers/strava.js';
import { count, text } from './settingFields.js';

// pg takes any other text for a database's name on a host called "base".
const isDatabaseAddress = connectionString =>
  /^(\w+:)?\//.test(connectionString) &&
  !/^Invalid URL|^URI malformed/.test(
    attempt(() => new pg.Client({ connectionString }))[0]?.message,
  );

export const settingsSchema = z.object({
  DATABASE_URL: text.refine(
    isDatabaseAddress,
    'not like postgres://user:password@host:5432/tercet (percent-encode / ? # in a password)',
  ),
  DATABASE_POOL_SIZE: count.min(1).default(10),
  ENCRYPTION_KEY: text.regex(/^[\w+/-]{43}=?$/, 'not 32 bytes in base64'),
  HOST: text.optional(),
  PORT: count.max(65_535).default(4000),
  TRUSTED_PROXIES: count.default(0),
  SIGN_INS_PER_MINUTE: count.min(1).default(30),
  REQUESTS_PER_MINUTE: count.min(1).default(600),
  RECORD_QUOTA_MB: count.min(1).default(1000),
  MEDIA_QUOTA_MB: count.default(50),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  ...appleSignInSettings,
  ...googleSignInSettings,
  ...stravaSettings,
  ...storeSettings,
});

/** Throws one error that names every setting that is missing or wrong, and shows no value. */
export function readSettings(environment) {
  const given = pickBy(environment, value => String(value ?? '').trim());
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;

  const problems = error.issues.map(({ path: [name], message }) =>
    name in given ? `  ${name} is wrong: ${message}` : `  ${name} is missing`,
  );
  throw new Error(['Check these settings (see .env.example):', ...problems].join('\n'));
}
