import { phoneMessageSchema, REALTIME_SOCKET_PATH } from '@sconce/core/api';
import type { PhoneMessage, RealtimeMessage } from '@sconce/core/api';
import { GRANT_RECHECK_INTERVAL_MS } from '../access/accessControl';
import { schedulePeriodicTask } from '../http/periodicTask';
import type { Routes } from '../http/routes';
import { addSocketEndpoint } from '../sockets/socketEndpoint';
import { PhoneSession } from './phoneSession';

export const realtimeRoutes: Routes = async (app, context) => {
  const { access, logger } = context;
  schedulePeriodicTask(app, logger, GRANT_RECHECK_INTERVAL_MS, () => access.recheckWatchedUsers());

  addSocketEndpoint<PhoneMessage, RealtimeMessage>(app, logger, {
    path: REALTIME_SOCKET_PATH,
    schema: phoneMessageSchema,
    async createSession(token, peer) {
      const caller = await access.findCaller(token);
      if (!caller) return undefined;
      const homeIds = [...caller.roleByHome.keys()];
      return new PhoneSession(context, peer, { token, userId: caller.userId, homeIds });
    },
  });
};
