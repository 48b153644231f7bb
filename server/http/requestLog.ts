import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

declare module 'fastify' {
  interface FastifyContextConfig {
    isUnlogged?: boolean;
  }
}

/** Logs one line per request. Fastify's own logger would slow the relay even where it is silenced. */
export function addRequestLog(app: FastifyInstance, logger: Logger): void {
  app.addHook('onRoute', (route) => {
    if (route.config?.isUnlogged) return;
    route.onResponse = async ({ method, url, ip }, { statusCode, elapsedTime }) => {
      logger.info({ method, url, ip, statusCode, elapsedMs: Math.round(elapsedTime) }, 'request');
    };
  });
}
