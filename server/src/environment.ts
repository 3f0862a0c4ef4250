import { z } from 'zod';
import { StartupError } from './startup-error';

const MINIMUM_SECRET_LENGTH = 32;
const MINIMUM_DISTINCT_CHARACTER_COUNT = 10;

const secretSchema = z
  .string()
  .refine(
    (secret) =>
      secret.length >= MINIMUM_SECRET_LENGTH &&
      new Set(secret).size >= MINIMUM_DISTINCT_CHARACTER_COUNT,
    `must be at least ${MINIMUM_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
  );

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.string().min(1) });

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email(),
  TOKEN_SECRET: secretSchema,
  DATA_SECRET: secretSchema,
  PROVIDERS_MODULE: z.string().min(1),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  CHROMIUM_PATH: z.string().optional(),
});

/** Throws a `StartupError` that names every missing or invalid variable. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env, {
    error: (issue) => (issue.input === undefined ? 'is not set' : 'is invalid'),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new StartupError(`Invalid environment: ${problems.join('; ')}.`);
}
