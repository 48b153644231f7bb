import net from 'node:net';
import type { WebSocketFactory } from '@sconce/core/connection';
import { LIMITS } from '@sconce/core/model';
import { createTcpTransport, createWebSocketTransport } from '@sconce/core/outlet';
import type { OutletTransport } from '@sconce/core/outlet';
import { WebSocket } from 'ws';

export const createNodeWebSocket: WebSocketFactory = (url) => new WebSocket(url);

export const NODE_TRANSPORTS: OutletTransport[] = [
  createTcpTransport((address) => net.connect(address)),
  createWebSocketTransport((url) => new WebSocket(url, { maxPayload: LIMITS.outletFrameBytes })),
];
