import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';

export interface DocumentFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[n]` upgrades version n + 1 to n + 2, so the current version is the length + 1. */
  migrations: ((data: unknown) => unknown)[];
}

export type StorageNotice =
  | { type: 'unreadable'; key: string }
  | { type: 'writeFailed'; key: string }
  | { type: 'writeRecovered' };

const QUARANTINE_PREFIX = 'unreadable/';
const RETRY_DELAY_MS = 3000;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function decodeDocument<Value>(text: string, format: DocumentFormat<Value>): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > format.migrations.length + 1) {
    throw new Error(`Document version ${version} is newer than this build supports`);
  }
  const migrations = format.migrations.slice(version - 1);
  return format.schema.parse(migrations.reduce((value, migrate) => migrate(value), data));
}

/**
 * Stores versioned JSON documents. A document that cannot be decoded is moved to a quarantine key
 * and reported, never overwritten. Writes to a key are coalesced, and retried until they succeed.
 */
export class DocumentStore {
  /** A null envelope removes the key. */
  private readonly pendingWrites = new Map<string, object | null>();
  /** Keys whose content could be neither read nor quarantined. */
  private readonly lockedKeys = new Set<string>();
  private writeChain: Promise<void> = Promise.resolve();
  private isFlushQueued = false;
  private hasWriteFailure = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onNotice: (notice: StorageNotice) => void,
  ) {}

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async getStoredLength(key: string): Promise<number> {
    return (await this.storage.getItem(key).catch(() => null))?.length ?? 0;
  }

  async load<Value>(key: string, format: DocumentFormat<Value>): Promise<Value | undefined> {
    try {
      const text = await this.readText(key);
      if (text === null) return undefined;
      const [, value] = attempt(() => decodeDocument(text, format));
      if (value !== null) return value;
      await this.storage.setItem(`${QUARANTINE_PREFIX}${Date.now()}/${key}`, text);
      await this.storage.removeItem(key);
    } catch {
      this.lockedKeys.add(key);
    }
    this.onNotice({ type: 'unreadable', key });
    return undefined;
  }

  save<Value>(key: string, format: DocumentFormat<Value>, data: Value): void {
    this.pendingWrites.set(key, { version: format.migrations.length + 1, data });
    void this.flush();
  }

  remove(key: string): void {
    this.pendingWrites.set(key, null);
    void this.flush();
  }

  /** Resolves once every pending write has been attempted. */
  flush(): Promise<void> {
    if (!this.isFlushQueued) {
      this.isFlushQueued = true;
      this.writeChain = this.writeChain.then(() => this.writePending());
    }
    return this.writeChain;
  }

  async close(): Promise<void> {
    await this.flush();
    clearTimeout(this.retryTimer);
  }

  private async readText(key: string): Promise<string | null> {
    const envelope = this.pendingWrites.get(key);
    if (envelope === undefined) return this.storage.getItem(key);
    return envelope && JSON.stringify(envelope);
  }

  private async writePending(): Promise<void> {
    this.isFlushQueued = false;
    clearTimeout(this.retryTimer);
    let failedKey: string | undefined;
    for (const [key, envelope] of [...this.pendingWrites]) {
      try {
        await this.writeEnvelope(key, envelope);
        if (this.pendingWrites.get(key) === envelope) this.pendingWrites.delete(key);
      } catch {
        failedKey = key;
      }
    }
    if (failedKey !== undefined) {
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
      if (!this.hasWriteFailure) this.onNotice({ type: 'writeFailed', key: failedKey });
    } else if (this.hasWriteFailure) {
      this.onNotice({ type: 'writeRecovered' });
    }
    this.hasWriteFailure = failedKey !== undefined;
  }

  private async writeEnvelope(key: string, envelope: object | null): Promise<void> {
    if (this.lockedKeys.has(key)) throw new Error(`Key ${key} holds unreadable data`);
    if (envelope) await this.storage.setItem(key, JSON.stringify(envelope));
    else await this.storage.removeItem(key);
  }
}
