import { HISTORY_RETENTION_DAYS } from '@sconce/core/api';
import type { DeviceHistory } from '@sconce/core/api';
import { READING_KINDS } from '@sconce/core/model';
import {
  BUCKETS_PER_HOUR,
  combineSeries,
  getRecentRange,
  getSeriesRange,
  isSeriesEmpty,
  listPeriods,
} from '@sconce/core/readings';
import type { BucketRange, HistorySeries } from '@sconce/core/readings';
import { and, eq, gt, sql } from 'drizzle-orm';
import { chunk, uniqBy } from 'es-toolkit';
import type { Database } from '../database/connection';
import { readings } from '../database/schema';

const ROWS_PER_INSERT = 2000;

/** Bucket by bucket, an uploaded value replaces the stored one and a null keeps it. */
const MERGED_COLUMNS = Object.fromEntries(
  READING_KINDS.map((kind) => [
    kind,
    sql`ARRAY(
      SELECT coalesce(uploaded, stored)
      FROM unnest(excluded.${sql.identifier(kind)}, ${readings[kind]})
        WITH ORDINALITY AS pair(uploaded, stored, position)
      ORDER BY position
    )`,
  ]),
);

export async function storeHistories(
  database: Database,
  homeId: string,
  histories: DeviceHistory[],
): Promise<void> {
  const keptRange = getRecentRange(HISTORY_RETENTION_DAYS, Date.now());
  const rows = uniqBy(histories, (history) => history.deviceId).flatMap(({ deviceId, series }) =>
    listPeriods(getSeriesRange(series), BUCKETS_PER_HOUR)
      .filter(
        (hour) => hour.endBucket > keptRange.firstBucket && hour.firstBucket <= keptRange.endBucket,
      )
      .map((hour) => combineSeries(hour, [series]))
      .filter((hourSeries) => !isSeriesEmpty(hourSeries))
      .map(({ firstBucket, values }) => ({ homeId, deviceId, firstBucket, ...values })),
  );
  for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
    await database
      .insert(readings)
      .values(rowChunk)
      .onConflictDoUpdate({
        target: [readings.homeId, readings.deviceId, readings.firstBucket],
        set: MERGED_COLUMNS,
      });
  }
}

export async function readHistory(
  database: Database,
  homeId: string,
  deviceId: string,
  range: BucketRange,
): Promise<HistorySeries> {
  const rows = await database
    .select()
    .from(readings)
    .where(
      and(
        eq(readings.homeId, homeId),
        eq(readings.deviceId, deviceId),
        gt(readings.firstBucket, range.firstBucket - BUCKETS_PER_HOUR),
      ),
    );
  const hours = rows.map((row) => ({
    firstBucket: row.firstBucket,
    values: Object.fromEntries(READING_KINDS.map((kind) => [kind, row[kind] ?? []])),
  }));
  return combineSeries(range, hours);
}
