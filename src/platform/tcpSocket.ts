import type { LanAddress } from '@sconce/core/model';
import type { TcpSocketLike } from '@sconce/core/outlet';
import { Semaphore } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

/** The iOS module truncates this to whole seconds. */
const CONNECT_TIMEOUT_MS = 1000;

// On Android the library connects on a pool of two threads, and cannot cancel a queued attempt.
// Attempts wait here instead, where an abandoned one is dropped without taking a thread.
const connectSlots = new Semaphore(Platform.OS === 'android' ? 2 : Infinity);

class QueuedTcpSocket extends EventEmitter implements TcpSocketLike {
  /** Set only while open, because a call on a closed socket throws in the Android module. */
  private openSocket?: TcpSockets.Socket;
  private isDestroyed = false;

  async connect(address: Required<LanAddress>): Promise<void> {
    await connectSlots.acquire();
    try {
      if (!this.isDestroyed) await this.runAttempt(address);
    } finally {
      connectSlots.release();
    }
  }

  write(text: string): void {
    this.openSocket?.write(text);
  }

  setNoDelay(noDelay: boolean): void {
    this.openSocket?.setNoDelay(noDelay);
  }

  /** A running attempt is left to end: Android can lose a destroy that races with its connect. */
  destroy(): void {
    this.isDestroyed = true;
    this.openSocket?.destroy();
    this.openSocket = undefined;
  }

  /** Resolves once the attempt has ended, whatever its outcome. */
  private runAttempt(address: Required<LanAddress>): Promise<void> {
    return new Promise((resolve) => {
      const options = { ...address, connectTimeout: CONNECT_TIMEOUT_MS };
      const socket = TcpSockets.createConnection(options, resolve);
      socket.on('connect', () => this.handleConnect(socket));
      socket.on('data', (chunk) => this.emit('data', chunk));
      // The library discards the native socket on `end`, before it emits `close`.
      for (const eventName of ['end', 'error', 'close'] as const) {
        socket.on(eventName, () => {
          resolve();
          this.handleClose();
        });
      }
    });
  }

  private handleConnect(socket: TcpSockets.Socket): void {
    this.openSocket = socket;
    if (this.isDestroyed) this.destroy();
    else this.emit('connect');
  }

  private handleClose(): void {
    if (this.isDestroyed) return;
    this.destroy();
    this.emit('close');
  }
}

export function connectTcpSocket(address: Required<LanAddress>): TcpSocketLike {
  const socket = new QueuedTcpSocket();
  void socket.connect(address);
  return socket;
}
