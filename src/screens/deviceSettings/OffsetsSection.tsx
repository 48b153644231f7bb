import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/useAppStore';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { useReadingSummaries } from '../../hooks/useReadingSummaries';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatSummary, getUnitLabel } from '../../utils/readingText';
import { useDeviceEditor } from './deviceSection';
import type { DeviceSectionProps } from './deviceSection';
import { createOffsetFormSchema, formatOffsetFields } from './offsetForm';

export function OffsetsSection({ device }: DeviceSectionProps): ReactNode {
  const editDevice = useDeviceEditor(device);
  const unit = useTemperatureUnit();
  const showToast = useAppStore('notices', (notices) => notices.showToast);
  const capabilities = useLiveDevice(device.id).profile?.capabilities ?? [];
  const currentValues = useReadingSummaries([device])
    .filter(({ kind, isStale }) => !isStale && (kind === 'temp' || kind === 'humidity'))
    .map((summary) => formatSummary(summary, unit));
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createOffsetFormSchema(unit)),
    values: formatOffsetFields(device, unit),
    // Another phone's change must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = formState;
  if (!capabilities.includes('temp') && !capabilities.includes('humidity')) return null;

  const saveOffsets = handleSubmit((calibration) => {
    editDevice(calibration);
    reset(formatOffsetFields(calibration, unit), { keepDirtyValues: false });
    showToast('success', 'Offsets saved.');
  });

  return (
    <>
      <Card title="Sensor adjustments" icon="options-outline">
        <Text variant="caption" color="muted">
          An offset is added to every reading.
          {currentValues.length > 0 && ` Now showing ${currentValues.join(' and ')}.`}
        </Text>
        {capabilities.includes('temp') && (
          <FormField
            control={control}
            name="tempOffset"
            label={`Temperature offset (${getUnitLabel('temp', unit)})`}
            kind="signedNumber"
            onSubmit={saveOffsets}
          />
        )}
        {capabilities.includes('humidity') && (
          <FormField
            control={control}
            name="humidityOffset"
            label="Humidity offset (%)"
            kind="signedNumber"
            onSubmit={saveOffsets}
          />
        )}
        <Button label="Save offsets" variant="outlined" isCompact onPress={saveOffsets} />
      </Card>
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
}
