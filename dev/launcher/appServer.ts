import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import fastify from 'fastify';
import { spawnExpo } from '../stack/expoCli';
import { listenOnLoopback } from '../stack/loopback';

const POLL_INTERVAL_MS = 300;

/** Starts Metro, and resolves with the app's URL once the first bundle is built. */
export async function startAppServer(port: number): Promise<string> {
  // Expo would offer another port instead of failing, so the port is tried first.
  const portProbe = fastify();
  const appUrl = await listenOnLoopback(portProbe, port);
  await portProbe.close();

  const expo = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(port)]);
  expo.stdout.resume();
  createInterface({ input: expo.stderr }).on('line', (line) => {
    // Expo mentions this on every headless start.
    if (!line.includes('EXPO_NO_WEB_SETUP')) console.error(line);
  });
  expo.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.once('exit', () => expo.kill());

  let html: string | undefined;
  while (html === undefined) {
    await delay(POLL_INTERVAL_MS);
    html = await fetch(appUrl).then(
      (response) => response.text(),
      () => undefined,
    );
  }
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  await (await fetch(appUrl + bundlePath.replaceAll('&amp;', '&'))).arrayBuffer();
  return appUrl;
}
