import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true }).refine((url) => {
  const { username, password } = new URL(url);
  return !username && !password;
}, 'Must not contain credentials');

const environmentSchema = z.object({
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  DATA_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => !['true', 'false'].includes(value),
      'Expected proxy addresses or a hop count',
    )
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .default('loopback'),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1_200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface RateLimits {
  /** Per minute and user, or per IP address without a session. */
  requests: number;
  /** Per 15 minutes and IP address. */
  authRequests: number;
  /** Per 15 minutes, email address and IP address. */
  failedSignIns: number;
}

export interface Config {
  /** Without a trailing slash. */
  publicUrl: string;
  dataDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  /** The value of Express's `trust proxy` setting. */
  trustProxy: string | number;
  pushRelayUrl: string | undefined;
  logLevel: string;
  /** The only URLs to which a provider sign-in may return. */
  oauthReturnUrls: string[];
  rateLimits: RateLimits;
}

/** Throws an error that lists every missing or invalid variable. An empty value counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    { error: (issue) => (issue.input === undefined ? 'Required' : undefined) },
  );
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);

  const variables = result.data;
  return {
    publicUrl: variables.PUBLIC_URL,
    dataDirectory: variables.DATA_DIRECTORY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    pushRelayUrl: variables.PUSH_RELAY_URL,
    logLevel: variables.LOG_LEVEL,
    oauthReturnUrls: ['app.kabino://oauth'],
    rateLimits: { requests: variables.RATE_LIMIT_PER_MINUTE, authRequests: 100, failedSignIns: 10 },
  };
}
