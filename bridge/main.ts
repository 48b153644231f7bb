import { homedir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { BridgeLink } from '@sconce/core/bridge';
import { createMdnsDiscovery } from '@sconce/core/hub';
import { DocumentStore } from '@sconce/core/storage';
import { Bonjour } from 'bonjour-service';
import { pino } from 'pino';
import { openFileStorage } from './fileStorage';
import { LINK_FORMAT, LINK_KEY, parseServerUrl, requestLink } from './link';
import { createBonjourBrowser } from './mdnsBrowser';
import { startBridge } from './startBridge';

/** A service manager should not restart the bridge after this exit code. */
const UNLINKED_EXIT_CODE = 2;

const USAGE = `Usage: npm run bridge -- [--server URL --code CODE] [--data DIRECTORY]

  --server, --code  Link this bridge. The app shows both in Settings, under Remote control.
  --data            Where the token and readings are kept. Default: ~/.sconce-bridge`;

const logger = pino({ base: undefined });

async function resolveLink(
  documents: DocumentStore,
  server?: string,
  code?: string,
): Promise<BridgeLink | undefined> {
  if (!server && !code) return documents.load(LINK_KEY, LINK_FORMAT);
  if (!server || !code)
    throw new Error('Pass --server and --code together to link, or neither to run.');
  const link = await requestLink(parseServerUrl(server), code);
  documents.save(LINK_KEY, LINK_FORMAT, link);
  await documents.flush();
  return link;
}

async function runBridge(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      server: { type: 'string' },
      code: { type: 'string' },
      data: { type: 'string', default: path.join(homedir(), '.sconce-bridge') },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);

  const storage = await openFileStorage(options.data);
  const documents = new DocumentStore(storage, (notice) => logger.warn(notice, 'storage notice'));
  const link = await resolveLink(documents, options.server, options.code);
  if (!link) {
    console.error('This bridge is not linked yet; run it once with --server URL --code CODE.');
    process.exit(UNLINKED_EXIT_CODE);
  }

  const bonjour = new Bonjour({}, (error: Error) => logger.warn({ err: error }, 'mDNS error'));
  const bridge = startBridge({
    link,
    documents,
    discovery: createMdnsDiscovery(createBonjourBrowser(bonjour)),
    onStateChange: (state) => {
      if (state !== 'revoked') return logger.info({ server: link.serverUrl }, state);
      logger.error('This bridge was unlinked; link it again with a new code.');
      void exitProcess(UNLINKED_EXIT_CODE);
    },
  });

  async function exitProcess(exitCode: number): Promise<void> {
    await bridge.stop();
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => exitProcess(0));
}

runBridge().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
