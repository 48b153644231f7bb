import net from 'node:net';
import type { WebSocketFactory } from '@sconce/core/connection';
import { LIMITS } from '@sconce/core/model';
import type { LanAddress } from '@sconce/core/model';
import { createTcpTransport, createWebSocketTransport } from '@sconce/core/outlet';
import type { OutletTransport, TcpSocketLike } from '@sconce/core/outlet';
import { WebSocket } from 'ws';

export const createNodeWebSocket: WebSocketFactory = (url) => new WebSocket(url);

/** After a plain close, the kernel would keep resending a write that was reported as offline. */
function resetSocket(socket: net.Socket): void {
  if (socket.readyState === 'open') socket.resetAndDestroy();
  else socket.destroy();
}

function connectTcpSocket(address: Required<LanAddress>): TcpSocketLike {
  const socket = net.connect(address);
  return {
    on: socket.on.bind(socket),
    write: (text) => socket.write(text),
    setNoDelay: (noDelay) => socket.setNoDelay(noDelay),
    destroy: () => resetSocket(socket),
  };
}

class OutletWebSocket extends WebSocket {
  private tcpSocket?: net.Socket;

  constructor(url: string) {
    super(url, { maxPayload: LIMITS.outletFrameBytes });
    this.once('upgrade', ({ socket }) => (this.tcpSocket = socket));
  }

  override close(): void {
    if (this.tcpSocket) resetSocket(this.tcpSocket);
    else this.terminate();
  }
}

export const NODE_TRANSPORTS: OutletTransport[] = [
  createTcpTransport(connectTcpSocket),
  createWebSocketTransport((url) => new OutletWebSocket(url)),
];

/** These transports discard unsent bytes when they close, so a write needs no probe before it. */
export const NODE_TIMINGS = { probeBeforeWriteMs: Infinity };
