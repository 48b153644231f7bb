/** The part of the WebSocket API that React Native, browsers and `ws` share. */
export interface WebSocketLike {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(text: string): void;
  close(): void;
}

export type WebSocketFactory = (url: string) => WebSocketLike;

export interface TextSocket {
  send(text: string): void;
  /** No handler is called after this. */
  close(): void;
}

export interface TextSocketHandlers {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number | undefined): void;
}

export function openTextSocket(socket: WebSocketLike, handlers: TextSocketHandlers): TextSocket {
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  socket.addEventListener('open', () => {
    // Android ignores close() while a socket is connecting.
    if (state === 'closed') return socket.close();
    state = 'open';
    handlers.onOpen();
  });
  socket.addEventListener('message', ({ data }) => {
    if (state === 'open' && typeof data === 'string') handlers.onText(data);
  });
  socket.addEventListener('close', ({ code }) => {
    if (state === 'closed') return;
    state = 'closed';
    handlers.onClose(code);
  });
  // A close event follows every error, but `ws` throws if the error has no listener.
  socket.addEventListener('error', () => {});
  return {
    send: (text) => {
      if (state === 'open') socket.send(text);
    },
    close: () => {
      state = 'closed';
      socket.close();
    },
  };
}
