import { ApiError } from '@sconce/core/api';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { database }) => {
  app.get('/health', { config: { isUnlogged: true } }, async () => {
    await database.execute('SELECT 1').catch(() => {
      throw new ApiError(503, 'database_unavailable', 'The database is not answering.');
    });
    return { status: 'ok' };
  });
};
