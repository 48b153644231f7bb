import type { Command, CommandResult, DeviceEvent, RecordKind } from '@sconce/core/model';

export type HomeMessage =
  | { type: 'recordChanged'; kind: RecordKind }
  /** The bridge was linked, replaced or unlinked. */
  | { type: 'bridgeGrantChanged' }
  | { type: 'bridgeConnected'; connectionId: string }
  | { type: 'bridgeDisconnected' };

/** The key of `home` and `deviceEvents` is a home id. `access` has the single key `all`. */
export interface MessageByTopic {
  home: HomeMessage;
  deviceEvents: DeviceEvent;
  access: { instanceId: string; userIds: string[] };
}
export type Topic = keyof MessageByTopic;

export type BridgeRequest =
  | { type: 'command'; deviceId: string; command: Command; deadline: number }
  | { type: 'watch'; watcherId: string; needsSnapshot: boolean }
  | { type: 'unwatch'; watcherId: string };

export interface BridgeReply {
  result?: CommandResult;
  events?: DeviceEvent[];
}

/** Resolves with undefined if the bridge does not reply in time. */
export type BridgeHandler = (request: BridgeRequest) => Promise<BridgeReply | undefined>;

/** Carries messages between sockets, which may be on different instances. It stores nothing. */
export interface Router {
  publish<Name extends Topic>(topic: Name, key: string, message: MessageByTopic[Name]): void;
  /** Returns a function that unsubscribes. */
  subscribe<Name extends Topic>(
    topic: Name,
    key: string,
    listener: (message: MessageByTopic[Name]) => void,
  ): () => void;
  /** Resolves with undefined if no bridge is connected or it does not reply in time. */
  requestBridge(homeId: string, request: BridgeRequest): Promise<BridgeReply | undefined>;
  /** Returns a function that stops serving. */
  serveBridge(homeId: string, handler: BridgeHandler): () => void;
  close(): Promise<void>;
}

/** A relay command must be written within this time of reaching the server. */
export const RELAY_SEND_WINDOW_MS = 3000;

/** The send window, the outlet's reply timeout and a margin. It stays under a phone's 5 s. */
export const BRIDGE_REPLY_TIMEOUT_MS = 4600;
