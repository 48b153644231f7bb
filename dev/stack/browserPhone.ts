import fastifyStatic from '@fastify/static';
import type { BrowserContextOptions } from '@playwright/test';
import fastify from 'fastify';
import { WEB_EXPORT_DIRECTORY } from './expoCli';
import { listenOnLoopback } from './loopback';

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};

export interface ExportedApp {
  getUrl(panelUrl: string, parameters: { phone: string; start?: 'furnished' }): string;
  close(): Promise<void>;
}

/** Serves the web build that `exportWebApp` wrote. */
export async function serveExportedApp(): Promise<ExportedApp> {
  const server = fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: WEB_EXPORT_DIRECTORY });
  const appUrl = await listenOnLoopback(server);
  return {
    getUrl: (panelUrl, parameters) =>
      `${appUrl}/?${new URLSearchParams({ panel: new URL(panelUrl).port, ...parameters })}`,
    close: () => server.close(),
  };
}
