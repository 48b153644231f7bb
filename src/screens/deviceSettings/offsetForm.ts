import { MAX_HUMIDITY_OFFSET, MAX_TEMP_OFFSET } from '@sconce/core/model';
import type { SensorCalibration } from '@sconce/core/model';
import { round } from 'es-toolkit';
import { z } from 'zod';
import { createNumberInputSchema } from '../../utils/numberInput';
import { getDegreeScale, getUnitLabel } from '../../utils/readingText';
import type { TemperatureUnit } from '../../utils/readingText';

type OffsetFields = Record<keyof SensorCalibration, string>;

/** The temperature offset is typed in `unit` and stored in °C. It is a difference, so it only scales. */
export function createOffsetFormSchema(
  unit: TemperatureUnit,
): z.ZodType<SensorCalibration, OffsetFields> {
  const scale = getDegreeScale(unit);
  const maxDegrees = MAX_TEMP_OFFSET * scale;
  return z.object({
    tempOffset: createNumberInputSchema({
      min: -maxDegrees,
      max: maxDegrees,
      unit: getUnitLabel('temp', unit),
    }).transform((degrees) => round(degrees / scale, 4)),
    humidityOffset: createNumberInputSchema({
      min: -MAX_HUMIDITY_OFFSET,
      max: MAX_HUMIDITY_OFFSET,
      unit: '%',
    }),
  });
}

export function formatOffsetFields(
  { tempOffset, humidityOffset }: SensorCalibration,
  unit: TemperatureUnit,
): OffsetFields {
  return {
    tempOffset: String(round(tempOffset * getDegreeScale(unit), 2)),
    humidityOffset: String(humidityOffset),
  };
}
