import {
  BRIDGE_SOCKET_PATH,
  bridgeGrantSchema,
  codeBodySchema,
  messageFromBridgeSchema,
} from '@sconce/core/api';
import type { MessageFromBridge, MessageToBridge } from '@sconce/core/api';
import { eq } from 'drizzle-orm';
import { GRANT_RECHECK_INTERVAL_MS } from '../access/accessControl';
import { redeemHomeCode } from '../access/codes';
import { createToken, hashSecret } from '../access/secrets';
import { runTransaction } from '../database/connection';
import { bridges, homes } from '../database/schema';
import { schedulePeriodicTask } from '../http/periodicTask';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';
import { addSocketEndpoint } from '../sockets/socketEndpoint';
import { BridgeRegistry } from './bridgeRegistry';
import { BridgeSession } from './bridgeSession';

/** The routes that a bridge calls. */
export const bridgeRoutes: Routes = async (app, context) => {
  const { database, router, logger } = context;
  const registry = new BridgeRegistry(context);
  const bridgeContext = { ...context, registry };
  schedulePeriodicTask(app, logger, GRANT_RECHECK_INTERVAL_MS, () => registry.verifySessions());
  app.addHook('preClose', async () => registry.clearSessions());

  app.post(
    '/bridge/link',
    { ...RATE_LIMITED, schema: { body: codeBodySchema, response: { 200: bridgeGrantSchema } } },
    async ({ body }) => {
      const grant = await runTransaction(database, async (transaction) => {
        const homeId = await redeemHomeCode(transaction, 'bridge', body.code);
        const token = createToken();
        const link = { tokenHash: hashSecret(token), lastSeenAt: null };
        await transaction
          .insert(bridges)
          .values({ homeId, ...link })
          .onConflictDoUpdate({ target: bridges.homeId, set: link });
        return { homeId, token };
      });
      router.publish('home', grant.homeId, { type: 'bridgeGrantChanged' });
      return grant;
    },
  );

  addSocketEndpoint<MessageFromBridge, MessageToBridge>(app, logger, {
    path: BRIDGE_SOCKET_PATH,
    schema: messageFromBridgeSchema,
    async createSession(token, peer) {
      const tokenHash = hashSecret(token);
      const [home] = await database
        .select({ id: homes.id, revision: homes.revision })
        .from(bridges)
        .innerJoin(homes, eq(homes.id, bridges.homeId))
        .where(eq(bridges.tokenHash, tokenHash));
      return home && new BridgeSession(bridgeContext, peer, home.id, tokenHash, home.revision);
    },
  });
};
