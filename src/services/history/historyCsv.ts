import type { ReadingKind } from '@sconce/core/model';
import { applyCalibration, BUCKET_MS } from '@sconce/core/readings';
import Papa from 'papaparse';
import type { TextFile } from '../../types/platform';
import { convertForDisplay, getUnitLabel, READING_LABELS } from '../../utils/readingText';
import type { TemperatureUnit } from '../../utils/readingText';
import type { RoomHistory } from './historyService';

const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE_PATTERN = /^([\d\s.,:/%$€£()-]+|\d+e[+-]?\d+|true|false)$/i;

/** Spreadsheets read a cell that starts with an apostrophe as text, and ignore CSV quoting. */
function escapeName(name: string): string {
  return FORMULA_PATTERN.test(name) || NUMBER_OR_DATE_PATTERN.test(name) ? `'${name}` : name;
}

/** One row per device and 5-minute bucket, with offsets and the display unit applied. */
export function buildHistoryCsv(
  history: RoomHistory,
  roomName: string,
  kind: ReadingKind,
  unit: TemperatureUnit,
): TextFile {
  const unitLabel = kind === 'presence' ? '1 = someone there' : getUnitLabel(kind, unit);
  const rows = history.deviceSeries.flatMap(({ device, series }) =>
    (series.values[kind] ?? []).flatMap((rawValue, index) => {
      if (rawValue === null) return [];
      const time = new Date((series.firstBucket + index) * BUCKET_MS)
        .toISOString()
        .slice(0, 16)
        .replace('T', ' ');
      const value = convertForDisplay(kind, applyCalibration(kind, rawValue, device), unit);
      return [[time, escapeName(roomName), escapeName(device.name), value]];
    }),
  );
  const fields = ['Time (UTC)', 'Room', 'Device', `${READING_LABELS[kind]} (${unitLabel})`];
  return {
    name: `sconce-${READING_LABELS[kind].toLowerCase().replace(' ', '-')}-${history.dayCount}d.csv`,
    mimeType: 'text/csv',
    // Excel needs the byte order mark to read UTF-8.
    content:
      Papa.BYTE_ORDER_MARK +
      Papa.unparse({ fields, data: rows }, { quotes: [false, true, true, false] }),
  };
}
