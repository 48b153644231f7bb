import path from 'node:path';
import fastifyCors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import { throttle } from 'es-toolkit';
import { build } from 'esbuild';
import fastify from 'fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Mail } from '../../server/accounts/mailer';
import { outletConditionsSchema, sensorNameSchema } from '../outlets/outletSpec';
import { describeOutlet } from '../outlets/outletView';
import type { OutletView } from '../outlets/outletView';
import { LOOPBACK_CORS } from '../stack/loopback';
import { DEFAULT_PHONE_NAME, phoneSettingsSchema } from './phoneEnvironment';
import type { PhoneSettings } from './phoneEnvironment';
import { SAMPLE_OFFLINE_SERIAL } from './sampleHome';
import type { Simulation } from './simulation';

const PAGE_DIRECTORY = path.join(import.meta.dirname, 'page');
const STREAM_INTERVAL_MS = 30;

const outletChangesSchema = outletConditionsSchema
  .extend({ sensors: z.partialRecord(sensorNameSchema, z.number()) })
  .partial();

/** What the panel's page draws. */
export interface PanelView {
  appUrl: string | null;
  outlets: OutletView[];
  settings: PhoneSettings;
  mails: Mail[];
}

function addOutletRoutes(app: FastifyInstance, simulation: Simulation): void {
  const { fleet } = simulation;
  type OutletRoute = { Params: { serial: string } };

  app.get('/outlets', () => fleet.outlets.map(describeOutlet));
  app.patch<OutletRoute>('/outlets/:serial', async ({ params, body }) => {
    const outlet = fleet.getOutlet(params.serial);
    const { sensors, ...conditions } = outletChangesSchema.parse(body);
    await outlet.setConditions(conditions);
    if (sensors) outlet.setSensors(sensors);
    return describeOutlet(outlet);
  });
  app.post<OutletRoute>('/outlets/:serial/button', async ({ params }) =>
    fleet.getOutlet(params.serial).pressButton(),
  );
  app.post<OutletRoute>('/outlets/:serial/new-address', ({ params }) =>
    fleet.getOutlet(params.serial).restart(1000, 0),
  );
  app.post<OutletRoute>('/outlets/:serial/push', async ({ params }) => {
    const { serial, availableFirmware } = fleet.getOutlet(params.serial);
    simulation.sendPush({
      deviceId: serial,
      component: 'mcu',
      stage: 'done',
      targetVersion: availableFirmware.mcu,
    });
  });
}

export function buildPanelServer(
  simulation: Simulation,
  resetStack: () => Promise<void>,
): FastifyInstance {
  const app = fastify({ forceCloseConnections: true });
  type PhoneRoute = { Params: { name: string } };

  /** Sends the view as a server-sent event now, and again whenever it changes. */
  function streamView(reply: FastifyReply, getView: () => object): void {
    let lastText = '';
    const sendIfChanged = throttle(() => {
      const text = JSON.stringify(getView());
      if (text !== lastText) reply.raw.write(`data: ${text}\n\n`);
      lastText = text;
    }, STREAM_INTERVAL_MS);
    const allowedOrigin = String(reply.getHeader('access-control-allow-origin') ?? '');
    reply.hijack().raw.writeHead(200, {
      'content-type': 'text/event-stream',
      'access-control-allow-origin': allowedOrigin,
    });
    reply.raw.on('close', () => simulation.off('change', sendIfChanged));
    simulation.on('change', sendIfChanged);
    sendIfChanged();
  }

  function getPanelView(): PanelView {
    const { appUrl, fleet, mails } = simulation;
    const { settings } = simulation.getPhoneEnvironment(DEFAULT_PHONE_NAME);
    return { appUrl, mails, settings, outlets: fleet.outlets.map(describeOutlet) };
  }

  app.register(fastifyCors, LOOPBACK_CORS);
  app.register(fastifyStatic, { root: PAGE_DIRECTORY });
  app.get('/page.js', async (_request, reply) => {
    const bundle = await build({
      entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
      bundle: true,
      write: false,
      minify: true,
      jsx: 'automatic',
    });
    return reply.type('text/javascript').send(bundle.outputFiles[0]?.text);
  });
  app.get('/events', (_request, reply) => streamView(reply, getPanelView));
  app.get('/home-layout', () => simulation.homeLayout);
  app.post('/reset', resetStack);
  app.post('/sample', async () => {
    await resetStack();
    for (const outlet of simulation.fleet.outlets) outlet.pressButton();
    await simulation.fleet.getOutlet(SAMPLE_OFFLINE_SERIAL).setConditions({ power: 'unplugged' });
  });
  app.get<PhoneRoute>('/phones/:name/events', ({ params }, reply) =>
    streamView(reply, () => simulation.getPhoneEnvironment(params.name)),
  );
  app.patch<PhoneRoute>('/phones/:name', async ({ params, body }) =>
    simulation.setPhoneSettings(params.name, phoneSettingsSchema.partial().parse(body)),
  );
  addOutletRoutes(app, simulation);
  return app;
}
