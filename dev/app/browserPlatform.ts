import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WebSocketFactory } from '@sconce/core/connection';
import { randomUUID } from 'expo-crypto';
import { createHttpBackend } from '../../src/services/backend';
import type { Backend } from '../../src/services/backend';
import type { Platform, PushChannel, TextFile } from '../../src/types/platform';
import type { EnvironmentStore } from './panelConnection';
import { createLeavableTransport, createSimulatedDiscovery } from './simulatedNetwork';
import { createStandInBackend } from './standInBackend';

const createWebSocket: WebSocketFactory = (url) => new WebSocket(url);

function chooseBackend(environment: EnvironmentStore): Backend | null {
  const { settings, serverUrl } = environment.getState();
  if (settings.backend === 'standIn')
    return createStandInBackend(() => environment.getState().settings);
  return settings.backend === 'server' && serverUrl
    ? createHttpBackend(serverUrl, createWebSocket)
    : null;
}

function createLocalPushChannel(environment: EnvironmentStore): PushChannel {
  return {
    register: async () => {},
    onMessage(handler) {
      environment.subscribe(({ pushMessages }, previousState) => {
        for (const message of pushMessages.slice(previousState.pushMessages.length))
          handler(message);
      });
    },
  };
}

async function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

export function createBrowserPlatform(environment: EnvironmentStore): Platform {
  return {
    storage: AsyncStorage,
    secrets: AsyncStorage,
    outlets: {
      transports: [createLeavableTransport(environment)],
      discovery: createSimulatedDiscovery(environment),
    },
    backend: chooseBackend(environment),
    videoBaseUrl: environment.getState().serverUrl,
    pushChannel: createLocalPushChannel(environment),
    crashReporter: null,
    systemColors: null,
    startMatterSetup: null,
    createWebSocket,
    createId: randomUUID,
    isLocalNetworkDenied: async () => environment.getState().settings.isLocalNetworkDenied,
    openSystemSettings: () => alert('On a phone, this opens the system’s settings for Sconce.'),
    shareFile: downloadFile,
  };
}
