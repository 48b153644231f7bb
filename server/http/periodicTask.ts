import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { logError } from './errorHandler';

/** Runs `task` every `intervalMs` until the server closes. A failure is logged. */
export function schedulePeriodicTask(
  app: FastifyInstance,
  logger: Logger,
  intervalMs: number,
  task: () => Promise<void> | void,
): void {
  const timer = setInterval(async () => {
    try {
      await task();
    } catch (error) {
      logError(logger, error, 'periodic task failed');
    }
  }, intervalMs);
  app.addHook('onClose', async () => clearInterval(timer));
}
