import { READING_KINDS } from '@sconce/core/model';
import type { Device } from '@sconce/core/model';
import { applyCalibration, summarizeValues } from '@sconce/core/readings';
import type { ReadingSummary } from '@sconce/core/readings';
import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';

const STALENESS_CHECK_INTERVAL_MS = 10_000;

/** One calibrated summary for each kind that `devices` can measure and have a value for. */
export function useReadingSummaries(devices: Device[]): ReadingSummary[] {
  const readings = useAppStore('readings', (state) => devices.map((device) => state[device.id]));
  const profiles = useAppStore('live', (live) =>
    devices.map((device) => live.devices[device.id]?.profile),
  );
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), STALENESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return READING_KINDS.flatMap((kind) => {
    const values = devices.flatMap((device, index) => {
      const reading = profiles[index]?.capabilities.includes(kind) && readings[index]?.[kind];
      return reading ? { ...reading, value: applyCalibration(kind, reading.value, device) } : [];
    });
    return summarizeValues(kind, values, nowMs) ?? [];
  });
}
