import fastifyRateLimit from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import { ApiError, createNotFoundError, createUnauthorizedError } from '@sconce/core/api';
import { LIMITS } from '@sconce/core/model';
import fastify from 'fastify';
import type { FastifyError, FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { AccessControl } from './access/accessControl';
import { accountRoutes } from './accounts/accountRoutes';
import { resetRoutes } from './accounts/resetRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { bridgeOwnerRoutes } from './bridges/bridgeOwnerRoutes';
import { bridgeRoutes } from './bridges/bridgeRoutes';
import { deleteExpiredRows } from './database/expiry';
import { historyRoutes } from './history/historyRoutes';
import { sendError } from './http/errorHandler';
import { healthRoutes } from './http/healthRoutes';
import { schedulePeriodicTask } from './http/periodicTask';
import { addRequestLog } from './http/requestLog';
import type { ServerContext } from './http/routes';
import { realtimeRoutes } from './realtime/realtimeRoutes';
import { relayRoutes } from './relay/relayRoutes';
import type { Settings } from './settings';
import { sharingRoutes } from './sharing/sharingRoutes';
import { syncRoutes } from './sync/syncRoutes';
import { videoRoutes } from './videos/videoRoutes';

const EXPIRY_INTERVAL_MS = 3_600_000;
/** Fits the snapshot of a full home, and stays under NATS's default message limit. */
const MAX_SOCKET_MESSAGE_BYTES = 1_000_000;

/** These take no bearer token. The sockets authenticate in their first message. */
const PUBLIC_ROUTES = [healthRoutes, signInRoutes, resetRoutes, bridgeRoutes, realtimeRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  syncRoutes,
  relayRoutes,
  sharingRoutes,
  bridgeOwnerRoutes,
  historyRoutes,
];

export type ServerParts = Omit<ServerContext, 'access'>;

/** Closing the returned server also closes the database and the router. */
export function buildServer(settings: Settings, parts: ServerParts): FastifyInstance {
  const { database, router, logger } = parts;
  const context: ServerContext = { ...parts, access: new AccessControl(database, router) };
  const app = fastify({
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: LIMITS.requestBytes,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. Replies are not validated again.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  addRequestLog(app, logger);
  app.setErrorHandler((error: FastifyError, _request, reply) => sendError(logger, error, reply));
  app.setNotFoundHandler((_request, reply) => sendError(logger, createNotFoundError(), reply));

  app.register(fastifyWebsocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  app.register(fastifyRateLimit, {
    global: false,
    max: settings.AUTH_REQUESTS_PER_MINUTE,
    errorResponseBuilder: () =>
      new ApiError(429, 'rate_limited', 'Too many attempts. Try again in a minute.'),
  });
  app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Sconce', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', () => app.swagger());
  app.register(videoRoutes);
  for (const routes of PUBLIC_ROUTES) app.register(routes, context);
  app.register(async (signedInApp) => {
    signedInApp.decorateRequest('caller');
    signedInApp.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ bearer: [] }] };
    });
    // Runs after every `onRequest` hook, so that a refusal has the headers that those add.
    signedInApp.addHook('preParsing', async (request) => {
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) throw createUnauthorizedError();
      const caller = await context.access.findCaller(token);
      if (!caller) throw await context.access.createTokenError(token);
      request.caller = caller;
    });
    for (const routes of SIGNED_IN_ROUTES) signedInApp.register(routes, context);
  });

  schedulePeriodicTask(app, logger, EXPIRY_INTERVAL_MS, () => deleteExpiredRows(database));
  app.addHook('onClose', async () => {
    await router.close();
    await database.$client.end();
  });
  return app;
}
