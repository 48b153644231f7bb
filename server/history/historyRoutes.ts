import { historyQuerySchema, homeParamsSchema } from '@sconce/core/api';
import { deviceIdSchema } from '@sconce/core/model';
import { getRecentRange, historySeriesSchema } from '@sconce/core/readings';
import { assertRole } from '../access/accessControl';
import type { Routes } from '../http/routes';
import { readHistory } from './historyQueries';

export const historyRoutes: Routes = async (app, { database }) => {
  app.get(
    '/homes/:homeId/devices/:deviceId/history',
    {
      schema: {
        params: homeParamsSchema.extend({ deviceId: deviceIdSchema }),
        querystring: historyQuerySchema,
        response: { 200: historySeriesSchema },
      },
    },
    ({ caller, params: { homeId, deviceId }, query }) => {
      assertRole(caller, homeId, 'member');
      return readHistory(database, homeId, deviceId, getRecentRange(query.days, Date.now()));
    },
  );
};
