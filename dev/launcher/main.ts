import { listDefaultOutlets } from '../outlets/defaultFleet';
import { ensureDatabase } from '../stack/databases';
import { PANEL_PORT, runCommand } from '../stack/runCommand';
import { startStack } from '../stack/startStack';
import { TEST_LOGIN } from '../testLogin';
import { startAppServer } from './appServer';

const SERVER_PORT = PANEL_PORT + 100;
const APP_PORT = PANEL_PORT + 200;

// Everything but Metro runs in this process, and Metro is stopped on exit.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

runCommand(async () => {
  const databaseUrl = await ensureDatabase('sconce_dev').catch((error: Error) => {
    console.warn(`${error.message}\nGoing on with local control only.`);
    return undefined;
  });
  const { simulation, panelUrl } = await startStack({
    outlets: listDefaultOutlets(PANEL_PORT),
    databaseUrl,
    hasTestAccount: true,
    panelPort: PANEL_PORT,
    serverPort: SERVER_PORT,
  });

  console.log('Building the app. The first time takes about a minute.');
  simulation.appUrl = await startAppServer(APP_PORT);
  simulation.emit('change');

  console.log(`\nOpen ${panelUrl}`);
  if (databaseUrl) console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  console.log('Ctrl-C stops everything.');
});
