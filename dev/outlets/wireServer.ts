import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { WebSocketServer } from 'ws';
import { reservePort } from '../stack/ports';

export type FrameSender = (text: string) => void;

interface WireServerOptions {
  transport: 'ws' | 'tcp';
  isSilent(): boolean;
  onRequest(text: string, sendReply: FrameSender): void;
}

/** A simulated outlet's loopback socket server. */
export class WireServer {
  private server?: net.Server;
  private readonly sockets = new Set<net.Socket>();
  private readonly senders = new Set<FrameSender>();

  constructor(
    public port: number,
    private readonly options: WireServerOptions,
  ) {}

  get isListening(): boolean {
    return this.server?.listening ?? false;
  }

  get clientCount(): number {
    return this.senders.size;
  }

  async listen(): Promise<void> {
    this.port ||= await reservePort();
    if (this.server) return;
    const server =
      this.options.transport === 'tcp' ? this.createTcpServer() : this.createWebSocketServer();
    this.server = server;
    server.on('connection', (socket: net.Socket) => {
      this.sockets.add(socket);
      socket.setNoDelay(true);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => this.sockets.delete(socket));
    });
    await once(server.listen(this.port, '127.0.0.1'), 'listening');
  }

  close(): void {
    this.server?.close();
    this.server = undefined;
    this.sockets.forEach((socket) => socket.destroy());
  }

  broadcast(text: string): void {
    this.senders.forEach((send) => send(text));
  }

  /** Registers a client and returns the handler for its requests. */
  private addClient(socket: NodeJS.EventEmitter, write: FrameSender): (text: string) => void {
    const { isSilent, onRequest } = this.options;
    const send: FrameSender = (text) => {
      if (!isSilent()) write(text);
    };
    this.senders.add(send);
    socket.on('close', () => this.senders.delete(send));
    return (text) => {
      if (!isSilent()) onRequest(text, send);
    };
  }

  private createTcpServer(): net.Server {
    return net.createServer((socket) => {
      let heldText = '';
      // Holds back the tail of each frame, so that frames arrive both split and joined.
      const handleRequest = this.addClient(socket, (text) => {
        const middle = Math.floor(text.length / 2);
        socket.write(heldText + text.slice(0, middle));
        heldText = text.slice(middle);
        setImmediate(() => {
          if (heldText) socket.write(heldText);
          heldText = '';
        });
      });
      createInterface({ input: socket })
        .on('line', handleRequest)
        .on('error', () => socket.destroy());
    });
  }

  private createWebSocketServer(): net.Server {
    const webSocketServer = new WebSocketServer({ noServer: true, path: '/ws' });
    const server = http.createServer((_request, response) => response.writeHead(404).end());
    return server.on('upgrade', (request, socket, head) => {
      if (this.options.isSilent()) {
        socket.resume().on('end', () => socket.destroy());
        return;
      }
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        const handleRequest = this.addClient(webSocket, (text) => webSocket.send(text));
        webSocket.on('message', (data) => handleRequest(String(data)));
        webSocket.on('error', () => webSocket.terminate());
      });
    });
  }
}
