import type { WebSocketFactory } from '@sconce/core/connection';
import type { HubOptions } from '@sconce/core/hub';
import type { FirmwareComponent } from '@sconce/core/model';
import type { KeyValueStorage } from '@sconce/core/storage';
import type { Backend } from '../services/backend';

export type SecretStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface FirmwareFinishedMessage {
  deviceId: string;
  component: FirmwareComponent;
  stage: 'done' | 'failed';
  targetVersion: string | null;
}

export interface PushChannel {
  register(): Promise<void>;
  onMessage(handler: (message: FirmwareFinishedMessage) => void): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  /** `kind` is a fixed label. Socket errors are not passed on, because they carry addresses. */
  reportTransportFailure(kind: string): void;
}

export interface AccentColors {
  brand: string;
  brandFill: string;
  brandText: string;
  brandSoft: string;
  onBrand: string;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Everything that an entry point hands in. A null part is one that this build or phone lacks. */
export interface Platform {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  outlets: Omit<HubOptions, 'documents'>;
  backend: Backend | null;
  videoBaseUrl: string | null;
  pushChannel: PushChannel | null;
  crashReporter: CrashReporter | null;
  systemColors: Record<'light' | 'dark', AccentColors> | null;
  createWebSocket: WebSocketFactory;
  createId(): string;
  isLocalNetworkDenied(): Promise<boolean>;
  openSystemSettings(): void;
  /** Opens the phone's own Matter setup with `code`. Rejects if the phone turns out to lack it. */
  startMatterSetup: ((code: string) => Promise<void>) | null;
  shareFile(file: TextFile): Promise<void>;
}
