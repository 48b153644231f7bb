import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('is required, for example postgres://sconce@localhost/sconce')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(7200),
    /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is believed. */
    TRUST_PROXY: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    NATS_URL: z
      .url({ protocol: /^(nats|tls)$/, error: 'must start with nats:// or tls://' })
      .optional(),
    /** Requests per client address to each route that checks a password or a code. */
    AUTH_REQUESTS_PER_MINUTE: z.coerce.number('must be a number').int().min(1).default(30),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'is required when SMTP_URL is set',
  });
export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each invalid setting. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(pickBy(environment, Boolean));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join(' '),
  );
}
