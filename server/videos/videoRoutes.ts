import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const VIDEO_DIRECTORY = fileURLToPath(new URL('files', import.meta.url).href);

/** Serves the setup and Guide videos with range requests. It needs no sign-in and no database. */
export async function videoRoutes(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: VIDEO_DIRECTORY, prefix: '/videos/', maxAge: '1d' });
}
