import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { AccessControl, Caller } from '../access/accessControl';
import type { Mailer } from '../accounts/mailer';
import type { Database } from '../database/connection';
import type { Router } from '../routing/router';

export interface ServerContext {
  database: Database;
  router: Router;
  access: AccessControl;
  logger: Logger;
  /** Null when no SMTP server is set. Password reset is then unavailable. */
  mailer: Mailer | null;
}

export type Routes = FastifyPluginAsyncZod<ServerContext>;

/** Route options that apply the per-address rate limit. */
export const RATE_LIMITED = { config: { rateLimit: {} } };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that `buildServer` registers as signed-in routes. */
    caller: Caller;
  }
}
