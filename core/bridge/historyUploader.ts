import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { HISTORY_RETENTION_DAYS, MAX_HISTORIES_PER_UPLOAD } from '../api';
import type { DeviceHistory, MessageFromBridge } from '../api';
import { BUCKETS_PER_DAY, getBucket, isSeriesEmpty, listPeriods } from '../readings';
import type { BucketRange, HistoryStore } from '../readings';
import type { DocumentFormat, DocumentStore } from '../storage';

export const CURSOR_KEY = 'bridge-upload-cursor';
export const CURSOR_FORMAT: DocumentFormat<{ homeId: string; nextBucket: number }> = {
  schema: z.object({ homeId: z.string(), nextBucket: z.int() }),
  migrations: [],
};

interface UploaderOptions {
  homeId: string;
  history: HistoryStore;
  documents: DocumentStore;
  send(message: MessageFromBridge): void;
}

/** Uploads recorded readings. The cursor moves only after the server has stored them. */
export class HistoryUploader {
  private uploadId = 0;
  private settleUpload?: (isStored: boolean) => void;
  private isUploading = false;
  private isConnected = false;

  constructor(private readonly options: UploaderOptions) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.settleUpload?.(false);
  }

  confirmUpload(uploadId: number): void {
    if (uploadId === this.uploadId) this.settleUpload?.(true);
  }

  async uploadBacklog(deviceIds: string[]): Promise<void> {
    if (this.isUploading || !this.isConnected) return;
    this.isUploading = true;
    const { homeId, documents } = this.options;
    const currentBucket = getBucket(Date.now());
    const cursor = await documents.load(CURSOR_KEY, CURSOR_FORMAT);
    const firstBucket = Math.max(
      cursor?.homeId === homeId ? Math.min(cursor.nextBucket, currentBucket) : 0,
      currentBucket - HISTORY_RETENTION_DAYS * BUCKETS_PER_DAY,
    );
    for (const day of listPeriods({ firstBucket, endBucket: currentBucket + 1 }, BUCKETS_PER_DAY)) {
      const range = { ...day, firstBucket: Math.max(day.firstBucket, firstBucket) };
      if (!(await this.uploadRange(deviceIds, range))) break;
      // The current bucket is still open, so the next upload sends it again.
      const nextBucket = Math.min(day.endBucket, currentBucket);
      documents.save(CURSOR_KEY, CURSOR_FORMAT, { homeId, nextBucket });
    }
    this.isUploading = false;
  }

  private async uploadRange(deviceIds: string[], range: BucketRange): Promise<boolean> {
    const allHistories: DeviceHistory[] = [];
    for (const deviceId of deviceIds) {
      const series = await this.options.history.readSeries(deviceId, range);
      if (!isSeriesEmpty(series)) allHistories.push({ deviceId, series });
    }
    for (const histories of chunk(allHistories, MAX_HISTORIES_PER_UPLOAD)) {
      if (!this.isConnected) return false;
      const isStored = await new Promise<boolean>((resolve) => {
        this.settleUpload = resolve;
        this.options.send({ type: 'history', uploadId: ++this.uploadId, histories });
      });
      if (!isStored) return false;
    }
    return true;
  }
}
