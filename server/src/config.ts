import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .default('')
  .transform((value) => value.split(/\s*,\s*/).filter(Boolean));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  MEDIA_DIRECTORY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  IOS_APP_IDS: commaSeparatedList,
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedList,
});

export type Config = z.infer<typeof environmentSchema>;

/** A fault that the operator must fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')} (${issue.message})`,
    );
    throw new StartupError(`Invalid configuration: ${problems.join(', ')}`);
  }
  return result.data;
}
