import type { LanAddress } from '@sconce/core/model';
import type { TcpSocketLike } from '@sconce/core/outlet';
import { Semaphore } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

const CONNECT_TIMEOUT_MS = 1000;

// On Android the library connects on a pool of two threads, and cannot cancel a queued attempt.
// Attempts wait here instead, where an abandoned one is dropped without taking a thread.
const connectSlots = new Semaphore(Platform.OS === 'android' ? 2 : Infinity);

class QueuedTcpSocket extends EventEmitter implements TcpSocketLike {
  private socket?: TcpSockets.Socket;
  private isDestroyed = false;

  async connect(address: Required<LanAddress>): Promise<void> {
    await connectSlots.acquire();
    if (!this.isDestroyed) await this.openSocket(address);
    connectSlots.release();
  }

  write(text: string): void {
    this.socket?.write(text);
  }

  setNoDelay(noDelay: boolean): void {
    this.socket?.setNoDelay(noDelay);
  }

  destroy(): void {
    this.isDestroyed = true;
    this.socket?.destroy();
  }

  /** Resolves once the attempt has ended, whatever its outcome. */
  private openSocket(address: Required<LanAddress>): Promise<void> {
    return new Promise((resolve) => {
      this.socket = TcpSockets.createConnection(
        { ...address, connectTimeout: CONNECT_TIMEOUT_MS },
        resolve,
      );
      for (const event of ['connect', 'data', 'error', 'close'] as const) {
        this.socket.on(event, (payload?: unknown) => {
          resolve();
          this.emit(event, payload);
        });
      }
    });
  }
}

export function connectTcpSocket(address: Required<LanAddress>): TcpSocketLike {
  const socket = new QueuedTcpSocket();
  void socket.connect(address);
  return socket;
}
