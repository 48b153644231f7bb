import type { FastifyInstance } from 'fastify';
import { logError } from './errorHandler';

/** Runs `task` every `intervalMs` until the server closes. A failure is logged. */
export function schedulePeriodicTask(
  app: FastifyInstance,
  intervalMs: number,
  task: () => Promise<void> | void,
): void {
  const timer = setInterval(async () => {
    try {
      await task();
    } catch (error) {
      logError(app.log, error, 'periodic task failed');
    }
  }, intervalMs);
  app.addHook('onClose', async () => clearInterval(timer));
}
