import { setTimeout as delay } from 'node:timers/promises';
import { pino } from 'pino';
import { createSmtpMailer } from './accounts/mailer';
import { buildServer } from './buildServer';
import { openDatabase } from './database/connection';
import { createLocalRouter } from './routing/localRouter';
import { createNatsRouter } from './routing/natsRouter';
import { parseSettings } from './settings';

/** A client that never answers the close handshake must not hold up a restart. */
const SHUTDOWN_TIMEOUT_MS = 6000;

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const { DATABASE_URL, NATS_URL, SMTP_URL, MAIL_FROM, HOST, PORT } = settings;
  const logger = pino({ level: settings.LOG_LEVEL });
  const app = buildServer(settings, {
    logger,
    database: await openDatabase(DATABASE_URL),
    router: NATS_URL ? await createNatsRouter(NATS_URL) : createLocalRouter(),
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'shutting down');
      await Promise.race([app.close(), delay(SHUTDOWN_TIMEOUT_MS)]);
      process.exit();
    });
  }

  const url = await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${PORT} is already in use; set PORT to a free one.`)
      : error;
  });
  logger.info(`listening at ${url}`);
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
