import type { FastifyCorsOptions } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Lets the browser build, on any loopback port, call a dev server. A phone needs no CORS. */
export const LOOPBACK_CORS: FastifyCorsOptions = {
  origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  maxAge: 3600,
};

/** Resolves with the server's URL. A `port` of 0 takes a free one. */
export function listenOnLoopback(app: FastifyInstance, port = 0): Promise<string> {
  return app.listen({ host: '127.0.0.1', port });
}
