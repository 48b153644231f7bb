import { bridgeReplySchema, homeParamsSchema, issuedCodeSchema } from '@sconce/core/api';
import { eq } from 'drizzle-orm';
import { assertRole } from '../access/accessControl';
import { issueCode } from '../access/codes';
import { bridges } from '../database/schema';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';

/** The routes with which a home's owner manages its bridge. Members may ask whether it has one. */
export const bridgeOwnerRoutes: Routes = async (app, { database, router }) => {
  app.get(
    '/homes/:homeId/bridge',
    { schema: { params: homeParamsSchema, response: { 200: bridgeReplySchema } } },
    async ({ caller, params: { homeId } }) => {
      assertRole(caller, homeId, 'member');
      return { isLinked: (await database.$count(bridges, eq(bridges.homeId, homeId))) > 0 };
    },
  );

  app.post(
    '/homes/:homeId/bridge/codes',
    { ...RATE_LIMITED, schema: { params: homeParamsSchema, response: { 200: issuedCodeSchema } } },
    ({ caller, params: { homeId } }) => {
      assertRole(caller, homeId, 'owner');
      return issueCode(database, { purpose: 'bridge', userId: caller.userId, homeId });
    },
  );

  app.delete(
    '/homes/:homeId/bridge',
    { schema: { params: homeParamsSchema } },
    async ({ caller, params: { homeId } }, reply) => {
      assertRole(caller, homeId, 'owner');
      await database.delete(bridges).where(eq(bridges.homeId, homeId));
      router.publish('home', homeId, { type: 'bridgeGrantChanged' });
      return reply.code(204).send();
    },
  );
};
