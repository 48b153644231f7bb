import { EventEmitter } from 'node:events';
import type { BridgeHandler, Router } from './router';

export interface LocalRouter extends Router {
  hasBridge(homeId: string): boolean;
}

/** Routes within one process. */
export function createLocalRouter(): LocalRouter {
  const emitter = new EventEmitter().setMaxListeners(0);
  const bridgeHandlers = new Map<string, BridgeHandler>();
  return {
    publish(topic, key, message) {
      emitter.emit(`${topic}.${key}`, message);
    },
    subscribe(topic, key, listener) {
      emitter.on(`${topic}.${key}`, listener);
      return () => emitter.off(`${topic}.${key}`, listener);
    },
    requestBridge(homeId, request) {
      return bridgeHandlers.get(homeId)?.(request) ?? Promise.resolve(undefined);
    },
    serveBridge(homeId, handler) {
      bridgeHandlers.set(homeId, handler);
      return () => {
        if (bridgeHandlers.get(homeId) === handler) bridgeHandlers.delete(homeId);
      };
    },
    hasBridge: (homeId) => bridgeHandlers.has(homeId),
    close: () => Promise.resolve(),
  };
}
