import type { TextSocket } from '@sconce/core/connection';
import type { OutletDiscovery } from '@sconce/core/hub';
import { createWebSocketTransport } from '@sconce/core/outlet';
import type { OutletTransport } from '@sconce/core/outlet';
import type { EnvironmentStore } from './panelConnection';

const UNCONNECTED_SOCKET: TextSocket = { send: () => {}, close: () => {} };

function isLanReachable(environment: EnvironmentStore): boolean {
  const { isAway, isLocalNetworkDenied } = environment.getState().settings;
  return !isAway && !isLocalNetworkDenied;
}

export function createSimulatedDiscovery(environment: EnvironmentStore): OutletDiscovery {
  return {
    watchOutlets(listener) {
      const publishOutlets = (): void =>
        listener(isLanReachable(environment) ? environment.getState().announcements : []);
      publishOutlets();
      return environment.subscribe(publishOutlets);
    },
  };
}

/** The real WebSocket transport, on a network that the phone can leave. */
export function createLeavableTransport(environment: EnvironmentStore): OutletTransport {
  const openSocket = createWebSocketTransport((url) => new WebSocket(url));
  const refusedHosts = new Set<string>();

  return (address, handlers) => {
    if (!isLanReachable(environment)) return UNCONNECTED_SOCKET;
    const lanHost = `${address.host}:${address.port}`;
    // After many failed connections, Chromium delays every new WebSocket by seconds.
    if (
      refusedHosts.has(lanHost) &&
      !environment.getState().announcements.some((outlet) => outlet.lanHost === lanHost)
    ) {
      setTimeout(handlers.onClose);
      return UNCONNECTED_SOCKET;
    }

    refusedHosts.add(lanHost);
    const socket = openSocket(address, {
      onOpen: () => {
        refusedHosts.delete(lanHost);
        handlers.onOpen();
      },
      onFrame: (frame) => isLanReachable(environment) && handlers.onFrame(frame),
      onClose: handlers.onClose,
    });
    return {
      send: (text) => isLanReachable(environment) && socket.send(text),
      close: socket.close,
    };
  };
}
