import * as z from 'zod';

/** A reason not to start that whoever hosts the server can fix. It is printed as one line. */
export class StartupError extends Error {}

const required = z.string('is not set').min(1, { error: 'is not set', abort: true });

export const settingsSchema = z.object({
  DATABASE_URL: required,
  JWT_SECRET: required.min(32, 'must have at least 32 characters'),
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required,
  PUBLIC_URL: required
    .pipe(z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }))
    .transform((url) => new URL(url).origin),
  MEDIA_DIR: required,
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings<T>(schema: z.ZodType<T>, environment: unknown): T {
  const parsed = schema.safeParse(environment);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map((issue) => `${issue.path.join('')} ${issue.message}.`);
  throw new StartupError(problems.join(' '));
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;

  console.error(error.message);
  process.exit(1);
}
