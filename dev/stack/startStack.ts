import fastifyCors from '@fastify/cors';
import fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { Logger } from 'pino';
import { buildServer } from '../../server/buildServer';
import { openDatabase } from '../../server/database/connection';
import type { Database } from '../../server/database/connection';
import { createLocalRouter } from '../../server/routing/localRouter';
import { parseSettings } from '../../server/settings';
import { videoRoutes } from '../../server/videos/videoRoutes';
import type { OutletSpec } from '../outlets/outletSpec';
import { buildPanelServer } from '../panel/panelServer';
import { DEFAULT_PHONE_NAME } from '../panel/phoneEnvironment';
import { Simulation } from '../panel/simulation';
import { listenOnLoopback, LOOPBACK_CORS } from './loopback';
import { TestAccount } from './testAccount';

export interface StackOptions {
  outlets?: OutletSpec[];
  /** Without a database, the server serves the videos only. */
  databaseUrl?: string;
  hasTestAccount?: boolean;
  logger?: Logger;
  /** Ports default to free ones. */
  panelPort?: number;
  serverPort?: number;
}

export interface Stack {
  simulation: Simulation;
  database?: Database;
  panelUrl: string;
  serverUrl: string;
  stop(): Promise<void>;
}

function buildVideoServer(): FastifyInstance {
  return fastify()
    .register(videoRoutes)
    .setNotFoundHandler((_request, reply) =>
      reply
        .code(503)
        .send({ error: 'no_database', message: 'Accounts need PostgreSQL, which isn’t running.' }),
    );
}

/** Starts the simulated outlets, their panel and the real server. Dev, tests and bench all use it. */
export async function startStack({
  outlets = [],
  databaseUrl,
  hasTestAccount,
  logger = pino({ level: 'error' }),
  panelPort,
  serverPort,
}: StackOptions): Promise<Stack> {
  const simulation = new Simulation();
  const { fleet } = simulation;
  await fleet.addOutlets(outlets);

  const database = databaseUrl ? await openDatabase(databaseUrl) : undefined;
  const environment = {
    DATABASE_URL: databaseUrl,
    AUTH_REQUESTS_PER_MINUTE: '1000',
  };
  const server = database
    ? buildServer(parseSettings(environment), {
        database,
        router: createLocalRouter(),
        mailer: simulation,
        logger,
      })
    : buildVideoServer();
  server.register(fastifyCors, LOOPBACK_CORS);
  const serverUrl = await listenOnLoopback(server, serverPort);
  simulation.serverUrl = serverUrl;

  const testAccount =
    database && hasTestAccount ? new TestAccount(database, fleet, serverUrl) : undefined;
  await testAccount?.start();

  const panel = buildPanelServer(simulation, async () => {
    simulation.setPhoneSettings(DEFAULT_PHONE_NAME, { isAway: false, isLocalNetworkDenied: false });
    await testAccount?.reset();
    await fleet.replaceOutlets(outlets);
  });
  return {
    simulation,
    database,
    serverUrl,
    panelUrl: await listenOnLoopback(panel, panelPort),
    async stop() {
      await testAccount?.stop();
      fleet.stop();
      server.server.closeAllConnections();
      await Promise.all([panel.close(), server.close()]);
    },
  };
}
