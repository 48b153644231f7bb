import { attempt } from 'es-toolkit';
import { connect } from 'nats';
import type { NatsConnection } from 'nats';
import { createLocalRouter } from './localRouter';
import { BRIDGE_REPLY_TIMEOUT_MS } from './router';
import type { BridgeReply, Router } from './router';

async function connectToNats(natsUrl: string): Promise<NatsConnection> {
  const { protocol, host, username, password } = new URL(natsUrl);
  const user = decodeURIComponent(username);
  const credentials = password
    ? { user, pass: decodeURIComponent(password) }
    : { token: user || undefined };
  try {
    return await connect({
      servers: host,
      ...credentials,
      ...(protocol === 'tls:' && { tls: {} }),
      // This instance's own subscribers are served in process.
      noEcho: true,
      maxReconnectAttempts: -1,
    });
  } catch (cause) {
    throw new Error(`Cannot connect to NATS at NATS_URL: ${String(cause)}.`, { cause });
  }
}

/** Routes between instances through NATS, and within this instance directly. */
export async function createNatsRouter(natsUrl: string): Promise<Router> {
  const nats = await connectToNats(natsUrl);
  const localRouter = createLocalRouter();
  return {
    publish(topic, key, message) {
      localRouter.publish(topic, key, message);
      if (!nats.isClosed()) nats.publish(`sconce.${topic}.${key}`, JSON.stringify(message));
    },
    subscribe(topic, key, listener) {
      const unsubscribeLocally = localRouter.subscribe(topic, key, listener);
      const subscription = nats.subscribe(`sconce.${topic}.${key}`, {
        callback: (error, message) => {
          if (!error) listener(message.json());
        },
      });
      return () => {
        unsubscribeLocally();
        subscription.unsubscribe();
      };
    },
    requestBridge(homeId, request) {
      if (localRouter.hasBridge(homeId)) return localRouter.requestBridge(homeId, request);
      // NATS rejects at once if no instance serves the subject.
      return nats
        .request(`sconce.bridge.${homeId}`, JSON.stringify(request), {
          timeout: BRIDGE_REPLY_TIMEOUT_MS,
        })
        .then((reply) => reply.json<BridgeReply | null>() ?? undefined)
        .catch(() => undefined);
    },
    serveBridge(homeId, handler) {
      const stopServingLocally = localRouter.serveBridge(homeId, handler);
      const subscription = nats.subscribe(`sconce.bridge.${homeId}`, {
        callback: async (error, message) => {
          if (error) return;
          const reply = await handler(message.json());
          // Throws if NATS closed meanwhile or the reply is over its size limit. The requester times out.
          attempt(() => message.respond(JSON.stringify(reply ?? null)));
        },
      });
      return () => {
        stopServingLocally();
        subscription.unsubscribe();
      };
    },
    close: () => nats.close(),
  };
}
