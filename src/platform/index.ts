import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WebSocketFactory } from '@sconce/core/connection';
import { createMdnsDiscovery } from '@sconce/core/hub';
import { createTcpTransport, createWebSocketTransport } from '@sconce/core/outlet';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { parseServerUrl } from '../config/serverUrl';
import { createHttpBackend } from '../services/backend';
import type { Platform } from '../types/platform';
import { shareFile } from './fileSharing';
import { startMatterSetup } from './matterSetup';
import { secureStorage } from './secureStorage';
import { createSentryReporter } from './sentryReporter';
import { readSystemColors } from './systemColors';
import { connectTcpSocket } from './tcpSocket';
import { browseWithZeroconf, isLocalNetworkDenied } from './zeroconf';

interface BuildSettings {
  serverUrl?: string;
  sentryDsn?: string;
}

const createWebSocket: WebSocketFactory = (url) => new WebSocket(url);

export function createNativePlatform(settings: BuildSettings): Platform {
  const serverUrl = parseServerUrl(settings.serverUrl);
  return {
    storage: AsyncStorage,
    secrets: secureStorage,
    outlets: {
      transports: [createTcpTransport(connectTcpSocket), createWebSocketTransport(createWebSocket)],
      discovery: createMdnsDiscovery(browseWithZeroconf),
    },
    backend: serverUrl ? createHttpBackend(serverUrl, createWebSocket) : null,
    videoBaseUrl: serverUrl,
    pushChannel: null,
    crashReporter: settings.sentryDsn ? createSentryReporter(settings.sentryDsn) : null,
    systemColors: readSystemColors(),
    createWebSocket,
    createId: randomUUID,
    isLocalNetworkDenied,
    openSystemSettings: () => void Linking.openSettings(),
    startMatterSetup,
    shareFile,
  };
}
