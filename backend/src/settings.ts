/** The operator's settings, read from the environment and checked before anything starts. */
import { resolve } from 'node:path';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** An OpenID Connect provider, set by `OIDC_<ID>_*`. */
export interface ProviderSettings {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface Settings {
  port: number;
  host: string;
  /** Absolute. */
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** An origin, with no slash at the end. */
  publicUrl?: string;
  /** How many reverse proxies stand in front, to find a caller's own address. */
  proxyHops: number;
  providers: ProviderSettings[];
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

const upTo = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}`, abort: true });
const required = z.string('must be set');

const mainSchema = z.object({
  PORT: upTo(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user@host/name')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  PUBLIC_URL: address(/^https?$/, 'https://beats.example.com')
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  PROXY_HOPS: upTo(9).default(0)
});

const providerSchema = z.object({
  NAME: z.string().optional(),
  ISSUER: address(/^https?$/, 'https://accounts.example.com').refine(
    (url) => url.startsWith('https:') || isLoopback(new URL(url).hostname),
    'must use https'
  ),
  CLIENT_ID: required,
  CLIENT_SECRET: required
});

/** Reads `schema`'s keys under `prefix`. A value is never quoted back: it may be a password. */
function read<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
  prefix = ''
): z.output<Schema> {
  const given = Object.keys(schema.shape).map((key) => [
    key,
    env[prefix + key]?.trim() || undefined
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${prefix}${path.join('.')} ${message}.`
  );
  throw new Error([...new Set(problems)].join(' '));
}

function readProviders(env: Environment): ProviderSettings[] {
  const keys = Object.keys(env).flatMap((name) => {
    const key = /^OIDC_([A-Z\d]+)_(ISSUER|CLIENT_ID)$/.exec(name)?.[1];
    return key && env[name] ? [key] : [];
  });
  return [...new Set(keys)].sort().map((key) => {
    const values = read(providerSchema, env, `OIDC_${key}_`);
    const id = key.toLowerCase();
    return {
      id,
      name: values.NAME ?? key.charAt(0) + id.slice(1),
      issuer: values.ISSUER,
      clientId: values.CLIENT_ID,
      clientSecret: values.CLIENT_SECRET
    };
  });
}

/** Throws an Error whose one-line message names the settings at fault. */
export function readSettings(env: Environment): Settings {
  const values = read(mainSchema, env);
  const providers = readProviders(env);
  if (providers.length > 0 && !values.PUBLIC_URL && !isLoopback(values.HOST)) {
    throw new Error('PUBLIC_URL must be set for social sign-in.');
  }
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL,
    proxyHops: values.PROXY_HOPS,
    providers
  };
}
